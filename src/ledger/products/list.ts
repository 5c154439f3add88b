import type { Flag, SqlValue } from "@/database/sql";
import { query } from "../book";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { BEFORE_ALL_NAMES, type NameCursor } from "../text/cursor";
import { fold, matchingWords } from "../text/search";
import { FOUND_PRODUCT_COLUMNS, withPacksRead, type FoundProduct, type PacksUnread } from "./model";

export interface ProductFilter {
  /** Words of the name, the SKU or the barcode. */
  text?: string;
  category?: string | null;
  /** Only products whose stock there is not 0. */
  warehouseId?: number | null;
  /** Keeps those at 0 there too. */
  withZero?: boolean;
}

export interface ListedProduct extends FoundProduct {
  /** In the warehouse of the filter, and null without one. */
  stockHere: number | null;
  /** Below zero in the warehouse of the filter, or without one in any. */
  negative: Flag;
}

const LEVELS = "FROM stock_levels WHERE product_id = p.id";
const STOCK_HERE = `(SELECT qty ${LEVELS} AND warehouse_id = $warehouseId)`;
const IS_NEGATIVE = `EXISTS (SELECT 1 ${LEVELS} AND qty < 0 AND coalesce(warehouse_id = $warehouseId, 1))`;

/** For `products p`, with the parameters of `filtering`. */
export const LISTED_COLUMNS = `${FOUND_PRODUCT_COLUMNS}, iif($warehouseId, coalesce(${STOCK_HERE}, 0), NULL) AS stockHere, ${IS_NEGATIVE} AS negative`;

export function filtering(filter: ProductFilter): { where: string; params: Record<string, SqlValue> } {
  const { text = "", category = null, warehouseId = null, withZero } = filter;
  const words = matchingWords("p.search", text);
  return {
    where: `${words.where} AND ($category IS NULL OR p.category = $category)
      AND ($warehouseId IS NULL OR ${withZero ? "true" : `${STOCK_HERE} <> 0`})`,
    params: { ...words.params, category, warehouseId },
  };
}

/** Archived products with stock are on the shelves all the same, so a warehouse and "negative" show them. */
const VIEWS = {
  current: "(NOT p.archived OR $warehouseId IS NOT NULL)",
  negative: IS_NEGATIVE,
  archived: "p.archived",
  uncounted: `p.kind = 'product' AND (NOT p.archived OR ${STOCK_HERE} <> 0)
    AND NOT EXISTS (SELECT 1 FROM open_counts WHERE product_id = p.id AND warehouse_id = $warehouseId)`,
};

export interface ProductListing extends ProductFilter {
  view?: keyof typeof VIEWS;
  after?: NameCursor;
}

/** By name. */
export const listProducts = query(
  async ({ sql }, listing: ProductListing): Promise<Page<ListedProduct, NameCursor>> => {
    const { view = "current", after = BEFORE_ALL_NAMES } = listing;
    const { where, params } = filtering(listing);
    const rows = await sql.all<PacksUnread<ListedProduct> & NameCursor>(
      `SELECT ${LISTED_COLUMNS}, p.search FROM products p
       WHERE (p.search, p.id) > ($search, $id) AND ${where} AND ${VIEWS[view]}
       ORDER BY p.search, p.id LIMIT ${PAGE_SIZE}`,
      { ...params, ...after },
    );
    return pageOf(rows.map(withPacksRead), ({ search, id }) => ({ search, id }));
  },
);

/** The categories or the units that are in use, in alphabetical order. */
export const labelsInUse = query(async ({ sql }, column: "category" | "unit"): Promise<string[]> => {
  const rows = await sql.all<{ label: string }>(
    `SELECT DISTINCT ${column} AS label FROM products WHERE ${column} IS NOT NULL`,
  );
  return rows.map(({ label }) => label).sort((a, b) => (fold(a) < fold(b) ? -1 : 1));
});
