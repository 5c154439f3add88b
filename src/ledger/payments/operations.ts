import { first, type Sql } from "@/database/sql";
import { noteMoneyMoved } from "../accounts/moved";
import { operation, type Writing } from "../book";
import { checkNotFiled } from "../business/filedPeriods";
import { onSide, type Side } from "../contacts/model";
import { postingDate, type IsoDate } from "../dates/calendar";
import { planAllocations } from "../debts/allocation";
import { openJobOf } from "../debts/deposits";
import { addEntry, findEntry, type Entry } from "../debts/entries";
import { allocate, counterpartsOf, openEntriesOf, settle, withdrawEntry } from "../debts/settle";
import { checkNotNegative, checkPositive, type Money } from "../money/units";
import { lookUp } from "../references";
import { refuse } from "../refusal";
import {
  canBeVoided,
  defaultSide,
  effectOf,
  PAYMENT_COLUMNS,
  settlingDirection,
  type MoneyDirection,
  type Payment,
} from "./model";
import { accountIn, entryOfPayment, insertPayment } from "./record";

export interface PaymentInput {
  accountId: number;
  direction: MoneyDirection;
  amount: Money;
  date?: IsoDate;
  contactId?: number | null;
  side?: Side;
  /** Entry ids of open debts to settle before the others. */
  debtIds?: readonly number[];
  /** The quote or order that it is a deposit for. */
  depositFor?: number | null;
  category?: string | null;
  /** The VAT in money out that has no contact. */
  vat?: Money;
  note?: string | null;
}

/** Paid with its invoice, and corrected in no way that says otherwise, such as from Cash to Bank. */
function paidWithInvoice(
  was: Payment | undefined,
  now: Pick<Payment, "contactId" | "side" | "direction" | "date" | "amount">,
): { kind: "invoice"; documentId: number } | null {
  if (was?.kind !== "invoice" || was.documentId === null || now.amount > was.amount) return null;
  const isSame = (["contactId", "side", "direction", "date"] as const).every((key) => now[key] === was[key]);
  return isSame ? { kind: was.kind, documentId: was.documentId } : null;
}

interface Replaced extends Payment, Pick<Entry, "jobId"> {
  /** Of a deposit: the entries of the money that went back out of it. */
  refundIds: number[];
}

/** Gives the payment's id. One that corrects a deposit stays with its job, also when that has ended. */
export async function enterPayment(
  writing: Writing,
  input: PaymentInput,
  replaced?: Replaced,
): Promise<number> {
  const { sql, today } = writing;
  const { contact, account } = await lookUp(sql, input);
  const { direction, category, note, depositFor, debtIds = [] } = input;
  const amount = checkPositive(input.amount, "amount");
  const date = postingDate(input.date, today);
  const vat = checkNotNegative(input.vat ?? 0, "vat");
  if (vat > 0) {
    if (contact || direction === "in") refuse("vatOnlyOnExpenses", { field: "vat" });
    if (vat >= amount) refuse("vatAboveAmount", { field: "vat" });
    await checkNotFiled(writing, date);
  }
  const payment = { kind: "plain", direction, amount, category, vat, note, date } as const;
  if (!contact) {
    if (debtIds.length > 0 || depositFor) refuse("contactRequired", { field: "contactId" });
    const from = account ?? refuse("accountRequired", { field: "accountId" });
    return (await insertPayment(writing, { ...payment, account: from })).id;
  }

  const side = input.side ?? defaultSide(contact.type, direction);
  const of = { contactId: onSide(contact, side).id, side, currency: contact.currency };
  const canBeDeposit = direction === settlingDirection(side) && debtIds.length === 0;
  if (depositFor && !canBeDeposit) refuse("notAnOpenJob");
  const keptJobId =
    canBeDeposit && replaced?.contactId === of.contactId && replaced.side === side && replaced.jobId;
  const jobId = depositFor ? await openJobOf(sql, depositFor, of) : keptJobId || null;
  const stored = await insertPayment(writing, {
    ...payment,
    ...of,
    ...paidWithInvoice(replaced, { ...payment, ...of }),
    account: accountIn(account, contact.currency),
  });
  const entryId = await addEntry(sql, of, { ...entryOfPayment(stored), jobId });
  const open = await openEntriesOf(sql, of);
  const openDebts = new Set(open.filter((entry) => entry.open > 0).map(({ id }) => id));
  if (debtIds.some((id) => !openDebts.has(id))) refuse("debtNotOpen");
  await allocate(sql, planAllocations(open, [[...debtIds, ...(replaced?.refundIds ?? []), entryId]]));
  return stored.id;
}

/** Money in or out of an account: a collection, a payment to a supplier, a refund, or money with no contact. */
export const recordPayment = operation((writing, input: PaymentInput) => enterPayment(writing, input));

/** Gives the contact's entry that it withdrew, which leaves that side to be settled. */
export async function withdrawPayment(writing: Writing, id: number): Promise<Entry | undefined> {
  const payment = await loadPayment(writing.sql, id);
  if (payment.voided) refuse("alreadyVoided");
  if (!canBeVoided(payment)) refuse("cannotVoidAlone");
  if (payment.vat > 0) await checkNotFiled(writing, payment.date);
  return markVoided(writing, payment);
}

/** As if it had never been made, so a later count takes it up. */
export async function markVoided(
  writing: Writing,
  { id, transferId }: Pick<Payment, "id" | "transferId">,
): Promise<Entry | undefined> {
  const { sql } = writing;
  // A transfer is voided as a pair. Money that moves an archived account off zero brings it back.
  const pair = { id: transferId ?? id };
  const voided = await sql.all<Pick<Payment, "accountId" | "date" | "direction" | "amount">>(
    `UPDATE payments SET voided = 1 WHERE id = $id OR transfer_id = $id
     RETURNING account_id AS accountId, date, direction, amount`,
    pair,
  );
  for (const half of voided) noteMoneyMoved(writing, { ...half, change: -effectOf(half) });
  await sql.run(
    `UPDATE accounts SET archived = 0
     WHERE archived AND id IN (SELECT account_id FROM payments WHERE id = $id OR transfer_id = $id)`,
    pair,
  );
  const entry = await findEntry(sql, "payment_id", id);
  if (entry) await withdrawEntry(sql, entry.id);
  return entry;
}

export const voidPayment = operation(async (writing, id: number): Promise<void> => {
  const entry = await withdrawPayment(writing, id);
  if (entry) await settle(writing.sql, entry);
});

/** Voids a payment and enters the right one, in one step. Gives the new payment's id. */
export const correctPayment = operation(
  async (writing, { id, ...corrected }: PaymentInput & { id: number }): Promise<number> => {
    const { sql } = writing;
    const entry = await findEntry(sql, "payment_id", id);
    // A held deposit meets only later refunds, and the corrected one is entered after them.
    const settled = entry?.jobId ? await counterpartsOf(sql, entry.id) : [];
    const refundIds = settled.filter(({ kind }) => kind === "payment").map((refund) => refund.id);
    await withdrawPayment(writing, id);
    const replaced = { ...(await loadPayment(sql, id)), jobId: entry?.jobId ?? null, refundIds };
    const paymentId = await enterPayment({ ...writing, isCorrection: true }, corrected, replaced);
    if (entry) await settle(sql, entry);
    return paymentId;
  },
);

export async function loadPayment(sql: Sql, id: number): Promise<Payment> {
  return (
    (await first<Payment>(sql, `SELECT ${PAYMENT_COLUMNS} FROM payments m WHERE id = ?`, [id])) ??
    refuse("notFound")
  );
}
