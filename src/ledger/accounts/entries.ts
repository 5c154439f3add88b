import type { Sql } from "@/database/sql";
import { query } from "../book";
import type { IsoDate } from "../dates/calendar";
import type { Money } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { ACCOUNT_ROWS, type AccountLine, type AccountRow } from "./lines";
import { closingBalance } from "./period";
import { EFFECT } from "./purpose";
import { loadAccount } from "./queries";
import { matchingEntries, type EntrySearch } from "./search";

interface Place {
  date: IsoDate;
  id: number;
}

interface EntryCursor extends Place {
  /** The balance before that entry. */
  balance: Money;
}

interface EntriesInput {
  accountId: number;
  /** The last date to list. Without it, the list starts at the newest entry. */
  to?: IsoDate | null;
  search?: EntrySearch | null;
  after?: EntryCursor;
}

const AFTER_ALL_DATES = "9999";

/** For each row, the sum of the entries between it and the one above, which a search has left out. */
async function skippedAbove(sql: Sql, accountId: number, start: Place, rows: Place[]): Promise<Money[]> {
  const gaps = rows.map(({ date, id }, at) => {
    const above = rows[at - 1] ?? start;
    return [date, id, above.date, above.id];
  });
  const sums = await sql.all<{ skipped: Money }>(
    `WITH gaps AS MATERIALIZED (
       SELECT key, value ->> 0 AS date, value ->> 1 AS id, value ->> 2 AS above_date, value ->> 3 AS above_id
       FROM json_each($gaps))
     SELECT (
       SELECT coalesce(sum(${EFFECT}), 0) FROM payments m
       WHERE m.account_id = $accountId AND m.date BETWEEN g.date AND g.above_date
         AND (m.date > g.date OR m.id > g.id) AND (m.date < g.above_date OR m.id < g.above_id)
     ) AS skipped FROM gaps g ORDER BY key`,
    { accountId, gaps: JSON.stringify(gaps) },
  );
  return sums.map(({ skipped }) => skipped);
}

/** Newest first, voided entries included. Running balances are worked back from the account's balance. */
export const accountEntries = query(
  async (
    { sql },
    { accountId, to, search, after }: EntriesInput,
  ): Promise<Page<AccountLine, EntryCursor>> => {
    const account = await loadAccount(sql, accountId);
    const last = to ?? AFTER_ALL_DATES;
    const start = after ?? {
      date: last,
      id: Number.MAX_SAFE_INTEGER,
      balance: await closingBalance(sql, account, last),
    };
    const from = search?.from ?? "";
    const match = search && (await matchingEntries(sql, account, { from, to: start.date }, search));
    const rows = await sql.all<AccountRow>(
      `${ACCOUNT_ROWS} AND m.date <= $date AND (m.date < $date OR m.id < $id) AND ${match?.where ?? "1"}
       ORDER BY m.date DESC, m.id DESC LIMIT ${PAGE_SIZE}`,
      { accountId, from, date: start.date, id: start.id, ...match?.params },
    );
    const skipped = match ? await skippedAbove(sql, accountId, start, rows) : [];

    let { balance } = start;
    const lines = rows.map((row, at) => {
      const line = { ...row, balance: balance - (skipped[at] ?? 0) };
      balance = line.balance - row.effect;
      return line;
    });
    return pageOf(lines, ({ date, id }) => ({ date, id, balance }));
  },
);
