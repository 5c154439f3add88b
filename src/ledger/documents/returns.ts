import { operation, query, type Writing } from "../book";
import type { Side } from "../contacts/model";
import { postingDate, type IsoDate } from "../dates/calendar";
import { findEntry, type Entry } from "../debts/entries";
import { checkNotWrittenOff, counterpartsOf } from "../debts/settle";
import type { Money } from "../money/units";
import { accountIn } from "../payments/record";
import { lookUp } from "../references";
import { refuse } from "../refusal";
import { LONGEST_NOTE, optionalText } from "../text/fields";
import { compose, type Composed, type DocumentContent } from "./compose";
import { issue, type Issued } from "./issue";
import { ON_ITS_OWN, type PricedDocument } from "./model";
import { loadSource, priceReturn, type Piece, type Source } from "./pieces";
import { insertDraft, loadDocument } from "./store";

/** An invoice with what has been returned of each line. */
export const leftToReturn = query(async ({ sql }, invoiceId: number): Promise<Source> =>
  loadSource(sql, await loadDocument(sql, invoiceId), "returns"),
);

export interface InvoiceReturn {
  invoiceId: number;
  lines: readonly Piece[];
  /** By default the invoice's. */
  warehouseId?: number;
  date?: IsoDate;
  /** Without one, what is left after the invoice stays as credit. */
  refundAccountId?: number | null;
  notes?: string | null;
}

export const returnInvoiceLines = operation(async (writing, input: InvoiceReturn): Promise<Issued> => {
  const { sql, today } = writing;
  const invoice = await loadDocument(sql, input.invoiceId);
  if (invoice.type !== "invoice" || invoice.state !== "issued") refuse("notIssued");
  const issueDate = postingDate(input.date, today);
  if (issueDate < invoice.issueDate) refuse("returnBeforeInvoice", { field: "date" });
  const debt = await findEntry(sql, "document_id", invoice.id);
  if (debt) checkNotWrittenOff(await counterpartsOf(sql, debt.id));

  const references = await lookUp(sql, { accountId: input.refundAccountId, warehouseId: input.warehouseId });
  const document: PricedDocument = {
    ...invoice,
    ...ON_ITS_OWN,
    ...priceReturn(await loadSource(sql, invoice, "returns"), input.lines),
    type: "return",
    sourceId: invoice.id,
    goodsDate: invoice.goodsDate ?? invoice.issueDate,
    warehouseId: input.warehouseId === undefined ? invoice.warehouseId : references.warehouseId,
    issueDate,
    dueDate: null,
    movesStock: 1,
    bill: null,
    notes: optionalText(input.notes, "notes", LONGEST_NOTE),
  };
  return postReturn(writing, { document, references }, debt);
});

export interface LooseReturn extends Omit<DocumentContent, "dueDate"> {
  side: Side;
  refundAccountId?: number | null;
}

/** A return with its own lines. A free-text line credits an amount and moves no goods. */
export const returnWithoutInvoice = operation(async (writing, input: LooseReturn): Promise<Issued> =>
  postReturn(
    writing,
    await compose(
      writing,
      { type: "return", side: input.side },
      { ...input, accountId: input.refundAccountId },
    ),
  ),
);

/** What is left of a return after what is open on its own invoice. */
export const refundable = (total: Money, open: Money): Money => Math.max(0, total - open);

async function postReturn(
  writing: Writing,
  { document, references }: Composed,
  debt?: Entry,
): Promise<Issued> {
  const { account, accountOf } = references;
  const refunds = account !== null || document.contactId === null;
  const amount = refundable(document.total, debt?.open ?? 0);
  return issue(writing, await insertDraft(writing.sql, document), {
    againstEntryIds: debt && [debt.id],
    accountOf,
    tenders: refunds ? [{ accountId: accountIn(account, document.currency).id, amount }] : [],
  });
}
