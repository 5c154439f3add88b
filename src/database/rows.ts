import type { Sql, SqlValue } from "./sql";

type Rows = readonly (readonly SqlValue[])[];

/**
 * The rows travel as one JSON parameter, so any number of them is one statement and one round trip.
 * The OFFSET keeps SQLite from folding the subquery away, which would parse a row again for each column.
 */
const ITEMS = "(SELECT jsonb(value) AS item FROM json_each(?) LIMIT -1 OFFSET 0)";

export function insertion(table: string, columns: string): string {
  const values = columns.split(",").map((_, at) => `item ->> '$[${at}]'`);
  return `INSERT INTO ${table} (${columns}) SELECT ${values.join(", ")} FROM ${ITEMS} WHERE true`;
}

export async function appendRows(
  sql: Sql,
  table: string,
  columns: string,
  rows: Rows,
  onConflict: string = "",
): Promise<void> {
  if (rows.length > 0) await sql.run(`${insertion(table, columns)} ${onConflict}`, [JSON.stringify(rows)]);
}

/** Like `appendRows`, and gives the new ids in the order of the rows. SQLite numbers them one after another. */
export async function insertRows(sql: Sql, table: string, columns: string, rows: Rows): Promise<number[]> {
  if (rows.length === 0) return [];
  const last = await sql.insert(insertion(table, columns), [JSON.stringify(rows)]);
  return rows.map((_, at) => last - rows.length + 1 + at);
}

const placeholders = ({ length }: readonly SqlValue[]): string => `?${",?".repeat(length - 1)}`;

/** Adds one row, given by column name, and gives its id. */
export function insertRow(sql: Sql, table: string, row: Record<string, SqlValue>): Promise<number> {
  const values = Object.values(row);
  return sql.insert(
    `INSERT INTO ${table} (${Object.keys(row).join()}) VALUES (${placeholders(values)})`,
    values,
  );
}

/** Each row is an id, and then the values for `columns`. */
export async function updateRows(sql: Sql, table: string, columns: string, rows: Rows): Promise<void> {
  if (rows.length === 0) return;
  const values = columns.split(",").map((_, at) => `item ->> '$[${at + 1}]'`);
  await sql.run(
    `UPDATE ${table} SET (${columns}) = (${values.join(", ")}) FROM ${ITEMS} WHERE id = item ->> '$[0]'`,
    [JSON.stringify(rows)],
  );
}

export function updateRow(
  sql: Sql,
  table: string,
  id: number,
  columns: string,
  values: SqlValue[],
): Promise<void> {
  return sql.run(`UPDATE ${table} SET (${columns}) = (${placeholders(values)}) WHERE id = ?`, [
    ...values,
    id,
  ]);
}
