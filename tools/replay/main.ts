import { parseArgs } from "node:util";
import { openDatabase } from "@/database/open";
import { writeBackup } from "@/ledger/backup/write";
import { localDateOf } from "@/ledger/dates/calendar";
import { newBackupAt, quietJob } from "../backup/files";
import { nodeDriver } from "../sqlite/nodeDriver";
import { replay } from "./replay";
import { Session } from "./session";

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { db: { type: "string" }, backup: { type: "string" } },
  });
  const [file] = positionals;
  if (!file) throw new Error("Usage: npm run replay -- FILE [--db PATH] [--backup PATH]");
  const session = new Session(
    {
      database: await openDatabase(nodeDriver(values.db)),
      today: localDateOf(new Date()),
    },
    values.db,
  );
  await replay(session, file, (outcome) => console.log(JSON.stringify(outcome)));
  if (values.backup) await writeBackup(session.book, newBackupAt(values.backup), quietJob);
  await session.book.database.close();
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
