import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { openDatabase } from "@/database/open";
import { loadBackup } from "@/ledger/backup/load";
import { backedUpTables } from "@/ledger/backup/tables";
import { writeBackup } from "@/ledger/backup/write";
import { quietJob } from "../../tools/backup/files";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";
import { playMoves } from "../simulation/play";

/** A backup file in memory. */
export function memoryFile(content: string | Uint8Array = "") {
  let bytes = Buffer.from(content);
  return {
    get size() {
      return bytes.length;
    },
    get text() {
      return bytes.toString();
    },
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    write: async (text) => void (bytes = Buffer.concat([bytes, Buffer.from(text)])),
  };
}

export async function backupOf(book) {
  const file = memoryFile();
  await writeBackup(book, file, quietJob);
  return file;
}

export const restored = (content) => loadBackup(nodeDriver(), memoryFile(content), quietJob);

export const rowsOf = (book, statement) => book.database.read((sql) => sql.all(statement));

/** Every row that a backup carries, less the business's columns that belong to the device. */
export function contentsOf(database) {
  return database.read(async (sql) => {
    const contents = {};
    for (const { name, keys } of await backedUpTables(sql)) {
      contents[name] = await sql.all(`SELECT * FROM ${name} ORDER BY ${keys.map((key) => `"${key}"`)}`);
    }
    contents.business = contents.business.map(
      ({ is_pro, unsaved_since, unfiled_since, last_backup_on, ...own }) => own,
    );
    return contents;
  });
}

/** Books that have seen every kind of operation. */
export const busyBook = async (seed, steps = 300) => playMoves(await openDatabase(nodeDriver()), seed, steps);

/** A folder that goes when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "ledger-test-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}
