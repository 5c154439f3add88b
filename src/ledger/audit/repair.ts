import type { Sql } from "@/database/sql";
import type { OneSide } from "../debts/entries";
import { settle } from "../debts/settle";
import type { Progress } from "../progress";
import { recomputeTotals, RUNNING_TOTALS } from "./runningTotals";
import { setAside, TRIGGERS } from "./setAside";

/** Allocations only link debts to credits, so those that no longer fit can be made again, and no balance changes. */
const RELEASE_EXCESS = `
  WITH due (id, open) AS (${RUNNING_TOTALS.openAmounts.fromHistory}),
    excess AS MATERIALIZED (
      SELECT id FROM due JOIN entries USING (id)
      WHERE iif(voided, due.open <> 0, due.open NOT BETWEEN min(amount, 0) AND max(amount, 0)))
  DELETE FROM allocations WHERE debt_id IN excess OR credit_id IN excess OR NOT EXISTS (
    SELECT 1 FROM entries debt, entries credit WHERE debt.id = debt_id AND credit.id = credit_id
      AND debt.amount > 0 AND credit.amount < 0 AND (debt.contact_id, debt.side) = (credit.contact_id, credit.side))`;

/** Works out again all that follows from the records. It changes none of them. */
export async function rework(sql: Sql, report?: Progress): Promise<void> {
  const putBack = await setAside(sql, TRIGGERS);
  await sql.run(RELEASE_EXCESS);
  await recomputeTotals(sql, report);
  await putBack();
  const unsettled = await sql.all<OneSide>(
    `SELECT contact_id AS contactId, side FROM entries WHERE open <> 0
     GROUP BY 1, 2 HAVING min(open) < 0 AND max(open) > 0`,
  );
  for (const side of unsettled) await settle(sql, side);
}
