import { addDebtor, pay } from "../tests/support/debtors";
import { countTaps, expect, expectAccessible, openApp, setToday, test } from "./support";
import { watchLinks } from "./support/links";
import { button, tap } from "./support/steps";

const message = (page) => page.getByRole("textbox", { name: "Message" });

async function lateCustomers(book) {
  await addDebtor(book, { name: "Ann & Co", phone: "(201) 555-0123" }, 500_00, 45);
  await addDebtor(book, { name: "José", phone: "+34 612 345 678", language: "es" }, 400_00, 5);
  await addDebtor(book, { name: "Cy", phone: "201 555 0124" }, 300_00, 70);
  await addDebtor(book, { name: "Di", phone: "201 555 0125" }, 200_00, 5);
  await addDebtor(book, { name: "Ed" }, 100_00, 5);
  await pay(book, 1, 50_00);
}

test("a reminder reaches WhatsApp in 3 taps from Today, and Collections remembers it", async ({ page }) => {
  const links = await watchLinks(page);
  await openApp(page, { prepare: lateCustomers });
  const taps = await countTaps(page, async () => {
    await page.getByTestId("overdue").click();
    await tap(page, /^Ann & Co/);
    await expect(message(page)).toBeVisible();
    await expectAccessible(page);
    await tap(page, "WhatsApp");
  });
  expect(taps).toBe(3);
  await expect(button(page, /^Ann & Co.*Reminded today/)).toBeVisible();
  expect(links.map(({ searchParams }) => Object.fromEntries(searchParams))).toEqual([
    {
      phone: "12015550123",
      text: "Hello Ann & Co, this is Corner Shop. $450.00 is overdue (oldest due date: Jan 30, 2026). Please pay it this week, or tell us when you will. Thank you.",
    },
  ]);

  await setToday(page, "2026-03-19");
  await page.reload();
  await expect(button(page, /^Ann & Co.*Reminded 3 days ago/)).toBeVisible();
  await page.goto("/contacts/1");
  await page.getByRole("radio", { name: "Reminders" }).click();
  await expect(button(page, /Opened in WhatsApp.*Mar 16, 2026.*\$450\.00/)).toBeVisible();
});

test("a round takes 1 tap for each further customer, and keeps its place over a restart", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const links = await watchLinks(page);
  await openApp(page, { prepare: lateCustomers });
  const first = await countTaps(page, async () => {
    await page.getByTestId("overdue").click();
    await tap(page, "Remind all overdue");
    await tap(page, "WhatsApp");
  });
  await expect(message(page)).toHaveValue(/^Hola, José/);
  const further = await countTaps(page, () => button(page, "WhatsApp").click());
  await expect(message(page)).toHaveValue(/^Hello Cy/);
  expect([first, further]).toEqual([3, 1]);
  expect(links.map(({ searchParams }) => searchParams.get("phone"))).toEqual(["12015550123", "34612345678"]);

  await tap(page, "Skip");
  await expect(page.getByText("4 of 5")).toBeVisible();
  await page.reload();
  await expect(message(page)).toHaveValue(/^Hello Di/);

  await tap(page, /Promise to pay/);
  await tap(page, "In 3 days");
  await tap(page, "Save");
  await expect(message(page)).toHaveValue(/^Hello Ed/);
  await button(page, "Copy").dblclick();
  await expect(page.getByText("Round finished")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Hello Ed.*\$100\.00 is overdue/,
  );
  await tap(page, "Go back to those skipped");
  await expect(message(page)).toHaveValue(/^Hello Cy/);

  await page.goto("/collections");
  await expect(button(page, /^Di.*Promised for Mar 19/)).toBeVisible();
  await setToday(page, "2026-03-20");
  await page.reload();
  await expect(button(page, /^Di.*Missed promise of Mar 19/)).toBeVisible();
});

test("an edited message becomes the owner's wording for other customers, until it is reset", async ({
  page,
}) => {
  await openApp(page, { prepare: lateCustomers, route: "/remind/4" });
  await message(page).fill("Hi Di, $200.00 please. Corner Shop");
  await page.getByRole("switch", { name: "List unpaid bills" }).click();
  await message(page).fill((await message(page).inputValue()).replace("Unpaid bills", "Bills"));
  await tap(page, /Keep as my wording/);
  await expect(page.getByRole("textbox", { name: "My wording" })).toHaveValue(
    "Hi {name}, {amount} please. {business}",
  );
  await expectAccessible(page);
  await tap(page, "Save");
  await expect(button(page, /In use for this tone/)).toBeVisible();

  await page.goto("/remind/5");
  await expect(message(page)).toHaveValue(
    "Hi Ed, $100.00 please. Corner Shop\n\nUnpaid bills:\nINV-2025-0005: $100.00, due Mar 11, 2026",
  );
  await tap(page, /My wording/);
  await tap(page, "Reset");
  await page
    .getByRole("dialog", { name: /Delete your wording/ })
    .getByRole("button", { name: "Reset" })
    .click();
  await expect(message(page)).toHaveValue(/^Hello Ed, this is Corner Shop/);
});
