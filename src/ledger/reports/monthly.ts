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
      `SELECT month, currency,
         sum(iif(direction = 'sale', net, 0)) AS sales, sum(iif(direction = 'sale', vat, 0)) AS salesVat,
         sum(iif(direction = 'purchase', net, 0)) AS purchases, sum(iif(direction = 'purchase', vat, 0)) AS purchasesVat
       FROM month_totals WHERE month BETWEEN ? AND ? AND (net <> 0 OR vat <> 0) 
       GROUP BY month, currency ORDER BY month, currency`,
      [months.from, months.to],
    ),
);

/** The years that have an invoice or a return, latest first. */
export const yearsWithFigures = query(async ({ sql }): Promise<string[]> => {
  const rows = await sql.all<{ year: string }>(
    "SELECT DISTINCT substr(month, 1, 4) AS year FROM month_totals WHERE net <> 0 OR vat <> 0 ORDER BY year DESC",
  );
  return rows.map(({ year }) => year);
});

/** A year's months up to today's, or with null the last twelve. */
export function monthsOf(year: string | null, today: IsoDate): IsoMonth[] {
  const first = year ? `${year}-01-01` : addMonths(startOfMonth(today), -11);
  const months = Array.from({ length: 12 }, (_, at) => monthOf(addMonths(first, at)));
  return year === today.slice(0, 4) ? months.filter((month) => month <= monthOf(today)) : months;
}
