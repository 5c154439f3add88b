import { flag, type Flag } from "@/database/sql";
import { query } from "../book";
import type { Quantity } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { BEFORE_ALL_NAMES, type NameCursor } from "../text/cursor";
import { matchingWords } from "../text/search";
import {
  IS_LOW,
  packsOf,
  PRODUCT_COLUMNS,
  TOTAL_STOCK,
  withPacksRead,
  type Pack,
  type PacksUnread,
  type Product,
} from "./model";

export interface FoundProduct extends Product {
  /** In all warehouses, unless one was asked for. */
  stock: Quantity;
  low: Flag;
  packs: Pack[];
}

const foundColumns = (stock: string): string =>
  `${PRODUCT_COLUMNS}, ${stock} AS stock, ${IS_LOW} AS low, ${packsOf()} AS packs`;

/** For `products p`, and then `withPacksRead`. */
export const FOUND_PRODUCT_COLUMNS = foundColumns(TOTAL_STOCK);

const STOCK_THERE = `(SELECT coalesce(sum(qty), 0) FROM stock_levels
  WHERE product_id = p.id AND coalesce(warehouse_id = $warehouseId, 1))`;

type FoundRow = PacksUnread<FoundProduct>;

export interface ProductSearch {
  /** Words of the name, the SKU or the barcode. */
  text?: string;
  goodsOnly?: boolean;
  withArchived?: boolean;
  /** Whose stock to give. */
  warehouseId?: number | null;
  after?: NameCursor;
}

/** By name. */
export const findProducts = query(
  async (
    { sql },
    { text = "", goodsOnly, withArchived, warehouseId = null, after }: ProductSearch,
  ): Promise<Page<FoundProduct, NameCursor>> => {
    const words = matchingWords("p.search", text);
    const rows = await sql.all<FoundRow & NameCursor>(
      `SELECT ${foundColumns(STOCK_THERE)}, p.search FROM products p
       WHERE (p.search, p.id) > ($search, $id) AND ${words.where} AND p.kind <> $otherKind AND p.archived <= $archived
       ORDER BY p.search, p.id LIMIT ${PAGE_SIZE}`,
      {
        ...words.params,
        ...(after ?? BEFORE_ALL_NAMES),
        otherKind: goodsOnly ? "service" : "",
        archived: flag(withArchived),
        warehouseId,
      },
    );
    return pageOf(rows.map(withPacksRead), ({ search, id }) => ({ search, id }));
  },
);

/** Deleted ones are left out. */
export const productsByIds = query(async ({ sql }, ids: readonly number[]): Promise<FoundProduct[]> => {
  const rows = await sql.all<FoundRow>(
    `SELECT ${FOUND_PRODUCT_COLUMNS} FROM products p WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return rows.map(withPacksRead);
});
