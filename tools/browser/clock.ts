import type { Page } from "@playwright/test";
import type { IsoDate } from "@/ledger/dates/calendar";

/** Moves the page's clock to noon UTC of a day, as if the app came back to the foreground then. It keeps running. */
export async function setToday(page: Page, today: IsoDate): Promise<void> {
  await page.clock.setSystemTime(`${today}T12:00:00Z`);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}
