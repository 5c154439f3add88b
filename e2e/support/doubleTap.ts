import { expect, type Locator, type Page } from "@playwright/test";
import BetterSqlite from "better-sqlite3";
import { readBook } from "../../tools/browser/placeBook";

const BETWEEN_TAPS_MS = 200;
/** Time in which the tap before is forgotten. */
const BREATHER_MS = 1000;

/** Lets `untilSaved` see the database's worker, from the page's next load on. */
export async function watchDatabase(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const calls = (globalThis.databaseCalls = { asked: 0, answered: 0 });
    globalThis.Worker = class extends Worker {
      constructor(...parts) {
        super(...parts);
        this.addEventListener("message", () => calls.answered++);
      }
      postMessage(...parts) {
        calls.asked++;
        super.postMessage(...parts);
      }
    };
  });
}

async function untilSaved(page: Page): Promise<void> {
  for (let before = -1; ;) {
    const { asked, answered } = await page.evaluate(() => globalThis.databaseCalls);
    if (answered >= asked && asked === before) return;
    before = asked;
    await page.waitForTimeout(10);
  }
}

/** Every row of the books. Unsaved work, such as the cart, is left out. */
export async function booksOf(page: Page) {
  await untilSaved(page);
  const book = new BetterSqlite(await readBook(page));
  const tables = book.prepare(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'unfinished_work'",
  );
  const rows = tables
    .pluck()
    .all()
    .map((table) => [table, book.prepare(`SELECT * FROM ${table}`).all()]);
  book.close();
  return Object.fromEntries(rows);
}

/**
 * Taps one spot twice, and gives what `between` gave when the first tap had done all its work.
 * The page's clock is held, so that the taps are 200 ms apart however busy the machine is.
 */
export async function doubleTap<Seen>(
  page: Page,
  control: Locator,
  { between, timeout }: { between?: () => Promise<Seen>; timeout?: number } = {},
) {
  await control.waitFor({ timeout });
  // On a busy machine that time may have passed before the clock is told.
  await expect(async () =>
    page.clock.pauseAt((await page.evaluate(() => Date.now())) + BREATHER_MS),
  ).toPass();
  try {
    const { x, y } = await control.evaluate(
      (element) => {
        element.scrollIntoView({ block: "nearest", inline: "nearest" });
        const { left, top, width, height } = element.getBoundingClientRect();
        // Off centre, where a sheet's button has the screen's main one beneath it.
        return { x: left + width * 0.8, y: top + height / 2 };
      },
      undefined,
      { timeout },
    );
    await page.mouse.click(x, y);
    for (let half = 0; half < 2; half++) {
      await untilSaved(page);
      await page.clock.runFor(BETWEEN_TAPS_MS / 2);
    }
    const seen = await between?.();
    await page.mouse.click(x, y);
    return seen;
  } finally {
    await page.clock.resume();
  }
}
