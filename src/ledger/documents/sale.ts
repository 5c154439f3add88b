import { operation, type Writing } from "../book";
import type { Side } from "../contacts/model";
import { checkNotNegative, checkPositive, type Money } from "../money/units";
import { accountIn } from "../payments/record";
import { refuse } from "../refusal";
import { compose, type DocumentContent } from "./compose";
import { issue, type Issued, type Settlement } from "./issue";
import type { StoredDocument } from "./model";
import { postingOf, type Tender } from "./posting";
import { insertDraft } from "./store";

export interface Paying {
  accountId?: number | null;
  /** By default the total with an account, and nothing without. */
  paid?: Money;
  /** A split, in place of those two. */
  tenders?: readonly Tender[];
}

export interface InvoiceInput extends DocumentContent, Paying {}

/** One account is a tender of 0 when nothing is paid, since it must still be one that the invoice could be paid into. */
export function tendersOf({ accountId, paid, tenders }: Paying, total: Money): readonly Tender[] {
  if (tenders) return tenders.map((tender) => ({ ...tender, amount: checkPositive(tender.amount, "paid") }));
  const amount = checkNotNegative(paid ?? (accountId ? total : 0), "paid");
  if (accountId) return [{ accountId, amount }];
  return amount > 0 ? refuse("accountRequired", { field: "accountId" }) : [];
}

/** Stores an invoice as a draft, and gives what it is to be issued with. */
export async function draftInvoice(
  writing: Writing,
  side: Side,
  input: InvoiceInput,
): Promise<{ draft: StoredDocument; settlement: Settlement }> {
  const { document, references } = await compose(writing, { type: "invoice", side }, input);
  const { accountOf } = references;
  const tenders = tendersOf(input, document.total);
  const { unpaid } = postingOf(document, tenders, writing.business);
  if (unpaid < 0) refuse("paidAboveTotal", { field: "paid" });
  if (document.contactId === null) {
    if (unpaid > 0) refuse("customerRequired", { field: "contactId" });
    if (tenders.length === 0) refuse("accountRequired", { field: "accountId" });
  }
  for (const { accountId } of tenders) accountIn(accountOf(accountId), document.currency);
  return { draft: await insertDraft(writing.sql, document), settlement: { tenders, accountOf } };
}

export const recordSale = operation(async (writing, sale: InvoiceInput): Promise<Issued> => {
  const { draft, settlement } = await draftInvoice(writing, "sale", sale);
  return issue(writing, draft, settlement);
});
