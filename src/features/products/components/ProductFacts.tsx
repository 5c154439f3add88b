import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import { marginOf } from "@/ledger/products/margin";
import type { Product } from "@/ledger/products/model";
import { Amount, Card, Detail } from "@/shared/components";
import { useShop, useTrade } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

export function ProductFacts({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency, pricesIncludeVat } = useShop();
  const { salePrice, purchasePrice, vatRate, sku, barcode, category } = product;
  const { usesVat } = useTrade();
  const margin = marginOf(product, pricesIncludeVat === 1);
  return (
    <Card>
      <Detail
        label={t(pricesIncludeVat && usesVat ? "lines.priceWithVat" : "pickers.salePrice")}
        value={<Amount value={salePrice} currency={baseCurrency} />}
      />
      <Detail
        label={t("products.purchasePrice")}
        value={<Amount value={purchasePrice} currency={baseCurrency} />}
      />
      {margin && (
        <Detail
          label={t("products.margin")}
          value={
            <Amount
              value={margin.isLoss ? (`-${margin.amount}` as UnitPrice) : margin.amount}
              currency={baseCurrency}
              color={margin.isLoss ? "danger" : "text"}
            />
          }
        />
      )}
      {usesVat && <Detail label={t("common.vat")} value={format.percent(vatRate)} />}
      {!!category && <Detail label={t("common.category")} value={category} />}
      {!!sku && <Detail label={t("products.sku")} value={format.code(sku)} />}
      {!!barcode && <Detail label={t("products.barcode")} value={format.code(barcode)} />}
    </Card>
  );
}
