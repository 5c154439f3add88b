import type { Sql } from "@/database/sql";
import { query } from "../book";
import { AFTER_ALL_DATES, type IsoDate } from "../dates/calendar";
import type { Money } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { ACCOUNT_ROWS, type AccountLine, type AccountRow } from "./lines";
import { ACCOUNT_COLUMNS } from "./model";
import { movedAfter } from "./period";
import { EFFECT } from "./purpose";
import { loadAccount } from "./queries";
import { matchingPayments, type PaymentSearch } from "./search";

interface Place {
  date: IsoDate;
  id: number;
}

interface PaymentCursor extends Place {
  /** The balance before that payment. */
  balance: Money;
}

interface PaymentsInput {
  accountId: number;
  /** The last date to list. Without it, the list starts at the newest payment. */
  to?: IsoDate | null;
  search?: PaymentSearch | null;
  after?: PaymentCursor;
}

/** A difference that a later payment or a new count has replaced. One that the owner voided stays listed. */
const IS_SUPERSEDED = `m.kind = 'difference' AND m.voided AND NOT EXISTS (
  SELECT 1 FROM account_counts c WHERE c.account_id = m.account_id AND c.date = m.date AND c.payment_id = m.id)`;

const CLOSING_BALANCE = `(SELECT balance - ${movedAfter("$accountId", "$date")}
  FROM (SELECT ${ACCOUNT_COLUMNS} FROM accounts a WHERE a.id = $accountId))`;

/** For each row, the sum of the payments between it and the one above, which a search has left out. */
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

/** Newest first, voided payments included. Running balances are worked back from the account's balance. */
export const accountPayments = query(
  async (
    { sql },
    { accountId, to, search, after }: PaymentsInput,
  ): Promise<Page<AccountLine, PaymentCursor>> => {
    const start = after ?? { date: to ?? AFTER_ALL_DATES, id: Number.MAX_SAFE_INTEGER };
    const from = search?.from ?? "";
    const match =
      search &&
      (await matchingPayments(sql, await loadAccount(sql, accountId), { from, to: start.date }, search));
    const rows = await sql.all<AccountRow & { closing: Money }>(
      `SELECT *, ${after ? "0" : CLOSING_BALANCE} AS closing FROM (
         ${ACCOUNT_ROWS} AND m.date <= $date AND (m.date < $date OR m.id < $id) AND NOT (${IS_SUPERSEDED})
           AND ${match?.where ?? "1"}
         ORDER BY m.date DESC, m.id DESC LIMIT ${PAGE_SIZE}
       ) ORDER BY date DESC, id DESC`,
      { accountId, from, date: start.date, id: start.id, ...match?.params },
    );
    const skipped = match ? await skippedAbove(sql, accountId, start, rows) : [];

    let balance = after?.balance ?? rows[0]?.closing ?? 0;
    const lines = rows.map((row, at) => {
      const line = { ...row, balance: balance - (skipped[at] ?? 0) };
      balance = line.balance - row.effect;
      return line;
    });
    return pageOf(lines, ({ date, id }) => ({ date, id, balance }));
  },
);
