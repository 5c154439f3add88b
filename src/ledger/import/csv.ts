import type Papa from "papaparse";
import { refuse } from "../refusal";
import { MOST_COLUMNS } from "./model";
import { Table } from "./table";
import type { Work } from "./work";

export type CsvParser = Pick<typeof Papa, "parse">;

/** Exports use it too, and a bundler loads at the start what two parts import plainly. */
export const loadCsvParser = async (): Promise<CsvParser> => (await import("papaparse")).default;

export const SEPARATORS = [",", ";", "\t", "|"];

const PIECE_LENGTH = 8000;
const LONGEST_ROW = 1_000_000;

/**
 * The text in pieces of whole rows. A quotation mark that opens a cell and does not close it, as in
 * `"Big" Tom`, is escaped: a parser would take the rows after it for the rest of that cell.
 */
function* wellQuotedPieces(text: string, separator: string): Generator<string> {
  const quotedOrLineEnd = new RegExp(
    `(^|[${separator}]) *(?:("[^"]*(?:""[^"]*)*") *(?=[${separator}]|$)|("[^${separator}\\r\\n]*))|\\r\\n?|\\n`,
    "gm",
  );
  let piece = "";
  let done = 0;
  for (let found; (found = quotedOrLineEnd.exec(text)); done = quotedOrLineEnd.lastIndex) {
    const before = found[1];
    piece += text.slice(done, found.index);
    if (before !== undefined) piece += before + (found[2] ?? `"${found[3]?.replace(/"/g, '""')}"`);
    else if (piece.length < PIECE_LENGTH) piece += "\n";
    else {
      yield piece;
      piece = "";
    }
    if (piece.length > LONGEST_ROW) break;
  }
  yield piece + text.slice(done);
}

/** It may stop once it has `enough` rows. */
export function* readCsv(
  parser: CsvParser,
  text: string,
  separator: string,
  enough: number = Infinity,
): Work<Table> {
  const table = new Table(separator);
  let [index, done] = [0, 0];
  for (const piece of wellQuotedPieces(text, separator)) {
    if (piece.length > LONGEST_ROW) refuse("csvTooManyColumns", { limit: MOST_COLUMNS });
    const { data } = parser.parse<string[]>(piece, { delimiter: separator, newline: "\n" });
    for (const cells of data) table.put(index++, cells);
    if (index >= enough) break;
    done += piece.length;
    yield done / text.length;
  }
  return table;
}
