import { insertRow } from "@/database/rows";
import { one } from "@/database/sql";
import { operation, query, type Reading, type Writing } from "../book";
import {
  addDays,
  AFTER_ALL_DATES,
  postingDate,
  startOfMonth,
  type IsoDate,
  type Period,
} from "../dates/calendar";
import { checkNotNegative, checkSigned, sumOf, type Money } from "../money/units";
import { notArchived } from "../references";
import { refuse } from "../refusal";
import { lastCountOf, type Account } from "./model";
import { movedAfter } from "./period";
import { EFFECT, PURPOSE, type Purpose } from "./purpose";
import { loadAccount, loadAccounts } from "./queries";
import { storeDifference } from "./takeUp";

const LINE_OF = {
  sale: "sales",
  collection: "collected",
  supplierRefund: "otherIn",
  otherIn: "otherIn",
  customerRefund: "moneyOut",
  purchase: "moneyOut",
  supplierPayment: "moneyOut",
  otherOut: "moneyOut",
  transferIn: "transfersIn",
  transferOut: "transfersOut",
  surplus: "differences",
  shortage: "differences",
} as const satisfies Record<Purpose, string>;

export type ClosingLine = (typeof LINE_OF)[Purpose];

/** The opening balance and the lines add up to what is expected. */
export interface ClosingSummary extends Period {
  account: Account;
  /** Its last count up to today. One dated later comes of a wrong clock. */
  lastCountOn: IsoDate | null;
  opening: Money;
  /** Money that left is below zero. */
  lines: Record<ClosingLine, Money>;
  expected: Money;
}

/** For `payments m`: what was found on the day `$to`, which a new count of that day replaces. */
const IS_REPLACED = "m.kind = 'difference' AND m.date = $to";

/**
 * A drawer is summed up for the day, and a bank account since its last check or else for the month.
 * Money that a wrong clock dated after today has moved all the same, so a count of today takes it in.
 */
async function summarise({ sql, today }: Reading, account: Account, to: IsoDate): Promise<ClosingSummary> {
  const until = to === today ? AFTER_ALL_DATES : to;
  const { lastCountOn, earlierCountOn, since } = await one<
    Record<"lastCountOn" | "earlierCountOn", IsoDate | null> & { since: Money }
  >(
    sql,
    `SELECT ${lastCountOf("$id", "c.date <= $today")} AS lastCountOn, ${lastCountOf("$id", "c.date < $to")} AS earlierCountOn,
       ${movedAfter("$id", "$until")} AS since`,
    { id: account.id, today, to, until },
  );
  const sinceChecked = earlierCountOn ? addDays(earlierCountOn, 1) : startOfMonth(to);
  const from = account.kind === "bank" ? sinceChecked : to;
  const sums = await sql.all<{ purpose: Purpose; change: Money; replaced: Money }>(
    `SELECT ${PURPOSE} AS purpose, sum(${EFFECT}) AS change, sum(iif(${IS_REPLACED}, ${EFFECT}, 0)) AS replaced
     FROM payments m WHERE m.account_id = $id AND m.date BETWEEN $from AND $until GROUP BY 1`,
    { id: account.id, from, to, until },
  );
  const lines = {
    sales: 0,
    collected: 0,
    otherIn: 0,
    moneyOut: 0,
    transfersIn: 0,
    transfersOut: 0,
    differences: 0,
  };
  for (const { purpose, change, replaced } of sums) lines[LINE_OF[purpose]] += change - replaced;
  const opening = account.balance - since - sumOf(sums, ({ change }) => change);
  const expected = opening + sumOf(Object.values(lines), (change) => change);
  return { account, lastCountOn, from, to, opening, lines, expected };
}

/** Of one account, or without one of all that are in use, drawers first. */
export const closingSummaries = query(
  async (reading, { accountId, date }: { accountId?: number; date: IsoDate }): Promise<ClosingSummary[]> => {
    const accounts = accountId
      ? [notArchived(await loadAccount(reading.sql, accountId))]
      : (await loadAccounts(reading.sql)).filter(({ archived }) => !archived);
    const summaries: ClosingSummary[] = [];
    for (const kind of ["cash", "bank"]) {
      for (const account of accounts.filter((each) => each.kind === kind))
        summaries.push(await summarise(reading, account, date));
    }
    return summaries;
  },
);

export interface DayCounts {
  /** What each drawer holds, or its statement's balance, at the end of that day. Null passes an account by. */
  counts: readonly { accountId: number; counted: Money | null; note?: string | null }[];
  date?: IsoDate;
}

export interface Closing extends ClosingSummary {
  counted: Money;
  /** Below zero for a shortage. */
  difference: Money;
  /** The difference's payment. */
  paymentId: number | null;
}

/** The differences are worked out here, so a late sale cannot falsify them. */
export const closeDay = operation(async (writing, { counts, ...day }: DayCounts): Promise<Closing[]> => {
  const { sql, today } = writing;
  const date = postingDate(day.date, today);
  const closings: Closing[] = [];
  for (const [at, { accountId, counted, note }] of counts.entries()) {
    if (counted === null) continue;
    const field = `counts.${at}.counted`;
    const account = notArchived(await loadAccount(sql, accountId));
    (account.kind === "cash" ? checkNotNegative : checkSigned)(counted, field);
    const summary = await summarise(writing, account, date);
    // The later count's difference already holds this one's.
    if ((summary.lastCountOn ?? date) > date) refuse("countedLater", { field, name: account.name });
    const difference = checkSigned(counted - summary.expected, field);

    await dropCounts(writing, accountId, date);
    const paymentId = await storeDifference(sql, difference, { account, date, note });
    await insertRow(sql, "account_counts", { account_id: accountId, date, counted, payment_id: paymentId });
    closings.push({ ...summary, counted, difference, paymentId });
  }
  return closings;
});

/** Counting a day again replaces what was found before, so money that turns up was never short. */
async function dropCounts({ sql }: Writing, id: number, to: IsoDate): Promise<void> {
  const day = { id, to };
  await sql.run(`UPDATE payments AS m SET voided = 1 WHERE m.account_id = $id AND ${IS_REPLACED}`, day);
  await sql.run("DELETE FROM account_counts WHERE account_id = $id AND date = $to", day);
}
