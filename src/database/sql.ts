export type SqlValue = string | number | null;
/** Values for `?` placeholders in order, or for `$name` placeholders by name (without the `$`). */
export type SqlParams = readonly SqlValue[] | Readonly<Record<string, SqlValue>>;

export interface Sql {
  all<Row>(statement: string, params?: SqlParams): Promise<Row[]>;
  run(statement: string, params?: SqlParams): Promise<void>;
  /** Runs an INSERT, and gives the id of its last row. `RETURNING` would cost a phone two more round trips. */
  insert(statement: string, params: SqlParams): Promise<number>;
  /** Runs several statements that take no parameters. */
  script(statements: string): Promise<void>;
}

/** One open SQLite connection. There is one implementation for Expo and one for Node. */
export interface Driver extends Sql {
  close(): Promise<void>;
}

/** A file that is read in pieces. */
export interface ByteSource {
  /** In bytes. */
  readonly size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** The folder that holds the databases. */
export interface DatabaseFiles {
  /** Creates the file if there is none. */
  open(name: string): Promise<Driver>;
  /** Deletes a closed database, if there is one. */
  remove(name: string): Promise<void>;
  /** A database's own bytes, for when SQLite cannot read them. Nothing may write to it meanwhile. */
  bytesOf(name: string): Promise<ByteSource>;
}

export async function first<Row>(sql: Sql, statement: string, params?: SqlParams): Promise<Row | undefined> {
  return (await sql.all<Row>(statement, params))[0];
}

/** For statements that always give a row: an aggregate, or an `UPDATE … RETURNING`. */
export async function one<Row>(sql: Sql, statement: string, params?: SqlParams): Promise<Row> {
  const row = await first<Row>(sql, statement, params);
  if (!row) throw new Error(`No row from: ${statement}`);
  return row;
}

/** How SQLite stores a boolean. */
export type Flag = 0 | 1;
export const flag = (value: boolean | undefined): Flag => (value ? 1 : 0);
