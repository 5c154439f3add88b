import { insertRow } from "@/database/rows";
import type { Sql } from "@/database/sql";
import type { Side } from "../contacts/model";
import type { IsoDate } from "../dates/calendar";
import { addEntry } from "../debts/entries";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import { notArchived, type AccountRef } from "../references";
import { refuse } from "../refusal";
import { LONGEST_NOTE, optionalText } from "../text/fields";
import { settlingDirection, type MoneyDirection, type PaymentKind } from "./model";

interface NewPayment {
  kind: PaymentKind;
  account: AccountRef;
  direction: MoneyDirection;
  amount: Money;
  date: IsoDate;
  contactId?: number | null;
  side?: Side;
  documentId?: number;
  transferId?: number;
  category?: string | null;
  note?: string | null;
}

/** Moves money in an account, and touches no contact's balance. */
export function insertPayment(sql: Sql, payment: NewPayment): Promise<number> {
  return insertRow(sql, "payments", {
    kind: payment.kind,
    account_id: notArchived(payment.account).id,
    direction: payment.direction,
    amount: payment.amount,
    currency: payment.account.currency,
    date: payment.date,
    contact_id: payment.contactId ?? null,
    side: payment.side ?? null,
    document_id: payment.documentId ?? null,
    transfer_id: payment.transferId ?? null,
    category: optionalText(payment.category, "category"),
    note: optionalText(payment.note, "note", LONGEST_NOTE),
  });
}

/** Moves money to or from a contact or a walk-in. A walk-in has no entries, so `entryId` is then null. */
export async function insertTradePayment(
  sql: Sql,
  payment: NewPayment & { contactId: number | null; side: Side },
): Promise<{ paymentId: number; entryId: number | null }> {
  const { contactId, side, date, amount } = payment;
  const paymentId = await insertPayment(sql, payment);
  if (contactId === null) return { paymentId, entryId: null };
  const entryId = await addEntry(
    sql,
    { contactId, side, currency: payment.account.currency },
    {
      kind: "payment",
      date,
      paymentId,
      amount: payment.direction === settlingDirection(side) ? -amount : amount,
    },
  );
  return { paymentId, entryId };
}

export function accountIn(account: AccountRef | null, currency: Currency): AccountRef {
  if (!account) refuse("accountRequired", { field: "accountId" });
  return account.currency === currency
    ? account
    : refuse("currencyMismatch", { field: "accountId", currency });
}
