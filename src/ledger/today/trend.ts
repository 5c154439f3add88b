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

export interface Held {
  currency: Currency;
  amount: Money;
}

/** What is open is the sum of the balances above zero, except by these deposits that are held beside a debt. */
export const HELD_BESIDE_DEBTS = `SELECT currency, sum(min(held, max(0, balance + held))) AS amount FROM (
    SELECT contact_id, side, currency, -sum(open) AS held FROM entries e INDEXED BY unused_deposits
    WHERE side = 'sale' AND ${IS_HELD} GROUP BY contact_id
  ) CROSS JOIN contact_balances USING (contact_id, side) GROUP BY currency`;

export interface TrendChange {
  currency: Currency;
  /** Counted from the trend's first day. */
  day: number;
  change: Money;
}

const FIRST_DAY = `date($today, '${1 - TREND_DAYS} days')`;

export const TREND_CHANGES = `SELECT currency, CAST(julianday(date) - julianday(${FIRST_DAY}) AS INTEGER) AS day, change
  FROM receivable_days WHERE date > ${FIRST_DAY} AND change <> 0`;

/** Walks back from the sum of the balances above zero, so it needs no older days. */
export function receivablesTrend(
  openNow: readonly OpenTotal[],
  covered: readonly Held[],
  changes: readonly TrendChange[],
): Trend[] {
  const owedIn = ({ currency, open }: OpenTotal): Money =>
    open - (covered.find((each) => each.currency === currency)?.amount ?? 0);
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
