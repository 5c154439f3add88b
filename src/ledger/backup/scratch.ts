import { serialise } from "@/database/database";
import type { Driver, Sql } from "@/database/sql";

/** The file is scratch until it has passed every check, so it needs no journal on the disk. */
export async function fillScratch<Result>(
  driver: Driver,
  fill: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  await driver.script("PRAGMA journal_mode = MEMORY; PRAGMA foreign_keys = OFF");
  const result = await serialise(driver).write(fill);
  await driver.script("PRAGMA journal_mode = DELETE");
  return result;
}
