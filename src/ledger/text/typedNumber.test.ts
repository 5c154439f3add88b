import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { Refusal } from "../refusal";
import { parseTypedNumber, revealedDecimalSign } from "./typedNumber";

const outcome = (typed, digits, sign) => {
  try {
    return parseTypedNumber(typed, digits, sign);
  } catch (error) {
    if (error instanceof Refusal) return error.code;
    throw error;
  }
};

describe.each([".", ","])("on a phone whose decimal sign is %s", (sign) => {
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
});

test("1,250 and 1.250 go by the phone's decimal sign", () => {
  expect([outcome("1,250", 2, ","), outcome("1.250", 2, ".")]).toEqual([125, 125]);
  expect([outcome("1,250", 2, "."), outcome("1.250", 2, ",")]).toEqual([125_000, 125_000]);
});

test("more decimals than the currency has are refused, not rounded", () => {
  expect(outcome("1.255", 2, ".")).toBe("tooManyDecimals");
  expect(outcome("1.5", 0, ".")).toBe("tooManyDecimals");
});

test("any typing gives whole units or a refusal", () => {
  const keys = fc.constantFrom(..."0019.,  -+'€%e٫٥");
  fc.assert(
    fc.property(fc.string({ unit: keys }), (typed) => {
      const result = outcome(typed, 2, ".");
      return typeof result === "string" || Number.isSafeInteger(result);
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
