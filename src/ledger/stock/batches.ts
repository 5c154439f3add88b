import { first, type Flag, type Sql } from "@/database/sql";
import { operation, query, type Writing } from "../book";
import type { IsoDate } from "../dates/calendar";
import { NO_PRICE, type UnitPrice } from "../money/unitPrice";
import type { Money, Quantity } from "../money/units";
import { takeBackDeliveredPrices } from "../prices/purchasePrices";
import { packsOf, withPacksRead, type Pack, type PacksUnread } from "../products/model";
import { refuse } from "../refusal";
import type { BatchKind } from "./model";
import { reverseMovements } from "./movements";
import { valueOfDifference } from "./value";

/** A stock entry, transfer, count or adjustment. */
export interface Batch {
  id: number;
  kind: BatchKind;
  date: IsoDate;
  note: string | null;
  undone: Flag;
  supplierId: number | null;
  supplierName: string | null;
  /** For a transfer, where it came from. */
  warehouseId: number;
  warehouseName: string;
  toWarehouseName: string | null;
}

const firstMovement = (column: string, where: string = "1"): string =>
  `(SELECT ${column} FROM stock_movements m CROSS JOIN warehouses w ON w.id = m.warehouse_id
    WHERE m.batch_id = b.id AND ${where} ORDER BY m.id LIMIT 1)`;

/** For `stock_batches b`. */
export const TO_WAREHOUSE_NAME = `iif(b.kind = 'transfer', ${firstMovement("w.name", "m.qty > 0")}, NULL)`;

export async function loadBatch(sql: Sql, id: number): Promise<Batch> {
  const batch = await first<Batch>(
    sql,
    `SELECT b.id, b.kind, b.date, b.note, b.undone, b.supplier_id AS supplierId,
       (SELECT name FROM contacts WHERE id = b.supplier_id) AS supplierName, ${firstMovement("w.id")} AS warehouseId,
       ${firstMovement("w.name")} AS warehouseName, ${TO_WAREHOUSE_NAME} AS toWarehouseName
     FROM stock_batches b WHERE b.id = ?`,
    [id],
  );
  return batch ?? refuse("notFound");
}

export interface BatchMovement {
  id: number;
  productId: number;
  name: string;
  unit: string | null;
  packs: Pack[];
  warehouseId: number;
  qty: Quantity;
  unitCost: UnitPrice | null;
  /** Of a stock entry. */
  worth: Money | null;
}

export const movementValue = (movement: BatchMovement): Money =>
  movement.worth ?? valueOfDifference(movement.qty, movement.unitCost ?? NO_PRICE);

export interface BatchDetail extends Batch {
  /** As they were made, without the reversals of an undo. A count has each product's difference as it now stands. */
  movements: BatchMovement[];
}

export const batchDetail = query(async ({ sql }, id: number): Promise<BatchDetail> => {
  const batch = await loadBatch(sql, id);
  const movements = await sql.all<PacksUnread<BatchMovement>>(
    `SELECT min(m.id) AS id, p.id AS productId, p.name, p.unit, ${packsOf()} AS packs, m.warehouse_id AS warehouseId,
       sum(m.qty) AS qty, m.unit_cost AS unitCost, m.worth
     FROM stock_movements m CROSS JOIN products p ON p.id = m.product_id
     WHERE m.batch_id = ? AND m.reason <> 'reversal'
     GROUP BY ${batch.kind === "count" ? "p.id, m.warehouse_id" : "m.id"} HAVING sum(m.qty) <> 0 ORDER BY 1`,
    [id],
  );
  return { ...batch, movements: movements.map(withPacksRead) };
});

/** The reversals are dated as the mistake was, so it counts on no day. */
export async function reverseBatch(writing: Writing, id: number): Promise<void> {
  const { undone, date } = await loadBatch(writing.sql, id);
  if (undone) refuse("alreadyUndone");
  await writing.sql.run("UPDATE stock_batches SET undone = 1 WHERE id = ?", [id]);
  await reverseMovements(writing, { batchId: id, date });
  takeBackDeliveredPrices(writing, { batchId: id });
}

export const undoBatch = operation(reverseBatch);
