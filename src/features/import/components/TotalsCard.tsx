import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Totals } from "@/ledger/import/checks";
import type { ImportTarget } from "@/ledger/import/model";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import { Amount, Card, Detail, Section, Text } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { TARGET_NAMES } from "../subjects";

interface TotalsCardProps {
  totals: Totals;
  /** How many rows are in none of the totals. */
  leftOut: number;
  target: ImportTarget;
}

export function TotalsCard({ totals, leftOut, target }: TotalsCardProps): ReactElement {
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
        <Detail label={t(TARGET_NAMES[target])} value={format.count(totals.count)} />
        {lines(t("import.stockAtPurchase"), [[baseCurrency, totals.atPurchase]])}
        {lines(t("import.stockAtSale"), [[baseCurrency, totals.atSale]])}
        {lines(t("import.owedToYou"), toYou)}
        {lines(t("import.owedByYou"), byYou)}
        {leftOut > 0 && (
          <Detail
            label={t("import.leftOut")}
            value={
              <Text variant="row" color="danger">
                {format.count(leftOut)}
              </Text>
            }
          />
        )}
      </Card>
    </Section>
  );
}
