import { beforeEach, expect, test } from "vitest";
import { CASH, linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { addContact } from "../contacts/operations";
import { cancelDocument } from "../documents/cancel";
import { convertDocument } from "../documents/convert";
import { createDocument, issueDocument } from "../documents/operations";
import { returnInvoiceLines, returnWithoutInvoice } from "../documents/returns";
import { recordSale } from "../documents/sale";
import { correctPayment, recordPayment, voidPayment } from "../payments/operations";
import { addProduct } from "../products/operations";
import { vatReport } from "../reports/vat";
import { enterStock } from "../stock/receive";
import { filedPeriods, markAsFiled, reopenPeriod } from "./filedPeriods";

const FEBRUARY = { from: "2026-02-01", to: "2026-02-28" };
const date = "2026-02-10";
const lines = [{ ...linesFor(100_00)[0], vatRate: 20_000 }];
const EXPENSE = { accountId: CASH, direction: "out", amount: 12_00, vat: 2_00 };

let book, contactId, invoiceId, expenseId, filed;
const write = (type, more) => createDocument(book, { type, side: "sale", contactId, lines, date, ...more });
const giveBack = (more) =>
  returnInvoiceLines(book, { invoiceId, lines: [{ position: 0, qty: 1000 }], ...more });

beforeEach(async () => {
  book = await newBook("2026-04-15");
  contactId = await addContact(book, { name: "Ann", type: "both" });
  invoiceId = await write("invoice");
  expenseId = await recordPayment(book, { ...EXPENSE, date });
  await markAsFiled(book, FEBRUARY);
  filed = await vatReport(book, FEBRUARY);
});

test.each([
  ["a sale on its first day", () => recordSale(book, { contactId, lines, date: FEBRUARY.from })],
  ["a bill on its last day", () => write("invoice", { side: "purchase", date: FEBRUARY.to })],
  ["a draft that is issued", async () => issueDocument(book, await write("invoice", { draft: true }))],
  ["an order that is invoiced", async () => convertDocument(book, { id: await write("order"), date })],
  [
    "a stock entry with its invoice",
    async () => {
      const received = [{ productId: await addProduct(book, { name: "Tea" }), qty: 1000, unitCost: "100" }];
      return enterStock(book, { date, lines: received, supplierId: contactId, invoice: {} });
    },
  ],
  ["a return", () => giveBack({ date })],
  ["a return without an invoice", () => returnWithoutInvoice(book, { side: "sale", contactId, lines, date })],
  ["a cancellation", () => cancelDocument(book, { id: invoiceId })],
  ["an expense with VAT", () => recordPayment(book, { ...EXPENSE, date })],
  ["voiding one", () => voidPayment(book, expenseId)],
  ["moving one out", () => correctPayment(book, { ...EXPENSE, id: expenseId })],
  [
    "moving one in",
    async () => correctPayment(book, { ...EXPENSE, date, id: await recordPayment(book, EXPENSE) }),
  ],
])("a filed period refuses %s", async (_, attempt) => {
  expect(await refusalOf(attempt())).toBe("periodFiled");
  expect(await vatReport(book, FEBRUARY)).toEqual(filed);
});

test("it takes whatever leaves its VAT as it was", async () => {
  await recordSale(book, { contactId, lines, date: "2026-01-31" });
  await recordSale(book, { contactId, lines, date: "2026-03-01" });
  await cancelDocument(book, { id: await write("quote") });
  await convertDocument(book, { id: await write("delivery") });
  await voidPayment(book, await recordPayment(book, { ...EXPENSE, vat: 0, date }));
  await recordPayment(book, { accountId: CASH, direction: "in", amount: 5_00, contactId, date });
  await giveBack();
  expect(await vatReport(book, FEBRUARY)).toMatchObject([{ expenses: 2_00, toPay: 18_00 }]);
});

test("only a period that has ended and touches no other can be filed, and reopening frees it", async () => {
  expect(await refusalOf(markAsFiled(book, { from: "2026-04-01", to: book.today }))).toBe("periodNotEnded");
  expect(await refusalOf(markAsFiled(book, { from: "2026-01-01", to: "2026-03-31" }))).toBe("periodOverlaps");
  await markAsFiled(book, { from: "2026-03-01", to: "2026-04-14" });
  await reopenPeriod(book, FEBRUARY.from);
  expect(await filedPeriods(book)).toEqual([{ from: "2026-03-01", to: "2026-04-14", filedOn: book.today }]);
  await cancelDocument(book, { id: invoiceId });
  expect(await vatReport(book, FEBRUARY)).toMatchObject([{ toPay: -2_00 }]);
});
