import { operation, type CountOrder, type Writing } from "../book";
import { checkNotFiled } from "../business/filedPeriods";
import { laterOf, type IsoDate } from "../dates/calendar";
import { settle } from "../debts/settle";
import { takeBackDeliveredPrices } from "../prices/purchasePrices";
import { refuse } from "../refusal";
import { reverseMovements } from "../stock/movements";
import { disturbCosts } from "./issue";
import { isBooked, type DocumentType, type LedgerDocument, type StoredDocument } from "./model";
import { loadWithLines, noteProgress } from "./store";
import { refundHeldDeposits, unpost, type GivingBack } from "./unpost";

/** Without a way to give it back, the money that settled it is kept as credit. */
export interface Cancellation extends GivingBack {
  id: number;
  /** Of a quote or an order: its job's held deposits go back, each from the account that it came into. */
  refundDeposits?: boolean;
  /** Where its goods and its money stand to their counts, which may have been made at different hours. */
  countOrders?: Record<"goods" | "money", CountOrder>;
}

export async function checkCancellable(writing: Writing, document: LedgerDocument): Promise<void> {
  const { id, type, state } = document;
  if (state !== "issued") refuse(state === "draft" ? "notIssued" : "alreadyCancelled");
  const later = await writing.sql.all<{ type: DocumentType }>(
    "SELECT type FROM documents WHERE source_id = ? AND state = 'issued'",
    [id],
  );
  if (later.some((each) => each.type === "return")) refuse("hasReturn");
  if (later.length > 0 && type !== "invoice") refuse("hasFollower");
  if (isBooked(document)) await checkNotFiled(writing, document.issueDate);
}

/** Marks a document cancelled, and takes its goods back with movements dated `date`. */
export async function strikeOut(writing: Writing, document: StoredDocument, date: IsoDate): Promise<void> {
  const { id, side, issueDate } = document;
  // What can still follow it here is an invoice's delivery note, which moved no stock.
  await writing.sql.run(
    `UPDATE documents SET state = 'cancelled', followed = 0, converted = 0
     WHERE id = $id OR (source_id = $id AND state = 'issued')`,
    { id },
  );
  const costsFrom = side === "purchase" ? (document.goodsDate ?? issueDate) : issueDate;
  await reverseMovements(writing, { documentId: id, date, happenedOn: issueDate, costsFrom });
  disturbCosts(writing, document);
}

/** The same operation, for steps that have their own answer about counts. */
function answering(writing: Writing, countOrder: CountOrder | undefined): Writing {
  if (countOrder === undefined) return writing;
  return {
    ...writing,
    countOrder,
    beforeCommit: (finish, items) =>
      writing.beforeCommit((ending, all) => finish({ ...ending, countOrder }, all), items),
  };
}

export const cancelDocument = operation(
  async (writing, { id, countOrders, refundDeposits, ...givingBack }: Cancellation): Promise<void> => {
    const { sql, today } = writing;
    const document = await loadWithLines(sql, id);
    const { type, side, contactId, sourceId, issueDate } = document;
    await checkCancellable(writing, document);

    const date = laterOf(today, issueDate);
    if (refundDeposits) await refundHeldDeposits(writing, document, date);
    await strikeOut(answering(writing, countOrders?.goods), document, date);
    takeBackDeliveredPrices(writing, { documentId: id });
    if (sourceId !== null && type !== "return") {
      await sql.run("UPDATE documents SET closed = 0 WHERE id = ?", [sourceId]);
      await noteProgress(sql, sourceId);
    }
    if (isBooked(document)) await unpost(answering(writing, countOrders?.money), document, date, givingBack);
    // Its job may have ended or begun again, which frees or holds a deposit.
    if (contactId !== null) await settle(sql, { contactId, side });
  },
);
