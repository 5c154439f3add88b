import { insertRow, updateRow } from "@/database/rows";
import { unitsOfLine } from "@/database/schema/documents";
import { one, type Sql } from "@/database/sql";
import { operation, query, type Writing } from "../book";
import { addDays, checkDate, daysBetween, type IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import { refuse } from "../refusal";
import { loadShortages, type NamedShortage } from "../stock/shortages";
import { issue } from "./issue";
import { LISTED_COLUMNS, type ListedDocument } from "./listed";
import { ON_ITS_OWN, OPEN_AMOUNT, type LedgerDocument } from "./model";
import { dateAfter, INTERVALS, type Interval, type Rhythm } from "./repeatDates";
import { insertDraft, loadDocument, loadWithLines } from "./store";

export interface Repeat extends Rhythm {
  id: number;
  lastDate: IsoDate | null;
  /** The first date that is neither issued nor skipped. */
  nextDate: IsoDate;
  /** Later dates that are. */
  doneEarly: IsoDate[];
}

/** For `repeats r`, as JSON. */
export const REPEAT = `json_object('id', r.id, 'every', r.every, 'firstDate', r.first_date, 'lastDate', r.last_date,
  'nextDate', r.next_date, 'doneEarly', json(r.done_early))`;

/** A repeat that still has dates to come, with the invoice that the next one copies. */
export interface RunningRepeat extends Repeat {
  invoiceId: number;
  contactName: string;
  total: Money;
  currency: Currency;
}

/** One whose invoices are all cancelled has ended, and an archived customer's waits. */
const RUNNING = `repeats r CROSS JOIN documents d ON d.id = (
    SELECT id FROM documents INDEXED BY documents_by_repeat WHERE repeat_id = r.id AND state = 'issued'
    ORDER BY issue_date DESC, id DESC LIMIT 1)
  CROSS JOIN contacts c ON c.id = d.contact_id
  WHERE NOT c.archived AND r.next_date <= coalesce(r.last_date, r.next_date)`;

export const HAS_READY_REPEATS = `EXISTS (SELECT 1 FROM ${RUNNING} AND r.next_date <= $today)`;

async function loadRunning(sql: Sql): Promise<RunningRepeat[]> {
  const rows = await sql.all<Omit<RunningRepeat, keyof Repeat> & { repeat: string }>(
    `SELECT ${REPEAT} AS repeat, d.id AS invoiceId, c.name AS contactName, d.total, d.currency
     FROM ${RUNNING} ORDER BY r.next_date, r.id`,
  );
  return rows.map(({ repeat, ...invoice }) => ({ ...(JSON.parse(repeat) as Repeat), ...invoice }));
}

/** One date of a repeat, as the owner was shown it. */
export interface Turn extends Pick<RunningRepeat, "invoiceId" | "contactName" | "total" | "currency"> {
  repeatId: number;
  date: IsoDate;
}

/** Of one repeat at a time, so that a clock that jumped offers no thousands. The rest follow once these are done. */
const MOST_TURNS = 60;

function turnsOf(repeat: RunningRepeat, today: IsoDate): Turn[] {
  const { id: repeatId, invoiceId, contactName, total, currency, lastDate, doneEarly } = repeat;
  const until = lastDate && lastDate < today ? lastDate : today;
  const turns: Turn[] = [];
  for (
    let date = repeat.nextDate;
    date <= until && turns.length < MOST_TURNS;
    date = dateAfter(repeat, date)
  ) {
    if (!doneEarly.includes(date)) turns.push({ repeatId, date, invoiceId, contactName, total, currency });
  }
  return turns;
}

const oldestFirst = (a: Pick<Turn, "date">, b: Pick<Turn, "date">): number => daysBetween(b.date, a.date);

export const repeatingInvoices = query(
  async ({ sql, today }): Promise<{ repeats: RunningRepeat[]; ready: Turn[] }> => {
    const repeats = await loadRunning(sql);
    return { repeats, ready: repeats.flatMap((repeat) => turnsOf(repeat, today)).sort(oldestFirst) };
  },
);

/** Repeated invoices of the last quarter that are owed, and have yet to go to their customers. */
export const unsentRepeats = query(({ sql, today }): Promise<ListedDocument[]> =>
  sql.all(
    `SELECT ${LISTED_COLUMNS} FROM repeats r CROSS JOIN documents d INDEXED BY documents_by_repeat ON d.repeat_id = r.id
     WHERE d.issue_date >= ? AND d.unsent AND ${OPEN_AMOUNT} > 0 ORDER BY d.issue_date, d.id`,
    [addDays(today, -92)],
  ),
);

export const canBeRepeated = ({ type, side, state, contactId }: LedgerDocument): boolean =>
  type === "invoice" && side === "sale" && state === "issued" && contactId !== null;

export interface RepeatSetting {
  /** Any invoice of the series. */
  invoiceId: number;
  every: Interval;
  nextDate: IsoDate;
  lastDate: IsoDate | null;
}

/** Starts repeating an invoice, or changes how its series goes on. */
export const repeatInvoice = operation(async ({ sql }, setting: RepeatSetting): Promise<void> => {
  const { invoiceId, every, nextDate, lastDate } = setting;
  const invoice = await loadDocument(sql, invoiceId);
  if (!canBeRepeated(invoice)) refuse("notRepeatable");
  if (!INTERVALS.includes(every)) refuse("settingInvalid", { field: "every" });
  checkDate(nextDate, "nextDate");
  if (lastDate && checkDate(lastDate, "lastDate") < nextDate) refuse("endBeforeNext", { field: "lastDate" });
  const [series] = await sql.all<{ firstDate: IsoDate; billedUntil: IsoDate }>(
    `SELECT first_date AS firstDate, (SELECT max(issue_date) FROM documents
       WHERE repeat_id = r.id AND state <> 'cancelled' AND issue_date < r.next_date) AS billedUntil
     FROM repeats r WHERE id = ?`,
    [invoice.repeatId],
  );
  if (nextDate <= (series?.billedUntil ?? invoice.issueDate)) refuse("repeatedUntil", { field: "nextDate" });

  // A 28 February that stands for the 31st keeps doing so.
  const counted = series?.firstDate ?? invoice.issueDate;
  const isInStep = dateAfter({ every, firstDate: counted }, addDays(nextDate, -1)) === nextDate;
  const row = { every, first_date: isInStep ? counted : nextDate, last_date: lastDate, next_date: nextDate };
  if (invoice.repeatId !== null)
    return updateRow(sql, "repeats", invoice.repeatId, Object.keys(row).join(), Object.values(row));
  await updateRow(sql, "documents", invoiceId, "repeat_id", [await insertRow(sql, "repeats", row)]);
});

export const stopRepeating = operation(({ sql }, repeatId: number): Promise<void> =>
  sql.run("DELETE FROM repeats WHERE id = ?", [repeatId]),
);

/** What issuing a copy of each of these invoices would take below zero. */
export const shortagesOfCopies = query(
  async ({ sql }, invoiceIds: readonly number[]): Promise<NamedShortage[]> =>
    loadShortages(
      sql,
      await sql.all(
        `SELECT product_id AS productId, d.warehouse_id AS warehouseId, -${unitsOfLine("l")} AS qty
       FROM json_each(?) CROSS JOIN documents d ON d.id = value CROSS JOIN document_lines l ON l.document_id = d.id
       WHERE (SELECT kind FROM products WHERE id = product_id) = 'product'`,
        [JSON.stringify(invoiceIds)],
      ),
    ),
);

export interface TurnsTaken {
  turns: readonly Pick<Turn, "repeatId" | "date" | "invoiceId">[];
  /** A draft is for an invoice that is to be changed first. */
  as: "issued" | "draft" | "skipped";
}

/** Does each turn once, and only as it was shown. Gives the invoices that it made. */
export const takeTurns = operation(async (writing, { turns, as }: TurnsTaken): Promise<number[]> => {
  const { sql, today } = writing;
  const repeats = new Map((await loadRunning(sql)).map((repeat) => [repeat.id, repeat]));
  const made: number[] = [];
  for (const { repeatId, date, invoiceId } of [...turns].sort(oldestFirst)) {
    const repeat = repeats.get(repeatId);
    if (repeat?.invoiceId !== invoiceId || !turnsOf(repeat, today).some((turn) => turn.date === date))
      refuse("repeatChanged");
    const done = new Set([...repeat.doneEarly, date]);
    while (done.delete(repeat.nextDate)) repeat.nextDate = dateAfter(repeat, repeat.nextDate);
    repeat.doneEarly = [...done];
    await updateRow(sql, "repeats", repeatId, "next_date, done_early", [
      repeat.nextDate,
      JSON.stringify(repeat.doneEarly),
    ]);
    if (as !== "skipped") made.push(await copyInvoice(writing, invoiceId, date, as));
  }
  return made;
});

/** It has its own date, unless that day's VAT is filed. Its days to pay run from today, so it is never born late. */
async function copyInvoice(
  writing: Writing,
  invoiceId: number,
  date: IsoDate,
  state: "issued" | "draft",
): Promise<number> {
  const { sql, today, business } = writing;
  const model = await loadWithLines(sql, invoiceId);
  const draft = await insertDraft(sql, {
    ...model,
    ...ON_ITS_OWN,
    repeatId: model.repeatId,
    movesStock: 1,
    issueDate: date <= business.filedUntil ? today : date,
    dueDate: addDays(today, await daysToPay(sql, model)),
    lines: model.lines.map((line) => ({ ...line, sourcePosition: null, purchasePrice: null })),
  });
  if (state === "issued") await issue(writing, draft);
  return draft.id;
}

/** Those of the series' first invoice, since a later one that was issued late has more. */
async function daysToPay(sql: Sql, { repeatId }: LedgerDocument): Promise<number> {
  const { issueDate, dueDate } = await one<{ issueDate: IsoDate; dueDate: IsoDate }>(
    sql,
    `SELECT issue_date AS issueDate, due_date AS dueDate FROM documents
     WHERE repeat_id = ? AND state = 'issued' ORDER BY issue_date, id LIMIT 1`,
    [repeatId],
  );
  return daysBetween(issueDate, dueDate);
}
