import { insertRow } from "@/database/rows";
import { operation, query, type Reading } from "../book";
import type { IsoDate } from "../dates/calendar";
import type { Money } from "../money/units";
import { refuse } from "../refusal";
import { loadFollowUps } from "./followUps";
import type { Reminder } from "./model";
import { loadOwed } from "./owed";

type Asked = { contactId: number; amount: Money };

async function checkAsked({ sql, today }: Reading, { contactId, amount }: Asked): Promise<null> {
  const owed = (await loadOwed(sql, today, contactId)) ?? refuse("nothingOwed");
  return owed.amount === amount ? null : refuse("amountChanged");
}

/** Refuses unless the amount is what is owed at this moment, so a stale screen cannot chase money that is paid. */
export const checkReminder = query(checkAsked);

/** Refused like `checkReminder`. */
export const logReminder = operation(
  async (writing, reminder: Omit<Reminder, "id" | "date">): Promise<number> => {
    const { contactId, channel, tone, amount } = reminder;
    await checkAsked(writing, reminder);
    return insertRow(writing.sql, "reminders", {
      contact_id: contactId,
      date: writing.today,
      channel,
      tone,
      amount,
    });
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
