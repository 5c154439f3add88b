import type { CountOrder, Writing } from "./book";
import type { IsoDate } from "./dates/calendar";
import { refuse } from "./refusal";

/** The first count on the day on which something happened, and the first after that day. */
export interface CountsAround {
  sameDay: number | null;
  later: number | null;
  /** What was counted, for the question. */
  name: string;
}

/** A count is the truth at its moment, so the first one after something that is entered late takes it up. */
export function countThatTakesUp({ sameDay, later, name }: CountsAround, order?: CountOrder): number | null {
  if (sameDay === null) return later;
  if (order === undefined) refuse("countedThatDay", { name });
  return order === "before" ? sameDay : later;
}

/** Goods and money that change hands with today's document come after any count, unless the owner says otherwise. */
export const happensNow = ({ today, countOrder, isCorrection }: Writing, date: IsoDate): boolean =>
  date === today && countOrder !== "before" && !isCorrection;
