import { insertRows } from "@/database/rows";
import { first, type Flag, type Sql } from "@/database/sql";
import { query } from "../book";
import type { Side } from "../contacts/model";
import type { IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";

/**
 * When a cancelled document's money is given back, "cancelledPart" stands in for that much of it from its
 * date, and "cancellation" ends it on the day of giving back. So history is simply the entries not voided.
 */
export type EntryKind =
  "invoice" | "return" | "payment" | "opening" | "writeOff" | "cancelledPart" | "cancellation";

/** One side of one contact. */
export interface OneSide {
  contactId: number;
  side: Side;
}

export interface ContactSide extends OneSide {
  currency: Currency;
}

export interface Entry extends ContactSide {
  id: number;
  kind: EntryKind;
  date: IsoDate;
  dueDate: IsoDate;
  /** Above zero for a debt and below zero for a credit, and so is `open`. */
  amount: Money;
  open: Money;
  voided: Flag;
  documentId: number | null;
  paymentId: number | null;
  /** Of a write-off: it is tax that the payer withheld. */
  withheld: Flag;
  note: string | null;
  isPayment: Flag;
  /** Of a deposit, or of an invoice: the quote or order at the start of its job. */
  jobId: number | null;
  /** It is a deposit that is not used up, and whose job is open. */
  held: Flag;
}

/**
 * A job is open while it has a quote, an order or a delivery note that has yet to be invoiced. That must be the
 * contact's own, since an order can be given to someone else than its quote. Both ids are SQL.
 */
export const jobIsOpen = (jobId: string, contactId: string): string => `EXISTS (
  SELECT 1 FROM documents WHERE (id = ${jobId} OR job_id = ${jobId}) AND +contact_id = ${contactId}
    AND +stage IN ('sent', 'accepted', 'partial', 'uninvoiced'))`;

// These are for `entries e`.
export const IS_HELD = `(e.job_id IS NOT NULL AND e.open < 0 AND ${jobIsOpen("e.job_id", "e.contact_id")})`;

/** What is held of one side's deposits, as an amount above zero. Both arguments are SQL. */
export const heldOn = (contactId: string, side: string): string => `(
  SELECT coalesce(-sum(e.open), 0) FROM entries e INDEXED BY unused_deposits
  WHERE e.contact_id = ${contactId} AND e.side = ${side} AND ${IS_HELD})`;

export const ALLOCATION_COLUMNS = `e.kind = 'payment' AS isPayment, iif(e.job_id IS NULL, 0, ${IS_HELD}) AS held,
  iif(e.kind = 'invoice', (SELECT job_id FROM documents WHERE id = e.document_id), e.job_id) AS jobId`;

export const ENTRY_COLUMNS = `e.id, e.contact_id AS contactId, e.side, e.currency, e.kind, e.date, e.due_date AS dueDate,
  e.amount, e.open, e.voided, e.document_id AS documentId, e.payment_id AS paymentId, e.withheld, e.note,
  ${ALLOCATION_COLUMNS}`;

export type NewEntry = Pick<Entry, "kind" | "date" | "amount"> &
  Partial<Pick<Entry, "dueDate" | "documentId" | "paymentId" | "jobId" | "withheld" | "note">>;

/** Whoever adds or withdraws entries calls `settle` before the operation ends. */
export function addEntries(sql: Sql, of: ContactSide, entries: readonly NewEntry[]): Promise<number[]> {
  return insertRows(
    sql,
    "entries",
    "contact_id, side, currency, kind, date, due_date, amount, open, document_id, payment_id, job_id, withheld, note",
    entries.map((entry) => [
      of.contactId,
      of.side,
      of.currency,
      entry.kind,
      entry.date,
      entry.dueDate ?? entry.date,
      entry.amount,
      entry.amount,
      entry.documentId ?? null,
      entry.paymentId ?? null,
      entry.jobId ?? null,
      entry.withheld ?? 0,
      entry.note ?? null,
    ]),
  );
}

export const addEntry = async (sql: Sql, of: ContactSide, entry: NewEntry): Promise<number> =>
  (await addEntries(sql, of, [entry]))[0] as number;

export function findEntry(
  sql: Sql,
  by: "id" | "payment_id" | "document_id",
  id: number,
): Promise<Entry | undefined> {
  // A document's own entry is its first.
  return first<Entry>(sql, `SELECT ${ENTRY_COLUMNS} FROM entries e WHERE ${by} = ? ORDER BY id LIMIT 1`, [
    id,
  ]);
}

/** The entry that a document or a payment made for its contact. */
export const entryOf = query(
  async ({ sql }, source: { documentId: number } | { paymentId: number }): Promise<Entry | null> =>
    ("documentId" in source
      ? await findEntry(sql, "document_id", source.documentId)
      : await findEntry(sql, "payment_id", source.paymentId)) ?? null,
);
