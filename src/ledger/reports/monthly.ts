import { one } from "@/database/sql";
import { query } from "../book";
import { addMonths, monthOf, startOfMonth, type IsoDate, type IsoMonth } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";

/** Posted invoices less returns, net of VAT, with the VAT apart. */
export interface MonthFigures {
  month: IsoMonth;
  currency: Currency;
  sales: Money;
  salesVat: Money;
  purchases: Money;
  purchasesVat: Money;
}

export const monthlyFigures = query(
  ({ sql }, months: { from: IsoMonth; to: IsoMonth }): Promise<MonthFigures[]> =>
    sql.all(
      `SELECT substr(date, 1, 7) AS month, currency,
         sum(iif(side = 'sale', net, 0)) AS sales, sum(iif(side = 'sale', vat, 0)) AS salesVat,
         sum(iif(side = 'purchase', net, 0)) AS purchases, sum(iif(side = 'purchase', vat, 0)) AS purchasesVat
       FROM trade_days WHERE date BETWEEN ? AND ? || '-31' GROUP BY month, currency
       HAVING sales OR salesVat OR purchases OR purchasesVat ORDER BY month, currency`,
      [months.from, months.to],
    ),
);

/** The years that have an invoice or a return, latest first. */
export const yearsWithFigures = query(async ({ sql }): Promise<string[]> => {
  // Each step jumps to the year before, past the rest of this one's days.
  const { found } = await one<{ found: string }>(
    sql,
    `WITH RECURSIVE years (year) AS (
       VALUES ('9999') UNION ALL
       SELECT (SELECT substr(max(date), 1, 4) FROM trade_days WHERE date < year AND (net <> 0 OR vat <> 0))
       FROM years WHERE year NOTNULL
     ) SELECT json_group_array(year) AS found FROM years WHERE year < '9999'`,
  );
  return JSON.parse(found) as string[];
});

/** A year's months, or with null the last twelve. They stop at the month of `lastDay`, a year ahead at the most. */
export function monthsOf(year: string | null, today: IsoDate, lastDay: IsoDate): IsoMonth[] {
  const first = year ? `${year}-01-01` : addMonths(startOfMonth(today), -11);
  const months = Array.from({ length: year ? 12 : 24 }, (_, at) => monthOf(addMonths(first, at)));
  return months.filter((month) => month <= monthOf(lastDay));
}
