import { appendRows, insertRow } from "@/database/rows";
import type { Sql } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";
import type { UnitPrice } from "../money/unitPrice";
import type { Money } from "../money/units";
import { LONGEST_NOTE, optionalText } from "../text/fields";
import type { BatchKind, MovementReason, StockChange } from "./model";

export interface NewBatch {
  kind: BatchKind;
  date: IsoDate;
  supplierId?: number | null;
  note?: string | null;
}

export const insertBatch = (sql: Sql, { kind, date, supplierId = null, note }: NewBatch): Promise<number> =>
  insertRow(sql, "stock_batches", {
    kind,
    date,
    supplier_id: supplierId,
    note: optionalText(note, "note", LONGEST_NOTE),
  });

export interface NewMovement extends StockChange {
  /** In the base currency: a stock entry's cost of a unit, or else the purchase price at the time. */
  unitCost?: UnitPrice;
  /** What all of a stock entry's line cost. */
  worth?: Money;
}

export interface MovementSource {
  reason: MovementReason;
  date: IsoDate;
  documentId?: number;
  batchId?: number;
}

export const insertMovements = (
  sql: Sql,
  { reason, date, documentId, batchId }: MovementSource,
  movements: readonly NewMovement[],
): Promise<void> =>
  appendRows(
    sql,
    "stock_movements",
    "product_id, warehouse_id, qty, reason, date, document_id, batch_id, unit_cost, worth",
    movements.map(({ productId, warehouseId, qty, unitCost = null, worth = null }) => [
      productId,
      warehouseId,
      qty,
      reason,
      date,
      documentId ?? null,
      batchId ?? null,
      unitCost,
      worth,
    ]),
  );
