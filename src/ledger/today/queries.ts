import { packedTogether } from "@/database/packed";
import type { Flag } from "@/database/sql";
import { ACCOUNT_COLUMNS, lastCountOf } from "../accounts/model";
import { query } from "../book";
import { openTotalsOn, type OpenTotal } from "../debts/aging";
import { IS_PENDING_ORDER } from "../documents/model";
import { HAS_READY_REPEATS } from "../documents/repeats";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import { IS_LOW } from "../products/model";
import {
  HELD_BESIDE_DEBTS,
  receivablesTrend,
  TREND_CHANGES,
  type Held,
  type Trend,
  type TrendChange,
} from "./trend";

export interface Takings {
  currency: Currency;
  /** Today's sale invoices less returns, with VAT. */
  sold: Money;
  saleCount: number;
  /** Money from customers today, less money given back to them. */
  received: Money;
}

interface Counts {
  lowStock: number;
  pendingOrders: number;
  hasContacts: Flag;
  hasProducts: Flag;
  /** Cash has moved today, in an account that has not been counted today. */
  hasDrawerToCount: Flag;
  hasReadyRepeats: Flag;
}

export interface TodayFigures extends Counts {
  receivables: OpenTotal[];
  payables: OpenTotal[];
  /** What all accounts hold. */
  money: Held[];
  trend: Trend[];
  takings: Takings[];
}

const COUNTS = `SELECT (SELECT count(*) FROM products p WHERE ${IS_LOW}) AS lowStock,
  (SELECT count(*) FROM documents d INDEXED BY pending_orders WHERE ${IS_PENDING_ORDER}) AS pendingOrders,
  EXISTS (SELECT 1 FROM contacts) AS hasContacts, EXISTS (SELECT 1 FROM products) AS hasProducts,
  EXISTS (SELECT 1 FROM accounts a CROSS JOIN account_days ON account_id = a.id AND date = $today
    WHERE a.kind = 'cash' AND NOT archived AND (money_in OR money_out)
      AND ${lastCountOf("a.id", "c.date = $today")} IS NULL) AS hasDrawerToCount,
  ${HAS_READY_REPEATS} AS hasReadyRepeats`;

const MONEY = `SELECT currency, sum(balance) AS amount FROM (SELECT ${ACCOUNT_COLUMNS} FROM accounts a WHERE NOT archived)
  GROUP BY currency`;

const TAKINGS = `SELECT currency, sum(sold) AS sold, sum(sales) AS saleCount, sum(received) AS received FROM (
    SELECT currency, iif(type = 'invoice', total, -total) AS sold, type = 'invoice' AS sales, 0 AS received
    FROM documents INDEXED BY documents_by_date
    WHERE type IN ('invoice', 'return') AND side = 'sale' AND issue_date = $today AND state = 'issued'
    UNION ALL
    SELECT currency, 0, 0, iif(direction = 'in', amount, -amount)
    FROM payments WHERE account_id IN (SELECT id FROM accounts) AND date = $today AND side = 'sale' AND NOT voided
  ) GROUP BY currency`;

const OPEN_TOTAL = ["currency", "open", "overdue", "overdueCount"] as const;

/** All of Today, in one statement. */
export const todayFigures = query(async ({ sql, today }): Promise<TodayFigures> => {
  const { counts, covered, changes, ...totals } = await packedTogether<{
    counts: Counts;
    receivables: OpenTotal;
    payables: OpenTotal;
    money: Held;
    takings: Takings;
    covered: Held;
    changes: TrendChange;
  }>(
    sql,
    {
      counts: {
        columns: [
          "lowStock",
          "pendingOrders",
          "hasContacts",
          "hasProducts",
          "hasDrawerToCount",
          "hasReadyRepeats",
        ],
        select: COUNTS,
      },
      receivables: { columns: OPEN_TOTAL, select: openTotalsOn("'sale'") },
      payables: { columns: OPEN_TOTAL, select: openTotalsOn("'purchase'") },
      money: { columns: ["currency", "amount"], select: MONEY },
      takings: { columns: ["currency", "sold", "saleCount", "received"], select: TAKINGS },
      covered: { columns: ["currency", "amount"], select: HELD_BESIDE_DEBTS },
      changes: { columns: ["currency", "day", "change"], select: TREND_CHANGES },
    },
    { today },
  );
  return {
    ...(counts[0] as Counts),
    ...totals,
    trend: receivablesTrend(totals.receivables, covered, changes),
  };
});
