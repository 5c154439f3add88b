import type { Database } from "@/database/database";
import type { Sql } from "@/database/sql";
import { audit, findingsOf } from "../audit/audit";
import { isAboutValues } from "../audit/check";
import { INVARIANTS } from "../audit/invariants";
import { nameRecords, type Pointed } from "../audit/names";
import { rework } from "../audit/repair";
import { RUNNING_TOTALS } from "../audit/runningTotals";
import { setAside, TRIGGERS } from "../audit/setAside";
import { partOf, type Progress } from "../progress";
import { kindOfTable, LOSS, lossOf, type Harm, type Loss } from "./loss";
import { addStandIns } from "./standIns";

const { contactBalances, accountBalances, stockLevels } = RUNNING_TOTALS;

/** Makes books that have been copied from a faulty source fit for use, and notes in them what the owner must check. */
export async function mendBooks(
  database: Database,
  harm: Harm,
  report: Progress,
  businessId?: string,
): Promise<void> {
  await database.read((sql) => sql.script("PRAGMA foreign_keys = OFF"));
  await database.write(async (sql) => {
    const putBack = await setAside(sql, TRIGGERS);
    const { documentNumbers } = INVARIANTS;
    const misnumbered = harm.missing.includes("number_sequences")
      ? []
      : await findingsOf(sql, { documentNumbers });
    const doubtful = [...harm.records, ...misnumbered, ...(await addStandIns(sql, harm, businessId))];
    await putBack();
    // The stored totals still count what is lost or changed, so they tell whom it concerns.
    for (const total of [contactBalances, accountBalances, stockLevels]) {
      if (harm.missing.includes(total.table)) continue;
      doubtful.push(...(await findingsOf(sql, { total })));
    }

    const findings = await audit(sql, partOf(report, 0.1, 0.5));
    if (findings.some(({ repairable }) => repairable)) await reworkIfPossible(sql, partOf(report, 0.5, 1));
    await noteLoss(sql, harm, doubtful);
  });
  await database.read((sql) => sql.script("PRAGMA foreign_keys = ON"));
}

async function reworkIfPossible(sql: Sql, report: Progress): Promise<void> {
  await sql.run("SAVEPOINT reworking");
  await rework(sql, report).catch(async (error: unknown) => {
    if (!isAboutValues(error)) throw error;
    // A figure has been made absurd. The totals stay as they were, and the audit goes on naming it.
    await sql.run("ROLLBACK TO reworking");
  });
}

async function noteLoss(sql: Sql, harm: Harm, doubtful: readonly Pointed[]): Promise<void> {
  const earlier = await lossOf(sql);
  const kinds = harm.missing.flatMap((table) => kindOfTable(table) ?? []);
  const loss: Loss = {
    missing: [...new Set([...(earlier?.missing ?? []), ...kinds])],
    records: await nameRecords(sql, [
      ...(earlier?.records ?? []).map(({ of, id }) => ({ of, ids: [id] })),
      ...doubtful,
    ]),
  };
  if (loss.missing.length + loss.records.length > 0)
    await sql.run("REPLACE INTO preferences VALUES (?, ?)", [LOSS.name, JSON.stringify(loss)]);
}
