import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";
import { currencyDigits } from "@/ledger/money/currency";
import { LARGEST } from "@/ledger/money/units";
import { parseTypedNumber } from "@/ledger/text/typedNumber";
import { LANGUAGES } from "../i18n/languages";
import { createFormat } from "./createFormat";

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
  fc.assert(
    fc.property(amounts, currencies, (amount, currency) => {
      for (const text of [format.amount(amount, currency), format.money(amount, currency)])
        expect(parseTypedNumber(text, currencyDigits(currency), format.decimalSign), text).toBe(amount);
    }),
    { seed: 1, numRuns: 300 },
  );
});

describe("on Hermes for iOS", () => {
  const { NumberFormat, DateTimeFormat } = Intl;
  const COUNTRY_CALENDARS = { "ar-SA": "islamic-umalqura", "en-TH": "buddhist", "ur-IR": "persian" };

  /** It drops the request for Latin digits, and answers one for a calendar with `calendarAsked`. */
  async function formatOn(tag, calendarAsked) {
    const bare = (locale) => locale.replace(/-u-.*/, "");
    vi.spyOn(Intl, "NumberFormat").mockImplementation(function (locale, options) {
      return new NumberFormat(bare(locale), options);
    });
    vi.spyOn(Intl, "DateTimeFormat").mockImplementation(function (locale, options) {
      const calendar = (locale.includes("-ca-") && calendarAsked) || COUNTRY_CALENDARS[bare(locale)];
      return new DateTimeFormat(bare(locale), { ...options, calendar });
    });
    vi.resetModules();
    return (await import("./createFormat")).createFormat(...tag.split("-"));
  }
  const visible = (text) => plain(text).replace(/[\u200e\u200f\u061c\u2066-\u2069]/g, "");

  afterEach(() => vi.restoreAllMocks());

  test.each([
    ["ar-EG", "1,234.50"],
    ["ar-SA", "1,234.50"],
    ["ar-IQ", "1,234.50"],
    ["ur-IN", "1,234.50"],
    ["bn-IN", "1,234.50"],
    ["ar-MA", "1.234,50"],
  ])("%s writes %s", async (tag, expected) => {
    const format = await formatOn(tag);
    expect(visible(format.amount(123450, "USD"))).toBe(expected);
    expect(visible(format.money(123450, "USD"))).toContain(expected);
    expect(visible(format.percent(7700))).toMatch(/^7[.,]7%$/);
  });

  describe.each([undefined, "buddhist", "islamic-umalqura", "japanese"])(
    "whose own calendar is %s",
    (own) => {
      test.each([
        ["th-TH", "25 ม.ค. 2026", /^มกราคม (ค\.ศ\. )?2026$/],
        ["ar-SA", "25 يناير 2026", /^يناير 2026$/],
        ["ur-IR", "25 جنوری، 2026", /^جنوری 2026$/],
        ["en-TH", "Jan 25, 2026", /^January 2026$/],
        ["ja-JP", "2026年1月25日", /^2026年1月$/],
      ])("%s writes %s", async (tag, date, month) => {
        const format = await formatOn(tag, own);
        expect(visible(format.date("2026-01-25"))).toBe(date);
        expect(visible(format.month("2026-01"))).toMatch(month);
      });
    },
  );
});
