import { formatVersion } from "@/database/open";
import { first, one, type Sql, type SqlValue } from "@/database/sql";
import { faultsIn, type NamedRecord } from "../audit/names";
import { DamagedBooks, isSoundFile } from "../audit/soundFile";
import { housekeeping, workDoneIn, type Book } from "../book";
import type { IsoDate } from "../dates/calendar";
import { partOf } from "../progress";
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
import { lossOf, type Loss } from "./loss";
import { protect } from "./protection";
import { backedUpTables, quoted, type Table } from "./tables";

const ROWS_A_PAGE = 2000;

export interface Snapshot {
  takenOn: IsoDate;
  /** How much work the books in use had seen then, by `workDoneIn`. */
  moment: number;
}

export interface WrittenBackup extends Snapshot {
  /** Records that disagree with others. They are in the file as they are. */
  faults: NamedRecord[];
  /** What damage has cost these books, unless the owner has dealt with it. */
  loss: Loss | null;
}

/**
 * Writes the books to an empty file, protected if there is a key, and reads it back. Nothing else uses the database
 * while it is copied. Books whose file is damaged are rejected with `DamagedBooks`, before anything is written.
 */
export async function writeBackup(
  { database, today }: Book,
  target: BackupTarget,
  job: Job,
  key: string | null = null,
): Promise<WrittenBackup> {
  let file = target;
  const pieces: { length: number; digest: string }[] = [];
  async function write(text: string): Promise<void> {
    const bytes = new TextEncoder().encode(text);
    pieces.push({ length: bytes.length, digest: await job.digest(bytes) });
    await file.write(bytes);
  }

  const written = await database.read(async (sql) => {
    if (!(await isSoundFile(sql, partOf(job.report, 0, 0.35)))) throw new DamagedBooks();
    const faults = await faultsIn(sql, partOf(job.report, 0.35, 0.55));
    if (key !== null) file = await protect(target, key, job);
    await writeTables(sql, today, write, stepOf(job, 0.55, 0.9));
    return { takenOn: today, moment: workDoneIn(sql), faults, loss: await lossOf(sql) };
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

/**
 * For when the file is known to have arrived. Work done since the snapshot still counts as unsaved. A folder may be on
 * the phone itself, so a file there does not end the call for a backup.
 */
export const markBackedUp = housekeeping(
  ({ sql }, { takenOn, moment, to }: Snapshot & { to?: "folder" }): Promise<void> => {
    const since = workDoneIn(sql) === moment ? null : takenOn;
    return to === "folder"
      ? sql.run("UPDATE business SET unfiled_since = ?", [since])
      : sql.run("UPDATE business SET unsaved_since = ?, last_backup_on = ?", [since, takenOn]);
  },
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
async function pageOfRows(
  sql: Sql,
  { name, columns, keys }: Table,
  after: SqlValue[],
): Promise<{ text: string; rows: number }> {
  const rest = after.length > 0 ? `WHERE (${quoted(keys)}) > (${keys.map(() => "?").join(", ")})` : "";
  const page = `(SELECT group_concat(line, ',' || char(10)) AS text, count(*) AS rows FROM (
      SELECT json_array(${quoted(columns)}) AS line FROM "${name}" ${rest} ORDER BY ${quoted(keys)} LIMIT ${ROWS_A_PAGE}
    ) HAVING count(*) > 0)`;
  const { text, rows, bytes } = await one<{ text: string; rows: number; bytes: number }>(
    sql,
    `SELECT text, rows, octet_length(text) AS bytes FROM ${page}`,
    after,
  );
  if (text.length === bytes || (await first(sql, "SELECT 1 WHERE json_valid(?)", [`[${text}]`])))
    return { text, rows };
  // A damaged letter is no UTF-8, and Android then takes the quote after it for a part of it.
  const { raw } = await one<{ raw: Uint8Array }>(sql, `SELECT CAST(text AS BLOB) AS raw FROM ${page}`, after);
  return { text: new TextDecoder().decode(raw), rows };
}
