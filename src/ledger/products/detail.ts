import { first, type Sql } from "@/database/sql";
import { query } from "../book";
import { BASE_CURRENCY } from "../business/model";
import { unitCostOn } from "../costs/leaving";
import { addDays, laterOf, type IsoDate, type IsoMonth } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { UnitPrice } from "../money/unitPrice";
import { sumOf, type Money, type Quantity } from "../money/units";
import { LIST_NAME } from "../prices/model";
import { refuse } from "../refusal";
import { costAndProfit } from "../reports/profit";
import { movementsOfProduct } from "../stock/ofProduct";
import { daysLeft, PACE_COLUMNS, paceStart, type Pace } from "../stock/pace";
import { FOUND_PRODUCT_COLUMNS, withPacksRead, type FoundProduct, type PacksUnread } from "./model";

const CHART_DAYS = 90;

export interface PriceOnList {
  listId: number;
  /** The list's, or its customer's. */
  name: string;
  currency: Currency;
  packId: number | null;
  price: UnitPrice;
}

/** Groups come first, so what is left out is mostly single customers. */
const MOST_LIST_PRICES = 8;

const LIST_PRICES = `(SELECT json_group_array(json(listed)) FROM (
  SELECT json_object('listId', l.id, 'name', ${LIST_NAME}, 'currency', l.currency, 'packId', pack_id, 'price', price) AS listed
  FROM list_prices CROSS JOIN price_lists l ON l.id = list_id WHERE product_id = $id
  ORDER BY l.contact_id NOTNULL, l.id, pack_id LIMIT ${MOST_LIST_PRICES}))`;

export interface ProductDetail extends FoundProduct, Pace {
  /** Every warehouse, the default first. */
  levels: { warehouseId: number; name: string; qty: Quantity }[];
  /** The total stock at the end of each day on which it changed. The last point is the stock now. */
  chart: { date: IsoDate; value: Quantity }[];
  daysLeft: number | null;
  /** The first above 0 that it ever had. */
  firstPurchasePrice: UnitPrice | null;
  listPrices: PriceOnList[];
}

export const productDetail = query(async ({ sql, today }, id: number): Promise<ProductDetail> => {
  const product = withPacksRead(
    (await first<
      PacksUnread<FoundProduct> & Pace & Pick<ProductDetail, "firstPurchasePrice"> & { listPrices: string }
    >(
      sql,
      `SELECT ${FOUND_PRODUCT_COLUMNS}, ${PACE_COLUMNS}, first_purchase_price AS firstPurchasePrice,
         ${LIST_PRICES} AS listPrices
       FROM products p WHERE id = $id`,
      { id, paceStart: paceStart(today) },
    )) ?? refuse("notFound"),
  );
  const levels = await sql.all<ProductDetail["levels"][number]>(
    `SELECT w.id AS warehouseId, w.name, coalesce(s.qty, 0) AS qty
     FROM warehouses w LEFT JOIN stock_levels s ON s.product_id = ? AND s.warehouse_id = w.id
     WHERE NOT w.deleted ORDER BY w.is_default DESC, w.id`,
    [id],
  );
  return {
    ...product,
    listPrices: JSON.parse(product.listPrices),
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
    `SELECT date, sum(qty) AS change FROM ${movementsOfProduct("$id")} AND date >= $from GROUP BY date ORDER BY date`,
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
  /** Null when no cost is known. */
  profit: Money | null;
  /** What a unit costs now. */
  averageCost: UnitPrice | null;
  inOtherCurrencies: Sales[];
}

/** From the start of a month, or of the book, until now. */
export const productProfit = query(
  async ({ sql, today }, { id, since }: { id: number; since: IsoMonth | null }): Promise<ProfitSummary> => {
    const { baseCurrency, averageCost } =
      (await first<{ baseCurrency: Currency; averageCost: UnitPrice | null }>(
        sql,
        `SELECT ${BASE_CURRENCY} AS baseCurrency,
           ${unitCostOn("$tomorrow", "p.purchase_price")} AS averageCost FROM products p WHERE p.id = $id`,
        { id, tomorrow: addDays(today, 1) },
      )) ?? refuse("notFound");
    // The daily totals name the months and currencies, which lead the key of the product's own totals.
    const sales = await sql.all<Sales & Record<"cost" | "uncosted", Money>>(
      `SELECT currency, sum(qty) AS qty, sum(revenue) AS revenue, sum(cost) AS cost, sum(uncosted) AS uncosted
       FROM product_sales WHERE product_id = $id AND (month, currency) IN (
         SELECT substr(date, 1, 7), currency FROM trade_days WHERE date >= $since AND side = 'sale')
       GROUP BY currency HAVING sum(qty) <> 0 OR sum(revenue) <> 0`,
      { id, since: since ?? "" },
    );
    const inBase = sales.find(({ currency }) => currency === baseCurrency);
    return {
      qty: inBase?.qty ?? 0,
      revenue: inBase?.revenue ?? 0,
      profit: inBase ? costAndProfit(inBase).profit : 0,
      averageCost,
      inOtherCurrencies: sales.filter(({ currency }) => currency !== baseCurrency),
    };
  },
);
