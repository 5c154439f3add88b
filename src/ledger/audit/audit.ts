import { one, type Sql } from "@/database/sql";
import { operation, query } from "../book";
import type { Progress } from "../progress";
import { INVARIANTS, type InvariantName } from "./invariants";
import { RUNNING_TOTALS, type RunningTotal, type TotalName } from "./runningTotals";

export type Finding =
  | { check: TotalName; count: number; repairable: true }
  | { check: InvariantName; count: number; repairable: false };

/** Selects the keys whose stored values differ from history. A missing row equals a row of zeros. */
function differences({ table, keys, values, fromHistory }: RunningTotal): string {
  const columns = [...keys, ...values].join(", ");
  return `WITH history (${columns}) AS (${fromHistory})
    SELECT ${keys.join(", ")} FROM (
      SELECT ${columns} FROM history UNION ALL SELECT ${[...keys, ...values.map((value) => `-${value}`)].join(", ")} FROM ${table}
    ) GROUP BY ${keys.join(", ")} HAVING ${values.map((value) => `sum(${value}) <> 0`).join(" OR ")}`;
}

async function countOf(sql: Sql, statement: string): Promise<number> {
  return (await one<{ count: number }>(sql, `SELECT count(*) AS count FROM (${statement})`)).count;
}

const HISTORY_CHECKS = Object.entries(INVARIANTS).map(([check, faults]) => ({
  check,
  faults,
  repairable: false,
}));
const TOTAL_CHECKS = Object.entries(RUNNING_TOTALS).map(([check, total]) => ({
  check,
  faults: differences(total),
  repairable: true,
}));

async function findingsOf(sql: Sql, checks: typeof TOTAL_CHECKS, report?: Progress): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const [at, { check, faults, repairable }] of checks.entries()) {
    report?.(at / checks.length);
    const count = await countOf(sql, faults);
    if (count > 0) findings.push({ check, count, repairable } as Finding);
  }
  return findings;
}

/** Recomputes every running total from history, and checks that history agrees with itself. Sound books give nothing. */
export const audit = (sql: Sql, report?: Progress): Promise<Finding[]> =>
  findingsOf(sql, [...TOTAL_CHECKS, ...HISTORY_CHECKS], report);

/** Only the faults that no repair can mend. */
export const auditHistory = (sql: Sql, report?: Progress): Promise<Finding[]> =>
  findingsOf(sql, HISTORY_CHECKS, report);

export const auditBooks = query(({ sql }): Promise<Finding[]> => audit(sql));

export const repairTotals = operation(({ sql }): Promise<void> => recomputeTotals(sql));

/** Replaces every running total with what history gives. */
export async function recomputeTotals(sql: Sql): Promise<void> {
  for (const { table, keys, values, fromHistory, inPlace } of Object.values(RUNNING_TOTALS)) {
    const columns = [...keys, ...values].join(", ");
    if (inPlace) {
      const of = (source: string, names: readonly string[]): string =>
        `(${names.map((name) => `${source}.${name}`).join(", ")})`;
      await sql.run(
        `WITH history (${columns}) AS (${fromHistory})
         UPDATE ${table} SET (${values.join(", ")}) = ${of("history", values)} FROM history
         WHERE ${of(table, keys)} = ${of("history", keys)} AND ${of(table, values)} <> ${of("history", values)}`,
      );
    } else {
      await sql.script(`DELETE FROM ${table}; INSERT INTO ${table} (${columns}) ${fromHistory}`);
    }
  }
}
