import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NO_PRICE } from "@/ledger/money/unitPrice";
import type { Product } from "@/ledger/products/model";
import { packPrice } from "@/ledger/products/packSizes";
import { useQuantityText } from "@/shared/business/stock";
import { Amount, Row } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import type { TypedPack } from "../validation";

export type PackedProduct = Pick<Product, "unit" | "purchasePrice" | "salePrice">;

export function PackRow({
  pack,
  product,
  onPress,
}: {
  pack: TypedPack;
  product: PackedProduct;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { plain } = useQuantityText();
  const { baseCurrency } = useShop();
  const cost = packPrice(product, pack, "purchasePrice");
  return (
    <Row
      title={t("stock.packs.ofSize", { name: pack.name, size: plain(pack.size, product.unit) })}
      meta={[
        cost !== NO_PRICE && t("products.packs.costs", { price: format.money(cost, baseCurrency) }),
        pack.barcode && format.code(pack.barcode),
      ]
        .filter(Boolean)
        .join(" · ")}
      value={<Amount value={packPrice(product, pack, "salePrice")} currency={baseCurrency} />}
      onPress={onPress}
    />
  );
}
