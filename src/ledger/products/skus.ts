import { first, type Sql } from "@/database/sql";
import { refuse } from "../refusal";

interface WithSku {
  id?: number;
  name: string;
  sku?: string | null;
}

/** As SQLite's NOCASE compares, by which a typed SKU is looked up. */
const keyOf = (product?: WithSku): string =>
  (product?.sku ?? "").trim().replace(/[A-Z]/g, (letter) => letter.toLowerCase());

/** Old books may have two products with one SKU, so only a changed one is checked. */
export const hasNewSku = (after: WithSku, before: WithSku | undefined): boolean =>
  keyOf(after) !== keyOf(before);

/** A SKU belongs to one product. Those of these products that are stored are about to be replaced. */
export async function checkSkus(sql: Sql, products: readonly WithSku[]): Promise<void> {
  const holders = new Map<string, string>();
  for (const product of products.filter(keyOf)) {
    const holder = holders.get(keyOf(product));
    if (holder !== undefined) refuse("skuTaken", { field: "sku", name: holder });
    holders.set(keyOf(product), product.name);
  }
  if (holders.size === 0) return;
  const taken = await first<{ name: string }>(
    sql,
    `SELECT name FROM products WHERE sku COLLATE NOCASE IN (SELECT value FROM json_each(?)) AND sku IS NOT NULL
       AND id NOT IN (SELECT value FROM json_each(?)) LIMIT 1`,
    [JSON.stringify([...holders.keys()]), JSON.stringify(products.flatMap(({ id }) => id ?? []))],
  );
  if (taken) refuse("skuTaken", { field: "sku", name: taken.name });
}
