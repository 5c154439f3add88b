import type { Sql } from "@/database/sql";
import { addDays, type IsoDate } from "../dates/calendar";
import type { OpenTotal } from "../debts/aging";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";

export const TREND_DAYS = 30;

export interface Trend {
  currency: Currency;
  /** One for each of the 30 days that end today, oldest first. */
  amounts: Money[];
}

/** Walks back from what is open now, which is the sum of the balances above zero, so it never reads older days. */
export async function receivablesTrend(
  sql: Sql,
  today: IsoDate,
  openNow: readonly OpenTotal[],
): Promise<Trend[]> {
  const changes = await sql.all<{ currency: Currency; day: number; change: Money }>(
    `SELECT currency, CAST(julianday(date) - julianday($first) AS INTEGER) AS day, change
     FROM receivable_days WHERE date > $first AND change <> 0`,
    { first: addDays(today, 1 - TREND_DAYS) },
  );
  const flat = (amount: Money): Money[] => new Array<Money>(TREND_DAYS).fill(amount);
  const trends = new Map(openNow.map(({ currency, open }) => [currency, flat(open)]));
  for (const { currency, day, change } of changes) {
    const amounts = trends.get(currency) ?? flat(0);
    trends.set(
      currency,
      amounts.map((amount, at) => (at < day ? amount - change : amount)),
    );
  }
  return [...trends].map(([currency, amounts]) => ({ currency, amounts }));
}
