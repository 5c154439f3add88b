import { one, type Sql } from "@/database/sql";
import { query } from "../book";
import { addDays, type IsoDate, type Period } from "../dates/calendar";
import type { DayBalance } from "../debts/history";
import { sumOf, type Money } from "../money/units";
import type { Account } from "./model";
import { loadAccount } from "./queries";

export interface AccountPeriod extends Period {
  accountId: number;
}

export interface Flow {
  moneyIn: Money;
  moneyOut: Money;
  closing: Money;
}

export interface DayFlow extends Flow {
  date: IsoDate;
}

/** Opening + in − out = closing. Transfers count, since they move this account's balance. */
export interface PeriodFlow extends Flow {
  opening: Money;
  /** The days on which money moved, oldest first. */
  days: DayFlow[];
}

/** The balance at the end of a day. It walks back from the running total, so it never reads the years before. */
export async function closingBalance(sql: Sql, account: Account, date: IsoDate): Promise<Money> {
  const { since } = await one<{ since: Money }>(
    sql,
    "SELECT coalesce(sum(money_in - money_out), 0) AS since FROM account_days WHERE account_id = ? AND date > ?",
    [account.id, date],
  );
  return account.balance - since;
}

export async function loadFlow(sql: Sql, account: Account, { from, to }: Period): Promise<PeriodFlow> {
  const closing = await closingBalance(sql, account, to);
  const moves = await sql.all<Omit<DayFlow, "closing">>(
    `SELECT date, money_in AS moneyIn, money_out AS moneyOut FROM account_days
     WHERE account_id = ? AND date BETWEEN ? AND ? AND (money_in <> 0 OR money_out <> 0) ORDER BY date`,
    [account.id, from, to],
  );
  const moneyIn = sumOf(moves, (day) => day.moneyIn);
  const moneyOut = sumOf(moves, (day) => day.moneyOut);
  const opening = closing - moneyIn + moneyOut;
  let balance = opening;
  const days = moves.map((day) => ({ ...day, closing: (balance += day.moneyIn - day.moneyOut) }));
  return { opening, moneyIn, moneyOut, closing, days };
}

export const accountFlow = query(
  async (
    { sql },
    { accountId, ...period }: AccountPeriod,
  ): Promise<PeriodFlow & { points: DayBalance[] }> => {
    const flow = await loadFlow(sql, await loadAccount(sql, accountId), period);
    const points = [
      { date: addDays(period.from, -1), value: flow.opening },
      ...flow.days
        .filter(({ date }) => date < period.to)
        .map(({ date, closing }) => ({ date, value: closing })),
      { date: period.to, value: flow.closing },
    ];
    return { ...flow, points };
  },
);
