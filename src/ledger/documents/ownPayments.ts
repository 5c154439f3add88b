import type { Sql } from "@/database/sql";
import type { Writing } from "../book";
import { PAYMENT_COLUMNS, type Payment } from "../payments/model";
import { markVoided } from "../payments/operations";

/** For `payments m`: it changed hands with its invoice or return, and stands. */
export const IS_OWN_PAYMENT = "m.kind IN ('invoice', 'refund') AND NOT m.voided";

export const ownPaymentsOf = (sql: Sql, documentId: number): Promise<Payment[]> =>
  sql.all(
    `SELECT ${PAYMENT_COLUMNS} FROM payments m WHERE document_id = ? AND ${IS_OWN_PAYMENT} ORDER BY id`,
    [documentId],
  );

/** Their contact's side is left to be settled. */
export async function voidOwnPayments(writing: Writing, payments: readonly Payment[]): Promise<void> {
  for (const payment of payments) await markVoided(writing, payment);
}
