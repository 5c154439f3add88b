import { query } from "../book";
import { BASE_CURRENCY } from "../business/model";
import type { Side } from "../contacts/model";
import type { Period } from "../dates/calendar";
import type { VatBand } from "../documents/totals";
import type { Currency } from "../money/currency";
import { sumOf, type Money } from "../money/units";

export interface VatReport {
  currency: Currency;
  /** Invoices less returns, lowest rate first. */
  sales: VatBand[];
  purchases: VatBand[];
  /** The VAT that money out was said to include. */
  expenses: Money;
  /** Below 0 when it is to be got back. */
  toPay: Money;
}

/** Per currency, the base currency first. */
export const vatReport = query(async ({ sql }, { from, to }: Period): Promise<VatReport[]> => {
  const rows = await sql.all<VatBand & { currency: Currency; side: Side | null }>(
    `SELECT * FROM (
       SELECT currency, side, vat_rate AS vatRate, sum(net) AS net, sum(vat) AS vat FROM trade_days
       WHERE date BETWEEN $from AND $to GROUP BY 1, 2, 3
       UNION ALL
       SELECT currency, side, 0, 0, sum(vat) FROM payments INDEXED BY payments_besides_trade
       WHERE side IS NULL AND date BETWEEN $from AND $to AND NOT voided GROUP BY 1
     ) WHERE net OR vat ORDER BY currency <> ${BASE_CURRENCY}, currency, vatRate`,
    { from, to },
  );
  const vatOf = (bands: VatBand[]): Money => sumOf(bands, ({ vat }) => vat);
  return [...new Set(rows.map(({ currency }) => currency))].map((currency) => {
    const bandsOf = (side: Side | null): VatBand[] =>
      rows
        .filter((row) => row.currency === currency && row.side === side)
        .map(({ vatRate, net, vat }) => ({ vatRate, net, vat }));
    const [sales, purchases, expenses] = [bandsOf("sale"), bandsOf("purchase"), vatOf(bandsOf(null))];
    return { currency, sales, purchases, expenses, toPay: vatOf(sales) - vatOf(purchases) - expenses };
  });
});
