import { execFileSync } from "node:child_process";
import type { Page } from "@playwright/test";
import type { FakeBilling } from "@/services/billing/fake";
import { expect, test as base } from ".";

const FOLDER = "dist/web-development";

/**
 * A `test` on the app as `FAKE_STORE=1 npm start` serves it, which it first exports. React and React Native check
 * styles, props and keys only in development, so it also fails on any error or warning that is logged.
 */
export const test = base.extend({
  webBuild: [
    async ({}, provide) => {
      const flags = ["--platform", "web", "--dev", "--no-minify", "--output-dir", FOLDER];
      execFileSync(process.execPath, ["tools/launch/expo.mjs", "export", ...flags], {
        env: { ...process.env, FAKE_STORE: "1" },
      });
      await provide(FOLDER);
    },
    { scope: "worker", timeout: 900_000 },
  ],
  page: async ({ page }, provide) => {
    const logged = new Map<string, string>();
    page.on("console", (message) => {
      if (/error|warning/.test(message.type())) logged.set(message.text(), page.url());
    });
    // The page listens for Metro, and reloads when it finds none.
    await page.routeWebSocket(/./, () => {});
    await provide(page);
    expect(logged, "errors and warnings").toEqual(new Map());
  },
});

/** Lasts until the page is reloaded. */
export function setStore(page: Page, state: Partial<Pick<FakeBilling, "outcome" | "owned">>): Promise<void> {
  return page.evaluate((changes) => void Object.assign(Reflect.get(globalThis, "fakeStore"), changes), state);
}
