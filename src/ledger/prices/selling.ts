import { packed } from "@/database/packed";
import { updateRows } from "@/database/rows";
import type { Sql } from "@/database/sql";
import type { Writing } from "../book";
import { checkPrice, type UnitPrice } from "../money/unitPrice";
import type { Percent } from "../money/units";
import { switchedPrice } from "../products/margin";

/** Where prices that customers pay are stored: the column, and the product that a row is for. */
const PLACES = {
  products: { column: "sale_price", productId: "id" },
  packs: { column: "sale_price", productId: "product_id" },
  list_prices: { column: "price", productId: "product_id" },
} as const;

export type PriceTable = keyof typeof PLACES;

export interface StoredPrice {
  place: PriceTable;
  id: number;
  price: UnitPrice;
}

const TABLES = Object.keys(PLACES) as PriceTable[];

/** Selects every stored price that customers pay, with its `productId`. */
const SELLING_PRICES = Object.entries(PLACES)
  .map(
    ([table, { column, productId }]) =>
      `SELECT '${table}' AS place, id, ${column} AS price, ${productId} AS productId FROM ${table} WHERE ${column} NOTNULL`,
  )
  .join(" UNION ALL ");

export async function writeSellingPrices(sql: Sql, prices: readonly StoredPrice[]): Promise<void> {
  for (const table of TABLES) {
    const rows = prices
      .filter((each) => each.place === table)
      .map(({ id, price }) => [id, checkPrice(price, "price")]);
    await updateRows(sql, table, PLACES[table].column, rows);
  }
}

/** Those of these that are the price stored now. */
export async function stillHaving<Price extends StoredPrice>(
  sql: Sql,
  prices: readonly Price[],
): Promise<Price[]> {
  const stored = TABLES.map(
    (table) =>
      `WHEN '${table}' THEN (SELECT ${PLACES[table].column} FROM ${table} WHERE id = given.value ->> 1)`,
  );
  const same = await packed<{ at: number }>(
    sql,
    ["at"],
    `SELECT key AS at FROM json_each(?) given WHERE value ->> 2 = CASE value ->> 0 ${stored.join(" ")} END`,
    [JSON.stringify(prices.map(({ place, id, price }) => [place, id, price]))],
  );
  return same.flatMap(({ at }) => prices[at] ?? []);
}

/** For when "my prices include VAT" is switched: customers go on paying the same, by product, pack or list. */
export async function convertPricesForVat({ sql }: Writing, includedVat: boolean): Promise<void> {
  const prices = await packed<StoredPrice & { vatRate: Percent }>(
    sql,
    ["place", "id", "price", "vatRate"],
    `SELECT place, s.id, price, vat_rate AS vatRate
     FROM (${SELLING_PRICES}) s CROSS JOIN products p ON p.id = productId WHERE vat_rate > 0`,
  );
  await writeSellingPrices(
    sql,
    prices.map(({ place, id, price, vatRate }) => ({
      place,
      id,
      price: switchedPrice(price, vatRate, includedVat),
    })),
  );
}
