import { dayOf } from "@/database/upgrades/movementsBySpan";
import { COSTS_AFTER, COUNTED_LINES, SIGN } from "../reports/history";

export interface RunningTotal {
  table: string;
  keys: readonly string[];
  values: readonly string[];
  /** Selects the keys and then the values, from history alone. */
  fromHistory: string;
  /** The values are columns of a table that holds history too, so a repair updates its rows. */
  inPlace?: true;
}

const TOTALS = {
  stockLevels: {
    table: "stock_levels",
    keys: ["product_id", "warehouse_id"],
    values: ["qty", "first_day", "last_day"],
    fromHistory: `SELECT product_id, warehouse_id, sum(qty), ${dayOf("min(date)")}, ${dayOf("max(date)")}
      FROM stock_movements NOT INDEXED GROUP BY 1, 2`,
  },
  productCosts: {
    table: "product_costs",
    keys: ["product_id"],
    values: ["qty", "value"],
    fromHistory: `SELECT product_id, sum(qty), sum(value) FROM (${COSTS_AFTER.replaceAll("$after", "''")}) GROUP BY 1`,
  },
  productSales: {
    table: "product_sales",
    keys: ["month", "currency", "product_id"],
    values: ["qty", "revenue", "times_sold"],
    fromHistory: `SELECT month, currency, product_id, sum(qty), sum(revenue), sum(times_sold) FROM (
        SELECT month, currency, product_id, -qty AS qty, -revenue AS revenue, -times_sold AS times_sold FROM uncounted_lines
        UNION ALL SELECT substr(d.issue_date, 1, 7), d.currency, l.product_id, ${SIGN} * l.qty, ${SIGN} * l.net, ${SIGN}
        FROM ${COUNTED_LINES} AND d.direction = 'sale'
      ) GROUP BY 1, 2, 3`,
  },
  monthTotals: {
    table: "month_totals",
    keys: ["month", "currency", "direction"],
    values: ["net", "vat"],
    fromHistory: `SELECT substr(issue_date, 1, 7), currency, direction, sum(${SIGN} * subtotal), sum(${SIGN} * vat_total)
      FROM documents d WHERE type IN ('invoice', 'return') AND state = 'issued' GROUP BY 1, 2, 3`,
  },
  convertedDocuments: {
    table: "documents",
    inPlace: true,
    keys: ["id"],
    values: ["converted"],
    fromHistory: `SELECT id, EXISTS (SELECT 1 FROM documents INDEXED BY documents_by_source
      WHERE source_id = d.id AND type <> 'return' AND state <> 'cancelled') FROM documents d`,
  },
  accountBalances: {
    table: "account_totals",
    keys: ["account_id"],
    values: ["change"],
    fromHistory:
      "SELECT account_id, sum(iif(direction = 'in', amount, -amount)) FROM payments WHERE NOT voided GROUP BY 1",
  },
  accountDays: {
    table: "account_days",
    keys: ["account_id", "date"],
    values: ["money_in", "money_out"],
    fromHistory: `SELECT account_id, date, sum(iif(direction = 'in', amount, 0)), sum(iif(direction = 'out', amount, 0))
      FROM payments WHERE NOT voided GROUP BY 1, 2`,
  },
  openAmounts: {
    table: "entries",
    inPlace: true,
    keys: ["id"],
    values: ["open"],
    fromHistory: `SELECT id, iif(voided, 0, amount)
      - (SELECT coalesce(sum(amount), 0) FROM allocations WHERE debt_id = e.id)
      + (SELECT coalesce(sum(amount), 0) FROM allocations WHERE credit_id = e.id) FROM entries e`,
  },
  contactBalances: {
    table: "contact_balances",
    keys: ["contact_id", "side"],
    values: ["balance"],
    fromHistory: "SELECT contact_id, side, sum(amount) FROM entries WHERE NOT voided GROUP BY 1, 2",
  },
  receivablesTrend: {
    table: "receivable_days",
    keys: ["currency", "date"],
    values: ["change"],
    fromHistory: `SELECT currency, date, sum(max(closing, 0) - max(closing - moved, 0)) FROM (
        SELECT currency, date, sum(amount) AS moved, sum(sum(amount)) OVER (PARTITION BY contact_id ORDER BY date) AS closing
        FROM entries WHERE side = 'sale' AND NOT voided GROUP BY contact_id, date
      ) GROUP BY 1, 2`,
  },
} as const satisfies Record<string, RunningTotal>;

export type TotalName = keyof typeof TOTALS;

/** Every figure that is kept up as operations run, and how it follows from history. */
export const RUNNING_TOTALS: Record<TotalName, RunningTotal> = TOTALS;
