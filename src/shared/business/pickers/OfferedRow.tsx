import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { startingPrice } from "@/ledger/documents/lineFacts";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import { netPrice, termsFor, type LinePack } from "@/ledger/documents/pricing";
import { sumOf, type Quantity } from "@/ledger/money/units";
import type { OfferedProduct } from "@/ledger/picking/offered";
import { Amount, Button, Pill, Row } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { space } from "@/shared/theme";
import { useQuantityText } from "../stock/useQuantityText";
import type { ProductChoice } from "./productChoice";

export type QtyOf = (productId: number, packName?: string) => Quantity;

interface OfferedRowProps {
  product: OfferedProduct;
  choice: ProductChoice;
  qtyOf?: QtyOf;
}

/** A product to pick, over a button for each of its packs. */
export function OfferedRow({ product, choice, qtyOf }: OfferedRowProps): ReactElement {
  const { onPick, side = "sale", contact, warehouseId, withoutPrices } = choice;
  const { t } = useTranslation();
  const format = useFormat();
  const quantity = useQuantityText();
  const shop = useShop();
  const terms = contact?.terms ?? termsFor(shop, side, null);
  const priceOf = (pack?: LinePack): UnitPrice | null => {
    const price = withoutPrices ? null : startingPrice(product, pack, terms);
    return price && netPrice(price);
  };
  const price = priceOf();
  const added = qtyOf?.(product.id) ?? 0;
  const stock = sumOf(product.levels, (level) =>
    level.warehouseId === (warehouseId ?? level.warehouseId) ? level.qty : 0,
  );

  function packButton({ name, size }: LinePack): ReactElement {
    const packPrice = priceOf({ name, size });
    const count = qtyOf?.(product.id, name) ?? 0;
    const label = [
      count > 0 ? quantity.packs(count, name) : name,
      packPrice && format.money(packPrice, terms.currency),
    ]
      .filter(Boolean)
      .join(" · ");
    return (
      <Button
        key={name}
        compact
        repeatable={!!qtyOf}
        variant="secondary"
        icon={count > 0 ? "check" : "plus"}
        label={label}
        accessibilityLabel={t("form.labelled", { label, value: product.name })}
        onPress={() => onPick(product, { pack: { name, size } }, false)}
      />
    );
  }

  return (
    <View>
      <Row
        title={product.name}
        meta={product.sku && format.code(product.sku)}
        pill={[
          ...(product.archived ? [{ label: t("common.archived") }] : []),
          ...(stock < 0 ? [{ label: t("common.belowZero"), tone: "danger" } as const] : []),
        ]}
        value={price && <Amount value={price} currency={terms.currency} />}
        valueMeta={
          product.kind === "product"
            ? t("stock.levels.enough", { qty: quantity.inPacks(stock, product) })
            : undefined
        }
        action={added > 0 && <Pill label={format.qty(added)} icon="check" tone="success" />}
        control={{ repeatable: !!qtyOf }}
        onPress={() => onPick(product, {}, false)}
      />
      {product.packs.length > 0 && <View style={styles.packs}>{product.packs.map(packButton)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  packs: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, padding: space.md, paddingTop: 0 },
});
