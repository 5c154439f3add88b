import type { Flag } from "@/database/sql";
import { query } from "../book";
import type { Quantity } from "../money/units";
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
  /** In all warehouses. */
  stock: Quantity;
  low: Flag;
  packs: Pack[];
}

/** For `products p`, and then `withPacksRead`. */
export const FOUND_PRODUCT_COLUMNS = `${PRODUCT_COLUMNS}, ${TOTAL_STOCK} AS stock, ${IS_LOW} AS low, ${packsOf()} AS packs`;

/** Deleted ones are left out. */
export const productsByIds = query(async ({ sql }, ids: readonly number[]): Promise<FoundProduct[]> => {
  const rows = await sql.all<PacksUnread<FoundProduct>>(
    `SELECT ${FOUND_PRODUCT_COLUMNS} FROM products p WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return rows.map(withPacksRead);
});
