import { packed } from "@/database/packed";
import type { Sql } from "@/database/sql";
import type { Writing } from "../book";
import { besidesSales } from "../costs/leaving";
import { recost } from "../costs/recost";
import { countThatTakesUp, type CountsAround } from "../countOrder";
import type { IsoDate } from "../dates/calendar";
import type { UnitPrice } from "../money/unitPrice";
import type { Quantity } from "../money/units";
import { STOCK_COUNT_STANDS, type StockChange } from "./model";
import { insertBatch, insertMovements } from "./store";

export interface DatedChange extends StockChange {
  date: IsoDate;
}

const SHELF = "c.product_id = productId AND c.warehouse_id = warehouseId";

/** An unfinished count is later than every applied one. Its id is given below 0, to tell the two apart. */
const firstCount = (when: string): string => `coalesce(
  (SELECT c.id FROM stock_counts c WHERE ${SHELF} AND c.date ${when} day AND c.date <= $today
     AND ${STOCK_COUNT_STANDS} ORDER BY c.date, c.id LIMIT 1),
  (SELECT -c.id FROM open_counts c WHERE ${SHELF} AND min(c.date, $today) ${when} day))`;

/** For `beforeCommit`: a count that came after these changes takes them up, so that the stock stays as counted. */
export async function takeUpInCounts(writing: Writing, changes: readonly DatedChange[]): Promise<void> {
  const { sql, today, countOrder } = writing;
  const met = await sql.all<CountsAround & { qty: Quantity }>(
    `SELECT qty, ${firstCount("=")} AS sameDay, ${firstCount(">")} AS later,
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
  const byCount = new Map<number, Quantity>();
  for (const { qty, ...counts } of met) {
    const countId = countThatTakesUp(counts, countOrder);
    if (countId !== null) byCount.set(countId, (byCount.get(countId) ?? 0) + qty);
  }
  const taken = [...byCount].filter(([, qty]) => qty !== 0);
  await expectInOpenCounts(
    sql,
    taken.filter(([id]) => id < 0),
  );
  await offsetInAppliedCounts(
    writing,
    taken.filter(([id]) => id > 0),
  );
}

type Taken = [countId: number, qty: Quantity];

async function expectInOpenCounts(sql: Sql, taken: readonly Taken[]): Promise<void> {
  if (taken.length === 0) return;
  await sql.run(
    `UPDATE open_counts SET expected = expected + (taken.value ->> 1) FROM json_each(?) taken
     WHERE open_counts.id = -(taken.value ->> 0)`,
    [JSON.stringify(taken)],
  );
}

interface Offset extends DatedChange {
  countId: number;
  batchId: number | null;
  unitCost: UnitPrice;
}

async function offsetInAppliedCounts(writing: Writing, taken: readonly Taken[]): Promise<void> {
  if (taken.length === 0) return;
  const { sql } = writing;
  const offsets = await packed<Offset>(
    sql,
    ["countId", "productId", "warehouseId", "date", "batchId", "qty", "unitCost"],
    `SELECT c.id AS countId, product_id AS productId, warehouse_id AS warehouseId, date, batch_id AS batchId,
       -(taken.value ->> 1) AS qty, coalesce(
       (SELECT m.unit_cost FROM ${besidesSales("c.product_id", "c.date")}
          AND m.date = c.date AND b.kind = 'count' AND NOT b.undone ORDER BY m.id DESC LIMIT 1),
       (SELECT purchase_price FROM products WHERE id = c.product_id)) AS unitCost
     FROM json_each(?) taken CROSS JOIN stock_counts c ON c.id = taken.value ->> 0`,
    [JSON.stringify(taken)],
  );
  // Counts that had found no difference get one batch for each day and warehouse.
  const batchOf = ({ batchId, date, warehouseId }: Offset): string =>
    String(batchId ?? `${date} ${warehouseId}`);
  for (const [key, { date, ...count }] of new Map(offsets.map((offset) => [batchOf(offset), offset]))) {
    const together = offsets.filter((offset) => batchOf(offset) === key);
    const batchId = count.batchId ?? (await insertBatch(sql, { kind: "count", date }));
    if (count.batchId === null) {
      await sql.run("UPDATE stock_counts SET batch_id = ? WHERE id IN (SELECT value FROM json_each(?))", [
        batchId,
        JSON.stringify(together.map(({ countId }) => countId)),
      ]);
    }
    await insertMovements(sql, { reason: "adjust", date, batchId }, together);
  }
  writing.beforeCommit(
    recost,
    offsets.map(({ productId, date }) => ({ productId, since: date })),
  );
}
