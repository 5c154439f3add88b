import { packed } from "@/database/packed";
import { first, type Flag, type Sql } from "@/database/sql";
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
import { roundedRatio, sumOf, worth, type Money, type Quantity } from "../money/units";
import type { Product, ProductKind } from "../products/model";
import { rankedQuery } from "../products/ranking";
import { COSTS_AFTER, COUNTED_LINES, SIGN } from "./history";
import { productSales } from "./productSales";

/** What a product's average cost is worked out from. */
export interface CostBasis {
  kind: ProductKind;
  purchasePrice: Money;
  costQty: Quantity;
  costValue: Money;
}

/** Null when goods have neither a cost in their history nor a purchase price. */
export function costOf(qty: Quantity, { kind, purchasePrice, costQty, costValue }: CostBasis): Money | null {
  if (costQty > 0 && costValue > 0) return roundedRatio([qty, costValue], costQty);
  return purchasePrice === 0 && kind === "product" ? null : worth(qty, purchasePrice);
}

interface ProductSales {
  productId: number;
  currency: Currency;
  isBase: Flag;
  qty: Quantity;
  revenue: Money;
}

interface CostedSales extends ProductSales {
  /** Null when it is unknown, and in another currency, because nothing is converted. */
  cost: Money | null;
}

export type ProductProfit = CostedSales & Pick<Product, "name">;

export const profitOf = ({ revenue, cost }: CostedSales): Money | null =>
  cost === null ? null : revenue - cost;

/** `uncosted` is the revenue of products whose cost is unknown, which is in `revenue` and not in `profit`. */
export type ProfitTotals = Record<"revenue" | "cost" | "profit" | "uncosted", Money>;

export function profitTotals(products: readonly CostedSales[]): ProfitTotals {
  return {
    revenue: sumOf(products, ({ revenue }) => revenue),
    cost: sumOf(products, ({ cost }) => cost ?? 0),
    profit: sumOf(products, (product) => profitOf(product) ?? 0),
    uncosted: sumOf(products, ({ revenue, cost }) => (cost === null ? revenue : 0)),
  };
}

interface ProfitReport {
  products: CostedSales[];
  /** Of the base currency, and null when nothing was sold in it. */
  totals: ProfitTotals | null;
}

const salesBetween = (from: string, to: string): string =>
  `SELECT l.product_id, d.currency, ${SIGN} * l.qty, ${SIGN} * l.net FROM ${COUNTED_LINES}
   AND d.direction = 'sale' AND d.issue_date BETWEEN ${from} AND ${to}`;

/** A period that ends today has all of its last month's sales, unless the clock was set back. */
async function hasRestOfMonth(sql: Sql, to: IsoDate): Promise<boolean> {
  const rest = { after: addDays(to, 1), end: endOfMonth(to) };
  return !(await first(sql, `${salesBetween("$after", "$end")} LIMIT 1`, rest));
}

/** Whole months come from the running totals, and only the days at either end from the documents. */
async function splitByMonth(sql: Sql, { from, to }: Period): Promise<Record<string, string>> {
  const wholeFrom = from === startOfMonth(from) ? from : addMonths(startOfMonth(from), 1);
  const wholeTo = (await hasRestOfMonth(sql, to)) ? endOfMonth(to) : addDays(startOfMonth(to), -1);
  const hasWhole = wholeFrom < wholeTo;
  return {
    from,
    headEnd: hasWhole ? addDays(wholeFrom, -1) : to,
    firstMonth: monthOf(wholeFrom),
    lastMonth: monthOf(wholeTo),
    tailStart: addDays(hasWhole ? wholeTo : to, 1),
    after: to,
  };
}

/** Highest revenue first, within the base currency and then within the others. */
export const profitByProduct = rankedQuery<Period, ProfitReport, Pick<Product, "name">>({
  columns: "p.name",
  async rank({ sql }, period) {
    const rows = await packed<ProductSales & CostBasis>(
      sql,
      ["productId", "currency", "isBase", "qty", "revenue", "kind", "purchasePrice", "costQty", "costValue"],
      `WITH sold AS (
         SELECT product_id, currency, sum(qty) AS qty, sum(revenue) AS revenue FROM (
           SELECT product_id, currency, qty, revenue FROM (${productSales("month BETWEEN $firstMonth AND $lastMonth")})
           UNION ALL ${salesBetween("$from", "$headEnd")}
           UNION ALL ${salesBetween("$tailStart", "$after")}
         ) GROUP BY product_id, currency
       ), later AS (SELECT product_id, sum(qty) AS qty, sum(value) AS value FROM (${COSTS_AFTER}) GROUP BY product_id)
       SELECT p.id AS productId, p.kind, p.purchase_price AS purchasePrice, sold.currency, sold.qty, sold.revenue,
         sold.currency = (SELECT base_currency FROM business) AS isBase,
         coalesce(c.qty, 0) - coalesce(later.qty, 0) AS costQty, coalesce(c.value, 0) - coalesce(later.value, 0) AS costValue
       FROM sold JOIN products p ON p.id = sold.product_id
         LEFT JOIN product_costs c ON c.product_id = p.id LEFT JOIN later ON later.product_id = p.id
       WHERE sold.qty <> 0 OR sold.revenue <> 0 ORDER BY isBase DESC, sold.revenue DESC, p.id`,
      await splitByMonth(sql, period),
    );
    const products = rows.map((row) =>
      Object.assign(row, { cost: row.isBase ? costOf(row.qty, row) : null }),
    );
    const inBaseCurrency = products.filter(({ isBase }) => isBase);
    return { products, totals: inBaseCurrency.length > 0 ? profitTotals(inBaseCurrency) : null };
  },
});
