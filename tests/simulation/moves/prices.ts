import { savePriceList } from "@/ledger/prices/lists";
import { keepCustomerPrice, openOwnList } from "@/ledger/prices/ownPrices";
import type { World } from "../world";
import { move } from "./move";

async function listPrice(w: World) {
  const productId = await w.id("products");
  return { productId, packId: (await w.pack(productId))?.id, price: w.price() };
}

export const PRICES = [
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
