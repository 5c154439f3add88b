import type { Page } from "@playwright/test";
import { everyRoute } from "../tests/support/routes";
import { tradeALittle } from "../tests/support/shops";
import { expect, openApp, test } from "./support";
import { visit } from "./support/layout";
import { expectHealthy, wander } from "./support/wander";

// A longer walk: WALK_SEEDS=2,3,4 WALK_STEPS=1000 npx playwright test e2e/walk.spec.ts
const SEEDS = (process.env.WALK_SEEDS ?? "1").split(",").map(Number);
const STEPS = Number(process.env.WALK_STEPS ?? 80);

async function expectSoundBooks(page: Page) {
  await page.goto("/check-books");
  await page.getByRole("button", { name: "Check now" }).click();
  await expect(page.getByText("Everything adds up")).toBeVisible();
}

for (const seed of SEEDS) {
  test(`a random walk meets no crash or dead end, and leaves sound books (seed ${seed})`, async ({
    page,
  }) => {
    test.setTimeout(90_000 + STEPS * 2_000);
    await openApp(page, { prepare: tradeALittle });
    await wander(page, seed, STEPS);
    await expectSoundBooks(page);
  });
}

const PARAMETERS = (
  "accountId all barcode bucket category contactId correct direction side entryId filter from productId " +
  "reason refund side status text to type warehouseId work"
).split(" ");

test("a link with a missing or senseless id or parameter leads to a working screen", async ({ page }) => {
  test.slow();
  await openApp(page, { prepare: tradeALittle });
  const nonsense = PARAMETERS.map((name) => `${name}=x'y`).join("&");
  const missing = everyRoute(999).filter((route) => route.includes("999"));

  for (const link of [...missing, ...everyRoute("x'y").map((route) => `${route}?${nonsense}`)]) {
    await visit(page, link);
    await expectHealthy(page, link);
  }
});

test("the book stays open when the app is mounted again while it is being closed", async ({ page }) => {
  await openApp(page, { prepare: tradeALittle });
  // An address that the router has no record of, as after a reload and Back, mounts the whole app anew.
  await page.evaluate(async () => {
    for (let pause = 0; pause < 200; pause += 10) {
      history.pushState(null, "", pause % 20 ? "/contacts" : "/accounts");
      dispatchEvent(new PopStateEvent("popstate"));
      await new Promise((later) => setTimeout(later, pause));
    }
  });
  await expect(page.getByRole("button", { name: /Ann Lee/ })).toBeVisible();
});

test("a double tap opens a sheet and leaves it open", async ({ page }) => {
  await openApp(page, { prepare: tradeALittle, route: "/contacts/1" });
  await page.getByRole("button", { name: "More actions" }).first().dblclick({ delay: 20 });
  await expect(page.getByRole("dialog")).toBeVisible();
});
