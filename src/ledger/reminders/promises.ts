import { operation } from "../book";
import { addDays, checkDate, laterOf, type IsoDate } from "../dates/calendar";
import { refuse } from "../refusal";
import { loadOwed } from "./owed";

/**
 * Takes the place of an earlier promise. It is about what is overdue now, or else what falls due by its date,
 * so a later sale on credit does not break it.
 */
export const recordPromise = operation(
  async ({ sql, today }, { contactId, date }: { contactId: number; date: IsoDate }): Promise<void> => {
    if (checkDate(date) < today) refuse("dateInPast", { field: "date" });
    const { daysLate, oldestDueDate } = (await loadOwed(sql, today, contactId)) ?? refuse("nothingOwed");
    await sql.run("INSERT OR REPLACE INTO promises VALUES (?, ?, (SELECT max(id) FROM entries), ?)", [
      contactId,
      date,
      daysLate > 0 ? addDays(today, -1) : laterOf(date, oldestDueDate),
    ]);
  },
);

export const removePromise = operation(({ sql }, contactId: number): Promise<void> =>
  sql.run("DELETE FROM promises WHERE contact_id = ?", [contactId]),
);
