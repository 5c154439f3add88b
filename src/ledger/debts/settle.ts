import { appendRows } from "@/database/rows";
import type { Sql } from "@/database/sql";
import type { Money } from "../money/units";
import { refuse } from "../refusal";
import { planAllocations, type Allocation, type OpenEntry, type Priority } from "./allocation";
import { ALLOCATION_COLUMNS, type EntryKind, type OneSide } from "./entries";

export function openEntriesOf(sql: Sql, { contactId, side }: OneSide): Promise<OpenEntry[]> {
  return sql.all(
    `SELECT id, open, ${ALLOCATION_COLUMNS} FROM entries e INDEXED BY open_entries
     WHERE contact_id = ? AND side = ? AND open <> 0 ORDER BY date, id`,
    [contactId, side],
  );
}

/** Leaves the side with open debts or with credit, never both, apart from held deposits. */
export async function settle(sql: Sql, of: OneSide, priorities: readonly Priority[] = []): Promise<void> {
  await allocate(sql, planAllocations(await openEntriesOf(sql, of), priorities));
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
  /** Where it is a payment. */
  accountId: number | null;
  amount: Money;
}

export function counterpartsOf(sql: Sql, entryId: number): Promise<Counterpart[]> {
  return sql.all(
    `SELECT e.id, e.kind, a.amount, (SELECT account_id FROM payments WHERE id = e.payment_id) AS accountId FROM (
       SELECT credit_id AS other, amount FROM allocations WHERE debt_id = $entryId
       UNION ALL SELECT debt_id, amount FROM allocations WHERE credit_id = $entryId
     ) a CROSS JOIN entries e ON e.id = other`,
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
