import { insertRow } from "@/database/rows";
import { first, type Sql } from "@/database/sql";
import { operation } from "../book";
import { onSide } from "../contacts/model";
import { loadContact } from "../contacts/operations";
import { putListPrices, type ListPrice } from "./lists";
import { OWN_LIST } from "./model";

async function ownListId(sql: Sql, contactId: number): Promise<number> {
  const { name, currency } = onSide(await loadContact(sql, contactId), "sale");
  const found = await first<{ id: number | null }>(sql, `SELECT ${OWN_LIST} AS id`, { contactId });
  return found?.id ?? insertRow(sql, "price_lists", { name, currency, percent: 0, contact_id: contactId });
}

/** Gives the id of a customer's own list, which is made when they have none. */
export const openOwnList = operation(({ sql }, contactId: number): Promise<number> =>
  ownListId(sql, contactId),
);

/** Only this customer pays it. Their group's list stays as it is, and goes on giving their other prices. */
export const keepCustomerPrice = operation(
  async ({ sql }, { contactId, ...price }: ListPrice & { contactId: number }): Promise<void> =>
    putListPrices(sql, await ownListId(sql, contactId), [price]),
);
