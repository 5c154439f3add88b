import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { Driver, SqlParams } from "@/database/sql";
// The package does not export its engine.
import { MemoryVFS } from "../../node_modules/expo-sqlite/web/wa-sqlite/MemoryVFS.js";
import { Factory, SQLITE_ROW } from "../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api.js";

const FOLDER = "node_modules/expo-sqlite/web/wa-sqlite";

/**
 * The SQLite that expo-sqlite ships, in memory. It is older than Node's, which accepts SQL that a phone would not.
 * `bytes` is a database file to start from.
 */
export async function phoneDriver(bytes = new Uint8Array()): Promise<Driver> {
  const load = createRequire(import.meta.url)(`../../${FOLDER}/wa-sqlite.js`);
  const engine = await load({ wasmBinary: readFileSync(`${FOLDER}/wa-sqlite.wasm`) });
  const sqlite = Factory(engine);
  const disk = await MemoryVFS.create("memory", engine);
  sqlite.vfs_register(disk, true);
  // Two bytes of the header say that the file has a log beside it, which this engine cannot keep.
  const data = Uint8Array.from(bytes).fill(1, 18, 20).buffer;
  disk.mapNameToFile.set("/book", { pathname: "/book", flags: 0, size: bytes.length, data });
  const database = await sqlite.open_v2("book");

  async function all<Row>(text: string, params: SqlParams = []): Promise<Row[]> {
    const values = Array.isArray(params)
      ? params
      : Object.fromEntries(Object.entries(params).map(([name, value]) => [`$${name}`, value]));
    const rows: Row[] = [];
    for await (const statement of sqlite.statements(database, text)) {
      sqlite.bind_collection(statement, values);
      const names: string[] = sqlite.column_names(statement);
      while ((await sqlite.step(statement)) === SQLITE_ROW) {
        const row = sqlite.row(statement);
        rows.push(Object.fromEntries(names.map((name, at) => [name, row[at]])) as Row);
      }
    }
    return rows;
  }

  return {
    all,
    run: async (text, params) => void (await all(text, params)),
    insert: async (text, params) => all(text, params).then(() => Number(sqlite.last_insert_rowid(database))),
    script: async (text) => void (await all(text)),
    close: async () => void (await sqlite.close(database)),
  };
}
