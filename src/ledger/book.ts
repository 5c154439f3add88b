import type { Database } from "@/database/database";
import { first, type Flag, type Sql } from "@/database/sql";
import { TERMS_COLUMNS, type Terms } from "./business/model";
import type { IsoDate } from "./dates/calendar";
import { refuse } from "./refusal";

/**
 * When something happened that is dated on the day of a count. Without it, the operation is refused with
 * `countedThatDay`, for the screen to ask. With "afterAll", no count takes it up, whatever their dates.
 */
export type CountOrder = "before" | "after" | "afterAll";

/** What every operation and query is given: the database, and what day it is. */
export interface Book {
  database: Database;
  today: IsoDate;
  countOrder?: CountOrder;
  /** Refuses with `drawerShort` to take a cash account below zero, for the screen to ask. */
  mindsCash?: boolean;
}

export interface Reading {
  sql: Sql;
  today: IsoDate;
}

type Finish<Item> = (writing: Writing, items: Item[]) => Promise<void>;

export interface Writing extends Reading, Pick<Book, "countOrder" | "mindsCash"> {
  business: Terms;
  /** It says again what happened earlier, so today's date does not mean that it happens now. */
  isCorrection?: boolean;
  /** Calls `finish` once at the end of the operation, with all the items that its steps have given for it. */
  beforeCommit<Item>(finish: Finish<Item>, items: readonly Item[]): void;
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

const OPENING = `SELECT ${TERMS_COLUMNS}, (SELECT result FROM saved_forms WHERE token = $token) AS earlierResult,
  EXISTS (SELECT 1 FROM unfinished_work WHERE token = $token) AS endsWork FROM business`;

/** The latest 64 take turns in as many slots. */
const REMEMBER_FORM = `REPLACE INTO saved_forms
  SELECT turn % 64, turn, ?, ? FROM (SELECT coalesce(max(turn), 0) + 1 AS turn FROM saved_forms)`;

/** Makes one transaction of `write`. Its result must survive JSON, since a retry is answered from a copy. */
export function operation<Input = void, Result = void>(
  write: (writing: Writing, input: Input) => Promise<Result>,
): Operation<Input, Result> {
  return registered<Operation<Input, Result>>("operation", ({ database, ...given }, input, token) =>
    database.write(async (sql) => {
      const business =
        (await first<Terms & { earlierResult: string | null; endsWork: Flag }>(sql, OPENING, {
          token: token ?? null,
        })) ?? refuse("notSetUp");
      if (business.earlierResult !== null)
        return (JSON.parse(business.earlierResult) as { result: Result }).result;

      const result = await whole({ ...given, sql, business }, (writing) => write(writing, input));
      if (token) await sql.run(REMEMBER_FORM, [token, JSON.stringify({ result })]);
      if (token && business.endsWork) await sql.run("DELETE FROM unfinished_work WHERE token = ?", [token]);
      await noteWork({ sql, today: given.today }, [business.unsavedSince, business.unfiledSince]);
      return result;
    }),
  );
}

const WORK_DONE = new WeakMap<Sql, number>();

/** Grows with each piece of work on a connection, so that a backup can tell whether any came after it. */
export const workDoneIn = (sql: Sql): number => WORK_DONE.get(sql) ?? 0;

/** Marks the books as holding work that no backup has. Given the two dates as they stand, it seldom has to write. */
export async function noteWork({ sql, today }: Reading, since: (IsoDate | null)[] = [null]): Promise<void> {
  WORK_DONE.set(sql, workDoneIn(sql) + 1);
  // A later date was written by a clock that ran ahead, and would hold back the call for a backup.
  if (since.every((date) => date !== null && date <= today)) return;
  const [unsaved, unfiled] = ["unsaved_since", "unfiled_since"].map(
    (date) => `min(coalesce(${date}, $today), $today)`,
  );
  await sql.run(
    `UPDATE business SET (unsaved_since, unfiled_since) = (${unsaved}, ${unfiled})
     WHERE (unsaved_since, unfiled_since) IS NOT (${unsaved}, ${unfiled})`,
    { today },
  );
}

/** Runs the steps, and then what they have left for the end, which may leave more. */
async function whole<Result>(
  given: Omit<Writing, "beforeCommit">,
  steps: (writing: Writing) => Promise<Result>,
): Promise<Result> {
  const waiting = new Map<Finish<never>, unknown[]>();
  const writing: Writing = {
    ...given,
    beforeCommit(finish, items) {
      if (items.length > 0) waiting.set(finish, (waiting.get(finish) ?? []).concat(items));
    },
  };
  try {
    const result = await steps(writing);
    for (const [finish, items] of waiting) {
      waiting.delete(finish);
      await finish(writing, items as never[]);
    }
    return result;
  } catch (error) {
    if (isOverflow(error)) refuse("tooLarge");
    throw error;
  }
}

/** One transaction that is not in itself work for a backup, such as noting an alert. It takes no token. */
export function housekeeping<Input = void, Result = void>(
  write: (writing: Reading, input: Input) => Promise<Result>,
): Query<Input, Result> {
  return registered<Query<Input, Result>>("operation", ({ database, today }, input) =>
    database.write((sql) => write({ sql, today }, input)),
  );
}

/** The schema stops a running total from passing 2^53, and SQLite says so only in its message. */
const isOverflow = (error: unknown): boolean =>
  /stays_exact|integer overflow|cannot store REAL value/.test(String(error));
