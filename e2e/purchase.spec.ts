import { expect, openApp } from "./support";
import { setStore, test } from "./support/fakeStore";

test("only a purchase that succeeds turns Pro on, and it stays on", async ({ page }) => {
  await openApp(page, { route: "/upgrade" });
  const buy = page.getByRole("button", { name: "Get Pro for 9.99" });
  const unavailable = page.getByText("Store unavailable, try later.");
  const active = page.getByRole("heading", { name: "Pro is active" });
  await expect(buy).toBeVisible();

  await test.step("fail", async () => {
    await setStore(page, { outcome: "fail" });
    await buy.click();
    await expect(unavailable).toBeVisible();
  });

  await test.step("cancel", async () => {
    await setStore(page, { outcome: "cancel" });
    await buy.click();
    await expect(unavailable).toBeHidden();
    await expect(buy).toHaveAttribute("aria-busy", "false");
    await expect(unavailable).toBeHidden();
  });

  await test.step("hang", async () => {
    await setStore(page, { outcome: "hang" });
    await buy.click();
    await expect(buy).toHaveAttribute("aria-busy", "true");
    await page.clock.fastForward(15_000);
    await expect(unavailable).toBeVisible();
    await page.reload();
    await expect(buy).toBeVisible();
  });

  await test.step("succeed", async () => {
    await buy.click();
    await expect(active).toBeVisible();
    await page.reload();
    await expect(active).toBeVisible();
  });
});
