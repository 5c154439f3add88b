import { packed } from "@/database/packed";
import { IS_PENDING_ORDER } from "../documents/model";
import type { Quantity } from "../money/units";
import { filtering, LISTED_COLUMNS, type ListedProduct, type ProductFilter } from "../products/list";
import { IS_LOW, TOTAL_STOCK } from "../products/model";
import { rankedQuery } from "../products/ranking";
import { daysLeft, PACE_COLUMNS, paceStart, reorderQty, type Pace } from "./pace";

interface Need extends Pace, Pick<ListedProduct, "stock" | "minStock"> {
  productId: number;
  /** Still to come on purchase orders that are still pending, drafts included. */
  onOrder: Quantity;
}

export interface Urgency extends Need {
  daysLeft: number | null;
  reorderQty: Quantity;
}

export type LowProduct = ListedProduct & Urgency;

const NOT_SELLING = Number.MAX_SAFE_INTEGER;

/** What runs out soonest comes first, then what sells most, then what is furthest below its minimum. */
function byUrgency(a: Urgency, b: Urgency): number {
  return (
    (a.daysLeft ?? NOT_SELLING) - (b.daysLeft ?? NOT_SELLING) ||
    b.recentlySold - a.recentlySold ||
    a.stock - a.minStock - (b.stock - b.minStock)
  );
}

/** The stock units that suppliers have yet to deliver, by product. */
const ON_ORDER = `
  WITH orders AS MATERIALIZED (
    SELECT id FROM documents d INDEXED BY pending_orders WHERE ${IS_PENDING_ORDER} AND d.side = 'purchase'
  ), taken AS MATERIALIZED (
    SELECT source_id, source_position, sum(qty) AS qty
    FROM orders CROSS JOIN documents f INDEXED BY documents_by_source ON source_id = orders.id
      CROSS JOIN document_lines ON document_id = f.id
    WHERE f.state = 'issued' GROUP BY 1, 2
  )
  SELECT l.product_id, sum(max(0, l.qty - coalesce(taken.qty, 0)) * coalesce(l.pack_size, 1000) / 1000) AS qty
  FROM orders CROSS JOIN document_lines l ON l.document_id = orders.id
    LEFT JOIN taken ON taken.source_id = orders.id AND taken.source_position = l.position
  GROUP BY 1`;

export const lowStock = rankedQuery<ProductFilter, { products: Urgency[] }, ListedProduct>({
  columns: LISTED_COLUMNS,
  params: ({ warehouseId = null }) => ({ warehouseId }),
  async rank({ sql, today }, filter) {
    const { where, params } = filtering(filter);
    const needs = await packed<Need>(
      sql,
      ["productId", "stock", "minStock", "onOrder", "recentlySold", "firstMovedOn"],
      `WITH ordered AS MATERIALIZED (${ON_ORDER})
       SELECT p.id AS productId, ${TOTAL_STOCK} AS stock, p.min_stock AS minStock, ${PACE_COLUMNS},
         coalesce(ordered.qty, 0) AS onOrder
       FROM products p NOT INDEXED LEFT JOIN ordered ON ordered.product_id = p.id
       WHERE ${where} AND ${IS_LOW} ORDER BY p.search, p.id`,
      { ...params, paceStart: paceStart(today) },
    );
    const products = needs.map((row) =>
      Object.assign(row, { daysLeft: daysLeft(row, today), reorderQty: reorderQty(row, today) }),
    );
    return { products: products.sort(byUrgency) };
  },
});
