import { beforeEach, describe, expect, test } from "vitest";
import { CASH, linesFor, newBook } from "../../../tests/support/book";
import { allRows } from "../../../tests/support/pages";
import { addAccount } from "../accounts/operations";
import { transferMoney } from "../accounts/transfer";
import type { Book } from "../book";
import { addContact, archiveContact } from "../contacts/operations";
import { addDays } from "../dates/calendar";
import { recordSale } from "../documents/sale";
import { paymentDetails } from "../payments/details";
import { recordPayment } from "../payments/operations";
import { BUCKETS } from "./aging";
import { debtors } from "./debtors";
import { addOpeningBalance } from "./operations";
import { standingOf } from "./standing";
import { statementOf } from "./statement";

const TODAY = "2026-06-30";
const ago = (days: number) => addDays(TODAY, -days);
const side = "sale";

let book: Book;
let contactId: number;

beforeEach(async () => {
  book = await newBook(TODAY);
  contactId = await addContact(book, { name: "Ann" });
});

const sell = (amount: number, daysAgo: number) =>
  recordSale(book, { contactId, date: ago(daysAgo), lines: linesFor(amount) });
const collect = (amount: number, daysAgo: number) =>
  recordPayment(book, { contactId, amount, date: ago(daysAgo), accountId: CASH, direction: "in" });

describe("debtors", () => {
  test("each edge day falls in its own bucket", async () => {
    for (const days of [0, 1, 30, 31, 60, 61]) await sell(1000 + days, days);
    const found = await Promise.all(BUCKETS.map((bucket) => allRows(book, debtors, { side, bucket })));
    expect(found.flat().map(({ amount, daysLate }) => [amount, daysLate])).toEqual([
      [1000, 0],
      [2031, 30],
      [2091, 60],
      [1061, 61],
    ]);
    expect(found[0]).toMatchObject([{ overdue: 5183, balance: 6183 }]);
  });

  test("pages through equal amounts, base currency first, with archived contacts", async () => {
    for (let at = 0; at < 70; at++) {
      const id = await addContact(book, { name: `C${at}`, currency: at % 10 ? "EUR" : "AUD" });
      await addOpeningBalance(book, { contactId: id, side, amount: 100 * (1 + (at % 3)), date: ago(5) });
      await archiveContact(book, { id, archived: at % 2 === 0 });
    }
    const rows = await allRows(book, debtors, { side, bucket: "overdue" });
    expect(new Set(rows.map(({ name }) => name)).size).toBe(70);
    expect([...new Set(rows.map(({ currency, amount }) => `${currency} ${amount}`))]).toEqual([
      "EUR 300",
      "EUR 200",
      "EUR 100",
      "AUD 300",
      "AUD 200",
      "AUD 100",
    ]);
  });
});

test("the usual days to pay are the median, and leave out sales paid at the till", async () => {
  await recordSale(book, { contactId, date: ago(99), lines: linesFor(500), accountId: CASH });
  expect((await standingOf(book, { contactId, side })).usualDaysToPay).toBeNull();
  for (const [sold, paid] of [
    [90, 85],
    [80, 68],
    [60, 1],
  ] as const) {
    await sell(1000, sold);
    await collect(1000, paid);
  }
  expect((await standingOf(book, { contactId, side })).usualDaysToPay).toBe(12);
});

describe("a statement", () => {
  test("of a past period ages its debts as they stood then", async () => {
    await sell(1000, 100);
    await sell(400, 55);
    await collect(300, 52);
    await collect(1100, 10);
    const statement = await statementOf(book, { contactId, side, period: { from: ago(60), to: ago(50) } });
    expect(statement).toMatchObject({
      opening: 1000,
      closing: 1100,
      lines: [{ balance: 1400 }, { balance: 1100 }],
    });
    expect(statement.aging).toEqual({ notDue: 0, upTo30: 400, upTo60: 700, over60: 0 });
  });

  test("ends today at the latest", async () => {
    await sell(1000, 0);
    for (const from of [ago(5), ago(-5)]) {
      const statement = await statementOf(book, { contactId, side, period: { from, to: ago(-90) } });
      expect(statement).toMatchObject({ period: { to: TODAY }, closing: 1000, aging: { notDue: 1000 } });
    }
  });
});

describe("a payment's details", () => {
  test("name what it settled and what is left as credit", async () => {
    await sell(1000, 9);
    await sell(500, 3);
    expect((await paymentDetails(book, await collect(1700, 0))).party).toMatchObject({
      settled: [
        { number: "INV-2026-0001", allocated: 1000 },
        { number: "INV-2026-0002", allocated: 500 },
      ],
      unallocated: 200,
      balance: -200,
    });
  });

  test("find a transfer's other half from either end", async () => {
    const bank = await addAccount(book, { name: "Bank", kind: "bank" });
    const { otherHalf } = await paymentDetails(
      book,
      await transferMoney(book, { fromAccountId: CASH, toAccountId: bank, amount: 900 }),
    );
    expect(otherHalf).toMatchObject({ accountName: "Bank", direction: "in" });
    expect(await paymentDetails(book, otherHalf!.id)).toMatchObject({
      otherHalf: { accountName: "Cash" },
      party: null,
    });
  });
});
