import { appendRows, insertRow, updateRow } from "@/database/rows";
import { first, type Sql, type SqlValue } from "@/database/sql";
import { refuse } from "../refusal";
import {
  DOCUMENT_COLUMNS,
  PROGRESS,
  type DocumentLine,
  type LedgerDocument,
  type PricedDocument,
  type StoredDocument,
} from "./model";

export async function loadDocument(sql: Sql, id: number): Promise<LedgerDocument> {
  return (
    (await first<LedgerDocument>(sql, `SELECT ${DOCUMENT_COLUMNS} FROM documents d WHERE id = ?`, [id])) ??
    refuse("notFound")
  );
}

export function loadLines(sql: Sql, documentId: number): Promise<DocumentLine[]> {
  return sql.all(
    `SELECT product_id AS productId, p.kind IS 'product' AS isGoods, description, qty, l.unit, pack_size AS packSize,
       unit_price AS unitPrice, l.vat_rate AS vatRate, discount, share, net, vat, source_position AS sourcePosition,
       l.purchase_price AS purchasePrice
     FROM document_lines l LEFT JOIN products p ON p.id = product_id WHERE document_id = ? ORDER BY position`,
    [documentId],
  );
}

export async function loadWithLines(sql: Sql, id: number): Promise<LedgerDocument & StoredDocument> {
  return { ...(await loadDocument(sql, id)), lines: await loadLines(sql, id) };
}

/** Every document starts as a draft, also when it is issued in the same transaction. */
export async function insertDraft(sql: Sql, document: PricedDocument): Promise<StoredDocument> {
  const id = await insertRow(sql, "documents", rowOf(document));
  await insertLines(sql, id, document.lines);
  return { ...document, id };
}

export async function rewrite(sql: Sql, id: number, document: PricedDocument): Promise<StoredDocument> {
  const row = rowOf(document);
  await updateRow(sql, "documents", id, Object.keys(row).join(", "), Object.values(row));
  await sql.run("DELETE FROM document_lines WHERE document_id = ?", [id]);
  await insertLines(sql, id, document.lines);
  return { ...document, id };
}

/** For a source whose followers have changed. */
export const noteProgress = (sql: Sql, id: number): Promise<void> =>
  sql.run(`UPDATE documents AS d SET (followed, converted) = (SELECT ${PROGRESS}) WHERE id = ?`, [id]);

const rowOf = (document: PricedDocument): Record<string, SqlValue> => ({
  type: document.type,
  side: document.side,
  contact_id: document.contactId,
  warehouse_id: document.warehouseId,
  currency: document.currency,
  rate: document.rate,
  issue_date: document.issueDate,
  due_date: document.dueDate,
  source_id: document.sourceId,
  job_id: document.jobId,
  corrects_id: document.correctsId,
  repeat_id: document.repeatId,
  undated: document.undated,
  goods_date: document.goodsDate,
  moves_stock: document.movesStock,
  prices_include_vat: document.pricesIncludeVat,
  bill: document.bill,
  reference: document.reference,
  notes: document.notes,
  amount_off: document.amountOff,
  subtotal: document.subtotal,
  vat_total: document.vatTotal,
  rounding: document.rounding,
  total: document.total,
});

function insertLines(sql: Sql, documentId: number, lines: readonly DocumentLine[]): Promise<void> {
  return appendRows(
    sql,
    "document_lines",
    `document_id, position, source_position, product_id, description, qty, unit, pack_size, unit_price, vat_rate,
     discount, share, net, vat, purchase_price`,
    lines.map((line, position) => [
      documentId,
      position,
      line.sourcePosition,
      line.productId,
      line.description,
      line.qty,
      line.unit,
      line.packSize,
      line.unitPrice,
      line.vatRate,
      line.discount,
      line.share,
      line.net,
      line.vat,
      line.purchasePrice,
    ]),
  );
}
