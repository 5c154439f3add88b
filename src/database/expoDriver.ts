import { openDatabaseAsync, type SQLiteBindParams, type SQLiteStatement } from "expo-sqlite";
import type { Driver, SqlParams } from "./sql";

const MOST_PREPARED = 200;

/** Calls must not overlap, which the database's queue sees to. */
export async function expoDriver(fileName: string): Promise<Driver> {
  const connection = await openDatabaseAsync(fileName);
  // Least recently used first. Keeping statements saves two round trips a call.
  const prepared = new Map<string, SQLiteStatement>();

  async function discard(text: string): Promise<void> {
    const statement = prepared.get(text);
    prepared.delete(text);
    // Finalizing a statement that failed reports the failure again, with a vaguer message.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function prepare(text: string): Promise<SQLiteStatement> {
    const statement = prepared.get(text) ?? (await connection.prepareAsync(text));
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
      throw error;
    }
  }

  return {
    all: async <Row>(text: string, params?: SqlParams) => (await execute<Row>(text, params)).rows,
    run: async (text, params) => void (await execute(text, params)),
    insert: async (text, params) => (await execute(text, params)).id,
    script: (text) => connection.execAsync(text),
    close: async () => {
      for (const text of [...prepared.keys()]) await discard(text);
      await connection.closeAsync();
    },
  };
}

function bindings(params: SqlParams): SQLiteBindParams {
  if (Array.isArray(params)) return params;
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [`$${name}`, value]));
}
