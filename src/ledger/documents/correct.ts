import type { Sql } from "@/database/sql";
import { operation } from "../book";
import { findEntry } from "../debts/entries";
import { settle, withdrawEntry } from "../debts/settle";
import { sumOf, type Money } from "../money/units";
import type { Payment } from "../payments/model";
import { correctDeliveredPrices } from "../prices/mistyped";
import { takeBackDeliveredPrices } from "../prices/purchasePrices";
import { refuse } from "../refusal";
import { warehouseOfCopy } from "../stock/warehouses";
import { checkCancellable, strikeOut } from "./cancel";
import { compose, type DocumentContent } from "./compose";
import { issue, type Issued } from "./issue";
import { linked } from "./linking";
import { unitsOf, type LedgerDocument, type PricedDocument } from "./model";
import { ownPaymentsOf, voidOwnPayments } from "./ownPayments";
import type { Tender } from "./posting";
import { insertDraft, loadDocument, loadLines, loadWithLines, noteProgress } from "./store";

/** Without a date, it keeps the one that it has. */
export interface Correction extends DocumentContent {
  id: number;
  /** What was paid on the spot becomes the new total. That is always so for a walk-in. */
  paidInFull?: boolean;
}

/** A delivery note that only repeats its invoice is corrected through that invoice. */
export const canBeCorrected = ({ state, type, movesStock }: LedgerDocument): boolean =>
  state === "issued" && (type === "invoice" || (type === "delivery" && movesStock === 1));

/** Payments that come to `total`. The last one made gives or takes the difference. */
function stretchedTo<Paid extends Tender>(payments: readonly Paid[], total: Money): Paid[] {
  let left = total;
  return payments.map((payment, at) => {
    const amount = at === payments.length - 1 ? left : Math.min(payment.amount, left);
    left -= amount;
    return { ...payment, amount };
  });
}

/** Cancels an invoice or a delivery note and issues its mended copy, which takes its place and its payments. */
export const correctDocument = operation(async (given, correction: Correction): Promise<Issued> => {
  const writing = { ...given, isCorrection: true };
  const { sql } = writing;
  const old = await loadWithLines(sql, correction.id);
  if (!canBeCorrected(old)) refuse("notCorrectable");
  await checkCancellable(writing, old);
  if (old.contactId !== null && !correction.contactId) refuse("contactRequired", { field: "contactId" });

  const paid = await ownPaymentsOf(sql, old.id);
  const warehouseId = await warehouseOfCopy(sql, old.warehouseId, correction.warehouseId);
  const content = { ...correction, warehouseId, date: correction.date ?? old.issueDate, tenders: paid };
  const { document, references } = await compose(writing, old, content, old);
  const draft = await insertDraft(sql, await inPlaceOf(sql, old, document));
  const isWalkIn = draft.contactId === null;
  const due = isWalkIn || correction.paidInFull ? stretchedTo(paid, draft.total) : paid;
  if (isWalkIn && sumOf(due, ({ amount }) => amount) < draft.total)
    refuse("customerRequired", { field: "contactId" });

  const isSameDeal = draft.contactId === old.contactId && draft.issueDate === old.issueDate;
  const stays = (_: Payment, at: number): boolean => isSameDeal && due[at]?.amount === paid[at]?.amount;

  await sql.run("UPDATE payments SET document_id = ? WHERE id IN (SELECT value FROM json_each(?))", [
    draft.id,
    JSON.stringify(paid.filter(stays).map(({ id }) => id)),
  ]);
  const keepsDeliveryNote = isSameDeal && linesOf(draft) === linesOf(old);
  if (keepsDeliveryNote)
    await sql.run("UPDATE documents SET source_id = ? WHERE source_id = ? AND state = 'issued'", [
      draft.id,
      old.id,
    ]);
  await strikeOut(writing, old, old.issueDate);
  takeBackDeliveredPrices(writing, { documentId: old.id });
  const entry = await findEntry(sql, "document_id", old.id);
  const settledBy = entry ? await withdrawEntry(sql, entry.id) : [];
  await voidOwnPayments(
    writing,
    paid.filter((payment, at) => !stays(payment, at)),
  );

  const issued = await issue(writing, draft, {
    tenders: due.filter((payment, at) => !stays(payment, at)),
    accountOf: references.accountOf,
    againstEntryIds: settledBy.map(({ id }) => id),
  });
  if (old.side === "purchase")
    await correctDeliveredPrices(writing, { documentId: old.id }, { documentId: draft.id });
  await noteProgress(sql, draft.id);
  if (old.contactId !== null) await settle(sql, { contactId: old.contactId, side: old.side });
  return issued;
});

/** What each line takes from which warehouse, in a form that can be compared. */
const linesOf = ({ warehouseId, lines }: Pick<PricedDocument, "warehouseId" | "lines">): string =>
  JSON.stringify([warehouseId, lines.map(({ productId, qty, packSize }) => [productId, qty, packSize])]);

/** Likewise for its goods alone, each with its position. */
const goodsOf = ({ warehouseId, lines }: PricedDocument): string =>
  JSON.stringify([
    warehouseId,
    lines.flatMap((line, position) => (line.isGoods ? [[position, line.productId, unitsOf(line)]] : [])),
  ]);

/** The copy, with the old one's place in its chain. Goods that it had keep the purchase price at which they left. */
async function inPlaceOf(
  sql: Sql,
  old: LedgerDocument & PricedDocument,
  copy: PricedDocument,
): Promise<PricedDocument> {
  const { id: correctsId, sourceId, goodsDate, movesStock } = old;
  const prices = new Map(old.lines.map(({ productId, purchasePrice }) => [productId, purchasePrice]));
  let lines = copy.lines.map((line) => ({ ...line, purchasePrice: prices.get(line.productId) ?? null }));
  if (sourceId !== null) {
    const number = (await loadDocument(sql, sourceId)).number ?? "";
    if (copy.contactId !== old.contactId) refuse("contactOfChain", { field: "contactId", number });
    if (!movesStock && goodsOf(copy) !== goodsOf(old)) refuse("goodsOfDelivery", { field: "lines", number });
    const offered = (await loadLines(sql, sourceId)).map((line, sourcePosition) => ({
      ...line,
      sourcePosition,
    }));
    lines = linked(lines, old.lines, offered);
  }
  return { ...copy, correctsId, goodsDate, movesStock, lines };
}
