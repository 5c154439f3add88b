import { tradeALittle } from "../tests/support/shops";
import { expect, openApp, test } from "./support";
import { booksOf, doubleTap, watchDatabase } from "./support/doubleTap";
import { button, field, fill, part, sheet, tap } from "./support/steps";

test.beforeEach(async ({ page }) => {
  await watchDatabase(page);
  await openApp(page, { prepare: tradeALittle, route: "/sale" });
});

test("a double tap that closes a sheet does not save the sale beneath it", async ({ page }) => {
  const books = await booksOf(page);
  async function closeWith(name: string) {
    await doubleTap(page, button(sheet(page), name));
    await expect(page.getByRole("dialog")).toHaveCount(0);
    expect(await booksOf(page), name).toEqual(books);
  }

  await tap(page, "Add Rice");
  await tap(page, /^Quantity of Rice/);
  await fill(sheet(page), { Quantity: "0.35" });
  await closeWith("Done");
  await tap(page, "Other item");
  await fill(sheet(page), { Amount: "2×2.50" });
  await closeWith("Add");
  await tap(page, /^Scan/);
  await closeWith("Done");
  await tap(page, /^Date/);
  await closeWith("Done");
  await expect(part(page, "sale-total")).toContainText("$40.00");
});

test("a tile and a stepper count both taps, a bin one, and Undo goes with the cart", async ({ page }) => {
  const lines = part(page, "line");
  await tap(page, "Add Oil");
  await doubleTap(page, button(page, "Add Rice"));
  await doubleTap(page, button(page, "One more Rice"));
  await expect(button(page, /^Quantity of Rice/)).toHaveText("4");
  await doubleTap(page, button(page, "One less Rice"));
  // The minus turns into a bin under the finger.
  await doubleTap(page, button(page, "One less Rice"));
  await expect(button(page, /^Quantity of Rice/)).toHaveText("1");

  await doubleTap(page, button(page, "Remove Rice"));
  await expect(lines).toHaveText([/Oil/]);
  await tap(page, "Undo");
  await expect(lines).toHaveCount(2);

  await tap(page, "Remove Rice");
  await tap(page, "Save sale");
  await expect(page).toHaveURL("/");
  expect(await button(page, "Undo").count()).toBe(0);
});

test("typing replaces a number, even when the first key comes before the page's timers", async ({ page }) => {
  await page.clock.install();
  await tap(page, "Add Rice");
  await tap(page, /^Quantity of Rice/);
  const quantity = field(sheet(page), "Quantity");
  await quantity.blur();

  await page.clock.pauseAt(Date.now() + 60_000);
  await quantity.focus();
  await page.keyboard.type("2");
  await page.clock.resume();
  await page.keyboard.type("5", { delay: 50 });
  await expect(quantity).toHaveValue("25");

  await quantity.blur();
  await quantity.click();
  await page.keyboard.type("7");
  await expect(quantity).toHaveValue("7");
});
