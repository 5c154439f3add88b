import { operation } from "../book";
import { postingDate, type IsoDate } from "../dates/calendar";
import { checkLineCount } from "../documents/pricing";
import { checkPositive, type Quantity } from "../money/units";
import { lookUp } from "../references";
import { refuse } from "../refusal";
import { stocked } from "./model";
import { moveTogether } from "./movements";

export interface StockTransfer {
  fromWarehouseId: number;
  toWarehouseId: number;
  lines: readonly { productId: number; qty: Quantity }[];
  date?: IsoDate;
  note?: string | null;
}

/** Gives the batch's id. */
export const transferStock = operation(async (writing, transfer: StockTransfer): Promise<number> => {
  const { sql, today } = writing;
  const { fromWarehouseId, toWarehouseId, lines, note } = transfer;
  if (fromWarehouseId === toWarehouseId) refuse("sameWarehouse", { field: "toWarehouseId" });
  checkLineCount(lines);
  const { product } = await lookUp(sql, { warehouseId: fromWarehouseId, lines });
  await lookUp(sql, { warehouseId: toWarehouseId });
  const movements = lines.flatMap((line) => {
    const productId = stocked(product(line.productId)).id;
    const qty = checkPositive(line.qty, "qty");
    return [
      { productId, warehouseId: fromWarehouseId, qty: -qty },
      { productId, warehouseId: toWarehouseId, qty },
    ];
  });
  return moveTogether(
    writing,
    { kind: "transfer", date: postingDate(transfer.date, today), note },
    movements,
  );
});
