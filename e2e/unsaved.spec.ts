import { tradeALittle } from "../tests/support/shops";
import { expect, openApp, test } from "./support";
import { tap } from "./support/steps";
import { visit } from "./support/layout";

const FORMS = [
  "/accounts/1/edit",
  "/accounts/close",
  "/accounts/entry",
  "/accounts/new",
  "/collect?contactId=1",
  "/contacts/1/edit",
  "/contacts/1/opening",
  "/contacts/new",
  "/documents/1/return",
  "/products/1/edit",
  "/products/new",
  "/remind/1",
  "/settings/business",
  "/settings/pricing",
];

test("each form asks before typed text is left, even text that is no number", async ({ page }) => {
  await openApp(page, { prepare: tradeALittle });
  for (const form of FORMS) {
    await test.step(form, async () => {
      await visit(page, form);
      await page.getByRole("textbox").and(page.locator(":not([type=date])")).first().fill("1.2.3x");
      await tap(page, "Back");
      await tap(page, "Discard");
      await expect(page).not.toHaveURL(form);
    });
  }
});

test("the browser's Back and reload ask too", async ({ page }) => {
  await openApp(page, { route: "/contacts" });
  await tap(page, "Add customer");
  const name = page.getByRole("textbox", { name: "Name" });
  await name.fill("Ann");

  const asked = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();

  // Unlike `history.back()` this is the browser's own button, and unlike `page.goBack()` it awaits no new page.
  const browser = await page.context().newCDPSession(page);
  async function goBack() {
    const { entries, currentIndex } = await browser.send("Page.getNavigationHistory");
    await browser.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
  }
  await goBack();
  await tap(page, "Keep editing");
  await expect(name).toHaveValue("Ann");
  await expect(page).toHaveURL(/contacts\/new/);

  await goBack();
  await tap(page, "Discard");
  await expect(page).toHaveURL("/contacts");
});
