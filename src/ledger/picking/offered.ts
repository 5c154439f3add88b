import { flag, type Sql, type SqlValue } from "@/database/sql";
import { query } from "../book";
import {
  addLastPrices,
  LATEST_DOCUMENTS,
  PRODUCT_FACTS,
  RECENT_LINES,
  type Dealing,
  type ProductFacts,
} from "../documents/lineFacts";
import { PAGE_SIZE, type Page } from "../paging";
import { PRODUCT_COLUMNS, type Product } from "../products/model";
import { BEFORE_ALL_NAMES, type NameCursor } from "../text/cursor";
import { matchingWords } from "../text/search";

/** A product with all that a line of it needs, so that adding one reads nothing more. */
export interface OfferedProduct extends Product, ProductFacts {
  search: string;
}

export const WALK_IN: Dealing = { contactId: null, side: "sale", pricesIncludeVat: 0 };

/** `chosen` selects `id` and `place`, by which they are sorted before their names. */
export async function loadOffered(
  sql: Sql,
  dealing: Dealing,
  chosen: string,
  params: Record<string, SqlValue>,
): Promise<(OfferedProduct & { place: number })[]> {
  const rows = await sql.all<Product & { search: string; place: number; facts: string }>(
    `SELECT ${PRODUCT_COLUMNS}, p.search, chosen.place, ${PRODUCT_FACTS} AS facts
     FROM (${chosen}) chosen CROSS JOIN products p ON p.id = chosen.id ORDER BY chosen.place, p.search, p.id`,
    { ...params, contactId: dealing.contactId },
  );
  const products = rows.map(({ facts, ...row }) => Object.assign(row, JSON.parse(facts) as ProductFacts));
  await addLastPrices(sql, products, dealing);
  return products;
}

/** Null when it has been deleted. */
export const offeredProduct = query(
  async ({ sql }, id: number): Promise<OfferedProduct | null> =>
    (await loadOffered(sql, WALK_IN, "SELECT $id AS id, 0 AS place", { id }))[0] ?? null,
);

interface Cursor extends NameCursor {
  /** The ids that come before the rest, and how many of them earlier pages held. */
  leading: number[];
  shown: number;
}

export interface Offer {
  dealing?: Dealing;
  /** Words of the name, the SKU or the barcode. */
  text?: string;
  category?: string | null;
  goodsOnly?: boolean;
  withArchived?: boolean;
  /** What comes before the rest, which are by name: the contact's usual products, or the shop's best sellers. */
  first?: "usual" | "bestSellers";
  after?: Cursor;
}

export interface OfferedPage extends Page<OfferedProduct, Cursor> {
  /** The ids of those that come first. */
  leading: number[];
}

const MOST_LEADING = 240;

/** Each selects `product_id` and `times`. */
const TIMES_TAKEN = {
  usual: `SELECT product_id, count(*) AS times FROM ${RECENT_LINES} GROUP BY product_id`,
  // In the latest month with sales, and the one before it.
  bestSellers: `WITH since AS MATERIALIZED (
      SELECT strftime('%Y-%m', (SELECT max(month) FROM product_sales) || '-01', '-1 month'))
    SELECT product_id, sum(times_sold) AS times FROM product_sales WHERE month >= (SELECT * FROM since)
    GROUP BY product_id HAVING times > 0`,
};

interface Filter {
  where: string;
  params: Record<string, SqlValue>;
}

function filterOf({ text = "", category = null, goodsOnly, withArchived }: Offer): Filter {
  const words = matchingWords("p.search", text);
  return {
    where: `${words.where} AND p.kind <> $otherKind AND p.archived <= $archived
      AND ($category IS NULL OR p.category = $category)`,
    params: {
      ...words.params,
      category,
      otherKind: goodsOnly ? "service" : "",
      archived: flag(withArchived),
    },
  };
}

async function leadingIds(sql: Sql, offer: Offer, { where, params }: Filter): Promise<number[]> {
  const { first, dealing: { contactId, side } = WALK_IN } = offer;
  if (!first || (first === "usual" && contactId === null)) return [];
  const [found] = await sql.all<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM (
       SELECT p.id FROM (${TIMES_TAKEN[first]}) CROSS JOIN products p ON p.id = product_id
       WHERE ${where} ORDER BY times DESC, p.id LIMIT ${MOST_LEADING})`,
    { ...params, ...(first === "usual" && { ...LATEST_DOCUMENTS, contactId, side }) },
  );
  return JSON.parse(found?.ids ?? "[]");
}

export async function loadOfferedPage(sql: Sql, offer: Offer): Promise<OfferedPage> {
  const filter = filterOf(offer);
  const { leading, shown, ...name } = offer.after ?? {
    ...BEFORE_ALL_NAMES,
    leading: await leadingIds(sql, offer, filter),
    shown: 0,
  };
  const ranked = leading.slice(shown, shown + PAGE_SIZE);
  const rest = PAGE_SIZE - ranked.length;
  const rows = await loadOffered(
    sql,
    offer.dealing ?? WALK_IN,
    `SELECT value AS id, key AS place FROM json_each($ranked)
     UNION ALL SELECT * FROM (
       SELECT p.id, ${PAGE_SIZE} FROM products p
       WHERE (p.search, p.id) > ($search, $id) AND ${filter.where}
         AND p.id NOT IN (SELECT value FROM json_each($leading))
       ORDER BY p.search, p.id LIMIT $rest)`,
    { ...filter.params, ...name, rest, ranked: JSON.stringify(ranked), leading: JSON.stringify(leading) },
  );
  const named = rows.filter(({ place }) => place === PAGE_SIZE);
  const { search, id } = named.at(-1) ?? name;
  const next = named.length < rest ? null : { leading, shown: shown + ranked.length, search, id };
  return { rows, leading, next };
}

/** The products that can be put on a line, at a contact's prices. */
export const offeredProducts = query(({ sql }, offer: Offer): Promise<OfferedPage> =>
  loadOfferedPage(sql, offer),
);
