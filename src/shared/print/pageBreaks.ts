import type { Table } from "./model";

// In CSS pixels, and on the safe side for US Letter, the shorter paper.
const PAGE_HEIGHT = 850;
const LETTERHEAD_HEIGHT = 430;
const LINE_HEIGHT = 17;
const ROW_PADDING = 11;
const LETTERS_A_LINE = 28;

function heightOf(row: readonly string[]): number {
  const linesOf = (cell: string): number =>
    cell.split("\n").reduce((lines, line) => lines + Math.ceil(line.length / LETTERS_A_LINE), 0);
  return ROW_PADDING + LINE_HEIGHT * Math.max(1, ...row.map(linesOf));
}

/** A table's rows page by page, by their estimated height, for an engine that does not repeat headings. */
export function rowsByPage(rows: Table["rows"]): Table["rows"][] {
  let page: (readonly string[])[] = [];
  const pages = [page];
  let used = LETTERHEAD_HEIGHT;
  for (const row of rows) {
    const height = heightOf(row);
    if (used + height > PAGE_HEIGHT && page.length > 0) {
      page = [];
      pages.push(page);
      used = 0;
    }
    page.push(row);
    used += height;
  }
  return pages;
}
