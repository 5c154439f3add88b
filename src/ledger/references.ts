import { one, type Sql } from "@/database/sql";
import type { Account } from "./accounts/model";
import type { Contact } from "./contacts/model";
import type { Percent } from "./money/units";
import { GROUP_LIST, OWN_LIST } from "./prices/model";
import { pricedProductOf, type PricedProduct } from "./products/model";
import { refuse } from "./refusal";

export interface ContactRef extends Pick<
  Contact,
  "id" | "name" | "type" | "currency" | "paymentTermDays" | "noVat" | "archived"
> {
  /** What their price list takes off everything that it has no price for. */
  listPercent: Percent;
}

export type AccountRef = Pick<Account, "id" | "name" | "currency" | "archived">;

export interface Wanted {
  contactId?: number | null;
  accountId?: number | null;
  tenders?: readonly { accountId: number }[];
  /** The default warehouse when left out. */
  warehouseId?: number | null;
  lines?: readonly { productId?: number | null }[];
}

export interface References {
  contact: ContactRef | null;
  account: AccountRef | null;
  accountOf(id: number): AccountRef;
  warehouseId: number;
  /** With the prices of the contact's list. */
  product(id: number): PricedProduct;
}

/** The `ContactRef` of `$contactId`, as JSON. */
export const CONTACT_REF = `(SELECT json_object('id', id, 'name', name, 'type', type, 'currency', currency,
  'paymentTermDays', payment_term_days, 'noVat', no_vat, 'archived', archived,
  'listPercent', coalesce((SELECT percent FROM price_lists WHERE id = price_list_id), 0))
  FROM contacts WHERE id = $contactId)`;

/** Their own prices lie over their group's, and the two read as one list. */
export const LIST_OF_CONTACT = [OWN_LIST, GROUP_LIST];

const REFERENCES = `SELECT ${CONTACT_REF} AS contact,
  (SELECT json_group_array(json_object('id', id, 'name', name, 'currency', currency, 'archived', archived))
     FROM accounts WHERE id IN (SELECT value FROM json_each($accountIds))) AS accounts,
  (SELECT id FROM warehouses WHERE coalesce(id = $warehouseId, is_default) AND NOT deleted) AS warehouseId,
  (SELECT json_group_array(${pricedProductOf(LIST_OF_CONTACT)})
     FROM json_each($productIds) wanted CROSS JOIN products p ON p.id = wanted.value) AS products`;

function finder<Found extends { id: number }>(json: string, field: string): (id: number) => Found {
  const found = new Map((JSON.parse(json) as Found[]).map((each) => [each.id, each]));
  return (id) => found.get(id) ?? refuse("notFound", { field });
}

/** Loads all that an operation refers to in one statement, and refuses what does not exist. */
export async function lookUp(sql: Sql, wanted: Wanted): Promise<References> {
  const { contactId = null, accountId = null, warehouseId = null, tenders = [], lines = [] } = wanted;
  const row = await one<{
    contact: string | null;
    accounts: string;
    warehouseId: number | null;
    products: string;
  }>(sql, REFERENCES, {
    contactId,
    warehouseId,
    accountIds: JSON.stringify([accountId, ...tenders.map((tender) => tender.accountId)]),
    productIds: JSON.stringify([...new Set(lines.flatMap(({ productId }) => productId ?? []))]),
  });
  const accountOf = finder<AccountRef>(row.accounts, "accountId");
  return {
    contact:
      contactId === null ? null : JSON.parse(row.contact ?? refuse("notFound", { field: "contactId" })),
    account: accountId === null ? null : accountOf(accountId),
    accountOf,
    warehouseId: row.warehouseId ?? refuse("notFound", { field: "warehouseId" }),
    product: finder(row.products, "lines"),
  };
}

export function notArchived<Ref extends { name: string; archived: number }>(ref: Ref): Ref {
  return ref.archived ? refuse("archived", { name: ref.name }) : ref;
}
