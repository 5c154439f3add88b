import { setPro } from "@/ledger/business/operations";
import { addProduct } from "@/ledger/products/operations";
import { expect, openApp, test } from "./support";

test("a long list draws about a screenful of rows, also while it is covered", async ({ page }) => {
  await openApp(page, {
    route: "/products",
    prepare: async (book) => {
      await setPro(book, true);
      for (let number = 100; number < 300; number++) await addProduct(book, { name: `Bolt ${number}` });
    },
  });
  const drawn = page.getByText(/^Bolt \d+$/);

  await page.getByRole("button", { name: /^Bolt 100/ }).click();
  await expect(page.getByRole("img").first()).toBeVisible();
  await expect(page.getByRole("button", { name: /^Bolt 101/ })).toBeHidden();
  expect(await drawn.count()).toBeLessThan(30);

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Today" }).click();
  await expect(page.getByTestId("sold")).toContainText("$0.00");
  expect(await drawn.count()).toBeLessThan(30);
});

test("charts, the scanner, printing, import and phone numbers are not loaded at the start", async ({
  page,
}) => {
  const scripts = [];
  page.on("response", (response) => response.url().endsWith(".js") && scripts.push(response.text()));
  await openApp(page, { route: "/sale" });
  const code = (await Promise.all(scripts)).join();
  const marks = {
    app: "CREATE TABLE documents",
    charts: "noOfSectionsBelowXAxis",
    scanner: "ZXingModuleOverrides",
    printing: "@page",
    import: "xl/workbook.xml",
    csv: "UndetectableDelimiter",
    phones: "country_calling_codes",
    qrCodes: "Data too long",
    ibans: "bban_regexp",
    pictures: "html2canvas-container",
  };
  expect(Object.keys(marks).filter((part) => code.includes(marks[part]))).toEqual(["app"]);
});

test("Today is shown before zod has run, which every form and the restore screen need", async ({ page }) => {
  const zodHasRun = () => page.evaluate(() => "__zod_globalRegistry" in globalThis);
  await openApp(page);
  await expect(page.getByTestId("sold")).toContainText("$0.00");
  expect(await zodHasRun()).toBe(false);
  await page.getByRole("button", { name: "Quick sale" }).click();
  await expect.poll(zodHasRun).toBe(true);
});
