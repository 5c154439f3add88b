import { expect, expectAccessible, openApp, openFreshInstall, test } from "./support";

test("the five tabs open, and a dead link leads back to Today", async ({ page }) => {
  await openApp(page, { route: "/no-such-screen" });
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("tab", { name: "Today" })).toHaveAttribute("aria-selected", "true");

  for (const name of ["Contacts", "Products", "Documents", "More"]) {
    await page.getByRole("tab", { name }).click();
    await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
  }
  await expect(page.getByRole("button", { name: /Back up and restore/ })).toContainText("No backup yet");
  await expectAccessible(page);
});

test("no screen opens before onboarding", async ({ page }) => {
  await openFreshInstall(page);
  await page.goto("/more");
  await expect(page).toHaveURL("/onboarding");
});

test("a second tab is told that the books are open elsewhere, and opens them once they are free", async ({
  page,
  context,
}) => {
  await openApp(page, { route: "/more" });
  const second = await context.newPage();
  await second.goto("/more");
  await expect(second.getByText("They are open in another tab.")).toBeVisible();

  await page.close();
  await second.getByRole("button", { name: "Try again" }).click();
  await expect(second.getByText("Corner Shop")).toBeVisible();
});
