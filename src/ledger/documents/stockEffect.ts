import type { Sql } from "@/database/sql";
import { query } from "../book";
import type { Quantity } from "../money/units";

/** All of one product that a document names, beside what its warehouse holds. */
export interface Goods {
  productId: number;
  name: string;
  qty: Quantity;
  inStock: Quantity;
}

export interface Load {
  warehouseId: number;
  lines: readonly { productId?: number | null; qty: Quantity }[];
}

/** Services and free text are left out. */
export function loadGoods(sql: Sql, { warehouseId, lines }: Load): Promise<Goods[]> {
  return sql.all(
    `SELECT p.id AS productId, p.name, sum(line.value ->> 1) AS qty,
       coalesce((SELECT qty FROM stock_levels WHERE product_id = p.id AND warehouse_id = ?), 0) AS inStock
     FROM json_each(?) line CROSS JOIN products p ON p.id = line.value ->> 0
     WHERE p.kind = 'product' GROUP BY p.id ORDER BY min(line.key)`,
    [warehouseId, JSON.stringify(lines.map(({ productId, qty }) => [productId, qty]))],
  );
}

export const goodsOf = query(({ sql }, load: Load): Promise<Goods[]> => loadGoods(sql, load));

/** The goods whose stock would be below zero once they had left. */
export const shortOf = (goods: readonly Goods[]): Goods[] =>
  goods.filter(({ qty, inStock }) => qty > inStock);
