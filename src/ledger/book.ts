import type { Database } from "@/database/database";
import { first, type Sql } from "@/database/sql";
import { TERMS_COLUMNS, type Terms } from "./business/model";
import type { IsoDate } from "./dates/calendar";
import { refuse } from "./refusal";

/** What every operation and query is given: the database, and what day it is. */
export interface Book {
  database: Database;
  today: IsoDate;
}

export interface Reading {
  sql: Sql;
  today: IsoDate;
}

export interface Writing extends Reading {
  business: Terms;
}

export type Query<Input, Result> = (book: Book, input: Input) => Promise<Result>;
/** A second call with the same `token` saves nothing, and gives the first call's result. */
export type Operation<Input, Result> = (book: Book, input: Input, token?: string) => Promise<Result>;

export type CallKind = "query" | "operation";

const KINDS = new WeakMap<object, CallKind>();

/** Lets the simulation and the benchmark find every call that the ledger has, so that none is left out. */
export const kindOfCall = (value: unknown): CallKind | undefined => KINDS.get(value as object);

function registered<Call extends object>(kind: CallKind, call: Call): Call {
  KINDS.set(call, kind);
  return call;
}

export function query<Input = void, Result = unknown>(
  read: (reading: Reading, input: Input) => Promise<Result>,
): Query<Input, Result> {
  return registered<Query<Input, Result>>("query", ({ database, today }, input) =>
    database.read((sql) => read({ sql, today }, input)),
  );
}

const OPENING = `SELECT ${TERMS_COLUMNS}, (SELECT result FROM saved_forms WHERE token = ?) AS earlierResult FROM business`;

/** Makes one transaction of `write`. Its result must survive JSON, since a retry is answered from a copy. */
export function operation<Input = void, Result = void>(
  write: (writing: Writing, input: Input) => Promise<Result>,
): Operation<Input, Result> {
  return registered<Operation<Input, Result>>("operation", ({ database, today }, input, token) =>
    database.write(async (sql) => {
      const business =
        (await first<Terms & { earlierResult: string | null }>(sql, OPENING, [token ?? null])) ??
        refuse("notSetUp");
      if (business.earlierResult !== null)
        return (JSON.parse(business.earlierResult) as { result: Result }).result;

      const result = await write({ sql, today, business }, input).catch(refuseInexactTotal);
      if (token) {
        await sql.run("INSERT INTO saved_forms (token, result) VALUES (?, ?)", [
          token,
          JSON.stringify({ result }),
        ]);
      }
      // A later date was written by a clock that ran ahead, and would hold back the call for a backup.
      if (business.unsavedSince === null || business.unsavedSince > today) {
        await sql.run("UPDATE business SET unsaved_since = ?", [today]);
      }
      return result;
    }),
  );
}

/** One transaction that is no work which a backup would miss, such as keeping the cart. It takes no token. */
export function housekeeping<Input = void, Result = void>(
  write: (writing: Reading, input: Input) => Promise<Result>,
): Query<Input, Result> {
  return registered<Query<Input, Result>>("operation", ({ database, today }, input) =>
    database.write((sql) => write({ sql, today }, input)),
  );
}

/** The schema stops a running total from passing 2^53, and SQLite names the constraint only in its message. */
function refuseInexactTotal(error: unknown): never {
  if (String(error).includes("stays_exact")) refuse("tooLarge");
  throw error;
}

/** One page of a list that is paged by key. Pass `next` as the following call's `after`. */
export interface Page<Row, Cursor> {
  rows: Row[];
  next: Cursor | null;
}

export const PAGE_SIZE = 30;

export function pageOf<Row, Cursor>(rows: Row[], cursorOf: (last: Row) => Cursor): Page<Row, Cursor> {
  const last = rows[PAGE_SIZE - 1];
  return { rows, next: last === undefined ? null : cursorOf(last) };
}
