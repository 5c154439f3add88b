import { first } from "@/database/sql";
import { operation, query, type Writing } from "../book";
import { checkDate, type IsoDate, type Period } from "../dates/calendar";
import { refuse } from "../refusal";

export interface FiledPeriod extends Period {
  filedOn: IsoDate;
}

async function touchesFiled({ sql }: Writing, { from, to }: Period): Promise<boolean> {
  const found = await first(sql, "SELECT 1 FROM filed_periods WHERE first_day <= ? AND last_day >= ?", [
    to,
    from,
  ]);
  return found !== undefined;
}

/** For whatever would change the VAT of that day. */
export async function checkNotFiled(writing: Writing, date: IsoDate): Promise<void> {
  if (date <= writing.business.filedUntil && (await touchesFiled(writing, { from: date, to: date })))
    refuse("periodFiled");
}

/** Latest first. */
export const filedPeriods = query(({ sql }): Promise<FiledPeriod[]> =>
  sql.all(
    `SELECT first_day AS "from", last_day AS "to", filed_on AS filedOn FROM filed_periods ORDER BY 1 DESC`,
  ),
);

/** Today always stays open, so that the shop can sell and a mistake can be put right. */
export const markAsFiled = operation(async (writing, period: Period): Promise<void> => {
  const [from, to] = [checkDate(period.from, "from"), checkDate(period.to, "to")];
  if (from > to) refuse("dateInvalid", { field: "to" });
  if (to >= writing.today) refuse("periodNotEnded");
  if (await touchesFiled(writing, period)) refuse("periodOverlaps");
  await writing.sql.run("INSERT INTO filed_periods VALUES (?, ?, ?)", [from, to, writing.today]);
});

export const reopenPeriod = operation(async ({ sql }, firstDay: IsoDate): Promise<void> => {
  if (!(await first(sql, "DELETE FROM filed_periods WHERE first_day = ? RETURNING 1", [firstDay])))
    refuse("notFound");
});
