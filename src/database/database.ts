import { createQueue } from "./queue";
import type { Driver, Sql } from "./sql";

type Work<Result> = (sql: Sql) => Promise<Result>;

/** Work runs one piece at a time, so no read sees half an operation. Work must not queue more work. */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Runs the work in one transaction, which is rolled back if it throws. */
  write<Result>(work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function serialise(driver: Driver): Database {
  const queue = createQueue();
  return {
    read: (work) => queue(() => work(driver)),
    write: (work) => queue(() => inTransaction(driver, work)),
    close: () => queue(() => driver.close()),
  };
}

async function inTransaction<Result>(sql: Sql, work: Work<Result>): Promise<Result> {
  await sql.run("BEGIN IMMEDIATE");
  try {
    const result = await work(sql);
    await sql.run("COMMIT");
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has rolled back already, and ROLLBACK fails.
    await sql.run("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
