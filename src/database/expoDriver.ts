import {
  defaultDatabaseDirectory,
  openDatabaseAsync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteStatement,
} from "expo-sqlite";
import { storageIsFull } from "./expoStorage";
import type { Driver, SqlParams } from "./sql";

const MOST_PREPARED = 200;

function explain(error: unknown): never {
  const isFull = /disk I\/O error|unable to open database/i.test(String(error)) && storageIsFull();
  throw isFull ? new Error("No space left on the device", { cause: error }) : error;
}

/**
 * expo-sqlite keeps temporary tables and sorts in memory, which takes hundreds of megabytes to check or index a
 * large book. Android has no folder for them unless it is given one. A browser has none at all.
 */
async function sortOnDisk(connection: SQLiteDatabase): Promise<void> {
  if (process.env.EXPO_OS === "web") return;
  const folder = String(defaultDatabaseDirectory).replaceAll("'", "''");
  // If the folder is refused they stay in memory, which is no reason not to open the books.
  await connection
    .execAsync(`PRAGMA temp_store_directory = '${folder}'; PRAGMA temp_store = FILE`)
    .catch(() => undefined);
}

/** Calls must not overlap, which the database's queue sees to. */
export async function expoDriver(fileName: string): Promise<Driver> {
  // Otherwise all who open one file share a connection, and so its transaction.
  const connection = await openDatabaseAsync(fileName, { useNewConnection: true }).catch(explain);
  await sortOnDisk(connection);
  // Least recently used first. Keeping statements saves two round trips a call.
  const prepared = new Map<string, SQLiteStatement>();

  async function discard(text: string): Promise<void> {
    const statement = prepared.get(text);
    prepared.delete(text);
    // Finalizing a statement that failed reports the failure again, with a vaguer message.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function prepare(text: string): Promise<SQLiteStatement> {
    const statement = prepared.get(text) ?? (await connection.prepareAsync(text).catch(explain));
    prepared.delete(text);
    prepared.set(text, statement);
    const [oldest] = prepared.keys();
    if (prepared.size > MOST_PREPARED && oldest !== undefined) await discard(oldest);
    return statement;
  }

  /** Always reads to the last row, since a statement left half read would block the commit. */
  async function execute<Row>(text: string, params: SqlParams = []): Promise<{ rows: Row[]; id: number }> {
    const statement = await prepare(text);
    try {
      const result = await statement.executeAsync<Row>(bindings(params));
      return { rows: await result.getAllAsync(), id: result.lastInsertRowId };
    } catch (error) {
      await discard(text);
      return explain(error);
    }
  }

  async function close(): Promise<void> {
    for (const text of [...prepared.keys()]) await discard(text);
    await connection.closeAsync();
  }

  let closing: Promise<void> | undefined;
  return {
    all: async <Row>(text: string, params?: SqlParams) => (await execute<Row>(text, params)).rows,
    run: async (text, params) => void (await execute(text, params)),
    insert: async (text, params) => (await execute(text, params)).id,
    script: (text) => connection.execAsync(text).catch(explain),
    close: () => (closing ??= close()),
  };
}

function bindings(params: SqlParams): SQLiteBindParams {
  if (Array.isArray(params)) return params;
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [`$${name}`, value]));
}
