import { expect, test } from "vitest";
import { asOrdered, buyingPack, inWholePacks } from "./packSizes";

const HALF = { name: "Half", size: 500, purchasePrice: null };
const DOZEN = { name: "Dozen", size: 12_000, purchasePrice: null };
const CARTON = { name: "Carton", size: 144_000, purchasePrice: null };

test.each([
  [439_000, { pack: CARTON, qty: 3000, loose: 7000 }],
  [144_000, { pack: CARTON, qty: 1000, loose: 0 }],
  [30_500, { pack: DOZEN, qty: 2000, loose: 6500 }],
  [11_000, null],
  [-439_000, null],
])("%i thousandths fill the largest pack that they can", (units, expected) => {
  expect(inWholePacks(units, [HALF, DOZEN, CARTON])).toEqual(expected);
});

test("goods are ordered in whole packs of the kind that has a purchase price", () => {
  expect(buyingPack([HALF])).toBeUndefined();
  expect(buyingPack([DOZEN, CARTON])).toBe(CARTON);
  expect(buyingPack([{ ...DOZEN, purchasePrice: "900" }, CARTON]).name).toBe("Dozen");
  expect([0, 1, 144_000, 144_001].map((units) => asOrdered(units, [CARTON]).qty)).toEqual([
    1000, 1000, 1000, 2000,
  ]);
});
