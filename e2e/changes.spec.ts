import { addAccount } from "@/ledger/accounts/operations";
import { addContact } from "@/ledger/contacts/operations";
import { returnWithoutInvoice } from "@/ledger/documents/returns";
import { recordSale } from "@/ledger/documents/sale";
import { recordPayment } from "@/ledger/payments/operations";
import { addProduct } from "@/ledger/products/operations";
import { CASH, linesFor } from "../tests/support/book";
import { expect, openApp, setToday, test } from "./support";
import { button, field, fill, pick, shown, tap } from "./support/steps";

test("an amount keeps its figures in another currency, and a purchase price does not", async ({ page }) => {
  await openApp(page, {
    route: "/accounts/entry?correct=1",
    prepare: async (book) => {
      await addAccount(book, { name: "Yen till", kind: "cash", currency: "JPY" });
      await recordPayment(book, { accountId: CASH, direction: "in", amount: 50_00 });
      await addContact(book, { name: "Kuwait Mills", type: "supplier", currency: "KWD" });
      await addProduct(book, { name: "Rice", purchasePrice: "200" });
    },
  });
  await tap(page, /^Account/);
  await pick(page, /Yen till/);
  await expect(field(page, "Amount")).toHaveValue("50");
  await tap(page, "Save");
  await expect(shown(page, /¥50$/)).toBeVisible();

  await page.goto("/stock/entry?productId=1");
  await tap(page, "Done");
  await tap(page, /^Supplier/);
  await tap(page, /Kuwait Mills/);
  await tap(page, /^Quantity of Rice/);
  await expect(field(page, "Unit cost")).toHaveValue("");
  await field(page, "Unit cost").fill("0.75");
  await tap(page, "Done");
  for (const billing of ["Owed", "None"]) {
    await page.getByRole("radio", { name: billing }).click();
    await expect(page.getByTestId("line")).toContainText(/KWD\s0\.750/);
  }
});

test("over midnight a form keeps what was typed, and an untouched one takes the new date", async ({
  page,
}) => {
  await openApp(page, { route: "/contacts/1/opening", prepare: (book) => addContact(book, { name: "Ann" }) });
  await fill(page, { "Already owes you": "70" });
  await setToday(page, "2026-03-17");
  await expect(page.getByLabel("Owed since", { exact: true })).toHaveAttribute("max", "2026-03-17");
  await tap(page, "Save");
  await expect(page.getByRole("status")).toContainText("Saved");

  await page.goto("/collect?contactId=1");
  await expect(field(page, "Amount")).toHaveValue("70.00");
  await setToday(page, "2026-03-18");
  await expect(page.getByLabel("Date", { exact: true })).toHaveValue("2026-03-18");
});

test("with the clock set back, a later month's row opens its invoices and returns", async ({ page }) => {
  await openApp(page, {
    route: "/reports/monthly",
    prepare: async (book) => {
      const later = { ...book, today: "2026-04-02" };
      await recordSale(later, { accountId: CASH, lines: linesFor(30_00) });
      await returnWithoutInvoice(later, { side: "sale", refundAccountId: CASH, lines: linesFor(5_00) });
    },
  });
  await tap(page, /^Sales.*\$25\.00/);
  await expect(button(page, /INV-2026-0001/)).toBeVisible();
  await expect(button(page, /CRN-2026-0001/)).toBeVisible();
});
