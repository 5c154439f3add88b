import type { Sql } from "@/database/sql";
import type { Progress } from "../progress";

/** Drops the indexes and triggers that `which` picks from the schema, and gives what makes them again. */
export async function setAside(sql: Sql, which: string): Promise<(report?: Progress) => Promise<void>> {
  const dropped = await sql.all<{ type: string; name: string; definition: string }>(
    `SELECT type, name, sql AS definition FROM sqlite_schema WHERE sql IS NOT NULL AND (${which}) ORDER BY rowid`,
  );
  await sql.script(dropped.map(({ type, name }) => `DROP ${type} "${name}";`).join(""));
  return async (report) => {
    for (const [at, { definition }] of dropped.entries()) {
      report?.(at / dropped.length);
      await sql.script(definition);
    }
  };
}

export const TRIGGERS = "type = 'trigger'";
