import { isBadData, isDamage } from "@/database/faults";
import { first, one, type Sql } from "@/database/sql";
import { backedUpTables, holdsInexactNumber } from "../backup/tables";
import { HAS_LOST_ITS_BUSINESS } from "../backup/unsavedWork";
import type { Progress } from "../progress";

export class DamagedBooks extends Error {
  constructor() {
    super("The database disk image is malformed");
  }
}

/** Without comments and spaces, and without the quotes that a migration puts around a name. */
const bare = (definition: string): string => definition.replace(/--.*|[\s"]/g, "");

async function hasTodaysTables(sql: Sql): Promise<boolean> {
  const { TABLES } = await import("@/database/schema");
  const { definitions, sharesPages } = await one<{ definitions: string | null; sharesPages: number }>(
    sql,
    `SELECT group_concat(sql, char(10) || ';') FILTER (WHERE type = 'table' AND typeof(name) = 'text' AND instr(sql, name))
       AS definitions, count(DISTINCT rootpage) < count(*) AS sharesPages
     FROM sqlite_schema WHERE rootpage > 0`,
  );
  const found = new Set(bare(definitions ?? "").split(";"));
  return (
    !sharesPages &&
    bare(TABLES)
      .split(";")
      .every((table) => !table || found.has(table))
  );
}

/**
 * True when every page, index and value of the file is as SQLite and the schema want it, and no row refers to one
 * that is not there. Such rows always load again. It goes a table at a time, for the sake of progress.
 */
export async function isSoundFile(sql: Sql, report: Progress): Promise<boolean> {
  const isIntact = async (table: string): Promise<boolean> =>
    (await one<{ integrity_check: string }>(sql, `PRAGMA integrity_check("${table}")`)).integrity_check ===
    "ok";
  try {
    if (!(await hasTodaysTables(sql))) return false;
    const names = await sql.all<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'");
    const backedUp = await backedUpTables(sql);
    for (const [at, { name }] of [{ name: "sqlite_schema" }, ...names].entries()) {
      report(at / (names.length + 1));
      if (!(await isIntact(name))) return false;
      const table = backedUp.find((each) => each.name === name);
      if (!table) continue;
      if (await holdsInexactNumber(sql, table)) return false;
      if (await first(sql, "SELECT 1 FROM pragma_foreign_key_check(?) LIMIT 1", [name])) return false;
    }
    return !(await first(sql, HAS_LOST_ITS_BUSINESS));
  } catch (error) {
    if (isDamage(error) || isBadData(error)) return false;
    throw error;
  }
}
