import type { Business } from "../business/model";
import { addDays, daysBetween, isIsoDate, type IsoDate } from "../dates/calendar";

/** Travelling west puts the last record a day ahead, which mends itself. */
const DAYS_OF_TRAVEL = 1;
/** A wrong year, less the days that a shop may have been shut. */
const LONGEST_PAUSE = 300;
const LONGEST_GAP = 31;

/** Why the phone's date is in doubt: there are records after it, or it is far past the last one. */
export function clockDoubt(
  { lastRecordOn }: Pick<Business, "lastRecordOn">,
  today: IsoDate,
): "recordsAhead" | "longPause" | null {
  const since = daysBetween(lastRecordOn ?? today, today);
  if (since < -DAYS_OF_TRAVEL) return "recordsAhead";
  return since > LONGEST_PAUSE ? "longPause" : null;
}

export interface DayMove {
  from: IsoDate;
  to: IsoDate;
}

/**
 * When days that a wrong clock gave, in order, most likely were. Days of one spell keep their distance, and the
 * spell ends today, or where only its year was wrong on that day of this year.
 */
export function likelyMoves(days: readonly IsoDate[], today: IsoDate): DayMove[] {
  let [later, shift] = ["", 0];
  return [...days]
    .reverse()
    .map((day) => {
      if (!later || daysBetween(day, later) > LONGEST_GAP) {
        const thisYear = today.slice(0, 4) + day.slice(4);
        const isLately =
          isIsoDate(thisYear) && thisYear <= today && daysBetween(thisYear, today) <= LONGEST_GAP;
        shift = daysBetween(day, isLately ? thisYear : today);
      }
      later = day;
      return { from: day, to: addDays(day, shift) };
    })
    .reverse();
}
