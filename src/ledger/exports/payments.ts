import { isBuiltInCategory } from "../accounts/categories";
import { OTHER_ACCOUNT_NAME } from "../accounts/lines";
import { query, type Book } from "../book";
import type { Period } from "../dates/calendar";
import { PAYMENT_COLUMNS, type Payment } from "../payments/model";
import { appendPeriod, money, PIECE_ROWS, startCsv, text, type CsvTarget, type RestOfPeriod } from "./csv";

interface ExportedPayment extends Payment {
  account: string;
  contact: string | null;
  otherAccount: string | null;
  /** The numbers of the documents that it was made with or has settled. */
  documents: string | null;
}

export const accountsWithPayments = query(({ sql }, { from, to }: Period): Promise<{ id: number }[]> =>
  sql.all(
    `SELECT id FROM accounts a
     WHERE EXISTS (SELECT 1 FROM payments WHERE account_id = a.id AND date BETWEEN ? AND ?) ORDER BY id`,
    [from, to],
  ),
);

export const paymentsOfAccount = query(
  ({ sql }, rest: RestOfPeriod & { accountId: number }): Promise<ExportedPayment[]> =>
    sql.all(
      `SELECT ${PAYMENT_COLUMNS}, a.name AS account, c.name AS contact, ${OTHER_ACCOUNT_NAME} AS otherAccount, coalesce(
       (SELECT number FROM documents WHERE id = m.document_id),
       (SELECT group_concat(d.number, ' ') FROM entries credit CROSS JOIN allocations ON credit_id = credit.id
          CROSS JOIN entries debt ON debt.id = debt_id CROSS JOIN documents d ON d.id = debt.document_id
        WHERE credit.payment_id = m.id)
     ) AS documents
     FROM payments m CROSS JOIN accounts a ON a.id = m.account_id LEFT JOIN contacts c ON c.id = m.contact_id
     WHERE m.account_id = $accountId AND m.date BETWEEN $from AND $to AND (m.date > $from OR m.id > $afterId)
       AND NOT m.voided
     ORDER BY m.date, m.id LIMIT ${PIECE_ROWS}`,
      { ...rest },
    ),
);

/** Account by account, as a bank states them. Money out is negative, and voided payments are left out. */
export async function writePayments(target: CsvTarget, book: Book, period: Period): Promise<void> {
  const append = await startCsv<ExportedPayment>(target, {
    date: (row) => row.date,
    account: (row) => text(row.account),
    type: (row) => target.wording(`payment.${row.kind}`),
    contact: (row) => text(row.contact),
    documents: (row) => text(row.documents),
    category: ({ category }) =>
      text(category && isBuiltInCategory(category) ? target.category(category) : category),
    note: (row) => text(row.note),
    amount: (row) => money(row.direction === "in" ? row.amount : -row.amount, row.currency),
    currency: (row) => row.currency,
    vat: (row) => money(row.vat > 0 ? -row.vat : null, row.currency),
    otherAccount: (row) => text(row.otherAccount),
  });
  for (const { id: accountId } of await accountsWithPayments(book, period))
    await appendPeriod(append, period, (rest) => paymentsOfAccount(book, { ...rest, accountId }));
}
