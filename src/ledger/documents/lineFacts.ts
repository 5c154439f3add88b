import { one, type Flag, type Sql } from "@/database/sql";
import { query } from "../book";
import type { Side } from "../contacts/model";
import { pricedProductOf, type PricedProduct } from "../products/model";
import type { Quantity } from "../money/units";
import { CONTACT_REF, LIST_OF_CONTACT, type ContactRef } from "../references";
import type { StockLevel } from "../stock/levels";
import { usualPrice, type LinePack, type PriceTerms, type UsualPrice } from "./pricing";
import type { LineTerms } from "./totals";

export interface LastPrice extends Pick<LineTerms, "qty" | "unitPrice" | "discount"> {
  productId: number;
  /** Of the pack that it was for. */
  packSize: Quantity | null;
}

export interface ProductFacts extends PricedProduct {
  /** A warehouse that has exactly none is left out. */
  levels: StockLevel[];
  /** With that contact, for each pack. */
  lastPrices: LastPrice[];
}

/** Whose price list and last prices to find. */
export interface Dealing {
  contactId: number | null;
  side: Side;
  pricesIncludeVat: Flag;
}

export interface FactsWanted extends Dealing {
  productIds: readonly number[];
}

export interface LineFacts {
  contact: ContactRef | null;
  /** By id. Null for a product that has been deleted. */
  products: Record<number, ProductFacts | null>;
}

export const lastPriceOf = (
  { lastPrices }: ProductFacts,
  pack: LinePack | undefined,
): LastPrice | undefined => lastPrices.find(({ packSize }) => packSize === (pack?.size ?? null));

/** What a product costs while no price is typed. In another currency that may be the last one used, or none. */
export function startingPrice(
  product: ProductFacts,
  pack: LinePack | undefined,
  terms: PriceTerms,
): UsualPrice | null {
  const last = lastPriceOf(product, pack);
  return usualPrice(product, pack, terms) ?? (last ? { unitPrice: last.unitPrice, discount: 0 } : null);
}

/** The `ProductFacts` of `products p` for `$contactId`, as JSON, before `addLastPrices`. */
export const PRODUCT_FACTS = `json_insert(${pricedProductOf(LIST_OF_CONTACT)}, '$.lastPrices', json_array(),
  '$.levels', json((
    SELECT json_group_array(json_object('productId', p.id, 'warehouseId', w.id, 'warehouseName', w.name, 'qty', qty))
    FROM stock_levels CROSS JOIN warehouses w ON w.id = warehouse_id WHERE product_id = p.id AND qty <> 0)))`;

/** What the lines being written need to know of their contact and products as they are now. */
export const lineFacts = query(
  async ({ sql }, { productIds, ...dealing }: FactsWanted): Promise<LineFacts> => {
    const found = await one<{ contact: string | null; products: string }>(
      sql,
      `SELECT ${CONTACT_REF} AS contact, json_group_array(${PRODUCT_FACTS}) AS products
     FROM products p WHERE p.id IN (SELECT value FROM json_each($productIds))`,
      { contactId: dealing.contactId, productIds: JSON.stringify(productIds) },
    );
    const products = JSON.parse(found.products) as ProductFacts[];
    await addLastPrices(sql, products, dealing);
    return {
      contact: JSON.parse(found.contact ?? "null"),
      products: Object.fromEntries([
        ...productIds.map((id) => [id, null]),
        ...products.map((each) => [each.id, each]),
      ]),
    };
  },
);

/** The lines of the documents that `$contactId` has had on `$side`: the latest `$count`, after `$skipped`. */
export const RECENT_LINES = `(
  SELECT id, issue_date, prices_include_vat FROM documents INDEXED BY documents_by_contact
  WHERE contact_id = $contactId AND side = $side AND state = 'issued' AND type <> 'return'
  ORDER BY issue_date DESC, id DESC LIMIT $count OFFSET $skipped
) d CROSS JOIN document_lines ON document_id = d.id`;

export const LATEST_DOCUMENTS = { skipped: 0, count: 20 };
/** Lines have no index by product, so these are read only for products that the latest lack, and none before them. */
const EARLIER_DOCUMENTS = { skipped: LATEST_DOCUMENTS.count, count: 500 };

export async function addLastPrices(
  sql: Sql,
  products: readonly ProductFacts[],
  { contactId, side, pricesIncludeVat }: Dealing,
): Promise<void> {
  for (const documents of [LATEST_DOCUMENTS, EARLIER_DOCUMENTS]) {
    const missing = new Map(
      products.flatMap((each) => (each.lastPrices.length > 0 ? [] : [[each.id, each]])),
    );
    if (missing.size === 0 || contactId === null) return;
    // SQLite takes the price from the row that holds the maximum.
    const prices = await sql.all<LastPrice>(
      `SELECT productId, packSize, qty, unitPrice, discount FROM (
         SELECT product_id AS productId, pack_size AS packSize, qty, unit_price AS unitPrice, discount,
           max(printf('%s %015d %05d', issue_date, d.id, position))
         FROM ${RECENT_LINES}
         WHERE prices_include_vat = $pricesIncludeVat AND product_id IN (SELECT value FROM json_each($missing))
         GROUP BY product_id, pack_size)`,
      { ...documents, contactId, side, pricesIncludeVat, missing: JSON.stringify([...missing.keys()]) },
    );
    for (const price of prices) missing.get(price.productId)?.lastPrices.push(price);
  }
}
