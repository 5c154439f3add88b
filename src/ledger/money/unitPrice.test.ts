import fc from "fast-check";
import { expect, test } from "vitest";
import { nodeDriver } from "../../../tools/sqlite/nodeDriver";
import { inBaseCurrency } from "./exchangeRate";
import {
  checkPrice,
  fineInSql,
  fineOf,
  fromFine,
  priceFor,
  priceFromDecimal,
  priceToDecimal,
  worth,
  worthInSql,
} from "./unitPrice";

const HIGHEST_FINE = 10n ** 17n;
const SAFE = BigInt(Number.MAX_SAFE_INTEGER);

/** As likely to be of any length as of any other. */
const upToDigits = (most) =>
  fc.integer({ min: 1, max: most }).chain((digits) => fc.bigInt(1n, 10n ** BigInt(digits)));
const min = (a, b) => (a < b ? a : b);

test.each([
  [1000, "0.5", 1],
  [1000, "0.499", 0],
  [1, "499.999", 0],
  [1, "500", 1],
  [144_000, "815.972", 117_500],
  [1000, "99999999999999.5", 1e14],
  [1e14, "0.001", 1e8],
])("%i thousandths at %s come to %i", (qty, price, amount) => expect(worth(qty, price)).toBe(amount));

test("SQL works out the same worth, up to the largest that is exact", async () => {
  const driver = nodeDriver();
  const statement = `SELECT ${worthInSql("qty", "price")} AS worth, CAST(${fineInSql("price")} AS TEXT) AS fine
    FROM (SELECT CAST(? AS INTEGER) AS qty, ? AS price)`;
  await fc.assert(
    fc.asyncProperty(upToDigits(14), upToDigits(17), fc.boolean(), async (qty, drawn, atTheLimit) => {
      const highest = min(HIGHEST_FINE, (SAFE * 1_000_000n) / qty);
      const fine = atTheLimit ? highest - (drawn % 2000n) : min(drawn, highest);
      const price = fromFine(fine);
      expect(await driver.all(statement, [Number(qty), price])).toEqual([
        { worth: worth(Number(qty), price), fine: String(fine) },
      ]);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test("a price is written and read back unchanged, in any currency", () => {
  fc.assert(
    fc.property(upToDigits(17), fc.constantFrom("JPY", "EUR", "KWD"), (fine, currency) => {
      expect(fineOf(priceFromDecimal(priceToDecimal(fromFine(fine), currency), currency))).toBe(fine);
    }),
    { seed: 1, numRuns: 500 },
  );
  expect(["3.5", "150", "0"].map((price) => priceToDecimal(price, "EUR"))).toEqual(["0.035", "1.50", "0.00"]);
  expect(["1000", "0.25"].map((price) => priceToDecimal(price, "JPY"))).toEqual(["1000", "0.25"]);
});

test("the price for an amount gives that amount back, for up to 1,000 units", () => {
  fc.assert(
    fc.property(upToDigits(11).map(Number), upToDigits(6).map(Number), (amount, qty) => {
      expect(worth(qty, priceFor(amount, qty))).toBe(amount);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ["0.0001", "tooManyDecimals"],
  ["100000000000000.001", "tooLarge"],
  ["-0.001", "mustNotBeNegative"],
  ["1e3", "notANumber"],
])("the price %s is refused as %s", (price, code) => expect(() => checkPrice(price, "price")).toThrow(code));

test("a rate is between whole currencies, whatever their minor units", () => {
  const inEuros = (amount, currency, rate) => inBaseCurrency(amount, { currency, baseCurrency: "EUR", rate });
  expect(inEuros(10_000, "JPY", "0.00615")).toBe(61_50);
  expect(inEuros(1_005, "KWD", "3")).toBe(3_02);
  expect([inEuros(5_00, "USD", null), inEuros(5_00, "EUR", null)]).toEqual([null, 5_00]);
});
