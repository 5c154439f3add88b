import { z } from "zod";
import type { OfferedProduct } from "@/ledger/picking/offered";
import type { Portion } from "@/ledger/picking/portion";
import { ADJUSTMENT_REASONS } from "@/ledger/stock/adjust";
import type { WorkName } from "@/ledger/work/unfinished";
import { linesSchema, withProduct } from "@/shared/business/lines/model";

/** What a stock entry, a transfer and an adjustment all keep while they are being written. */
export const movingSchema = z.object({
  lines: linesSchema,
  warehouseId: z.int(),
  /** Null is the day on which it is saved. */
  date: z.iso.date().nullable(),
  note: z.string(),
});

export type Moving = z.infer<typeof movingSchema>;

export const blankMoving = (warehouseId: number, product?: OfferedProduct, portion?: Portion): Moving => ({
  lines: product ? withProduct([], product, "purchase", portion) : [],
  warehouseId,
  date: null,
  note: "",
});

export const transferSchema = movingSchema.extend({ toWarehouseId: z.int() });

export const adjustmentSchema = movingSchema.extend({ reason: z.enum(ADJUSTMENT_REASONS) });

export const STOCK_WORK = {
  entry: { kind: "stockEntry" },
  transfer: { kind: "stockTransfer" },
  adjustment: { kind: "stockAdjustment" },
} satisfies Record<string, WorkName>;
