import { query } from "../book";
import { IS_PENDING_ORDER } from "../documents/model";
import type { Quantity } from "../money/units";
import { filtering, LISTED_COLUMNS, type ListedProduct, type ProductFilter } from "../products/list";
import { IS_LOW } from "../products/model";
import { daysLeft, PACE_COLUMNS, paceStart, reorderQty, type Pace } from "./pace";

interface LowRow extends ListedProduct, Pace {
  /** On purchase orders that are still pending, drafts included. */
  onOrder: Quantity;
}

export interface LowProduct extends LowRow {
  daysLeft: number | null;
  reorderQty: Quantity;
}

const NOT_SELLING = Number.MAX_SAFE_INTEGER;

/** What runs out soonest comes first, then what sells most, then what is furthest below its minimum. */
function byUrgency(a: LowProduct, b: LowProduct): number {
  return (
    (a.daysLeft ?? NOT_SELLING) - (b.daysLeft ?? NOT_SELLING) ||
    b.recentlySold - a.recentlySold ||
    a.stock - a.minStock - (b.stock - b.minStock)
  );
}

export const lowStock = query(async ({ sql, today }, filter: ProductFilter): Promise<LowProduct[]> => {
  const { where, params } = filtering(filter);
  const rows = await sql.all<LowRow>(
    `WITH ordered AS MATERIALIZED (
       SELECT l.product_id, sum(l.qty) AS qty
       FROM documents d INDEXED BY pending_orders CROSS JOIN document_lines l ON l.document_id = d.id
       WHERE ${IS_PENDING_ORDER} AND d.direction = 'purchase' GROUP BY 1
     )
     SELECT ${LISTED_COLUMNS}, ${PACE_COLUMNS}, coalesce(ordered.qty, 0) AS onOrder
     FROM products p LEFT JOIN ordered ON ordered.product_id = p.id
     WHERE ${where} AND ${IS_LOW} ORDER BY p.search, p.id`,
    { ...params, paceStart: paceStart(today) },
  );
  return rows
    .map((row) => ({ ...row, daysLeft: daysLeft(row, today), reorderQty: reorderQty(row, today) }))
    .sort(byUrgency);
});
