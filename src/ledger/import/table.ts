import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { analyse, type Match } from "chardet";
import Papa from "papaparse";
import { unguarded } from "../exports/guard";
import { refuse } from "../refusal";
import { findHeadings, HEADING_ROWS, type Headings, type Vocabulary } from "./headings";
import { checkFileSize, MOST_ROWS, type ImportKind } from "./model";

export interface Table {
  /** Trimmed cells. A row's number in a spreadsheet is its index plus one. */
  rows: string[][];
  /** The indexes of rows in which a quotation mark is not closed. */
  misquoted: ReadonlySet<number>;
}

/** Detection takes seconds a megabyte on a phone, so it reads a sample: from where plain ASCII ends. */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - 1000);
  return bytes.subarray(start, start + 32_000);
}

/** Valid UTF-8 with up to three accents scores 80, and English around them scores higher as Latin-1. */
const isValidUtf8 = ({ name, confidence }: Match): boolean => name === "UTF-8" && confidence >= 80;

function textOf(bytes: Uint8Array): string {
  try {
    const matches = analyse(sampleOf(bytes));
    return legacyHookDecode(bytes, (matches.find(isValidUtf8) ?? matches[0])?.name);
  } catch {
    return refuse("csvUnreadable");
  }
}

const CONTROLS = /[\u0000-\u0008\u000e-\u001f]/g;

/** Also unwraps ="0042", with which programs keep Excel from reading a code as a number. */
const tidy = (cell: string): string =>
  unguarded(
    cell
      .replace(CONTROLS, "")
      .trim()
      .replace(/^="(.*)"$/, "$1"),
  );

function split(text: string, delimiter: string | undefined, limit: number): Table {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    preview: limit,
    transform: tidy,
    fastMode: false,
  });
  return {
    rows: data,
    misquoted: new Set(errors.flatMap(({ type, row }) => (type === "Quotes" ? (row ?? []) : []))),
  };
}

/** Titles and decimal commas mislead a count of separators, so the one that shows the most headings wins. */
function separatorOf(text: string, kind: ImportKind, vocabulary: Vocabulary): string | undefined {
  const [best] = [",", ";", "\t", "|"]
    .map((separator) => {
      const { rows } = split(text, separator, HEADING_ROWS);
      const { row, match } = findHeadings(rows, kind, vocabulary);
      return { separator, known: Object.keys(match).length, width: rows[row ?? -1]?.length ?? 0 };
    })
    .sort((a, b) => b.known - a.known || b.width - a.width);
  return best?.known ? best.separator : undefined;
}

/** A spreadsheet's own empty rows, of which it may save a million. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && " \n\t,;".includes(text.charAt(end - 1))) end--;
  const lineEnd = text.indexOf("\n", end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

export function readTable(
  bytes: Uint8Array,
  kind: ImportKind,
  vocabulary: Vocabulary,
): { table: Table; headings: Headings } {
  checkFileSize(bytes.length);
  // Excel hides a first line of "sep=;", and does not number it.
  const text = withoutEmptyEnd(
    textOf(bytes)
      .replace(/\r\n?/g, "\n")
      .replace(/^"?sep=."?\n/i, ""),
  );
  // A workbook, a PDF or a picture. Old tills leave a few NULs in good files, but never this early.
  if (text.slice(0, 16).includes("\0") || text.startsWith("%PDF")) refuse("csvUnreadable");
  const table = split(text, separatorOf(text, kind, vocabulary), MOST_ROWS + HEADING_ROWS + 1);
  const headings = findHeadings(table.rows, kind, vocabulary);
  const dataRows = table.rows.slice((headings.row ?? -1) + 1);
  if (dataRows.length > MOST_ROWS) refuse("csvTooManyRows", { limit: MOST_ROWS });
  if (!dataRows.some((cells) => cells.some(Boolean))) refuse("csvEmpty");
  return { table, headings };
}
