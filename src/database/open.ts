import { serialise, type Database } from "./database";
import { MIGRATIONS, SCHEMA_VERSION } from "./migrations";
import { one, type Driver } from "./sql";

export class NewerDatabaseError extends Error {
  constructor(readonly version: number) {
    super(`The database has format version ${version}, and this app reads up to ${SCHEMA_VERSION}`);
  }
}

/** With FULL, a commit has reached the disk before it is confirmed. Apple's disks need `fullfsync` for that. */
const CONNECTION_SETTINGS = `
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

export async function migrate(database: Database, version: number = SCHEMA_VERSION): Promise<void> {
  const { user_version: found } = await database.read((sql) =>
    one<{ user_version: number }>(sql, "PRAGMA user_version"),
  );
  if (found > SCHEMA_VERSION) throw new NewerDatabaseError(found);
  for (let next = found; next < version; next++) {
    await database.write((sql) => sql.script(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`));
  }
}
