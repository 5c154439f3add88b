import { one, type Sql } from "@/database/sql";
import { worth, type UnitPrice } from "../money/unitPrice";
import type { Money, Quantity } from "../money/units";
import { Refusal, refuse, unlessRefused } from "../refusal";

const DEAREST = `SELECT name FROM stock_levels CROSS JOIN products p ON p.id = product_id
  ORDER BY qty * max(CAST(purchase_price AS REAL), CAST(sale_price AS REAL)) DESC LIMIT 1`;

/** For a report on all stock. When its sums are too large, as from a barcode typed as a quantity, it names the cause. */
export async function valuing<Report>(sql: Sql, report: () => Promise<Report>): Promise<Report> {
  try {
    return await report();
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== "tooLarge") throw error;
    return refuse("stockTooLarge", await one<{ name: string }>(sql, DEAREST));
  }
}

/** A difference that is too large to value puts such a mistake right, and is no loss. */
export const valueOfDifference = (qty: Quantity, price: UnitPrice): Money =>
  unlessRefused(() => worth(qty, price)) ?? 0;
