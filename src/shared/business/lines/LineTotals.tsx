import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Amount, Banner, Card, Detail, Divider } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import type { PricedLines, Pricing } from "./pricing";

type Totalled = Pick<PricedLines, "totals" | "bands"> & { pricing: Pick<Pricing, "currency"> };

/** Net, VAT by rate and the total. */
export function LineTotals({ priced }: { priced: Totalled }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { totals, bands, pricing } = priced;
  const { currency } = pricing;
  if (!totals) return <Banner kind="error" message={t("lines.totalTooLarge")} />;
  return (
    <Card testID="totals">
      <Detail label={t("lines.net")} value={<Amount value={totals.subtotal} currency={currency} />} />
      {bands.map(({ vatRate, net, vat }) => (
        <Detail
          key={vatRate}
          label={t("lines.vatOn", { rate: format.percent(vatRate), net: format.money(net, currency) })}
          value={<Amount value={vat} currency={currency} />}
        />
      ))}
      <Divider />
      <Detail
        strong
        label={t("common.total")}
        value={<Amount variant="figure" value={totals.total} currency={currency} />}
      />
    </Card>
  );
}
