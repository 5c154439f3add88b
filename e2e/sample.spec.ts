import { expect, expectAccessible, openFreshInstall, test } from "./support";
import { readCatalogue } from "../tests/support/catalogue";
import { Owner } from "./support/owner";
import { button, pick, shown, tap } from "./support/steps";

test.use({ locale: "en-GB" });

test("the sample shop is marked, outlasts a restart, and leaves nothing in the owner's books", async ({
  page,
}) => {
  test.slow();
  const owner = new Owner(page);
  const mark = shown(page, "Sample shop. Nothing here is kept.");
  await openFreshInstall(page);
  await tap(page, "Try a sample shop");
  await expect(page.getByTestId("overdue")).toContainText("4 bills£668.60");
  await expect(mark).toBeVisible();
  await expect(button(page, /Back up/)).toHaveCount(0);
  await expectAccessible(page);

  await owner.ringUp({ Rice: "2" });
  await expect(mark).toBeVisible();
  await owner.save("Save sale");
  await expect(page).toHaveURL("/");
  await page.reload();
  await expect(page.getByTestId("sold")).toContainText("3 sales today");
  await owner.go("More", "Collections");
  await owner.seesAging("£320.90", "£432.80", "£129.00", "£106.80");

  await owner.go("More", "Reports", "Inventory value", "Export CSV");
  await expect(shown(page, "This needs your own books")).toBeVisible();
  for (const route of ["/backup", "/restore", "/import", "/settings/alerts"]) {
    await page.goto(route);
    await expect(shown(page, "This needs your own books")).toBeVisible();
  }

  await tap(page, "Leave the sample shop");
  await tap(page, "Try a sample shop");
  await expect(page.getByTestId("sold")).toContainText("2 sales today");
  await tap(page, "Leave the sample shop");
  await expect(button(page, "Try a sample shop")).toBeVisible();
  await page.reload();
  await owner.setUp("Corner Shop", "0");
  await page.reload();
  await expect(button(page, /Add your first product/)).toBeVisible();
  await expect(button(page, /Add your first customer/)).toBeVisible();
  await expect(mark).toHaveCount(0);
});

test("leaving the sample shop keeps the language, and drops the sample's Undo", async ({ page }) => {
  const { common, lines, sale, sample } = readCatalogue("de");
  const named = (text: string) => new RegExp(`^${text.replace(/\{\{\w+\}\}/, ".+")}$`);
  await openFreshInstall(page);
  await tap(page, /^Language/);
  await pick(page, "Deutsch");
  await tap(page, sample.open);
  await tap(page, sale.title);
  await button(page, named(sale.addProduct)).first().click();
  await tap(page, named(lines.remove));
  await expect(button(page, common.undo)).toBeVisible();

  await tap(page, sample.leaveLabel);
  await expect(button(page, sample.open)).toBeVisible();
  expect(await button(page, common.undo).count()).toBe(0);
});
