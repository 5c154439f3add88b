import { readFileSync } from "node:fs";
import { setPro } from "@/ledger/business/operations";
import { addDays } from "@/ledger/dates/calendar";
import { recordSale } from "@/ledger/documents/sale";
import { addProduct } from "@/ledger/products/operations";
import { expect, expectAccessible, openApp, test } from "./support";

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
  const button = (name) => page.getByRole("button", { name });
  const figure = (caption) => page.getByRole("group").filter({ hasText: caption });
  async function lastYear() {
    await button(/^Period/).click();
    await button("Last year").click();
  }

  await button(/Inventory value/).click();
  await expect(figure("At purchase price")).toContainText("$52.00");
  await expect(figure("At sale price")).toContainText("$130.00");
  await button("Back").click();

  await button(/Profit by product/).click();
  await expect(page.getByText("No products sold in this period")).toBeVisible();
  await lastYear();
  await expect(figure("Profit")).toContainText("$12.00");
  await button("Back").click();

  await button(/For your accountant/).click();
  await lastYear();
  const download = page.waitForEvent("download");
  await button("Export CSV: Invoices").click();
  expect(readFileSync(await (await download).path(), "utf8")).toContain(
    "2025-12-15,INV-2025-0001,Sales invoice,,,,,2025-12-15,10,10.00,1.00,11.00,USD",
  );
  await button("Back").click();

  await button(/Sales and purchases/).click();
  await expect(figure("VAT on sales")).toContainText("$2.00");
  await expectAccessible(page);
  await button(/Sales \$20\.00/).click();
  await expect(page).toHaveURL(/documents\?.*from=2025-12-01&to=2025-12-31/);
});
