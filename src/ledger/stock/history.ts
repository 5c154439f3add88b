import { one, type Flag } from "@/database/sql";
import { query } from "../book";
import { AFTER_ALL_DATES, type IsoDate } from "../dates/calendar";
import type { Quantity } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import type { BatchKind, MovementReason } from "./model";
import { movementsOfProduct, NEWEST_FIRST } from "./ofProduct";

/** Where a list that is sorted by date, newest first, goes on from. */
export interface DateCursor {
  date: IsoDate;
  id: number;
}

export const NEWEST: DateCursor = { date: AFTER_ALL_DATES, id: 0 };

interface MovementRow extends DateCursor {
  qty: Quantity;
  reason: MovementReason;
  warehouseName: string;
  warehouseDeleted: Flag;
  /** It has a document or a batch, never both. */
  documentId: number | null;
  number: string | null;
  batchId: number | null;
  batchKind: BatchKind | null;
  contactName: string | null;
  /** Its document was cancelled, or its batch undone. */
  reversed: Flag;
}

export interface Movement extends MovementRow {
  /** The stock after it. */
  balance: Quantity;
}

type MovementCursor = DateCursor & { balance: Quantity };

export interface MovementListing {
  productId: number;
  warehouseId?: number | null;
  after?: MovementCursor;
}

const isOfCount = (movement: string): string =>
  `(SELECT kind FROM stock_batches WHERE id = ${movement}.batch_id) IS 'count'`;

/** A count that took up something entered late has several movements of one product, which are listed as one. */
const alongside = (
  movement: string,
): string => `FROM stock_movements other INDEXED BY stock_movements_by_product
  WHERE (other.product_id, other.date, other.warehouse_id, other.batch_id, other.reason) =
    (${movement}.product_id, ${movement}.date, ${movement}.warehouse_id, ${movement}.batch_id, ${movement}.reason)`;

/** Newest first. The balance runs backwards from the stock now, so no page reads older history. */
export const movementsOf = query(
  async ({ sql }, listing: MovementListing): Promise<Page<Movement, MovementCursor>> => {
    const { productId, warehouseId = null } = listing;
    const { date, id, ...start } = listing.after ?? {
      ...NEWEST,
      ...(await one<{ balance: Quantity }>(
        sql,
        `SELECT coalesce(sum(qty), 0) AS balance FROM stock_levels
         WHERE product_id = ? AND coalesce(warehouse_id = ?, 1)`,
        [productId, warehouseId],
      )),
    };
    const rows = await sql.all<MovementRow>(
      `SELECT listed.id, listed.date, iif(${isOfCount("listed")}, (SELECT sum(qty) ${alongside("listed")}), listed.qty) AS qty,
         listed.reason, w.name AS warehouseName, w.deleted AS warehouseDeleted, listed.document_id AS documentId, d.number,
         listed.batch_id AS batchId, b.kind AS batchKind, coalesce(d.contact_name, c.name) AS contactName,
         coalesce(b.undone, d.state = 'cancelled') AS reversed
       FROM (
         SELECT * FROM ${movementsOfProduct("$productId")}
           AND (m.date, m.id) < ($date, $id) AND coalesce(m.warehouse_id = $warehouseId, 1)
           AND NOT (${isOfCount("m")} AND EXISTS (SELECT 1 ${alongside("m")} AND other.id > m.id))
         ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}
       ) listed CROSS JOIN warehouses w ON w.id = listed.warehouse_id
         LEFT JOIN documents d ON d.id = listed.document_id LEFT JOIN stock_batches b ON b.id = listed.batch_id
         LEFT JOIN contacts c ON c.id = b.supplier_id
       ORDER BY listed.date DESC, listed.id DESC`,
      { productId, warehouseId, date, id },
    );
    let { balance } = start;
    const movements = rows.map((row) => {
      const movement = { ...row, balance };
      // Neither half of a transfer changes the total of all warehouses.
      if (warehouseId !== null || row.batchKind !== "transfer") balance -= row.qty;
      return movement;
    });
    return pageOf(movements, (last) => ({ date: last.date, id: last.id, balance }));
  },
);
