import type { Progress } from "@/ledger/progress";
import type { Sql, SqlValue } from "./sql";

export type Range = Record<"after" | "last", SqlValue>;

/** For a statement that is given a `Range`. */
export const inRange = (key: string): string => `(${key} > $after AND ${key} <= $last)`;

/** How to cut work on a large table into ranges. Together they cover `whole`, whatever the table holds. */
export interface Cut {
  whole: Range;
  /** Selects the end of the range that starts after `edge`, and nothing for the last one. */
  nextEdge: string;
}

/** In a browser expo-sqlite gives a larger whole number back as a bigint, and past 64 bits binds it as null. */
const FAR_END = Number.MAX_SAFE_INTEGER;

/** By a whole number that leads an index. Rows with the same number stay together. */
export const byRows = (table: string, key: string, rows: number): Cut => ({
  whole: { after: -FAR_END, last: FAR_END },
  nextEdge: `SELECT ${key} FROM ${table} WHERE ${key} > edge ORDER BY ${key} LIMIT 1 OFFSET ${rows}`,
});

/** By a date that leads an index, in whole months. A range holds both their dates and their names, such as 2026-01. */
export const byMonths = (table: string, date: string, rows: number): Cut => ({
  whole: { after: "", last: "~" },
  nextEdge: `SELECT substr(${date}, 1, 7) || '~' FROM (${byRows(table, date, rows).nextEdge})`,
});

async function rangesOf(sql: Sql, { whole, nextEdge }: Cut): Promise<Range[]> {
  const edges = await sql.all<{ edge: SqlValue }>(
    `WITH RECURSIVE edges (edge) AS (VALUES (?) UNION SELECT (${nextEdge}) FROM edges WHERE edge NOTNULL)
     SELECT edge FROM edges WHERE edge NOTNULL`,
    [whole.after],
  );
  return edges.map(({ edge }, at) => ({ after: edge, last: edges[at + 1]?.edge ?? whole.last }));
}

/**
 * Does each task range by range, or at once if it has no cut. So long work sorts little at a time, shows its progress
 * and can be cancelled. Ranges should take about equally long, since progress counts them.
 */
export async function inRanges<Task extends { cut?: Cut }>(
  sql: Sql,
  tasks: readonly Task[],
  report: Progress,
  work: (task: Task, range?: Range) => Promise<unknown>,
): Promise<void> {
  const steps: [Task, Range?][] = [];
  for (const task of tasks) {
    for (const range of task.cut ? await rangesOf(sql, task.cut) : [undefined]) steps.push([task, range]);
  }
  for (const [at, step] of steps.entries()) {
    report(at / steps.length);
    await work(...step);
  }
}
