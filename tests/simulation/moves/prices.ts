import { savePriceList } from "@/ledger/prices/lists";
import { move } from "./move";

export const PRICES = [
  move(savePriceList, 2, async (w) => ({
    id: w.dice.maybe(0.4, await w.id("price_lists")),
    name: w.name("List"),
    currency: w.currency(),
    percent: w.dice.pick([0, 12_500]),
    prices: w.dice.maybe(
      0.8,
      await w.several(async () => {
        const productId = await w.id("products");
        return { productId, packId: (await w.pack(productId))?.id, price: w.price() };
      }),
    ),
  })),
];
