import { addProduct } from "@/ledger/products/operations";
import { expect, expectAccessible, openApp, test } from "./support";
import { chooseFile, figure } from "./support/steps";

const choose = (page, content) => chooseFile(page, "Choose a file", Buffer.from(content, "latin1"));

const PRICE_LIST =
  "Spring list;;\r\n\r\nItem;Shelf;Qty\r\nPurée de pêches;2,50;12\r\nPâte brisée;ask;3\r\nGelée de mûres;4,00;-2\r\n";

test("a spreadsheet is matched, previewed and imported once", async ({ page }) => {
  await openApp(page, { route: "/import" });
  const button = (name) => page.getByRole("button", { name });
  await expect(page.getByText("Free plan: 0 of 15 places are used.")).toBeVisible();

  await choose(page, "PK\x03\x04\x14\0\x06\0");
  await expect(page.getByRole("alert")).toContainText("This file cannot be read");
  await button("Choose another file").click();

  await choose(page, PRICE_LIST);
  await expect(page.getByText("Numbers that are not imported: Shelf")).toBeVisible();
  await button("Change").click();
  await button(/^Sale price/).click();
  await page.getByRole("radio", { name: /Shelf/ }).click();
  await button("Done").click();
  await expect(page.getByText("Row 5 · Pâte brisée")).toBeVisible();
  await expect(page.getByText("Sale price: “ask” is not a number")).toBeVisible();
  await page.getByRole("radio", { name: "New: 2" }).click();
  await expect(page.getByText("$2.50")).toBeVisible();
  await expectAccessible(page);
  await button("Import 2 rows").dblclick();
  await expect(page.getByText("2 rows imported")).toBeVisible();

  await button("Choose another file").click();
  await choose(page, PRICE_LIST.replace("Shelf", "Price").replace("ask", "1"));
  await expect(page.getByRole("radio", { name: "Already added: 2" })).toBeVisible();
  await button("Import 1 row").click();
  await expect(page.getByText("1 row imported")).toBeVisible();

  await page.goto("/reports/inventory");
  await expect(figure(page, "At sale price")).toContainText("$33.00");
});

test("the free limit is said before anything is imported", async ({ page }) => {
  await openApp(page, { route: "/import", prepare: (book) => addProduct(book, { name: "Tea" }) });
  await choose(page, `Name\n${Array.from({ length: 20 }, (_, at) => `Bolt ${at}`).join("\n")}`);
  await expect(page.getByText("New rows in this file: 20. Places left on the free plan: 14.")).toBeVisible();
  await page.getByRole("button", { name: "Import only the first 14" }).click();
  await expect(page.getByText("14 rows imported")).toBeVisible();
});
