import { inRange, type Cut, type Range } from "@/database/ranges";
import type { Sql } from "@/database/sql";
import { checkBy, faultsOf, type Check, type Records } from "./check";

/** A figure that is kept up as operations run, and that follows from history. */
export interface RunningTotal extends Check {
  recompute(sql: Sql, range?: Range): Promise<void>;
}

export interface Sum {
  /** Whose id the first key is. */
  of: Records | null;
  table: string;
  keys: readonly string[];
  values: readonly string[];
  /** Selects the keys and then the values, from history alone. */
  fromHistory: string;
  /** With the key that it cuts. `fromHistory` then selects only one range of that. */
  cut?: Cut & { key: string };
}

/** A table of sums, in which a missing row equals a row of zeros. */
export function summed(sum: Sum): RunningTotal & Sum {
  const { of, table, keys, values, fromHistory, cut } = sum;
  const columns = [...keys, ...values].join(", ");
  const stored = cut ? `${table} WHERE ${inRange(cut.key)}` : table;
  const differences = `WITH history (${columns}) AS (${fromHistory})
    SELECT ${of ? keys[0] : "NULL"} AS id FROM (
      SELECT ${columns} FROM history
      UNION ALL SELECT ${[...keys, ...values.map((value) => `-${value}`)].join(", ")} FROM ${stored}
    ) GROUP BY ${keys.join(", ")} HAVING ${values.map((value) => `sum(${value}) <> 0`).join(" OR ")}`;
  return {
    ...sum,
    find: (sql, range) => faultsOf(sql, differences, range),
    async recompute(sql, range) {
      await sql.run(`DELETE FROM ${stored}`, range);
      await sql.run(`INSERT INTO ${table} (${columns}) ${fromHistory}`, range);
    },
  };
}

/** Columns of a table that holds history too. `due` selects their values for one of its rows, named `alias`. */
export function inPlace(
  table: Records,
  alias: string,
  columns: string,
  due: string,
): RunningTotal & Pick<Sum, "fromHistory"> {
  const differs = `(${columns}) IS NOT (SELECT ${due})`;
  return {
    ...checkBy(table, `SELECT id FROM ${table} ${alias} WHERE ${differs}`),
    fromHistory: `SELECT id, ${due} FROM ${table} ${alias}`,
    recompute: (sql) =>
      sql.run(`UPDATE ${table} AS ${alias} SET (${columns}) = (SELECT ${due}) WHERE ${differs}`),
  };
}
