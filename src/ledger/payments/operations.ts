import { first, type Sql } from "@/database/sql";
import { operation, type Writing } from "../book";
import { onSide, type Side } from "../contacts/model";
import { postingDate, type IsoDate } from "../dates/calendar";
import { planAllocations } from "../debts/allocation";
import { allocate, findEntry, openEntriesOf, settle, withdrawEntry, type Entry } from "../debts/entries";
import { checkPositive, type Money } from "../money/units";
import { lookUp } from "../references";
import { refuse } from "../refusal";
import { canBeVoided, defaultSide, PAYMENT_COLUMNS, type MoneyDirection, type Payment } from "./model";
import { accountIn, insertPayment, insertTradePayment } from "./record";

export interface PaymentInput {
  accountId: number;
  direction: MoneyDirection;
  amount: Money;
  date?: IsoDate;
  contactId?: number | null;
  side?: Side;
  /** Entry ids of open debts to settle before the others. */
  debtIds?: readonly number[];
  category?: string | null;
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

async function enterPayment(
  { sql, today }: Writing,
  input: PaymentInput,
  replaced?: Payment,
): Promise<number> {
  const { contact, account } = await lookUp(sql, input);
  const { direction, category, note, debtIds = [] } = input;
  const amount = checkPositive(input.amount, "amount");
  const payment = {
    kind: "entry",
    direction,
    amount,
    category,
    note,
    date: postingDate(input.date, today),
  } as const;
  if (!contact) {
    if (debtIds.length > 0) refuse("contactRequired", { field: "contactId" });
    return insertPayment(sql, {
      ...payment,
      account: account ?? refuse("accountRequired", { field: "accountId" }),
    });
  }

  const side = input.side ?? defaultSide(contact.type, direction);
  const of = { contactId: onSide(contact, side).id, side };
  const { paymentId, entryId } = await insertTradePayment(sql, {
    ...payment,
    ...of,
    ...paidWithInvoice(replaced, { ...payment, ...of }),
    account: accountIn(account, contact.currency),
  });
  const open = await openEntriesOf(sql, of);
  const openDebts = new Set(open.filter((entry) => entry.open > 0).map(({ id }) => id));
  if (debtIds.some((id) => !openDebts.has(id))) refuse("debtNotOpen");
  await allocate(sql, planAllocations(open, [[...debtIds, ...(entryId === null ? [] : [entryId])]]));
  return paymentId;
}

/** Money in or out of an account: a collection, a payment to a supplier, a refund, or an entry with no contact. */
export const recordPayment = operation(enterPayment);

/** Gives the contact's entry that it withdrew, which leaves that side to be settled. */
export async function withdrawPayment(sql: Sql, id: number): Promise<Entry | undefined> {
  const payment = await loadPayment(sql, id);
  if (payment.voided) refuse("alreadyVoided");
  if (!canBeVoided(payment)) refuse("cannotVoidAlone");
  // A transfer is voided as a pair. Money that moves an archived account off zero brings it back.
  const pair = { id: payment.transferId ?? id };
  await sql.run("UPDATE payments SET voided = 1 WHERE id = $id OR transfer_id = $id", pair);
  await sql.run(
    `UPDATE accounts SET archived = 0
     WHERE archived AND id IN (SELECT account_id FROM payments WHERE id = $id OR transfer_id = $id)`,
    pair,
  );
  const entry = await findEntry(sql, "payment_id", id);
  if (entry) await withdrawEntry(sql, entry.id);
  return entry;
}

export const voidPayment = operation(async ({ sql }, id: number): Promise<void> => {
  const entry = await withdrawPayment(sql, id);
  if (entry) await settle(sql, entry);
});

/** Voids a payment and enters the right one, in one step. Gives the new payment's id. */
export const correctPayment = operation(
  async (writing, { id, ...corrected }: PaymentInput & { id: number }): Promise<number> => {
    const entry = await withdrawPayment(writing.sql, id);
    const paymentId = await enterPayment(writing, corrected, await loadPayment(writing.sql, id));
    if (entry) await settle(writing.sql, entry);
    return paymentId;
  },
);

export async function loadPayment(sql: Sql, id: number): Promise<Payment> {
  return (
    (await first<Payment>(sql, `SELECT ${PAYMENT_COLUMNS} FROM payments m WHERE id = ?`, [id])) ??
    refuse("notFound")
  );
}
