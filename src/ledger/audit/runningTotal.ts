import type { Sql } from "@/database/sql";
import type { Progress } from "../progress";
import { checkBy, type Check, type Records } from "./check";

/** A figure that is kept up as operations run, and that follows from history. */
export interface RunningTotal extends Check {
  recompute(sql: Sql, report: Progress): Promise<void>;
}

export interface Sum {
  /** Whose id the first key is. */
  of: Records | null;
  table: string;
  keys: readonly string[];
  values: readonly string[];
  /** Selects the keys and then the values, from history alone. */
  fromHistory: string;
}

/** A table of sums, in which a missing row equals a row of zeros. */
export function summed(sum: Sum): RunningTotal & Sum {
  const { of, table, keys, values, fromHistory } = sum;
  const columns = [...keys, ...values].join(", ");
  const differences = `WITH history (${columns}) AS (${fromHistory})
    SELECT ${of ? keys[0] : "NULL"} AS id FROM (
      SELECT ${columns} FROM history
      UNION ALL SELECT ${[...keys, ...values.map((value) => `-${value}`)].join(", ")} FROM ${table}
    ) GROUP BY ${keys.join(", ")} HAVING ${values.map((value) => `sum(${value}) <> 0`).join(" OR ")}`;
  return {
    ...sum,
    ...checkBy(of, differences),
    recompute: (sql) => sql.script(`DELETE FROM ${table}; INSERT INTO ${table} (${columns}) ${fromHistory}`),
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
