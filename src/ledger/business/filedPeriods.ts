import { first } from "@/database/sql";
import type { Writing } from "../book";
import type { IsoDate } from "../dates/calendar";
import { refuse } from "../refusal";

/** For whatever would change the VAT of that day. */
export async function checkNotFiled({ sql, business }: Writing, date: IsoDate): Promise<void> {
  if (date > business.filedUntil) return;
  const filed = await first(sql, "SELECT 1 FROM filed_periods WHERE ? BETWEEN first_day AND last_day", [
    date,
  ]);
  if (filed) refuse("periodFiled");
}
