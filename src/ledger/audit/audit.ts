import type { Sql } from "@/database/sql";
import { operation, query } from "../book";
import type { Progress } from "../progress";
import type { Check, Faults } from "./check";
import { INVARIANTS, type InvariantName } from "./invariants";
import { recomputeTotals, RUNNING_TOTALS, type TotalName } from "./runningTotals";

export type Finding = Faults &
  Pick<Check, "of"> &
  ({ check: TotalName; repairable: true } | { check: InvariantName; repairable: false });

async function findingsOf(sql: Sql, checks: Record<string, Check>, report?: Progress): Promise<Finding[]> {
  const findings: Finding[] = [];
  const all = Object.entries(checks);
  for (const [at, [check, { of, find }]] of all.entries()) {
    report?.(at / all.length);
    const faults = await find(sql);
    if (faults.count > 0)
      findings.push({ check, of, ...faults, repairable: check in RUNNING_TOTALS } as Finding);
  }
  return findings;
}

/** Recomputes every running total from history, and checks that history agrees with itself. Sound books give nothing. */
export const audit = (sql: Sql, report?: Progress): Promise<Finding[]> =>
  findingsOf(sql, { ...RUNNING_TOTALS, ...INVARIANTS }, report);

/** Only the faults that no repair can mend. */
export const auditHistory = (sql: Sql, report?: Progress): Promise<Finding[]> =>
  findingsOf(sql, INVARIANTS, report);

export const auditBooks = query(({ sql }): Promise<Finding[]> => audit(sql));

export const repairTotals = operation(({ sql }): Promise<void> => recomputeTotals(sql));
