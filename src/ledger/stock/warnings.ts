import { first } from "@/database/sql";
import { query } from "../book";
import type { IsoDate } from "../dates/calendar";
import type { Quantity } from "../money/units";

export interface StockChange {
  productId: number;
  warehouseId: number;
  /** Below 0 for goods that leave. */
  qty: Quantity;
}

export interface Shortfall {
  name: string;
  warehouseName: string;
  /** What the stock would be. */
  qty: Quantity;
}

/** What these changes would take below zero, or further below it. */
export const shortfallsAfter = query(({ sql }, changes: readonly StockChange[]): Promise<Shortfall[]> =>
  sql.all(
    `SELECT p.name, w.name AS warehouseName, coalesce(s.qty, 0) + c.qty AS qty
     FROM (SELECT value ->> 0 AS product_id, value ->> 1 AS warehouse_id, sum(value ->> 2) AS qty
           FROM json_each(?) GROUP BY 1, 2) c
       CROSS JOIN products p ON p.id = c.product_id CROSS JOIN warehouses w ON w.id = c.warehouse_id
       LEFT JOIN stock_levels s ON s.product_id = p.id AND s.warehouse_id = w.id
     WHERE c.qty < 0 AND coalesce(s.qty, 0) + c.qty < 0 ORDER BY p.search`,
    [JSON.stringify(changes.map(({ productId, warehouseId, qty }) => [productId, warehouseId, qty]))],
  ),
);

export interface Backdating {
  date: IsoDate;
  productIds: readonly number[];
  /** Null stands for the default warehouse. */
  warehouseIds: readonly (number | null)[];
  /** For undoing a batch: the counts made after it on its own day are later too. */
  batchId?: number;
}

export interface LaterCount {
  /** A product that was counted. */
  name: string;
  date: IsoDate;
}

/** The latest count of one of these products after a date, which may already hold a movement of that date. */
export const countAfter = query(
  async ({ sql }, { date, productIds, warehouseIds, batchId }: Backdating): Promise<LaterCount | null> =>
    (await first<LaterCount>(
      sql,
      `SELECT p.name, counted.date FROM (
         SELECT m.product_id, m.warehouse_id, b.date FROM stock_batches b INDEXED BY stock_batches_by_date
           CROSS JOIN stock_movements m INDEXED BY stock_movements_by_batch ON m.batch_id = b.id
         WHERE b.date >= $date AND (b.date > $date OR b.id > $batchId) AND b.kind = 'count' AND NOT b.undone
         UNION ALL
         SELECT product_id, warehouse_id, date FROM matched_counts WHERE date > $date
       ) counted CROSS JOIN products p ON p.id = product_id
       WHERE product_id IN (SELECT value FROM json_each($productIds))
         AND warehouse_id IN (
           SELECT coalesce(value, (SELECT id FROM warehouses WHERE is_default)) FROM json_each($warehouseIds))
       ORDER BY counted.date DESC LIMIT 1`,
      {
        date,
        batchId: batchId ?? null,
        productIds: JSON.stringify(productIds),
        warehouseIds: JSON.stringify(warehouseIds),
      },
    )) ?? null,
);
