import { appendRows, insertRow } from "@/database/rows";
import type { Sql } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";
import { checkSigned, worth, type Money, type Quantity } from "../money/units";
import type { ProductRef } from "../references";
import { refuse } from "../refusal";
import { LONGEST_NOTE, optionalText } from "../text/fields";

export type BatchKind = "entry" | "transfer" | "count" | "spoilage" | "ownUse" | "correction";
export type MovementReason =
  "sale" | "purchase" | "entry" | "transfer" | "delivery" | "adjust" | "return" | "reversal";

interface NewBatch {
  kind: BatchKind;
  date: IsoDate;
  supplierId?: number | null;
  note?: string | null;
}

export interface NewMovement {
  productId: number;
  warehouseId: number;
  qty: Quantity;
  /** In the base currency. Goods that come in with a cost enter the product's average cost. */
  unitCost?: Money;
}

/** Records movements that have no document, and gives the batch's id. */
export async function moveTogether(
  sql: Sql,
  batch: NewBatch,
  movements: readonly NewMovement[],
): Promise<number> {
  const { kind, date } = batch;
  const batchId = await insertRow(sql, "stock_batches", {
    kind,
    date,
    supplier_id: batch.supplierId ?? null,
    note: optionalText(batch.note, "note", LONGEST_NOTE),
  });
  const reason: MovementReason = kind === "entry" || kind === "transfer" ? kind : "adjust";
  await appendRows(
    sql,
    "stock_movements",
    "product_id, warehouse_id, qty, reason, date, batch_id, unit_cost, cost_value",
    movements.map(({ productId, warehouseId, qty, unitCost = null }) => {
      const costValue = qty > 0 && unitCost ? checkSigned(worth(qty, unitCost), "unitCost") : 0;
      return [productId, warehouseId, qty, reason, date, batchId, unitCost, costValue];
    }),
  );
  return batchId;
}

export function stocked(product: ProductRef): ProductRef {
  return product.kind === "service" ? refuse("serviceHasNoStock", { name: product.name }) : product;
}
