import { addContact } from "@/ledger/contacts/operations";
import { expect, expectAccessible, openApp, test } from "./support";

test("Upgrade shows what is used, and a build with no store sells nothing", async ({ page }) => {
  await openApp(page, {
    route: "/upgrade?reason=contacts",
    prepare: async (book) => {
      for (let n = 1; n <= 15; n++) await addContact(book, { name: `Customer ${n}` });
    },
  });
  await expect(page.getByText("There is no room for more contacts on the free plan.")).toBeVisible();
  await expect(page.getByText("15 of 15")).toBeVisible();
  await expect(page.getByText("0 of 15")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("Store unavailable, try later.");
  await expect(page.getByRole("button", { name: /Get Pro/ })).toHaveCount(0);

  await page.getByRole("button", { name: /Restore purchase/ }).click();
  await expect(page.getByRole("button", { name: /Restore purchase/ })).toContainText("Store unavailable");
  await expectAccessible(page);
});
