import { one, type Sql, type SqlParams } from "./sql";

/** For a few figures of thousands of records. They travel as one value, since a phone converts each value by itself. */
export async function packed<Row>(
  sql: Sql,
  columns: readonly (keyof Row & string)[],
  statement: string,
  params?: SqlParams,
): Promise<Row[]> {
  const { rows } = await one<{ rows: string }>(
    sql,
    `SELECT json_group_array(json_object(${columns.map((column) => `'${column}', ${column}`).join()})) AS rows
     FROM (${statement})`,
    params,
  );
  return JSON.parse(rows) as Row[];
}
