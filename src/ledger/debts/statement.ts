import { one, type Sql } from "@/database/sql";
import { query, type Reading } from "../book";
import type { Contact } from "../contacts/model";
import { loadContact } from "../contacts/operations";
import { addDays, AFTER_ALL_DATES, type IsoDate, type Period } from "../dates/calendar";
import { sumOf, type Money } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { BUCKET_SUMS, bucketEdges, type Bucket } from "./aging";
import { openAfterAllocating } from "./allocation";
import type { OneSide } from "./entries";
import {
  balanceBefore,
  HISTORY_ROWS,
  type HistoryCursor,
  type HistoryLine,
  type HistoryRow,
} from "./history";
import { loadOpenWithout } from "./open";

export interface StatementRequest extends OneSide {
  /** Null is all time. */
  period: Period | null;
}

export interface StatementSummary extends OneSide {
  contact: Contact;
  period: Period;
  opening: Money;
  lineCount: number;
  closing: Money;
  /** Of what was open on the period's last day, so with `held` taken off it adds up to a closing balance above zero. */
  aging: Record<Bucket, Money>;
  unpaid: Money;
  /** The deposits that were waiting for their jobs on that day. */
  held: Money;
  /** That day, or today if it is later, since nothing is late before its day. */
  agedOn: IsoDate;
}

export interface Statement extends StatementSummary {
  lines: HistoryLine[];
}

/** A period that ends after today ends today, or with an entry from before the clock was set back. */
async function loadSummary(
  { sql, today }: Reading,
  { contactId, side, period }: StatementRequest,
): Promise<StatementSummary> {
  const of = { contactId, side };
  const contact = await loadContact(sql, contactId);
  const entries = "entries WHERE contact_id = $contactId AND side = $side AND NOT voided";
  const { lastDay } = await one<{ lastDay: IsoDate }>(
    sql,
    `SELECT coalesce(max(date), $today) AS lastDay FROM ${entries} AND date > $today`,
    { ...of, today },
  );
  const to = period && period.to < lastDay ? period.to : lastDay;
  const agedOn = to < today ? to : today;
  const { firstDay, lineCount, change } = await one<{ firstDay: IsoDate; lineCount: number; change: Money }>(
    sql,
    `SELECT coalesce(min(date), $to) AS firstDay, count(*) AS lineCount, coalesce(sum(amount), 0) AS change
     FROM ${entries} AND date BETWEEN $from AND $to`,
    { ...of, from: period?.from ?? "", to },
  );
  const closing = await balanceBefore(sql, of, addDays(to, 1));
  return {
    ...of,
    contact,
    period: { from: period && period.from <= to ? period.from : firstDay, to },
    opening: closing - change,
    lineCount,
    closing,
    ...(await openOn(sql, of, to, agedOn)),
    agedOn,
  };
}

type LineListing = StatementRequest & { after?: HistoryCursor };

/** Oldest first, without what was voided. */
async function loadLines(sql: Sql, listing: LineListing, limit: number = -1): Promise<HistoryLine[]> {
  const { contactId, side, period } = listing;
  const from = period?.from ?? "";
  const { date, id, ...start } = listing.after ?? {
    date: from,
    id: 0,
    balance: await balanceBefore(sql, listing, from),
  };
  const rows = await sql.all<HistoryRow>(
    `${HISTORY_ROWS} AND (e.date, e.id) > ($date, $id) AND e.date <= $to AND NOT e.voided
     ORDER BY e.date, e.id LIMIT ${limit}`,
    { contactId, side, date, id, to: period?.to ?? AFTER_ALL_DATES },
  );
  let { balance } = start;
  return rows.map((row) => ({ ...row, balance: (balance += row.amount) }));
}

/** The screen shows these two. */
export const statementSummary = query(loadSummary);

export const statementLines = query(
  async ({ sql }, listing: LineListing): Promise<Page<HistoryLine, HistoryCursor>> =>
    pageOf(await loadLines(sql, listing, PAGE_SIZE), ({ date, id, balance }) => ({ date, id, balance })),
);

/** All of it, to be shared. */
export const statementOf = query(async (reading, request: StatementRequest): Promise<Statement> => ({
  ...(await loadSummary(reading, request)),
  lines: await loadLines(reading.sql, request),
}));

async function openOn(
  sql: Sql,
  of: OneSide,
  date: IsoDate,
  agedOn: IsoDate,
): Promise<Pick<StatementSummary, "aging" | "unpaid" | "held">> {
  const openThen = await loadOpenWithout(sql, date, of, {
    where: "contact_id = $contactId AND side = $side AND date > $today",
    params: {},
  });
  // A credit that has since gone to a later debt was still free on that day.
  const entries = openAfterAllocating(openThen, []);
  const debts = entries.filter(({ open }) => open > 0);
  const aging = await one<Record<Bucket, Money>>(
    sql,
    `SELECT ${BUCKET_SUMS} FROM (SELECT value ->> 0 AS due_date, value ->> 1 AS open FROM json_each($debts))`,
    { ...bucketEdges(agedOn), debts: JSON.stringify(debts.map(({ dueDate, open }) => [dueDate, open])) },
  );
  return {
    aging,
    unpaid: sumOf(debts, ({ open }) => open),
    held: sumOf(entries, ({ open, held }) => (held ? -open : 0)),
  };
}
