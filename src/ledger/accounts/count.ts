import { insertRow } from "@/database/rows";
import { first, type Sql } from "@/database/sql";
import { operation, query } from "../book";
import { addDays, postingDate, startOfMonth, type IsoDate, type Period } from "../dates/calendar";
import { checkNotNegative, checkSigned, sumOf, type Money } from "../money/units";
import { notArchived } from "../references";
import { refuse } from "../refusal";
import type { Account } from "./model";
import { closingBalance } from "./period";
import { EFFECT, PURPOSE, type Purpose } from "./purpose";
import { loadAccount } from "./queries";
import { storeDifference } from "./takeUp";

export interface AccountCount {
  date: IsoDate;
  counted: Money;
  /** Below zero for a shortage. */
  difference: Money;
  /** The difference's entry. */
  paymentId: number | null;
}

/** Voiding a difference takes its count back. */
async function lastCountBefore(
  sql: Sql,
  accountId: number,
  date: IsoDate | null,
): Promise<AccountCount | null> {
  const count = await first<AccountCount>(
    sql,
    `SELECT c.date, c.counted, coalesce(${EFFECT}, 0) AS difference, c.payment_id AS paymentId
     FROM account_counts c LEFT JOIN payments m ON m.id = c.payment_id
     WHERE c.account_id = ? AND c.date < coalesce(?, '9999') AND m.voided IS NOT 1
     ORDER BY c.date DESC, c.id DESC LIMIT 1`,
    [accountId, date],
  );
  return count ?? null;
}

export const lastCount = query(({ sql }, accountId: number): Promise<AccountCount | null> =>
  lastCountBefore(sql, accountId, null),
);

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
  opening: Money;
  /** Money that left is below zero. */
  lines: Record<ClosingLine, Money>;
  expected: Money;
}

/** A drawer is summed up for the day, and a bank account since its last check or else for the month. */
async function summarise(sql: Sql, account: Account, to: IsoDate): Promise<ClosingSummary> {
  let from = to;
  if (account.kind === "bank") {
    const earlier = await lastCountBefore(sql, account.id, to);
    from = earlier ? addDays(earlier.date, 1) : startOfMonth(to);
  }
  const sums = await sql.all<{ purpose: Purpose; change: Money }>(
    `SELECT ${PURPOSE} AS purpose, sum(${EFFECT}) AS change FROM payments m
     WHERE m.account_id = ? AND m.date BETWEEN ? AND ? GROUP BY 1`,
    [account.id, from, to],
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
  for (const { purpose, change } of sums) lines[LINE_OF[purpose]] += change;
  const expected = await closingBalance(sql, account, to);
  return { from, to, opening: expected - sumOf(sums, ({ change }) => change), lines, expected };
}

export const closingSummary = query(
  async ({ sql }, { accountId, date }: { accountId: number; date: IsoDate }): Promise<ClosingSummary> =>
    summarise(sql, await loadAccount(sql, accountId), date),
);

export interface CountInput {
  accountId: number;
  /** What the drawer holds, or the statement's balance, at the end of that day. */
  counted: Money;
  date?: IsoDate;
  note?: string | null;
}

export type Closing = ClosingSummary & AccountCount;

/** Closes a day or checks a statement. The difference is worked out here, so a late sale cannot falsify it. */
export const countAccount = operation(async ({ sql, today }, input: CountInput): Promise<Closing> => {
  const account = notArchived(await loadAccount(sql, input.accountId));
  const counted = (account.kind === "cash" ? checkNotNegative : checkSigned)(input.counted, "counted");
  const date = postingDate(input.date, today);
  // The later count's difference already holds this one's. A count dated after today comes of a wrong clock.
  const latest = await lastCountBefore(sql, account.id, addDays(today, 1));
  if (latest && latest.date > date) refuse("countedLater", { field: "date", name: account.name });

  const summary = await summarise(sql, account, date);
  const difference = checkSigned(counted - summary.expected, "counted");
  const paymentId = await storeDifference(sql, difference, { account, date, note: input.note });
  await insertRow(sql, "account_counts", { account_id: account.id, date, counted, payment_id: paymentId });
  return { ...summary, date, counted, difference, paymentId };
});
