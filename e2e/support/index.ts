import AxeBuilder from "@axe-core/playwright";
import { test as base, expect, type Page } from "@playwright/test";
import { MISSING_STRING } from "../../tests/support/missingStrings";
import { withBookFile, type BookRecipe } from "../../tools/browser/buildBook";
import { setToday } from "../../tools/browser/clock";
import { placeBook } from "../../tools/browser/placeBook";
import { screenIsReady } from "../../tools/browser/ready";
import { serveWebBuild, WEB_BUILD, type WebServer } from "../../tools/browser/server";

export { expect, setToday };

/** The day on which a test runs unless it names another. */
export const TODAY = "2026-03-16";

let server: WebServer;

export const test = base.extend<{ watchful: void }, { webBuild: string; webServer: WebServer }>({
  webBuild: [WEB_BUILD, { scope: "worker" }],
  webServer: [
    async ({ webBuild }, provide, { parallelIndex }) => {
      server = await serveWebBuild(
        process.env.E2E_PORT ? Number(process.env.E2E_PORT) + parallelIndex : 0,
        webBuild,
      );
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ webServer }, provide) => provide(webServer.url),

  // Each test gets a real profile on disk, because an incognito one's storage is many times slower.
  context: async ({ playwright, launchOptions }, provide) => {
    const context = await playwright.chromium.launchPersistentContext("", launchOptions);
    await provide(context);
    await context.close();
  },

  // Every test runs offline, and fails on a request that leaves localhost, an uncaught error or a missing string.
  watchful: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      await context.addInitScript(() =>
        Object.defineProperty(Navigator.prototype, "onLine", { get: () => false }),
      );
      await context.route(
        (url) => /^https?:$/.test(url.protocol) && url.hostname !== "localhost",
        (route) => {
          faults.push(`Request to ${route.request().url()}`);
          return route.abort();
        },
      );
      context.on("weberror", (failure) => faults.push(failure.error().stack ?? failure.error().message));
      context.on("console", (message) => MISSING_STRING.test(message.text()) && faults.push(message.text()));
      await provide();
      expect(faults, "requests that left localhost, uncaught errors and missing strings").toEqual([]);
    },
    { auto: true },
  ],
});

interface Opening<Prepared> extends Partial<BookRecipe<Prepared>> {
  /** Where the app opens. A function is given what `prepare` gave. */
  route?: string | ((prepared: Prepared) => string);
}

/** Starts the app past onboarding, on a book that was built in Node. Gives what `prepare` gave. */
export async function openApp<Prepared>(page: Page, opening: Opening<Prepared> = {}): Promise<Prepared> {
  const { today = TODAY, route = "/" } = opening;
  const prepared = await withBookFile({ ...opening, today }, (file) => placeBook(page, server, file));
  await start(page, today, typeof route === "string" ? route : route(prepared));
  return prepared;
}

/** Starts the app as on its first launch. */
export function openFreshInstall(page: Page, today = TODAY): Promise<void> {
  return start(page, today, "/");
}

/** Starts the app on a file that is placed as it is, whatever it holds. */
export async function openFileAsItIs(page: Page, file: string): Promise<void> {
  await placeBook(page, server, file);
  await start(page, TODAY, "/");
}

async function start(page: Page, today: string, route: string): Promise<void> {
  await setToday(page, today);
  await page.goto(route);
  await screenIsReady(page);
}

/** Counts every press that the page receives while `steps` runs. */
export async function countTaps(page: Page, steps: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    window.addEventListener("pointerdown", () => counted.taps++, true);
    return counted;
  });
  await steps();
  return counter.evaluate(({ taps }) => taps);
}

/** Fails on a serious or critical finding of axe on the screen as it is. */
export async function expectAccessible(page: Page): Promise<void> {
  // Legacy mode spares a second page for each check, and the app has no frames of other origins.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  const { violations } = await axe.analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
