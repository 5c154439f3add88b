import { dayOf, spanOf } from "@/database/upgrades/movementsBySpan";

const SPAN = spanOf("m.date");
const DAY = dayOf("m.date");

/** SQL for the first and the last date. It may name parameters, but no table. */
interface Dates {
  from?: string;
  to?: string;
}

/**
 * One product's movements as `m`, for after a FROM. Add conditions with AND. Their index starts with the span of
 * time, so each span is named, and costs one look-up until a LIMIT is reached.
 */
export function movementsOfProduct(productId: string, { from, to }: Dates = {}): string {
  const spanAt = (end: "min" | "max"): string => `(SELECT ${end}(${SPAN}) FROM stock_movements m)`;
  const first = from ? spanOf(from) : spanAt("min");
  const last = to ? `min(${spanOf(to)}, ${spanAt("max")})` : spanAt("max");
  return `stock_movements m INDEXED BY stock_movements_by_span
    WHERE ${SPAN} IN (
      WITH RECURSIVE spans (span) AS (SELECT ${first} UNION ALL SELECT span + 1 FROM spans WHERE span < ${last})
      SELECT span FROM spans
    ) AND m.product_id = ${productId}
    ${from ? `AND ${DAY} >= ${dayOf(from)}` : ""} ${to ? `AND ${DAY} <= ${dayOf(to)}` : ""}`;
}

/** The two orders that the index has. */
export const OLDEST_FIRST = `ORDER BY ${SPAN}, ${DAY}, m.id`;
export const NEWEST_FIRST = `ORDER BY ${SPAN} DESC, ${DAY} DESC, m.id DESC`;

/** The document of a movement `m` is a sale that stands. */
export const IS_OF_SALE =
  "(SELECT direction = 'sale' AND state = 'issued' FROM documents WHERE id = m.document_id)";
