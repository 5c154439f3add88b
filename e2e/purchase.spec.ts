import { readFileSync } from "node:fs";
import { addProduct } from "@/ledger/products/operations";
import { expect, openApp } from "./support";
import { setStore, test } from "./support/development";

test("only a purchase that succeeds turns Pro on, and it stays on", async ({ page }) => {
  await openApp(page, { route: "/upgrade" });
  const buy = page.getByRole("button", { name: "Get Pro for 9.99" });
  const unavailable = page.getByText("Store unavailable, try later.");
  const active = page.getByRole("heading", { name: "Pro is active" });
  await expect(buy).toBeVisible();

  await test.step("fail", async () => {
    await setStore(page, { outcome: "fail" });
    await buy.click();
    await expect(unavailable).toBeVisible();
  });

  await test.step("cancel", async () => {
    await setStore(page, { outcome: "cancel" });
    await buy.click();
    await expect(unavailable).toBeHidden();
    await expect(buy).toHaveAttribute("aria-busy", "false");
    await expect(unavailable).toBeHidden();
  });

  await test.step("hang", async () => {
    await setStore(page, { outcome: "hang" });
    await buy.click();
    await expect(buy).toHaveAttribute("aria-busy", "true");
    await page.clock.fastForward(15_000);
    await expect(unavailable).toBeVisible();
    await page.reload();
    await expect(buy).toBeVisible();
  });

  await test.step("succeed", async () => {
    await buy.click();
    await expect(active).toBeVisible();
    await page.reload();
    await expect(active).toBeVisible();
  });
});

test("acceptance check 11: CSV export opens Upgrade, and with Pro offers a file", async ({ page }) => {
  const product = { name: "Café", purchasePrice: "200", salePrice: "500", openingStock: { qty: 3000 } };
  await openApp(page, { route: "/reports/inventory", prepare: (book) => addProduct(book, product) });
  const exportCsv = page.getByRole("button", { name: "Export CSV" });
  await exportCsv.click();
  await page.getByRole("button", { name: "Get Pro for 9.99" }).click();
  await expect(page.getByRole("heading", { name: "Pro is active" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  const [file] = await Promise.all([page.waitForEvent("download"), exportCsv.click()]);
  expect(file.suggestedFilename()).toBe("Inventory value 2026-03-16.csv");
  expect(readFileSync(await file.path(), "utf8")).toMatch(
    /^\ufeffName,.*\r\nCafé,,,,,3,0,0,2.00,5.00,6.00,15.00,USD\r\n$/,
  );
});
