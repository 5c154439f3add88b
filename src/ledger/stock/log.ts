import type { Flag } from "@/database/sql";
import { query } from "../book";
import type { Quantity } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { TO_WAREHOUSE_NAME, type Batch } from "./batches";
import { NEWEST, type DateCursor } from "./history";

/** A batch, or a delivery that came in through a purchase document. Its `id` is that of its first movement. */
export interface StockEvent
  extends DateCursor, Pick<Batch, "kind" | "supplierName" | "warehouseName" | "toWarehouseName"> {
  batchId: number | null;
  documentId: number | null;
  number: string | null;
  /** Undone or cancelled. */
  reversed: Flag;
  /** It is 0 for a count whose differences have all been explained since. */
  productCount: number;
  /** These say what moved where that is one product. */
  productName: string | null;
  qty: Quantity | null;
}

/** A page of one source at the most, so that the whole of neither is read. */
const latest = (ids: string, from: string, date: string, link: string): string => `SELECT * FROM (
  SELECT ${ids}, ${date} AS date, (SELECT min(id) FROM stock_movements WHERE ${link}) AS first_id
  FROM ${from} AND ${date} <= $date AND (${date} < $date OR first_id < $id) AND first_id NOTNULL
  ORDER BY ${date} DESC, first_id DESC LIMIT ${PAGE_SIZE})`;

const deliveriesBy = (type: string): string =>
  latest(
    "NULL, d.id",
    `documents d INDEXED BY documents_by_type WHERE type = '${type}' AND side = 'purchase'`,
    "issue_date",
    "document_id = d.id",
  );

const STOCK_LOG = `
  WITH listed AS MATERIALIZED (
    SELECT * FROM (
      ${latest("b.id AS batchId, NULL AS documentId", "stock_batches b WHERE true", "b.date", "batch_id = b.id")}
      UNION ALL ${deliveriesBy("invoice")} UNION ALL ${deliveriesBy("delivery")}
    ) ORDER BY date DESC, first_id DESC LIMIT ${PAGE_SIZE}
  ), moved AS (
    SELECT first_id, count(*) AS productCount, product_id, qty FROM (
      SELECT first_id, m.product_id, sum(m.qty) AS qty
      FROM listed CROSS JOIN stock_movements m ON m.batch_id = batchId OR m.document_id = documentId
      WHERE m.reason <> 'reversal' AND (m.reason <> 'transfer' OR m.qty > 0) GROUP BY 1, 2 HAVING sum(m.qty) <> 0
    ) GROUP BY first_id
  )
  SELECT listed.first_id AS id, listed.date, batchId, documentId, d.number, coalesce(b.kind, 'entry') AS kind,
    coalesce(b.undone, d.state = 'cancelled') AS reversed,
    coalesce(d.contact_name, (SELECT name FROM contacts WHERE id = b.supplier_id)) AS supplierName,
    (SELECT w.name FROM stock_movements m CROSS JOIN warehouses w ON w.id = m.warehouse_id
     WHERE m.id = listed.first_id) AS warehouseName,
    ${TO_WAREHOUSE_NAME} AS toWarehouseName, coalesce(productCount, 0) AS productCount, moved.qty,
    (SELECT name FROM products WHERE id = moved.product_id) AS productName
  FROM listed LEFT JOIN moved USING (first_id)
    LEFT JOIN stock_batches b ON b.id = batchId LEFT JOIN documents d ON d.id = documentId
  ORDER BY listed.date DESC, listed.first_id DESC`;

/** Every delivery, transfer, count and adjustment, newest first. */
export const stockLog = query(
  async ({ sql }, { after = NEWEST }: { after?: DateCursor }): Promise<Page<StockEvent, DateCursor>> =>
    pageOf(await sql.all<StockEvent>(STOCK_LOG, { ...after }), ({ date, id }) => ({ date, id })),
);
