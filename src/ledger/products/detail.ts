import { first, type Sql } from "@/database/sql";
import { query } from "../book";
import { addDays, laterOf, type IsoDate, type IsoMonth } from "../dates/calendar";
import type { Currency } from "../money/currency";
import { ONE_UNIT, sumOf, type Money, type Quantity } from "../money/units";
import { refuse } from "../refusal";
import { costOf, type CostBasis } from "../reports/profit";
import { productSales } from "../reports/productSales";
import { movementsSince } from "../stock/ofProduct";
import { daysLeft, PACE_COLUMNS, paceStart, type Pace } from "../stock/pace";
import { FOUND_PRODUCT_COLUMNS, type FoundProduct } from "./search";

const CHART_DAYS = 90;

export interface ProductDetail extends FoundProduct, Pace {
  /** Every warehouse, the default first. */
  levels: { warehouseId: number; name: string; qty: Quantity }[];
  /** The total stock at the end of each day on which it changed. The last point is the stock now. */
  chart: { date: IsoDate; value: Quantity }[];
  daysLeft: number | null;
}

export const productDetail = query(async ({ sql, today }, id: number): Promise<ProductDetail> => {
  const product =
    (await first<FoundProduct & Pace>(
      sql,
      `SELECT ${FOUND_PRODUCT_COLUMNS}, ${PACE_COLUMNS} FROM products p WHERE id = $id`,
      { id, paceStart: paceStart(today) },
    )) ?? refuse("notFound");
  const levels = await sql.all<ProductDetail["levels"][number]>(
    `SELECT w.id AS warehouseId, w.name, coalesce(s.qty, 0) AS qty
     FROM warehouses w LEFT JOIN stock_levels s ON s.product_id = ? AND s.warehouse_id = w.id
     WHERE NOT w.deleted ORDER BY w.is_default DESC, w.id`,
    [id],
  );
  return {
    ...product,
    levels,
    chart: await chartOf(sql, product, today),
    daysLeft: daysLeft(product, today),
  };
});

/** Worked backwards from the stock now, so older history is never read. */
async function chartOf(
  sql: Sql,
  product: FoundProduct & Pace,
  today: IsoDate,
): Promise<ProductDetail["chart"]> {
  if (product.firstMovedOn === null) return [];
  const start = laterOf(addDays(today, -CHART_DAYS), addDays(product.firstMovedOn, -1));
  const days = await sql.all<{ date: IsoDate; change: Quantity }>(
    `SELECT date, sum(qty) AS change FROM ${movementsSince("$id", "$from")} GROUP BY date ORDER BY date`,
    { id: product.id, from: addDays(start, 1) },
  );
  let value = product.stock - sumOf(days, ({ change }) => change);
  const points = [{ date: start, value }];
  for (const { date, change } of days) {
    value += change;
    points.push({ date, value });
  }
  if ((days.at(-1)?.date ?? start) < today) points.push({ date: today, value });
  return points;
}

interface Sales {
  currency: Currency;
  qty: Quantity;
  revenue: Money;
}

export interface ProfitSummary extends Omit<Sales, "currency"> {
  /** These are null when the cost is unknown. */
  profit: Money | null;
  averageCost: Money | null;
  inOtherCurrencies: Sales[];
}

/** From the start of a month, or of the book, until now. */
export const productProfit = query(
  async ({ sql }, { id, since }: { id: number; since: IsoMonth | null }): Promise<ProfitSummary> => {
    const basis =
      (await first<CostBasis & { baseCurrency: Currency }>(
        sql,
        `SELECT p.kind, p.purchase_price AS purchasePrice, coalesce(c.qty, 0) AS costQty,
           coalesce(c.value, 0) AS costValue, (SELECT base_currency FROM business) AS baseCurrency
         FROM products p LEFT JOIN product_costs c ON c.product_id = p.id WHERE p.id = ?`,
        [id],
      )) ?? refuse("notFound");
    // The monthly totals name the months and currencies, which lead the key of the product's own totals.
    const months = "SELECT month, currency FROM month_totals WHERE month >= $since AND direction = 'sale'";
    const sales = await sql.all<Sales>(
      `SELECT currency, sum(qty) AS qty, sum(revenue) AS revenue
       FROM (${productSales(`product_id = $id AND (month, currency) IN (${months})`)})
       GROUP BY currency HAVING sum(qty) <> 0 OR sum(revenue) <> 0`,
      { id, since: since ?? "" },
    );
    const { qty = 0, revenue = 0 } = sales.find(({ currency }) => currency === basis.baseCurrency) ?? {};
    const cost = costOf(qty, basis);
    return {
      qty,
      revenue,
      profit: cost === null ? null : revenue - cost,
      averageCost: costOf(ONE_UNIT, basis),
      inOtherCurrencies: sales.filter(({ currency }) => currency !== basis.baseCurrency),
    };
  },
);
