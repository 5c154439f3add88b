import { chromium, type BrowserContextOptions, type Page } from "@playwright/test";
import { serveWebBuild, type WebServer } from "../browser/server";
import { findChromium } from "../chromium";

/** For lists and charts, which measure themselves before they draw. */
const SETTLE_MS = 500;

/** Serves the web build to one page for as long as `work` runs. */
export async function withAppPage(
  options: BrowserContextOptions,
  work: (page: Page, server: WebServer) => Promise<void>,
): Promise<void> {
  const server = await serveWebBuild();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      baseURL: server.url,
      timezoneId: "UTC",
      locale: "en-US",
      ...options,
    });
    page.on("pageerror", (error) => console.error(error));
    await work(page, server);
  } finally {
    await browser.close();
    await server.close();
  }
}

export async function photograph(page: Page, path: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path });
  console.log(path);
}
