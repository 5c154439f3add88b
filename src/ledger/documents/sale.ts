import { operation, type Writing } from "../book";
import type { Side } from "../contacts/model";
import { checkNotNegative, type Money } from "../money/units";
import { accountIn } from "../payments/record";
import { refuse } from "../refusal";
import { compose, type DocumentContent } from "./compose";
import { issue, type Issued } from "./issue";
import { insertDraft } from "./store";

export interface InvoiceInput extends DocumentContent {
  accountId?: number | null;
  /** By default the total with an account, and nothing without. */
  paid?: Money;
}

/** Writes and issues an invoice, with whatever is paid on the spot. */
export async function postInvoice(writing: Writing, direction: Side, input: InvoiceInput): Promise<Issued> {
  const { head, lines, account } = await compose(writing, { type: "invoice", direction }, input);
  const draft = await insertDraft(writing.sql, head, lines);
  const paid = checkNotNegative(input.paid ?? (account ? draft.total : 0), "paid");
  if (paid > draft.total) refuse("paidAboveTotal", { field: "paid" });
  const isWalkIn = head.contactId === null;
  if (isWalkIn && paid < draft.total) refuse("customerRequired", { field: "contactId" });
  const takesMoney = account !== null || paid > 0 || isWalkIn;
  return issue(
    writing,
    draft,
    takesMoney ? { money: { account: accountIn(account, head.currency), amount: paid } } : {},
  );
}

export const recordSale = operation((writing, sale: InvoiceInput): Promise<Issued> =>
  postInvoice(writing, "sale", sale),
);
