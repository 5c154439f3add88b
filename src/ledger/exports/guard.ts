/** A spreadsheet runs a cell that starts like a formula. An apostrophe before it keeps it text. */
export const guarded = (text: string): string => (/^('*[=+\-@\t\r]|'+\d+$)/.test(text) ? `'${text}` : text);

/** Undoes `guarded`, and the apostrophe with which people keep a code's leading zeros. */
export const unguarded = (cell: string): string => (/^'+([=+\-@]|\d+$)/.test(cell) ? cell.slice(1) : cell);
