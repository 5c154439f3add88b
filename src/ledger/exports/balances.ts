import { query, type Book } from "../book";
import type { Contact, Side } from "../contacts/model";
import type { IsoDate } from "../dates/calendar";
import { BUCKET_SUMS, bucketEdges, overdueOf, type Aging } from "../debts/aging";
import type { Money } from "../money/units";
import { money, text, writeCsv, type CsvTarget } from "./csv";

interface AgedBalance extends Aging, Pick<Contact, "name" | "phone" | "taxNumber"> {
  balance: Money;
  oldestDue: IsoDate | null;
}

/** Every contact with a balance or a debt on this side today, those in credit included. */
export const agedBalances = query(({ sql, today }, side: Side): Promise<AgedBalance[]> =>
  sql.all(
    `SELECT c.name, c.phone, c.tax_number AS taxNumber, c.currency, b.balance, ${BUCKET_SUMS}, min(due_date) AS oldestDue
     FROM contact_balances b CROSS JOIN contacts c ON c.id = b.contact_id
       LEFT JOIN entries e INDEXED BY open_entries ON e.contact_id = c.id AND e.side = b.side AND open <> 0 AND open > 0
     WHERE b.side = $side AND (b.balance <> 0 OR e.id) GROUP BY c.id ORDER BY c.search, c.id`,
    { side, ...bucketEdges(today) },
  ),
);

export async function writeAgedBalances(target: CsvTarget, book: Book, side: Side): Promise<void> {
  await writeCsv(target, await agedBalances(book, side), {
    name: (row) => text(row.name),
    phone: (row) => text(row.phone),
    taxNumber: (row) => text(row.taxNumber),
    oldestDue: (row) => row.oldestDue ?? "",
    notDue: (row) => money(row.notDue, row.currency),
    upTo30: (row) => money(row.upTo30, row.currency),
    upTo60: (row) => money(row.upTo60, row.currency),
    over60: (row) => money(row.over60, row.currency),
    // Beside a debt, it is the deposits that are held.
    credit: (row) => money(row.balance - row.notDue - overdueOf(row), row.currency),
    balance: (row) => money(row.balance, row.currency),
    currency: (row) => row.currency,
  });
}
