import { readFileSync } from "node:fs";
import { setPro } from "@/ledger/business/operations";
import { addDays } from "@/ledger/dates/calendar";
import { recordSale } from "@/ledger/documents/sale";
import { recordPayment } from "@/ledger/payments/operations";
import { addProduct } from "@/ledger/products/operations";
import { CASH, linesFor } from "../tests/support/book";
import { expect, expectAccessible, openApp, test } from "./support";
import { button, field, figure, pick, sheet, shown, tap } from "./support/steps";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

/** Tea was last sold 91 days ago and Oil 90, and Jam never. Each has 8 or 10 left at 2.00. */
async function slowShop(book) {
  for (const [name, daysAgo] of [
    ["Tea", 91],
    ["Oil", 90],
    ["Jam", null],
  ]) {
    const then = { ...book, today: addDays(book.today, -(daysAgo ?? 0)) };
    const productId = await addProduct(then, {
      name,
      purchasePrice: "200",
      salePrice: "500",
      vatRate: 10_000,
      openingStock: { qty: 10_000 },
    });
    if (daysAgo) await recordSale(then, { accountId: 1, lines: [{ productId, qty: 2000 }] });
  }
}

test("acceptance check 12: a product last sold 91 days ago is dead stock", async ({ page }) => {
  await openApp(page, { route: "/reports", prepare: slowShop });
  await page.getByRole("button", { name: /Dead stock/ }).click();
  const tea = page.getByRole("button", { name: /^Tea/ });
  await expect(tea).toContainText(/\$16\.00.*Last sold Dec 15, 2025/);
  await expect(page.getByRole("button", { name: /^Jam/ })).toContainText("Never sold");
  await expect(page.getByRole("button", { name: /^Oil/ })).toBeHidden();
  await expectAccessible(page);
  await tea.click();
  await expect(page).toHaveURL(/\/products\/1$/);
});

test("the other reports show their figures, and the accountant gets a period's invoices", async ({
  page,
}) => {
  await openApp(page, {
    route: "/reports",
    prepare: (book) => slowShop(book).then(() => setPro(book, true)),
  });
  async function lastYear() {
    await button(page, /^Period/).click();
    await button(page, "Last year").click();
  }

  await button(page, /Inventory value/).click();
  await expect(figure(page, "At purchase price")).toContainText("$52.00");
  await expect(figure(page, "At sale price")).toContainText("$130.00");
  await button(page, "Back").click();

  await button(page, /Profit by product/).click();
  await expect(page.getByText("No products sold in this period")).toBeVisible();
  await lastYear();
  await expect(figure(page, "Profit")).toContainText("$12.00");
  await button(page, "Back").click();

  await button(page, /For your accountant/).click();
  await lastYear();
  const download = page.waitForEvent("download");
  await button(page, "Export CSV: Invoices").click();
  expect(readFileSync(await (await download).path(), "utf8")).toContain(
    "2025-12-15,INV-2025-0001,Sales invoice,,,,,2025-12-15,10,10.00,1.00,11.00,USD",
  );
  await button(page, "Back").click();

  await button(page, /Sales and purchases/).click();
  await expect(figure(page, "VAT on sales")).toContainText("$2.00");
  await expectAccessible(page);
  await button(page, /Sales \$20\.00/).click();
  await expect(page).toHaveURL(/documents\?.*from=2025-12-01&to=2025-12-31/);
});

test("Earnings says what has no cost, takes that cost, and is shared", async ({ page }) => {
  await openApp(page, {
    route: "/reports",
    async prepare(book) {
      const productId = await addProduct(book, { name: "Tea", salePrice: "500" });
      await recordSale(book, { accountId: CASH, lines: [{ productId, qty: 20_000 }, ...linesFor(30_00)] });
      for (const [category, amount] of [
        ["rent", 25_00],
        ["drawings", 40_00],
      ])
        await recordPayment(book, { accountId: CASH, direction: "out", category, amount });
    },
  });
  await expect(button(page, /^VAT/)).toHaveCount(0);
  await tap(page, /^Earnings/);
  await expect(figure(page, "Profit")).toContainText("$105.00");
  await expect(shown(page, "$100.00 was sold with no known cost")).toBeVisible();
  await expect(shown(page, "$30.00 was sold as other items")).toBeVisible();
  await expectAccessible(page);
  await tap(page, "Fill in the costs");
  await tap(page, /^Tea/);
  await field(page, "Purchase price").fill("3");
  await tap(page, "Save");
  await expect(shown(page, "Every cost is known")).toBeVisible();
  await tap(page, "Back");
  await expect(figure(page, "Profit")).toContainText("$45.00");

  await tap(page, /^Expenses/);
  await expect(button(page, /^Rent/)).toContainText("$25.00");
  await tap(page, "Back");
  await tap(page, "Share");
  await tap(page, "Share as text");
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(
      "Sales: $130.00\nCost of goods sold: -$60.00\nExpenses: -$25.00\n• Rent: -$25.00\nProfit: $45.00\n\n" +
        "Not counted in the profit\nOwner’s money taken out: $40.00",
    );
  await tap(page, "Share");
  await tap(page, "Share as PDF");
  await expect(page.frameLocator("#print-frame").locator("tr.sums")).toHaveText(/Profit\s*45\.00/);
  await tap(page, "Export CSV");
  await expect(page).toHaveURL(/upgrade/);
});

test("a quarter of the owner's own year is filed, refuses a late expense, and is reopened", async ({
  page,
}) => {
  await openApp(page, {
    route: "/reports/vat",
    business: { defaultVat: 20_000 },
    prepare: (book) =>
      recordSale(book, {
        accountId: CASH,
        date: "2026-01-10",
        lines: [{ ...linesFor(100_00)[0], vatRate: 20_000 }],
      }),
  });
  await expect(shown(page, "once it has ended")).toBeVisible();
  await tap(page, /^Period/);
  await tap(page, /^Start of my financial year/);
  await pick(page, "Feb 1");
  await expect(button(page, /^Start of my financial year/)).toContainText("Feb 1");
  await tap(page, "Last quarter");
  await expect(figure(page, "20% on $100.00")).toContainText("$20.00");
  await tap(page, "Mark as filed");
  await expect(sheet(page)).toContainText("Nov 1, 2025 – Jan 31, 2026");
  await tap(sheet(page), "Mark as filed");
  await expect(shown(page, "Filed on Mar 16, 2026")).toBeVisible();
  await expectAccessible(page);

  async function enterLateExpense() {
    await page.goto("/accounts/expense?date=2026-01-20");
    await field(page, "Amount").fill("12");
    await page.getByRole("radio", { name: "20%" }).click();
    await tap(page, "Save");
  }
  page.on("dialog", (leaving) => leaving.accept());
  await enterLateExpense();
  await expect(page.getByRole("alert")).toContainText("marked as filed");
  await page.goto("/reports/vat");
  await tap(page, "Earlier period");
  await tap(page, "Reopen");
  await tap(sheet(page), "Reopen");
  await expect(button(page, "Mark as filed")).toBeVisible();
  await enterLateExpense();
  await expect(page.getByRole("status")).toContainText("Saved");
  await page.goto("/reports/vat?from=2025-11-01&to=2026-01-31");
  await expect(figure(page, "To pay")).toContainText("$18.00");
});
