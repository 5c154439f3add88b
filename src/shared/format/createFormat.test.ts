import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { currencyDigits } from "@/ledger/money/currency";
import { LARGEST } from "@/ledger/money/units";
import { parseTypedNumber } from "@/ledger/text/typedNumber";
import { LANGUAGES } from "../i18n/languages";
import { createFormat } from "./createFormat";
import { fieldText } from "./fieldText";

const plain = (text) => text.replace(/[\u00a0\u202f]/g, " ");

test.each([
  ["en", "GB", 123450, "GBP", "£1,234.50"],
  ["en", "US", -5, "USD", "-$0.05"],
  ["en", "US", Number.MAX_SAFE_INTEGER, "USD", "$90,071,992,547,409.91"],
  ["en", "IN", 1234567850, "INR", "₹1,23,45,678.50"],
  ["en", "NP", 12345650, "NPR", "NPR 1,23,456.50"],
  ["hi", undefined, 12345650, "INR", "₹1,23,456.50"],
  ["de", "DE", -123450, "EUR", "-1.234,50 €"],
  ["es", "MX", 123450, "MXN", "$1,234.50"],
  ["fr", "FR", 123450, "EUR", "1 234,50 €"],
  ["en", "US", 1250, "JPY", "¥1,250"],
  ["en", "US", 1250, "IQD", "IQD 1.250"],
  ["id", "ID", 1500000, "IDR", "Rp 15.000,00"],
])("%s-%s writes %d %s as %s", (language, country, amount, currency, expected) => {
  expect(plain(createFormat(language, country).money(amount, currency))).toBe(expected);
});

test("quantities and percentages drop trailing zeros", () => {
  const format = createFormat("de");
  expect([format.qty(1_200_500), format.qty(10_000), plain(format.percent(7700))]).toEqual([
    "1.200,5",
    "10",
    "7,7 %",
  ]);
});

test("a number keeps its order inside right-to-left text", () => {
  const format = createFormat("ar", "SA");
  expect(format.money(-123450, "SAR")).toContain("\u2066-1,234.50\u2069");
  expect(format.code("+966 50 123")).toBe("\u2066+966 50 123\u2069");
});

test.each(["th-TH", "ar-SA", "ur-IR", "ne-NP", "bn-BD", "ja-JP"])(
  "%s shows the stored year and day",
  (tag) => {
    const format = createFormat(...tag.split("-"));
    expect(format.date("2026-01-25")).toMatch(/2026.*25|25.*2026/);
    expect(format.month("2026-01")).toContain("2026");
  },
);

const amounts = fc.oneof(
  fc.integer({ min: -LARGEST, max: LARGEST }),
  fc.integer({ min: -999_999, max: 999_999 }),
);
const currencies = fc.constantFrom(
  ..."USD EUR GBP JPY KWD BRL PLN RUB TRY SAR AED PKR INR BDT NPR IDR VND THB CNY KES TZS".split(" "),
);

test.each(LANGUAGES)("any amount shown in %s can be typed back in", (language) => {
  const format = createFormat(language);
  const ownSign = format.qty(1500).includes(",") ? "," : ".";
  fc.assert(
    fc.property(
      amounts,
      currencies,
      fc.constantFrom(".", ","),
      fc.boolean(),
      (amount, currency, phoneSign, padded) => {
        const digits = currencyDigits(currency);
        expect(parseTypedNumber(fieldText(amount, { digits, padded }, phoneSign), digits, phoneSign)).toBe(
          amount,
        );
        // "1,250" alone goes by the phone, so only two decimals read the same on a phone with the other sign.
        const sign = digits === 2 ? phoneSign : ownSign;
        expect(parseTypedNumber(format.amount(amount, currency), digits, sign)).toBe(amount);
        expect(
          parseTypedNumber(format.money(amount, currency), digits, sign),
          format.money(amount, currency),
        ).toBe(amount);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test("amounts stay right on an engine that ignores the request for Latin digits", () => {
  const { NumberFormat } = Intl;
  const spy = vi.spyOn(Intl, "NumberFormat").mockImplementation(function (locale, options) {
    return new NumberFormat(locale.replace("-nu-latn", ""), options);
  });
  expect(createFormat("bn", "IN").money(12345650, "BDT")).toMatch(/^৳?1,23,456\.50৳?$/);
  spy.mockRestore();
});
