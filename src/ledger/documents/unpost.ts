import type { Sql } from "@/database/sql";
import type { Writing } from "../book";
import type { IsoDate } from "../dates/calendar";
import type { Allocation } from "../debts/allocation";
import { heldFor } from "../debts/deposits";
import { addEntries, addEntry, findEntry, type Entry } from "../debts/entries";
import { allocate, withdrawEntry } from "../debts/settle";
import { sumOf, type Money } from "../money/units";
import { opposite, settlingDirection } from "../payments/model";
import { accountIn, entryOfPayment, insertPayment, insertPayments } from "../payments/record";
import { lookUp } from "../references";
import type { LedgerDocument } from "./model";
import { ownPaymentsOf, voidOwnPayments } from "./ownPayments";

export interface GivingBack {
  /** All from this account. */
  refundAccountId?: number | null;
  /** Each part from the account that it came into. */
  refundAsPaid?: boolean;
  /** In place of those: what was paid with it never changed hands, and is voided. Other money stays as credit. */
  neverPaid?: boolean;
}

/** What one payment had settled. `id` is its entry's, and means nothing for a walk-in. */
interface Part {
  id: number;
  accountId: number;
  amount: Money;
}

async function withdraw(sql: Sql, documentId: number, entry: Entry | undefined): Promise<Part[]> {
  if (!entry) return ownPaymentsOf(sql, documentId);
  return (await withdrawEntry(sql, entry.id)).flatMap(({ id, accountId, amount }) =>
    accountId === null ? [] : [{ id, accountId, amount }],
  );
}

/** Takes a cancelled invoice or return out of its contact's balance, and gives its money back if asked to. */
export async function unpost(
  writing: Writing,
  { id: documentId, type, contactId, side, currency }: LedgerDocument,
  date: IsoDate,
  { refundAccountId, refundAsPaid, neverPaid }: GivingBack,
): Promise<void> {
  const { sql } = writing;
  const entry = await findEntry(sql, "document_id", documentId);
  const paid = await withdraw(sql, documentId, entry);
  if (neverPaid) return voidOwnPayments(writing, await ownPaymentsOf(sql, documentId));
  if (entry && !refundAccountId && !refundAsPaid) return;

  const { account, accountOf } = await lookUp(sql, { accountId: refundAccountId, tenders: paid });
  const chosen = refundAsPaid ? null : accountIn(account, currency);
  const parts = paid.map((part) => ({ ...part, accountId: chosen?.id ?? part.accountId }));
  const direction = type === "invoice" ? opposite(settlingDirection(side)) : settlingDirection(side);
  for (const accountId of new Set(parts.map((part) => part.accountId).sort((a, b) => a - b))) {
    const own = parts.filter((part) => part.accountId === accountId);
    const amount = sumOf(own, (part) => part.amount);
    const givenBack = await insertPayments(writing, [
      {
        kind: "givenBack",
        account: accountOf(accountId),
        direction,
        amount,
        date,
        contactId,
        side,
        documentId,
      },
    ]);
    if (!entry) continue;
    const [id = 0] = await addEntries(sql, entry, givenBack.map(entryOfPayment));
    await keepHistoryLevel(sql, entry, { id, amount, date }, own);
  }
}

/** Each goes back from the account that it came into, and its refund meets no other credit. */
export async function refundHeldDeposits(
  writing: Writing,
  document: LedgerDocument,
  date: IsoDate,
): Promise<void> {
  const { sql } = writing;
  const { id: documentId, contactId, side, currency } = document;
  if (contactId === null) return;
  const held = await heldFor(sql, document);
  const { accountOf } = await lookUp(sql, { tenders: held });
  const direction = opposite(settlingDirection(side));
  for (const { id: creditId, accountId, amount } of held) {
    const refund = await insertPayment(writing, {
      ...{ kind: "givenBack", account: accountOf(accountId) },
      ...{ direction, amount, date, contactId, side, documentId },
    });
    const debtId = await addEntry(sql, { contactId, side, currency }, entryOfPayment(refund));
    await allocate(sql, [{ debtId, creditId, amount }]);
  }
}

/**
 * The money given back takes the cancelled document's place against the payments that settled it. Until that
 * day the paid part still counts, or those payments would look like credit on the days between.
 */
async function keepHistoryLevel(
  sql: Sql,
  cancelled: Entry,
  givenBack: { id: number; amount: Money; date: IsoDate },
  payments: readonly Part[],
): Promise<void> {
  const { documentId } = cancelled;
  const wasDebt = cancelled.amount > 0;
  const amount = wasDebt ? givenBack.amount : -givenBack.amount;
  const [partId = 0, endId = 0] = await addEntries(sql, cancelled, [
    { kind: "cancelledPart", date: cancelled.date, amount, documentId },
    { kind: "cancellation", date: givenBack.date, amount: -amount, documentId },
  ]);
  const pair = (inItsPlace: number, other: number, allocated: Money): Allocation =>
    wasDebt
      ? { debtId: inItsPlace, creditId: other, amount: allocated }
      : { debtId: other, creditId: inItsPlace, amount: allocated };
  await allocate(sql, [
    pair(partId, endId, givenBack.amount),
    ...payments.map((payment) => pair(givenBack.id, payment.id, payment.amount)),
  ]);
}
