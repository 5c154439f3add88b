import { appendRows } from "@/database/rows";
import { operation, type Writing } from "../book";
import { checkLineCount } from "../documents/pricing";
import { checkNotNegative, checkSigned, type Quantity } from "../money/units";
import { lookUp } from "../references";
import { stocked } from "./model";
import { moveTogether } from "./movements";
import type { NewMovement } from "./store";

export interface CountedLine {
  productId: number;
  counted: Quantity;
  /** The book's stock when the shelf was counted, so that sales made since are not lost. By default its stock now. */
  expected?: Quantity;
}

export interface StockCount {
  warehouseId?: number;
  lines: readonly CountedLine[];
  note?: string | null;
}

/** Gives the batch's id, or null when the shelves matched the book. */
export const countStock = operation(async (writing, count: StockCount): Promise<number | null> => {
  const { sql } = writing;
  checkLineCount(count.lines);
  // A count that was made earlier can outlast its warehouse, which then comes back as for any later movement.
  if (count.lines.some(({ expected }) => expected !== undefined)) {
    await sql.run("UPDATE warehouses SET deleted = 0 WHERE id = ? AND deleted", [count.warehouseId ?? null]);
  }
  const { warehouseId, product } = await lookUp(sql, count);
  const lines = new Map(count.lines.map((line) => [line.productId, line]));
  const levels = await sql.all<{ productId: number; qty: Quantity }>(
    `SELECT product_id AS productId, qty FROM stock_levels
     WHERE product_id IN (SELECT value FROM json_each(?)) AND warehouse_id = ?`,
    [JSON.stringify([...lines.keys()]), warehouseId],
  );
  const inBook = new Map(levels.map(({ productId, qty }) => [productId, qty]));
  const differences = [...lines.values()].map(
    ({ productId, counted, expected = inBook.get(productId) ?? 0 }) => ({
      productId,
      warehouseId,
      qty: checkNotNegative(counted, "counted") - checkSigned(expected, "expected"),
      unitCost: stocked(product(productId)).purchasePrice,
    }),
  );
  return recordCount(writing, differences, count.note);
});

/** Records what a count found more or less of each product, which may be nothing. */
export async function recordCount(
  writing: Writing,
  differences: readonly NewMovement[],
  note?: string | null,
): Promise<number | null> {
  const { sql, today } = writing;
  const movements = differences.filter(({ qty }) => qty !== 0);
  const batchId =
    movements.length > 0
      ? await moveTogether(writing, { kind: "count", date: today, note }, movements)
      : null;
  await appendRows(
    sql,
    "stock_counts",
    "product_id, warehouse_id, date, batch_id",
    differences.map(({ productId, warehouseId }) => [productId, warehouseId, today, batchId]),
  );
  return batchId;
}
