import { importContacts, importProducts } from "@/ledger/import/operations";
import { undoImport } from "@/ledger/import/undo";
import { move } from "./move";

export const IMPORTING = [
  move(importProducts, 1, async (w) => {
    const known = await w.row("SELECT name FROM products WHERE kind = 'product'");
    return {
      update: ["prices", "stock", "details"].filter(() => w.dice.chance(0.7)),
      warehouseId: await w.warehouse(),
      items: [w.name("Product"), w.name("Product"), known?.name ?? w.name("Product")].map((name) => ({
        name,
        category: w.name("Category"),
        purchasePrice: w.dice.maybe(0.8, w.price()),
        stock: w.dice.pick([1, 1, -1]) * w.qty(),
      })),
    };
  }),
  move(importContacts, 1, async (w) => {
    const known = await w.row("SELECT name FROM contacts");
    return {
      side: w.side(),
      update: ["balances", "details"],
      items: [w.name("Contact"), w.name("Contact"), known?.name ?? w.name("Contact")].map((name) => ({
        name,
        address: w.name("Street"),
        balance: w.dice.pick([1, -1]) * w.money(),
        due: w.date(),
      })),
    };
  }),
  move(undoImport, 2, (w) => w.id("bulk_changes", "NOT undone")),
];
