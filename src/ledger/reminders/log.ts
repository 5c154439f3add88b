import { insertRow } from "@/database/rows";
import { operation, query } from "../book";
import type { IsoDate } from "../dates/calendar";
import { refuse } from "../refusal";
import { loadFollowUps } from "./followUps";
import type { Reminder } from "./model";
import { loadOwed } from "./owed";

/** Refused unless the amount is what is owed at this moment, so a stale screen cannot chase money that is paid. */
export const logReminder = operation(
  async ({ sql, today }, reminder: Omit<Reminder, "id" | "date">): Promise<number> => {
    const { contactId, channel, tone, amount } = reminder;
    const owed = (await loadOwed(sql, today, contactId)) ?? refuse("nothingOwed");
    if (owed.amount !== amount) refuse("amountChanged");
    return insertRow(sql, "reminders", { contact_id: contactId, date: today, channel, tone, amount });
  },
);

/** For a reminder that was not sent after all. */
export const withdrawReminder = operation(({ sql }, id: number): Promise<void> =>
  sql.run("DELETE FROM reminders WHERE id = ?", [id]),
);

interface ReminderHistory {
  reminders: Reminder[];
  hasMore: boolean;
  promisedFor: IsoDate | null;
}

/** A customer's latest `limit` reminders, newest first, and their promise to pay. */
export const reminderHistory = query(
  async ({ sql }, { contactId, limit }: { contactId: number; limit: number }): Promise<ReminderHistory> => {
    const found = await sql.all<Reminder>(
      `SELECT id, contact_id AS contactId, date, channel, tone, amount FROM reminders
       WHERE contact_id = ? ORDER BY date DESC, id DESC LIMIT ?`,
      [contactId, limit + 1],
    );
    const [{ promisedFor = null } = {}] = await loadFollowUps(sql, contactId);
    return { reminders: found.slice(0, limit), hasMore: found.length > limit, promisedFor };
  },
);
