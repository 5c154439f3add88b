import fc from "fast-check";
import { expect, test } from "vitest";
import { appendRows } from "@/database/rows";
import { CASH, linesFor, newBook } from "../../../tests/support/book";
import { closingSummary, countAccount } from "../../../tests/support/counts";
import { allRows } from "../../../tests/support/pages";
import { addContact } from "../contacts/operations";
import { addDays } from "../dates/calendar";
import { recordSale } from "../documents/sale";
import { recordPayment, voidPayment } from "../payments/operations";
import { cashBook } from "./cashBook";
import { accountPayments } from "./payments";
import { addAccount } from "./operations";
import { accountFlow } from "./period";
import { accountDetails } from "./queries";
import { transferMoney } from "./transfer";

const TODAY = "2026-01-15";
const searchFor = (text, from = null) => ({
  text,
  from,
  decimalSign: ".",
  labels: { rent: "Miete", sale: "Verkauf" },
});
const sum = (numbers) => numbers.reduce((all, each) => all + each, 0);

const allLines = (book, input) => allRows(book, accountPayments, input);

const day = fc.integer({ min: -12, max: 0 }).map((days) => addDays(TODAY, days));
const move = fc.record({
  direction: fc.constantFrom("in", "out"),
  amount: fc.integer({ min: 1, max: 1e9 }),
  date: day,
  note: fc.constantFrom("Молоко", "Молоко", "bread", null),
  isTransfer: fc.boolean(),
  voided: fc.constantFrom(false, false, false, true),
});

test("opening + in − out = closing for any period, and every running balance is right, searched or not", () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer(),
      fc.array(move, { maxLength: 120, size: "max" }),
      day,
      day,
      async (openingBalance, moves, ...ends) => {
        const [from, to] = ends.sort();
        const book = await newBook(TODAY);
        const accountId = await addAccount(book, { name: "Bank", kind: "bank", openingBalance });
        for (const { isTransfer, voided, ...payment } of moves) {
          const [fromAccountId, toAccountId] =
            payment.direction === "in" ? [CASH, accountId] : [accountId, CASH];
          const id = isTransfer
            ? await transferMoney(book, { ...payment, fromAccountId, toAccountId })
            : await recordPayment(book, { ...payment, accountId });
          if (voided) await voidPayment(book, id);
        }

        let balance = openingBalance;
        const oldestFirst = moves
          .toSorted((a, b) => a.date.localeCompare(b.date))
          .map(({ date, note, direction, amount, voided }) => {
            if (!voided) balance += direction === "in" ? amount : -amount;
            return { date, note, direction, amount, voided: Number(voided), balance };
          });
        const newestFirst = oldestFirst.toReversed();
        expect((await accountDetails(book, accountId)).balance).toBe(balance);
        expect(await allLines(book, { accountId })).toMatchObject(newestFirst);
        expect(await allLines(book, { accountId, search: searchFor("молоко") })).toMatchObject(
          newestFirst.filter(({ note }) => note === "Молоко"),
        );
        expect(await allLines(book, { accountId, to, search: searchFor("BREAD", from) })).toMatchObject(
          newestFirst.filter(({ note, date }) => note === "bread" && date >= from && date <= to),
        );

        const counted = oldestFirst.filter(({ date, voided }) => date >= from && date <= to && !voided);
        const moved = (way) => sum(counted.map(({ direction, amount }) => (direction === way ? amount : 0)));
        const opening = newestFirst.find(({ date }) => date < from)?.balance ?? openingBalance;
        const closing = opening + moved("in") - moved("out");
        const flow = { opening, moneyIn: moved("in"), moneyOut: moved("out"), closing };
        expect(await accountFlow(book, { accountId, from, to })).toMatchObject(flow);
        expect(await cashBook(book, { accountId, from, to, form: "pdf" })).toMatchObject({
          ...flow,
          payments: counted,
        });
        const summary = await closingSummary(book, { accountId, date: to });
        expect([summary.expected, summary.opening + sum(Object.values(summary.lines))]).toEqual([
          closing,
          closing,
        ]);
        await book.database.close();
      },
    ),
    { seed: 8, numRuns: 40 },
  ));

test("a search finds notes, categories, contacts, numbers, accounts and amounts", async () => {
  const book = await newBook(TODAY);
  const out = { accountId: CASH, direction: "out" };
  const contactId = await addContact(book, { name: "Pagès" });
  await recordSale(book, { lines: linesFor(40_00), accountId: CASH, contactId });
  await recordPayment(book, { ...out, amount: 12_50, category: "rent", note: "100% IŞIK" });
  await recordPayment(book, { ...out, amount: 3_00, category: "Čaj" });
  await transferMoney(book, {
    fromAccountId: CASH,
    toAccountId: await addAccount(book, { name: "Sparkasse", kind: "bank" }),
    amount: 9_00,
  });

  const found = async (text) =>
    (await allLines(book, { accountId: CASH, search: searchFor(text) })).map(({ amount }) => amount);
  for (const text of ["pages", "inv-2026-0001", "verkauf pag"])
    expect(await found(text), text).toEqual([40_00]);
  for (const text of ["isik", "miete", "12,5", "%"]) expect(await found(text), text).toEqual([12_50]);
  expect(await found("caj")).toEqual([3_00]);
  expect(await found("spark")).toEqual([9_00]);
  for (const text of ["rent", "_", "pages miete", "' OR 1 --"]) expect(await found(text), text).toEqual([]);
});

test("a cash book with more payments than fit is summed by day, and then by month", async () => {
  const book = await newBook(TODAY);
  const rows = Array.from({ length: 6000 }, (_, at) => [
    "plain",
    CASH,
    "in",
    1_00,
    "EUR",
    addDays(TODAY, -(at % 600)),
  ]);
  await book.database.write((sql) =>
    appendRows(sql, "payments", "kind, account_id, direction, amount, currency, date", rows),
  );
  const since = (days, form) =>
    cashBook(book, { accountId: CASH, from: addDays(TODAY, 1 - days), to: TODAY, form });

  expect((await since(500, "pdf")).payments).toHaveLength(5000);
  expect(await since(501, "pdf")).toMatchObject({ grain: "day", opening: 990_00, closing: 6000_00 });
  expect((await since(366, "text")).grain).toBe("day");
  const { months } = await since(600, "text");
  expect(sum(months.map(({ moneyIn }) => moneyIn))).toBe(6000_00);
  expect(months.at(-1)).toEqual({ month: "2026-01", moneyIn: 150_00, moneyOut: 0, closing: 6000_00 });
});

test("a difference that was replaced is not listed, and one that the owner voided is", async () => {
  const book = await newBook(TODAY);
  const listed = async () =>
    (await allLines(book, { accountId: CASH })).map((row) => [row.amount, row.voided]);
  await countAccount(book, { accountId: CASH, counted: 50_00 });
  await recordPayment(book, { accountId: CASH, direction: "in", amount: 20_00, date: "2026-01-14" });
  const { paymentId } = await countAccount(book, { accountId: CASH, counted: 45_00 });
  expect(await listed()).toEqual([
    [25_00, 0],
    [20_00, 0],
  ]);
  await voidPayment(book, paymentId);
  expect(await listed()).toEqual([
    [25_00, 1],
    [20_00, 0],
  ]);
});
