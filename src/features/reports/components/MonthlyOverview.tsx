import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { IsoMonth } from "@/ledger/dates/calendar";
import type { Currency } from "@/ledger/money/currency";
import { sumOf, type Money } from "@/ledger/money/units";
import type { MonthFigures } from "@/ledger/reports/monthly";
import { BarChart } from "@/shared/charts";
import { Card, Detail, Summary, Text } from "@/shared/components";
import { useTrade } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

interface MonthlyOverviewProps {
  /** Every month of the period, those without figures included. */
  months: readonly IsoMonth[];
  figures: readonly MonthFigures[];
  currency: Currency;
}

export function MonthlyOverview({ months, figures, currency }: MonthlyOverviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (amount: Money): string => format.money(amount, currency);
  const total = (name: Exclude<keyof MonthFigures, "month" | "currency">): string =>
    money(sumOf(figures, (row) => row[name]));
  const showsVat = useTrade().usesVat || figures.some((row) => row.salesVat || row.purchasesVat);
  const bars = months.map((month) => {
    const { sales = 0, purchases = 0 } = figures.find((row) => row.month === month) ?? {};
    return { label: format.shortMonth(month), values: [sales, purchases] };
  });
  return (
    <Card>
      <Summary
        figures={[
          { caption: t("documents.sides.sale"), value: total("sales") },
          { caption: t("documents.sides.purchase"), value: total("purchases") },
        ]}
      />
      <Text variant="meta">{t(showsVat ? "reports.monthly.basis" : "reports.monthly.plainBasis")}</Text>
      <BarChart
        bars={bars}
        series={[t("reports.figures.sales"), t("documents.sides.purchase")]}
        formatValue={money}
        summary={t("reports.monthly.summary", { sales: total("sales"), purchases: total("purchases") })}
      />
      {showsVat &&
        (["salesVat", "purchasesVat"] as const).map((name) => (
          <Detail key={name} label={t(`exports.columns.${name}`)} value={total(name)} />
        ))}
    </Card>
  );
}
