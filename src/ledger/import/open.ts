import { Refusal, refuse } from "../refusal";
import type { Matching } from "./candidates";
import { readCsv, SEPARATORS, type CsvParser } from "./csv";
import { codePageOf, decode } from "./encoding";
import { findHeadings, type Headings } from "./headings";
import { checkFileSize, hasName, MOST_ROWS } from "./model";
import { HEADING_ROWS, type Table } from "./table";
import type { Work } from "./work";
import { isArchive, openWorkbook, readSheet } from "./workbook/workbook";

/** What the owner may choose about how a file's bytes are read. */
export interface Source {
  /** Only for text that is not Unicode. */
  codePage?: string;
  /** Only for a workbook. */
  sheet?: number;
}

export interface OpenedTable extends Source {
  table: Table;
  /** As they were matched automatically. */
  headings: Headings;
  sheetNames: string[];
}

export interface Opening extends Matching {
  country: string;
  parser: CsvParser;
}

/** Of several ways to read a file, the first that shows the most headings, and then the most columns. */
function* likeliest<Way>(
  ways: readonly Way[],
  topOf: (way: Way) => Work<Table>,
  matching: Matching,
): Work<number> {
  if (ways.length === 1) return 0;
  let best = { at: 0, known: -1, width: 0 };
  let refusal: Refusal | undefined;
  for (const [at, way] of ways.entries()) {
    try {
      const top = yield* topOf(way);
      const { row, match } = yield* findHeadings(top, matching);
      const known = Object.keys(match).length + Number(hasName(match));
      const width = top.rows[row ?? top.rows.length >> 1]?.length ?? 0;
      if (known > best.known || (known === best.known && width > best.width)) best = { at, known, width };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusal = error;
    }
  }
  // A wrong way may pass a limit too, so that counts only where no other gives a table.
  if (refusal && best.width < 2) throw refusal;
  return best.at;
}

type Read = Omit<OpenedTable, "headings">;

function* fromWorkbook(bytes: Uint8Array, opening: Opening, chosen: Source): Work<Read> {
  const workbook = yield* openWorkbook(bytes);
  const sheets = workbook.sheets.map((_, at) => at);
  const sheet =
    chosen.sheet ?? (yield* likeliest(sheets, (at) => readSheet(workbook, at, HEADING_ROWS), opening));
  return {
    table: yield* readSheet(workbook, sheet),
    sheet,
    sheetNames: workbook.sheets.map(({ name }) => name),
  };
}

function* fromText(bytes: Uint8Array, opening: Opening, chosen: Source): Work<Read> {
  const codePage = chosen.codePage ?? codePageOf(bytes, opening.country);
  yield;
  // Excel hides a first line of "sep=;", and does not number it.
  const text = decode(bytes, codePage).replace(/^"?sep=."?(\r\n?|\n)/i, "");
  // An old or locked workbook, a PDF or a picture. Old tills leave a few NULs in good files, but never this early.
  if (text.slice(0, 16).includes("\0") || text.startsWith("%PDF")) refuse("csvUnreadable");
  yield;
  // Titles and decimal commas mislead a count of separators.
  const best = yield* likeliest(
    SEPARATORS,
    (separator) => readCsv(opening.parser, text, separator, HEADING_ROWS),
    opening,
  );
  return {
    table: yield* readCsv(opening.parser, text, SEPARATORS[best] ?? ","),
    codePage: codePage ?? undefined,
    sheetNames: [],
  };
}

/** Reads a CSV file, or the likeliest sheet of a workbook. */
export function* openTable(bytes: Uint8Array, opening: Opening, chosen: Source = {}): Work<OpenedTable> {
  checkFileSize(bytes.length);
  const read = yield* (isArchive(bytes) ? fromWorkbook : fromText)(bytes, opening, chosen);
  const headings = yield* findHeadings(read.table, opening);
  const rowCount = read.table.rows.length - (headings.row ?? -1) - 1;
  if (rowCount > MOST_ROWS) refuse("csvTooManyRows", { limit: MOST_ROWS });
  // Beside an empty sheet, the owner can still choose another.
  if (rowCount === 0 && read.sheetNames.length < 2) refuse("csvEmpty");
  return { ...read, headings };
}
