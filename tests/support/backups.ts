import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { openDatabase } from "@/database/open";
import { loadBackup } from "@/ledger/backup/load";
import { backedUpTables } from "@/ledger/backup/tables";
import { writeBackup } from "@/ledger/backup/write";
import { addDays } from "@/ledger/dates/calendar";
import { Refusal } from "@/ledger/refusal";
import { quietJob } from "../../tools/backup/files";
import { Dice } from "../../tools/ledger/dice";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";
import { MOVES, SET_UP } from "../simulation/moves";
import { World } from "../simulation/world";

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
    contents.business = contents.business.map(({ is_pro, unsaved_since, last_backup_on, ...own }) => own);
    return contents;
  });
}

/** Books that have seen every kind of operation. */
export async function busyBook(seed, steps = 300) {
  const dice = new Dice(seed);
  const world = new World(dice, { database: await openDatabase(nodeDriver()), today: "2025-12-10" });
  const deck = MOVES.flatMap((move) => Array(move.weight).fill(move));
  for (let step = 0; step < steps; step++) {
    if (dice.chance(0.1)) world.book = { ...world.book, today: addDays(world.book.today, 3) };
    const { operation, input } = step === 0 ? SET_UP : dice.pick(deck);
    await operation(world.book, await input(world)).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
  }
  return world.book;
}

/** A folder that goes when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "ledger-test-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}
