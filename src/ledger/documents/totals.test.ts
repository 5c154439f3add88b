import fc from "fast-check";
import { expect, test } from "vitest";
import { fromDecimal, toDecimal } from "../money/decimal";
import { roundedRatio } from "../money/units";
import { priceReturn } from "./pieces";
import { amountOf, amountsAfter, totalsOf, vatByRate } from "./totals";

const lineAmounts = (line, included) => amountsAfter(amountOf(line), 0, line.vatRate, included);

const terms = fc.record({
  qty: fc.integer({ min: 1, max: 10_000_000 }),
  unitPrice: fc.integer({ min: 0, max: 1_000_000_000 }).map(String),
  vatRate: fc.integer({ min: 0, max: 100_000 }),
  discount: fc.integer({ min: 0, max: 100_000 }),
});

test.each([
  [{ qty: 2000, unitPrice: "10000", vatRate: 20_000, discount: 0 }, false, 20_000, 4000],
  [{ qty: 1005, unitPrice: "100", vatRate: 0, discount: 0 }, false, 101, 0],
  [{ qty: 3000, unitPrice: "333", vatRate: 20_000, discount: 0 }, false, 999, 200],
  [{ qty: 1000, unitPrice: "1000", vatRate: 7700, discount: 33_333 }, false, 667, 51],
  [{ qty: 1000, unitPrice: "99", vatRate: 20_000, discount: 0 }, true, 82, 17],
  [{ qty: 1000, unitPrice: "99999999999999", vatRate: 0, discount: 50_000 }, false, 50_000_000_000_000, 0],
])("%o, with VAT included: %s, is %i net and %i VAT", (line, included, net, vat) => {
  expect(lineAmounts(line, included)).toEqual({ share: 0, net, vat });
});

test("halves round away from zero", () => {
  expect([5, -5, 4, -4, 15].map((tenths) => roundedRatio([tenths], 10))).toEqual([1, -1, 0, 0, 2]);
});

test("VAT by rate adds up to the totals", () => {
  fc.assert(
    fc.property(fc.array(terms, { maxLength: 20 }), fc.boolean(), (all, included) => {
      const lines = all.map((line) => ({ ...lineAmounts(line, included), vatRate: line.vatRate % 3 }));
      expect(totalsOf(vatByRate(lines).map((band) => ({ ...band, share: 0 })))).toEqual(totalsOf(lines));
    }),
    { seed: 1 },
  );
});

test("a line returned in pieces credits exactly what it was sold for", () => {
  fc.assert(
    fc.property(
      terms,
      fc.array(fc.integer({ min: 1, max: 9000 }), { minLength: 1, maxLength: 6 }),
      (line, parts) => {
        const whole = { ...line, qty: parts.reduce((sum, part) => sum + part) };
        const amounts = lineAmounts(whole, false);
        const sold = { ...whole, ...amounts, packSize: null, taken: { qty: 0, share: 0, net: 0, vat: 0 } };
        const credited = priceReturn(
          { lines: [sold], pricesIncludeVat: 0, rounding: 0, taken: { total: 0, rounding: 0 } },
          parts.map((qty) => ({ position: 0, qty })),
        );
        expect(credited).toMatchObject(totalsOf([amounts]));
      },
    ),
    { seed: 1 },
  );
});

test("a decimal is written and read back unchanged, and is never cut", () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e14, max: 1e14 }), fc.integer({ min: 0, max: 4 }), (units, digits) => {
      expect(fromDecimal(toDecimal(units, digits), digits)).toBe(units);
    }),
    { seed: 1 },
  );
  expect(() => fromDecimal("1.255", 2)).toThrow("tooManyDecimals");
  expect(() => fromDecimal("1000000000000.01", 2)).toThrow("tooLarge");
});
