import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { openDatabase } from "@/database/open";
import { writeBackup } from "@/ledger/backup/write";
import type { Book } from "@/ledger/book";
import { addContact } from "@/ledger/contacts/operations";
import { recordSale } from "@/ledger/documents/sale";
import { addProduct } from "@/ledger/products/operations";
import { fillSmallShop } from "../tests/support/shops";
import { newBackupAt, quietJob } from "../tools/backup/files";
import { withBookFile } from "../tools/browser/buildBook";
import { nodeDriver } from "../tools/sqlite/nodeDriver";
import { expect, expectAccessible, openApp, openFileAsItIs, openFreshInstall, test, TODAY } from "./support";
import { backUp, chooseBackup } from "./support/backups";
import { fill, sheet, shown, tap } from "./support/steps";

async function trade(book: Book) {
  const contactId = await addContact(book, { name: "Zoë 😀" });
  const productId = await addProduct(book, { name: "Tea", salePrice: "1250" });
  await recordSale(book, { contactId, lines: [{ productId, qty: 4000 }], accountId: 1, paid: 20_00 });
}

/** A backup of another shop, which has two contacts. */
async function otherShopsBackup() {
  const book = { database: await openDatabase(nodeDriver()), today: "2026-03-01" };
  await fillSmallShop(book);
  await book.database.write((sql) => sql.run("UPDATE business SET name = 'Harbour Stores', language = 'de'"));
  const path = test.info().outputPath("other.json");
  await writeBackup(book, newBackupAt(path), quietJob);
  return readFileSync(path);
}

/** A copy of a database in which the first page of a table or index is zeros. */
async function damagedCopy(original: string, part: string) {
  const file = test.info().outputPath("damaged.db");
  copyFileSync(original, file);
  const driver = nodeDriver(file);
  await driver.script("PRAGMA journal_mode = DELETE");
  const [{ at, size }] = await driver.all(
    "SELECT pgoffset AS at, pgsize AS size FROM dbstat WHERE name = ?",
    [part],
  );
  await driver.close();
  writeFileSync(file, readFileSync(file).fill(0, at, at + size));
  return file;
}

async function expectShop(page: Page, name: string) {
  await expect(page.getByRole("tab", { name: "Today" })).toHaveAttribute("aria-selected", "true");
  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByText(name).filter({ visible: true }).last()).toBeVisible();
}

test("acceptance check 10: a backup restores every record and balance in a fresh profile", async ({
  page,
  browser,
  baseURL,
}) => {
  await openApp(page, { prepare: trade, route: "/backup" });
  await expect(page.getByText("Work since Mar 16, 2026 is not backed up.")).toBeVisible();
  const file = await backUp(page);
  await expect(page.getByText("Your last backup holds everything.")).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("switch", { name: /Protect backups/ }).click();
  await expect(page.getByText("A lost key cannot be recovered")).toBeVisible();
  const key = await page.getByTestId("backup-key").innerText();
  await tap(page, "I have written it down");
  await tap(page, "Protect my backups");
  await expect(page.getByRole("alert")).toContainText("That is not the key");
  await fill(page, { "Type the key from your paper": key });
  await tap(page, "Protect my backups");
  await expect(page.getByText("New backups open only with your key")).toBeVisible();
  const protectedFile = await backUp(page);
  expect(readFileSync(protectedFile, "latin1")).not.toContain("Corner Shop");

  const reinstalled = await browser.newPage({ baseURL });
  await openFreshInstall(reinstalled, TODAY);
  await tap(reinstalled, "Restore a backup");
  await chooseBackup(reinstalled, protectedFile);
  await fill(reinstalled, { "Backup key": "1".repeat(30) });
  await tap(reinstalled, "Open the backup");
  await expect(reinstalled.getByRole("alert")).toContainText("not this backup’s key");
  await expectAccessible(reinstalled);
  await fill(reinstalled, { "Backup key": key });
  await tap(reinstalled, "Open the backup");
  await expect(reinstalled.getByRole("group", { name: "Documents. In the backup: 1" })).toBeVisible();
  await tap(reinstalled, "Restore");
  await expect(reinstalled.getByRole("status")).toContainText("Backup restored");
  await expectShop(reinstalled, "Corner Shop");

  await reinstalled.goto("/backup");
  await reinstalled.getByRole("switch", { name: /Protect backups/, checked: true }).click();
  await expect(reinstalled.getByText("anyone who has the file")).toBeVisible();
  const [before, after] = [file, await backUp(reinstalled)].map(
    (path) => JSON.parse(readFileSync(path, "utf8")).tables,
  );
  expect({ ...after, business: null }).toEqual({ ...before, business: null });
  expect(after.contact_balances.rows).toEqual([[1, "sale", 30_00]]);
  await reinstalled.close();
});

test("a bad file is refused, a good one replaces the books, and that can be undone", async ({ page }) => {
  const good = await otherShopsBackup();
  await openApp(page, { prepare: trade, route: "/restore" });
  await chooseBackup(page, good.subarray(0, 2000));
  await expect(page.getByRole("alert")).toContainText("The end of the file is missing.");
  await chooseBackup(page, Buffer.from(good.toString().replace('[1,"sale",15000]', '[1,"sale",100]')));
  await expect(page.getByRole("alert")).toContainText("The totals in the file do not add up.");

  // Each of the three files takes its turn, within the browser's six.
  for (let round = 0; round < 3; round++) {
    await chooseBackup(page, good);
    await expect(
      page.getByRole("group", { name: "Contacts. In the backup: 2. On this phone: 1" }),
    ).toBeVisible();
    await expect(page.getByText("from a different business")).toBeVisible();
    if (round === 0) await expectAccessible(page);
    await tap(page, "Restore");
    await tap(page, "Replace my books");
    await expectShop(page, "Harbour Stores");

    await tap(page, /Back up and restore/);
    if (round === 0) await page.reload();
    await tap(page, /Go back to the replaced books/);
    await tap(page, "Go back");
    await expectShop(page, "Corner Shop");
    await tap(page, /Back up and restore/);
    await tap(page, /Restore a backup/);
  }
});

test("a second restore keeps the books whose sale is in no backup, and each question names it", async ({
  page,
}) => {
  const wrong = await otherShopsBackup();
  await openApp(page, { prepare: trade, route: "/restore" });
  for (const fate of ["The books in use now stay", "The books that you replaced earlier stay"]) {
    await chooseBackup(page, wrong);
    await expect(page.getByRole("switch", { name: /Switch to Deutsch/ })).not.toBeChecked();
    await tap(page, "Restore");
    await expect(sheet(page)).toContainText(fate);
    await expect(sheet(page)).toContainText(/Corner Shop has work since Mar 16, 2026 [^]* INV-2026-0001/);
    await tap(page, "Replace my books");
    await expectShop(page, "Harbour Stores");
    await tap(page, /Back up and restore/);
    await tap(page, /Restore a backup/);
  }
  await tap(page, "Back");
  await tap(page, /Go back to the replaced books/);
  await tap(page, "Go back");
  await expectShop(page, "Corner Shop");
});

test("Check my books finds a wrong total and repairs it", async ({ page }) => {
  await openApp(page, {
    route: "/check-books",
    async prepare(book) {
      await trade(book);
      await book.database.write((sql) => sql.run("UPDATE contact_balances SET balance = 1"));
    },
  });
  await tap(page, "Check now");
  await expect(page.getByText("1 difference")).toBeVisible();
  await expectAccessible(page);
  await tap(page, "Repair totals");
  await expect(page.getByText("Everything adds up")).toBeVisible();
});

test("books from a newer version are explained, and a backup restores over them", async ({ page }) => {
  await openApp(page, {
    prepare: ({ database }) => database.write((sql) => sql.script("PRAGMA user_version = 99")),
  });
  await expect(page.getByText("saved by a newer version")).toBeVisible();
  await tap(page, /Restore a backup/);
  await chooseBackup(page, await otherShopsBackup());
  await tap(page, "Restore");
  await expectShop(page, "Harbour Stores");
});

test("the first release's books open though an index is damaged, and pass the check", async ({ page }) => {
  await openFileAsItIs(page, await damagedCopy("tests/formats/version-1.db", "documents_by_date"));
  await expectShop(page, "Shop 79");
  await tap(page, /Back up and restore/);
  const [released, updated] = ["tests/formats/version-1.backup.json", await backUp(page)].map(
    (path) => JSON.parse(readFileSync(path, "utf8")).tables,
  );
  for (const table of ["document_lines", "stock_movements"])
    expect(updated[table].rows).toHaveLength(released[table].rows.length);
  await tap(page, "Back");
  await tap(page, /^Check my books/);
  await tap(page, "Check now");
  await expect(page.getByText("Everything adds up")).toBeVisible();
});

test("books that have lost a page are backed up and repaired, with what is missing named", async ({
  page,
}) => {
  await withBookFile({ today: TODAY, prepare: trade }, async (file) =>
    openFileAsItIs(page, await damagedCopy(file, "document_lines")),
  );
  await page.goto("/backup");
  await tap(page, "Back up now");
  await expect(page.getByText("Lines of documents")).toBeVisible();
  await expect(page.getByText("INV-2026-0001")).toBeVisible();
  await expectAccessible(page);

  await tap(page, "Repair my books");
  await tap(page, "Start");
  await tap(page, "Use the repaired books");
  await expect(page.getByTestId("sold")).toContainText("$50.00");
  await page.goto("/check-books");
  await tap(page, /INV-2026-0001/);
  await expect(shown(page, "Zoë 😀")).toBeVisible();
});

test("damaged books are never replaced unasked, and the browser is asked to keep its storage", async ({
  page,
}) => {
  await page.addInitScript(() => {
    StorageManager.prototype.persist = async () => (sessionStorage.asked = true);
  });
  const file = test.info().outputPath("damaged.db");
  writeFileSync(file, "damaged".repeat(999));
  await openFileAsItIs(page, file);
  await expect(page.getByText("damaged or missing")).toBeVisible();
  await page.reload();
  await expect(page.getByText("damaged or missing")).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate(() => sessionStorage.asked)).toBe("true");

  await tap(page, /Start with empty books/);
  await page.getByRole("dialog").getByRole("button", { name: "Start with empty books" }).click();
  await expect(page.getByRole("button", { name: "Get started" })).toBeVisible();
});
