import { first, type Sql } from "@/database/sql";

export interface Table {
  name: string;
  columns: string[];
  /** The columns that order its rows. */
  keys: string[];
  /** Those that hold whole numbers. */
  numbers: string[];
}

/** They mean nothing on another phone. Formats 1 and 2 had `drafts`, and left it out. */
const DEVICE_TABLES = ["device_notes", "saved_forms", "drafts"];

/** SQLite's own table of AUTOINCREMENT counters. */
export const COUNTERS: Table = {
  name: "sqlite_sequence",
  columns: ["name", "seq"],
  keys: ["name"],
  numbers: ["seq"],
};

export const quoted = (names: readonly string[]): string => names.map((name) => `"${name}"`).join(", ");

const namesOf = (columns: readonly { name: string }[]): string[] => columns.map(({ name }) => name);

/** What a backup holds. It is read from the schema, so a table added later is in it without being listed. */
export async function backedUpTables(sql: Sql): Promise<Table[]> {
  const columns = await sql.all<{ owner: string; name: string; type: string; pk: number }>(
    `SELECT t.name AS owner, c.name, c.type, c.pk FROM sqlite_schema t, pragma_table_info(t.name) c
     WHERE t.type = 'table' AND t.name NOT GLOB 'sqlite_*' ORDER BY t.rowid, c.cid`,
  );
  const names = [...new Set(columns.map(({ owner }) => owner))].filter(
    (name) => !DEVICE_TABLES.includes(name),
  );
  const tables = names.map((name) => {
    const own = columns.filter(({ owner }) => owner === name);
    const keys = own.filter(({ pk }) => pk > 0).sort((a, b) => a.pk - b.pk);
    if (keys.length === 0) throw new Error(`The table ${name} needs a primary key to be backed up`);
    const numbers = own.filter(({ type }) => type === "INTEGER");
    return { name, columns: namesOf(own), keys: namesOf(keys), numbers: namesOf(numbers) };
  });
  // Last, because loading the other tables moves the counters.
  return [...tables, COUNTERS];
}

/** SQLite holds 64 bits, and JavaScript would round what lies past 53. */
export async function holdsInexactNumber(sql: Sql, { name, numbers }: Table): Promise<boolean> {
  const most = Number.MAX_SAFE_INTEGER;
  const tests = ["false", ...numbers.map((column) => `"${column}" NOT BETWEEN -${most} AND ${most}`)];
  return !!(await first(sql, `SELECT 1 FROM "${name}" WHERE ${tests.join(" OR ")} LIMIT 1`));
}
