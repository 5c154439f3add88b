/** One page of a list that is paged by key. Pass `next` as the following call's `after`. */
export interface Page<Row, Cursor> {
  rows: Row[];
  next: Cursor | null;
}

export const PAGE_SIZE = 30;

export function pageOf<Row, Cursor>(rows: Row[], cursorOf: (last: Row) => Cursor): Page<Row, Cursor> {
  const last = rows[PAGE_SIZE - 1];
  return { rows, next: last === undefined ? null : cursorOf(last) };
}
