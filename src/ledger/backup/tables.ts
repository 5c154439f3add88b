import type { Sql } from "@/database/sql";

export interface Table {
  name: string;
  columns: string[];
  /** The columns that order its rows. */
  keys: string[];
}

/** They mean nothing on another phone. Formats 1 and 2 had `drafts`, and left it out. */
const DEVICE_TABLES = ["device_notes", "saved_forms", "drafts"];

/** SQLite's own table of AUTOINCREMENT counters. */
export const COUNTERS: Table = { name: "sqlite_sequence", columns: ["name", "seq"], keys: ["name"] };

export const quoted = (names: readonly string[]): string => names.map((name) => `"${name}"`).join(", ");

/** What a backup holds. It is read from the schema, so a table added later is in it without being listed. */
export async function backedUpTables(sql: Sql): Promise<Table[]> {
  const columns = await sql.all<{ owner: string; name: string; pk: number }>(
    `SELECT t.name AS owner, c.name, c.pk FROM sqlite_schema t, pragma_table_info(t.name) c
     WHERE t.type = 'table' AND t.name NOT GLOB 'sqlite_*' ORDER BY t.rowid, c.cid`,
  );
  const names = [...new Set(columns.map(({ owner }) => owner))].filter(
    (name) => !DEVICE_TABLES.includes(name),
  );
  const tables = names.map((name) => {
    const own = columns.filter(({ owner }) => owner === name);
    const keys = own.filter(({ pk }) => pk > 0).sort((a, b) => a.pk - b.pk);
    if (keys.length === 0) throw new Error(`The table ${name} needs a primary key to be backed up`);
    return { name, columns: own.map((column) => column.name), keys: keys.map((column) => column.name) };
  });
  // Last, because loading the other tables moves the counters.
  return [...tables, COUNTERS];
}
