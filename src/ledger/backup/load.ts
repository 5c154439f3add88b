import type { Database } from "@/database/database";
import { isBadData } from "@/database/faults";
import { formatVersion, openDatabase } from "@/database/open";
import { insertion } from "@/database/rows";
import { first, type Driver, type Sql } from "@/database/sql";
import { SCHEMA_VERSION } from "@/database/version";
import { audit } from "../audit/audit";
import { faultsIn, nameRecords, type NamedRecord } from "../audit/names";
import { setAside } from "../audit/setAside";
import { partOf, type Progress } from "../progress";
import { BadBackup, reject, stepOf, type BackupSource, type Job } from "./format";
import { mendBooks } from "./mend";
import { parseJson, readHeader, readTables } from "./read";
import { fillScratch } from "./scratch";
import { backedUpTables, COUNTERS, holdsInexactNumber, quoted, type Table } from "./tables";

/**
 * Fills a new, empty database from a backup, brings it to today's format and checks it. The books come out
 * without Pro. When the file is refused, the connection is closed and what it holds is to be thrown away.
 */
export async function loadBackup(
  driver: Driver,
  file: BackupSource,
  job: Job,
  onFaults?: (records: NamedRecord[]) => void,
): Promise<Database> {
  try {
    const { schemaVersion, exportDate } = await readHeader(file);
    if ((await formatVersion(driver)) !== 0)
      throw new Error("A backup is loaded only into an empty database");
    await openDatabase(driver, { version: schemaVersion });
    const loaded = schemaVersion < SCHEMA_VERSION ? 0.35 : 0.55;
    const intact = await fillScratch(driver, (sql) => fill(sql, file, stepOf(job, 0, loaded)));
    const database = await openDatabase(driver, { report: partOf(job.report, loaded, 0.55) });
    const faults = await check(database, intact, partOf(job.report, 0.55, 1));
    onFaults?.(faults);
    await database.write((sql) =>
      sql.run(
        "UPDATE business SET is_pro = 0, unsaved_since = NULL, unfiled_since = NULL, last_backup_on = ?",
        [exportDate],
      ),
    );
    return database;
  } catch (error) {
    await driver.close().catch(() => undefined);
    if (isBadData(error)) reject("damaged");
    throw error;
  }
}

/**
 * Rows go to SQLite as the file's own text. The tables' types and CHECKs judge each value, many times faster than
 * JavaScript could without a JIT. Triggers would count every row a second time, and an index is quicker to build
 * than to keep up.
 */
async function fill(sql: Sql, file: BackupSource, job: Job): Promise<boolean> {
  const putBack = await setAside(sql, "type IN ('index', 'trigger')");
  const tables = await backedUpTables(sql);
  const awaited = new Map(tables.map((table) => [table.name, table]));
  let current: Table | undefined;
  const intact = await readTables(file, stepOf(job, 0, 0.85), {
    async begin(name, columns) {
      current = awaited.get(name) ?? reject("damaged");
      awaited.delete(name);
      if (quoted(columns) !== quoted(current.columns)) reject("damaged");
      if (current === COUNTERS) await sql.run(`DELETE FROM ${name}`);
    },
    rows(json) {
      const { name, columns } = current ?? reject("damaged");
      return sql.run(insertion(`"${name}"`, quoted(columns)), [json]).catch((error: unknown) => {
        throw isBadData(error) && isNested(json) ? new BadBackup("tooDeep") : error;
      });
    },
  });
  for (const name of awaited.keys()) reject("missingTable", name);
  for (const table of tables) if (await holdsInexactNumber(sql, table)) reject("damaged");

  await putBack(partOf(job.report, 0.85, 1));
  return intact;
}

const isNested = (rows: string): boolean =>
  (parseJson(rows) as unknown[]).flat().some((value) => typeof value === "object" && value !== null);

/**
 * A file that was changed on its way is refused, for its most telling fault. One that is as it was written has only
 * the faults that the books had. Those must not cost the owner their books, so they are mended or named.
 */
async function check(database: Database, intact: boolean, report: Progress): Promise<NamedRecord[]> {
  if (!(await database.read((sql) => first(sql, "SELECT 1 FROM business"))))
    reject("missingTable", "business");
  const findings = await database.read((sql) => audit(sql, partOf(report, 0, 0.9)));
  const hasBrokenReference = findings.some((finding) => finding.check === "references");
  if (!intact)
    reject(hasBrokenReference ? "brokenReference" : findings.length > 0 ? "wrongTotals" : "changed");
  if (!hasBrokenReference && !findings.some(({ repairable }) => repairable))
    return database.read((sql) => nameRecords(sql, findings));
  await mendBooks(database, { missing: [], records: [] }, partOf(report, 0.9, 1));
  return database.read(faultsIn);
}
