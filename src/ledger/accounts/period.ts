import { first, type Sql } from "@/database/sql";
import { query } from "../book";
import { addDays, type IsoDate, type Period } from "../dates/calendar";
import type { DayBalance } from "../debts/history";
import { sumOf, type Money } from "../money/units";
import { refuse } from "../refusal";
import { ACCOUNT_DETAILS, type AccountDetails } from "./queries";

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

/** What an account has gained since the end of a day. Both are SQL. */
export const movedAfter = (accountId: string, date: string): string =>
  `(SELECT coalesce(sum(money_in - money_out), 0) FROM account_days WHERE account_id = ${accountId} AND date > ${date})`;

export interface AccountFlow extends PeriodFlow {
  account: AccountDetails;
}

/** It walks back from the running total, so it never reads the years before. */
export async function loadFlow(sql: Sql, { accountId, from, to }: AccountPeriod): Promise<AccountFlow> {
  const found = await first<AccountDetails & { since: string }>(
    sql,
    `SELECT *, (
       SELECT json_group_array(json_object('date', date, 'moneyIn', money_in, 'moneyOut', money_out) ORDER BY date)
       FROM account_days WHERE account_id = $id AND date >= $from AND (money_in <> 0 OR money_out <> 0)
     ) AS since FROM (${ACCOUNT_DETAILS})`,
    { id: accountId, from },
  );
  const { since, ...account } = found ?? refuse("notFound");
  const moves = JSON.parse(since) as Omit<DayFlow, "closing">[];
  const opening = account.balance - sumOf(moves, (day) => day.moneyIn - day.moneyOut);
  let closing = opening;
  const days = moves
    .filter(({ date }) => date <= to)
    .map((day) => ({ ...day, closing: (closing += day.moneyIn - day.moneyOut) }));
  const [moneyIn, moneyOut] = [sumOf(days, (day) => day.moneyIn), sumOf(days, (day) => day.moneyOut)];
  return { account, opening, moneyIn, moneyOut, closing, days };
}

export const accountFlow = query(({ sql }, of: AccountPeriod): Promise<AccountFlow> => loadFlow(sql, of));

/** For a chart: the balance from the day before the period to its end. */
export const balancePoints = ({ opening, days, closing }: PeriodFlow, { from, to }: Period): DayBalance[] => [
  { date: addDays(from, -1), value: opening },
  ...days.filter(({ date }) => date < to).map((day) => ({ date: day.date, value: day.closing })),
  { date: to, value: closing },
];
