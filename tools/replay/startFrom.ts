import { copyFileSync, existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import type { Database } from "@/database/database";
import { BOOK_FILE, withSideFiles } from "@/database/fileName";
import { NewerDatabaseError, openDatabase } from "@/database/open";
import { isSoundFile } from "@/ledger/audit/soundFile";
import type { BackupTarget } from "@/ledger/backup/format";
import { loadBackup } from "@/ledger/backup/load";
import { Shelf } from "@/ledger/backup/shelf";
import type { WrittenBackup } from "@/ledger/backup/write";
import { localDateOf, type IsoDate } from "@/ledger/dates/calendar";
import { backupAt, newBackupAt, quietJob } from "../backup/files";
import { nodeDriver } from "../sqlite/nodeDriver";
import { nodeFiles, removeDatabase } from "../sqlite/nodeFiles";

/** A damaged database may have lost its own header. */
async function isBackup(path: string): Promise<boolean> {
  const start = Buffer.from(await backupAt(path).read(0, 64)).toString();
  return /^\s*\{\s*"/.test(start);
}

/** Books that will not open for any other reason can still be salvaged. */
function unlessNewer(error: unknown): undefined {
  if (error instanceof NewerDatabaseError) throw error;
}

function copyDatabase(from: string, to: string): void {
  const copies = withSideFiles(to);
  for (const [at, side] of withSideFiles(from).entries())
    if (existsSync(side)) copyFileSync(side, copies[at] as string);
}

/** Starts the app on a copy of a database, which may be damaged, and backs it up as its Back up button does. */
export async function backUpDatabase(books: string, backup: string, today: IsoDate): Promise<WrittenBackup> {
  const phone = mkdtempSync(join(tmpdir(), "ledger-phone-"));
  const shelf = new Shelf(nodeFiles(phone));
  let file: BackupTarget | undefined;
  try {
    if (await isBackup(books)) await (await startFrom(books, join(phone, BOOK_FILE))).close();
    else copyDatabase(books, join(phone, BOOK_FILE));
    await shelf.open().catch(unlessNewer);
    file = newBackupAt(backup);
    return await shelf.backUp(today, file, quietJob);
  } catch (error) {
    if (file) rmSync(backup, { force: true });
    throw error;
  } finally {
    await shelf.close();
    rmSync(phone, { recursive: true });
  }
}

/**
 * Opens a copy of a database, or restores a backup, at `path`. Of a damaged database it takes what a backup would
 * carry over. The file that it is given stays as it is.
 */
export async function startFrom(books: string, path: string): Promise<Database> {
  if (existsSync(path)) throw new Error(`${path} is there already, and --from would replace it`);
  removeDatabase(path);
  if (await isBackup(books)) return loadBackup(nodeDriver(path), backupAt(books), quietJob);
  copyDatabase(books, path);
  const database = await openDatabase(nodeDriver(path)).catch(unlessNewer);
  if (database && (await database.read((sql) => isSoundFile(sql, quietJob.report)))) return database;

  await database?.close();
  removeDatabase(path);
  const salvaged = join(mkdtempSync(join(tmpdir(), "ledger-salvage-")), "backup.json");
  try {
    await backUpDatabase(books, salvaged, localDateOf(new Date()));
    return await startFrom(salvaged, path);
  } finally {
    rmSync(dirname(salvaged), { recursive: true });
  }
}
