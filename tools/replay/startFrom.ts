import { copyFileSync, existsSync } from "node:fs";
import type { Database } from "@/database/database";
import { withSideFiles } from "@/database/fileName";
import { openDatabase } from "@/database/open";
import { loadBackup } from "@/ledger/backup/load";
import { backupAt, quietJob } from "../backup/files";
import { nodeDriver } from "../sqlite/nodeDriver";
import { removeDatabase } from "../sqlite/nodeFiles";

const SQLITE_HEADER = "SQLite format 3";

/** Opens a copy of a database, or restores a backup, at `path`. The file that it is given stays as it is. */
export async function startFrom(books: string, path: string): Promise<Database> {
  const file = backupAt(books);
  const start = Buffer.from(await file.read(0, SQLITE_HEADER.length)).toString();
  if (existsSync(path)) throw new Error(`${path} is there already, and --from would replace it`);
  removeDatabase(path);
  if (start !== SQLITE_HEADER) return loadBackup(nodeDriver(path), file, quietJob);
  const copies = withSideFiles(path);
  for (const [at, side] of withSideFiles(books).entries())
    if (existsSync(side)) copyFileSync(side, copies[at] as string);
  return openDatabase(nodeDriver(path));
}
