import { one } from "@/database/sql";
import type { Account } from "../accounts/model";
import { query } from "../book";
import { balanceOn } from "../contacts/model";
import { heldOn } from "../debts/entries";
import type { Dealing } from "../documents/lineFacts";
import type { Money } from "../money/units";
import { loadOfferedPage, type OfferedPage } from "../picking/offered";
import { CONTACT_REF, type ContactRef } from "../references";
import type { Warehouse } from "../stock/warehouses";
import { fold } from "../text/search";
import { HELD_BASKET } from "./held";

export type TillAccount = Pick<Account, "id" | "name" | "kind" | "currency">;

export interface Customer extends ContactRef {
  creditLimit: Money | null;
  receivable: Money;
  /** The deposits in `receivable` that are held for jobs. */
  heldOnSale: Money;
}

/** The part of a new debt that a customer's own credit pays at once. */
export const paidFromCredit = ({ receivable, heldOnSale }: Customer, unpaid: Money): Money =>
  Math.min(unpaid, Math.max(0, -(receivable + heldOnSale)));

interface Setting {
  /** Null for a walk-in, and for a contact who has been deleted or archived, or is no customer any more. */
  customer: Customer | null;
  /** In both, the default comes first. */
  accounts: TillAccount[];
  warehouses: Warehouse[];
  categories: string[];
  /** The oldest first. */
  held: { key: string; content: unknown }[];
}

export interface Counter extends Setting {
  /** The contact that was asked for. */
  askedFor: number | null;
  dealing: Dealing;
  tiles: OfferedPage;
}

const SETTING = `SELECT json_object(
  'customer', json((
    SELECT json_insert(${CONTACT_REF}, '$.creditLimit', c.credit_limit, '$.receivable', ${balanceOn("sale")},
      '$.heldOnSale', ${heldOn("c.id", "'sale'")})
    FROM contacts c WHERE c.id = $contactId AND NOT c.archived AND c.type <> 'supplier')),
  'accounts', json((
    SELECT json_group_array(json_object('id', id, 'name', name, 'kind', kind, 'currency', currency)
      ORDER BY is_default DESC, id)
    FROM accounts WHERE NOT archived)),
  'warehouses', json((
    SELECT json_group_array(json_object('id', id, 'name', name, 'isDefault', is_default) ORDER BY is_default DESC, id)
    FROM warehouses WHERE NOT deleted)),
  'categories', json((SELECT json_group_array(DISTINCT category) FROM products WHERE category NOTNULL AND NOT archived)),
  'held', json((
    SELECT json_group_array(json_object('key', key, 'content', json(content)) ORDER BY rowid)
    FROM unfinished_work WHERE kind = '${HELD_BASKET}'))
) AS setting, prices_include_vat AS pricesIncludeVat FROM business`;

/** All that the till shows besides its basket, with the first tiles at this customer's prices. */
export const counterFor = query(async ({ sql }, contactId: number | null): Promise<Counter> => {
  const row = await one<{ setting: string } & Pick<Dealing, "pricesIncludeVat">>(sql, SETTING, { contactId });
  const setting = JSON.parse(row.setting) as Setting;
  setting.categories.sort((one, other) => (fold(one) < fold(other) ? -1 : 1));
  const dealing: Dealing = {
    side: "sale",
    contactId: setting.customer?.id ?? null,
    pricesIncludeVat: row.pricesIncludeVat,
  };
  const tiles = await loadOfferedPage(sql, { dealing, first: "bestSellers" });
  return { ...setting, askedFor: contactId, dealing, tiles };
});
