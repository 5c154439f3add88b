import { isBadData } from "@/database/faults";
import type { Cut, Range } from "@/database/ranges";
import { one, type Sql, type SqlParams } from "@/database/sql";
import { Refusal } from "../refusal";

/** A table whose rows have an id by which the owner can be told of them. */
export type Records =
  "documents" | "payments" | "entries" | "contacts" | "products" | "accounts" | "stock_batches";

export interface Faults {
  count: number;
  /** The first few records at fault. */
  ids: number[];
}

export interface Check {
  /** Null when no one record is at fault. */
  of: Records | null;
  /** For one that reads every line or movement. It is then given each range in turn. */
  cut?: Cut;
  find(sql: Sql, range?: Range): Promise<Faults>;
}

export const MOST_NAMED = 20;

/** A stored figure is past all reason, so that working with it fails. */
export const isAboutValues = (error: unknown): boolean =>
  isBadData(error) || error instanceof Refusal || error instanceof RangeError || error instanceof SyntaxError;

/** `faults` selects an `id` for each fault. */
export async function faultsOf(sql: Sql, faults: string, params?: SqlParams): Promise<Faults> {
  const { count, ids } = await one<{ count: number; ids: string }>(
    sql,
    `WITH faults AS MATERIALIZED (${faults})
     SELECT count(*) AS count, (
       SELECT json_group_array(id) FROM (SELECT DISTINCT id FROM faults WHERE id NOTNULL LIMIT ${MOST_NAMED})) AS ids
     FROM faults`,
    params,
  );
  return { count, ids: JSON.parse(ids) as number[] };
}

export const checkBy = (of: Records | null, faults: string, cut?: Cut): Check => ({
  of,
  cut,
  find: (sql, range) => faultsOf(sql, faults, range),
});
