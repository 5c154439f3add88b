import { one, type Sql } from "@/database/sql";
import { query } from "../book";
import { sideShown } from "../contacts/model";
import { loadProfile, type ContactProfile } from "../contacts/profile";
import { addDays, AFTER_ALL_DATES, type IsoDate } from "../dates/calendar";
import type { Money } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import type { PaymentKind } from "../payments/model";
import type { OneSide } from "./entries";
import { NUMBERED_ENTRY_COLUMNS, type NumberedEntry } from "./open";
import { balanceNow, SIDE_BALANCE } from "./standing";

export interface HistoryLine extends NumberedEntry {
  paymentKind: PaymentKind | null;
  paymentNote: string | null;
  accountName: string | null;
  /** What a document's first lines name, one to a line of text. */
  goods: string | null;
  lineCount: number | null;
  /** The balance after it. A voided entry leaves that as it was. */
  balance: Money;
}

/** A line before its balance is known. */
export type HistoryRow = Omit<HistoryLine, "balance">;

const GOODS_NAMED = 3;

/** For `entries e`. A payment's note is kept with the payment. */
export const HISTORY_COLUMNS = `${NUMBERED_ENTRY_COLUMNS},
  (SELECT kind FROM payments WHERE id = e.payment_id) AS paymentKind,
  (SELECT note FROM payments WHERE id = e.payment_id) AS paymentNote,
  (SELECT name FROM accounts WHERE id = (SELECT account_id FROM payments WHERE id = e.payment_id)) AS accountName,
  (SELECT group_concat(replace(substr(description, 1, 80), char(10), ' '), char(10)) FROM document_lines
   WHERE document_id = e.document_id AND position < ${GOODS_NAMED}) AS goods,
  (SELECT max(position) FROM document_lines WHERE document_id = e.document_id) + 1 AS lineCount`;

/** Selects one side's `HistoryRow`s. Add conditions with AND. */
export const HISTORY_ROWS = `SELECT ${HISTORY_COLUMNS}
  FROM entries e INDEXED BY entries_by_contact WHERE e.contact_id = $contactId AND e.side = $side`;

/** Walks back from the running total, so it never reads the years before `date`. */
export async function balanceBefore(sql: Sql, { contactId, side }: OneSide, date: IsoDate): Promise<Money> {
  const { balance } = await one<{ balance: Money }>(
    sql,
    `SELECT ${SIDE_BALANCE} - coalesce(sum(amount), 0) AS balance FROM entries
     WHERE contact_id = $contactId AND side = $side AND date >= $date AND NOT voided`,
    { contactId, side, date },
  );
  return balance;
}

export interface HistoryCursor {
  date: IsoDate;
  id: number;
  /** The balance between that entry and the next of the list. */
  balance: Money;
}

const effectOf = ({ amount, voided }: HistoryRow): Money => (voided ? 0 : amount);

export interface Passbook extends Page<HistoryLine, HistoryCursor> {
  contact: ContactProfile;
}

/** All that a contact's page opens with, in two statements. Newest first, voided entries included. */
export const contactHistory = query(
  async (
    reading,
    { contactId, after, ...wanted }: OneSide & { after?: HistoryCursor },
  ): Promise<Passbook> => {
    const contact = await loadProfile(reading, contactId);
    const side = sideShown(contact.type, wanted.side);
    const rows = await reading.sql.all<HistoryRow>(
      `${HISTORY_ROWS} AND (e.date, e.id) < ($date, $id) ORDER BY e.date DESC, e.id DESC LIMIT ${PAGE_SIZE}`,
      { contactId, side, date: after?.date ?? AFTER_ALL_DATES, id: after?.id ?? 0 },
    );
    let { balance } = after ?? contact.standings[side];
    const lines = rows.map((row) => {
      const line = { ...row, balance };
      balance -= effectOf(row);
      return line;
    });
    return { contact, ...pageOf(lines, ({ date, id }) => ({ date, id, balance })) };
  },
);

export interface DayBalance {
  date: IsoDate;
  value: Money;
}

/** The balance on the first day, on each day that changed it, and today. Null `days` starts at the first entry. */
export const balanceHistory = query(
  async (
    { sql, today },
    { contactId, side, days }: OneSide & { days: number | null },
  ): Promise<DayBalance[]> => {
    const from = days === null ? null : addDays(today, 1 - days);
    const changes = await sql.all<{ date: IsoDate; change: Money }>(
      `SELECT date, sum(amount) AS change FROM entries
       WHERE contact_id = $contactId AND side = $side AND date > $from AND NOT voided GROUP BY date ORDER BY date`,
      { contactId, side, from: from ?? "" },
    );
    let value = await balanceNow(sql, { contactId, side });
    const newestFirst: DayBalance[] = (changes.at(-1)?.date ?? "") < today ? [{ date: today, value }] : [];
    for (const { date, change } of [...changes].reverse()) {
      newestFirst.push({ date, value });
      value -= change;
    }
    return [{ date: from ?? addDays(changes[0]?.date ?? today, -1), value }, ...newestFirst.reverse()];
  },
);
