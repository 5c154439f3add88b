import { one } from "@/database/sql";
import type { Writing } from "../book";
import { besidesSales } from "../costs/leaving";
import { recost } from "../costs/recost";
import { countThatTakesUp, type CountsAround } from "../countOrder";
import type { IsoDate } from "../dates/calendar";
import type { UnitPrice } from "../money/unitPrice";
import type { StockChange } from "./model";
import { insertBatch, insertMovements } from "./store";

export interface DatedChange extends StockChange {
  date: IsoDate;
}

const firstCount = (when: string): string => `(SELECT c.id FROM stock_counts c
  WHERE c.product_id = productId AND c.warehouse_id = warehouseId AND c.date ${when} day AND c.date <= $today
    AND (SELECT undone FROM stock_batches WHERE id = c.batch_id) IS NOT 1 ORDER BY c.date, c.id LIMIT 1)`;

/** For `beforeCommit`: a count that came after these changes takes them up, so that the stock stays as counted. */
export async function takeUpInCounts(writing: Writing, changes: readonly DatedChange[]): Promise<void> {
  const { sql, today, countOrder } = writing;
  const met = await sql.all<StockChange & CountsAround>(
    `SELECT productId, warehouseId, qty, ${firstCount("=")} AS sameDay, ${firstCount(">")} AS later,
       (SELECT name FROM products WHERE id = productId) AS name
     FROM (SELECT value ->> 0 AS productId, value ->> 1 AS warehouseId, value ->> 2 AS day, sum(value ->> 3) AS qty
           FROM json_each($changes) GROUP BY 1, 2, 3)
     WHERE qty <> 0 AND coalesce(sameDay, later) IS NOT NULL`,
    {
      today,
      changes: JSON.stringify(
        changes.map(({ productId, warehouseId, date, qty }) => [productId, warehouseId, date, qty]),
      ),
    },
  );
  const newBatches = new Map<string, number>();
  for (const { productId, warehouseId, qty, ...counts } of met) {
    const countId = countThatTakesUp(counts, countOrder);
    if (countId === null) continue;
    const { date, unitCost, ...count } = await one<{
      date: IsoDate;
      batchId: number | null;
      unitCost: UnitPrice;
    }>(
      sql,
      `SELECT date, batch_id AS batchId, coalesce(
         (SELECT m.unit_cost FROM ${besidesSales("c.product_id", "c.date")}
            AND m.date = c.date AND b.kind = 'count' AND NOT b.undone ORDER BY m.id DESC LIMIT 1),
         (SELECT purchase_price FROM products WHERE id = c.product_id)) AS unitCost
       FROM stock_counts c WHERE id = ?`,
      [countId],
    );
    let { batchId } = count;
    if (batchId === null) {
      batchId = newBatches.get(date + warehouseId) ?? (await insertBatch(sql, { kind: "count", date }));
      newBatches.set(date + warehouseId, batchId);
      await sql.run("UPDATE stock_counts SET batch_id = ? WHERE id = ?", [batchId, countId]);
    }
    await insertMovements(sql, { reason: "adjust", date, batchId }, [
      { productId, warehouseId, qty: -qty, unitCost },
    ]);
    writing.beforeCommit(recost, [{ productId, since: date }]);
  }
}
