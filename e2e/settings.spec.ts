import { expect, expectAccessible, openApp, test } from "./support";

test("settings are saved and survive a reload, and leaving changes asks first", async ({ page }) => {
  const button = (name: string | RegExp) => page.getByRole("button", { name });
  await openApp(page, { route: "/settings" });
  await expectAccessible(page);

  await button(/Business details/).click();
  await page.getByLabel("Business name").fill("Harbour Stores");
  await page.getByLabel("Payment details").fill("IBAN GB00 1234\nRef: your name");
  await button(/^Back$/).click();
  await button("Keep editing").click();
  await expectAccessible(page);
  await button("Save").click();
  await expect(button(/Harbour Stores/)).toBeVisible();

  await page.getByRole("switch", { name: "I charge VAT" }).click();
  await button(/^Currency: USD/).click();
  await page.getByLabel("Search", { exact: true }).fill("euro");
  await page.getByRole("radio", { name: /^EUR/ }).click();
  await page.getByLabel("Default VAT").fill("19");
  await button("Save").click();
  await expect(page.getByText("EUR · 19% VAT added to prices")).toBeVisible();

  await button(/Business details/).click();
  await page.reload();
  await expect(page.getByLabel("Payment details")).toHaveValue("IBAN GB00 1234\nRef: your name");
});

test("a language applies at once and is kept", async ({ page }) => {
  await openApp(page, { route: "/settings" });
  await page.getByRole("button", { name: /Language/ }).click();
  await page.getByRole("radio", { name: "اردو" }).click();
  await expect(page.getByRole("button", { name: /اردو/ })).toHaveCSS("direction", "rtl");
  await page.reload();
  await expect(page.getByRole("button", { name: /اردو/ })).toHaveCSS("direction", "rtl");
});
