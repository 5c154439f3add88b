import { addDays, addMonths, daysBetween, type IsoDate } from "../dates/calendar";

export const INTERVALS = ["week", "month", "quarter", "year"] as const;
export type Interval = (typeof INTERVALS)[number];

export interface Rhythm {
  every: Interval;
  /** Every date is counted from this one, so that the 31st comes back after a short month. */
  firstDate: IsoDate;
}

const MONTHS = { month: 1, quarter: 3, year: 12 };

const dateOfTurn = ({ every, firstDate }: Rhythm, turn: number): IsoDate =>
  every === "week" ? addDays(firstDate, 7 * turn) : addMonths(firstDate, MONTHS[every] * turn);

/** The first of a rhythm's dates that is after `date`. */
export function dateAfter(rhythm: Rhythm, date: IsoDate): IsoDate {
  const longest = rhythm.every === "week" ? 7 : 31 * MONTHS[rhythm.every];
  let turn = Math.max(0, Math.floor(daysBetween(rhythm.firstDate, date) / longest));
  while (dateOfTurn(rhythm, turn) <= date) turn++;
  return dateOfTurn(rhythm, turn);
}

/** Where an invoice that is repeated from today on goes next: days that have already passed are not billed. */
export function firstRepeatOf(issueDate: IsoDate, every: Interval, today: IsoDate): IsoDate {
  return dateAfter({ every, firstDate: issueDate }, issueDate < today ? addDays(today, -1) : issueDate);
}
