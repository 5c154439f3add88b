import { addAccount } from "@/ledger/accounts/operations";
import { addContact } from "@/ledger/contacts/operations";
import { recordSale } from "@/ledger/documents/sale";
import { CASH, linesFor } from "../tests/support/book";
import { countTaps, expect, expectAccessible, openApp, openFreshInstall, test } from "./support";
import { button, field, figure, part, sheet, shown, tap } from "./support/steps";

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
  await page.goto("/accounts");
  await expect(page.getByRole("button", { name: /\$0\.00/ })).toHaveText([/^.Cash\$0\.00$/u]);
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
  await expect(page.getByTestId("overdue")).toContainText("Overdue: 2 bills$50.00€50.00");
  await expect(backUp).toContainText("8 days");
  await page.getByRole("radio", { name: "€50.00" }).click();
  await expect(page.getByRole("img", { name: /went from €0.00 to €50.00/ })).toBeVisible();
  await expectAccessible(page);

  for (const [card, route] of [
    [/Overdue/, "/collections"],
    [/Cash and bank/, "/accounts"],
    [/Back up your books/, "/backup"],
  ] as const) {
    await page.getByRole("button", { name: card }).click();
    await expect(page).toHaveURL(route);
    await page.goto("/");
  }
});

test("an expense takes three taps, and in the evening all accounts are closed in one pass", async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, {
    async prepare(book) {
      await addAccount(book, { name: "Bank", kind: "bank", openingBalance: 500_00 });
      await addContact(book, {
        name: "Mill",
        type: "supplier",
        openingBalances: [{ side: "purchase", amount: 70_00 }],
      });
      await addContact(book, { name: "Garage", type: "supplier" });
      await recordSale(book, { accountId: CASH, lines: linesFor(100_00) });
    },
  });
  await expect(button(page, /You owe suppliers/)).toContainText("$70.00");
  await expect(button(page, "New invoice")).toBeVisible();
  await expect(button(page, /Low stock|Stock entry|Close the day/)).toHaveCount(0);

  const taps = await countTaps(page, async () => {
    await tap(page, "Expense");
    await expect(field(page, "Amount")).toBeFocused();
    await page.keyboard.type("12");
    await page.getByRole("checkbox", { name: "Transport" }).click();
    await expect(page.getByText("VAT")).toHaveCount(0);
    await tap(page, "Save");
  });
  expect(taps).toBe(3);
  await expect(button(page, /Cash and bank/)).toContainText("$588.00");

  await tap(page, "Expense");
  await field(page, "Amount").fill("8");
  await tap(page, /^Contact/);
  await sheet(page).getByText("Garage").click();
  await tap(page, "Save");
  await expect(sheet(page)).toContainText("You owe Garage nothing");
  await tap(page, "An expense");

  await expect(button(page, /Cash and bank/)).toContainText("$580.00");
  await page.clock.fastForward("06:00:00");
  await tap(page, /^Close the day/);
  await field(page, "Counted").fill("75");
  await tap(page, "Bank: Same");
  await expectAccessible(page);
  await tap(page, "Close the day");
  await expect(shown(page, /Cash: \$5\.00 short\s+Bank: It agrees\./)).toBeVisible();
  await tap(page, "Done");
  await expect(button(page, /Cash and bank/)).toContainText("$575.00");
  await expect(button(page, /^Close the day/)).toHaveCount(0);

  await page.goto("/reports/earnings");
  await expect(figure(page, "Profit")).toContainText("$75.00");
});

test("a clock that jumped is noticed, and its sale is moved to today", async ({ page }) => {
  await openApp(page, {
    prepare: (book) =>
      recordSale({ ...book, today: "2031-07-01" }, { accountId: CASH, lines: linesFor(10_00) }),
  });
  await expect(shown(page, "You have records dated up to Jul 1, 2031")).toBeVisible();
  await tap(page, "Correct the dates");
  await expect(shown(page, "Real date of the records of Jul 1, 2031")).toBeVisible();
  await tap(page, "Move the records");
  await tap(sheet(page), "Move the records");
  await expect(part(page, "sold")).toContainText("$10.00");
  await expect(button(page, "Correct the dates")).toHaveCount(0);
});
