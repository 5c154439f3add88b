import type { Money } from "../money/units";
import { PAYMENT_COLUMNS, type Payment } from "../payments/model";
import { EFFECT, PURPOSE, type Purpose } from "./purpose";

export interface AccountRow extends Payment {
  purpose: Purpose;
  /** Below zero for money out, and zero once voided. */
  effect: Money;
  contactName: string | null;
  documentNumber: string | null;
  /** Where a transfer came from or went to. */
  otherAccountName: string | null;
}

export interface AccountLine extends AccountRow {
  /** The balance after it. */
  balance: Money;
}

// These are for `payments m`.
export const DOCUMENT_NUMBER = "(SELECT number FROM documents WHERE id = m.document_id)";
export const OTHER_ACCOUNT_NAME = `CASE WHEN m.kind = 'transfer' THEN (
  SELECT name FROM payments other CROSS JOIN accounts a ON a.id = other.account_id
  WHERE other.id = m.transfer_id OR other.transfer_id = m.id) END`;

/** Selects the `AccountRow`s of `$accountId` from `$from` on. Add conditions with AND. */
export const ACCOUNT_ROWS = `SELECT ${PAYMENT_COLUMNS}, ${PURPOSE} AS purpose, ${EFFECT} AS effect,
    (SELECT name FROM contacts WHERE id = m.contact_id) AS contactName,
    ${DOCUMENT_NUMBER} AS documentNumber, ${OTHER_ACCOUNT_NAME} AS otherAccountName
  FROM payments m INDEXED BY payments_by_account WHERE m.account_id = $accountId AND m.date >= $from`;
