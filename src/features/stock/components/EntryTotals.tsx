import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Currency } from "@/ledger/money/currency";
import { LARGEST } from "@/ledger/money/units";
import { Amount, Banner, Card, Detail } from "@/shared/components";
import { amountsWithin } from "@/shared/business/lines/pricing";
import type { MovementLine } from "../validation";

interface EntryTotalsProps {
  lines: readonly MovementLine[];
  currency: Currency;
  /** An invoice adds each product's VAT. */
  invoiced: boolean;
}

export function EntryTotals({ lines, currency, invoiced }: EntryTotalsProps): ReactElement | null {
  const { t } = useTranslation();
  if (lines.length === 0) return null;
  const amounts = lines.map(({ qty, unitCost, product }) =>
    amountsWithin(
      {
        qty: qty ?? 0,
        unitPrice: unitCost ?? (invoiced ? 0 : product.purchasePrice),
        vatRate: invoiced ? product.vatRate : 0,
        discount: 0,
      },
      false,
    ),
  );
  const net = amounts.reduce((sum, line) => sum + (line?.net ?? Infinity), 0);
  const vat = amounts.reduce((sum, line) => sum + (line?.vat ?? 0), 0);
  if (net + vat > LARGEST) return <Banner kind="error" message={t("lines.totalTooLarge")} />;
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
