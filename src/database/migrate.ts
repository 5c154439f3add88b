import { recomputeTotals } from "@/ledger/audit/runningTotals";
import { partOf, type Progress } from "@/ledger/progress";
import type { Database } from "./database";
import { MIGRATIONS } from "./migrations";
import { INDEXES, TABLES, TRIGGERS } from "./schema";
import type { Sql } from "./sql";
import { SCHEMA_VERSION } from "./version";

/**
 * A table that others refer to can be rebuilt only with foreign keys off. A fault that a book already has must not
 * keep it shut, so rows are copied unchecked, and the audit names it afterwards.
 */
const checking = (on: boolean): string =>
  `PRAGMA foreign_keys = ${on}; PRAGMA ignore_check_constraints = ${!on}`;

/** Each read looks through the whole of a write-ahead log, which a migration would fill with every page of the book. */
const logging = (on: boolean): string => `PRAGMA journal_mode = ${on ? "WAL" : "DELETE"}`;

/** In one transaction, so that a kill or a full disk leaves the book as it was. */
export async function migrate(database: Database, from: number, to: number, report: Progress): Promise<void> {
  const setUp = (on: boolean): Promise<void> =>
    database.read((sql) => sql.script(from === 0 ? checking(on) : `${checking(on)}; ${logging(on)}`));
  await setUp(false);
  await database.write(async (sql) => {
    if (from === 0 && to === SCHEMA_VERSION) {
      await sql.script([TABLES, ...INDEXES, ...TRIGGERS].join("\n"));
    } else {
      report(0);
      for (const step of MIGRATIONS.slice(from, to)) await step(sql, partOf(report, 0, 0.2));
      if (to === SCHEMA_VERSION) await derive(sql, partOf(report, 0.2, 1));
    }
    await sql.script(`PRAGMA user_version = ${to}`);
  });
  await setUp(true);
}

/** A migration moves only history. What follows from it is made again from today's definitions. */
async function derive(sql: Sql, report: Progress): Promise<void> {
  const indexes = INDEXES.flatMap((statements) => statements.split(/(?<=;)/));
  for (const [at, index] of indexes.entries()) {
    report((0.15 * at) / indexes.length);
    await sql.script(index);
  }
  await recomputeTotals(sql, partOf(report, 0.15, 1));
  await sql.script(TRIGGERS.join("\n"));
}
