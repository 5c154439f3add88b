import { addContact } from "@/ledger/contacts/operations";
import { workbookOf } from "../tests/support/workbook";
import { expect, expectAccessible, openApp, test } from "./support";
import { chooseFile, figure } from "./support/steps";

const choose = (page, content) => chooseFile(page, "Choose a file", Buffer.from(content, "latin1"));
const buttonsOf = (page) => (name) => page.getByRole("button", { name });

// In Windows-1250, which a shop in the United States does not expect.
const PRICE_LIST = "Spring list;;\r\n\r\nItem;Shelf;Qty\r\nM\xb9ka;2,50;12\r\nChleb;ask;3\r\nMak;4,00;-2\r\n";

test("a CSV file is matched and imported once, then updated from a workbook, which is undone", async ({
  page,
}) => {
  await openApp(page, { route: "/import" });
  const button = buttonsOf(page);
  await expect(page.getByText("Free plan: 0 of 15 places are used.")).toBeVisible();

  await choose(page, "PK\x03\x04\x14\0\x06\0");
  await expect(page.getByRole("alert")).toContainText("This file cannot be read");
  await button("Choose another file").click();

  await choose(page, PRICE_LIST);
  await button(/^Letters in this file/).click();
  await page.getByRole("radio", { name: /Mąka.*1250/ }).click();
  await expect(page.getByText("Mąka", { exact: true })).toHaveCount(2);
  await expect(page.getByText("Numbers that are not imported: Shelf")).toBeVisible();
  await button("Change").click();
  await button(/^Sale price/).click();
  await page.getByRole("radio", { name: /Shelf/ }).click();
  await button("Done").click();
  await expect(page.getByText("Sale price: “ask” is not a number")).toBeVisible();
  await expect(figure(page, "Stock at sale price")).toContainText("$30.00");
  await button("Import 2 rows").dblclick();
  await expect(page.getByText("2 rows imported")).toBeVisible();

  await button("Choose another file").click();
  const rows = [
    ["Item", "Price", "Qty"],
    ["Mąka", 2.755, 99],
    ["Mak", 4, -2],
  ];
  await choose(page, workbookOf({ Notes: [["From the mill"]], Prices: rows }));
  await expect(page.getByRole("group", { name: "Sale price: from $2.50 to $2.755" })).toBeVisible();
  await expect(page.getByText("Stock stays 12. The file has 99.")).toBeVisible();
  await expectAccessible(page);
  await button("Update 1 price").click();
  await expect(page.getByText("1 row updated")).toBeVisible();
  await page.goto("/reports/inventory");
  await expect(figure(page, "At sale price")).toContainText("$33.06");

  await page.goto("/import");
  await button("Undo").first().click();
  await page.getByRole("dialog").getByRole("button", { name: "Undo" }).click();
  await expect(page.getByRole("status")).toContainText("Import undone");
  await page.goto("/reports/inventory");
  await expect(figure(page, "At sale price")).toContainText("$30.00");
});

test("suppliers fill the free plan, which says how many were left out", async ({ page }) => {
  await openApp(page, {
    route: "/import",
    prepare: (book) => addContact(book, { name: "Mill", type: "supplier" }),
  });
  const button = buttonsOf(page);
  await page.getByRole("radio", { name: "Suppliers" }).click();
  const farms = Array.from({ length: 19 }, (_, at) => `Farm ${at},,10 Cr`).join("\n");
  await choose(page, `Name,Phone,Balance\nMill,202 555 0143,5 Cr\n${farms}`);
  await expect(figure(page, "You owe them")).toContainText("$195.00");
  await page.getByRole("radio", { name: "Already added: 1" }).click();
  await button("Add as new").click();
  await expect(page.getByText("New rows in this file: 20. Places left on the free plan: 14.")).toBeVisible();
  await button("Import only the first 14").click();
  await expect(page.getByText(/^6 more rows did not fit/)).toBeVisible();
  await button("Done").click();
  await expect(page.getByRole("radio", { name: "Suppliers" })).toBeChecked();
  await expect(button(/^Farm 0/)).toBeVisible();
});
