import { one, type Flag } from "@/database/sql";
import type { Writing } from "../book";
import { recost } from "../costs/recost";
import { happensNow } from "../countOrder";
import type { IsoDate } from "../dates/calendar";
import type { DeliveryId } from "../prices/purchasePrices";
import type { StockChange } from "./model";
import { insertBatch, insertMovements, type MovementSource, type NewBatch, type NewMovement } from "./store";
import { takeUpInCounts } from "./takeUp";
import { bringBackWarehouses } from "./warehouses";

interface Cause extends MovementSource {
  /** For a reversal, the date of what it reverses. */
  happenedOn?: IsoDate;
  /** Where costs change from an earlier day than that. */
  costsFrom?: IsoDate;
  /** Goods that go to a customer or come back from one change no cost until the next day. */
  withCustomer?: boolean;
  /** A count is itself the truth. */
  counted?: boolean;
}

const WHAT_THEY_MEET = `SELECT
  EXISTS (SELECT 1 FROM warehouses WHERE deleted AND id IN (SELECT value FROM json_each($warehouseIds))) AS deleted,
  (SELECT json_group_array(value) FROM json_each($productIds)
   WHERE EXISTS (SELECT 1 FROM product_days WHERE product_id = value AND date > $date)) AS movedSince`;

/** Every movement is made here, so that costs and later counts follow it. */
export async function moveStock(
  writing: Writing,
  cause: Cause,
  movements: readonly NewMovement[],
): Promise<void> {
  if (movements.length === 0) return;
  const { sql, countOrder } = writing;
  const { reason, withCustomer, happenedOn: date = cause.date, costsFrom: since = date } = cause;
  const productIds = [...new Set(movements.map(({ productId }) => productId))];
  const warehouseIds = [...new Set(movements.map(({ warehouseId }) => warehouseId))];
  const met = await one<{ deleted: Flag; movedSince: string }>(sql, WHAT_THEY_MEET, {
    warehouseIds: JSON.stringify(warehouseIds),
    productIds: JSON.stringify(productIds),
    date,
  });
  if (met.deleted) await bringBackWarehouses(sql, warehouseIds);
  await insertMovements(sql, cause, movements);

  const isAfterCounts = withCustomer && happensNow(writing, date);
  if (!isAfterCounts && !cause.counted && countOrder !== "afterAll") {
    writing.beforeCommit(
      takeUpInCounts,
      movements.map((movement) => ({ ...movement, date })),
    );
  }
  if (reason === "transfer") return;
  const disturbed = withCustomer ? (JSON.parse(met.movedSince) as number[]) : productIds;
  writing.beforeCommit(
    recost,
    disturbed.map((productId) => ({ productId, since })),
  );
}

/** Records movements that have no document, and gives the batch's id. */
export async function moveTogether(
  writing: Writing,
  batch: NewBatch,
  movements: readonly NewMovement[],
): Promise<number> {
  const { kind, date } = batch;
  const batchId = await insertBatch(writing.sql, batch);
  const reason = kind === "entry" || kind === "transfer" ? kind : "adjust";
  await moveStock(writing, { reason, date, batchId, counted: kind === "count" }, movements);
  return batchId;
}

/** Takes back all that a document or a batch moved. */
export async function reverseMovements(
  writing: Writing,
  cause: DeliveryId & Pick<Cause, "date" | "happenedOn" | "costsFrom">,
): Promise<void> {
  const reversals = await writing.sql.all<StockChange>(
    `SELECT product_id AS productId, warehouse_id AS warehouseId, -qty AS qty FROM stock_movements
     WHERE document_id = ? OR batch_id = ? ORDER BY id`,
    [cause.documentId ?? null, cause.batchId ?? null],
  );
  await moveStock(writing, { ...cause, reason: "reversal" }, reversals);
}
