import {
  addDays,
  addMonths,
  endOfMonth,
  startOfMonth,
  type IsoDate,
  type Period,
} from "@/ledger/dates/calendar";

export const PERIOD_NAMES = ["thisMonth", "lastMonth", "last90Days", "thisYear", "lastYear"] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

/** A period that is still running ends today. */
export function namedPeriod(name: PeriodName, today: IsoDate): Period {
  const year = Number(today.slice(0, 4));
  const monthAgo = addMonths(today, -1);
  switch (name) {
    case "thisMonth":
      return { from: startOfMonth(today), to: today };
    case "lastMonth":
      return { from: startOfMonth(monthAgo), to: endOfMonth(monthAgo) };
    case "last90Days":
      return { from: addDays(today, -89), to: today };
    case "thisYear":
      return { from: `${year}-01-01`, to: today };
    case "lastYear":
      return { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` };
  }
}
