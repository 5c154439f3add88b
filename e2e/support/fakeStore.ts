import type { Page } from "@playwright/test";
import type { FakeBilling } from "@/services/billing/fake";
import { testOnBuild } from "./otherBuild";

/** Runs a file's tests on a build with the in-memory store. After `build:web`, Metro's cache makes it quick. */
export const test = testOnBuild("dist/web-fake-store", { env: { FAKE_STORE: "1" } });

/** Lasts until the page is reloaded. */
export function setStore(page: Page, state: Partial<Pick<FakeBilling, "outcome" | "owned">>): Promise<void> {
  return page.evaluate((changes) => void Object.assign(Reflect.get(globalThis, "fakeStore"), changes), state);
}
