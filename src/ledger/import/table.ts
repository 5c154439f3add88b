import { refuse } from "../refusal";
import { MOST_CELLS, MOST_COLUMNS, MOST_ROWS } from "./model";

/** A number in a workbook, which no decimal sign can change. */
export interface Figure {
  value: number;
  /** What its format writes beside it, such as "€", "%", "Cr" or "pcs". */
  unit: string;
  /** How many decimals its format shows, if it says. */
  decimals?: number;
}

export type Cell = string | Figure;

/** A spreadsheet keeps 15 digits. */
const FIRST_INEXACT = 1e15;

export function textOf(cell: Cell | undefined): string {
  if (typeof cell !== "object") return cell ?? "";
  return Math.abs(cell.value) < FIRST_INEXACT ? String(cell.value) : cell.value.toExponential(5);
}

/** How far down a file the headings are looked for. */
export const HEADING_ROWS = 30;

const NO_CELLS: readonly Cell[] = [];

/** The cells of a file or of one sheet, within the limits. */
export class Table {
  /** Trimmed, and without the empty cells at their ends. A row's number in a spreadsheet is its index plus one. */
  readonly rows: (readonly Cell[])[] = [];
  /** How many cells each row was written with, empty ones included. */
  readonly widths: number[] = [];
  /** How many columns hold something. */
  width = 0;
  private cellCount = 0;

  /** A workbook has no separator. */
  constructor(readonly separator?: string) {}

  put(index: number, written: readonly (Cell | undefined)[]): void {
    const isEmpty = (cell?: Cell): boolean => !cell || (typeof cell === "string" && !cell.trim());
    let end = written.length;
    while (end > 0 && isEmpty(written[end - 1])) end--;
    // A spreadsheet may save a million empty rows, or 16,384 empty columns.
    if (end === 0) return;
    if (end > MOST_COLUMNS) refuse("csvTooManyColumns", { limit: MOST_COLUMNS });
    if (index >= MOST_ROWS + HEADING_ROWS) refuse("csvTooManyRows", { limit: MOST_ROWS });
    this.cellCount += end;
    if (this.cellCount > MOST_CELLS) refuse("csvTooManyRows", { limit: index - (index % 1000) });

    const cells: Cell[] = [];
    for (let at = 0; at < end; at++) {
      const cell = written[at] ?? "";
      cells.push(typeof cell === "string" ? cell.trim() : cell);
    }
    while (this.rows.length < index) {
      this.rows.push(NO_CELLS);
      this.widths.push(0);
    }
    this.width = Math.max(this.width, end);
    this.rows[index] = cells;
    this.widths[index] = written.length;
  }
}
