import { one, type Sql } from "@/database/sql";
import { operation, query } from "../book";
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

/** Recomputes every running total from history, and checks that history agrees with itself. Sound books give nothing. */
export async function audit(sql: Sql): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const check of Object.keys(RUNNING_TOTALS) as TotalName[]) {
    findings.push({ check, count: await countOf(sql, differences(RUNNING_TOTALS[check])), repairable: true });
  }
  for (const check of Object.keys(INVARIANTS) as InvariantName[]) {
    findings.push({ check, count: await countOf(sql, INVARIANTS[check]), repairable: false });
  }
  return findings.filter(({ count }) => count > 0);
}

export const auditBooks = query(({ sql }): Promise<Finding[]> => audit(sql));

/** Replaces every running total with what history gives. */
export const repairTotals = operation(async ({ sql }): Promise<void> => {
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
});
