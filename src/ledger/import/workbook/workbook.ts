import { Refusal, refuse } from "../../refusal";
import { MOST_CELLS, MOST_COLUMNS, MOST_UNPACKED_MEGABYTES } from "../model";
import { Table, type Cell } from "../table";
import type { Work } from "../work";
import { cellOfNumber, DAY_ZERO, MAC_DAY_ZERO, numberFormatOf, type NumberFormat } from "./formats";
import { checkUnpackedSize, readParts, type PartReader } from "./parts";

/** An .xlsx file, with all that its sheets share. */
export interface Workbook {
  bytes: Uint8Array;
  /** Those that are not hidden. */
  sheets: { name: string; path: string }[];
  strings: string[];
  formats: NumberFormat[];
  dayZero: string;
}

export const isArchive = (bytes: Uint8Array): boolean => bytes.subarray(0, 4).join() === "80,75,3,4";

const MOST_SHEETS = 50;

function* unlessDamaged<Result>(work: Work<Result>): Work<Result> {
  try {
    return yield* work;
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("csvUnreadable");
  }
}

/** Gathers the runs of a text, without the reading aids that Japanese has above them. */
class Runs {
  private text = "";
  private inReadingAid = false;

  open(tag: string): void {
    if (tag === "rPh") this.inReadingAid = true;
  }

  close(tag: string, text: string): void {
    if (tag === "rPh") this.inReadingAid = false;
    else if (tag === "t" && !this.inReadingAid) this.text += text;
  }

  take(): string {
    const { text } = this;
    this.text = "";
    return text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
  }
}

function* readShared(bytes: Uint8Array): Work<Workbook> {
  checkUnpackedSize(bytes);
  const workbook: Workbook = { bytes, sheets: [], strings: [], formats: [], dayZero: DAY_ZERO };
  const sheets: { name: string; id?: string }[] = [];
  const targets = new Map<string | undefined, string | undefined>();
  const codes = new Map<string | undefined, string | undefined>();
  const runs = new Runs();
  let inCellFormats = false;

  const readers: Record<string, PartReader> = {
    "xl/workbook.xml": {
      open(tag, attribute) {
        if (tag === "workbookPr" && /^(1|true)$/.test(attribute("date1904") ?? ""))
          workbook.dayZero = MAC_DAY_ZERO;
        if (tag === "sheet" && (attribute("state") ?? "visible") === "visible")
          sheets.push({ name: attribute("name") ?? "", id: attribute(":id") });
      },
    },
    "xl/_rels/workbook.xml.rels": {
      open: (_, attribute) => targets.set(attribute("Id"), attribute("Target")),
    },
    "xl/styles.xml": {
      open(tag, attribute) {
        if (tag === "cellXfs") inCellFormats = true;
        if (tag === "numFmt") codes.set(attribute("numFmtId"), attribute("formatCode"));
        if (tag !== "xf" || !inCellFormats) return;
        const id = attribute("numFmtId") ?? "0";
        workbook.formats.push(numberFormatOf(id, codes.get(id)));
      },
      close: (tag) => (inCellFormats &&= tag !== "cellXfs"),
    },
    "xl/sharedstrings.xml": {
      open: (tag) => runs.open(tag),
      close(tag, text) {
        runs.close(tag, text);
        if (tag === "si" && workbook.strings.push(runs.take()) > MOST_CELLS)
          refuse("workbookTooLarge", { limit: MOST_UNPACKED_MEGABYTES });
      },
    },
  };
  yield* readParts(bytes, (path) => (path.startsWith("xl/") ? readers[path] : undefined));

  workbook.sheets = sheets.slice(0, MOST_SHEETS).map(({ name, id }) => {
    const target = targets.get(id)?.toLowerCase() ?? "";
    return { name, path: target.startsWith("/") ? target.slice(1) : `xl/${target}` };
  });
  return workbook.sheets.length > 0 ? workbook : refuse("csvUnreadable");
}

export const openWorkbook = (bytes: Uint8Array): Work<Workbook> => unlessDamaged(readShared(bytes));

/** 0 for "A7", and 26 for "AA7". */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) > 64; at++)
    column = column * 26 + (reference.charCodeAt(at) & 31);
  return column - 1;
}

/** It may stop once it has `enough` rows. */
export function* readSheet(workbook: Workbook, sheet: number, enough: number = Infinity): Work<Table> {
  const { bytes, sheets, strings, formats, dayZero } = workbook;
  const { path } = sheets[sheet] ?? refuse("notFound");
  const table = new Table();
  const runs = new Runs();
  let cells: Cell[] = [];
  let [row, column] = [-1, -1];
  let type: string | undefined, style: string | undefined, value: string, formula: string | undefined;

  function cell(): Cell {
    if (type === "inlineStr") return runs.take();
    // A formula that was never worked out has no value, and must not pass for an empty cell.
    if (value === "") return formula === undefined || type === "str" ? "" : `=${formula}`;
    if (type === "s") return strings[Number(value)] ?? refuse("csvUnreadable");
    if (type === "b") return value === "1" ? "TRUE" : "FALSE";
    if ((type ?? "n") !== "n" || !Number.isFinite(Number(value))) return value;
    return cellOfNumber(Number(value), formats[Number(style ?? 0)], dayZero);
  }

  const reader: PartReader = {
    open(tag, attribute) {
      if (tag === "c") {
        const reference = attribute("r");
        column = reference ? columnOf(reference) : column + 1;
        type = attribute("t");
        style = attribute("s");
        value = "";
        formula = undefined;
      } else if (tag === "row") {
        row = Number(attribute("r") ?? row + 2) - 1;
        if (!Number.isInteger(row) || row < 0) refuse("csvUnreadable");
        column = -1;
        cells = [];
      } else runs.open(tag);
    },
    close(tag, text) {
      if (tag === "v") value = text;
      else if (tag === "f") formula = text;
      else if (tag === "row") table.put(row, cells);
      else if (tag !== "c") runs.close(tag, text);
      else {
        const read = cell();
        if (read === "") return;
        if (column >= MOST_COLUMNS) refuse("csvTooManyColumns", { limit: MOST_COLUMNS });
        cells[column] = read;
      }
    },
  };
  const readerOf = (part: string): PartReader | undefined => (part === path ? reader : undefined);
  yield* unlessDamaged(readParts(bytes, readerOf, () => row >= enough));
  return table;
}
