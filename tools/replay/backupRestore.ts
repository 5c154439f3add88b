import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { loadBackup } from "@/ledger/backup/load";
import { writeBackup } from "@/ledger/backup/write";
import { setPro } from "@/ledger/business/operations";
import { businessDetails } from "@/ledger/business/queries";
import { refuse } from "@/ledger/refusal";
import { newBackupAt, quietJob } from "../backup/files";
import { nodeDriver } from "../sqlite/nodeDriver";
import { removeDatabase } from "../sqlite/nodeFiles";
import type { Session } from "./session";

/** Goes on in a new database that holds only what a backup carried over. */
export async function backupRestore(session: Session): Promise<void> {
  const { book, databasePath } = session;
  const { isPro } = (await businessDetails(book)) ?? refuse("notSetUp");
  const folder = mkdtempSync(join(tmpdir(), "ledger-backup-"));
  try {
    const file = newBackupAt(join(folder, "backup.json"));
    await writeBackup(book, file, quietJob);
    await book.database.close();
    if (databasePath) removeDatabase(databasePath);
    session.book = { ...book, database: await loadBackup(nodeDriver(databasePath), file, quietJob) };
    await setPro(session.book, isPro === 1);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
