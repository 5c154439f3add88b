import type { Sql } from "@/database/sql";
import type { Quantity } from "../money/units";

/** All of one product that a document names, beside what its warehouse holds. */
export interface Goods {
  productId: number;
  name: string;
  qty: Quantity;
  inStock: Quantity;
}

/** Services and free text are left out. */
export function loadGoods(sql: Sql, documentId: number, warehouseId: number): Promise<Goods[]> {
  return sql.all(
    `SELECT p.id AS productId, p.name, sum(l.qty) AS qty,
       coalesce((SELECT qty FROM stock_levels WHERE product_id = p.id AND warehouse_id = ?), 0) AS inStock
     FROM document_lines l CROSS JOIN products p ON p.id = l.product_id
     WHERE l.document_id = ? AND p.kind = 'product' GROUP BY p.id ORDER BY min(l.position)`,
    [warehouseId, documentId],
  );
}

/** The goods whose stock would be below zero once they had left. */
export const shortOf = (goods: readonly Goods[]): Goods[] =>
  goods.filter(({ qty, inStock }) => qty > inStock);
