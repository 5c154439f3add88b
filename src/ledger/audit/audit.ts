import { inRanges } from "@/database/ranges";
import type { Sql } from "@/database/sql";
import { operation, query } from "../book";
import type { Progress } from "../progress";
import { isAboutValues, MOST_NAMED, type Check, type Faults } from "./check";
import { INVARIANTS, type InvariantName } from "./invariants";
import { rework } from "./repair";
import { RUNNING_TOTALS, type TotalName } from "./runningTotals";

export type Finding = Faults &
  Pick<Check, "of"> &
  ({ check: TotalName; repairable: true } | { check: InvariantName; repairable: false });

export async function findingsOf(
  sql: Sql,
  checks: Record<string, Check>,
  report: Progress = () => undefined,
): Promise<Finding[]> {
  const findings = new Map<string, Finding>();
  const named = Object.entries(checks).map(([check, each]) => ({ ...each, check }));
  await inRanges(sql, named, report, async ({ check, of, find }, range) => {
    const faults = await find(sql, range).catch((error: unknown) =>
      isAboutValues(error) ? { count: 1, ids: [] } : Promise.reject(error),
    );
    if (faults.count === 0) return;
    const earlier = findings.get(check) ?? { count: 0, ids: [] };
    findings.set(check, {
      check,
      of,
      count: earlier.count + faults.count,
      ids: [...earlier.ids, ...faults.ids].slice(0, MOST_NAMED),
      repairable: check in RUNNING_TOTALS,
    } as Finding);
  });
  return [...findings.values()];
}

/** Recomputes every running total from history, and checks that history agrees with itself. Sound books give nothing. */
export const audit = (sql: Sql, report?: Progress): Promise<Finding[]> =>
  findingsOf(sql, { ...RUNNING_TOTALS, ...INVARIANTS }, report);

/** Only the faults that no repair can mend. */
export const auditHistory = (sql: Sql, report?: Progress): Promise<Finding[]> =>
  findingsOf(sql, INVARIANTS, report);

export const auditBooks = query(({ sql }): Promise<Finding[]> => audit(sql));

export const repairTotals = operation(({ sql }): Promise<void> => rework(sql));
