import type { Progress } from "@/ledger/progress";
import { byRows, inRange, inRanges } from "../ranges";
import { one, type Sql } from "../sql";

/** A migration starts with this. The runner makes them again after the last one. */
export async function dropIndexesAndTriggers(sql: Sql): Promise<void> {
  const found = await sql.all<{ type: string; name: string }>(
    "SELECT type, name FROM sqlite_schema WHERE type <> 'table' AND sql IS NOT NULL",
  );
  await sql.script(found.map(({ type, name }) => `DROP ${type} "${name}";`).join(""));
}

export interface Rebuilding {
  /** By column, SQL over the row `old`. The others keep their value, or take their default if they are new. */
  values?: Record<string, string>;
  /** Other tables that those values read. Each row must match one at the most. */
  joins?: string;
  /** For a large table: the whole number that leads its key, by which it is copied piece by piece. */
  progress?: { key: string; report: Progress };
}

async function columnsOf(sql: Sql, table: string): Promise<string[]> {
  const columns = await sql.all<{ name: string }>("SELECT name FROM pragma_table_info(?)", [table]);
  return columns.map(({ name }) => name);
}

/** Gives a table a new definition by SQLite's own recipe, which leaves other tables' references to it intact. */
export async function rebuildTable(
  sql: Sql,
  table: string,
  definition: string,
  { values = {}, joins = "", progress }: Rebuilding = {},
): Promise<void> {
  const rebuilt = `rebuilt_${table}`;
  await sql.script(`CREATE TABLE ${rebuilt} ${definition}`);
  const had = await columnsOf(sql, table);
  const columns = (await columnsOf(sql, rebuilt)).filter((name) => name in values || had.includes(name));
  const copy = `INSERT INTO ${rebuilt} (${columns.join()})
    SELECT ${columns.map((name) => values[name] ?? `old.${name}`).join()} FROM ${table} old ${joins}`;
  if (progress) {
    const { key, report } = progress;
    await inRanges(sql, [{ cut: byRows(table, key, 20_000) }], report, (_, range) =>
      sql.run(`${copy} WHERE ${inRange(`old.${key}`)}`, range),
    );
  } else {
    await sql.script(copy);
  }
  const { lost } = await one<{ lost: number }>(
    sql,
    `SELECT (SELECT count(*) FROM ${table}) - (SELECT count(*) FROM ${rebuilt}) AS lost`,
  );
  if (lost !== 0) throw new Error(`The copy of ${table} does not have all of its rows`);
  // The counter goes with the rows, or a deleted record's id would be given again.
  await sql.script(`DELETE FROM sqlite_sequence WHERE name = '${rebuilt}';
    UPDATE sqlite_sequence SET name = '${rebuilt}' WHERE name = '${table}';
    DROP TABLE ${table};
    ALTER TABLE ${rebuilt} RENAME TO ${table}`);
}
