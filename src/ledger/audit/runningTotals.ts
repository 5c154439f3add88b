import { byMonths, inRange, inRanges } from "@/database/ranges";
import { unitsOfLine } from "@/database/schema/documents";
import type { Sql } from "@/database/sql";
import { PROGRESS } from "../documents/model";
import type { Progress } from "../progress";
import { COUNTED_LINES, SIGN } from "../reports/history";
import { COST_TOTALS } from "./costs";
import { inPlace, summed } from "./runningTotal";

const IS_GOODS = "(SELECT kind = 'product' FROM products WHERE id = l.product_id)";

const BY_MONTHS = byMonths("documents", "issue_date", 1000);

/** Every figure that is kept up as operations run, and how it follows from history. */
export const RUNNING_TOTALS = {
  stockLevels: summed({
    of: "products",
    table: "stock_levels",
    keys: ["product_id", "warehouse_id"],
    values: ["qty"],
    fromHistory: "SELECT product_id, warehouse_id, sum(qty) FROM stock_movements NOT INDEXED GROUP BY 1, 2",
  }),
  ...COST_TOTALS,
  productSales: summed({
    of: "products",
    table: "product_sales",
    keys: ["product_id", "month", "currency"],
    values: ["qty", "revenue", "cost", "uncosted", "times_sold"],
    fromHistory: `SELECT l.product_id, substr(d.issue_date, 1, 7), d.currency, sum(${SIGN} * ${unitsOfLine("l")}),
        sum(${SIGN} * l.net), sum(${SIGN} * coalesce(l.cost, 0)), sum(${SIGN} * iif(l.cost IS NULL, l.net, 0)), sum(${SIGN})
      FROM ${COUNTED_LINES} AND d.side = 'sale' AND l.product_id IS NOT NULL AND ${inRange("issue_date")}
      GROUP BY 2, 3, 1`,
    cut: { ...BY_MONTHS, key: "month" },
  }),
  tradeDays: summed({
    of: null,
    table: "trade_days",
    keys: ["date", "currency", "side", "vat_rate"],
    values: ["net", "vat", "rounding", "goods", "free_text", "cost", "uncosted"],
    fromHistory: `SELECT issue_date, currency, side, vat_rate, sum(net), sum(vat), sum(rounding), sum(iif(goods, net, 0)),
        sum(iif(goods IS NULL, net, 0)), sum(iif(goods, coalesce(cost, 0), 0)),
        sum(iif(goods AND side = 'sale' AND cost IS NULL, net, 0))
      FROM (
        SELECT issue_date, currency, side, vat_rate, ${SIGN} * net AS net, ${SIGN} * vat AS vat, 0 AS rounding,
          ${IS_GOODS} AS goods, ${SIGN} * cost AS cost FROM ${COUNTED_LINES}
          AND side IN ('sale', 'purchase') AND ${inRange("issue_date")}
        UNION ALL SELECT issue_date, currency, side, 0, 0, 0, ${SIGN} * rounding, 0, 0 FROM documents d
        WHERE +type IN ('invoice', 'return') AND state = 'issued' AND rounding <> 0 AND ${inRange("issue_date")}
      ) GROUP BY 1, 2, 3, 4`,
    cut: { ...BY_MONTHS, key: "date" },
  }),
  convertedDocuments: inPlace("documents", "d", "followed, converted", PROGRESS),
  accountBalances: summed({
    of: "accounts",
    table: "account_totals",
    keys: ["account_id"],
    values: ["change"],
    fromHistory:
      "SELECT account_id, sum(iif(direction = 'in', amount, -amount)) FROM payments WHERE NOT voided GROUP BY 1",
  }),
  accountDays: summed({
    of: "accounts",
    table: "account_days",
    keys: ["account_id", "date"],
    values: ["money_in", "money_out"],
    fromHistory: `SELECT account_id, date, sum(iif(direction = 'in', amount, 0)), sum(iif(direction = 'out', amount, 0))
      FROM payments WHERE NOT voided GROUP BY 1, 2`,
  }),
  openAmounts: inPlace(
    "entries",
    "e",
    "open",
    `iif(e.voided, 0, e.amount)
      - (SELECT coalesce(sum(amount), 0) FROM allocations WHERE debt_id = e.id)
      + (SELECT coalesce(sum(amount), 0) FROM allocations WHERE credit_id = e.id)`,
  ),
  contactBalances: summed({
    of: "contacts",
    table: "contact_balances",
    keys: ["contact_id", "side"],
    values: ["balance"],
    fromHistory: "SELECT contact_id, side, sum(amount) FROM entries WHERE NOT voided GROUP BY 1, 2",
  }),
  receivablesTrend: summed({
    of: null,
    table: "receivable_days",
    keys: ["currency", "date"],
    values: ["change"],
    fromHistory: `SELECT currency, date, sum(max(closing, 0) - max(closing - moved, 0)) FROM (
        SELECT currency, date, sum(amount) AS moved, sum(sum(amount)) OVER (PARTITION BY contact_id ORDER BY date) AS closing
        FROM entries WHERE side = 'sale' AND NOT voided GROUP BY contact_id, date
      ) GROUP BY 1, 2`,
  }),
};

export type TotalName = keyof typeof RUNNING_TOTALS;

/** Replaces every running total with what history gives. */
export const recomputeTotals = (sql: Sql, report: Progress = () => undefined): Promise<void> =>
  inRanges(sql, Object.values(RUNNING_TOTALS), report, ({ recompute }, range) => recompute(sql, range));
