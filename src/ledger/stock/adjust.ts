import { operation } from "../book";
import { postingDate, type IsoDate } from "../dates/calendar";
import { checkLineCount } from "../documents/pricing";
import { checkPositive, type Quantity } from "../money/units";
import { lookUp } from "../references";
import { stocked } from "./model";
import { moveTogether } from "./movements";

export const ADJUSTMENT_REASONS = ["spoilage", "ownUse", "correction"] as const;

export interface Adjustment {
  reason: (typeof ADJUSTMENT_REASONS)[number];
  warehouseId?: number;
  /** The quantities that leave. */
  lines: readonly { productId: number; qty: Quantity }[];
  date?: IsoDate;
  note?: string | null;
}

/** Takes out goods that were not sold, and gives the batch's id. The average cost stays as it is. */
export const adjustStock = operation(async (writing, adjustment: Adjustment): Promise<number> => {
  const { sql, today } = writing;
  const { reason: kind, lines, note } = adjustment;
  checkLineCount(lines);
  const { warehouseId, product } = await lookUp(sql, adjustment);
  const movements = lines.map(({ productId, qty }) => ({
    productId,
    warehouseId,
    qty: -checkPositive(qty, "qty"),
    unitCost: stocked(product(productId)).purchasePrice,
  }));
  return moveTogether(writing, { kind, date: postingDate(adjustment.date, today), note }, movements);
});
