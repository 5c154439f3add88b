import { first } from "@/database/sql";
import { housekeeping, query } from "../book";

/** About the phone and not about these books, so it is in no backup, and passes to the books that replace them. */
export const deviceNote = query(async ({ sql }, name: string): Promise<unknown> => {
  const note = await first<{ value: string }>(sql, "SELECT value FROM device_notes WHERE name = ?", [name]);
  return note ? JSON.parse(note.value) : null;
});

/** Null removes it. */
export const setDeviceNote = housekeeping(({ sql }, { name, value }: { name: string; value: unknown }) =>
  value === null
    ? sql.run("DELETE FROM device_notes WHERE name = ?", [name])
    : sql.run("REPLACE INTO device_notes VALUES (?, ?)", [name, JSON.stringify(value)]),
);
