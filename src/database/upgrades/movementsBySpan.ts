/** Days since 1970, which take a fifth of the room of a date. */
export const dayOf = (date: string): string => `(unixepoch(${date}) / 86400)`;

/** Time is cut into numbered spans of 32 days. */
export const spanOf = (date: string): string => `(${dayOf(date)} >> 5)`;

/** With the span first, sales write into the same few hundred pages of the index, however many years it holds. */
export const MOVEMENTS_BY_SPAN = `
DROP INDEX stock_movements_by_product;
CREATE INDEX stock_movements_by_span ON stock_movements (${spanOf("date")}, product_id, ${dayOf("date")});
`;
