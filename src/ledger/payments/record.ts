import { noteMoneyMoved } from "../accounts/moved";
import type { Writing } from "../book";
import { happensNow } from "../countOrder";
import type { NewEntry } from "../debts/entries";
import type { Currency } from "../money/currency";
import { notArchived, type AccountRef } from "../references";
import { refuse } from "../refusal";
import { effectOf, settlingDirection } from "./model";
import { storePayments, type NewPayment } from "./store";

export type StoredPayment = NewPayment & { id: number };

/** Moves money in accounts, and touches no contact's balance. */
export async function insertPayments(
  writing: Writing,
  payments: readonly NewPayment[],
): Promise<StoredPayment[]> {
  for (const payment of payments) {
    const { account, date, documentId } = payment;
    notArchived(account);
    noteMoneyMoved(writing, {
      accountId: account.id,
      date,
      change: effectOf(payment),
      happensNow: documentId !== undefined && happensNow(writing, date),
    });
  }
  const ids = await storePayments(writing.sql, payments);
  return payments.map((payment, at) => ({ ...payment, id: ids[at] as number }));
}

export const insertPayment = async (writing: Writing, payment: NewPayment): Promise<StoredPayment> =>
  (await insertPayments(writing, [payment]))[0] as StoredPayment;

/** What a payment to or from a contact adds to their side. */
export const entryOfPayment = ({ id, date, amount, direction, side = "sale" }: StoredPayment): NewEntry => ({
  kind: "payment",
  date,
  paymentId: id,
  amount: direction === settlingDirection(side) ? -amount : amount,
});

export function accountIn(account: AccountRef | null, currency: Currency): AccountRef {
  if (!account) refuse("accountRequired", { field: "accountId" });
  return account.currency === currency
    ? account
    : refuse("currencyMismatch", { field: "accountId", currency });
}
