import { packed } from "@/database/packed";
import { unitsOfLine } from "@/database/schema/documents";
import { first, type Flag, type Sql } from "@/database/sql";
import { BASE_CURRENCY } from "../business/model";
import {
  addDays,
  addMonths,
  endOfMonth,
  monthOf,
  startOfMonth,
  type IsoDate,
  type Period,
} from "../dates/calendar";
import type { Currency } from "../money/currency";
import { sumOf, type Money, type Quantity } from "../money/units";
import type { Product } from "../products/model";
import { rankedQuery } from "../products/ranking";
import { COUNTED_LINES, SIGN } from "./history";

/** `uncosted` is the revenue of the lines whose cost is unknown. */
export type SalesFigures = Record<"revenue" | "cost" | "uncosted", Money>;

/** Both are null when no line's cost is known. Revenue whose cost is unknown is no profit. */
export const costAndProfit = ({
  revenue,
  cost,
  uncosted,
}: SalesFigures): Record<"cost" | "profit", Money | null> =>
  uncosted !== 0 && uncosted === revenue && cost === 0
    ? { cost: null, profit: null }
    : { cost, profit: revenue - uncosted - cost };

interface ProductSales extends SalesFigures {
  productId: number;
  currency: Currency;
  isBase: Flag;
  /** In stock units. */
  qty: Quantity;
}

/** In another currency there is no cost or profit, because nothing is converted. */
type CostedSales = Omit<ProductSales, "cost"> & ReturnType<typeof costAndProfit>;

export type ProductProfit = CostedSales & Pick<Product, "name">;

export type ProfitTotals = SalesFigures & { profit: Money };

export function profitTotals(products: readonly CostedSales[]): ProfitTotals {
  return {
    revenue: sumOf(products, ({ revenue }) => revenue),
    cost: sumOf(products, ({ cost }) => cost ?? 0),
    profit: sumOf(products, ({ profit }) => profit ?? 0),
    uncosted: sumOf(products, ({ uncosted }) => uncosted),
  };
}

interface ProfitReport {
  products: CostedSales[];
  /** Of the base currency, and null when nothing was sold in it. */
  totals: ProfitTotals | null;
}

const salesBetween = (from: string, to: string): string =>
  `SELECT l.product_id, d.currency, ${SIGN} * ${unitsOfLine("l")}, ${SIGN} * l.net,
     ${SIGN} * coalesce(l.cost, 0), ${SIGN} * iif(l.cost IS NULL, l.net, 0) FROM ${COUNTED_LINES}
   AND l.product_id IS NOT NULL AND d.side = 'sale' AND d.issue_date BETWEEN ${from} AND ${to}`;

/** A period that ends today has all of its last month's sales, unless the clock was set back. */
async function hasRestOfMonth(sql: Sql, to: IsoDate): Promise<boolean> {
  const rest = { after: addDays(to, 1), end: endOfMonth(to) };
  return !(await first(sql, `${salesBetween("$after", "$end")} LIMIT 1`, rest));
}

/** Whole months come from the running totals, and only the days at either end from the documents. */
export async function splitByMonth(sql: Sql, { from, to }: Period): Promise<Record<string, string>> {
  const wholeFrom = from === startOfMonth(from) ? from : addMonths(startOfMonth(from), 1);
  const wholeTo = (await hasRestOfMonth(sql, to)) ? endOfMonth(to) : addDays(startOfMonth(to), -1);
  const hasWhole = wholeFrom < wholeTo;
  return {
    from,
    headEnd: hasWhole ? addDays(wholeFrom, -1) : to,
    firstMonth: monthOf(wholeFrom),
    lastMonth: monthOf(wholeTo),
    tailStart: addDays(hasWhole ? wholeTo : to, 1),
    to,
  };
}

/** Selects a period's sales of products, several rows for each. It takes what `splitByMonth` gives. */
export const PRODUCT_SALES = `SELECT product_id, currency, qty, revenue, cost, uncosted FROM product_sales
  WHERE month BETWEEN $firstMonth AND $lastMonth
  UNION ALL ${salesBetween("$from", "$headEnd")}
  UNION ALL ${salesBetween("$tailStart", "$to")}`;

/** Highest revenue first, within the base currency and then within the others. */
export const profitByProduct = rankedQuery<Period, ProfitReport, Pick<Product, "name">>({
  columns: "p.name",
  async rank({ sql }, period) {
    const rows = await packed<ProductSales>(
      sql,
      ["productId", "currency", "isBase", "qty", "revenue", "cost", "uncosted"],
      `SELECT product_id AS productId, currency, currency = ${BASE_CURRENCY} AS isBase,
         sum(qty) AS qty, sum(revenue) AS revenue, sum(cost) AS cost, sum(uncosted) AS uncosted
       FROM (${PRODUCT_SALES}) GROUP BY product_id, currency HAVING sum(qty) OR sum(revenue) OR sum(cost)
       ORDER BY isBase DESC, revenue DESC, product_id`,
      await splitByMonth(sql, period),
    );
    const products = rows.map((row): CostedSales => ({
      ...row,
      ...(row.isBase ? costAndProfit(row) : { cost: null, profit: null }),
    }));
    const inBaseCurrency = products.filter(({ isBase }) => isBase);
    return { products, totals: inBaseCurrency.length > 0 ? profitTotals(inBaseCurrency) : null };
  },
});
