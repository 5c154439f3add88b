import { formatVersion } from "@/database/open";
import { one, type Sql, type SqlValue } from "@/database/sql";
import { auditHistory } from "../audit/audit";
import { housekeeping, type Book } from "../book";
import type { IsoDate } from "../dates/calendar";
import { Checksum } from "./checksum";
import {
  FORMAT,
  headerLine,
  lastLine,
  stepOf,
  TABLE_END,
  tableLine,
  type BackupTarget,
  type Job,
} from "./format";
import { protect } from "./protection";
import { backedUpTables, quoted, type Table } from "./tables";

const ROWS_A_PAGE = 2000;

export interface Snapshot {
  takenOn: IsoDate;
  /** The connection's count of changed rows at that moment. */
  changes: number;
}

export interface WrittenBackup extends Snapshot {
  /** False when the books themselves have a fault for which a restore would refuse the file. */
  restorable: boolean;
}

/**
 * Writes the books to an empty file, protected if there is a key, and reads it back. Nothing else uses the database
 * while it is copied.
 */
export async function writeBackup(
  { database, today }: Book,
  target: BackupTarget,
  job: Job,
  key: string | null = null,
): Promise<WrittenBackup> {
  const file = key === null ? target : await protect(target, key, job);
  const pieces: { length: number; digest: string }[] = [];
  async function write(text: string): Promise<void> {
    const bytes = new TextEncoder().encode(text);
    pieces.push({ length: bytes.length, digest: await job.digest(bytes) });
    await file.write(bytes);
  }

  const written = await database.read(async (sql) => {
    await writeTables(sql, today, write, stepOf(job, 0, 0.6));
    const faults = await auditHistory(sql, stepOf(job, 0.6, 0.9).report);
    const { changes } = await one<{ changes: number }>(sql, "SELECT total_changes() AS changes");
    return { takenOn: today, changes, restorable: faults.length === 0 };
  });
  await file.end?.();

  let offset = 0;
  for (const { length, digest } of pieces) {
    job.report(0.9 + (0.1 * offset) / file.size);
    if (digest !== (await job.digest(await file.read(offset, length)))) break;
    offset += length;
  }
  if (offset !== file.size || offset !== pieces.reduce((sum, { length }) => sum + length, 0))
    throw new Error("The backup did not read back as it was written");
  return written;
}

/** For when the file has been handed over. Work done since the snapshot still counts as unsaved. */
export const markBackedUp = housekeeping(({ sql }, { takenOn, changes }: Snapshot): Promise<void> =>
  sql.run(
    `UPDATE business SET last_backup_on = $takenOn,
       unsaved_since = iif(total_changes() = $changes OR unsaved_since IS NULL, NULL, $takenOn)`,
    { takenOn, changes },
  ),
);

async function writeTables(
  sql: Sql,
  today: IsoDate,
  write: (text: string) => Promise<void>,
  job: Job,
): Promise<void> {
  const checksum = new Checksum(job.digest);
  async function put(text: string): Promise<void> {
    await checksum.add(text);
    await write(`${text}\n`);
  }

  const tables: (Table & { size: number })[] = [];
  for (const table of await backedUpTables(sql)) {
    tables.push({
      ...table,
      ...(await one<{ size: number }>(sql, `SELECT count(*) AS size FROM "${table.name}"`)),
    });
  }
  const allRows = tables.reduce((sum, { size }) => sum + size, 0);
  let done = 0;

  await put(headerLine({ format: FORMAT, schemaVersion: await formatVersion(sql), exportDate: today }));
  for (const table of tables) {
    await put(tableLine(table.name, table.columns));
    let after: SqlValue[] = [];
    for (let left = table.size; left > 0;) {
      job.report(done / allRows);
      const { text, rows } = await pageOfRows(sql, table, after);
      const last = JSON.parse(text.slice(text.lastIndexOf("\n") + 1)) as SqlValue[];
      after = table.keys.map((key) => last[table.columns.indexOf(key)] ?? null);
      left -= rows;
      done += rows;
      await put(left > 0 ? `${text},` : text);
    }
    await put(table === tables.at(-1) ? TABLE_END : `${TABLE_END},`);
  }
  await write(`${lastLine(await checksum.seal())}\n`);
}

/** SQLite builds the text, so a page is one value and one round trip. */
function pageOfRows(
  sql: Sql,
  { name, columns, keys }: Table,
  after: SqlValue[],
): Promise<{ text: string; rows: number }> {
  const rest = after.length > 0 ? `WHERE (${quoted(keys)}) > (${keys.map(() => "?").join(", ")})` : "";
  return one(
    sql,
    `SELECT group_concat(line, ',' || char(10)) AS text, count(*) AS rows FROM (
       SELECT json_array(${quoted(columns)}) AS line FROM "${name}" ${rest} ORDER BY ${quoted(keys)} LIMIT ${ROWS_A_PAGE}
     ) HAVING count(*) > 0`,
    after,
  );
}
