import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/shared/components";

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t("shell.tabs.today")} icon="view-dashboard-outline" />;
}
