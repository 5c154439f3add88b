import type { Progress } from "@/ledger/progress";
import { serialise, type Database } from "./database";
import { migrate } from "./migrate";
import { one, type Driver, type Sql } from "./sql";
import { SCHEMA_VERSION } from "./version";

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

export interface Opening {
  /** An older format, into which a backup of that format can be loaded. */
  version?: number;
  /** Hears only of a migration. */
  report?: Progress;
}

/** Takes over a connection and brings it to today's format. The connection is closed if that fails. */
export async function openDatabase(driver: Driver, opening: Opening = {}): Promise<Database> {
  const { version = SCHEMA_VERSION, report = () => undefined } = opening;
  const database = serialise(driver);
  try {
    await driver.script(CONNECTION_SETTINGS);
    const found = await formatVersion(driver);
    if (found > SCHEMA_VERSION) throw new NewerDatabaseError(found);
    if (found < version) await migrate(database, found, version, report);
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
