import { changeablePrices, changePrices, undoPriceChanges } from "@/ledger/prices/change";
import { deletePriceList, savePriceList, setListPrices } from "@/ledger/prices/lists";
import { keepCustomerPrice, openOwnList } from "@/ledger/prices/ownPrices";
import { repriced } from "@/ledger/prices/rules";
import type { World } from "../world";
import { move } from "./move";

async function listPrice(w: World) {
  const productId = await w.id("products");
  return { productId, packId: (await w.pack(productId))?.id, price: w.price() };
}

export const PRICES = [
  move(setListPrices, 1, async (w) => {
    const price = await listPrice(w);
    return {
      listId: await w.id("price_lists"),
      productId: price.productId,
      prices: w.dice.chance(0.7) ? [price] : [],
    };
  }),
  move(deletePriceList, 1, (w) => w.id("price_lists")),
  move(changePrices, 1, async (w) => {
    const rule = { by: w.dice.pick(["rise", "cut", "margin"] as const), percent: 12_500 };
    const of = w.dice.pick(["products", "customers", await w.id("price_lists")] as const);
    const prices = await changeablePrices(w.book, { of });
    return { rule, changes: prices.map((old) => ({ ...old, was: old.price, price: repriced(old, rule) })) };
  }),
  move(undoPriceChanges, 1, (w) => w.id("bulk_changes", "kind = 'prices' AND NOT undone")),
  move(openOwnList, 1, async (w) => (await w.party("sale")).contactId),
  move(keepCustomerPrice, 1, async (w) => ({ ...(await w.party("sale")), ...(await listPrice(w)) })),
  move(savePriceList, 2, async (w) => ({
    id: w.dice.maybe(0.4, await w.id("price_lists")),
    name: w.name("List"),
    currency: w.currency(),
    percent: w.dice.pick([0, 12_500]),
    prices: w.dice.maybe(0.8, await w.several(() => listPrice(w))),
  })),
];
