import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { openDatabase } from "@/database/open";
import type { Driver } from "@/database/sql";
import { writeBackup } from "@/ledger/backup/write";
import { localDateOf } from "@/ledger/dates/calendar";
import { newBackupAt, quietJob } from "../backup/files";
import { nodeDriver } from "../sqlite/nodeDriver";
import { replay } from "./replay";
import { Session } from "./session";
import { startFrom } from "./startFrom";

/** A commit walks every page that is in memory, so the app's small pages would take a third of a long replay. */
async function inMemory(): Promise<Driver> {
  const driver = nodeDriver();
  await driver.script("PRAGMA page_size = 8192; PRAGMA user_version = 0");
  return driver;
}

async function main(scratch: string): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { db: { type: "string" }, backup: { type: "string" }, from: { type: "string" } },
  });
  const [file] = positionals;
  if (!file) throw new Error("Usage: npm run replay -- FILE [--db PATH] [--backup PATH] [--from BOOKS]");
  const database = values.from
    ? await startFrom(values.from, values.db ?? join(scratch, "book.db"))
    : await openDatabase(values.db ? nodeDriver(values.db) : await inMemory());
  const session = new Session({ database, today: localDateOf(new Date()) }, values.db);
  if (values.from) await session.meetBook();
  await replay(session, file, (outcome) => console.log(JSON.stringify(outcome)));
  if (values.backup) await writeBackup(session.book, newBackupAt(values.backup), quietJob);
  await session.book.database.close();
}

const scratch = mkdtempSync(join(tmpdir(), "ledger-replay-"));
main(scratch)
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  })
  .finally(() => rmSync(scratch, { recursive: true }));
