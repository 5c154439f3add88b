import { expect, test } from "vitest";
import { updateBusiness } from "@/ledger/business/operations";
import { businessDetails } from "@/ledger/business/queries";
import { addContact } from "@/ledger/contacts/operations";
import { convertDocument } from "@/ledger/documents/convert";
import { recordSale } from "@/ledger/documents/sale";
import { documentView } from "@/ledger/documents/view";
import { translatorFor } from "@/shared/i18n/translator";
import { CASH, linesFor, newBook } from "../../../../tests/support/book";
import { documentText } from "./documentText";

const textOf = async (book, id) =>
  documentText(await documentView(book, id), await businessDetails(book), await translatorFor("en", "US"));

test("an invoice reads as a chat message, with an awkward name as it was typed", async () => {
  const book = await newBook();
  await updateBusiness(book, { paymentDetails: "IBAN DE02" });
  const contactId = await addContact(book, { name: "O'Neil & <Sons> {{x}} $t(y)", paymentTermDays: 30 });
  const lines = [{ description: "Rice {{qty}}", qty: 2_000, unitPrice: "10000", discount: 10_000 }];
  const { id } = await recordSale(book, { contactId, lines, accountId: CASH, paid: 16_00 });
  expect(await textOf(book, id)).toBe(`*Invoice INV-2026-0001*
Corner Shop

Customer: O'Neil & <Sons> {{x}} $t(y)
Date: Jan 15, 2026
Due date: Feb 14, 2026

1. Rice {{qty}}
    2 × €100.00 · 10% off = €180.00

Net: €180.00
VAT 20% on €180.00: €36.00
*Total: €216.00*
Paid: €16.00
*Still due: €200.00*

*Payment details*
IBAN DE02`);

  const delivery = await textOf(book, (await convertDocument(book, { id })).id);
  expect(delivery).toContain("1. Rice {{qty}}\n    Quantity: 2");
  expect(delivery).not.toContain("€");
});

test("a walk-in's receipt has shelf prices, and names no customer or due date", async () => {
  const book = await newBook("2026-01-15", { pricesIncludeVat: true });
  const { id } = await recordSale(book, {
    lines: [{ description: "Gum", qty: 1_000, unitPrice: "99" }],
    accountId: CASH,
  });
  const text = await textOf(book, id);
  expect(text).toContain(
    "1 × €0.99 = €0.99\n\nNet: €0.82\nVAT 20% on €0.82: €0.17\n*Total: €0.99*\nPaid: €0.99",
  );
  expect(text).not.toMatch(/Customer|Due date/);
});

test("a business that charges no VAT does not mention it", async () => {
  const book = await newBook();
  expect(
    await textOf(book, (await recordSale(book, { lines: linesFor(5_00), accountId: CASH })).id),
  ).not.toContain("VAT");
});
