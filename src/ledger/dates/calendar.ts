import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";
import { refuse } from "../refusal";

dayjs.extend(utc);

/** A local calendar date, "2026-01-05". It sorts as text. */
export type IsoDate = string;
/** "2026-01". */
export type IsoMonth = string;
/** Both ends are included. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
}

export const AFTER_ALL_DATES = "9999";

const ISO = "YYYY-MM-DD";

export const localDateOf = (instant: Date): IsoDate => dayjs(instant).format(ISO);
/** An instant on that local date, for a date picker. No clock change skips noon. */
export const localNoonOf = (date: IsoDate): Date => dayjs(`${date}T12:00`).toDate();

// The arithmetic is done in UTC, where no day has 23 or 25 hours.
export const addDays = (date: IsoDate, days: number): IsoDate => dayjs.utc(date).add(days, "day").format(ISO);
export const addMonths = (date: IsoDate, months: number): IsoDate =>
  dayjs.utc(date).add(months, "month").format(ISO);
export const daysBetween = (from: IsoDate, to: IsoDate): number => dayjs.utc(to).diff(dayjs.utc(from), "day");
export const monthOf = (date: IsoDate): IsoMonth => date.slice(0, 7);
export const startOfMonth = (date: IsoDate): IsoDate => `${monthOf(date)}-01`;
export const endOfMonth = (date: IsoDate): IsoDate => dayjs.utc(date).endOf("month").format(ISO);

export function isIsoDate(text: string): boolean {
  return /^[12]\d{3}-\d\d-\d\d$/.test(text) && dayjs.utc(text).format(ISO) === text;
}

export function checkDate(date: IsoDate, field: string = "date"): IsoDate {
  return isIsoDate(date) ? date : refuse("dateInvalid", { field });
}

/** The date on which something is issued, paid or moved: today unless given, and never later. */
export function postingDate(date: IsoDate | undefined, today: IsoDate): IsoDate {
  if (date === undefined || date === today) return today;
  return checkDate(date) > today ? refuse("dateInFuture", { field: "date" }) : date;
}

export function checkDueDate(dueDate: IsoDate, issueDate: IsoDate): IsoDate {
  return checkDate(dueDate, "dueDate") < issueDate ? refuse("dueBeforeIssue", { field: "dueDate" }) : dueDate;
}

/** With the phone's clock set back, today can be earlier than the record that is being put right. */
export const laterOf = (one: IsoDate, other: IsoDate): IsoDate => (one > other ? one : other);
