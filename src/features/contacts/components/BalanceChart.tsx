import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OneSide } from "@/ledger/debts/entries";
import { balanceHistory } from "@/ledger/debts/history";
import { standingOf } from "@/ledger/debts/standing";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import { LineChart } from "@/shared/charts";
import { Card, Detail, QueryView, Segmented } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

const DAYS = { month: 30, quarter: 90, year: 365 };

export function BalanceChart({ of, currency }: { of: OneSide; currency: Currency }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [days, setDays] = useState<number | null>(DAYS.quarter);
  const history = useLedgerQuery(balanceHistory, { ...of, days });
  const usualDays = useLedgerQuery(standingOf, of).data?.usualDaysToPay;
  const money = (amount: Money = 0): string => format.money(amount, currency);
  return (
    <Card>
      <Segmented<number | null>
        label={t("form.period")}
        options={[
          ...(["month", "quarter", "year"] as const).map((span) => ({
            value: DAYS[span],
            label: t(`contacts.spans.${span}`),
          })),
          { value: null, label: t("common.all") },
        ]}
        value={days}
        onChange={setDays}
      />
      <QueryView query={history}>
        {(points) => (
          <LineChart
            points={points}
            formatValue={money}
            summary={t("accounts.chartSummary", {
              from: money(points[0]?.value),
              to: money(points.at(-1)?.value),
            })}
          />
        )}
      </QueryView>
      {typeof usualDays === "number" && (
        <Detail label={t("contacts.usuallyPaidIn")} value={t("contacts.days", { count: usualDays })} />
      )}
    </Card>
  );
}
