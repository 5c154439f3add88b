import { appendRows } from "@/database/rows";
import { first, type Flag, type Sql } from "@/database/sql";

type UsedNumber = [businessId: string, prefix: string, year: string, lastUsed: number];

/** What passes from one set of books to the next. The device's record keeps it for when they cannot be read. */
export interface Legacy {
  isPro: Flag;
  numbers: UsedNumber[];
}

const KEEP_HIGHER =
  "ON CONFLICT DO UPDATE SET last_used = excluded.last_used WHERE excluded.last_used > last_used";

/** One row, since it is read after every save. */
async function legacyFrom(sql: Sql, owner: string, numbers: string): Promise<Legacy | undefined> {
  const row = await first<{ isPro: Flag; numbers: string }>(
    sql,
    `SELECT is_pro AS isPro, (
       SELECT json_group_array(json_array(business_id, prefix, year, last_used)) FROM ${numbers}
     ) AS numbers FROM ${owner}`,
  );
  return row && { isPro: row.isPro, numbers: JSON.parse(row.numbers) as UsedNumber[] };
}

/** Undefined for books that have no business yet. */
export const legacyOf = (book: Sql): Promise<Legacy | undefined> =>
  legacyFrom(
    book,
    "business",
    "(SELECT id AS business_id, n.* FROM business, number_sequences n WHERE last_used > 0)",
  );

export const recall = (device: Sql): Promise<Legacy | undefined> =>
  legacyFrom(device, "device", "used_numbers");

/** Writes nothing when nothing is new. */
export async function remember(device: Sql, { isPro, numbers }: Legacy): Promise<void> {
  await device.run("UPDATE device SET is_pro = $isPro WHERE is_pro <> $isPro", { isPro });
  await appendRows(device, "used_numbers", "business_id, prefix, year, last_used", numbers, KEEP_HIGHER);
}

/**
 * Gives books the device's Pro, and the highest numbers that the same business has used on it. Empty books stand in
 * for a business whose own were lost, so they take the highest of any.
 */
export async function inherit(book: Sql, { isPro, numbers }: Legacy): Promise<void> {
  const business = await first<{ id: string }>(book, "UPDATE business SET is_pro = ? RETURNING id", [isPro]);
  const rows = numbers.flatMap(([owner, ...used]) => (!business || owner === business.id ? [used] : []));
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
