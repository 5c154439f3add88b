import { expect, test } from "vitest";
import { updateBusiness } from "@/ledger/business/operations";
import { setPreference } from "@/ledger/business/preferences";
import { businessDetails } from "@/ledger/business/queries";
import { addContact } from "@/ledger/contacts/operations";
import { writeOffDebt } from "@/ledger/debts/operations";
import { convertDocument } from "@/ledger/documents/convert";
import { noteShared, STANDING_TERMS } from "@/ledger/documents/letterhead";
import { createDocument } from "@/ledger/documents/operations";
import { recordSale } from "@/ledger/documents/sale";
import { documentView } from "@/ledger/documents/view";
import { recordPayment } from "@/ledger/payments/operations";
import { translatorFor } from "@/shared/i18n/translator";
import { CASH, linesFor, newBook } from "../../../../tests/support/book";
import { documentText } from "./documentText";

const textOf = async (book, id) =>
  documentText(await documentView(book, id), await businessDetails(book), await translatorFor("en", "US"));

test("an invoice reads as a chat message with the PDF's facts, and an awkward name as it was typed", async () => {
  const book = await newBook();
  await updateBusiness(book, {
    paymentDetails: "IBAN DE02",
    address: "4 Market St",
    email: "hi@shop.example",
  });
  const contactId = await addContact(book, {
    name: "O'Neil & <Sons> {{x}} $t(y)",
    address: "1 Old Road",
    taxNumber: "GB987",
    paymentTermDays: 30,
  });
  const lines = [
    {
      description: "Rice {{qty}}",
      qty: 7_500,
      unit: "kg",
      unitPrice: "200",
      discount: 10_000,
      vatRate: 7_000,
    },
    { description: "Cola", qty: 4_000, pack: { name: "Case", size: 24_000 }, unitPrice: "1200" },
  ];
  const { id } = await recordSale(book, { contactId, lines, accountId: CASH, paid: 16_00 });
  expect(await textOf(book, id)).toBe(`*Invoice INV-2026-0001*
Corner Shop
4 Market St
hi@shop.example

Customer: O'Neil & <Sons> {{x}} $t(y)
1 Old Road
Tax no. GB987

Date: Jan 15, 2026
Due date: Feb 14, 2026

1. Rice {{qty}}
    7.5 kg × €2.00 · 10% off = €13.50
    VAT 7%: €0.95
2. Cola (24 per Case)
    4 cases × €12.00 = €48.00
    VAT 20%: €9.60

Net: €61.50
VAT 7% on €13.50: €0.95
VAT 20% on €48.00: €9.60
*Total: €72.05*
Paid: €16.00
*Still due: €56.05*

*Payment details*
IBAN DE02`);

  const delivery = await textOf(book, (await convertDocument(book, { id })).id);
  expect(delivery).toContain("1. Rice {{qty}}\n    Quantity: 7.5 kg");
  expect(delivery).not.toContain("€");
});

test("a walk-in's receipt has shelf prices and how it was paid, and names no customer or due date", async () => {
  const book = await newBook("2026-01-15", { pricesIncludeVat: true });
  const lines = [{ description: "Gum", qty: 2_000, unitPrice: "99" }];
  const { id } = await recordSale(book, { lines, accountId: CASH, bill: { off: 18 } });
  const text = await textOf(book, id);
  expect(text).toContain(`Subtotal: €1.98
Discount: -€0.18
*Total: €1.80*
Includes VAT 20% on €1.50: €0.30
Paid (Cash): €1.80`);
  expect(text).not.toMatch(/Customer|Due date/);
});

test("six lines of 2.50 at 23 % show why their VAT is 3.48", async () => {
  const book = await newBook();
  const lines = Array(6).fill({ description: "Pen", qty: 1_000, unitPrice: "250", vatRate: 23_000 });
  const text = await textOf(book, (await recordSale(book, { lines, accountId: CASH })).id);
  expect(text.match(/VAT 23%: €0.58/g)).toHaveLength(6);
  expect(text).toMatch(/VAT 23% on €15.00: €3.48[^]*VAT is rounded on each line/);
});

test("a write-off changes no word of the paper", async () => {
  const book = await newBook();
  const contactId = await addContact(book, { name: "Ann" });
  const { id } = await recordSale(book, { contactId, lines: linesFor(100_00), accountId: CASH, paid: 1_00 });
  const before = await textOf(book, id);
  await writeOffDebt(book, { entryId: (await documentView(book, id)).entryId });
  expect(await textOf(book, id)).toBe(before);
});

test("a deposit is on the quote, the order and the invoice", async () => {
  const book = await newBook();
  const contactId = await addContact(book, { name: "Ann" });
  const id = await createDocument(book, { type: "quote", side: "sale", contactId, lines: linesFor(3200_00) });
  await recordPayment(book, { contactId, accountId: CASH, direction: "in", amount: 1000_00, depositFor: id });
  const order = await convertDocument(book, { id });
  for (const each of [id, order.id])
    expect(await textOf(book, each)).toContain("Deposit paid: €1,000.00\n*Left to pay: €2,200.00*");
  expect(await textOf(book, (await convertDocument(book, { id: order.id })).id)).toContain(
    "Deposit paid: €1,000.00\n*Still due: €2,200.00*",
  );
});

test("details and terms that are added later reach an invoice, which keeps them once it is shared", async () => {
  const book = await newBook();
  const contactId = await addContact(book, { name: "Ann" });
  const { id } = await recordSale(book, { contactId, lines: linesFor(1_00) });
  async function setDetails(address, terms) {
    await updateBusiness(book, { address });
    await setPreference(book, { name: STANDING_TERMS.name, value: { INV: terms, QUO: "Valid for 14 days" } });
  }
  await setDetails("4 Market St", "Pay by transfer");
  const sent = await textOf(book, id);
  expect(sent).toMatch(/4 Market St[^]*\*Terms\*\nPay by transfer$/);
  await noteShared(book, id);
  await setDetails("9 New St", "Pay in cash");
  expect(await textOf(book, id)).toBe(sent);
});

test("a business that charges no VAT does not mention it", async () => {
  const book = await newBook();
  expect(
    await textOf(book, (await recordSale(book, { lines: linesFor(5_00), accountId: CASH })).id),
  ).not.toContain("VAT");
});
