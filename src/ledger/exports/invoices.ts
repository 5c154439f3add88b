import { query, type Book } from "../book";
import type { Side } from "../contacts/model";
import type { IsoDate, Period } from "../dates/calendar";
import type { DocumentState } from "../documents/model";
import type { VatBand } from "../documents/totals";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import {
  appendPeriod,
  money,
  PIECE_ROWS,
  startCsv,
  text,
  thousandths,
  type CsvTarget,
  type RestOfPeriod,
} from "./csv";

interface InvoiceBand extends VatBand {
  id: number;
  date: IsoDate;
  number: string;
  type: "invoice" | "return";
  side: Side;
  state: DocumentState;
  contact: string | null;
  taxNumber: string | null;
  reference: string | null;
  due: IsoDate | null;
  currency: Currency;
  /** The document's, on the row of its lowest rate. */
  rounding: Money;
}

/** The VAT bands of the next piece of documents. The + keeps SQLite to the index by date. */
export const invoiceBands = query(({ sql }, { from, to, afterId }: RestOfPeriod): Promise<InvoiceBand[]> =>
  sql.all(
    `WITH piece AS MATERIALIZED (
       SELECT *, iif(state = 'issued', iif(type = 'invoice', 1, -1), 0) AS sign FROM documents
       WHERE issue_date BETWEEN $from AND $to AND (issue_date > $from OR id > $afterId)
         AND +type IN ('invoice', 'return') AND state <> 'draft'
       ORDER BY issue_date, id LIMIT ${PIECE_ROWS}
     )
     SELECT d.id, d.issue_date AS date, d.number, d.type, d.side, d.state, d.contact_name AS contact,
       d.contact_tax_number AS taxNumber, d.reference, d.due_date AS due, d.currency, l.vat_rate AS vatRate,
       d.sign * sum(l.net) AS net, d.sign * sum(l.vat) AS vat,
       d.sign * d.rounding * (l.vat_rate = min(l.vat_rate) OVER (PARTITION BY d.id)) AS rounding
     FROM piece d CROSS JOIN document_lines l ON l.document_id = d.id
     GROUP BY d.issue_date, d.id, l.vat_rate ORDER BY d.issue_date, d.id, l.vat_rate`,
    { from, to, afterId },
  ),
);

/** A row for each VAT rate of each invoice. Returns are negative, and what was cancelled is 0, so columns add up. */
export async function writeInvoices(target: CsvTarget, book: Book, period: Period): Promise<void> {
  const append = await startCsv<InvoiceBand>(target, {
    date: (row) => row.date,
    number: (row) => row.number,
    type: (row) => target.wording(`${row.side}.${row.type}`),
    status: (row) => (row.state === "cancelled" ? target.wording("cancelled") : ""),
    contact: (row) => text(row.contact),
    taxNumber: (row) => text(row.taxNumber),
    reference: (row) => text(row.reference),
    due: (row) => row.due ?? "",
    vatRate: (row) => thousandths(row.vatRate),
    net: (row) => money(row.net, row.currency),
    vat: (row) => money(row.vat, row.currency),
    total: (row) => money(row.net + row.vat + row.rounding, row.currency),
    currency: (row) => row.currency,
    rounding: (row) => money(row.rounding, row.currency),
  });
  await appendPeriod(append, period, (rest) => invoiceBands(book, rest));
}
