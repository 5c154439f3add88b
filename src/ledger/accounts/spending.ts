import { query } from "../book";
import { endOfMonth, type IsoMonth } from "../dates/calendar";
import type { Currency } from "../money/currency";
import { sumOf, type Money } from "../money/units";
import { PURPOSE, type Purpose } from "./purpose";

export interface Spent {
  category: string | null;
  /** Money without a category is grouped by its purpose. Null beside a category. */
  purpose: Purpose | null;
  amount: Money;
}

export interface Spending {
  currency: Currency;
  total: Money;
  /** Largest first. */
  shares: Spent[];
}

/** A month's money out of all accounts, per currency with the base currency first. Transfers are no spending. */
export const monthSpending = query(async ({ sql }, month: IsoMonth): Promise<Spending[]> => {
  const rows = await sql.all<Spent & { currency: Currency }>(
    `SELECT m.currency, m.category,
       iif(m.category IS NULL, iif(m.side = 'purchase', 'supplierPayment', ${PURPOSE}), NULL) AS purpose,
       sum(m.amount) AS amount
     FROM accounts a CROSS JOIN payments m INDEXED BY payments_by_account ON m.account_id = a.id
     WHERE m.date BETWEEN ? AND ? AND m.direction = 'out' AND m.kind <> 'transfer' AND NOT m.voided
     GROUP BY 1, 2, 3 ORDER BY m.currency <> (SELECT base_currency FROM business), 1, 4 DESC, 2, 3`,
    [`${month}-01`, endOfMonth(`${month}-01`)],
  );
  return [...new Set(rows.map(({ currency }) => currency))].map((currency) => {
    const shares = rows.filter((row) => row.currency === currency);
    return { currency, total: sumOf(shares, ({ amount }) => amount), shares };
  });
});
