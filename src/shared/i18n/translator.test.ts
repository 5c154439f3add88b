import { expect, test, vi } from "vitest";
import { Refusal } from "@/ledger/refusal";
import { MISSING_STRING } from "../../../tests/support/missingStrings";
import { errorMessage } from "./errorMessage";
import { i18n, setLanguage, setTaxName, translatorFor } from "./translator";

test.each(["O'Neil & <Sons> {{x}} $t(y)", "{{amount}} $& $1 $t(refusals.notFound)"])(
  "%s survives a message",
  (name) => {
    expect(i18n.t("unlisted", { defaultValue: "{{name}} owes {{amount}}.", name, amount: "5" })).toBe(
      `${name} owes 5.`,
    );
  },
);

test("only languages in use are loaded, and a customer's language leaves the screens alone", async () => {
  expect(Object.keys(i18n.store.data)).toEqual(["en"]);
  const arabic = await translatorFor("ar");
  expect([arabic.textFlow, i18n.language]).toEqual(["rtl", "en"]);
  expect(Object.keys(i18n.store.data)).toEqual(["en", "ar"]);
});

test("the language chosen last wins, and an unknown one is English", async () => {
  await Promise.all([setLanguage("de"), setLanguage("xx")]);
  expect(i18n.language).toBe("en");
});

test("a count picks its language's plural and is grouped", async () => {
  const { t } = await translatorFor("pl");
  i18n.addResources("pl", "translation", {
    unit_one: "{{count}} a",
    unit_few: "{{count}} b",
    unit_many: "{{count}} c",
  });
  expect([1, 22, 12000].map((count) => t("unit", { count }))).toEqual(["1 a", "22 b", "12\u00a0000 c"]);
});

test("a right-to-left sentence that opens with a Latin name or amount is marked as right to left", async () => {
  const { t } = await translatorFor("ur");
  expect(t("refusals.archived", { name: "Ann" })).toMatch(/^\u200fAnn /);
  expect(t("shell.tabs.today")).not.toContain("\u200f");
  expect(i18n.t("refusals.archived", { name: "Ann" })).toMatch(/^Ann /);
});

test("a failed save names its cause", () => {
  expect(errorMessage(i18n.t, new Refusal("barcodeTaken", { name: "Tea" }))).toBe(
    "This barcode already belongs to Tea.",
  );
  expect(errorMessage(i18n.t, new Error("database or disk is full"))).toContain("storage is full");
  expect(errorMessage(i18n.t, new Error("I/O error"))).toContain("Nothing was lost");
});

test("a missing string or value is logged in the words that fail a test", () => {
  const log = vi.spyOn(console, "error").mockImplementation(() => {});
  expect(i18n.t("reports.dead.hint")).toBe("reports.dead.hint");
  expect(i18n.t("refusals.archived", { name: null })).toContain("{{name}}");
  expect(log.mock.calls).toEqual(Array(2).fill([expect.stringMatching(MISSING_STRING)]));
  log.mockRestore();
});

test("the owner's name for the tax takes the place of VAT, in any language and not in users' text", async () => {
  const [english, french] = [await translatorFor("en"), await translatorFor("fr")];
  setTaxName("sales tax");
  expect(english.t("lines.vatOn", { rate: "7%", net: "VAT 1" })).toBe("Sales tax 7% on VAT 1");
  expect(english.t("lines.priceWithVat")).toBe("Price with sales tax");
  setTaxName("TPS $&");
  expect(french.t("common.vat")).toBe("TPS $&");
  setTaxName(null);
  expect(french.t("common.vat")).toBe("TVA");
});

test("the owner's name for VAT leaves other taxes alone, where a language has one word for both", async () => {
  const hindi = await translatorFor("hi");
  setTaxName("GST");
  expect([hindi.t("common.vat"), hindi.t("common.taxNumber")]).toEqual(["GST", "टैक्स नंबर"]);
  setTaxName(null);
});
