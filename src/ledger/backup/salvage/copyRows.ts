import { isBadData } from "@/database/faults";
import { appendRows } from "@/database/rows";
import type { Sql, SqlValue } from "@/database/sql";
import type { Progress } from "../../progress";
import { quoted } from "../tables";
import { likeliestFirst, oneFlipAway, rowOf, withIdsInOrder } from "./guesses";
import type { Cell } from "./pages";
import type { Shape } from "./shapes";
import type { Survey, Tree } from "./trees";

const ROWS_AT_ONCE = 500;
/** Each costs a pass over the books. */
const GUESSES_WEIGHED = 4;

/** A row that breaks its table's rules. */
export interface Misfit {
  shape: Shape;
  cell: Cell;
  neighbours: SqlValue[][];
}

export interface Copied {
  misfits: Misfit[];
  /** Rows that are in, but not as they were stored. */
  altered: SqlValue[][];
  isWhole: boolean;
}

/** False, with nothing added, when a row breaks the table's rules. */
function insert(
  sql: Sql,
  { name, columns }: Shape,
  rows: SqlValue[][],
  onConflict?: string,
): Promise<boolean> {
  return appendRows(sql, `"${name}"`, quoted(columns.map((column) => column.name)), rows, onConflict).then(
    () => true,
    (error: unknown) => (isBadData(error) ? false : Promise.reject(error)),
  );
}

/** Copies the rows of a table's pages into the same table of a sound database. */
export async function copyRows(
  sql: Sql,
  survey: Survey,
  shape: Shape,
  tree: Tree,
  report: Progress,
): Promise<Copied> {
  const copied: Copied = { misfits: [], altered: [], isWhole: tree.isWhole };
  let batch: { cell: Cell; row: SqlValue[] | undefined }[] = [];

  async function flush(areStrays: boolean): Promise<void> {
    const rowsIn = (some: typeof batch): SqlValue[][] => some.flatMap(({ row }) => (row ? [row] : []));
    // A stray page may be an old copy of one that is still in the tree.
    const onConflict = areStrays ? "ON CONFLICT DO NOTHING" : "";
    const areIn = await insert(sql, shape, rowsIn(batch), onConflict);
    for (const [at, { cell, row }] of batch.entries()) {
      if (row && (areIn || (await insert(sql, shape, [row], onConflict)))) {
        if (cell.isCut) copied.altered.push(row);
      } else {
        const neighbours = rowsIn([...batch.slice(Math.max(0, at - 5), at), ...batch.slice(at + 1, at + 6)]);
        copied.misfits.push({ shape, cell, neighbours });
      }
    }
    batch = [];
  }

  for (const [at, number] of tree.pages.entries()) {
    report(at / tree.pages.length);
    const found = await survey.cellsOf(number);
    const cells = found.filter((cell) => !!cell);
    if (cells.length < found.length) copied.isWhole = false;
    for (const cell of withIdsInOrder(cells)) batch.push({ cell, row: rowOf(shape, cell) });
    const isStray = tree.strays.has(number);
    if (batch.length >= ROWS_AT_ONCE || isStray !== tree.strays.has(tree.pages[at + 1] ?? 0))
      await flush(isStray);
  }
  await flush(false);
  return copied;
}

/**
 * Puts a misfit in with one bit flipped back, and gives the row. Of the flips that its table accepts, it takes the
 * one that leaves the fewest faults in the books. Undefined when there is none.
 */
export async function mend(
  sql: Sql,
  { shape, cell, neighbours }: Misfit,
  countFaults: () => Promise<number>,
): Promise<SqlValue[] | undefined> {
  async function trying<Result>(row: SqlValue[], look: () => Promise<Result>): Promise<Result | undefined> {
    await sql.run("SAVEPOINT guess");
    const result = (await insert(sql, shape, [row])) ? await look() : undefined;
    await sql.script("ROLLBACK TO guess; RELEASE guess");
    return result;
  }

  const accepted: SqlValue[][] = [];
  for (const row of likeliestFirst(oneFlipAway(shape, cell), neighbours)) {
    if (await trying(row, async () => true)) accepted.push(row);
    if (accepted.length === GUESSES_WEIGHED) break;
  }
  let [best] = accepted;
  let fewest = Infinity;
  for (const row of accepted.length > 1 ? accepted : []) {
    const faults = (await trying(row, countFaults)) ?? Infinity;
    if (faults < fewest) [best, fewest] = [row, faults];
  }
  if (best) await insert(sql, shape, [best]);
  return best;
}
