import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Totals } from "@/ledger/import/checks";
import type { ImportTarget } from "@/ledger/import/model";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import { Amount, Card, Detail, Section } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { SUBJECTS } from "../subjects";

export function TotalsCard({ totals, target }: { totals: Totals; target: ImportTarget }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const [toYou, byYou] =
    target === "purchase" ? [totals.credits, totals.debts] : [totals.debts, totals.credits];
  const lines = (label: string, sums: Iterable<[Currency, Money]>): ReactElement[] =>
    [...sums]
      .filter(([, sum]) => sum > 0)
      .map(([currency, sum]) => (
        <Detail key={currency} label={label} value={<Amount value={sum} currency={currency} />} />
      ));
  return (
    <Section title={t("import.inFile")}>
      <Card>
        <Detail label={t(`import.${SUBJECTS[target]}`)} value={format.count(totals.count)} />
        {lines(t("import.stockAtPurchase"), [[baseCurrency, totals.atPurchase]])}
        {lines(t("import.stockAtSale"), [[baseCurrency, totals.atSale]])}
        {lines(t("import.owedToYou"), toYou)}
        {lines(t("import.owedByYou"), byYou)}
      </Card>
    </Section>
  );
}
