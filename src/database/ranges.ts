import type { Progress } from "@/ledger/progress";
import { one, type Sql } from "./sql";

/** Both ends are included. */
export type Range = Record<"first" | "last", number>;

const PIECES = 40;

/** Cuts work on a large table by a whole-number key, so that it can show progress and holds little in memory. */
export async function inRanges(
  sql: Sql,
  { table, key }: { table: string; key: string },
  report: Progress,
  work: (range: Range) => Promise<unknown>,
): Promise<void> {
  const { lowest, highest } = await one<{ lowest: number; highest: number }>(
    sql,
    `SELECT coalesce((SELECT min(${key}) FROM ${table}), 1) AS lowest,
       coalesce((SELECT max(${key}) FROM ${table}), 0) AS highest`,
  );
  const size = Math.max(500, Math.ceil((highest - lowest) / PIECES));
  for (let first = lowest; first <= highest; first += size) {
    report((first - lowest) / (highest - lowest + 1));
    await work({ first, last: first + size - 1 });
  }
}
