import { appendRows } from "@/database/rows";
import type { Writing } from "../book";
import { moveTogether } from "./movements";
import type { NewBatch, NewMovement } from "./store";

/** Records what a count found more or less of each product, which may be nothing. */
export async function recordCount(
  writing: Writing,
  differences: readonly NewMovement[],
  date: NewBatch["date"] = writing.today,
): Promise<number | null> {
  const { sql } = writing;
  const movements = differences.filter(({ qty }) => qty !== 0);
  const batchId =
    movements.length > 0 ? await moveTogether(writing, { kind: "count", date }, movements) : null;
  const rows = differences.map(({ productId, warehouseId }) => [productId, warehouseId, date, batchId]);
  await appendRows(sql, "stock_counts", "product_id, warehouse_id, date, batch_id", rows);
  // What an unfinished count had of these would correct the same difference again.
  await sql.run(
    "DELETE FROM open_counts WHERE (product_id, warehouse_id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))",
    [JSON.stringify(rows)],
  );
  return batchId;
}
