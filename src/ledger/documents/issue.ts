import { one, type Sql } from "@/database/sql";
import type { Writing } from "../book";
import { postingDate, type IsoDate } from "../dates/calendar";
import { addEntry, settle } from "../debts/entries";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import { opposite, settlingDirection } from "../payments/model";
import { insertTradePayment } from "../payments/record";
import type { AccountRef } from "../references";
import { NUMBER_PREFIXES, type StoredDocument } from "./model";

export interface Issued {
  id: number;
  number: string;
  total: Money;
  currency: Currency;
}

export interface Settlement {
  /** Money that changes hands with the document: an invoice's own payment, or a return's refund. */
  money?: { account: AccountRef; amount: Money };
  /** For a return: its invoice's entry. */
  againstEntryId?: number;
}

/** An `UPDATE documents` assignment that copies both parties as they are now. */
export const COPY_PARTIES = `
  (contact_name, contact_address, contact_tax_number) =
    (SELECT name, address, tax_number FROM contacts WHERE id = contact_id),
  (business_name, business_address, business_tax_number) = (SELECT name, address, tax_number FROM business)`;

const NUMBER_AND_ISSUE = `UPDATE documents SET state = 'issued', ${COPY_PARTIES},
    number = printf('%s-%s-%04d', $prefix, $year,
      1 + coalesce((SELECT last_used FROM number_sequences WHERE prefix = $prefix AND year = $year), 0)),
    due_date = iif(type = 'invoice' AND due_date IS NULL,
      date(issue_date, coalesce((SELECT payment_term_days FROM contacts WHERE id = contact_id), 0) || ' days'), due_date)
  WHERE id = $id RETURNING number, due_date AS dueDate`;

/** The one step by which any draft takes effect: its number, its stock, its debt or credit, and its money. */
export async function issue(
  { sql, today }: Writing,
  draft: StoredDocument,
  settlement: Settlement = {},
): Promise<Issued> {
  const { id, total, currency } = draft;
  const { number, dueDate } = await one<{ number: string; dueDate: IsoDate | null }>(sql, NUMBER_AND_ISSUE, {
    id,
    prefix: NUMBER_PREFIXES[draft.direction][draft.type],
    year: postingDate(draft.issueDate, today).slice(0, 4),
  });
  if (draft.movesStock) await moveStock(sql, draft);
  if (draft.type === "invoice" || draft.type === "return") await post(sql, draft, dueDate, settlement);
  return { id, number, total, currency };
}

/** Whether a document that moves stock takes it out (-1) or brings it in (1). */
export const stockSign = ({ type, direction }: Pick<StoredDocument, "type" | "direction">): 1 | -1 =>
  (direction === "sale") === (type === "return") ? 1 : -1;

function moveStock(sql: Sql, document: StoredDocument): Promise<void> {
  const reason = document.type === "invoice" ? document.direction : document.type;
  return sql.run(
    `INSERT INTO stock_movements (product_id, warehouse_id, qty, reason, date, document_id)
     SELECT product_id, ?, iif(? > 0, qty, -qty), ?, ?, document_id
     FROM document_lines JOIN products p ON p.id = product_id WHERE document_id = ? AND p.kind = 'product'`,
    [document.warehouseId, stockSign(document), reason, document.issueDate, document.id],
  );
}

async function post(
  sql: Sql,
  document: StoredDocument,
  dueDate: IsoDate | null,
  { money, againstEntryId }: Settlement,
): Promise<void> {
  const { id: documentId, contactId, direction: side, issueDate: date, currency, total } = document;
  const isInvoice = document.type === "invoice";
  const pay = async (): Promise<number | null> => {
    if (!money?.amount) return null;
    const direction = isInvoice ? settlingDirection(side) : opposite(settlingDirection(side));
    const kind = isInvoice ? "invoice" : "refund";
    return (await insertTradePayment(sql, { kind, direction, date, contactId, side, documentId, ...money }))
      .entryId;
  };
  if (contactId === null) return void (await pay());

  const of = { contactId, side, currency };
  const entryId = await addEntry(sql, of, {
    kind: isInvoice ? "invoice" : "return",
    amount: isInvoice ? total : 0 - total,
    date,
    dueDate: dueDate ?? date,
    documentId,
  });
  const partners = [againstEntryId, await pay()];
  await settle(
    sql,
    of,
    partners.flatMap((partner) => (partner ? [[entryId, partner]] : [])),
  );
}
