import { appendRows } from "@/database/rows";
import { operation, type Writing } from "../book";
import { checkLineCount } from "../documents/pricing";
import { checkNotNegative, type Quantity } from "../money/units";
import { lookUp } from "../references";
import { loadStockLevels } from "./levels";
import { stocked } from "./model";
import { moveTogether } from "./movements";
import type { NewBatch, NewMovement } from "./store";

export interface StockCount {
  warehouseId?: number;
  lines: readonly { productId: number; counted: Quantity }[];
  note?: string | null;
}

/** A count that is made and applied at once. Gives the batch's id, or null when the shelves matched the book. */
export const countStock = operation(async (writing, count: StockCount): Promise<number | null> => {
  const { sql } = writing;
  checkLineCount(count.lines);
  const { warehouseId, product } = await lookUp(sql, count);
  const counts = new Map(count.lines.map(({ productId, counted }) => [productId, counted]));
  const levels = (await loadStockLevels(sql, [...counts.keys()])).filter(
    (level) => level.warehouseId === warehouseId,
  );
  const inBook = new Map(levels.map(({ productId, qty }) => [productId, qty]));
  const differences = [...counts].map(([productId, counted]) => ({
    productId,
    warehouseId,
    qty: checkNotNegative(counted, "counted") - (inBook.get(productId) ?? 0),
    unitCost: stocked(product(productId)).purchasePrice,
  }));
  return recordCount(writing, differences, count.note);
});

/** Records what a count found more or less of each product, which may be nothing. */
export async function recordCount(
  writing: Writing,
  differences: readonly NewMovement[],
  note?: NewBatch["note"],
  date: NewBatch["date"] = writing.today,
): Promise<number | null> {
  const { sql } = writing;
  const movements = differences.filter(({ qty }) => qty !== 0);
  const batchId =
    movements.length > 0 ? await moveTogether(writing, { kind: "count", date, note }, movements) : null;
  const rows = differences.map(({ productId, warehouseId }) => [productId, warehouseId, date, batchId]);
  await appendRows(sql, "stock_counts", "product_id, warehouse_id, date, batch_id", rows);
  // What an unfinished count had of these would correct the same difference again.
  await sql.run(
    "DELETE FROM open_counts WHERE (product_id, warehouse_id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))",
    [JSON.stringify(rows)],
  );
  return batchId;
}
