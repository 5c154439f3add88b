import { beforeEach, expect, test } from "vitest";
import { CASH, linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { countAccount } from "../../../tests/support/counts";
import { addContact } from "../contacts/operations";
import { returnWithoutInvoice } from "../documents/returns";
import { correctPayment, recordPayment } from "../payments/operations";
import { addAccount, updateAccount } from "./operations";
import { transferMoney } from "./transfer";

let book, bank;
const spending = (amount, more) => ({ accountId: CASH, direction: "out", amount, ...more });

beforeEach(async () => {
  book = { ...(await newBook("2026-01-15")), mindsCash: true };
  bank = await addAccount(book, { name: "Bank", kind: "bank" });
  await updateAccount(book, { id: CASH, openingBalance: 220_00 });
});

test("every way of paying more than the drawer holds is asked about first", async () => {
  const contactId = await addContact(book, { name: "Mill", type: "supplier" });
  await expect(recordPayment(book, spending(1500_00, { contactId }))).rejects.toMatchObject({
    code: "drawerShort",
    details: { name: "Cash", currency: "EUR", held: 220_00, left: -1280_00 },
  });
  const id = await recordPayment(book, spending(220_00));
  for (const attempt of [
    () => correctPayment(book, { ...spending(220_01), id }),
    () => transferMoney(book, { fromAccountId: CASH, toAccountId: bank, amount: 1 }),
    () => returnWithoutInvoice(book, { side: "sale", lines: linesFor(1), refundAccountId: CASH }),
  ])
    expect(await refusalOf(attempt())).toBe("drawerShort");
});

test("a bank, a drawer that is below zero already, and money that a count takes up are not", async () => {
  await recordPayment(book, spending(1500_00, { accountId: bank }));
  await countAccount(book, { accountId: CASH, counted: 20_00 });
  await recordPayment(book, spending(200_00, { date: "2026-01-14" }));
  const after = { ...book, countOrder: "after" };
  await recordPayment({ ...after, mindsCash: false }, spending(30_00));
  expect(await refusalOf(recordPayment(after, spending(5_00)))).toBeUndefined();
});
