import { first, flag, type Flag } from "@/database/sql";
import { query } from "../book";
import type { Quantity } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { barcodeKey } from "../text/barcode";
import { BEFORE_ALL_NAMES, type NameCursor } from "../text/cursor";
import { matchingWords } from "../text/search";
import { IS_LOW, PRODUCT_COLUMNS, TOTAL_STOCK, type Product } from "./model";

export interface FoundProduct extends Product {
  /** In all warehouses. */
  stock: Quantity;
  low: Flag;
}

/** For `products p`. */
export const FOUND_PRODUCT_COLUMNS = `${PRODUCT_COLUMNS}, ${TOTAL_STOCK} AS stock, ${IS_LOW} AS low`;

export interface ProductSearch {
  /** Words of the name, the SKU or the barcode. */
  text?: string;
  goodsOnly?: boolean;
  withArchived?: boolean;
  after?: NameCursor;
}

/** By name. */
export const findProducts = query(
  async (
    { sql },
    { text = "", goodsOnly, withArchived, after }: ProductSearch,
  ): Promise<Page<FoundProduct, NameCursor>> => {
    const words = matchingWords("p.search", text);
    const rows = await sql.all<FoundProduct & NameCursor>(
      `SELECT ${FOUND_PRODUCT_COLUMNS}, p.search FROM products p
       WHERE (p.search, p.id) > ($search, $id) AND ${words.where} AND p.kind <> $otherKind AND p.archived <= $archived
       ORDER BY p.search, p.id LIMIT ${PAGE_SIZE}`,
      {
        ...words.params,
        ...(after ?? BEFORE_ALL_NAMES),
        otherKind: goodsOnly ? "service" : "",
        archived: flag(withArchived),
      },
    );
    return pageOf(rows, ({ search, id }) => ({ search, id }));
  },
);

/** The product that a scanned or typed code stands for, archived or not: by barcode, else by a SKU that only it has. */
export const productByCode = query(async ({ sql }, code: string): Promise<FoundProduct | null> => {
  const select = `SELECT ${FOUND_PRODUCT_COLUMNS} FROM products p WHERE`;
  const byBarcode = await first<FoundProduct>(sql, `${select} barcode_key = ?`, [barcodeKey(code)]);
  if (byBarcode) return byBarcode;
  const [bySku, another] = await sql.all<FoundProduct>(`${select} sku = ? COLLATE NOCASE LIMIT 2`, [
    code.trim(),
  ]);
  return bySku && !another ? bySku : null;
});

/** Deleted ones are left out. */
export const productsByIds = query(({ sql }, ids: readonly number[]): Promise<FoundProduct[]> =>
  sql.all(`SELECT ${FOUND_PRODUCT_COLUMNS} FROM products p WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]),
);
