import type { Sql } from "@/database/sql";
import { operation, query, type Writing } from "../book";
import type { Side } from "../contacts/model";
import { postingDate, type IsoDate } from "../dates/calendar";
import { checkNotWrittenOff, counterpartsOf, findEntry, type Entry } from "../debts/entries";
import { checkPositive, type Money, type Quantity } from "../money/units";
import { accountIn } from "../payments/record";
import { lookUp } from "../references";
import { refuse } from "../refusal";
import { LONGEST_NOTE, optionalText } from "../text/fields";
import { compose, type Composed, type DocumentContent } from "./compose";
import { issue, type Issued } from "./issue";
import { checkLineCount } from "./lines";
import type { DocumentHead, DocumentLine } from "./model";
import { insertDraft, loadDocument, loadLines } from "./store";
import { lineAmounts, type LineAmounts } from "./totals";

export interface Returned extends LineAmounts {
  qty: Quantity;
}

export interface ReturnableLine extends DocumentLine {
  /** By the returns so far that are not cancelled. */
  returned: Returned;
}

/** An invoice's line, by its position counted from 0. */
export interface ReturnedPiece {
  position: number;
  qty: Quantity;
}

async function loadReturnableLines(sql: Sql, invoiceId: number): Promise<ReturnableLine[]> {
  const rows = await sql.all<Returned & { position: number }>(
    `SELECT source_position AS position, sum(qty) AS qty, sum(net) AS net, sum(vat) AS vat
     FROM documents d INDEXED BY documents_by_source JOIN document_lines ON document_id = d.id
     WHERE d.source_id = ? AND d.type = 'return' AND d.state = 'issued' GROUP BY source_position`,
    [invoiceId],
  );
  const returned = new Map(rows.map(({ position, ...sums }) => [position, sums]));
  return (await loadLines(sql, invoiceId)).map((line, position) => ({
    ...line,
    returned: returned.get(position) ?? { qty: 0, net: 0, vat: 0 },
  }));
}

export const returnableLines = query(({ sql }, invoiceId: number): Promise<ReturnableLine[]> =>
  loadReturnableLines(sql, invoiceId),
);

/** Each piece credits what all the quantity returned so far is worth, less earlier credits, so pieces add up exactly. */
export function returnLinesOf(
  sold: readonly ReturnableLine[],
  pieces: readonly ReturnedPiece[],
  pricesIncludeVat: boolean,
): DocumentLine[] {
  const soFar = new Map<number, Returned>();
  return pieces.map(({ position, qty }) => {
    const { returned, ...line } = sold[position] ?? refuse("notFound", { field: "lines" });
    const before = soFar.get(position) ?? returned;
    const allQty = before.qty + checkPositive(qty, "qty");
    if (allQty > line.qty) refuse("returnAboveSold", { field: "qty" });
    const all = lineAmounts({ ...line, qty: allQty }, pricesIncludeVat);
    const net = Math.max(0, all.net - before.net);
    const vat = Math.max(0, all.vat - before.vat);
    soFar.set(position, { qty: allQty, net: before.net + net, vat: before.vat + vat });
    return { ...line, qty, net, vat, sourcePosition: position };
  });
}

export interface InvoiceReturn {
  invoiceId: number;
  lines: readonly ReturnedPiece[];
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
  checkLineCount(input.lines);

  const { account, warehouseId } = await lookUp(sql, {
    accountId: input.refundAccountId,
    warehouseId: input.warehouseId,
  });
  const head: DocumentHead = {
    ...invoice,
    type: "return",
    sourceId: invoice.id,
    warehouseId: input.warehouseId === undefined ? invoice.warehouseId : warehouseId,
    issueDate,
    dueDate: null,
    movesStock: 1,
    notes: optionalText(input.notes, "notes", LONGEST_NOTE),
  };
  const lines = returnLinesOf(
    await loadReturnableLines(sql, invoice.id),
    input.lines,
    invoice.pricesIncludeVat === 1,
  );
  return postReturn(writing, { head, lines, account }, debt);
});

export interface LooseReturn extends Omit<DocumentContent, "dueDate"> {
  direction: Side;
  refundAccountId?: number | null;
}

/** A return with its own lines. A free-text line credits an amount and moves no goods. */
export const returnWithoutInvoice = operation(async (writing, input: LooseReturn): Promise<Issued> =>
  postReturn(
    writing,
    await compose(
      writing,
      { type: "return", direction: input.direction },
      { ...input, accountId: input.refundAccountId },
    ),
  ),
);

/** What is left of a return after what is open on its own invoice. */
export const refundable = (total: Money, open: Money): Money => Math.max(0, total - open);

async function postReturn(
  writing: Writing,
  { head, lines, account }: Composed,
  debt?: Entry,
): Promise<Issued> {
  const draft = await insertDraft(writing.sql, head, lines);
  const refunds = account !== null || head.contactId === null;
  const amount = refundable(draft.total, debt?.open ?? 0);
  return issue(writing, draft, {
    againstEntryId: debt?.id,
    money: refunds ? { account: accountIn(account, head.currency), amount } : undefined,
  });
}
