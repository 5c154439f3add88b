import { dayOf, spanOf } from "@/database/upgrades/movementsBySpan";

const DAY = dayOf("m.date");
const SPAN = spanOf(DAY);

/** The index starts with the span of time, so each span is named, and costs one look-up until a LIMIT is reached. */
const inSpans = (productId: string, first: string, last: string): string =>
  `stock_movements m INDEXED BY stock_movements_by_span
   WHERE ${SPAN} IN (
     WITH RECURSIVE spans (span) AS (SELECT ${first} UNION ALL SELECT span + 1 FROM spans WHERE span < ${last})
     SELECT span FROM spans
   ) AND m.product_id = ${productId}`;

const ofLevels = (day: string, productId: string): string =>
  `(SELECT ${day} FROM stock_levels WHERE product_id = ${productId})`;

/** One product's movements as `m` from a date on, for after a FROM. Both are SQL. Add conditions with AND. */
export function movementsSince(productId: string, date: string): string {
  const latestSpan = `(SELECT max(${SPAN}) FROM stock_movements m)`;
  return `${inSpans(productId, spanOf(dayOf(date)), latestSpan)} AND ${DAY} >= ${dayOf(date)}`;
}

/** Likewise up to a date, to be read `NEWEST_FIRST`. */
export function movementsUpTo(productId: string, date: string = "'9999-12-31'"): string {
  const first = ofLevels("min(first_day)", productId);
  const last = ofLevels(`min(max(last_day), ${dayOf(date)})`, productId);
  return `${inSpans(productId, spanOf(first), spanOf(last))} AND ${DAY} <= ${dayOf(date)}`;
}

export const NEWEST_FIRST = `ORDER BY ${SPAN} DESC, ${DAY} DESC, m.id DESC`;

/** For `products p`. */
export const FIRST_MOVED_ON = ofLevels("date(min(first_day) * 86400, 'unixepoch')", "p.id");

/** The document of a movement `m` is a sale that stands. */
export const IS_OF_SALE =
  "(SELECT direction = 'sale' AND state = 'issued' FROM documents WHERE id = m.document_id)";
