import type { Sql } from "@/database/sql";
import { addDays, type IsoDate } from "../dates/calendar";
import type { OpenTotal } from "../debts/aging";
import { IS_HELD } from "../debts/entries";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";

export const TREND_DAYS = 30;

export interface Trend {
  currency: Currency;
  /** One for each of the 30 days that end today, oldest first. */
  amounts: Money[];
}

/** Walks back from the sum of the balances above zero, so it never reads older days. */
export async function receivablesTrend(
  sql: Sql,
  today: IsoDate,
  openNow: readonly OpenTotal[],
): Promise<Trend[]> {
  // Those are what is open, except where a held deposit stands beside a debt.
  const covered = await sql.all<{ currency: Currency; amount: Money }>(
    `SELECT currency, sum(min(held, max(0, balance + held))) AS amount FROM (
       SELECT contact_id, side, currency, -sum(open) AS held FROM entries e INDEXED BY unused_deposits
       WHERE side = 'sale' AND ${IS_HELD} GROUP BY contact_id
     ) CROSS JOIN contact_balances USING (contact_id, side) GROUP BY currency`,
  );
  const owedIn = ({ currency, open }: OpenTotal): Money =>
    open - (covered.find((each) => each.currency === currency)?.amount ?? 0);
  const changes = await sql.all<{ currency: Currency; day: number; change: Money }>(
    `SELECT currency, CAST(julianday(date) - julianday($first) AS INTEGER) AS day, change
     FROM receivable_days WHERE date > $first AND change <> 0`,
    { first: addDays(today, 1 - TREND_DAYS) },
  );
  const flat = (amount: Money): Money[] => new Array<Money>(TREND_DAYS).fill(amount);
  const trends = new Map(openNow.map((total) => [total.currency, flat(owedIn(total))]));
  for (const { currency, day, change } of changes) {
    const amounts = trends.get(currency) ?? flat(0);
    trends.set(
      currency,
      amounts.map((amount, at) => (at < day ? amount - change : amount)),
    );
  }
  return [...trends].map(([currency, amounts]) => ({ currency, amounts }));
}
