import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import type { ProductKind } from "@/ledger/products/model";
import { useShop } from "@/shared/data";
import { PriceField, SegmentedField, type Binding } from "@/shared/form";

export function ProductKindField<Values extends FieldValues>(
  binding: Binding<Values, ProductKind | null>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedField<Values, ProductKind>
      {...binding}
      label={t("common.type")}
      options={[
        { value: "product", label: t("common.product") },
        { value: "service", label: t("products.service") },
      ]}
    />
  );
}

/** Its label says whether the price is to be typed with VAT. */
export function SalePriceField<Values extends FieldValues>(
  binding: Binding<Values, UnitPrice | null>,
): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency, pricesIncludeVat } = useShop();
  const label = t(pricesIncludeVat ? "lines.priceWithVat" : "pickers.salePrice");
  return <PriceField<Values> {...binding} label={label} currency={baseCurrency} />;
}
