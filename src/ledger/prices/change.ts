import { packed } from "@/database/packed";
import { operation, query, type Writing } from "../book";
import { keepUndo, takeUndo, undoable } from "../bulkChanges";
import type { IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import { scaledPrice, NO_PRICE, type UnitPrice } from "../money/unitPrice";
import { ONE_UNIT, type Quantity } from "../money/units";
import { refuse } from "../refusal";
import { LIST_NAME } from "./model";
import type { PriceRule, Repriceable } from "./rules";
import { stillHaving, writeSellingPrices, type StoredPrice } from "./selling";

export interface PriceScope {
  /** The products' own sale prices, those that were kept for single customers, or a list by its id. */
  of: "products" | "customers" | number;
  category?: string | null;
}

export interface ChangeablePrice extends StoredPrice, Repriceable {
  name: string;
  /** Folded, for a search. */
  search: string;
  packName: string | null;
  listName: string | null;
  currency: Currency;
}

const OF_PRODUCTS = `
  SELECT 'products' AS place, id, id AS productId, NULL AS packId, sale_price AS price, NULL AS listId FROM products
  UNION ALL SELECT 'packs', id, product_id, id, sale_price, NULL FROM packs WHERE sale_price NOTNULL`;

const onLists = (where: string): string => `
  SELECT 'list_prices' AS place, id, product_id AS productId, pack_id AS packId, price, list_id AS listId
  FROM list_prices WHERE list_id IN (SELECT id FROM price_lists WHERE ${where})`;

/** By name, without archived products. A pack with no price of its own follows its product, so it is not among them. */
export const changeablePrices = query(
  async ({ sql }, { of, category = null }: PriceScope): Promise<ChangeablePrice[]> => {
    const prices = await packed<ChangeablePrice & { packSize: Quantity | null }>(
      sql,
      [
        "place",
        "id",
        "price",
        "name",
        "search",
        "packName",
        "listName",
        "currency",
        "cost",
        "packSize",
        "vatInPrice",
      ],
      `SELECT place, s.id, price, p.name, p.search, k.name AS packName, ${LIST_NAME} AS listName,
       coalesce(l.currency, base_currency) AS currency, prices_include_vat * p.vat_rate AS vatInPrice,
       iif(l.currency <> base_currency, NULL, coalesce(k.purchase_price, p.purchase_price)) AS cost,
       iif(k.purchase_price IS NULL, k.size, NULL) AS packSize
     FROM (${of === "products" ? OF_PRODUCTS : onLists(of === "customers" ? "contact_id NOTNULL" : "id = $of")}) s
       CROSS JOIN products p ON p.id = productId CROSS JOIN business
       LEFT JOIN packs k ON k.id = packId LEFT JOIN price_lists l ON l.id = listId
     WHERE NOT p.archived AND ($category IS NULL OR p.category = $category) ORDER BY p.search, p.id, listId, k.size`,
      typeof of === "number" ? { of, category } : { category },
    );
    return prices.map(({ packSize, cost, ...price }) => ({
      ...price,
      cost:
        cost === null || cost === NO_PRICE ? null : packSize ? scaledPrice(cost, packSize, ONE_UNIT) : cost,
    }));
  },
);

export interface PriceChange extends StoredPrice {
  was: UnitPrice;
}

export interface PriceChanges {
  /** For the list of past changes. Null for prices that followed a delivery's costs. */
  rule: PriceRule | null;
  changes: readonly PriceChange[];
}

const before = ({ was, ...change }: PriceChange): PriceChange => ({
  ...change,
  price: was,
  was: change.price,
});

/** Gives the id that undoes it. */
export async function applyPriceChanges(
  writing: Writing,
  { rule, changes: all }: PriceChanges,
): Promise<number> {
  const { sql } = writing;
  const changes = all
    .filter(({ was, price }) => was !== price)
    .map(({ place, id, was, price }) => ({ place, id, was, price }));
  if (changes.length === 0) refuse("noPriceChanges");
  if ((await stillHaving(sql, changes.map(before))).length < changes.length) refuse("pricesChangedSince");
  await writeSellingPrices(sql, changes);
  return keepUndo(writing, "prices", { rule, changes });
}

/** Saves the prices that were previewed, provided that the old ones are still as they were shown. */
export const changePrices = operation(applyPriceChanges);

export interface PastChange {
  id: number;
  date: IsoDate;
  rule: PriceRule | null;
  priceCount: number;
}

/** Those that have not been undone, newest first. */
export const recentPriceChanges = query(async ({ sql }): Promise<PastChange[]> => {
  const rows = await sql.all<Omit<PastChange, "rule"> & { rule: string }>(
    `SELECT id, date, undo -> 'rule' AS rule, json_array_length(undo, '$.changes') AS priceCount
     FROM ${undoable("prices")}`,
  );
  return rows.map((row) => ({ ...row, rule: JSON.parse(row.rule) }));
});

/** A price that has been changed again since stays as it is. Gives how many did. */
export const undoPriceChanges = operation(async ({ sql }, id: number): Promise<number> => {
  const { changes } = await takeUndo<PriceChanges>(sql, "prices", id);
  const standing = await stillHaving(sql, changes);
  if (standing.length === 0) refuse("pricesChangedSince");
  await writeSellingPrices(sql, standing.map(before));
  return changes.length - standing.length;
});
