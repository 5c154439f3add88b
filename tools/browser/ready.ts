import type { Page } from "@playwright/test";

/** Waits until the book is open and a screen is drawn, with its icons and without a spinner. */
export async function screenIsReady(page: Page): Promise<void> {
  await page.getByRole("heading").first().waitFor({ timeout: 30_000 });
  await page
    .getByRole("progressbar", { name: "Loading" })
    .first()
    .waitFor({ state: "hidden", timeout: 30_000 });
  await page.evaluate(() => document.fonts.ready);
}
