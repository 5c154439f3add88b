import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { Refusal } from "../refusal";
import { parseTypedNumber, parseTypedQuantity, revealedDecimalSign } from "./typedNumber";
import { isSum, parseTypedSum } from "./typedSum";

const outcome = (typed, digits, sign, parse = parseTypedNumber) => {
  try {
    return parse(typed, digits, sign);
  } catch (error) {
    if (error instanceof Refusal) return error.code;
    throw error;
  }
};

describe.each([".", ","])("where the decimal sign is %s", (sign) => {
  test.each([
    [9990, ["9,99", "9.99", " +9.99 "]],
    [250, ["0,250", "0.250", ",250"]],
    [500, [".5", ",5", "€.5", "٫٥"]],
    [12_000, ["12.", "12,", "012"]],
    [1_234_500, ["1,234.50", "1.234,50", "1 234,50", "1\u00a0234,50", "1\u202f234,50", "1\u2009234,50"]],
    [1_234_500, ["1'234.50", "1’234.50", "١٬٢٣٤٫٥", "1 234,500"]],
    [123_456_500, ["1,23,456.50"]],
    [1_234_567_000, ["1,234,567", "1.234.567", "12,34,567"]],
    [12_500, ["١٢٫٥", "۱۲.۵", "१२.५", "১২.৫", "１２.５", "１２．５", "๑๒.๕"]],
    [1250, ["١٫٢٥٠"]],
    [
      4500,
      ["€ 4,50", "4.50 EUR", "4,50€", "R$ 4,50", "4,50 zł", "Rs. 4.50", "4.50 ر.س.", "\u20664.50\u2069"],
    ],
    [50_000, ["Rs.50", "Rp50", "₹50"]],
    [20_000, ["20 %", "%20", "٢٠٪"]],
    [-5000, ["-5", "−5", "-€5.00", "€-5", "€ -5,00", "- 5"]],
    [0, ["0", "-0", "0,000"]],
    ["notANumber", ["1e3", "12abc", "abc12", "1.2.3", "--1", "-€-1", "", " ", ".", "-", "5-", "1-2", "0x10"]],
    [
      "notANumber",
      ["1,2,3", "12 34", "1,234,56", "1.234,567.8", "1,23.4", "NaN", "Infinity", "1".repeat(99)],
    ],
    ["tooManyDecimals", ["0.1234", "1,2345"]],
    ["tooLarge", ["100000000000.001"]],
  ])("%s from %j", (expected, typings) => {
    for (const typed of typings) expect(outcome(typed, 3, sign), typed).toBe(expected);
  });

  test.each([
    [
      25_000,
      ["120+85+45", "120 + 85 + 45", "١٢٠+٨٥+٤٥", "１２０＋８５＋４５", "€120 + €130", "+250", "€ +250"],
    ],
    [3750, ["3×12.50", "3*12,5", "3x12.50", "3 X 12.50", "12.5×3×1"]],
    [4170, ["3×12.50+2×2,10", "4.20+3×12.5"]],
    [455, ["0.35×12.99", "130×0.035"]],
    [-455, ["-0.35×12.99"]],
    [2, ["0.5×0.01+0.5×0.01"]],
    [-200, ["-5+3", "3+-5"]],
    [50_000, ["UGX 500", "500 XAF", "MXN500"]],
    ["notANumber", ["12-50", "120+", "3×", "×3", "1++2", "1+2abc", "2**3", "(1+2)×3", "1e3", "--1", ""]],
    ["tooManyDecimals", ["0.255+1", "0.255"]],
    ["tooLarge", ["1 000 000×1 000 001", "1 000 000 000 000+1"]],
    ["textTooLong", ["1+".repeat(200) + "1"]],
  ])("an amount of %s from %j", (expected, typings) => {
    for (const typed of typings) expect(outcome(typed, 2, sign, parseTypedSum), typed).toBe(expected);
  });
});

test("1,250 and 1.250 go by the decimal sign", () => {
  expect([outcome("1,250", 2, ","), outcome("1.250", 2, ".")]).toEqual([125, 125]);
  expect([outcome("1,250", 2, "."), outcome("1.250", 2, ",")]).toEqual([125_000, 125_000]);
});

test("more decimals than the currency has are refused, not rounded", () => {
  expect(outcome("1.255", 2, ".")).toBe("tooManyDecimals");
  expect(outcome("1.5", 0, ".")).toBe("tooManyDecimals");
});

test("only an amount takes a sum", () => {
  expect([outcome("1+2", 2, "."), outcome("3x2", 2, ".")]).toEqual(["notANumber", "notANumber"]);
  expect(["1+2", "3x2", "+2", "UGX 2"].map(isSum)).toEqual([true, true, false, false]);
});

test.each([
  ["042563008123", "looksLikeBarcode", "looksLikeBarcode"],
  ["4006381333931", "looksLikeBarcode", "looksLikeBarcode"],
  ["04252614", "looksLikeBarcode", "looksLikeBarcode"],
  ["٩٦٣٨٥٠٧٤", "looksLikeBarcode", 96_385_074],
  ["9999999", 9_999_999_000, 9_999_999],
  ["25000000", 25_000_000_000, 25_000_000],
  ["96 385 074", 96_385_074_000, 96_385_074],
])("%s is %s as a quantity and %s as an amount", (typed, quantity, amount) => {
  expect(outcome(typed, 3, ".", () => parseTypedQuantity(typed, "."))).toBe(quantity);
  expect(outcome(typed, 0, ".", parseTypedSum)).toBe(amount);
});

test("a sum of amounts is their total", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(10 ** 9), { minLength: 1, maxLength: 20 }), (cents) => {
      const typed = cents.map((each) => (each / 100).toFixed(2)).join("+");
      expect(parseTypedSum(typed, 2, ",")).toBe(cents.reduce((all, each) => all + each));
    }),
    { seed: 1 },
  );
});

test("any typing gives whole units or a refusal", () => {
  const keys = fc.constantFrom(..."0019.,  -+'€%e٫٥x×");
  fc.assert(
    fc.property(fc.string({ unit: keys }), (typed) => {
      const results = [outcome(typed, 2, "."), outcome(typed, 2, ".", parseTypedSum)];
      return results.every((result) => typeof result === "string" || Number.isSafeInteger(result));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test.each([
  ["4,50", ","],
  ["€ 1,234.50", "."],
  ["0.250", "."],
  ["1.234.567", ","],
  ["1,250", null],
  ["12", null],
  ["ask", null],
])("%s reveals the decimal sign %s", (typed, sign) => expect(revealedDecimalSign(typed)).toBe(sign));
