import { first } from "@/database/sql";
import { query } from "../book";
import type { UnitPrice } from "../money/unitPrice";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { packsOf, withPacksRead, type Pack, type PacksUnread, type Product } from "../products/model";
import { refuse } from "../refusal";
import { BEFORE_ALL_NAMES, type NameCursor } from "../text/cursor";
import { matchingWords } from "../text/search";
import type { PriceList } from "./lists";
import { LIST_NAME } from "./model";

export interface ListSummary extends PriceList {
  /** Of a list that is one customer's alone. */
  contactId: number | null;
  priceCount: number;
}

const SUMMARY = `l.id, ${LIST_NAME} AS name, l.currency, l.percent, l.contact_id AS contactId,
  (SELECT count(*) FROM list_prices WHERE list_id = l.id) AS priceCount`;

/** The lists that any customer can be given, by name. */
export const groupLists = query(({ sql }): Promise<ListSummary[]> =>
  sql.all(`SELECT ${SUMMARY} FROM price_lists l WHERE contact_id IS NULL ORDER BY name COLLATE NOCASE`),
);

/** The lists of the customers who have prices of their own, by name. */
export const ownLists = query(
  async (
    { sql },
    { after = BEFORE_ALL_NAMES }: { after?: NameCursor },
  ): Promise<Page<ListSummary, NameCursor>> =>
    pageOf(
      await sql.all<ListSummary & NameCursor>(
        `SELECT ${SUMMARY}, c.search FROM price_lists l CROSS JOIN contacts c ON c.id = l.contact_id AND c.currency = l.currency
         WHERE (c.search, l.id) > ($search, $id) AND EXISTS (SELECT 1 FROM list_prices WHERE list_id = l.id)
         ORDER BY c.search, l.id LIMIT ${PAGE_SIZE}`,
        { ...after },
      ),
      ({ search, id }) => ({ search, id }),
    ),
);

export interface ListDetail extends ListSummary {
  /** Those who have a group's list, by name. */
  customers: { id: number; name: string }[];
  /** For a customer's own list: the group's that gives their other prices. */
  groupName: string | null;
}

export const priceListDetail = query(async ({ sql }, id: number): Promise<ListDetail> => {
  const list =
    (await first<Omit<ListDetail, "customers"> & { customers: string }>(
      sql,
      `SELECT ${SUMMARY},
         (SELECT json_group_array(json_object('id', id, 'name', name) ORDER BY search)
          FROM contacts WHERE price_list_id = l.id) AS customers,
         (SELECT theirs.name FROM contacts c CROSS JOIN price_lists theirs ON theirs.id = c.price_list_id
          WHERE c.id = l.contact_id) AS groupName
       FROM price_lists l WHERE id = ?`,
      [id],
    )) ?? refuse("notFound");
  return { ...list, customers: JSON.parse(list.customers) };
});

/** A product with what it and each of its packs cost on one list, or null where the list has no price. */
export interface ProductOnList extends Pick<Product, "id" | "name" | "unit" | "salePrice"> {
  listPrice: UnitPrice | null;
  packs: (Pack & { listPrice?: UnitPrice | null })[];
}

interface ListListing {
  listId: number;
  /** With words to search for, products that have no price on the list are found too. */
  text?: string;
  all?: boolean;
  after?: NameCursor;
}

/** By name. */
export const productsOnList = query(
  async (
    { sql },
    { listId, text = "", all, after = BEFORE_ALL_NAMES }: ListListing,
  ): Promise<Page<ProductOnList, NameCursor>> => {
    const words = matchingWords("p.search", text);
    const listed = "p.id IN (SELECT product_id FROM list_prices WHERE list_id = $listId)";
    const rows = await sql.all<PacksUnread<ProductOnList> & NameCursor>(
      `SELECT p.id, p.name, p.unit, p.sale_price AS salePrice, p.search, ${packsOf(["$listId"])} AS packs,
         (SELECT price FROM list_prices WHERE product_id = p.id AND list_id = $listId AND pack_id IS NULL) AS listPrice
       FROM products p WHERE (p.search, p.id) > ($search, $id) AND ${words.where}
         AND ${all || text.trim() ? `(NOT p.archived OR ${listed})` : listed}
       ORDER BY p.search, p.id LIMIT ${PAGE_SIZE}`,
      { ...words.params, ...after, listId },
    );
    return pageOf(rows.map(withPacksRead), ({ search, id }) => ({ search, id }));
  },
);
