import type { Page } from "@playwright/test";
import { addAccount } from "@/ledger/accounts/operations";
import type { Book } from "@/ledger/book";
import { setPro } from "@/ledger/business/operations";
import { addContact } from "@/ledger/contacts/operations";
import { recordSale } from "@/ledger/documents/sale";
import { savePriceList } from "@/ledger/prices/lists";
import { addProduct } from "@/ledger/products/operations";
import { addWarehouse } from "@/ledger/stock/warehouses";
import { countTaps, expect, expectAccessible, openApp, test } from "./support";
import { expectNothingCutOff } from "./support/layout";
import { watchRenders } from "./support/renders";
import { button, field, figure, fill, part, pick, sheet, shown, tap } from "./support/steps";

const total = (page: Page) => page.getByTestId("sale-total");
const payBy = (page: Page, name: string) => page.getByRole("radio", { name, exact: true }).click();

async function add(page: Page, ...names: string[]) {
  for (const name of names) await tap(page, `Add ${name}`);
}

async function enterCode(page: Page, code: string) {
  await page.getByRole("searchbox").fill(code);
  await page.keyboard.press("Enter");
}

async function save(page: Page, confirmation: string | RegExp) {
  await tap(page, "Save sale");
  await expect(page.getByRole("status")).toContainText(confirmation);
}

/** Bob is 100.00 in credit. The cafe pays 35.00 for cola, and paid 40.00 for bread last month. */
async function grocer(book: Book) {
  const goods = (name: string, salePrice: string, more = {}) =>
    addProduct(book, { name, salePrice, openingStock: { qty: 100_000 }, ...more });
  const bread = await goods("Bread", "4505");
  const crate = { name: "Crate", size: 24_000, salePrice: "88000", barcode: "15449000000993" };
  const cola = await goods("Cola", "4000", { category: "Drinks", packs: [crate] });
  await goods("Oil", "24800");
  await goods("Rice", "12000", { unit: "kg", sku: "42" });
  await goods("Flowers", "0");
  await addAccount(book, { name: "M-Pesa", kind: "bank", currency: "USD" });
  await addWarehouse(book, "Van");
  await addContact(book, {
    name: "Bob",
    openingBalances: [{ side: "sale", amount: -100_00, date: "2026-01-01" }],
  });
  const priceListId = await savePriceList(book, {
    name: "Trade",
    prices: [{ productId: cola, price: "3500" }],
  });
  const contactId = await addContact(book, { name: "Cafe", priceListId });
  const lines = [{ productId: bread, qty: 1000, unitPrice: "4000" }];
  await recordSale(book, { contactId, lines, accountId: 1, date: "2026-02-10" });
}

test("a busy hour on a small phone closes on figures that were worked out on paper", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, { prepare: grocer });

  await test.step("45.05 by mobile money, in 4 taps", async () => {
    const taps = await countTaps(page, async () => {
      await tap(page, "Quick sale");
      await add(page, "Bread");
      await payBy(page, "M-Pesa");
      await save(page, "Into M-Pesa");
    });
    expect(taps).toBe(4);
  });

  await test.step("293.05, of which 293 is handed over and the rest let go", async () => {
    await tap(page, "Next sale");
    await add(page, "Bread", "Oil");
    await tap(page, "Cash given");
    for (const key of "293") await tap(page, key);
    await expectNothingCutOff(page);
    await tap(page, "Let it go");
    await save(page, /\$293\.00 saved.*Into Cash/);
  });

  await test.step("the cafe's basket waits through a restart, while 328 less 5 % is split", async () => {
    await tap(page, "Next sale");
    await add(page, "Cola", "Bread");
    await tap(page, "Customer");
    await tap(page, /^Cafe/);
    await tap(page, "Use $40.00 for Bread");
    await expect(total(page)).toContainText("$75.00");
    await tap(page, "Hold");
    await expect(shown(page, "1 on hold")).toBeVisible();
    await page.reload();

    await add(page, "Oil", "Cola", "Cola");
    const off = await countTaps(page, async () => {
      await total(page).click();
      await field(page, "Amount").fill("5");
      await tap(page, /^% off/);
    });
    const split = await countTaps(page, async () => {
      await payBy(page, "Split");
      await field(page, "Amount").fill("200");
      await pick(page, /^M-Pesa/);
      await expectAccessible(page);
      await save(page, "$200.00 into Cash · $111.60 into M-Pesa");
    });
    expect([off, split]).toEqual([2, 3]);
  });

  await test.step("the cafe comes back, adds 50 worth of rice, pays 100 and owes 25", async () => {
    await tap(page, "Next sale");
    await tap(part(page, "basket"), /^Cafe/);
    await tap(page, "Keep this price for Bread");
    await add(page, "Rice");
    await field(page, "Weight or sum").fill("50");
    await tap(page, /^\$50\.00 worth/);
    await expect(button(page, "Add Bread")).toContainText("$40.00");
    await payBy(page, "Split");
    await field(page, "Amount").fill("100");
    await save(page, "$100.00 into Cash · $25.00 on credit to Cafe");
  });

  await test.step("Bob takes 60.00 of flowers, which have no price, from his credit", async () => {
    await tap(page, "Next sale");
    await add(page, "Flowers");
    await field(page, "Amount").fill("60");
    await tap(page, "Add");
    await payBy(page, "Credit");
    await tap(page, /^Bob/);
    await save(page, "$60.00 paid from Bob’s credit");
  });

  await test.step("120+85+45, a dented and a sound cola, a crate and a label, agreed at 1,300", async () => {
    await tap(page, "Next sale");
    await tap(page, "Other item");
    for (const key of "1 2 0 Plus 8 5 Plus 4 5 Add".split(" ")) await tap(page, key);
    await add(page, "Cola");
    await tap(part(page, "basket"), /^Cola/);
    await fill(page, { Discount: "50" });
    await tap(page, "Done");
    await add(page, "Cola");
    await enterCode(page, "15449000000993");
    await enterCode(page, "2100042012509");
    await tap(page, "It is a label from my scale");
    await tap(page, "Save");
    // 250 + 20 + 40 + 880 + 1.25 × 120
    await expect(total(page)).toContainText("$1,340.00");
    await total(page).click();
    await field(page, "Amount").fill("1300");
    await tap(page, /^New total/);
    await save(page, "$1,300.00 saved");
  });

  await test.step("with cash rounded to 1, bread is 45 from the van, which then stays", async () => {
    await page.goto("/settings/sale");
    await payBy(page, "Cash sales");
    await fill(page, { "To the nearest": "1" });
    await tap(page, "Save");
    await tap(page, "Quick sale");
    await add(page, "Bread");
    await payBy(page, "M-Pesa");
    await expect(total(page)).toContainText("Total$45.05");
    await payBy(page, "Cash");
    await tap(page, "Warehouse: Main");
    await pick(page, "Van");
    await save(page, "$45.00 saved");
    await tap(page, "Next sale");
    await expect(button(page, "Warehouse: Van")).toBeVisible();
    await tap(page, "Back");
  });

  await page.getByTestId("sold").click();
  // 45.05 + 293 + 311.60 + 125 + 60 + 1,300 + 45
  await expect(figure(page, "7 sales")).toContainText("$2,179.65");
  await expect(figure(page, "Credit given")).toContainText("$25.00");
  // 293 + 200 + 100 + 1,300 + 45, and 45.05 + 111.60
  await expect(part(page, "takings")).toContainText(/Cash\$1,938\.00.*M-Pesa\$156\.65/);
  await page.goto("/sale");
  await tap(page, "Warehouse: Van");
  await pick(page, "Main");
  await page.getByRole("searchbox").fill("c");
  // 100 less 1 + 2 + 2 + 24, and less 0.417 + 1.25
  await expect(button(page, /^Cola/)).toContainText("2 crates + 23 in stock");
  await expect(button(page, /^Rice/)).toContainText("98.333 kg in stock");
});

test("a receipt goes from the confirmation, and VAT in prices is switched without changing what is paid", async ({
  page,
}) => {
  await page.addInitScript(() =>
    Object.assign(navigator, { share: async ({ text }) => Object.assign(window, { sent: text }) }),
  );
  await openApp(page, {
    route: "/settings/pricing",
    business: { defaultVat: 20_000 },
    prepare: (book) => addProduct(book, { name: "Wine", salePrice: "1000" }),
  });
  await page.getByRole("switch", { name: /My prices include VAT/ }).click();
  await expect(page.getByRole("radio", { checked: true })).toContainText(
    "Wine becomes $12.00. Customers still pay $12.00.",
  );
  await expect(shown(page, "Wine stays $10.00. Customers pay $10.00, not $12.00.")).toBeVisible();
  await tap(page, "Save");
  await tap(page, "Quick sale");
  await add(page, "Wine");
  await save(page, "$12.00 saved");
  await tap(page, "Receipt");
  await expect(sheet(page)).toContainText(/58 mm.*80 mm/);
  await tap(page, "Send as text");
  await expect.poll(() => page.evaluate("window.sent")).toMatch(/Wine.*\$12\.00/s);
});

test("a tile redraws its own line and the total, at the thirtieth line as at the second", async ({
  page,
}) => {
  const rendersOf = await watchRenders(page);
  await openApp(page, {
    route: "/sale",
    async prepare(book) {
      await setPro(book, true);
      for (let at = 10; at < 50; at++)
        await addProduct(book, { name: `P${at}`, salePrice: "100", openingStock: { qty: 9000 } });
    },
  });
  const first = await rendersOf(() => add(page, "P10"));
  const second = await rendersOf(() => add(page, "P11"));
  for (let at = 12; at < 39; at++) await add(page, `P${at}`);
  await button(page, "Add P39").scrollIntoViewIfNeeded();
  const thirtieth = await rendersOf(() => add(page, "P39"));
  await expect(total(page)).toContainText("$30.00");
  expect(second).toBeGreaterThan(10);
  expect(Math.max(first, second, thirtieth)).toBeLessThan(110);
});
