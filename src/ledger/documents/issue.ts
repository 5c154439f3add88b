import { updateRow } from "@/database/rows";
import { one } from "@/database/sql";
import type { Writing } from "../book";
import { checkNotFiled } from "../business/filedPeriods";
import { costLines } from "../costs/leaving";
import { recost } from "../costs/recost";
import { addDays, daysBetween, postingDate, type IsoDate } from "../dates/calendar";
import { addEntries } from "../debts/entries";
import { settle } from "../debts/settle";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import { accountIn, entryOfPayment, insertPayments } from "../payments/record";
import { adoptFirstPrices } from "../prices/purchasePrices";
import type { AccountRef } from "../references";
import { moveStock } from "../stock/movements";
import type { StoredDocument } from "./model";
import { takeNumber } from "./numbers";
import { postingOf, type Posting, type Tender } from "./posting";
import { noteProgress } from "./store";

export interface Issued {
  id: number;
  number: string;
  total: Money;
  currency: Currency;
}

export interface Settlement {
  tenders: readonly Tender[];
  accountOf(id: number): AccountRef;
  /** Entries that it settles first: a return's invoice, or what had settled the invoice that it corrects. */
  againstEntryIds?: readonly number[];
}

/** An `UPDATE documents` assignment that copies both parties as they are now. */
export const COPY_PARTIES = `
  (contact_name, contact_address, contact_tax_number) =
    (SELECT name, address, tax_number FROM contacts WHERE id = contact_id),
  (business_name, business_address, business_tax_number) = (SELECT name, address, tax_number FROM business)`;

const MARK_ISSUED = `UPDATE documents SET state = 'issued', number = $number, unsent = 1, ${COPY_PARTIES},
    due_date = iif(type = 'invoice' AND due_date IS NULL,
      date(issue_date, coalesce((SELECT payment_term_days FROM contacts WHERE id = contact_id), 0) || ' days'), due_date)
  WHERE id = $id RETURNING due_date AS dueDate`;

/** The one step by which any draft takes effect. It gives it a number, and stores what `postingOf` says. */
export async function issue(
  writing: Writing,
  draft: StoredDocument,
  settlement?: Settlement,
): Promise<Issued> {
  const { sql, today, business } = writing;
  const { id, type, side, sourceId, total, currency } = draft;
  const date = postingDate(draft.issueDate, today);
  const posting = postingOf(draft, settlement?.tenders ?? [], business);
  if (posting.debt !== null) await checkNotFiled(writing, date);
  const number = await takeNumber(writing, draft, date);

  await postGoods(writing, draft, posting);
  if (side === "sale" && type !== "quote" && type !== "order")
    await costLines(sql, "l.document_id = ?", [id]);
  const { dueDate } = await one<{ dueDate: IsoDate | null }>(sql, MARK_ISSUED, { id, number });
  // Before the money, since a deposit is free once its job has nothing left to take.
  if (sourceId !== null && type !== "return") await noteProgress(sql, sourceId);
  await postMoney(writing, { ...draft, dueDate }, posting, settlement);
  return { id, number, total, currency };
}

/** Issues a draft that was saved earlier. Without a date of its own it takes today's, and is not late at once. */
export async function issueSaved(writing: Writing, draft: StoredDocument): Promise<Issued> {
  if (!draft.undated) return issue(writing, draft);
  const { sql, today: issueDate } = writing;
  let { dueDate } = draft;
  if (dueDate && dueDate < issueDate) dueDate = addDays(issueDate, daysBetween(draft.issueDate, dueDate));
  await updateRow(sql, "documents", draft.id, "issue_date, due_date, undated", [issueDate, dueDate, 0]);
  return issue(writing, { ...draft, issueDate, dueDate });
}

async function postGoods(
  writing: Writing,
  draft: StoredDocument,
  { movements, arrivals }: Posting,
): Promise<void> {
  const { id: documentId, type, side, issueDate: date } = draft;
  const costsFrom = side === "purchase" ? (draft.goodsDate ?? date) : date;
  const reason = type === "delivery" || type === "return" ? type : side;
  await moveStock(writing, { reason, date, documentId, costsFrom, withCustomer: side === "sale" }, movements);
  await adoptFirstPrices(writing, arrivals);
  if (!draft.movesStock) disturbCosts(writing, draft);
}

/** A supplier's invoice for a delivery note moves nothing, and yet sets what those goods cost. */
export function disturbCosts(
  writing: Writing,
  { type, side, goodsDate: since, lines }: StoredDocument,
): void {
  if (type !== "invoice" || side !== "purchase" || since === null) return;
  writing.beforeCommit(
    recost,
    lines.flatMap(({ productId, isGoods }) => (productId && isGoods ? [{ productId, since }] : [])),
  );
}

async function postMoney(
  writing: Writing,
  { id: documentId, type, contactId, side, issueDate: date, dueDate, currency }: StoredDocument,
  { debt, payments }: Posting,
  settlement?: Settlement,
): Promise<void> {
  if (debt === null) return;
  const isInvoice = type === "invoice";
  const paid = await insertPayments(
    writing,
    payments.map(({ accountId, direction, amount }) => ({
      kind: isInvoice ? "invoice" : "refund",
      account: accountIn(settlement?.accountOf(accountId) ?? null, currency),
      ...{ direction, amount, date, contactId, side, documentId },
    })),
  );
  if (contactId === null) return;

  const of = { contactId, side, currency };
  const [entryId = 0, ...paymentEntryIds] = await addEntries(writing.sql, of, [
    { kind: isInvoice ? "invoice" : "return", amount: debt, date, dueDate: dueDate ?? date, documentId },
    ...paid.map(entryOfPayment),
  ]);
  const partners = [...paymentEntryIds, ...(settlement?.againstEntryIds ?? [])];
  await settle(
    writing.sql,
    of,
    partners.map((partner) => [entryId, partner]),
  );
}
