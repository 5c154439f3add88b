import type { Flag, Sql } from "@/database/sql";
import { query } from "../book";
import type { Side } from "../contacts/model";
import { addDays, type IsoDate } from "../dates/calendar";
import type { Money } from "../money/units";
import { PRODUCT_COLUMNS, type Product } from "../products/model";
import { loadStockLevels, type StockLevel } from "../stock/levels";

export interface ProductFacts extends Product {
  levels: StockLevel[];
  lastPrice: Money | null;
}

export interface FactsWanted {
  productIds: readonly number[];
  /** Whose last prices to find: a contact in another currency, to whom the products' own prices do not apply. */
  lastWith: { contactId: number; side: Side; pricesIncludeVat: Flag } | null;
}

export interface LineFacts {
  lastWith: FactsWanted["lastWith"];
  /** By id. Null for a product that has been deleted. */
  products: Record<number, ProductFacts | null>;
}

/** What the lines being written need to know of their products as they are now. */
export const lineFacts = query(
  async ({ sql, today }, { productIds, lastWith }: FactsWanted): Promise<LineFacts> => {
    const products: LineFacts["products"] = Object.fromEntries(productIds.map((id) => [id, null]));
    const found = await sql.all<Product>(
      `SELECT ${PRODUCT_COLUMNS} FROM products p WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(productIds)],
    );
    const prices = lastWith && (await lastPrices(sql, today, productIds, lastWith));
    for (const product of found)
      products[product.id] = { ...product, levels: [], lastPrice: prices?.get(product.id) ?? null };
    for (const level of await loadStockLevels(sql, productIds)) products[level.productId]?.levels.push(level);
    return { lastWith, products };
  },
);

/** Lines have no index by product, so older documents are read only for the products that newer ones lack. */
const DAYS_BACK = [30, 120, 365];

async function lastPrices(
  sql: Sql,
  today: IsoDate,
  productIds: readonly number[],
  lastWith: NonNullable<FactsWanted["lastWith"]>,
): Promise<Map<number, Money>> {
  const prices = new Map<number, Money>();
  let before = "9999";
  for (const from of [...DAYS_BACK.map((days) => addDays(today, -days)), ""]) {
    const missing = productIds.filter((id) => !prices.has(id));
    if (missing.length === 0) break;
    // SQLite takes the price from the row that holds the maximum.
    const rows = await sql.all<{ productId: number; price: Money }>(
      `SELECT product_id AS productId, unit_price AS price, max(printf('%s %015d %05d', issue_date, d.id, position))
       FROM documents d INDEXED BY documents_by_contact CROSS JOIN document_lines ON document_id = d.id
       WHERE contact_id = $contactId AND issue_date >= $from AND issue_date < $before
         AND direction = $side AND state = 'issued' AND type <> 'return'
         AND prices_include_vat = $pricesIncludeVat AND product_id IN (SELECT value FROM json_each($missing))
       GROUP BY product_id`,
      { ...lastWith, from, before, missing: JSON.stringify(missing) },
    );
    for (const { productId, price } of rows) prices.set(productId, price);
    before = from;
  }
  return prices;
}
