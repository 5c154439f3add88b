import { updateBusiness } from "@/ledger/business/operations";
import { exchangeWork, HELD_BASKET } from "@/ledger/till/held";
import { move } from "./move";

export const TILL = [
  move(exchangeWork, 1, (w) => ({
    drop: [{ kind: "cart" }],
    keep: [{ kind: HELD_BASKET, key: w.name("Basket"), token: w.name("token"), content: { lines: [] } }],
  })),
  move(updateBusiness, 1, (w) => ({ pricesIncludeVat: w.dice.chance(0.5), convertPrices: true })),
];
