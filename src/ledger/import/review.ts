import type { Currency } from "../money/currency";
import type { Existing } from "./existing";
import type { LeftOutRow, PreviewRow, ReadRow } from "./model";
import { planOf, type Aspect, type Change, type PlannedItem } from "./plan";
import type { Work } from "./work";

/** A row that the book has already. */
export interface MetRow extends ReadRow {
  record: Existing;
  isLoose: boolean;
  changes: Change[];
}

/** A file's rows, held against the book. */
export interface Review {
  /** What the import is given. */
  items: PlannedItem[];
  leftOut: LeftOutRow[];
  fresh: ReadRow[];
  met: MetRow[];
  /** In how many rows each aspect differs. */
  differing: Record<Aspect, number>;
}

/** `others` are the numbers of the rows that the owner has said are not the record of the same name. */
export function* reviewOf(
  rows: readonly PreviewRow[],
  book: readonly Existing[],
  baseCurrency: Currency,
  others: readonly number[] = [],
): Work<Review> {
  const items = rows.flatMap(({ row, item }) =>
    !item ? [] : others.includes(row) ? { ...item, isAnother: true } : item,
  );
  const steps = (yield* planOf(items, book, baseCurrency)).values();
  const differing = { prices: 0, stock: 0, balances: 0, details: 0 };
  const review: Review = { items, leftOut: [], fresh: [], met: [], differing };
  for (const row of rows) {
    yield;
    if (row.problem) {
      review.leftOut.push(row);
      continue;
    }
    const step = steps.next().value;
    if (step?.does === "nothing")
      review.leftOut.push({ row: row.row, name: row.item.name, problem: step.problem });
    else if (step?.does !== "meet") review.fresh.push(row);
    else {
      review.met.push({ ...row, ...step });
      for (const aspect of new Set(step.changes.map((change) => change.aspect))) differing[aspect]++;
    }
  }
  return review;
}
