import type { SqlValue } from "@/database/sql";
import type { Cell } from "./pages";
import { valuesOf } from "./record";
import { fits, type Shape } from "./shapes";

/** Every value that a rule can find fault with lies this near the start of its row. */
const BYTES_TRIED = 250;

/** The row with its id in place. Undefined unless it is of the table's shape. */
export function rowOf(shape: Shape, { rowid, record, isCut }: Cell): SqlValue[] | undefined {
  const values = valuesOf(record);
  if (!values || !fits(shape, values)) return undefined;
  if (shape.idAt >= 0) values[shape.idAt] = rowid;
  return isCut
    ? values.map((value) => (typeof value === "string" ? value.replaceAll("\0", "") : value))
    : values;
}

/** Storage fails by flipping a bit. These are the rows that one flip would have turned into this one. */
export function oneFlipAway(shape: Shape, cell: Cell): SqlValue[][] {
  const rows: SqlValue[][] = [];
  for (let bit = 0; bit < 8 * Math.min(cell.record.length, BYTES_TRIED); bit++) {
    const record = Uint8Array.from(cell.record);
    record[bit >> 3] = (record[bit >> 3] ?? 0) ^ (1 << (bit % 8));
    const row = rowOf(shape, { ...cell, record });
    if (row) rows.push(row);
  }
  return rows;
}

function likeness(one: SqlValue | undefined, other: SqlValue | undefined): number {
  if (one === other) return 1;
  if (typeof one !== "string" || typeof other !== "string") return 0;
  let same = 0;
  while (same < one.length && one[same] === other[same]) same++;
  return same / (one.length + 1);
}

/** Rows that were saved together have much in common, such as their dates. */
export function likeliestFirst(rows: readonly SqlValue[][], neighbours: readonly SqlValue[][]): SqlValue[][] {
  const scoreOf = (row: SqlValue[]): number =>
    row.reduce<number>(
      (sum, value, at) => sum + Math.max(0, ...neighbours.map((near) => likeness(value, near[at]))),
      0,
    );
  return rows
    .map((row) => ({ row, score: scoreOf(row) }))
    .sort((a, b) => b.score - a.score)
    .map(({ row }) => row);
}

/** Mends the one id that breaks a page's run of them. The ids are beside the rows, and no rule of a table sees them. */
export function withIdsInOrder(cells: readonly Cell[]): Cell[] {
  const ids = cells.map(({ rowid }) => rowid ?? NaN);
  if (!ids.some((id, at) => id <= (ids[at - 1] ?? -Infinity))) return [...cells];
  const offsets = ids.map((id, at) => id - at);
  const usual = [...offsets].sort((a, b) => a - b)[offsets.length >> 1] ?? 0;
  const isOneOut = offsets.length > 2 && offsets.filter((offset) => offset !== usual).length === 1;
  return cells.map((cell, at) => (isOneOut ? { ...cell, rowid: usual + at } : cell));
}
