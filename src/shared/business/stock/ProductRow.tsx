import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ListedProduct } from "@/ledger/products/list";
import { Amount, FittedText, Row } from "@/shared/components";
import { useShop, useTrade } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useQuantityText } from "./useQuantityText";

/** A product with its price and its stock, in the warehouse that the list is filtered by or else in all. */
export function ProductRow({
  product,
  onPress,
}: {
  product: ListedProduct;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const { keepsStock } = useTrade();
  const { name, sku, category, archived } = product;
  const isService = product.kind === "service";
  return (
    <Row
      title={name}
      meta={[
        archived === 1 && t("common.archived"),
        isService && keepsStock && t("products.service"),
        sku && format.code(sku),
        category,
      ]
        .filter(Boolean)
        .join(" · ")}
      pill={
        product.negative === 1 &&
        (product.stockHere ?? product.stock) >= 0 && { label: t("common.belowZero"), tone: "danger" }
      }
      value={
        <View style={styles.figures}>
          <Amount value={product.salePrice} currency={baseCurrency} />
          {!isService && <StockText product={product} />}
        </View>
      }
      onPress={onPress}
    />
  );
}

function StockText({ product }: { product: ListedProduct }): ReactElement {
  const { t } = useTranslation();
  const { inPacks } = useQuantityText();
  const stock = product.stockHere ?? product.stock;
  const level = stock < 0 ? "belowZero" : stock === 0 ? "none" : product.low ? "low" : "enough";
  return (
    <FittedText variant="meta" color={LEVEL_COLORS[level]}>
      {t(`stock.levels.${level}`, { qty: inPacks(Math.abs(stock), product) })}
    </FittedText>
  );
}

const LEVEL_COLORS = { belowZero: "danger", none: "warning", low: "warning", enough: "muted" } as const;

const styles = StyleSheet.create({ figures: { maxWidth: "100%", alignItems: "flex-end", gap: 2 } });
