import type { Sql } from "@/database/sql";
import { noteMoneyMoved } from "../accounts/takeUp";
import type { Writing } from "../book";
import { findEntry } from "../debts/entries";
import { withdrawEntry } from "../debts/settle";
import { effectOf, PAYMENT_COLUMNS, type Payment } from "../payments/model";

/** For `payments m`: it changed hands with its invoice or return, and stands. */
export const IS_OWN_PAYMENT = "m.kind IN ('invoice', 'refund') AND NOT m.voided";

export const ownPaymentsOf = (sql: Sql, documentId: number): Promise<Payment[]> =>
  sql.all(
    `SELECT ${PAYMENT_COLUMNS} FROM payments m WHERE document_id = ? AND ${IS_OWN_PAYMENT} ORDER BY id`,
    [documentId],
  );

/** As if they had never been made, so a later count takes them up. Their contact's side is left to be settled. */
export async function voidOwnPayments(writing: Writing, payments: readonly Payment[]): Promise<void> {
  const { sql } = writing;
  for (const payment of payments) {
    await sql.run("UPDATE payments SET voided = 1 WHERE id = ?", [payment.id]);
    await sql.run("UPDATE accounts SET archived = 0 WHERE archived AND id = ?", [payment.accountId]);
    noteMoneyMoved(writing, { ...payment, change: -effectOf(payment) });
    const entry = await findEntry(sql, "payment_id", payment.id);
    if (entry) await withdrawEntry(sql, entry.id);
  }
}
