import type { Flag } from "@/database/sql";
import type { Money, Percent, Quantity } from "../money/units";

export type ProductKind = "product" | "service";

/** Prices are in the base currency. */
export interface Product {
  id: number;
  kind: ProductKind;
  name: string;
  sku: string | null;
  barcode: string | null;
  category: string | null;
  unit: string | null;
  vatRate: Percent;
  purchasePrice: Money;
  salePrice: Money;
  minStock: Quantity;
  archived: Flag;
}

/** These three are for `products p`. */
export const PRODUCT_COLUMNS = `p.id, p.kind, p.name, p.sku, p.barcode, p.category, p.unit, p.vat_rate AS vatRate,
  p.purchase_price AS purchasePrice, p.sale_price AS salePrice, p.min_stock AS minStock, p.archived`;

export const TOTAL_STOCK = "(SELECT coalesce(sum(qty), 0) FROM stock_levels WHERE product_id = p.id)";

export const IS_LOW = `(p.kind = 'product' AND NOT p.archived AND ${TOTAL_STOCK} <= p.min_stock)`;

export const isLow = (
  product: Pick<Product, "kind" | "archived" | "minStock"> & { stock: Quantity },
): boolean => product.kind === "product" && !product.archived && product.stock <= product.minStock;
