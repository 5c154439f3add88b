import type { Page } from "@playwright/test";
import { addProduct } from "@/ledger/products/operations";
import { textFlowOf, LANGUAGE_NAMES, LANGUAGES, type Language } from "@/shared/i18n/languages";
import { expect, openApp, test } from "./support";
import { wordsIn } from "./support/catalogue";
import { findOverflow, settle } from "./support/layout";
import { button, pick, tap } from "./support/steps";

test.use({ viewport: { width: 320, height: 640 } });

const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

/** From the More tab, and back to it. */
async function switchLanguage(page: Page, from: Language, to: Language) {
  const t = wordsIn(from);
  await page.getByRole("button", { name: t("shell.more.settingsHint") }).click();
  await page.getByRole("button", { name: LANGUAGE_NAMES[from] }).click();
  await pick(page, LANGUAGE_NAMES[to]);
  await tap(page, wordsIn(to)("common.back"));
}

test("a sale is made in each of the twenty languages, with nothing cut off at 320 wide", async ({ page }) => {
  test.slow();
  await openApp(page, {
    route: "/more",
    prepare: (book) =>
      addProduct(book, { name: "Tea", salePrice: "1250", vatRate: 20_000, openingStock: { qty: 100_000 } }),
  });

  for (const [at, language] of LANGUAGES.entries()) {
    const t = wordsIn(language);
    async function expectFit() {
      await settle(page);
      expect.soft(await findOverflow(page), `${language} ${page.url()}`).toEqual([]);
    }
    if (at > 0) await switchLanguage(page, LANGUAGES[at - 1], language);
    await openTab(page, t("shell.tabs.today"));
    await tap(page, new RegExp(`^(${t("sale.title")}|${t("today.nextSale")})$`));
    await page.getByRole("button", { name: t("sale.addProduct", { name: "Tea" }) }).click();
    await expect(page.getByTestId("sale-total")).toContainText(/15[.,]00/);
    await expect(button(page, t("sale.save"))).toHaveCSS("direction", textFlowOf(language));
    await expectFit();
    await tap(page, t("sale.save"));
    await expect(page.getByRole("status")).toContainText(`INV-2026-${String(at + 1).padStart(4, "0")}`);
    await expectFit();
    for (const tab of ["contacts", "products", "documents", "more"]) {
      await openTab(page, t(`shell.tabs.${tab}`));
      await expectFit();
    }
  }

  await switchLanguage(page, LANGUAGES.at(-1)!, "en");
  await openTab(page, "Today");
  await expect(page.getByTestId("sold")).toHaveText("20 sales today$300.00");
});

test("in Arabic a Latin name keeps apart from the date beside it", async ({ page }) => {
  await openApp(page, { business: { language: "ar" } });
  const lefts = await page.getByText(/Corner Shop/).evaluate(({ firstChild: text }) =>
    ["Corner Shop", "·", "16", "مارس"].map((word) => {
      const range = new Range();
      range.setStart(text, text.textContent.indexOf(word));
      range.setEnd(text, range.startOffset + word.length);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(lefts).toEqual(lefts.toSorted((a, b) => b - a));
});
