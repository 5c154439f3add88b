import { expect, test } from "vitest";
import { CASH, linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { closingSummary, countAccount } from "../../../tests/support/counts";
import { addAccount } from "../accounts/operations";
import { accountDetails } from "../accounts/queries";
import { auditBooks } from "../audit/audit";
import { addContact } from "../contacts/operations";
import { recordSale } from "../documents/sale";
import { correctPayment } from "./operations";

test.each([
  ["its account", {}, { sales: 30_00, collected: 0 }],
  ["a smaller amount", { amount: 20_00 }, { sales: 20_00, collected: 0 }],
  ["a larger amount", { amount: 40_00 }, { sales: 0, collected: 40_00 }],
  ["another day", { date: "2026-01-14" }, { sales: 0, collected: 30_00 }],
])("a sale's own payment corrected for %s closes the day under the right line", async (_, change, lines) => {
  const book = await newBook();
  const contactId = await addContact(book, { name: "Ann" });
  const accountId = await addAccount(book, { name: "Bank", kind: "bank" });
  await recordSale(book, { contactId, accountId: CASH, lines: linesFor(30_00) });
  await correctPayment(book, { id: 1, contactId, accountId, direction: "in", amount: 30_00, ...change });
  expect((await closingSummary(book, { accountId, date: book.today })).lines).toMatchObject(lines);
  expect(await auditBooks(book)).toEqual([]);
});

test("moving a sale's own payment to an account that was checked today asks which came first", async () => {
  const book = await newBook();
  const contactId = await addContact(book, { name: "Ann" });
  const accountId = await addAccount(book, { name: "Bank", kind: "bank" });
  await recordSale(book, { contactId, accountId: CASH, lines: linesFor(30_00) });
  await countAccount(book, { accountId, counted: 30_00 });
  const correction = { id: 1, contactId, accountId, direction: "in", amount: 30_00 };
  expect(await refusalOf(correctPayment(book, correction))).toBe("countedThatDay");
  await correctPayment({ ...book, countOrder: "before" }, correction);
  expect((await accountDetails(book, accountId)).balance).toBe(30_00);
});
