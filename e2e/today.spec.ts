import { addContact } from "@/ledger/contacts/operations";
import { recordSale } from "@/ledger/documents/sale";
import { expect, expectAccessible, openApp, openFreshInstall, test } from "./support";

test("acceptance check 1: after onboarding Today shows its prompts, with one warehouse and one cash account", async ({
  page,
}) => {
  await openFreshInstall(page);
  await page.getByRole("button", { name: "Get started" }).click();
  await page.getByLabel("Business name").fill("Corner Shop");
  await page.getByRole("button", { name: "Open my books" }).click();
  for (const prompt of [
    "Add your first customer",
    "Add your first product",
    "Add a customer to take orders",
    "Add someone who owes you",
  ])
    await expect(page.getByRole("button", { name: prompt })).toBeVisible();
  await expectAccessible(page);

  await page.goto("/warehouses");
  await expect(page.getByRole("button", { name: /^Main/ })).toHaveCount(1);
  await page.goto("/sale");
  await page.getByRole("button", { name: "Account: Cash" }).click();
  await expect(page.getByRole("dialog").getByRole("radio")).toHaveText([/Cash\$0.00/]);
  // A second warehouse would bring its picker.
  await expect(page.getByText("Main")).toHaveCount(0);
});

test("midnight moves Today on: takings restart, a debt turns overdue and a backup is asked for", async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, {
    prepare: async (book) => {
      const contactId = await addContact({ ...book, today: "2026-03-09" }, { name: "Ann Lee" });
      const euros = await addContact(book, { name: "Bea", currency: "EUR" });
      for (const id of [contactId, euros])
        await recordSale(book, {
          contactId: id,
          lines: [{ description: "Work", qty: 1000, unitPrice: "5000" }],
        });
    },
  });
  const backUp = page.getByRole("button", { name: /Back up your books/ });
  await expect(page.getByTestId("sold")).toHaveText("1 sale today$50.00");
  await expect(page.getByTestId("other-takings")).toContainText("Sold today€50.00");
  await expect(page.getByTestId("overdue")).toContainText("Nobody is late");
  await expect(backUp).toHaveCount(0);

  await page.clock.fastForward("12:01:00");
  await expect(page.getByTestId("sold")).toHaveText("Sold today$0.00");
  await expect(page.getByTestId("overdue")).toContainText("Overdue: 2 debts$50.00€50.00");
  await expect(backUp).toContainText("8 days");
  await page.getByRole("radio", { name: "€50.00" }).click();
  await expect(page.getByRole("img", { name: /went from €0.00 to €50.00/ })).toBeVisible();
  await expectAccessible(page);

  for (const [card, route] of [
    [/Overdue/, "/collections"],
    [/Pending orders/, "/documents?status=pending"],
    [/Back up your books/, "/backup"],
  ] as const) {
    await page.getByRole("button", { name: card }).click();
    await expect(page).toHaveURL(route);
    await page.goto("/");
  }
});
