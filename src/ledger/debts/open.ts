import type { Flag, Sql, SqlValue } from "@/database/sql";
import { query } from "../book";
import type { IsoDate } from "../dates/calendar";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { ENTRY_COLUMNS, jobIsOpen, type Entry, type OneSide } from "./entries";

/** An entry with the number of its invoice or return, where it has one. */
export interface NumberedEntry extends Entry {
  number: string | null;
}

/** For `entries e`. */
export const NUMBERED_ENTRY_COLUMNS = `${ENTRY_COLUMNS}, (SELECT number FROM documents WHERE id = e.document_id) AS number`;

export interface OpenDebt extends NumberedEntry {
  /** Days past its due date. It is overdue when this is above 0. */
  daysLate: number;
}

/** Days from a due date to `$today`. */
export const daysLateOf = (dueDate: string): string =>
  `CAST(julianday($today) - julianday(${dueDate}) AS INTEGER)`;

const OPEN_DEBTS = `SELECT ${NUMBERED_ENTRY_COLUMNS}, ${daysLateOf("e.due_date")} AS daysLate
  FROM entries e INDEXED BY open_entries
  WHERE e.contact_id = $contactId AND e.side = $side AND e.open <> 0 AND e.open > 0`;

/** All of them, oldest first. */
export function loadOpenDebts(sql: Sql, today: IsoDate, { contactId, side }: OneSide): Promise<OpenDebt[]> {
  return sql.all(`${OPEN_DEBTS} ORDER BY e.date, e.id`, { contactId, side, today });
}

type DebtCursor = Pick<Entry, "date" | "id">;

/** Oldest first. */
export const openDebts = query(
  async (
    { sql, today },
    { contactId, side, after = { date: "", id: 0 } }: OneSide & { after?: DebtCursor },
  ): Promise<Page<OpenDebt, DebtCursor>> => {
    const rows = await sql.all<OpenDebt>(
      `${OPEN_DEBTS} AND (e.date, e.id) > ($date, $id) ORDER BY e.date, e.id LIMIT ${PAGE_SIZE}`,
      { contactId, side, today, ...after },
    );
    return pageOf(rows, ({ date, id }) => ({ date, id }));
  },
);

/**
 * A side's open debts and credits, oldest first, as they would be without the entries that meet `condition`.
 * Nothing is allocated anew, so both can be open at once. A deposit that this reopens is held again if its job is
 * open, or was ended by one of those entries.
 */
export async function loadOpenWithout(
  sql: Sql,
  today: IsoDate,
  { contactId, side }: OneSide,
  condition: { where: string; params: Record<string, SqlValue> },
): Promise<OpenDebt[]> {
  const rows = await sql.all<OpenDebt & { reopened: number; heldThen: Flag }>(
    `WITH gone AS (SELECT id FROM entries WHERE ${condition.where}),
     parts (id, part) AS (
       SELECT id, open FROM entries INDEXED BY open_entries
       WHERE contact_id = $contactId AND side = $side AND open <> 0
       UNION ALL SELECT debt_id, amount FROM gone CROSS JOIN allocations ON credit_id = gone.id
       UNION ALL SELECT credit_id, -amount FROM gone CROSS JOIN allocations ON debt_id = gone.id
     )
     SELECT ${NUMBERED_ENTRY_COLUMNS}, ${daysLateOf("e.due_date")} AS daysLate, sum(part) AS reopened,
       e.job_id IS NOT NULL AND (${jobIsOpen("e.job_id", "e.contact_id")} OR EXISTS (
         SELECT 1 FROM documents d CROSS JOIN entries later ON later.document_id = d.id
         WHERE d.job_id = e.job_id AND later.kind = 'invoice' AND NOT later.voided AND later.id IN gone)) AS heldThen
     FROM parts CROSS JOIN entries e ON e.id = parts.id
     WHERE e.contact_id = $contactId AND e.side = $side AND e.id NOT IN gone
     GROUP BY e.id ORDER BY e.date, e.id`,
    { contactId, side, today, ...condition.params },
  );
  return rows.map(({ reopened, heldThen, ...entry }) => ({ ...entry, open: reopened, held: heldThen }));
}
