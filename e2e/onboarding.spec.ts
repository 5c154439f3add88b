import { expect, expectAccessible, openFreshInstall, test } from "./support";

test.describe("on a phone in Britain", () => {
  test.use({ locale: "en-GB" });

  test("onboarding suggests a currency, keeps what was typed, and happens once", async ({ page }) => {
    await openFreshInstall(page);
    await expectAccessible(page);
    await page.getByRole("button", { name: "Get started" }).click();
    await expect(page.getByRole("button", { name: /^Currency: GBP/ })).toBeVisible();

    await page.getByRole("button", { name: "Country: United Kingdom" }).click();
    await page.getByLabel("Search", { exact: true }).fill("schweiz");
    await page.getByRole("radio", { name: /Switzerland/ }).click();
    await expect(page.getByRole("button", { name: /^Currency: CHF/ })).toBeVisible();

    const vat = page.getByLabel("Default VAT");
    await vat.fill("120");
    await page.getByRole("button", { name: "Open my books" }).click();
    await expect(page.getByText("Fill this in.")).toBeVisible();
    await expect(page.getByText("Enter a percentage from 0 to 100.")).toBeVisible();
    await expectAccessible(page);

    await vat.fill("8,1 %");
    await page.getByLabel("Business name").fill("O'Neil & <Sons>");
    await expect(vat).toHaveValue("8.1");
    await page.getByRole("switch", { name: /My prices include VAT/ }).click();
    await page.getByRole("button", { name: "Back" }).click();
    await page.getByRole("button", { name: "Get started" }).click();
    await page.getByRole("button", { name: "Open my books" }).dblclick();
    await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();

    await page.goto("/settings");
    await expect(page.getByText("O'Neil & <Sons>")).toBeVisible();
    await expect(page.getByText("CHF · 8.1% VAT included in prices")).toBeVisible();
  });
});

test.describe("on an Arabic phone", () => {
  test.use({ locale: "ar-SA" });

  test("the first language is the phone's, and another applies at once", async ({ page }) => {
    await openFreshInstall(page);
    await expect(page.getByRole("button", { name: /العربية/ })).toHaveCSS("direction", "rtl");
    await page.getByRole("button", { name: /العربية/ }).click();
    await page.getByRole("radio", { name: "English" }).click();
    await expect(page.getByRole("button", { name: "Get started" })).toHaveCSS("direction", "ltr");
  });
});
