import { expect, test } from "vitest";
import { translatorFor } from "@/shared/i18n/translator";
import { quantityText } from "./quantityText";

test.each([
  [439_000, "Carton", null, "3 cartons + 7", "4 cartons"],
  [144_000, "carton", null, "1 carton", "1 carton"],
  [290_500, "Sack", "kg", "2 × Sack + 2.5 kg", "3 × Sack"],
  [7000, "Carton", "pcs", "7 pcs", "1 carton"],
  [439_000, "Shrink-wrapped export pallet", null, "439", "576"],
])("%i thousandths with a %s of 144", async (units, name, unit, inStock, ordered) => {
  const { inPacks, toOrder } = quantityText(await translatorFor("en", "US"));
  const product = { unit, packs: [{ name, size: 144_000, purchasePrice: null }] };
  expect([inPacks(units, product), toOrder(units, product)]).toEqual([inStock, ordered]);
});
