import { expect, test } from "vitest";
import { updateBusiness } from "@/ledger/business/operations";
import { businessDetails } from "@/ledger/business/queries";
import { addContact } from "@/ledger/contacts/operations";
import { statementOf } from "@/ledger/debts/statement";
import { recordSale } from "@/ledger/documents/sale";
import { recordPayment } from "@/ledger/payments/operations";
import { translatorFor } from "@/shared/i18n/translator";
import { CASH, linesFor, newBook } from "../../../tests/support/book";
import { statementPage, statementText } from "./writing";

test("a statement reads the same as text and as a page, and a name stays as it was typed", async () => {
  const book = await newBook("2026-03-31");
  await updateBusiness(book, { paymentDetails: "IBAN DE02 1203" });
  const name = "O'Neil & <Sons> {{x}} $t(y)";
  const contactId = await addContact(book, {
    name,
    openingBalances: [{ side: "sale", amount: 5000, date: "2026-01-10" }],
  });
  await recordSale(book, { contactId, date: "2026-03-05", lines: linesFor(12_000) });
  await recordPayment(book, {
    contactId,
    date: "2026-03-20",
    amount: 2000,
    accountId: CASH,
    direction: "in",
  });
  const statement = await statementOf(book, {
    contactId,
    side: "sale",
    period: { from: "2026-03-01", to: "2026-03-31" },
  });
  const shop = (await businessDetails(book))!;
  const english = await translatorFor("en", "US");

  expect(statementText(english, shop, statement)).toBe(`Corner Shop
Statement: ${name}
Mar 1, 2026 – Mar 31, 2026

Opening balance: €50.00

Mar 5, 2026 · INV-2026-0001: €120.00
Mar 20, 2026 · Payment: -€20.00

Closing balance: €150.00

Aging on Mar 31, 2026
Not due: €0.00
0–30 days: €120.00
30–60 days: €0.00
60+ days: €30.00

Payment details
IBAN DE02 1203`);
  expect(statementPage(english, shop, statement).tables).toMatchObject([
    {
      rows: [
        ["Mar 1, 2026", "Opening balance", "", "", "50.00"],
        ["Mar 5, 2026", "INV-2026-0001", "120.00", "", "170.00"],
        ["Mar 20, 2026", "Payment", "", "20.00", "150.00"],
      ],
    },
    { rows: [["0.00", "120.00", "0.00", "30.00"]] },
  ]);
});
