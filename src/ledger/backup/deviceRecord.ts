import { serialise } from "@/database/database";
import { isDamage } from "@/database/faults";
import { DEVICE_FILE } from "@/database/fileName";
import { appendRows } from "@/database/rows";
import { first, type DatabaseFiles, type Flag, type Sql } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";

// A tiny database beside the books, for what must outlive any one of them.
const SCHEMA = `
PRAGMA synchronous = EXTRA;
PRAGMA fullfsync = ON;
CREATE TABLE IF NOT EXISTS device (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  current TEXT NOT NULL,
  previous TEXT,
  replaced_on TEXT,
  switches INTEGER NOT NULL,
  is_pro INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE TABLE IF NOT EXISTS used_numbers (
  business_id TEXT NOT NULL,
  prefix TEXT NOT NULL,
  year TEXT NOT NULL,
  last_used INTEGER NOT NULL,
  PRIMARY KEY (business_id, prefix, year)
) STRICT, WITHOUT ROWID;`;

const KEEP_HIGHER =
  "ON CONFLICT DO UPDATE SET last_used = excluded.last_used WHERE excluded.last_used > last_used";

/** Which file holds the books in use, and which holds those that they replaced. */
export interface Pointer {
  current: string;
  previous: string | null;
  replacedOn: IsoDate | null;
  /** How many times the books have been switched. */
  switches: number;
}

type UsedNumber = { businessId: string; prefix: string; year: string; lastUsed: number };

/** What passes from one set of books to the next. */
export interface Legacy {
  isPro: Flag;
  numbers: UsedNumber[];
}

const NUMBER_COLUMNS = "prefix, year, last_used AS lastUsed";

/** Runs the work in one transaction. A record that is damaged starts again, since the books can replace it. */
export async function withDeviceRecord<Result>(
  files: DatabaseFiles,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  async function attempt(): Promise<Result> {
    const driver = await files.open(DEVICE_FILE);
    try {
      await driver.script(SCHEMA);
      return await serialise(driver).write(work);
    } finally {
      await driver.close();
    }
  }
  return attempt().catch(async (error: unknown) => {
    if (!isDamage(error)) throw error;
    await files.remove(DEVICE_FILE);
    return attempt();
  });
}

export function readPointer(device: Sql): Promise<Pointer | undefined> {
  return first(device, "SELECT current, previous, replaced_on AS replacedOn, switches FROM device");
}

export function writePointer(device: Sql, pointer: Pointer): Promise<void> {
  return device.run(
    `INSERT INTO device (only_row, current, previous, replaced_on, switches) VALUES (1, $current, $previous, $replacedOn, $switches)
     ON CONFLICT DO UPDATE SET (current, previous, replaced_on, switches) = ($current, $previous, $replacedOn, $switches)`,
    { ...pointer },
  );
}

/** Undefined for books that have no business yet. */
export async function legacyOf(book: Sql): Promise<Legacy | undefined> {
  const business = await first<{ isPro: Flag }>(book, "SELECT is_pro AS isPro FROM business");
  const numbers = await book.all<UsedNumber>(
    `SELECT id AS businessId, ${NUMBER_COLUMNS} FROM business, number_sequences`,
  );
  return business && { ...business, numbers };
}

/** Writes nothing when nothing is new. */
export async function remember(device: Sql, { isPro, numbers }: Legacy): Promise<void> {
  await device.run("UPDATE device SET is_pro = $isPro WHERE is_pro <> $isPro", { isPro });
  const rows = numbers.map(({ businessId, prefix, year, lastUsed }) => [businessId, prefix, year, lastUsed]);
  await appendRows(device, "used_numbers", "business_id, prefix, year, last_used", rows, KEEP_HIGHER);
}

export async function recall(device: Sql): Promise<Legacy> {
  const row = await first<{ isPro: Flag }>(device, "SELECT is_pro AS isPro FROM device");
  const numbers = await device.all<UsedNumber>(
    `SELECT business_id AS businessId, ${NUMBER_COLUMNS} FROM used_numbers`,
  );
  return { isPro: row?.isPro ?? 0, numbers };
}

/** Gives books the device's Pro, and the highest numbers that the same business has used on it. */
export async function inherit(book: Sql, { isPro, numbers }: Legacy): Promise<void> {
  const business = await first<{ id: string }>(book, "UPDATE business SET is_pro = ? RETURNING id", [isPro]);
  const rows = numbers
    .filter(({ businessId }) => businessId === business?.id)
    .map(({ prefix, year, lastUsed }) => [prefix, year, lastUsed]);
  await appendRows(book, "number_sequences", "prefix, year, last_used", rows, KEEP_HIGHER);
}

type Note = Record<"name" | "value", string>;

export const deviceNotesOf = (book: Sql): Promise<Note[]> => book.all("SELECT name, value FROM device_notes");

export function keepDeviceNotes(book: Sql, notes: readonly Note[]): Promise<void> {
  const rows = notes.map(({ name, value }) => [name, value]);
  return appendRows(
    book,
    "device_notes",
    "name, value",
    rows,
    "ON CONFLICT DO UPDATE SET value = excluded.value",
  );
}
