import { operation, type Writing } from "../book";
import { checkNotFiled } from "../business/filedPeriods";
import { laterOf } from "../dates/calendar";
import { settle } from "../debts/settle";
import { takeBackDeliveredPrices } from "../prices/purchasePrices";
import { refuse } from "../refusal";
import { reverseMovements } from "../stock/movements";
import { disturbCosts } from "./issue";
import type { DocumentType } from "./model";
import { loadWithLines, noteProgress } from "./store";
import { unpost, type GivingBack } from "./unpost";

/** Without a way to give it back, the money that settled it is kept as credit. */
export interface Cancellation extends GivingBack {
  id: number;
}

export async function cancel(writing: Writing, { id, ...givingBack }: Cancellation): Promise<void> {
  const { sql, today } = writing;
  const document = await loadWithLines(sql, id);
  const { type, state, side, contactId, sourceId, issueDate } = document;
  if (state !== "issued") refuse(state === "draft" ? "notIssued" : "alreadyCancelled");
  const later = await sql.all<{ type: DocumentType }>(
    "SELECT type FROM documents WHERE source_id = ? AND state = 'issued'",
    [id],
  );
  if (later.some((each) => each.type === "return")) refuse("hasReturn");
  if (later.length > 0 && type !== "invoice") refuse("hasFollower");
  const isBooked = type === "invoice" || type === "return";
  if (isBooked) await checkNotFiled(writing, issueDate);

  // What can still follow it here is an invoice's delivery note, which moved no stock.
  await sql.run(
    `UPDATE documents SET state = 'cancelled', followed = 0, converted = 0
     WHERE id = $id OR (source_id = $id AND state = 'issued')`,
    { id },
  );
  if (sourceId !== null && type !== "return") {
    await sql.run("UPDATE documents SET closed = 0 WHERE id = ?", [sourceId]);
    await noteProgress(sql, sourceId);
  }

  const date = laterOf(today, issueDate);
  const costsFrom = side === "purchase" ? (document.goodsDate ?? issueDate) : issueDate;
  await reverseMovements(writing, { documentId: id, date, happenedOn: issueDate, costsFrom });
  await takeBackDeliveredPrices(writing, { documentId: id });
  disturbCosts(writing, document);
  if (isBooked) await unpost(writing, document, date, givingBack);
  // Its job may have ended or begun again, which frees or holds a deposit.
  if (contactId !== null) await settle(sql, { contactId, side });
}

export const cancelDocument = operation(cancel);
