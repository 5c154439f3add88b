import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/shared/components";

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t("shell.tabs.documents")} icon="file-document-outline" />;
}
