import { appendRows, insertRow } from "@/database/rows";
import { first, type Flag, type Sql } from "@/database/sql";
import { query } from "../book";
import type { Side } from "../contacts/model";
import type { IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import { refuse } from "../refusal";
import { planAllocations, type Allocation, type OpenEntry, type Preference } from "./allocation";

/**
 * When a cancelled document's money is given back, "cancelledPart" stands in for that much of it from its
 * date, and "cancellation" ends it on the day of giving back. So history is simply the entries not voided.
 */
export type EntryKind =
  "invoice" | "return" | "payment" | "opening" | "writeOff" | "cancelledPart" | "cancellation";

/** One side of one contact. */
export interface ContactSide {
  contactId: number;
  side: Side;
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
  note: string | null;
}

/** For `entries e`. */
export const ENTRY_COLUMNS = `e.id, e.contact_id AS contactId, e.side, e.currency, e.kind, e.date, e.due_date AS dueDate,
  e.amount, e.open, e.voided, e.document_id AS documentId, e.payment_id AS paymentId, e.note`;

type NewEntry = Pick<Entry, "kind" | "date" | "amount"> &
  Partial<Pick<Entry, "dueDate" | "documentId" | "paymentId" | "note">>;

/** Whoever adds or withdraws entries calls `settle` before the operation ends. */
export function addEntry(sql: Sql, of: ContactSide, entry: NewEntry): Promise<number> {
  return insertRow(sql, "entries", {
    contact_id: of.contactId,
    side: of.side,
    currency: of.currency,
    kind: entry.kind,
    date: entry.date,
    due_date: entry.dueDate ?? entry.date,
    amount: entry.amount,
    open: entry.amount,
    document_id: entry.documentId ?? null,
    payment_id: entry.paymentId ?? null,
    note: entry.note ?? null,
  });
}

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

export function openEntriesOf(
  sql: Sql,
  { contactId, side }: Omit<ContactSide, "currency">,
): Promise<OpenEntry[]> {
  return sql.all(
    "SELECT id, open FROM entries INDEXED BY open_entries WHERE contact_id = ? AND side = ? AND open <> 0 ORDER BY date, id",
    [contactId, side],
  );
}

/** Leaves the side with open debts or with credit, never both. */
export async function settle(
  sql: Sql,
  of: ContactSide,
  preferences: readonly Preference[] = [],
): Promise<void> {
  await allocate(sql, planAllocations(await openEntriesOf(sql, of), preferences));
}

export function allocate(sql: Sql, allocations: readonly Allocation[]): Promise<void> {
  return appendRows(
    sql,
    "allocations",
    "debt_id, credit_id, amount",
    allocations.map(({ debtId, creditId, amount }) => [debtId, creditId, amount]),
    "ON CONFLICT DO UPDATE SET amount = amount + excluded.amount",
  );
}

/** An entry on the other end of an allocation, with the amount allocated. */
export interface Counterpart {
  id: number;
  kind: EntryKind;
  amount: Money;
}

export function counterpartsOf(sql: Sql, entryId: number): Promise<Counterpart[]> {
  return sql.all(
    `SELECT e.id, e.kind, a.amount FROM allocations a JOIN entries e ON e.id = a.credit_id WHERE a.debt_id = $entryId
     UNION ALL
     SELECT e.id, e.kind, a.amount FROM allocations a JOIN entries e ON e.id = a.debt_id WHERE a.credit_id = $entryId`,
    { entryId },
  );
}

/** A write-off left without its debt would turn into credit. */
export function checkNotWrittenOff(counterparts: readonly Counterpart[]): void {
  if (counterparts.some(({ kind }) => kind === "writeOff")) refuse("writtenOff");
}

/** Takes an entry out of every figure, and gives the entries that this reopens. */
export async function withdrawEntry(sql: Sql, entryId: number): Promise<Counterpart[]> {
  const counterparts = await counterpartsOf(sql, entryId);
  checkNotWrittenOff(counterparts);
  await sql.run("DELETE FROM allocations WHERE debt_id = $entryId OR credit_id = $entryId", { entryId });
  await sql.run("UPDATE entries SET voided = 1, open = 0 WHERE id = ?", [entryId]);
  return counterparts;
}

/** The entry that a document or a payment made for its contact. */
export const entryOf = query(
  async ({ sql }, source: { documentId: number } | { paymentId: number }): Promise<Entry | null> =>
    ("documentId" in source
      ? await findEntry(sql, "document_id", source.documentId)
      : await findEntry(sql, "payment_id", source.paymentId)) ?? null,
);
