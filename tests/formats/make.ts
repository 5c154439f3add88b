import { openDatabase } from "@/database/open";
import { SCHEMA_VERSION } from "@/database/version";
import { writeBackup } from "@/ledger/backup/write";
import { newBackupAt, quietJob } from "../../tools/backup/files";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";
import { playMoves } from "../simulation/play";

/** Writes the current format's two fixtures, from random operations. Pick a seed that gives every table rows. */
async function main() {
  const name = `tests/formats/version-${SCHEMA_VERSION}`;
  const book = await playMoves(
    await openDatabase(nodeDriver(`${name}.db`)),
    Number(process.argv[2] ?? 1),
    600,
  );
  await writeBackup(book, newBackupAt(`${name}.backup.json`), quietJob);
  await book.database.read((sql) => sql.script("VACUUM"));
  await book.database.close();
}

void main();
