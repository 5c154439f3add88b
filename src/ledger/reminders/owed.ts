import { one, type Sql } from "@/database/sql";
import { query } from "../book";
import type { Contact } from "../contacts/model";
import { loadContact } from "../contacts/operations";
import type { IsoDate } from "../dates/calendar";
import { heldOn } from "../debts/entries";
import { loadOpenDebts, type OpenDebt } from "../debts/open";
import type { Money } from "../money/units";
import { loadFollowUps, promiseState } from "./followUps";
import { suggestTone, type ReminderTone } from "./model";

export interface Owed {
  /** A reminder asks for what is overdue, or for the whole balance when nothing is. */
  amount: Money;
  /** All open debts. A held deposit pays none of them, so it is not taken off. */
  balance: Money;
  oldestDueDate: IsoDate;
  /** The oldest due date's, and 0 or less when nothing is overdue. */
  daysLate: number;
  /** Oldest first. */
  debts: OpenDebt[];
}

const openOf = (debts: OpenDebt[]): Money => debts.reduce((sum, { open }) => sum + open, 0);

/** Null when the customer owes nothing. */
export async function loadOwed(sql: Sql, today: IsoDate, contactId: number): Promise<Owed | null> {
  const debts = await loadOpenDebts(sql, today, { contactId, side: "sale" });
  if (debts.length === 0) return null;
  const balance = openOf(debts);
  const overdue = openOf(debts.filter(({ daysLate }) => daysLate > 0));
  const { dueDate, daysLate } = debts.reduce((oldest, debt) =>
    debt.dueDate < oldest.dueDate ? debt : oldest,
  );
  return { amount: overdue > 0 ? overdue : balance, balance, oldestDueDate: dueDate, daysLate, debts };
}

export interface ReminderFacts extends Owed {
  contact: Contact;
  held: Money;
  remindedOn: IsoDate | null;
  promisedFor: IsoDate | null;
  suggestedTone: ReminderTone;
}

export async function loadReminderFacts(
  sql: Sql,
  today: IsoDate,
  contactId: number,
): Promise<ReminderFacts | null> {
  const contact = await loadContact(sql, contactId);
  const owed = await loadOwed(sql, today, contactId);
  if (!owed) return null;
  const [{ remindedOn = null, promisedFor = null } = {}] = await loadFollowUps(sql, contactId);
  // Today's are left out, so that sending the same reminder another way does not harden it.
  const { timesReminded, held } = await one<{ timesReminded: number; held: Money }>(
    sql,
    `SELECT count(DISTINCT date) AS timesReminded, ${heldOn("$contactId", "'sale'")} AS held
     FROM reminders WHERE contact_id = $contactId AND date > $since AND date < $today`,
    { contactId, since: owed.oldestDueDate, today },
  );
  const brokePromise = promiseState(promisedFor, today) === "broken";
  const suggestedTone = suggestTone({ daysLate: owed.daysLate, timesReminded, brokePromise });
  return { ...owed, contact, held, remindedOn, promisedFor, suggestedTone };
}

/** All that a reminder to this customer states. Null when they owe nothing. */
export const reminderFacts = query(({ sql, today }, contactId: number): Promise<ReminderFacts | null> =>
  loadReminderFacts(sql, today, contactId),
);
