import type { Sql } from "@/database/sql";
import { fold } from "../text/search";
import { numberOf, type Sequence } from "./numbers";

/** What typed text can mean as a document's number, in forms that an index can find. */
export interface NumberMatches {
  /** "42", "inv 42" and "2026-42" all mean INV-2026-0042, among others. */
  whole: string[];
  /** The start of a number, such as "INV-2026-00". */
  start: string | null;
  /** The sequences whose every number starts with it, such as "INV-20". */
  sequences: Sequence[];
}

const NUMBER_PARTS = /^(?:([A-Z]{3})-?)?(?:(\d{4})-)?0*(\d*)$/;

export async function matchNumbers(sql: Sql, text: string): Promise<NumberMatches> {
  const typed = fold(text)
    .toUpperCase()
    .replace(/^#/, "")
    .replace(/[\s/-]+/g, "-");
  const parts = NUMBER_PARTS.exec(typed);
  if (!parts) return { whole: [], start: null, sequences: [] };

  const [, prefix, year, place] = parts;
  const known = await sql.all<Sequence>(
    `SELECT prefix, year FROM number_sequences
     WHERE prefix = coalesce($prefix, prefix) AND year = coalesce($year, year) ORDER BY year`,
    { prefix: prefix ?? null, year: year ?? null },
  );
  const sequences = prefix ? known.filter((each) => `${prefix}-${each.year}-`.startsWith(typed)) : [];
  return {
    whole: place ? known.map((sequence) => numberOf(sequence, place)) : [],
    start: prefix && year && sequences.length === 0 ? typed : null,
    sequences,
  };
}
