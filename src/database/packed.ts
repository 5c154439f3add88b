import { one, type Sql, type SqlParams } from "./sql";

type Lists<Rows> = {
  [Name in keyof Rows]: { columns: readonly (keyof Rows[Name] & string)[]; select: string };
};

/** Several short lists in one statement, since each statement is three round trips on a phone. */
export async function packedTogether<Rows>(
  sql: Sql,
  lists: Lists<Rows>,
  params?: SqlParams,
): Promise<{ [Name in keyof Rows]: Rows[Name][] }> {
  const selects = Object.entries<{ columns: readonly string[]; select: string }>(lists).map(
    ([name, { columns, select }]) =>
      `'${name}', (SELECT json_group_array(json_object(${columns.map((column) => `'${column}', ${column}`).join()}))
         FROM (${select}))`,
  );
  const { all } = await one<{ all: string }>(sql, `SELECT json_object(${selects.join()}) AS "all"`, params);
  return JSON.parse(all);
}

/** For a few figures of thousands of records. They travel as one value, since a phone converts each value by itself. */
export async function packed<Row>(
  sql: Sql,
  columns: readonly (keyof Row & string)[],
  select: string,
  params?: SqlParams,
): Promise<Row[]> {
  return (await packedTogether<{ rows: Row }>(sql, { rows: { columns, select } }, params)).rows;
}
