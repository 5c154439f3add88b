import { updateRow } from "@/database/rows";
import { first, type Sql } from "@/database/sql";
import { recomputeTotals } from "../audit/runningTotals";
import { operation, query } from "../book";
import { checkNotFiled } from "../business/filedPeriods";
import { addDays, daysBetween, postingDate, type IsoDate } from "../dates/calendar";
import { dateAfter } from "../documents/repeatDates";
import { REPEAT, type Repeat } from "../documents/repeats";
import { refuse } from "../refusal";
import type { DayMove } from "./clock";

/** With more, it is today that is wrong, and moving them would spoil good books. */
export const MOST_DAYS_AHEAD = 45;

/** Every date in history that says when something happened, with any date that was counted from it. */
const DATES: readonly (readonly [table: string, date: string, following?: string])[] = [
  ["documents", "issue_date", "due_date"],
  ["documents", "goods_date"],
  ["entries", "date", "due_date"],
  ["payments", "date"],
  ["account_counts", "date"],
  ["stock_batches", "date"],
  ["stock_movements", "date"],
  ["stock_counts", "date"],
  ["open_counts", "date"],
  ["reminders", "date"],
  ["bulk_changes", "date"],
];

async function loadDaysAhead(sql: Sql, today: IsoDate): Promise<IsoDate[]> {
  // A draft may rightly be dated ahead.
  const selects = DATES.map(
    ([table, date]) =>
      `SELECT ${date} AS day FROM ${table} WHERE ${date} > $today ${table === "documents" ? "AND state <> 'draft'" : ""}`,
  );
  const rows = await sql.all<{ day: IsoDate }>(`${selects.join(" UNION ")} ORDER BY day`, { today });
  return rows.map(({ day }) => day);
}

/** The days after today on which something is recorded, in order. */
export const daysAhead = query(({ sql, today }): Promise<IsoDate[]> => loadDaysAhead(sql, today));

/** More than months differ in length, and less than a week. */
const DAYS_OF_DRIFT = 4;

/** A repeat that counts its dates from a misdated invoice would wait for the wrong clock's year. */
async function moveRepeats(sql: Sql, moves: readonly DayMove[]): Promise<void> {
  const begun = await sql.all<{ repeat: string }>(
    `SELECT ${REPEAT} AS repeat FROM repeats r
     WHERE first_date = (SELECT min(issue_date) FROM documents WHERE repeat_id = r.id)`,
  );
  for (const { repeat } of begun) {
    const { id, every, firstDate, lastDate, nextDate, doneEarly } = JSON.parse(repeat) as Repeat;
    const to = moves.find(({ from }) => from === firstDate)?.to;
    if (!to) continue;
    const days = daysBetween(firstDate, to);
    const turnOf = (date: IsoDate): IsoDate =>
      dateAfter({ every, firstDate: to }, addDays(date, days - DAYS_OF_DRIFT));
    await updateRow(sql, "repeats", id, "first_date, last_date, next_date, done_early", [
      to,
      lastDate && addDays(lastDate, days),
      turnOf(nextDate),
      JSON.stringify(doneEarly.map(turnOf)),
    ]);
  }
}

/**
 * Moves all that a wrong clock dated after today to the days on which it happened. Documents keep their numbers, and
 * no balance changes, so no count takes anything up.
 */
export const mendDates = operation(
  async (writing, { moves }: { moves: readonly DayMove[] }): Promise<void> => {
    const { sql, today } = writing;
    const ahead = await loadDaysAhead(sql, today);
    if (ahead.length > MOST_DAYS_AHEAD) refuse("tooManyDaysAhead");
    for (const { from, to } of moves) {
      if (!ahead.includes(from)) refuse("notFound");
      for (const day of [from, postingDate(to, today)]) await checkNotFiled(writing, day);
    }
    await moveRepeats(sql, moves);
    for (const [table, date, following] of DATES) {
      const shifted = `, ${following} = date(${following}, (julianday(move.value ->> 'to') - julianday(${date})) || ' days')`;
      await sql.run(
        `UPDATE ${table} SET ${date} = move.value ->> 'to' ${following ? shifted : ""}
       FROM json_each($moves) move WHERE ${date} > $today AND ${date} = move.value ->> 'from'`,
        { today, moves: JSON.stringify(moves) },
      );
    }
    const early = await first(
      sql,
      `SELECT 1 FROM documents d JOIN documents invoice ON invoice.id = d.source_id
     WHERE d.type = 'return' AND d.issue_date < invoice.issue_date`,
    );
    if (early) refuse("returnBeforeInvoice");
    await recomputeTotals(sql);
  },
);
