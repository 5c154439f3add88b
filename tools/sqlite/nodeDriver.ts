import BetterSqlite from "better-sqlite3";
import type { Driver, SqlParams } from "@/database/sql";

export function nodeDriver(path: string = ":memory:"): Driver {
  const connection = new BetterSqlite(path);
  const statements = new Map<string, BetterSqlite.Statement>();

  function prepared(text: string): BetterSqlite.Statement {
    const statement = statements.get(text) ?? connection.prepare(text);
    statements.set(text, statement);
    return statement;
  }

  return {
    all: async <Row>(text: string, params: SqlParams = []) => prepared(text).all(params) as Row[],
    run: async (text, params = []) => void prepared(text).run(params),
    insert: async (text, params) => Number(prepared(text).run(params).lastInsertRowid),
    script: async (text) => void connection.exec(text),
    close: async () => void connection.close(),
  };
}
