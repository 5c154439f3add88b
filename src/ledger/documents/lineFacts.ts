import { one, type Flag, type Sql } from "@/database/sql";
import { query } from "../book";
import type { Side } from "../contacts/model";
import { addDays, type IsoDate } from "../dates/calendar";
import type { UnitPrice } from "../money/unitPrice";
import type { Percent, Quantity } from "../money/units";
import { pricedProductOf, type PricedProduct } from "../products/model";
import { CONTACT_REF, LIST_OF_CONTACT, type ContactRef } from "../references";
import { loadStockLevels, type StockLevel } from "../stock/levels";

export interface LastPrice {
  productId: number;
  /** Of the pack that it was for. */
  packSize: Quantity | null;
  unitPrice: UnitPrice;
  discount: Percent;
}

export interface ProductFacts extends PricedProduct {
  levels: StockLevel[];
  /** With that contact, for each pack. */
  lastPrices: LastPrice[];
}

export interface FactsWanted {
  productIds: readonly number[];
  /** Whose price list and last prices to find. */
  contactId: number | null;
  side: Side;
  pricesIncludeVat: Flag;
}

export interface LineFacts {
  contact: ContactRef | null;
  /** By id. Null for a product that has been deleted. */
  products: Record<number, ProductFacts | null>;
}

/** What the lines being written need to know of their contact and products as they are now. */
export const lineFacts = query(async ({ sql, today }, wanted: FactsWanted): Promise<LineFacts> => {
  const { productIds, contactId } = wanted;
  const found = await one<{ contact: string | null; products: string }>(
    sql,
    `SELECT ${CONTACT_REF} AS contact, json_group_array(${pricedProductOf(LIST_OF_CONTACT)}) AS products
     FROM products p WHERE p.id IN (SELECT value FROM json_each($productIds))`,
    { contactId, productIds: JSON.stringify(productIds) },
  );
  const products: LineFacts["products"] = Object.fromEntries(productIds.map((id) => [id, null]));
  for (const product of JSON.parse(found.products) as PricedProduct[])
    products[product.id] = { ...product, levels: [], lastPrices: [] };
  for (const level of await loadStockLevels(sql, productIds)) products[level.productId]?.levels.push(level);
  for (const price of await lastPrices(sql, today, wanted)) products[price.productId]?.lastPrices.push(price);
  return { contact: JSON.parse(found.contact ?? "null"), products };
});

/** Lines have no index by product, so older documents are read only for the products that newer ones lack. */
const DAYS_BACK = [30, 120, 365];

async function lastPrices(
  sql: Sql,
  today: IsoDate,
  { productIds, ...of }: FactsWanted,
): Promise<LastPrice[]> {
  const prices: LastPrice[] = [];
  let before = "9999";
  for (const from of [...DAYS_BACK.map((days) => addDays(today, -days)), ""]) {
    const known = new Set(prices.map(({ productId }) => productId));
    const missing = productIds.filter((id) => !known.has(id));
    if (missing.length === 0 || of.contactId === null) break;
    // SQLite takes the price from the row that holds the maximum.
    const rows = await sql.all<LastPrice>(
      `SELECT productId, packSize, unitPrice, discount FROM (
         SELECT product_id AS productId, pack_size AS packSize, unit_price AS unitPrice, discount,
           max(printf('%s %015d %05d', issue_date, d.id, position))
         FROM documents d INDEXED BY documents_by_contact CROSS JOIN document_lines ON document_id = d.id
         WHERE contact_id = $contactId AND issue_date >= $from AND issue_date < $before
           AND side = $side AND state = 'issued' AND type <> 'return'
           AND prices_include_vat = $pricesIncludeVat AND product_id IN (SELECT value FROM json_each($missing))
         GROUP BY product_id, pack_size)`,
      { ...of, from, before, missing: JSON.stringify(missing) },
    );
    prices.push(...rows);
    before = from;
  }
  return prices;
}
