import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NO_PRICE } from "@/ledger/money/unitPrice";
import type { ValuedProduct } from "@/ledger/reports/inventory";
import { Amount, Row } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

/** A product with its stock's value at purchase price, above `detail`. */
export function StockRow({ product, detail }: { product: ValuedProduct; detail: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  return (
    <Row
      title={product.name}
      meta={t("stock.levels.enough", { qty: format.qty(product.stock) })}
      pill={product.purchasePrice === NO_PRICE && { label: t("reports.inventory.noCost"), tone: "warning" }}
      value={<Amount value={product.atPurchase} currency={baseCurrency} />}
      valueMeta={detail}
      onPress={() => router.navigate(`/products/${product.productId}`)}
    />
  );
}
