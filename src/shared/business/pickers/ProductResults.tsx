import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { priceOnSide } from "@/ledger/products/model";
import { findProducts, type FoundProduct } from "@/ledger/products/search";
import { Amount, Button, EmptyState, PagedList, Row } from "@/shared/components";
import { useLedgerPages, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { NewProductSheet } from "./NewProductSheet";
import { seedOf, type ProductChoice } from "./productChoice";
import { useFreeLimit } from "./useFreeLimit";

/** The products that match what is typed, and a button that creates one. It scrolls by itself. */
export function ProductResults(props: ProductChoice & { text: string }): ReactElement {
  const { text, onPick, side = "sale", goodsOnly, withArchived, beforeLeaving } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const [adding, setAdding] = useState(false);
  const withRoom = useFreeLimit("products", beforeLeaving);
  const found = useLedgerPages(findProducts, { text, goodsOnly, withArchived });
  const seed = seedOf(text.trim());

  const renderRow = (product: FoundProduct): ReactElement => (
    <Row
      title={product.name}
      meta={product.sku && format.code(product.sku)}
      pill={[
        ...(product.archived ? [{ label: t("common.archived") }] : []),
        ...(product.stock < 0 ? [{ label: t("pickers.belowZero"), tone: "danger" as const }] : []),
      ]}
      value={<Amount value={priceOnSide(product, side)} currency={baseCurrency} />}
      valueMeta={
        product.kind === "product" ? t("pickers.inStock", { qty: format.qty(product.stock) }) : undefined
      }
      onPress={() => onPick(product)}
    />
  );

  return (
    <>
      <PagedList
        query={found}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        empty={
          <EmptyState icon="magnify" title={t(text.trim() ? "common.noMatches" : "pickers.noProducts")} />
        }
        footer={
          <Button
            variant="secondary"
            icon="plus"
            label={t(seed.barcode ? "pickers.createWithCode" : "pickers.new.product")}
            onPress={() => withRoom(() => setAdding(true))}
          />
        }
      />
      {adding && (
        <NewProductSheet {...seed} goodsOnly={goodsOnly} onClose={() => setAdding(false)} onAdded={onPick} />
      )}
    </>
  );
}
