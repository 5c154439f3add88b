import { one, type Flag } from "@/database/sql";
import { query } from "../book";
import { openTotals, type OpenTotal } from "../debts/aging";
import { IS_PENDING_ORDER } from "../documents/model";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import { IS_LOW } from "../products/model";
import { receivablesTrend, type Trend } from "./trend";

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
}

export interface TodayFigures extends Counts {
  receivables: OpenTotal[];
  trend: Trend[];
  takings: Takings[];
}

export const todayFigures = query(async ({ sql, today }): Promise<TodayFigures> => {
  const receivables = await openTotals(sql, "sale", today);
  const counts = await one<Counts>(
    sql,
    `SELECT (SELECT count(*) FROM products p WHERE ${IS_LOW}) AS lowStock,
       (SELECT count(*) FROM documents d INDEXED BY pending_orders WHERE ${IS_PENDING_ORDER}) AS pendingOrders,
       EXISTS (SELECT 1 FROM contacts) AS hasContacts, EXISTS (SELECT 1 FROM products) AS hasProducts`,
  );
  const takings = await sql.all<Takings>(
    `SELECT currency, sum(sold) AS sold, sum(sales) AS saleCount, sum(received) AS received FROM (
       SELECT currency, iif(type = 'invoice', total, -total) AS sold, type = 'invoice' AS sales, 0 AS received
       FROM documents WHERE type IN ('invoice', 'return') AND side = 'sale' AND issue_date = $today AND state = 'issued'
       UNION ALL
       SELECT currency, 0, 0, iif(direction = 'in', amount, -amount)
       FROM payments WHERE account_id IN (SELECT id FROM accounts) AND date = $today AND side = 'sale' AND NOT voided
     ) GROUP BY currency`,
    { today },
  );
  return { ...counts, receivables, takings, trend: await receivablesTrend(sql, today, receivables) };
});
