import type { Flag } from "@/database/sql";
import type { Side } from "../contacts/model";
import type { UnitPrice } from "../money/unitPrice";
import type { Percent, Quantity } from "../money/units";

export type ProductKind = "product" | "service";

/** Prices are in the base currency, for one stock unit. */
export interface Product {
  id: number;
  kind: ProductKind;
  name: string;
  sku: string | null;
  barcode: string | null;
  category: string | null;
  unit: string | null;
  vatRate: Percent;
  purchasePrice: UnitPrice;
  salePrice: UnitPrice;
  minStock: Quantity;
  archived: Flag;
}

export interface Pack {
  id: number;
  name: string;
  /** In stock units. */
  size: Quantity;
  barcode: string | null;
  /** Null is its size times the product's. */
  purchasePrice: UnitPrice | null;
  salePrice: UnitPrice | null;
}

interface Listed {
  /** On one price list. */
  listPrice: UnitPrice | null;
}

/** All that pricing a line needs to know of its product. */
export interface PricedProduct
  extends
    Pick<Product, "id" | "kind" | "name" | "unit" | "vatRate" | "purchasePrice" | "salePrice" | "archived">,
    Listed {
  /** Smallest first. */
  packs: (Pack & Listed)[];
}

export const priceOnSide = (product: Pick<Product, "salePrice" | "purchasePrice">, side: Side): UnitPrice =>
  side === "sale" ? product.salePrice : product.purchasePrice;

// These are for `products p`.
export const PRODUCT_COLUMNS = `p.id, p.kind, p.name, p.sku, p.barcode, p.category, p.unit, p.vat_rate AS vatRate,
  p.purchase_price AS purchasePrice, p.sale_price AS salePrice, p.min_stock AS minStock, p.archived`;

export const TOTAL_STOCK = "(SELECT coalesce(sum(qty), 0) FROM stock_levels WHERE product_id = p.id)";

export const IS_LOW = `(p.kind = 'product' AND NOT p.archived AND ${TOTAL_STOCK} <= p.min_stock)`;

/** On the first of some lists that has one. Their ids are SQL. */
function priceOn(listIds: readonly string[], packId: string): string {
  const prices = listIds.map(
    (id) =>
      `(SELECT price FROM list_prices WHERE product_id = p.id AND list_id = ${id} AND pack_id IS ${packId})`,
  );
  return prices.length > 1 ? `coalesce(${prices.join()})` : (prices[0] ?? "NULL");
}

/** Its packs as JSON, with their prices on a list. */
export const packsOf = (listIds: readonly string[] = []): string => `json((
  SELECT json_group_array(json_object('id', k.id, 'name', k.name, 'size', k.size, 'barcode', k.barcode,
    'purchasePrice', k.purchase_price, 'salePrice', k.sale_price, 'listPrice', ${priceOn(listIds, "k.id")})
    ORDER BY k.size, k.id)
  FROM packs k WHERE k.product_id = p.id))`;

/** A record as SQL gives it, with its packs still the JSON of `packsOf`. */
export type PacksUnread<Read> = Omit<Read, "packs"> & { packs: string };

export const withPacksRead = <Row extends { packs: string }>(
  row: Row,
): Omit<Row, "packs"> & { packs: Pack[] } => ({
  ...row,
  packs: JSON.parse(row.packs) as Pack[],
});

/** A `PricedProduct` as JSON. */
export const pricedProductOf = (
  listIds: readonly string[],
): string => `json_object('id', p.id, 'kind', p.kind, 'name', p.name,
  'unit', p.unit, 'vatRate', p.vat_rate, 'purchasePrice', p.purchase_price, 'salePrice', p.sale_price,
  'archived', p.archived, 'listPrice', ${priceOn(listIds, "NULL")}, 'packs', ${packsOf(listIds)})`;

export interface FoundProduct extends Product {
  /** In all warehouses. */
  stock: Quantity;
  low: Flag;
  packs: Pack[];
}

/** For `products p`, and then `withPacksRead`. */
export const FOUND_PRODUCT_COLUMNS = `${PRODUCT_COLUMNS}, ${TOTAL_STOCK} AS stock, ${IS_LOW} AS low, ${packsOf()} AS packs`;
