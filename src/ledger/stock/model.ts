import type { Quantity } from "../money/units";
import type { PricedProduct } from "../products/model";
import { refuse } from "../refusal";

/** Stored as the specification names them, where "entry" is a stock entry. */
export type BatchKind = "entry" | "transfer" | "count" | "spoilage" | "ownUse" | "correction";
export type MovementReason =
  "sale" | "purchase" | "entry" | "transfer" | "delivery" | "adjust" | "return" | "reversal";

export interface StockChange {
  productId: number;
  warehouseId: number;
  /** In stock units, and below 0 for goods that leave. */
  qty: Quantity;
}

export function stocked(product: PricedProduct): PricedProduct {
  return product.kind === "service" ? refuse("serviceHasNoStock", { name: product.name }) : product;
}

/** For `stock_counts c`. Undoing its differences takes a count back. */
export const STOCK_COUNT_STANDS = "(SELECT undone FROM stock_batches WHERE id = c.batch_id) IS NOT 1";
