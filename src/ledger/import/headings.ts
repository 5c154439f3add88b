import type { Currency } from "../money/currency";
import { currencyInHeading } from "./currencySigns";
import { isDayNumber } from "./dates";
import { AMOUNTS, FIELDS, hasName, QUANTITIES, type ColumnMatch, type Field, type ImportKind } from "./model";
import { HEADING_ROWS, textOf, type Table } from "./table";
import { keyOf, means, type Term, type Vocabulary } from "./vocabulary";
import type { Work } from "./work";

/** What headings are matched for. */
export interface Matching {
  kind: ImportKind;
  vocabulary: Vocabulary;
  baseCurrency: Currency;
}

export interface Headings {
  /** The index of the row of headings, or null when the file has none. Rows above it are titles. */
  row: number | null;
  match: ColumnMatch;
}

const LONGEST_HEADING = 120;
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

/** A column of Y and N for one tax, as in `Tax - "VAT" (20%)`. */
export const TAX_SWITCH = /^([^-]+) - .*\(([\d.,]+) ?%\)$/;

const BRACKETED = /[(（[][^)）\]]*[)）\]]/g;
/** A till puts the shop's name after these. */
const BEFORE_A_PLACE = /^(current quantity|stock alert count) .*/i;
/** Their headings may have a number, as in "Option1 Value" and "Qty 2026". */
const NUMBERED: readonly Field[] = ["option", "phone", "email", "address", "stock"];
/** These read every column that is theirs. The others read the surest one. */
const SEVERAL: readonly Field[] = ["option", "barcode", "category", "kind", "phone", "firstName"];

/** Added to a rank, it puts a heading after all that lack it. */
const LAST_RESORT = 100;

const SECOND_TERMS: Partial<Record<Field, Term>> = {
  stock: "openingStock",
  balance: "openingBalance",
  firstName: "middleName",
};

/** Where a field's headings are listed: first the usual ones, then any of last resort. */
function termsOf(field: Field, kind: ImportKind): Term[] {
  if (field === "name") return [kind === "products" ? "productName" : "contactName"];
  const second = SECOND_TERMS[field];
  return second ? [field, second] : [field];
}

interface Candidate {
  field: Field;
  column: number;
  rank: number;
}

/** The fields that a heading could stand for. */
function candidatesOf(
  title: string,
  column: number,
  { kind, vocabulary, baseCurrency }: Matching,
): Candidate[] {
  if (!title || title.length > LONGEST_HEADING) return [];
  const { rest, possible } = currencyInHeading(title);
  const whole = keyOf(title);
  const bare = keyOf(
    (TAX_SWITCH.exec(title)?.[1] ?? title).replace(BRACKETED, "").replace(BEFORE_A_PLACE, "$1"),
  );
  const withoutCurrency = keyOf(rest.replace(BRACKETED, ""));
  const withoutNumber = bare.replace(/\d/g, "");
  const beforeSlash = /^[^/]+ [^/]+\//.test(title) ? keyOf(title.replace(/\/.*/, "")) : "";
  const inBaseCurrency = possible.includes(baseCurrency);
  // "Stock (€)" is what the stock is worth, and "In stock?" is a yes or no. "(KGS)" is a weight in most places.
  const isNoQuantity =
    inBaseCurrency || (possible.length > 0 && !/\b(KGS|CUP)\b/.test(title)) || title.endsWith("?");

  return FIELDS[kind].flatMap((field) =>
    termsOf(field, kind).flatMap((term, resort) => {
      if (QUANTITIES.includes(field) && isNoQuantity) return [];
      const ranks = vocabulary.get(term);
      const isAmount = AMOUNTS.includes(field);
      const rank =
        ranks?.get(whole) ??
        ranks?.get(isAmount ? withoutCurrency : bare) ??
        (NUMBERED.includes(field) ? ranks?.get(withoutNumber) : undefined) ??
        (field === "name" ? ranks?.get(beforeSlash) : undefined);
      if (rank === undefined) return [];
      const forCurrency = !isAmount || possible.length === 0 ? 0 : inBaseCurrency ? -0.5 : LAST_RESORT / 2;
      return [{ field, column, rank: rank + resort * LAST_RESORT + forCurrency }];
    }),
  );
}

const AGE_IN_DAYS = /\d+ ?[-–] ?\d+/;
const PLAIN_NUMBER = /^-?[\d,]*\.?\d+$/;

/** Settles the headings that mean one thing or another, by the columns beside them or the cells beneath. */
function inContext(
  candidates: Candidate[],
  titles: readonly string[],
  samples: (column: number) => string[],
  { kind, vocabulary }: Matching,
): Candidate[] {
  const has = (field: Field, column?: number): boolean =>
    candidates.some((each) => each.field === field && (column ?? each.column) === each.column);
  const keys = titles.map(keyOf);
  const holdsKinds = (column: number): boolean => {
    const words = [...new Set(samples(column).map((cell) => cell.split(",")[0] ?? ""))];
    const services = words.filter((word) => means(vocabulary, "service", word));
    const goods = words.filter((word) => means(vocabulary, "goods", word));
    return 2 * (services.length + goods.length) >= words.length;
  };

  const settled = candidates.flatMap((candidate): Candidate[] => {
    const { field, column } = candidate;
    // "Type" is a category in one program, and says "Service" in another.
    if (has("kind", column) && has("category", column))
      return holdsKinds(column) === (field === "kind") ? [candidate] : [];
    // Beside a person's name, the company is only for rows that lack one.
    if (field === "company")
      return [{ ...candidate, rank: has("firstName") || has("lastName") ? -1 : LAST_RESORT }];
    if (field === "firstName" && !titles.some((title) => means(vocabulary, "firstName", title))) return [];
    // Alone, "Credit" may be what is owed or a limit.
    if (field === "debit" || field === "credit")
      return has("debit") && has("credit") ? [{ ...candidate, rank: -1 }] : [];
    // The rate in an accountant's stock summary is what the stock cost.
    if (keys[column] === "rate" && keys.includes("particulars") && keys.includes("value"))
      return [{ ...candidate, field: "purchasePrice" }];
    if (field === "due" && !has("balance")) {
      const cells = samples(column);
      if (cells.every((cell) => PLAIN_NUMBER.test(cell)) && !cells.every(isDayNumber))
        return [{ ...candidate, field: "balance" }];
    }
    return [candidate];
  });

  // The total is the balance in an aging report, and in a summary that has nothing else.
  const total = titles.findIndex((title) => means(vocabulary, "total", title));
  if (
    kind === "contacts" &&
    total > 0 &&
    (titles.length === 2 || titles.some((title) => AGE_IN_DAYS.test(title)))
  )
    settled.push({ field: "balance", column: total, rank: LAST_RESORT / 4 });
  return settled;
}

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
