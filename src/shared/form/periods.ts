import type { Preference } from "@/ledger/business/preferences";
import {
  addDays,
  addMonths,
  endOfMonth,
  startOfMonth,
  type IsoDate,
  type Period,
} from "@/ledger/dates/calendar";

/** The month, from 1, with which the financial year and so its quarters begin. */
export const YEAR_STARTS_IN: Preference<number> = { name: "yearStartsIn", unset: 1 };

/** The periods that follow one another: how many months each has, and how many of them back it lies. */
const STEPPED = {
  thisMonth: { months: 1, back: 0 },
  lastMonth: { months: 1, back: 1 },
  thisQuarter: { months: 3, back: 0 },
  lastQuarter: { months: 3, back: 1 },
  thisYear: { months: 12, back: 0 },
  lastYear: { months: 12, back: 1 },
} as const;

export type PeriodName = keyof typeof STEPPED | "last90Days" | "last12Months";
export const PERIOD_NAMES = [...Object.keys(STEPPED), "last90Days", "last12Months"] as readonly PeriodName[];

const monthNumber = (date: IsoDate): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** It ends on `lastDay` while it is still running. */
function monthsFrom(from: IsoDate, months: number, today: IsoDate, lastDay: IsoDate): Period {
  const to = addDays(addMonths(from, months), -1);
  return { from, to: to >= today ? lastDay : to };
}

export function namedPeriod(
  name: PeriodName,
  today: IsoDate,
  yearStartsIn: number = 1,
  lastDay: IsoDate = today,
): Period {
  if (name === "last90Days") return { from: addDays(today, -89), to: lastDay };
  if (name === "last12Months") return { from: addMonths(startOfMonth(today), -11), to: lastDay };
  const { months, back } = STEPPED[name];
  const past = (monthNumber(today) - yearStartsIn) % months;
  return monthsFrom(addMonths(startOfMonth(today), -past - back * months), months, today, lastDay);
}

/** How many months a step from this period takes. Null for one that is not made of whole months. */
export function monthsIn({ from, to }: Period, name?: PeriodName): number | null {
  if (name === "last12Months") return 12;
  if (name && name !== "last90Days") return STEPPED[name].months;
  return from === startOfMonth(from) && to === endOfMonth(to)
    ? monthNumber(to) - monthNumber(from) + 1
    : null;
}

/** The period that many months on, or back when they are below zero. Null for one that has not begun. */
export function periodAfter(
  { from }: Period,
  months: number,
  today: IsoDate,
  lastDay: IsoDate,
): Period | null {
  const next = addMonths(from, months);
  return next > today ? null : monthsFrom(next, Math.abs(months), today, lastDay);
}
