import { serialise, type Database } from "./database";
import { MIGRATIONS, SCHEMA_VERSION } from "./migrations";
import { one, type Driver, type Sql } from "./sql";

export class NewerDatabaseError extends Error {
  constructor(readonly version: number) {
    super(`The database has format version ${version}, and this app reads up to ${SCHEMA_VERSION}`);
  }
}

/** A sale changes a few bytes on each of 30 to 80 pages, and every one is written whole. Only a new file takes this. */
export const PAGE_BYTES = 1024;

/**
 * With FULL, a commit has reached the disk before it is confirmed. Apple's disks need `fullfsync` for that.
 * The 8 MB cache holds the names of 40,000 products. The log grows to 4 MB, as it would with SQLite's usual pages,
 * and is cut back after a migration or an import has made it much longer.
 */
const CONNECTION_SETTINGS = `
  PRAGMA page_size = ${PAGE_BYTES};
  PRAGMA cache_size = -8000;
  PRAGMA wal_autocheckpoint = 4000;
  PRAGMA journal_size_limit = 8000000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA foreign_keys = ON;
`;

/** Takes over a connection and brings it to `version`. The connection is closed if that fails. */
export async function openDatabase(driver: Driver, version: number = SCHEMA_VERSION): Promise<Database> {
  const database = serialise(driver);
  try {
    await driver.script(CONNECTION_SETTINGS);
    await migrate(database, version);
    return database;
  } catch (error) {
    await driver.close().catch(() => undefined);
    throw error;
  }
}

/** 0 for a file that holds nothing yet. */
export async function formatVersion(sql: Sql): Promise<number> {
  return (await one<{ user_version: number }>(sql, "PRAGMA user_version")).user_version;
}

async function migrate(database: Database, version: number): Promise<void> {
  const found = await database.read(formatVersion);
  if (found > SCHEMA_VERSION) throw new NewerDatabaseError(found);
  for (let next = found; next < version; next++) {
    await database.write((sql) => sql.script(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`));
  }
}
