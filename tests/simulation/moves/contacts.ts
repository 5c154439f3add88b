import { addContact, archiveContact, deleteContact, updateContact } from "@/ledger/contacts/operations";
import type { World } from "../world";
import { move } from "./move";

const listIn = async (w: World, currency: string) =>
  w.dice.maybe(0.6, (await w.row(`SELECT id FROM price_lists WHERE currency = (${currency})`))?.id);

export const CONTACTS = [
  move(addContact, 3, async (w) => {
    const currency = w.currency();
    return {
      name: w.name("Contact"),
      type: w.dice.pick(["customer", "both", "both", "supplier"] as const),
      currency,
      paymentTermDays: w.dice.pick([0, 30]),
      priceListId: await listIn(w, `'${currency}'`),
      noVat: w.dice.chance(0.2),
      openingBalances: w.dice.maybe(0.3, [{ side: w.side(), amount: w.money(), date: w.date() }]),
    };
  }),
  move(updateContact, 2, async (w) => {
    const id = await w.id("contacts");
    return {
      id,
      name: w.name("Contact"),
      currency: w.dice.maybe(0.2, w.currency()),
      priceListId: (await listIn(w, `SELECT currency FROM contacts WHERE id = ${id}`)) ?? null,
    };
  }),
  move(archiveContact, 1, async (w) => ({ id: await w.id("contacts"), archived: w.dice.chance(0.3) })),
  move(deleteContact, 1, (w) => w.id("contacts", "id NOT IN (SELECT contact_id FROM entries)")),
];
