import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/shared/components";
import { REPORTS } from "../reports";

export function NothingInPeriod({ name }: { name: "earnings" | "monthly" | "profit" }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={REPORTS[name].icon}
      title={t(`reports.${name}.empty`)}
      message={t("reports.emptyPeriodHint")}
      action={{ label: t("sale.title"), onPress: () => router.navigate("/sale") }}
    />
  );
}
