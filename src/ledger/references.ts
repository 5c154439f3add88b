import { one, type Sql } from "@/database/sql";
import type { Account } from "./accounts/model";
import type { Contact } from "./contacts/model";
import type { Product } from "./products/model";
import { refuse } from "./refusal";

export type ContactRef = Pick<Contact, "id" | "name" | "type" | "currency" | "paymentTermDays" | "archived">;
export type AccountRef = Pick<Account, "id" | "name" | "currency" | "archived">;
export type ProductRef = Pick<
  Product,
  "id" | "name" | "kind" | "vatRate" | "purchasePrice" | "salePrice" | "archived"
>;

export interface Wanted {
  contactId?: number | null;
  accountId?: number | null;
  /** The default warehouse when left out. */
  warehouseId?: number | null;
  lines?: readonly { productId?: number | null }[];
}

export interface References {
  contact: ContactRef | null;
  account: AccountRef | null;
  warehouseId: number;
  product(id: number): ProductRef;
}

/** Loads all that an operation refers to in one statement, and refuses what does not exist. */
export async function lookUp(sql: Sql, wanted: Wanted): Promise<References> {
  const { contactId = null, accountId = null, warehouseId = null, lines = [] } = wanted;
  const productIds = new Set(lines.flatMap(({ productId }) => productId ?? []));
  const row = await one<{
    contact: string | null;
    account: string | null;
    warehouseId: number | null;
    products: string;
  }>(
    sql,
    `SELECT
       (SELECT json_object('id', id, 'name', name, 'type', type, 'currency', currency,
          'paymentTermDays', payment_term_days, 'archived', archived) FROM contacts WHERE id = $contactId) AS contact,
       (SELECT json_object('id', id, 'name', name, 'currency', currency, 'archived', archived)
          FROM accounts WHERE id = $accountId) AS account,
       (SELECT id FROM warehouses WHERE coalesce(id = $warehouseId, is_default) AND NOT deleted) AS warehouseId,
       (SELECT json_group_array(json_object('id', p.id, 'name', name, 'kind', kind, 'vatRate', vat_rate,
          'purchasePrice', purchase_price, 'salePrice', sale_price, 'archived', archived))
          FROM json_each($productIds) wanted CROSS JOIN products p ON p.id = wanted.value) AS products`,
    { contactId, accountId, warehouseId, productIds: JSON.stringify([...productIds]) },
  );
  const products = new Map(
    (JSON.parse(row.products) as ProductRef[]).map((product) => [product.id, product]),
  );
  return {
    contact:
      contactId === null ? null : JSON.parse(row.contact ?? refuse("notFound", { field: "contactId" })),
    account:
      accountId === null ? null : JSON.parse(row.account ?? refuse("notFound", { field: "accountId" })),
    warehouseId: row.warehouseId ?? refuse("notFound", { field: "warehouseId" }),
    product: (id) => products.get(id) ?? refuse("notFound", { field: "lines" }),
  };
}

export function notArchived<Ref extends { name: string; archived: number }>(ref: Ref): Ref {
  return ref.archived ? refuse("archived", { name: ref.name }) : ref;
}
