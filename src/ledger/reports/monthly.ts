import { query } from "../book";
import { addMonths, monthOf, type IsoMonth, type Period } from "../dates/calendar";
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

/** The period may also be given in months. */
export const monthlyFigures = query(({ sql }, { from, to }: Period): Promise<MonthFigures[]> =>
  sql.all(
    `SELECT substr(date, 1, 7) AS month, currency,
         sum(iif(side = 'sale', net, 0)) AS sales, sum(iif(side = 'sale', vat, 0)) AS salesVat,
         sum(iif(side = 'purchase', net, 0)) AS purchases, sum(iif(side = 'purchase', vat, 0)) AS purchasesVat
       FROM trade_days WHERE date BETWEEN ? AND ? || '-31' GROUP BY month, currency
       HAVING sales OR salesVat OR purchases OR purchasesVat ORDER BY month, currency`,
    [from, to],
  ),
);

const MOST_MONTHS = 24;

/** A period's months, or its last two years of them. */
export function monthsOf({ from, to }: Period): IsoMonth[] {
  const months = Array.from({ length: MOST_MONTHS }, (_, at) => monthOf(addMonths(to, at + 1 - MOST_MONTHS)));
  return months.filter((month) => month >= monthOf(from));
}
