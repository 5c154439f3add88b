import type { CountOrder } from "./book";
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
