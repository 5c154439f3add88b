// The part of expo-sqlite that the app uses, on real SQLite in memory. A database outlives its connections, as a file does.
import { tmpdir } from "node:os";
import BetterSqlite from "better-sqlite3";

export const defaultDatabaseDirectory = tmpdir();

const databases = new Map();

/** As if the app had been reinstalled. */
export const eraseDatabases = () => databases.clear();

export async function deleteDatabaseAsync(name) {
  databases.delete(name);
}

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, new BetterSqlite(":memory:"));
  let database = databases.get(name);
  return {
    async execAsync(text) {
      // Connections share one here, so a reader in the background is given its snapshot as a copy.
      if (text.includes("query_only")) database = new BetterSqlite(database.serialize());
      database.exec(text);
    },
    closeAsync: async () => {},
    async prepareAsync(text) {
      const statement = database.prepare(text);
      return {
        async executeAsync(params) {
          const { rows = [], lastInsertRowid } = execute(statement, bindings(params));
          return { getAllAsync: async () => rows, lastInsertRowId: lastInsertRowid };
        },
        finalizeAsync: async () => {},
      };
    },
  };
}

/** Expo's names start with their `$`, and better-sqlite3's do not. */
function bindings(params) {
  if (Array.isArray(params)) return params;
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [name.slice(1), value]));
}

function execute(statement, params) {
  try {
    if (statement.reader) return { rows: statement.all(params).map((row) => ({ ...row })) };
    return statement.run(params);
  } catch (error) {
    // better-sqlite3 keeps the error class of the first test file that loaded it, which later ones do not know.
    throw new Error(error.message);
  }
}
