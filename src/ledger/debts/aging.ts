import { query } from "../book";
import { BASE_CURRENCY } from "../business/model";
import type { Side } from "../contacts/model";
import { addDays, type IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";

export const BUCKETS = ["notDue", "upTo30", "upTo60", "over60"] as const;
export type Bucket = (typeof BUCKETS)[number];

/** Which due dates fall in each bucket, as SQL conditions that take `bucketEdges`. */
export const IN_BUCKET: Record<Bucket, string> = {
  notDue: "due_date >= $today",
  upTo30: "due_date < $today AND due_date >= $ago30",
  upTo60: "due_date < $ago30 AND due_date >= $ago60",
  over60: "due_date < $ago60",
};

export const bucketEdges = (today: IsoDate): Record<"today" | "ago30" | "ago60", IsoDate> => ({
  today,
  ago30: addDays(today, -30),
  ago60: addDays(today, -60),
});

/** One column for each bucket, summing the open debts of a group. */
export const BUCKET_SUMS = BUCKETS.map(
  (bucket) => `coalesce(sum(open) FILTER (WHERE ${IN_BUCKET[bucket]}), 0) AS ${bucket}`,
).join(", ");

const BY_CURRENCY = `GROUP BY currency ORDER BY currency <> ${BASE_CURRENCY}, currency`;

export interface Aging extends Record<Bucket, Money> {
  currency: Currency;
}

export const agingTotals = query(({ sql, today }, side: Side): Promise<Aging[]> =>
  sql.all(`SELECT currency, ${BUCKET_SUMS} FROM entries WHERE side = $side AND open > 0 ${BY_CURRENCY}`, {
    side,
    ...bucketEdges(today),
  }),
);

export interface OpenTotal {
  currency: Currency;
  open: Money;
  overdue: Money;
  /** A count of debts, not of contacts. */
  overdueCount: number;
}

/** Selects the `OpenTotal`s of a side, which is SQL, as of `$today`. */
export const openTotalsOn = (side: string): string =>
  `SELECT currency, sum(open) AS open, coalesce(sum(open) FILTER (WHERE due_date < $today), 0) AS overdue,
     count(*) FILTER (WHERE due_date < $today) AS overdueCount
   FROM entries WHERE side = ${side} AND open > 0 ${BY_CURRENCY}`;

export const overdueOf = ({ upTo30, upTo60, over60 }: Record<Bucket, Money>): Money =>
  upTo30 + upTo60 + over60;

export const openTotalsOf = query(({ sql, today }, side: Side): Promise<OpenTotal[]> =>
  sql.all(openTotalsOn("$side"), { side, today }),
);
