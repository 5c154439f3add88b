import { IS_SPENT_OR_BACK } from "@/database/schema/accounts";
import { query } from "../book";
import { BASE_CURRENCY } from "../business/model";
import type { Period } from "../dates/calendar";
import type { Currency } from "../money/currency";
import { sumOf, type Money } from "../money/units";
import type { Purpose } from "./purpose";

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

/** For `payments m`: money that came back because its document was cancelled, or that a count found. */
const CAME_BACK = "m.direction = 'in'";

/**
 * Money out of all accounts, per currency with the base currency first. Transfers are no spending, nor is giving
 * back the money of a cancelled sale. What came back is taken off the money that had gone.
 */
export const spending = query(async ({ sql }, { from, to }: Period): Promise<Spending[]> => {
  const rows = await sql.all<Spent & { currency: Currency }>(
    `SELECT m.currency, m.category,
       CASE WHEN m.category IS NOT NULL THEN NULL WHEN m.kind = 'difference' THEN 'shortage'
         WHEN m.side = 'purchase' THEN 'supplierPayment' WHEN m.side = 'sale' THEN 'customerRefund' ELSE 'otherOut'
       END AS purpose,
       sum(iif(${CAME_BACK}, -m.amount, m.amount)) AS amount
     FROM payments m INDEXED BY payments_spent
     WHERE ${IS_SPENT_OR_BACK} AND m.date BETWEEN ? AND ? AND NOT m.voided AND m.kind <> 'transfer'
       AND (m.kind <> 'givenBack' OR ${CAME_BACK})
     GROUP BY 1, 2, 3 HAVING sum(iif(${CAME_BACK}, -m.amount, m.amount)) > 0
     ORDER BY m.currency <> ${BASE_CURRENCY}, 1, 4 DESC, 2, 3`,
    [from, to],
  );
  return [...new Set(rows.map(({ currency }) => currency))].map((currency) => {
    const shares = rows.filter((row) => row.currency === currency);
    return { currency, total: sumOf(shares, ({ amount }) => amount), shares };
  });
});
