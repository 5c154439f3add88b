import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openDatabase } from "@/database/open";
import { Shelf } from "@/ledger/backup/shelf";
import { writeBackup } from "@/ledger/backup/write";
import { localDateOf } from "@/ledger/dates/calendar";
import { nodeDriver } from "../sqlite/nodeDriver";
import { nodeFiles } from "../sqlite/nodeFiles";
import { newBackupAt, quietJob } from "./files";

async function secondsOf(work: () => Promise<unknown>): Promise<number> {
  const started = performance.now();
  await work();
  return Math.round((performance.now() - started) / 100) / 10;
}

/** Backs a book up and restores it on an empty device, as the app does, and prints what that cost. */
async function main(path: string | undefined): Promise<void> {
  if (!path) throw new Error("Usage: npm run bench:backup -- BOOK.db");
  const book = { database: await openDatabase(nodeDriver(path)), today: localDateOf(new Date()) };
  const folder = mkdtempSync(join(tmpdir(), "ledger-backup-"));
  try {
    const file = newBackupAt(join(folder, "backup.json"));
    const backupSeconds = await secondsOf(() => writeBackup(book, file, quietJob));
    await book.database.close();

    const shelf = new Shelf(nodeFiles(folder));
    await shelf.open();
    const restoreSeconds = await secondsOf(async () => {
      await shelf.stage(file, quietJob);
      await shelf.restoreStaged(book.today);
    });
    await shelf.close();

    const fileMb = Math.round(file.size / 1e6);
    const peakProcessMb = Math.round(process.resourceUsage().maxRSS / 1e3);
    console.log(JSON.stringify({ fileMb, backupSeconds, restoreSeconds, peakProcessMb }));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
