import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { totalled } from "@/ledger/documents/bill";
import { priceLine, termsFor } from "@/ledger/documents/pricing";
import type { Currency } from "@/ledger/money/currency";
import { NO_PRICE } from "@/ledger/money/unitPrice";
import { attempted, Refusal, refuse } from "@/ledger/refusal";
import { Amount, Banner, Card, Detail } from "@/shared/components";
import { useShop } from "@/shared/data";
import type { MovementLine } from "../validation";

interface EntryTotalsProps {
  lines: readonly MovementLine[];
  currency: Currency;
  /** An invoice adds each product's VAT. */
  invoiced: boolean;
}

export function EntryTotals({ lines, currency, invoiced }: EntryTotalsProps): ReactElement | null {
  const { t } = useTranslation();
  const shop = useShop();
  if (lines.length === 0) return null;
  const totals = attempted(() =>
    totalled(
      lines.flatMap(({ qty, unitCost, product }) => {
        const unitPrice = unitCost ?? (invoiced ? NO_PRICE : product.purchasePrice);
        const line = {
          description: product.name,
          qty: qty ?? 0,
          unitPrice,
          vatRate: invoiced ? product.vatRate : 0,
        };
        return qty
          ? [priceLine(line, { ...termsFor(shop, "purchase", null), product: () => refuse("notFound") })]
          : [];
      }),
    ),
  );
  if (totals instanceof Refusal) return <Banner kind="error" message={t("lines.totalTooLarge")} />;
  const { subtotal: net, vatTotal: vat } = totals;
  return (
    <Card>
      {vat > 0 && (
        <>
          <Detail label={t("lines.net")} value={<Amount value={net} currency={currency} />} />
          <Detail label={t("common.vat")} value={<Amount value={vat} currency={currency} />} />
        </>
      )}
      <Detail
        strong
        label={t("common.total")}
        value={<Amount variant="section" value={net + vat} currency={currency} />}
      />
    </Card>
  );
}
