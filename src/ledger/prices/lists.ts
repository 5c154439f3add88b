import { appendRows, insertRow, updateRow } from "@/database/rows";
import { first, type Sql } from "@/database/sql";
import { operation } from "../book";
import { checkCurrency, type Currency } from "../money/currency";
import { checkPrice, type UnitPrice } from "../money/unitPrice";
import { checkPercent, type Percent } from "../money/units";
import { lookUp } from "../references";
import { refuse } from "../refusal";
import { freeName } from "../text/fields";

export interface PriceList {
  id: number;
  name: string;
  currency: Currency;
  /** Off everything that it has no price for. */
  percent: Percent;
}

export interface ListPrice {
  productId: number;
  packId?: number | null;
  price: UnitPrice;
}

export interface PriceListFields extends Partial<PriceList> {
  name: string;
  /** They replace all that it had. Left out, those stay. */
  prices?: readonly ListPrice[];
}

async function loadPriceList(sql: Sql, id: number): Promise<PriceList> {
  return (await first<PriceList>(sql, "SELECT * FROM price_lists WHERE id = ?", [id])) ?? refuse("notFound");
}

/** Adds these prices to a list, in place of any that it has for the same product and pack. */
export async function putListPrices(sql: Sql, listId: number, prices: readonly ListPrice[]): Promise<void> {
  const { product } = await lookUp(sql, { lines: prices });
  const rows = prices.map(({ productId, packId = null, price }) => {
    const { packs } = product(productId);
    if (packId !== null && !packs.some(({ id }) => id === packId)) refuse("notFound", { field: "packId" });
    return [listId, productId, packId, checkPrice(price, "price")];
  });
  const columns = "list_id, product_id, pack_id, price";
  await appendRows(sql, "list_prices", columns, rows, "ON CONFLICT DO UPDATE SET price = excluded.price");
}

/** Adds a list or, with an id, changes one, which keeps its currency. Gives its id. */
export const savePriceList = operation(async ({ sql, business }, list: PriceListFields): Promise<number> => {
  const percent = checkPercent(list.percent ?? 0, "percent");
  let { id } = list;
  const others = await sql.all<{ name: string }>(
    "SELECT name FROM price_lists WHERE contact_id IS NULL AND id IS NOT ?",
    [id ?? null],
  );
  const name = freeName(list.name, others);
  if (id === undefined) {
    const currency = checkCurrency(list.currency ?? business.baseCurrency);
    id = await insertRow(sql, "price_lists", { name, currency, percent });
  } else {
    await updateRow(sql, "price_lists", (await loadPriceList(sql, id)).id, "name, percent", [name, percent]);
  }
  if (list.prices) {
    await sql.run("DELETE FROM list_prices WHERE list_id = ?", [id]);
    await putListPrices(sql, id, list.prices);
  }
  return id;
});

export interface ProductPrices {
  listId: number;
  productId: number;
  /** They replace all that the list had for the product and its packs. */
  prices: readonly Omit<ListPrice, "productId">[];
}

export const setListPrices = operation(
  async ({ sql }, { listId, productId, prices }: ProductPrices): Promise<void> => {
    await loadPriceList(sql, listId);
    await sql.run(
      `DELETE FROM list_prices WHERE product_id = ? AND list_id = ?
       AND coalesce(pack_id, 0) NOT IN (SELECT value FROM json_each(?))`,
      [productId, listId, JSON.stringify(prices.map(({ packId }) => packId ?? 0))],
    );
    await putListPrices(
      sql,
      listId,
      prices.map((price) => ({ ...price, productId })),
    );
  },
);

/** Its customers go back to the products' own prices. Documents keep the prices that they have. */
export const deletePriceList = operation(async ({ sql }, id: number): Promise<void> => {
  await loadPriceList(sql, id);
  await sql.run("DELETE FROM price_lists WHERE id = ?", [id]);
});
