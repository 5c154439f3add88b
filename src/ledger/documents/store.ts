import { appendRows, insertRow, updateRow } from "@/database/rows";
import { first, type Sql, type SqlValue } from "@/database/sql";
import { checkSigned } from "../money/units";
import { refuse } from "../refusal";
import {
  DOCUMENT_COLUMNS,
  type DocumentHead,
  type DocumentLine,
  type LedgerDocument,
  type StoredDocument,
} from "./model";
import { totalsOf, type Totals } from "./totals";

export async function loadDocument(sql: Sql, id: number): Promise<LedgerDocument> {
  return (
    (await first<LedgerDocument>(sql, `SELECT ${DOCUMENT_COLUMNS} FROM documents d WHERE id = ?`, [id])) ??
    refuse("notFound")
  );
}

/** A line's index in the result is its position. */
export function loadLines(sql: Sql, documentId: number): Promise<DocumentLine[]> {
  return sql.all(
    `SELECT product_id AS productId, description, qty, unit_price AS unitPrice, vat_rate AS vatRate, discount, net, vat,
       source_position AS sourcePosition
     FROM document_lines WHERE document_id = ? ORDER BY position`,
    [documentId],
  );
}

/** Every document starts as a draft, also when it is issued in the same transaction. */
export async function insertDraft(
  sql: Sql,
  head: DocumentHead,
  lines: readonly DocumentLine[],
): Promise<StoredDocument> {
  const totals = totalsOf(lines);
  const id = await insertRow(sql, "documents", rowOf(head, totals));
  await insertLines(sql, id, lines);
  return Object.assign({}, head, totals, { id });
}

export async function rewrite(
  sql: Sql,
  id: number,
  head: DocumentHead,
  lines: readonly DocumentLine[],
): Promise<StoredDocument> {
  const totals = totalsOf(lines);
  const row = rowOf(head, totals);
  await updateRow(sql, "documents", id, Object.keys(row).join(", "), Object.values(row));
  await sql.run("DELETE FROM document_lines WHERE document_id = ?", [id]);
  await insertLines(sql, id, lines);
  return Object.assign({}, head, totals, { id });
}

function rowOf(head: DocumentHead, totals: Totals): Record<string, SqlValue> {
  return {
    type: head.type,
    direction: head.direction,
    contact_id: head.contactId,
    warehouse_id: head.warehouseId,
    currency: head.currency,
    issue_date: head.issueDate,
    due_date: head.dueDate,
    source_id: head.sourceId,
    moves_stock: head.movesStock,
    prices_include_vat: head.pricesIncludeVat,
    reference: head.reference,
    notes: head.notes,
    subtotal: totals.subtotal,
    vat_total: totals.vatTotal,
    total: checkSigned(totals.total, "total"),
  };
}

function insertLines(sql: Sql, documentId: number, lines: readonly DocumentLine[]): Promise<void> {
  return appendRows(
    sql,
    "document_lines",
    "document_id, position, product_id, description, qty, unit_price, vat_rate, discount, net, vat, source_position",
    lines.map((line, position) => [
      documentId,
      position,
      line.productId,
      line.description,
      line.qty,
      line.unitPrice,
      line.vatRate,
      line.discount,
      line.net,
      line.vat,
      line.sourcePosition,
    ]),
  );
}
