import { one, type Sql } from "@/database/sql";
import type { Writing } from "../book";
import { countThatTakesUp, type CountsAround } from "../countOrder";
import type { IsoDate } from "../dates/calendar";
import type { Money } from "../money/units";
import { storePayments } from "../payments/store";
import type { AccountRef } from "../references";
import { COUNT_STANDS } from "./model";
import { EFFECT } from "./purpose";
import { loadAccount } from "./queries";

export interface MoneyMoved {
  accountId: number;
  date: IsoDate;
  change: Money;
}

/** Books what a count found over or short. Gives the payment's id, and null when that is 0. */
export async function storeDifference(
  sql: Sql,
  difference: Money,
  count: { account: AccountRef; date: IsoDate; note?: string | null },
): Promise<number | null> {
  if (difference === 0) return null;
  const direction = difference > 0 ? "in" : "out";
  const [id = null] = await storePayments(sql, [
    { ...count, kind: "difference", direction, amount: Math.abs(difference) },
  ]);
  return id;
}

/** A count dated after today comes of a wrong clock. */
const firstCount = (when: string): string => `(SELECT c.id FROM account_counts c
  WHERE c.account_id = accountId AND c.date ${when} day AND c.date <= $today
    AND ${COUNT_STANDS} ORDER BY c.date, c.id LIMIT 1)`;

/** A count that came after these changes takes them up, so that the account stays as counted. */
export async function takeUpInCounts(
  { sql, today, countOrder }: Writing,
  moved: readonly MoneyMoved[],
): Promise<void> {
  const met = await sql.all<Omit<MoneyMoved, "date"> & CountsAround>(
    `SELECT accountId, change, ${firstCount("=")} AS sameDay, ${firstCount(">")} AS later,
       (SELECT name FROM accounts WHERE id = accountId) AS name
     FROM (SELECT value ->> 'accountId' AS accountId, value ->> 'date' AS day, sum(value ->> 'change') AS change
           FROM json_each($moved) GROUP BY 1, 2)
     WHERE change <> 0`,
    { today, moved: JSON.stringify(moved) },
  );
  for (const { accountId, change, ...counts } of met) {
    const id = countThatTakesUp(counts, countOrder);
    if (id === null) continue;
    const { paymentId, difference, ...count } = await one<{
      paymentId: number | null;
      difference: Money;
      date: IsoDate;
      note: string | null;
    }>(
      sql,
      `SELECT c.payment_id AS paymentId, coalesce(${EFFECT}, 0) AS difference, c.date, m.note
       FROM account_counts c LEFT JOIN payments m ON m.id = c.payment_id WHERE c.id = ?`,
      [id],
    );
    await sql.run("UPDATE payments SET voided = 1 WHERE id = ?", [paymentId]);
    const account = await loadAccount(sql, accountId);
    const mended = await storeDifference(sql, difference - change, { ...count, account });
    await sql.run("UPDATE account_counts SET payment_id = ? WHERE id = ?", [mended, id]);
  }
}
