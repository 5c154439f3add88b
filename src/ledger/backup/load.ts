import type { Database } from "@/database/database";
import { isBadData } from "@/database/faults";
import { formatVersion, openDatabase } from "@/database/open";
import { insertion } from "@/database/rows";
import { first, type Driver, type Sql } from "@/database/sql";
import { audit } from "../audit/audit";
import { recomputeTotals } from "../audit/runningTotals";
import { partOf, type Progress } from "../progress";
import { BadBackup, reject, stepOf, type BackupSource, type Job } from "./format";
import { parseJson, readHeader, readTables } from "./read";
import { backedUpTables, COUNTERS, holdsInexactNumber, quoted, type Table } from "./tables";

/** The file is scratch until it has passed every check, so it needs no journal on the disk. */
const WHILE_LOADING = "PRAGMA journal_mode = MEMORY; PRAGMA foreign_keys = OFF";

/**
 * Fills a new, empty database from a backup, brings it to today's format and checks it. The books come out
 * without Pro. When the file is refused, the connection is closed and what it holds is to be thrown away.
 */
export async function loadBackup(driver: Driver, file: BackupSource, job: Job): Promise<Database> {
  try {
    const { schemaVersion, exportDate } = await readHeader(file);
    if ((await formatVersion(driver)) !== 0)
      throw new Error("A backup is loaded only into an empty database");
    const asExported = await openDatabase(driver, { version: schemaVersion });
    await driver.script(WHILE_LOADING);
    const intact = await asExported.write((sql) => fill(sql, file, stepOf(job, 0, 0.6)));
    await driver.script("PRAGMA journal_mode = DELETE");

    const database = await openDatabase(driver);
    await database.write(async (sql) => {
      await check(sql, intact, partOf(job.report, 0.6, 1));
      await sql.run("UPDATE business SET is_pro = 0, unsaved_since = NULL, last_backup_on = ?", [exportDate]);
    });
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
  const setAside = await sql.all<{ type: string; name: string; definition: string }>(
    `SELECT type, name, sql AS definition FROM sqlite_schema
     WHERE type IN ('index', 'trigger') AND sql IS NOT NULL ORDER BY rowid`,
  );
  await sql.script(setAside.map(({ type, name }) => `DROP ${type} "${name}"`).join(";"));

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

  for (const [at, { definition }] of setAside.entries()) {
    job.report(0.85 + (0.15 * at) / setAside.length);
    await sql.script(definition);
  }
  return intact;
}

const isNested = (rows: string): boolean =>
  (parseJson(rows) as unknown[]).flat().some((value) => typeof value === "object" && value !== null);

/** The checksum is judged last, so that a changed file is refused for its most telling fault. */
async function check(sql: Sql, intact: boolean, report: Progress): Promise<void> {
  if (!(await first(sql, "SELECT 1 FROM business"))) reject("missingTable", "business");
  let findings = await audit(sql, report);
  if (intact && findings.some(({ repairable }) => repairable)) {
    // These totals were already wrong on the phone that made the file. That must not cost the owner their books.
    await recomputeTotals(sql);
    findings = await audit(sql);
  }
  if (findings.some((finding) => finding.check === "references")) reject("brokenReference");
  if (findings.length > 0) reject("wrongTotals");
  if (!intact) reject("changed");
}
