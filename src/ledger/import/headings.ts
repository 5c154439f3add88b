import {
  candidatesOf,
  inContext,
  LAST_RESORT,
  TAX_SWITCH,
  type Candidate,
  type Matching,
} from "./candidates";
import { hasName, type ColumnMatch, type Field } from "./model";
import { HEADING_ROWS, textOf, type Table } from "./table";
import { means } from "./vocabulary";
import type { Work } from "./work";

export interface Headings {
  /** The index of the row of headings, or null when the file has none. Rows above it are titles. */
  row: number | null;
  match: ColumnMatch;
}

/** A report's heading may span several rows, and stands in the top one. */
const TALLEST_HEADING = 3;

/** The heading of each column. */
export function titlesAt({ rows }: Table, row: number | null): string[] {
  if (row === null) return [];
  const own = (rows[row] ?? []).map(textOf);
  if (own[0] !== "") return own;
  const above = rows.slice(Math.max(0, row - TALLEST_HEADING), row).reverse();
  return own.map(
    (title, column) => title || textOf(above.find((cells) => cells.length > 1 && cells[column])?.[column]),
  );
}

const MOST_SAMPLES = 100;

/** The first cells beneath a heading that are not empty. */
export function samplesOf({ rows }: Table, row: number | null, column: number): string[] {
  const samples: string[] = [];
  for (let at = (row ?? -1) + 1; at < rows.length && samples.length < MOST_SAMPLES; at++) {
    const cell = rows[at]?.[column];
    if (cell) samples.push(textOf(cell));
  }
  return samples;
}

/** These read every column that is theirs. The others read the surest one. */
const SEVERAL: readonly Field[] = ["option", "barcode", "category", "kind", "phone", "firstName"];

/** Each column goes to one field, the surest pairs first. */
function matchOf(table: Table, row: number | null, matching: Matching): ColumnMatch {
  const titles = titlesAt(table, row);
  const found = titles.flatMap((title, column) => candidatesOf(title, column, matching));
  const candidates = inContext(found, titles, (column) => samplesOf(table, row, column), matching);
  // Under one heading, a report has the opening figure first and the closing one last.
  const order = (a: Candidate, b: Candidate): number =>
    a.rank - b.rank || (titles[a.column] === titles[b.column] ? b.column - a.column : a.column - b.column);

  const match: Partial<Record<Field, number[]>> = {};
  const taken = new Set<number>();
  const surest = new Map<Field, Candidate>();
  for (const candidate of candidates.sort(order)) {
    const { field, column, rank } = candidate;
    const first = surest.get(field);
    const isSwitch = (at: number): boolean => field === "vatRate" && TAX_SWITCH.test(titles[at] ?? "");
    // "Variation name" holds what "Option value 1" and "Option value 2" hold together.
    const joins =
      !first ||
      (field === "option" ? rank === first.rank : SEVERAL.includes(field)) ||
      (isSwitch(first.column) && isSwitch(column));
    if (taken.has(column) || !joins) continue;
    taken.add(column);
    surest.set(field, first ?? candidate);
    (match[field] ??= []).push(column);
  }

  const { vocabulary } = matching;
  match.option?.sort((a, b) => ((titles[a] ?? "") < (titles[b] ?? "") ? -1 : 1));
  match.address?.push(
    ...titles.flatMap((title, column) =>
      !taken.has(column) && means(vocabulary, "addressPart", title) ? column : [],
    ),
  );
  if (match.balance && match.debit) {
    // A balance has the debits and credits in it already, unless it is from before them.
    const isOpening = (surest.get("balance")?.rank ?? 0) >= LAST_RESORT;
    if (!isOpening) for (const field of ["debit", "credit"] as const) delete match[field];
  }
  // A report leaves the names without a heading.
  if (!hasName(match) && taken.size > 0 && !table.rows[row ?? -1]?.[0] && !taken.has(0)) match.name = [0];
  return match;
}

export const headingsAt = (table: Table, row: number | null, matching: Matching): Headings => ({
  row,
  match: matchOf(table, row, matching),
});

/** The first of the rows with the most known headings. Between a title and headings that tie, the wider wins. */
export function* findHeadings(table: Table, matching: Matching): Work<Headings> {
  let best = { headings: { row: null, match: {} } as Headings, score: 0 };
  for (const [row, cells] of table.rows.slice(0, HEADING_ROWS).entries()) {
    const headings = headingsAt(table, row, matching);
    const hasOwn = Object.values(headings.match).some((columns) => columns.some((column) => cells[column]));
    const words = cells.filter((cell) => typeof cell === "string" && /\D/.test(cell)).length;
    const endsTallHeadings = !!headings.match.name && !cells[headings.match.name[0] ?? 0];
    const score = hasOwn
      ? Object.keys(headings.match).length * 2000 + (endsTallHeadings ? 1000 + row : words)
      : 0;
    if (score > best.score) best = { headings, score };
    yield;
  }
  return best.headings;
}

/** Reads a field from another column, or with null from none. The field that had the column loses it. */
export function withColumn({ row, match }: Headings, field: Field, column: number | null): Headings {
  const others = Object.entries(match)
    .map(([other, columns]) => [other, columns.filter((taken) => taken !== column)] as const)
    .filter(([other, columns]) => other !== field && columns.length > 0);
  return { row, match: Object.fromEntries(column === null ? others : [...others, [field, [column]]]) };
}
