import type { Flag } from "@/database/sql";
import { OUTSIDE_EARNINGS } from "../accounts/categories";
import { query } from "../book";
import { BASE_CURRENCY } from "../business/model";
import type { Period } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";

/** What the result is made of, each with the sign that it has there. */
export const EARNINGS_PARTS = {
  sales: 1,
  otherIncome: 1,
  costOfGoods: -1,
  stockLost: -1,
  otherPurchases: -1,
  expenses: -1,
  writeOffs: -1,
} as const;

export type EarningsPart = keyof typeof EARNINGS_PARTS;

/**
 * These are in no part, or in another already: sales of goods whose cost is unknown and of free text, which has
 * none; and what was taken out as money or as goods, spent on goods without a bill, or withheld as tax.
 */
const NOTES = ["uncosted", "freeText", "drawings", "ownUse", "spentOnGoods", "taxWithheld"] as const;

export type EarningsFigure = EarningsPart | (typeof NOTES)[number];

export interface Earnings extends Record<EarningsFigure, Money> {
  currency: Currency;
  profit: Money;
}

const IN_PERIOD = "date BETWEEN $from AND $to";
const isOneOf = (names: readonly string[]): string =>
  `category IN (${names.map((name) => `'${name}'`).join()})`;

/** For `payments` that are not voided and have no side: the figure that one belongs to, or null. */
export const PART_OF_PAYMENT = `CASE WHEN kind = 'difference' THEN 'expenses' WHEN kind = 'transfer' THEN NULL
  WHEN direction = 'in' THEN iif(NOT ${isOneOf(OUTSIDE_EARNINGS)}, 'otherIncome', NULL)
  WHEN category = 'drawings' THEN 'drawings' WHEN category = 'goods' THEN 'spentOnGoods'
  WHEN ${isOneOf(OUTSIDE_EARNINGS)} THEN NULL ELSE 'expenses' END`;

/** And what it adds to that figure. */
export const AMOUNT_OF_PAYMENT = "iif(kind = 'difference' AND direction = 'in', -amount, amount - vat)";

/** The same two for `entries` that are write-offs. */
export const PART_OF_WRITE_OFF = "iif(withheld, 'taxWithheld', 'writeOffs')";
export const AMOUNT_OF_WRITE_OFF = "iif(side = 'sale', -amount, amount)";

const FIGURES = `
  WITH trade AS MATERIALIZED (
    SELECT currency, side, sum(net + rounding) AS whole, sum(goods) AS goods, sum(free_text) AS free_text,
      sum(cost) AS cost, sum(uncosted) AS uncosted
    FROM trade_days WHERE ${IN_PERIOD} GROUP BY 1, 2
  ), figures (currency, name, amount) AS (
    SELECT currency, 'sales', whole FROM trade WHERE side = 'sale'
    UNION ALL SELECT currency, 'uncosted', uncosted FROM trade WHERE side = 'sale'
    UNION ALL SELECT currency, 'freeText', free_text FROM trade WHERE side = 'sale'
    UNION ALL SELECT ${BASE_CURRENCY}, 'costOfGoods', cost FROM trade WHERE side = 'sale'
    UNION ALL SELECT currency, 'otherPurchases', whole - goods FROM trade WHERE side = 'purchase'
    UNION ALL SELECT ${BASE_CURRENCY}, 'stockLost', lost FROM stock_losses WHERE ${IN_PERIOD}
    UNION ALL SELECT ${BASE_CURRENCY}, 'ownUse', own_use FROM stock_losses WHERE ${IN_PERIOD}
    UNION ALL SELECT currency, ${PART_OF_PAYMENT}, ${AMOUNT_OF_PAYMENT}
      FROM payments INDEXED BY payments_besides_trade WHERE side IS NULL AND ${IN_PERIOD} AND NOT voided
    UNION ALL SELECT currency, ${PART_OF_WRITE_OFF}, ${AMOUNT_OF_WRITE_OFF}
      FROM entries INDEXED BY write_offs WHERE kind = 'writeOff' AND ${IN_PERIOD} AND NOT voided
  )
  SELECT currency, ${[...Object.keys(EARNINGS_PARTS), ...NOTES]
    .map((name) => `coalesce(sum(amount) FILTER (WHERE name = '${name}'), 0) AS ${name}`)
    .join()},
    coalesce(sum(amount * CASE name ${Object.entries(EARNINGS_PARTS)
      .map(([name, sign]) => `WHEN '${name}' THEN ${sign}`)
      .join(" ")} END), 0) AS profit
  FROM figures WHERE name IS NOT NULL AND amount <> 0 GROUP BY currency ORDER BY currency <> ${BASE_CURRENCY}, currency`;

/** Per currency, the base currency first. It reads the period's daily totals, and no document. */
export const earnings = query(({ sql }, { from, to }: Period): Promise<Earnings[]> =>
  sql.all(FIGURES, { from, to }),
);

export interface Expense {
  currency: Currency;
  /** Null for those without one, and for what counts found. */
  category: string | null;
  isDifference: Flag;
  amount: Money;
}

/** The expenses of `earnings`, largest first. */
export const expensesByCategory = query(({ sql }, { from, to }: Period): Promise<Expense[]> =>
  sql.all(
    `SELECT currency, category, kind = 'difference' AS isDifference, sum(${AMOUNT_OF_PAYMENT}) AS amount
     FROM payments INDEXED BY payments_besides_trade
     WHERE side IS NULL AND ${IN_PERIOD} AND NOT voided AND ${PART_OF_PAYMENT} = 'expenses'
     GROUP BY 1, 2, 3 HAVING sum(${AMOUNT_OF_PAYMENT}) <> 0 ORDER BY 4 DESC, 2`,
    { from, to },
  ),
);
