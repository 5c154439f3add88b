import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { addProduct } from "@/ledger/products/operations";
import { BLANK_PAGE } from "../tools/browser/server";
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
