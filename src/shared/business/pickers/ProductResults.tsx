import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { offeredProducts } from "@/ledger/picking/offered";
import { Button, EmptyState, PagedList } from "@/shared/components";
import { useLedgerPages } from "@/shared/data";
import { NewProductSheet } from "./NewProductSheet";
import { OfferedRow, type QtyOf } from "./OfferedRow";
import { dealingIn, seedOf, type ProductChoice } from "./productChoice";
import { useFreeLimit } from "./useFreeLimit";

interface ProductResultsProps extends ProductChoice {
  text: string;
  /** For a list that stays open, to mark what has been added. */
  qtyOf?: QtyOf;
}

/** The products that match what is typed, and a button that creates one. It scrolls by itself. */
export function ProductResults({ text, qtyOf, ...choice }: ProductResultsProps): ReactElement {
  const { onPick, goodsOnly, withArchived, beforeLeaving } = choice;
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const withRoom = useFreeLimit("products", beforeLeaving);
  const dealing = dealingIn(choice);
  const found = useLedgerPages(offeredProducts, { text, dealing, goodsOnly, withArchived, first: "usual" });
  const usual = new Set(found.firstPage?.leading);
  const seed = seedOf(text.trim());

  return (
    <>
      <PagedList
        query={found}
        keyOf={({ id }) => id}
        headingOf={({ id }) => (usual.size > 0 ? t(usual.has(id) ? "pickers.usual" : "pickers.others") : "")}
        renderRow={(product) => <OfferedRow {...{ product, choice, qtyOf }} />}
        empty={
          <EmptyState icon="magnify" title={t(text.trim() ? "common.noMatches" : "products.none.yet")} />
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
        <NewProductSheet
          {...seed}
          goodsOnly={goodsOnly}
          onClose={() => setAdding(false)}
          onAdded={(product) => onPick(product, {}, false)}
        />
      )}
    </>
  );
}
