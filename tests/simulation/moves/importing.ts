import { importContacts, importProducts } from "@/ledger/import/operations";
import { move } from "./move";

export const IMPORTING = [
  move(importProducts, 1, (w) => ({
    items: [1, -1].map((sign) => ({
      name: w.name("Product"),
      purchasePrice: w.money(),
      stock: sign * w.qty(),
    })),
  })),
  move(importContacts, 1, (w) => ({
    side: w.side(),
    items: [1, -1].map((sign) => ({ name: w.name("Contact"), balance: sign * w.money(), due: w.date() })),
  })),
];
