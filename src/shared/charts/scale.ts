import { addDays, daysBetween, type IsoDate } from "@/ledger/dates/calendar";

export interface DatedValue {
  date: IsoDate;
  value: number;
}

const SECTIONS = 3;
export const MOST_POINTS = 92;

/** A chart's grid, which always takes in zero. Values are drawn in steps, so their size never matters. */
export interface Scale {
  step: number;
  above: number;
  below: number;
}

export function scaleOf(values: readonly number[]): Scale {
  const top = values.reduce((most, value) => Math.max(most, value), 0);
  const depth = values.reduce((most, value) => Math.max(most, -value), 0);
  const tallest = Math.max(top, depth) || 1;
  const sectionsFor = (size: number): number => Math.ceil((size / tallest) * SECTIONS);
  return { step: tallest / SECTIONS, above: Math.max(1, sectionsFor(top)), below: sectionsFor(depth) };
}

/** The share of a line's rise that is left clear beneath its lowest point. */
const FOOTROOM = 0.12;

/** Where a line's grid starts. Just under its lowest value, so that a change shows however large the level is. */
export function floorOf(values: readonly number[]): number {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return low === high ? 0 : Math.max(0, low - (high - low) * FOOTROOM);
}

/**
 * Spreads a level such as a balance over evenly spaced days, from its first date to its last.
 * `points` are in order of date, and each value holds until the next.
 */
export function evenPoints(points: readonly DatedValue[]): DatedValue[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return [];
  const days = daysBetween(first.date, last.date);
  const gaps = Math.max(1, Math.min(days, MOST_POINTS - 1));
  let [held, next] = [first, 0];
  return Array.from({ length: gaps + 1 }, (_, at) => {
    const date = addDays(first.date, Math.round((at * days) / gaps));
    for (let point = points[next]; point && point.date <= date; point = points[++next]) held = point;
    return { date, value: held.value };
  });
}
