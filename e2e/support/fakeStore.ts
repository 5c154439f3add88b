import { execFileSync } from "node:child_process";
import type { Page } from "@playwright/test";
import type { FakeBilling } from "@/services/billing/fake";
import { test as base } from ".";

const FOLDER = "dist/web-fake-store";

/** Runs a file's tests on a build with the in-memory store. After `build:web`, Metro's cache makes it quick. */
export const test = base.extend({
  webBuild: [
    async ({}, provide) => {
      execFileSync(
        process.execPath,
        ["tools/launch/expo.mjs", "export", "--platform", "web", "--output-dir", FOLDER],
        {
          env: { ...process.env, FAKE_STORE: "1" },
        },
      );
      await provide(FOLDER);
    },
    { scope: "worker", timeout: 300_000 },
  ],
});

/** Lasts until the page is reloaded. */
export function setStore(page: Page, state: Partial<Pick<FakeBilling, "outcome" | "owned">>): Promise<void> {
  return page.evaluate((changes) => void Object.assign(Reflect.get(globalThis, "fakeStore"), changes), state);
}
