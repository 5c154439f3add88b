import type { Page } from "@playwright/test";
import type { Book } from "@/ledger/book";
import { addContact } from "@/ledger/contacts/operations";
import { recordSale } from "@/ledger/documents/sale";
import { linesFor } from "../tests/support/book";
import { countTaps, expect, expectAccessible, openApp, setToday, test } from "./support";
import { button, field, figure, part, pick, sheet, shown, tap } from "./support/steps";

const balance = (page: Page) => part(page, "balance");
const showPart = (page: Page, name: string | RegExp) => page.getByRole("radio", { name }).click();

/** Ann has two open invoices of 100, from 1 February and 1 March. */
async function annOwes(book: Book) {
  const contactId = await addContact(book, { name: "Ann Lee", phone: "202 555 0143" });
  for (const date of ["2026-02-01", "2026-03-01"])
    await recordSale(book, { contactId, date, lines: linesFor(10_000) });
  return contactId;
}

test("acceptance check 4: an invoice due 45 days ago is in 30–60, and Today counts it", async ({ page }) => {
  await openApp(page, {
    today: "2026-01-30",
    prepare: async (book) =>
      recordSale(book, { contactId: await addContact(book, { name: "Ann Lee" }), lines: linesFor(10_000) }),
  });
  await expect(page.getByTestId("overdue")).toContainText("Nobody is late");
  await setToday(page, "2026-03-16");
  await expect(page.getByTestId("overdue")).toContainText("1 bill");
  await expect(page.getByTestId("overdue")).toContainText("$100.00");

  await page.getByTestId("overdue").click();
  await page.getByRole("radio", { name: "0–30 days $0.00" }).click();
  await expect(page.getByText("Nobody in this group")).toBeVisible();
  await page.getByRole("radio", { name: "30–60 days $100.00" }).click();
  await expect(button(page, "Ann Lee $100.00 45 days late")).toBeVisible();
  await expectAccessible(page);
  await tap(page, "Remind this group");
  await expect(page).toHaveURL(/\/chase\?bucket=upTo60/);
});

test("collecting a debt in full takes 3 taps from Today", async ({ page }) => {
  await openApp(page, { prepare: annOwes });
  const taps = await countTaps(page, async () => {
    await tap(page, "Collect payment");
    await tap(page, /Ann Lee/);
    await tap(page, "Collect $200.00");
  });
  expect(taps).toBe(3);
  await expect(page.getByRole("status")).toContainText("Collected $200.00 from Ann Lee");
  await expect(page.getByTestId("overdue")).toContainText("Nobody is late");
});

test("acceptance check 5: 150 pays the oldest invoice and leaves 50; it can be corrected and voided", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApp(page, { prepare: annOwes, route: (id) => `/contacts/${id}` });
  await expect(balance(page)).toContainText("$200.00");
  await expectAccessible(page);
  await tap(page, "Collect");
  const [first, second] = [1, 2].map((n) => page.getByRole("checkbox", { name: `INV-2026-000${n}` }));

  await first!.click();
  await expect(field(page, "Amount")).toHaveValue("100.00");
  await tap(page, "Full amount");
  await expect(first!).toBeChecked();
  await field(page, "Amount").fill("150");
  await expect(first!).toContainText("Paid in full");
  await expect(second!).toContainText("$50.00 left");
  await expectAccessible(page);
  await button(page, "Collect $150.00").dblclick();

  await expect(balance(page)).toContainText("$50.00");
  await showPart(page, "Unpaid bills (1)");
  await expect(button(page, /^INV-2026-0002.*\$50\.00 of \$100\.00/)).toBeVisible();
  await expect(button(page, /^INV-2026-0001/)).toHaveCount(0);

  await tap(page, "Receipt");
  await tap(page, /^INV-2026-0001/);
  await expect(part(page, "overview")).toContainText("Total$100.00Paid");
  await tap(page, "Back");
  await tap(page, /^INV-2026-0002/);
  await expect(part(page, "overview")).toContainText("Still due$50.00Part paid");
  await tap(page, "Back");
  await tap(page, "Share as text");
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain("INV-2026-0001: $100.00\nINV-2026-0002: $50.00");

  await tap(page, "Correct");
  await first!.click();
  await field(page, "Amount").fill("120");
  await expect(first!).toContainText("$80.00 left");
  await tap(page, "Save correction");
  await expect(button(page, /INV-2026-0001.*\$80\.00 left.*\$20\.00/)).toBeVisible();

  await tap(page, "Void");
  await expect(page.getByRole("dialog")).toContainText("The balance of Ann Lee becomes $200.00.");
  await tap(sheet(page), "Void");
  await expect(page.getByText("Voided: this no longer counts.")).toBeVisible();
  await tap(page, "Back");
  await expect(balance(page)).toContainText("$200.00");
});

test("acceptance check 6: with 15 contacts on the free plan, Add opens Upgrade", async ({ page }) => {
  await openApp(page, {
    route: "/contacts",
    prepare: async (book) => {
      for (let n = 1; n <= 13; n++) await addContact(book, { name: `Customer ${n}` });
    },
  });
  await tap(page, "Add customer");
  await field(page, "Name").fill("Ann Lee");
  await field(page, "Already owes you").fill("40,50");
  await tap(page, /^Currency:/);
  await sheet(page).getByRole("searchbox").fill("EUR");
  await pick(page, /EUR/);
  await tap(page, "Save and add another");
  await expect(button(page, /^Currency:.*USD/)).toBeVisible();
  await expect(field(page, "Name")).toHaveValue("");
  await expect(field(page, "Name")).toBeFocused();
  await expect(field(page, "Already owes you")).toHaveValue("");
  await field(page, "Name").fill("lee ann");
  await expect(page.getByText("Ann Lee is already in your contacts.")).toBeVisible();
  await expectAccessible(page);
  await field(page, "Name").fill("Bob");
  await tap(page, "Save");
  await expect(button(page, /Ann Lee.*€40\.50/)).toBeVisible();
  await expectAccessible(page);

  await tap(page, "Add customer");
  await expect(page).toHaveURL(/\/upgrade/);
  await expect(page.getByRole("heading", { name: "Upgrade to Pro" })).toBeVisible();
  await expect(field(page, "Name")).toHaveCount(0);
  await expect(shown(page, "15 of 15")).toBeVisible();
});

test("a write-off and an opening balance can be voided, and a contact with history only archived", async ({
  page,
}) => {
  await openApp(page, {
    prepare: (book) =>
      addContact(book, {
        name: "Ann Lee",
        openingBalances: [{ side: "sale", amount: 7000, date: "2026-01-05" }],
      }),
    route: (id) => `/contacts/${id}`,
  });
  async function choose(action: string, warning: string) {
    await tap(sheet(page), action);
    await expect(sheet(page)).toContainText(warning);
    await tap(sheet(page), action);
  }

  await tap(page, /^Earlier debt/);
  await choose("Write off", "the balance falls by $70.00");
  await expect(balance(page)).toContainText("Nothing owed");
  await tap(page, /^Write-off/);
  await choose("Void", "$70.00 will be owed again");
  await expect(balance(page)).toContainText("$70.00");
  await tap(page, /^Earlier debt/);
  await choose("Void", "will no longer count");
  await expect(balance(page)).toContainText("Nothing owed");

  await tap(page, "More actions");
  await tap(sheet(page), "Delete");
  await expect(sheet(page)).toContainText("cannot be deleted");
  await tap(sheet(page), "Archive");
  await expect(page.getByText(/^Archived: left out/)).toBeVisible();
});

test("a supplier is overpaid, refunds the credit, and the statement shows both", async ({ page }) => {
  await openApp(page, {
    prepare: (book) =>
      addContact(book, {
        name: "Mill & Co",
        type: "both",
        openingBalances: [{ side: "purchase", amount: 30_000, date: "2026-02-20" }],
      }),
    route: "/collections",
  });
  await expect(page.getByText("Nobody owes you anything")).toBeVisible();
  await page.getByRole("radio", { name: "You owe" }).click();
  await tap(page, /^Mill & Co/);
  await tap(page, "Pay");
  await field(page, "Amount").fill("320");
  await expect(figure(page, "Kept as credit")).toContainText("$20.00");
  await tap(page, "Pay $320.00");
  await tap(page, "Save anyway");
  await expect(balance(page)).toContainText("Owes you$0.00You owe-$20.00");

  await tap(page, "Refund credit");
  await tap(page, "Refund $20.00");
  await expect(balance(page)).toContainText("You owe$0.00");
  await tap(page, "Statement");
  await expect(button(page, /^Payment.*-\$320\.00 -\$20\.00/)).toBeVisible();
  await expect(button(page, /^Refund.*\$20\.00 \$0\.00/)).toBeVisible();
  await expectAccessible(page);
});
