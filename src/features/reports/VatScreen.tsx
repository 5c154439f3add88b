import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { vatReport } from "@/ledger/reports/vat";
import { EmptyState, QueryView } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { PeriodPicker } from "@/shared/form";
import { usePeriod } from "@/shared/form/useRunningPeriod";
import { useFormat } from "@/shared/format/useFormat";
import { Filing } from "./components/Filing";
import { SharedReport } from "./components/SharedReport";
import { StatementCard } from "./components/StatementCard";
import { REPORTS } from "./reports";
import { vatStatement } from "./statements";

export function VatScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [period, setPeriod] = usePeriod("thisQuarter");
  const query = useLedgerQuery(vatReport, period);
  return (
    <SharedReport
      name="vat"
      period={period}
      hasFigures={!!query.data?.length}
      toolbar={<PeriodPicker value={period} onChange={setPeriod} stepsFrom="thisQuarter" />}
    >
      <QueryView query={query}>
        {(reports) => (
          <>
            {reports.length === 0 && <EmptyState icon={REPORTS.vat.icon} title={t("reports.vat.empty")} />}
            {reports.map((report) => (
              <StatementCard
                key={report.currency}
                statement={vatStatement({ t, format }, report)}
                period={period}
              />
            ))}
            <Filing period={period} reports={reports} onShow={setPeriod} />
          </>
        )}
      </QueryView>
    </SharedReport>
  );
}
