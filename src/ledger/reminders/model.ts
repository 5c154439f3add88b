import type { IsoDate } from "../dates/calendar";
import type { Money } from "../money/units";

export type Channel = "whatsapp" | "sms" | "copy" | "picture";

export const OVERDUE_TONES = ["friendly", "firm", "final"] as const;
/** Someone who is not late has one wording, which never says "overdue". */
export type ReminderTone = (typeof OVERDUE_TONES)[number] | "notDue";

export interface Reminder {
  id: number;
  contactId: number;
  date: IsoDate;
  channel: Channel;
  tone: ReminderTone;
  /** What it asked for, in the contact's currency. */
  amount: Money;
}

interface Lateness {
  daysLate: number;
  /** On how many earlier days they were reminded since the oldest debt fell due. */
  timesReminded: number;
  brokePromise: boolean;
}

/** However late a debt is, the first word about it is never the final one. */
export function suggestTone({ daysLate, timesReminded, brokePromise }: Lateness): ReminderTone {
  if (daysLate <= 0) return "notDue";
  const chances = timesReminded + Number(brokePromise);
  if ((daysLate > 60 && chances >= 1) || (daysLate > 30 && chances >= 2)) return "final";
  return daysLate > 30 || chances >= 1 ? "firm" : "friendly";
}
