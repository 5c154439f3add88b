import type { Book, Query } from "@/ledger/book";
import type { Page } from "@/ledger/paging";

/** Reads a paged query to its end. */
export async function allRows<Input, Row, Cursor>(
  book: Book,
  query: Query<Input, Page<Row, Cursor>>,
  input: NoInfer<Input>,
) {
  const rows: Row[] = [];
  for (let after: Cursor | null | undefined; after !== null;) {
    const page = await query(book, { ...input, after });
    rows.push(...page.rows);
    after = page.next;
  }
  return rows;
}
