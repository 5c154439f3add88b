/** Where a spreadsheet that splits on semicolons or tabs starts a new cell in mid-text, if a formula follows. */
const INNER_START = /(?<=[;\t\r\n])(?=[ '"]*[=+\-@])/g;
const INNER_GUARD = /(?<=[;\t\r\n])'(?=[ '"]*[=+\-@])/g;

/** A spreadsheet runs a cell that starts like a formula. An apostrophe before it keeps it text. */
export const guarded = (text: string): string =>
  (/^('*[=+\-@\t\r]|'+\d+$)/.test(text) ? "'" : "") + text.replace(INNER_START, "'");

/** Undoes `guarded`, and the apostrophe with which people keep a code's leading zeros. */
export const unguarded = (cell: string): string =>
  (/^'+([=+\-@]|\d+$)/.test(cell) ? cell.slice(1) : cell).replace(INNER_GUARD, "");
