import { first, one, type Flag, type Sql } from "@/database/sql";
import { query } from "../book";
import type { Contact, Side } from "../contacts/model";
import { loadContact } from "../contacts/operations";
import { findEntry, heldOn, jobIsOpen } from "../debts/entries";
import { HISTORY_COLUMNS, type HistoryRow } from "../debts/history";
import { SIDE_BALANCE } from "../debts/standing";
import type { Money } from "../money/units";
import { refuse } from "../refusal";
import { PAYMENT_COLUMNS, type Payment } from "./model";

export interface NamedPayment extends Payment {
  accountName: string;
  /** Of the sale, return or cancellation that it was made with. */
  documentNumber: string | null;
}

/** A debt that a payment settled, or a credit that a refund gave back. */
export interface Settled extends HistoryRow {
  allocated: Money;
}

interface ContactPart {
  contact: Contact;
  side: Side;
  /** Oldest first. */
  settled: Settled[];
  /** The part that has settled nothing. */
  unallocated: Money;
  /** Today's, on the payment's side. */
  balance: Money;
  /** The deposits in that balance that wait for their jobs. */
  held: Money;
  /** Of a deposit: its quote or order, and whether that is still open. */
  job: { id: number; number: string; isOpen: Flag } | null;
}

export interface PaymentDetails {
  payment: NamedPayment;
  /** A transfer's other half. */
  otherHalf: NamedPayment | null;
  /** Null without a contact. */
  party: ContactPart | null;
}

const NAMED_PAYMENTS = `SELECT ${PAYMENT_COLUMNS}, (SELECT name FROM accounts WHERE id = m.account_id) AS accountName,
  (SELECT number FROM documents WHERE id = m.document_id) AS documentNumber FROM payments m`;

export async function loadPaymentDetails(sql: Sql, id: number): Promise<PaymentDetails> {
  const payment =
    (await first<NamedPayment>(sql, `${NAMED_PAYMENTS} WHERE m.id = ?`, [id])) ?? refuse("notFound");
  const otherHalf = await first<NamedPayment>(sql, `${NAMED_PAYMENTS} WHERE m.id = ? OR m.transfer_id = ?`, [
    payment.transferId,
    id,
  ]);
  return { payment, otherHalf: otherHalf ?? null, party: await contactPartOf(sql, id) };
}

export const paymentDetails = query(({ sql }, id: number): Promise<PaymentDetails> =>
  loadPaymentDetails(sql, id),
);

async function contactPartOf(sql: Sql, paymentId: number): Promise<ContactPart | null> {
  const entry = await findEntry(sql, "payment_id", paymentId);
  if (!entry) return null;
  const { id, contactId, side, jobId } = entry;
  const [own, other] = entry.amount < 0 ? ["credit_id", "debt_id"] : ["debt_id", "credit_id"];
  const settled = await sql.all<Settled>(
    `SELECT ${HISTORY_COLUMNS}, a.amount AS allocated
     FROM allocations a CROSS JOIN entries e ON e.id = a.${other} WHERE a.${own} = ? ORDER BY e.date, e.id`,
    [id],
  );
  const totals = await one<Pick<ContactPart, "balance" | "held">>(
    sql,
    `SELECT ${SIDE_BALANCE} AS balance, ${heldOn("$contactId", "$side")} AS held`,
    { contactId, side },
  );
  const job =
    jobId === null
      ? null
      : await one<ContactPart["job"]>(
          sql,
          `SELECT id, number, ${jobIsOpen("$jobId", "$contactId")} AS isOpen FROM documents WHERE id = $jobId`,
          { jobId, contactId },
        );
  return {
    contact: await loadContact(sql, contactId),
    side,
    settled,
    unallocated: Math.abs(entry.open),
    ...totals,
    job,
  };
}
