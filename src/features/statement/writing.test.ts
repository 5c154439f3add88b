import { expect, test } from "vitest";
import { updateBusiness } from "@/ledger/business/operations";
import { businessDetails } from "@/ledger/business/queries";
import { addContact } from "@/ledger/contacts/operations";
import { statementOf } from "@/ledger/debts/statement";
import { createDocument } from "@/ledger/documents/operations";
import { recordSale } from "@/ledger/documents/sale";
import { recordPayment } from "@/ledger/payments/operations";
import { paymentPicture } from "@/shared/business/paymentCode/writing";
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

How late, on Mar 31, 2026
Not due: €0.00
0–30 days: €120.00
30–60 days: €0.00
60+ days: €30.00

Payment details
IBAN DE02 1203`);
  expect((await statementPage(english, shop, statement)).tables).toMatchObject([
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

const allOf = (book, contactId, side) => statementOf(book, { contactId, side, period: null });

test("a supplier's statement says who owes whom, and a debt from the paper book has its own name", async () => {
  const book = await newBook("2026-03-31");
  const openingBalances = [{ side: "purchase", amount: 300_00, date: "2026-03-01" }];
  const contactId = await addContact(book, { name: "Mill & Co", type: "supplier", openingBalances });
  const shop = {
    ...(await businessDetails(book)),
    preferences: { payee: { scheme: "other", id: "https://pay.example" } },
  };
  const english = await translatorFor("en", "US");
  const text = statementText(english, shop, await allOf(book, contactId, "purchase"));
  expect(text).toContain(
    "Corner Shop owes Mill & Co €300.00.\n\nOpening balance: €0.00\n\nMar 1, 2026 · Earlier debt: €300.00",
  );
  expect(text).not.toContain("pay.example");
  await recordPayment(book, { contactId, amount: 320_00, accountId: CASH, direction: "out" });
  const page = await statementPage(english, shop, await allOf(book, contactId, "purchase"));
  expect(page).toMatchObject({
    picture: null,
    notes: [{ value: "Mill & Co owes Corner Shop €20.00." }, false],
  });
});

test("a held deposit has its line, and the payment code asks for the unpaid bills", async () => {
  const book = await newBook("2026-03-31");
  const contactId = await addContact(book, { name: "Ann", currency: "EUR" });
  await recordSale(book, { contactId, lines: linesFor(160_00) });
  const depositFor = await createDocument(book, {
    type: "quote",
    side: "sale",
    contactId,
    lines: linesFor(3200_00),
  });
  await recordPayment(book, { contactId, amount: 1000_00, accountId: CASH, direction: "in", depositFor });
  const payee = { scheme: "epc", id: "DE89370400440532013000", name: "Corner Shop" };
  const shop = { ...(await businessDetails(book)), preferences: { payee } };
  const english = await translatorFor("en", "US");
  const statement = await allOf(book, contactId, "sale");
  expect(statementText(english, shop, statement)).toMatch(
    /Deposit: -€1,000.00\n\nClosing balance: -€840.00\nDeposit included: -€1,000.00\nUnpaid bills: €160.00\n\nHow late.*IBAN: DE89 3704/s,
  );
  expect((await statementPage(english, shop, statement)).picture).toEqual(
    await paymentPicture(english, shop, { amount: 160_00, currency: "EUR" }),
  );
});
