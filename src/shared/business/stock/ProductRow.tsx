import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ListedProduct } from "@/ledger/products/list";
import { FittedText, Row, type PillProps } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useQuantityText } from "./useQuantityText";

/** A product with its stock, in the warehouse that the list is filtered by or else in all. */
export function ProductRow({
  product,
  onPress,
}: {
  product: ListedProduct;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const quantity = useQuantityText();
  const { baseCurrency } = useShop();
  const { name, sku, category, unit, negative, archived } = product;
  const stock = product.stockHere ?? product.stock;
  const isService = product.kind === "service";
  const price = format.money(product.salePrice, baseCurrency);

  const pills: PillProps[] = [];
  if (negative) pills.push({ label: t("stock.negative"), tone: "danger" });
  else if (product.low === 1)
    pills.push({ label: t(product.stock > 0 ? "stock.low" : "stock.out"), tone: "warning" });
  if (isService) pills.push({ label: t("products.service") });
  if (archived) pills.push({ label: t("common.archived") });

  return (
    <Row
      icon={isService ? "hand-heart-outline" : "package-variant-closed"}
      title={name}
      meta={[sku && format.code(sku), category].filter(Boolean).join(" · ")}
      pill={pills}
      value={
        <FittedText variant="row" color={stock < 0 ? "danger" : "text"}>
          {isService ? price : quantity.plain(stock, unit)}
        </FittedText>
      }
      valueMeta={isService ? undefined : price}
      onPress={onPress}
    />
  );
}
