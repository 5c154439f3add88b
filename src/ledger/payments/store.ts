import { insertRows } from "@/database/rows";
import type { Sql } from "@/database/sql";
import type { Side } from "../contacts/model";
import type { IsoDate } from "../dates/calendar";
import type { Money } from "../money/units";
import type { AccountRef } from "../references";
import { LONGEST_NOTE, optionalText } from "../text/fields";
import type { MoneyDirection, PaymentKind } from "./model";

export interface NewPayment {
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
  vat?: Money;
  note?: string | null;
}

export function storePayments(sql: Sql, payments: readonly NewPayment[]): Promise<number[]> {
  return insertRows(
    sql,
    "payments",
    `kind, account_id, direction, amount, currency, date, contact_id, side, document_id, transfer_id, category, vat,
     note`,
    payments.map((payment) => [
      payment.kind,
      payment.account.id,
      payment.direction,
      payment.amount,
      payment.account.currency,
      payment.date,
      payment.contactId ?? null,
      payment.side ?? null,
      payment.documentId ?? null,
      payment.transferId ?? null,
      optionalText(payment.category, "category"),
      payment.vat ?? 0,
      optionalText(payment.note, "note", LONGEST_NOTE),
    ]),
  );
}
