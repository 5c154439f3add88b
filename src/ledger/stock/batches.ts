import { first, type Flag, type Sql } from "@/database/sql";
import { operation, type Writing, query } from "../book";
import type { UnitPrice } from "../money/unitPrice";
import type { Money, Quantity } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { takeBackDeliveredPrices } from "../prices/purchasePrices";
import { refuse } from "../refusal";
import { AFTER_ALL_DATES, type DateCursor } from "./history";
import type { BatchKind } from "./model";
import { reverseMovements } from "./movements";

/** A stock entry, transfer, count or adjustment. */
export interface Batch extends DateCursor {
  kind: BatchKind;
  note: string | null;
  undone: Flag;
  supplierName: string | null;
  /** For a transfer, where it came from. */
  warehouseName: string;
  toWarehouseName: string | null;
  firstProductName: string;
  productCount: number;
  /** Of its first movement. */
  firstQty: Quantity;
}

const OWN_MOVEMENTS = "stock_movements m WHERE m.batch_id = b.id";
const WAREHOUSE = "(SELECT name FROM warehouses WHERE id = m.warehouse_id)";

const SELECT_BATCHES = `SELECT b.id, b.kind, b.date, b.note, b.undone,
    (SELECT name FROM contacts WHERE id = b.supplier_id) AS supplierName,
    (SELECT ${WAREHOUSE} FROM ${OWN_MOVEMENTS} ORDER BY m.id LIMIT 1) AS warehouseName,
    (SELECT ${WAREHOUSE} FROM ${OWN_MOVEMENTS} AND b.kind = 'transfer' AND m.qty > 0 ORDER BY m.id LIMIT 1) AS toWarehouseName,
    (SELECT (SELECT name FROM products WHERE id = m.product_id) FROM ${OWN_MOVEMENTS} ORDER BY m.id LIMIT 1) AS firstProductName,
    (SELECT m.qty FROM ${OWN_MOVEMENTS} ORDER BY m.id LIMIT 1) AS firstQty,
    (SELECT count(DISTINCT m.product_id) FROM ${OWN_MOVEMENTS}) AS productCount
  FROM stock_batches b`;

/** Newest first. */
export const listBatches = query(
  async ({ sql }, { after = AFTER_ALL_DATES }: { after?: DateCursor }): Promise<Page<Batch, DateCursor>> =>
    pageOf(
      await sql.all<Batch>(
        `${SELECT_BATCHES} WHERE (b.date, b.id) < (?, ?) ORDER BY b.date DESC, b.id DESC LIMIT ${PAGE_SIZE}`,
        [after.date, after.id],
      ),
      ({ date, id }) => ({ date, id }),
    ),
);

async function loadBatch(sql: Sql, id: number): Promise<Batch> {
  return (await first<Batch>(sql, `${SELECT_BATCHES} WHERE b.id = ?`, [id])) ?? refuse("notFound");
}

export interface BatchMovement {
  id: number;
  productId: number;
  name: string;
  unit: string | null;
  warehouseId: number;
  qty: Quantity;
  unitCost: UnitPrice | null;
  /** Of a stock entry. */
  worth: Money | null;
  /** The product's, as it is now. */
  purchasePrice: UnitPrice;
}

export interface BatchDetail extends Batch {
  /** As they were made, without the reversals of an undo. */
  movements: BatchMovement[];
}

export const batchDetail = query(async ({ sql }, id: number): Promise<BatchDetail> => ({
  ...(await loadBatch(sql, id)),
  movements: await sql.all<BatchMovement>(
    `SELECT m.id, p.id AS productId, p.name, p.unit, m.warehouse_id AS warehouseId, m.qty, m.unit_cost AS unitCost,
       m.worth, p.purchase_price AS purchasePrice
     FROM stock_movements m CROSS JOIN products p ON p.id = m.product_id
     WHERE m.batch_id = ? AND m.reason <> 'reversal' ORDER BY m.id`,
    [id],
  ),
}));

/** The reversals are dated as the mistake was, so it counts on no day. */
export async function reverseBatch(writing: Writing, id: number): Promise<void> {
  const { undone, date } = await loadBatch(writing.sql, id);
  if (undone) refuse("alreadyUndone");
  await writing.sql.run("UPDATE stock_batches SET undone = 1 WHERE id = ?", [id]);
  await reverseMovements(writing, { batchId: id, date });
  await takeBackDeliveredPrices(writing, { batchId: id });
}

export const undoBatch = operation(reverseBatch);
