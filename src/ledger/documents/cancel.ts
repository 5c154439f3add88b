import type { Sql } from "@/database/sql";
import { operation, type Writing } from "../book";
import { laterOf, type IsoDate } from "../dates/calendar";
import type { Allocation } from "../debts/allocation";
import {
  addEntry,
  allocate,
  findEntry,
  settle,
  withdrawEntry,
  type Counterpart,
  type Entry,
} from "../debts/entries";
import { sumOf, type Money } from "../money/units";
import { opposite, settlingDirection } from "../payments/model";
import { accountIn, insertTradePayment } from "../payments/record";
import { lookUp, type AccountRef } from "../references";
import { refuse } from "../refusal";
import type { DocumentType, LedgerDocument } from "./model";
import { loadDocument } from "./store";

export interface Cancellation {
  id: number;
  /** Gives back the money that settled it. Without one, that money is kept as credit. */
  refundAccountId?: number | null;
}

export const cancelDocument = operation(
  async (writing, { id, refundAccountId }: Cancellation): Promise<void> => {
    const { sql } = writing;
    const document = await loadDocument(sql, id);
    if (document.state !== "issued") refuse(document.state === "draft" ? "notIssued" : "alreadyCancelled");
    const later = await sql.all<{ type: DocumentType }>(
      "SELECT type FROM documents WHERE source_id = ? AND state = 'issued'",
      [id],
    );
    if (later.some(({ type }) => type === "return")) refuse("hasReturn");
    if (later.length > 0 && document.type !== "invoice") refuse("hasFollower");

    // What can still follow it here is an invoice's delivery note, which moved no stock.
    await sql.run(
      "UPDATE documents SET state = 'cancelled', converted = 0 WHERE id = $id OR (source_id = $id AND state = 'issued')",
      { id },
    );
    if (document.type !== "return")
      await sql.run("UPDATE documents SET converted = 0 WHERE id = ?", [document.sourceId]);

    const date = laterOf(writing.today, document.issueDate);
    await sql.run(
      `INSERT INTO stock_movements (product_id, warehouse_id, qty, reason, date, document_id)
     SELECT product_id, warehouse_id, -qty, 'reversal', ?, document_id FROM stock_movements WHERE document_id = ?`,
      [date, id],
    );
    if (document.type === "invoice" || document.type === "return") {
      await unpost(writing, document, date, (await lookUp(sql, { accountId: refundAccountId })).account);
    }
  },
);

async function unpost(
  { sql }: Writing,
  document: LedgerDocument,
  date: IsoDate,
  account: AccountRef | null,
): Promise<void> {
  const { id: documentId, contactId, direction: side } = document;
  const entry = await findEntry(sql, "document_id", documentId);
  const refundAccount = account || !entry ? accountIn(account, document.currency) : null;
  const payments = entry ? (await withdrawEntry(sql, entry.id)).filter(({ kind }) => kind === "payment") : [];
  const amount = entry ? sumOf(payments, (payment) => payment.amount) : document.total;

  if (refundAccount && amount > 0) {
    const direction =
      document.type === "invoice" ? opposite(settlingDirection(side)) : settlingDirection(side);
    const givenBack = {
      kind: "givenBack",
      account: refundAccount,
      direction,
      amount,
      date,
      contactId,
      side,
      documentId,
    } as const;
    const { entryId } = await insertTradePayment(sql, givenBack);
    if (entry && entryId) await keepHistoryLevel(sql, entry, { id: entryId, amount, date }, payments);
  }
  if (entry) await settle(sql, entry);
}

/**
 * The money given back takes the cancelled document's place against the payments that settled it. Until that
 * day the paid part still counts, or those payments would look like credit on the days between.
 */
async function keepHistoryLevel(
  sql: Sql,
  cancelled: Entry,
  givenBack: { id: number; amount: Money; date: IsoDate },
  payments: readonly Counterpart[],
): Promise<void> {
  const { documentId } = cancelled;
  const wasDebt = cancelled.amount > 0;
  const amount = wasDebt ? givenBack.amount : -givenBack.amount;
  const partId = await addEntry(sql, cancelled, {
    kind: "cancelledPart",
    date: cancelled.date,
    amount,
    documentId,
  });
  const endId = await addEntry(sql, cancelled, {
    kind: "cancellation",
    date: givenBack.date,
    amount: -amount,
    documentId,
  });
  const pair = (inItsPlace: number, other: number, allocated: Money): Allocation =>
    wasDebt
      ? { debtId: inItsPlace, creditId: other, amount: allocated }
      : { debtId: other, creditId: inItsPlace, amount: allocated };
  await allocate(sql, [
    pair(partId, endId, givenBack.amount),
    ...payments.map((payment) => pair(givenBack.id, payment.id, payment.amount)),
  ]);
}
