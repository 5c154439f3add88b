import { query } from "../book";
import { addDays, addMonths, endOfMonth, monthOf, startOfMonth, type Period } from "../dates/calendar";
import type { Currency } from "../money/currency";
import { roundedRatio, sumOf, worth, type Money, type Quantity } from "../money/units";
import type { ProductKind } from "../products/model";
import { COSTS_AFTER, COUNTED_LINES, SIGN } from "./history";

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

export interface ProductSales {
  productId: number;
  name: string;
  currency: Currency;
  qty: Quantity;
  revenue: Money;
}

export interface ProductProfit extends ProductSales {
  /** Null when it is unknown. */
  cost: Money | null;
}

export const profitOf = ({ revenue, cost }: ProductProfit): Money | null =>
  cost === null ? null : revenue - cost;

/** `uncosted` is the revenue of products whose cost is unknown, which is in `revenue` and not in `profit`. */
export function profitTotals(
  products: readonly ProductProfit[],
): Record<"revenue" | "cost" | "profit" | "uncosted", Money> {
  return {
    revenue: sumOf(products, ({ revenue }) => revenue),
    cost: sumOf(products, ({ cost }) => cost ?? 0),
    profit: sumOf(products, (product) => profitOf(product) ?? 0),
    uncosted: sumOf(products, ({ revenue, cost }) => (cost === null ? revenue : 0)),
  };
}

export interface ProfitReport {
  inBaseCurrency: ProductProfit[];
  /** These have no profit, because nothing is converted. */
  inOtherCurrencies: ProductSales[];
}

const salesBetween = (from: string, to: string): string =>
  `SELECT l.product_id, d.currency, ${SIGN} * l.qty, ${SIGN} * l.net FROM ${COUNTED_LINES}
   AND d.direction = 'sale' AND d.issue_date BETWEEN ${from} AND ${to}`;

/** Whole months come from the running totals, and only the days at either end from the documents. */
function splitByMonth({ from, to }: Period): Record<string, string> {
  const wholeFrom = from === startOfMonth(from) ? from : addMonths(startOfMonth(from), 1);
  const wholeTo = to === endOfMonth(to) ? to : addDays(startOfMonth(to), -1);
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

/** Highest revenue first. */
export const profitByProduct = query(async ({ sql }, period: Period): Promise<ProfitReport> => {
  const rows = await sql.all<ProductSales & CostBasis & { isBase: number }>(
    `WITH sold AS (
       SELECT product_id, currency, sum(qty) AS qty, sum(revenue) AS revenue FROM (
         SELECT product_id, currency, qty, revenue FROM product_sales WHERE month BETWEEN $firstMonth AND $lastMonth
         UNION ALL ${salesBetween("$from", "$headEnd")}
         UNION ALL ${salesBetween("$tailStart", "$after")}
       ) GROUP BY product_id, currency
     ), later AS (SELECT product_id, sum(qty) AS qty, sum(value) AS value FROM (${COSTS_AFTER}) GROUP BY product_id)
     SELECT p.id AS productId, p.name, p.kind, p.purchase_price AS purchasePrice, sold.currency, sold.qty, sold.revenue,
       sold.currency = (SELECT base_currency FROM business) AS isBase,
       coalesce(c.qty, 0) - coalesce(later.qty, 0) AS costQty, coalesce(c.value, 0) - coalesce(later.value, 0) AS costValue
     FROM sold JOIN products p ON p.id = sold.product_id
       LEFT JOIN product_costs c ON c.product_id = p.id LEFT JOIN later ON later.product_id = p.id
     WHERE sold.qty <> 0 OR sold.revenue <> 0 ORDER BY sold.revenue DESC, p.id`,
    splitByMonth(period),
  );
  const report: ProfitReport = { inBaseCurrency: [], inOtherCurrencies: [] };
  for (const { productId, name, currency, qty, revenue, isBase, ...basis } of rows) {
    const sales = { productId, name, currency, qty, revenue };
    if (isBase) report.inBaseCurrency.push({ ...sales, cost: costOf(qty, basis) });
    else report.inOtherCurrencies.push(sales);
  }
  return report;
});
