import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { openDatabase } from "@/database/open";
import type { Driver } from "@/database/sql";
import { writeBackup, type WrittenBackup } from "@/ledger/backup/write";
import { localDateOf } from "@/ledger/dates/calendar";
import { newBackupAt, quietJob } from "../backup/files";
import { nodeDriver } from "../sqlite/nodeDriver";
import { replay } from "./replay";
import { Session } from "./session";
import { backUpDatabase, startFrom } from "./startFrom";

/** A commit walks every page that is in memory, so the app's small pages would take a third of a long replay. */
async function inMemory(): Promise<Driver> {
  const driver = nodeDriver();
  await driver.script("PRAGMA page_size = 8192; PRAGMA user_version = 0");
  return driver;
}

const USAGE = `Usage: npm run replay -- FILE [--db PATH] [--backup PATH] [--from BOOKS]
       npm run replay -- --from BOOKS --backup PATH`;

/** Says what the app would say of a backup's flaws. The standard output is the scenario's. */
function tell({ loss, faults }: WrittenBackup): void {
  const check = [...faults, ...(loss?.records ?? [])];
  if (loss || check.length > 0) console.error(JSON.stringify({ missing: loss?.missing ?? [], check }));
}

async function main(scratch: string): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      db: { type: "string" },
      backup: { type: "string", default: process.env.REPLAY_BACKUP },
      from: { type: "string" },
    },
  });
  const [file] = positionals;
  const today = localDateOf(new Date());
  if (!file && values.from && values.backup)
    return tell(await backUpDatabase(values.from, values.backup, today));
  if (!file) throw new Error(USAGE);
  const database = values.from
    ? await startFrom(values.from, values.db ?? join(scratch, "book.db"))
    : await openDatabase(values.db ? nodeDriver(values.db) : await inMemory());
  const session = new Session({ database, today }, values.db);
  if (values.from) await session.meetBook();
  await replay(session, file, (outcome) => console.log(JSON.stringify(outcome)));
  if (values.backup) tell(await writeBackup(session.book, newBackupAt(values.backup), quietJob));
  await session.book.database.close();
}

const scratch = mkdtempSync(join(tmpdir(), "ledger-replay-"));
main(scratch)
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  })
  .finally(() => rmSync(scratch, { recursive: true }));
