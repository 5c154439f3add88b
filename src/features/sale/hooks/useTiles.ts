import { useState } from "react";
import { offeredProducts, type OfferedProduct } from "@/ledger/picking/offered";
import type { Counter } from "@/ledger/till/counter";
import { useLedgerPages } from "@/shared/data";

export interface TileChoice {
  products: readonly OfferedProduct[];
  /** Those read beyond the first, once they are at this customer's prices. */
  current: readonly OfferedProduct[];
  category: string | null;
  setCategory: (category: string | null) => void;
  loadMore: () => void;
}

/** The first tiles come with the counter. More are read only for a category, or for a scroll past those. */
export function useTiles({ tiles, dealing, categories }: Counter, paused: boolean): TileChoice {
  const [chosen, setCategory] = useState<string | null>(null);
  const [scrolledPast, setScrolledPast] = useState(false);
  const category = categories.find((each) => each === chosen) ?? null;
  const isFirstPage = category === null && !scrolledPast;
  const pages = useLedgerPages(
    offeredProducts,
    { dealing, category, first: "bestSellers" },
    { enabled: !isFirstPage && !paused },
  );
  return {
    products: (!isFirstPage && pages.data) || tiles.rows,
    current: (!pages.isPlaceholderData && pages.data) || [],
    category,
    setCategory,
    loadMore: isFirstPage ? () => setScrolledPast(tiles.next !== null) : pages.loadMore,
  };
}
