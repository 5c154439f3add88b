import { copyFileSync, readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { addProduct } from "@/ledger/products/operations";
import { placeBook } from "../tools/browser/placeBook";
import { BLANK_PAGE } from "../tools/browser/server";
import { nodeDriver } from "../tools/sqlite/nodeDriver";
import { expect, openApp, test } from "./support";
import { chooseBackup } from "./support/backups";
import { shown, tap } from "./support/steps";

/** Takes effect when the app next starts, since a browser grants an open file room in advance. */
async function leaveRoom(page: Page, bytes: number) {
  await page.goto(BLANK_PAGE);
  const origin = new URL(page.url()).origin;
  const browser = await page.context().newCDPSession(page);
  const { usage } = await browser.send("Storage.getUsageAndQuota", { origin });
  const allow = (room: number) =>
    browser.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: usage + room });
  await allow(bytes);
  return () => allow(1e9);
}

test("on full storage the books open, a sale and a restore say why they fail, and work once there is room", async ({
  page,
}) => {
  await openApp(page, { prepare: (book) => addProduct(book, { name: "Tea", salePrice: 2_50 }) });
  const makeRoom = await leaveRoom(page, 0);

  await page.goto("/restore");
  await chooseBackup(page, readFileSync("tests/formats/version-2.backup.json"));
  await expect(page.getByRole("alert")).toContainText("storage is too full");

  await page.goto("/sale");
  await tap(page, /Tea/);
  await tap(page, /^Save sale/);
  await expect(shown(page, /storage is full, so that was not saved/)).toBeVisible();
  await makeRoom();
  await tap(page, /^Save sale/);
  await expect(page.getByTestId("sold")).toContainText("$2.50");

  await page.goto("/check-books");
  await tap(page, "Check now");
  await expect(page.getByText("Everything adds up")).toBeVisible();
});

test("on full storage an update of old books says so, offers no empty books, and works once there is room", async ({
  page,
  webServer,
}) => {
  const file = test.info().outputPath("version-2.db");
  copyFileSync("tests/formats/version-2.db", file);
  const driver = nodeDriver(file);
  await driver.script("PRAGMA journal_mode = DELETE");
  await driver.close();
  await placeBook(page, webServer, file);
  const makeRoom = await leaveRoom(page, 60_000);

  await page.goto("/");
  await expect(page.getByText("storage is full")).toBeVisible();
  await expect(page.getByText("Start with empty books")).toBeHidden();
  await makeRoom();
  await tap(page, "Try again");
  await expect(page.getByRole("button", { name: "Quick sale" })).toBeVisible();
});
