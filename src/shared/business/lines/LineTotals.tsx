import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Totals } from "@/ledger/documents/totals";
import { Amount, Banner, Card, Detail, Divider } from "@/shared/components";
import { useTrade } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import type { PricedLines, LineSetting } from "./preview";
import { totalProblem } from "./useLineMessages";

type Totalled = Pick<PricedLines, "bands"> &
  Partial<Pick<PricedLines, "refusal">> & {
    totals: Totals | null;
    pricing: Pick<LineSetting, "currency">;
  };

/** Net, VAT by rate and the total. Above a footer that has the total, `unlessPlain` leaves out a card of nothing else. */
export function LineTotals({
  priced,
  unlessPlain,
}: {
  priced: Totalled;
  unlessPlain?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { totals, bands, pricing } = priced;
  const { currency } = pricing;
  const showsVat = useTrade().usesVat || bands.some(({ vatRate }) => vatRate > 0);
  if (!totals) return <Banner kind="error" message={totalProblem(t, priced.refusal)} />;
  const hasParts = showsVat || totals.amountOff > 0 || totals.rounding !== 0;
  if (unlessPlain && !hasParts) return null;
  return (
    <Card testID="totals">
      {totals.amountOff > 0 && (
        <Detail
          label={t("lines.discount")}
          value={<Amount value={-totals.amountOff} currency={currency} />}
        />
      )}
      {showsVat && (
        <Detail label={t("lines.net")} value={<Amount value={totals.subtotal} currency={currency} />} />
      )}
      {showsVat &&
        bands.map(({ vatRate, net, vat }) => (
          <Detail
            key={vatRate}
            label={t("lines.vatOn", { rate: format.percent(vatRate), net: format.money(net, currency) })}
            value={<Amount value={vat} currency={currency} />}
          />
        ))}
      {totals.rounding !== 0 && (
        <Detail label={t("lines.rounding")} value={<Amount value={totals.rounding} currency={currency} />} />
      )}
      {hasParts && <Divider />}
      <Detail
        strong
        label={t("common.total")}
        value={<Amount variant="figure" value={totals.total} currency={currency} />}
      />
    </Card>
  );
}
