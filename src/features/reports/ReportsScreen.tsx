import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DEAD_AFTER_DAYS } from "@/ledger/reports/inventory";
import { Row, Rows, Screen } from "@/shared/components";
import { useTrade } from "@/shared/data";
import { REPORTS, type ReportName } from "./reports";

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const trade = useTrade();
  const names = (Object.keys(REPORTS) as ReportName[]).filter((name) => {
    const report = REPORTS[name];
    return !("needs" in report) || trade[report.needs];
  });
  return (
    <Screen title={t("shell.more.reports")} icon="chart-box-outline">
      <Rows>
        {names.map((name) => (
          <Row
            key={name}
            icon={REPORTS[name].icon}
            title={t(`reports.${name}.title`)}
            meta={t(`reports.${name}.hint`, { count: DEAD_AFTER_DAYS })}
            onPress={() => router.navigate(REPORTS[name].href)}
          />
        ))}
      </Rows>
      <Rows>
        <Row
          icon="file-export-outline"
          title={t("exports.title")}
          meta={t("exports.hint")}
          onPress={() => router.navigate("/reports/accountant")}
        />
      </Rows>
    </Screen>
  );
}
