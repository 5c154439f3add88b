import { fold } from "../text/search";
import { FIELDS, type ColumnMatch, type Field, type ImportKind } from "./model";

/** "name" is headed differently in each kind of file, "total" names a row of sums, and "baseCurrency" is its code. */
export type Term = Field | "productName" | "contactName" | "total" | "baseCurrency";

/** For each term, the keys of its headings with their rank. The lower rank is the surer heading. */
export type Vocabulary = ReadonlyMap<Term, ReadonlyMap<string, number>>;

/** How far down a file the headings are looked for. */
export const HEADING_ROWS = 30;
const LONGEST_HEADING = 120;

const BRACKETED = /\([^)]*\)|\[[^\]]*\]/g;
const PUNCTUATION = /[\s!-/:-@[-`{-~’€£\u200b-\u200f\ufeff]/g;

const keyOf = (heading: string): string => fold(heading).replace(PUNCTUATION, "");

/** Each language gives, for each term, its headings between commas, surest first. */
export function vocabularyOf(languages: readonly Partial<Record<Term, string>>[]): Vocabulary {
  const vocabulary = new Map<Term, Map<string, number>>();
  for (const [term, headings] of languages.flatMap(
    (language) => Object.entries(language) as [Term, string][],
  )) {
    const ranks = vocabulary.get(term) ?? new Map<string, number>();
    vocabulary.set(term, ranks);
    for (const [rank, key] of headings
      .split(/[,،，、]/)
      .map(keyOf)
      .entries())
      if (key && !ranks.has(key)) ranks.set(key, rank);
  }
  return vocabulary;
}

const SUMMED: Term[] = ["balance", "due", "stock"];

/** "Total", alone or with what it sums, as in "Total due". "Total Energies" is a name. */
export function namesATotal(name: string, vocabulary: Vocabulary): boolean {
  if (name.length > 40) return false;
  const means = (term: Term, text: string): boolean => vocabulary.get(term)?.has(text) === true;
  const key = keyOf(name);
  for (const total of vocabulary.get("total")?.keys() ?? []) {
    if (!key.startsWith(total) && !key.endsWith(total)) continue;
    const rest = key.replace(total, "");
    if (rest === "" || SUMMED.some((term) => means(term, rest))) return true;
  }
  return false;
}

const CURRENCY_SIGN = /[$£¥\u0e3f\u20a0-\u20c0]/;
const QUANTITIES: Field[] = ["stock", "minStock"];

interface Candidate {
  field: Field;
  column: number;
  rank: number;
}

/** Each field takes one column and each column one field, the surest pairs first. */
function pairsOf(cells: readonly string[], kind: ImportKind, vocabulary: Vocabulary): Candidate[] {
  const candidates = cells.flatMap((cell, column) => {
    if (!cell || cell.length > LONGEST_HEADING) return [];
    const [whole, bare] = [keyOf(cell), keyOf(fold(cell).replace(BRACKETED, ""))];
    const inBaseCurrency = !!cell
      .match(BRACKETED)
      ?.some((note) => note === note.toUpperCase() && vocabulary.get("baseCurrency")?.has(keyOf(note)));
    return FIELDS[kind].flatMap((field) => {
      // "Stock (€)" is what the stock is worth.
      if (QUANTITIES.includes(field) && (inBaseCurrency || CURRENCY_SIGN.test(cell))) return [];
      const ranks = vocabulary.get(
        field !== "name" ? field : kind === "products" ? "productName" : "contactName",
      );
      const rank = ranks?.get(whole) ?? ranks?.get(bare);
      return rank === undefined ? [] : [{ field, column, rank: inBaseCurrency ? rank - 0.5 : rank }];
    });
  });
  const pairs: Candidate[] = [];
  for (const next of candidates.sort((a, b) => a.rank - b.rank || a.column - b.column))
    if (!pairs.some(({ field, column }) => field === next.field || column === next.column)) pairs.push(next);
  return pairs;
}

export interface Headings {
  /** The index of the row of headings, or null when the file has none. Rows above it are titles. */
  row: number | null;
  match: ColumnMatch;
}

export function headingsAt(
  rows: readonly string[][],
  row: number | null,
  kind: ImportKind,
  vocabulary: Vocabulary,
): Headings {
  const pairs = pairsOf(rows[row ?? -1] ?? [], kind, vocabulary);
  return { row, match: Object.fromEntries(pairs.map(({ field, column }) => [field, column])) };
}

/** The first of the rows with the most known headings. Between a title and headings that tie, the wider wins. */
export function findHeadings(rows: readonly string[][], kind: ImportKind, vocabulary: Vocabulary): Headings {
  const [best] = rows
    .slice(0, HEADING_ROWS)
    .map((cells, row) => ({
      row,
      known: pairsOf(cells, kind, vocabulary).length,
      width: cells.filter(Boolean).length,
    }))
    .sort((a, b) => b.known - a.known || b.width - a.width || a.row - b.row);
  return headingsAt(rows, best?.known ? best.row : null, kind, vocabulary);
}

/** Reads a field from another column, or with null from none. The field that had the column loses it. */
export function withColumn({ row, match }: Headings, field: Field, column: number | null): Headings {
  const others = Object.entries(match).filter(([other, taken]) => other !== field && taken !== column);
  return { row, match: Object.fromEntries(column === null ? others : [...others, [field, column]]) };
}
