import { addDays, daysBetween, type IsoDate } from "../dates/calendar";
import { ONE_UNIT, roundedRatio, type Quantity } from "../money/units";
import { FIRST_MOVED_ON, IS_OF_SALE, movementsOfProduct } from "./ofProduct";

/** How far back "recent" sales reach, and how many days of them a reorder should cover. */
export const PACE_DAYS = 30;

/** How fast a product has been selling. */
export interface Pace {
  /** Sold less returned, in the last `PACE_DAYS`. */
  recentlySold: Quantity;
  /** Null when it has never moved. */
  firstMovedOn: IsoDate | null;
}

/** For `products p`, with `paceStart(today)` in `$paceStart`. */
export const PACE_COLUMNS = `
  (SELECT coalesce(-sum(m.qty), 0) FROM ${movementsOfProduct("p.id")} AND m.date >= $paceStart AND ${IS_OF_SALE}) AS recentlySold,
  ${FIRST_MOVED_ON} AS firstMovedOn`;

export const paceStart = (today: IsoDate): IsoDate => addDays(today, 1 - PACE_DAYS);

/** A new product is judged by the days that it has had, but by a week at the least. */
const FEWEST_DAYS = 7;

function daysOnSale({ firstMovedOn }: Pace, today: IsoDate): number {
  return Math.min(PACE_DAYS, Math.max(FEWEST_DAYS, daysBetween(firstMovedOn ?? today, today) + 1));
}

/** Whole days until the stock runs out, and null when it is not selling. */
export function daysLeft(product: Pace & { stock: Quantity }, today: IsoDate): number | null {
  if (product.recentlySold <= 0) return null;
  const stock = BigInt(Math.max(0, product.stock));
  return Number((stock * BigInt(daysOnSale(product, today))) / BigInt(product.recentlySold));
}

/**
 * Whole units that restore the minimum and add a month of sales, or the minimum again where that is more.
 * Negative stock is an empty shelf, so it adds nothing.
 */
export function reorderQty(
  product: Pace & { stock: Quantity; minStock: Quantity; onOrder: Quantity },
  today: IsoDate,
): Quantity {
  const { stock, minStock, onOrder, recentlySold } = product;
  const monthOfSales = roundedRatio([recentlySold, PACE_DAYS], daysOnSale(product, today));
  const target = minStock + Math.max(monthOfSales, minStock, ONE_UNIT);
  const missing = Math.max(0, target - Math.max(0, stock) - onOrder);
  return missing + ((ONE_UNIT - (missing % ONE_UNIT)) % ONE_UNIT);
}
