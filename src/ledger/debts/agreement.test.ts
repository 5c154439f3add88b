import fc from "fast-check";
import { expect, test } from "vitest";
import { CASH, linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { allRows } from "../../../tests/support/pages";
import type { Book } from "../book";
import { listContacts } from "../contacts/list";
import { SIDES } from "../contacts/model";
import { addContact } from "../contacts/operations";
import { addDays } from "../dates/calendar";
import { cancelDocument } from "../documents/cancel";
import { createDocument } from "../documents/operations";
import { returnWithoutInvoice } from "../documents/returns";
import { sumOf } from "../money/units";
import { opposite, settlingDirection } from "../payments/model";
import { correctPayment, recordPayment, voidPayment } from "../payments/operations";
import { beforePayment, previewPayment } from "../payments/preview";
import { agingTotals, BUCKETS } from "./aging";
import { debtors } from "./debtors";
import type { OneSide } from "./entries";
import { balanceHistory, contactHistory } from "./history";
import { openDebts } from "./open";
import { addOpeningBalance, voidEntry, writeOffDebt } from "./operations";
import { standingOf } from "./standing";
import { statementLines, statementOf } from "./statement";

const TODAY = "2026-06-30";

const step = fc.record({
  kind: fc.constantFrom(
    ...([
      "invoice",
      "invoice",
      "invoice",
      "payment",
      "payment",
      "refund",
      "opening",
      "return",
      "writeOff",
      "undo",
      "correct",
    ] as const),
  ),
  contactId: fc.constantFrom(1, 1, 2),
  side: fc.constantFrom(...(["sale", "sale", "purchase"] as const)),
  amount: fc.integer({ min: 1, max: 50_000 }),
  daysAgo: fc.integer({ min: 0, max: 120 }),
  pick: fc.nat(50),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** Pays or corrects, and checks that the preview said what then happened. */
async function pay(
  book: Book,
  { contactId, side, amount, pick }: Step,
  date: string,
  correctedId: number | null,
) {
  const { open } = await beforePayment(book, { contactId, side, correctedId });
  const debts = open.filter((entry) => entry.open > 0);
  const debtIds = debts.filter((_, at) => (pick >> at) & 1).map(({ id }) => id);
  const { left } = previewPayment(open, { amount, debtIds });
  const payment = {
    contactId,
    side,
    amount,
    date,
    debtIds,
    accountId: CASH,
    direction: settlingDirection(side),
  };
  await (correctedId === null
    ? recordPayment(book, payment)
    : correctPayment(book, { ...payment, id: correctedId }));
  expect((await allRows(book, openDebts, { contactId, side })).map((debt) => [debt.id, debt.open])).toEqual(
    debts.map(({ id }) => [id, left.get(id)]).filter(([, rest]) => rest),
  );
}

async function take(book: Book, taken: Step): Promise<unknown> {
  const { kind, contactId, side, amount, pick } = taken;
  const of = { contactId, side };
  const date = addDays(TODAY, -taken.daysAgo);
  const lines = linesFor(amount);
  const live = (await allRows(book, contactHistory, of)).filter(({ voided }) => !voided);
  const oneOf = (entries: typeof live) => entries[pick % entries.length];

  if (kind === "invoice") return createDocument(book, { type: "invoice", side, contactId, date, lines });
  if (kind === "payment") return pay(book, taken, date, null);
  if (kind === "return") return returnWithoutInvoice(book, { side, contactId, date, lines });
  if (kind === "opening")
    return addOpeningBalance(book, { ...of, date, amount: pick % 3 ? amount : -amount });
  if (kind === "refund")
    return recordPayment(book, {
      ...of,
      date,
      amount,
      accountId: CASH,
      direction: opposite(settlingDirection(side)),
    });
  if (kind === "writeOff") {
    const debt = oneOf(live.filter(({ open }) => open > 0));
    return debt && writeOffDebt(book, { entryId: debt.id });
  }
  if (kind === "correct") {
    const payment = oneOf(live.filter(({ paymentKind }) => paymentKind === "plain"));
    return payment && pay(book, taken, date, payment.paymentId);
  }
  const entry = oneOf(live);
  if (entry?.paymentId) return voidPayment(book, entry.paymentId);
  if (entry?.documentId)
    return cancelDocument(book, { id: entry.documentId, refundAccountId: pick % 2 ? CASH : null });
  return entry && voidEntry(book, entry.id);
}

async function expectAgreement(book: Book, of: OneSide, pastDay: string) {
  const { contactId, side } = of;
  const history = await allRows(book, contactHistory, of);
  const balanceOn = (day: string) =>
    sumOf(history, ({ amount, voided, date }) => (voided || date > day ? 0 : amount));
  const balance = balanceOn(TODAY);
  const debts = await allRows(book, openDebts, of);
  const late = (from: number, to: number) =>
    sumOf(debts, ({ open, daysLate }) => (daysLate >= from && daysLate <= to ? open : 0));
  const aging = {
    notDue: late(-Infinity, 0),
    upTo30: late(1, 30),
    upTo60: late(31, 60),
    over60: late(61, Infinity),
  };

  expect(sumOf(debts, ({ open }) => open)).toBe(Math.max(0, balance));
  expect(await standingOf(book, of)).toMatchObject({
    balance,
    overdue: late(1, Infinity),
    openCount: debts.length,
  });
  expect(history[0]?.balance ?? 0).toBe(balance);
  expect(
    (await listContacts(book, { side, sort: "amount" })).rows.find(({ id }) => id === contactId)?.balance,
  ).toBe(balance);
  for (const bucket of BUCKETS) {
    const { rows } = await debtors(book, { side, bucket });
    expect(rows.find((row) => row.contactId === contactId)?.amount ?? 0).toBe(aging[bucket]);
    expect((await agingTotals(book, side))[0]?.[bucket] ?? 0).toBe(sumOf(rows, ({ amount }) => amount));
  }
  for (const days of [30, null]) {
    const points = await balanceHistory(book, { ...of, days });
    expect(points.at(-1)).toEqual({ date: TODAY, value: balance });
    expect(points.map(({ value }) => value)).toEqual(points.map(({ date }) => balanceOn(date)));
  }
  const whole = await statementOf(book, { ...of, period: null });
  expect(whole).toMatchObject({ opening: 0, closing: balance, aging });

  const from = addDays(pastDay, -20);
  const past = await statementOf(book, { ...of, period: { from, to: pastDay } });
  expect(past).toMatchObject({ opening: balanceOn(addDays(from, -1)), closing: balanceOn(pastDay) });
  expect(sumOf(BUCKETS, (bucket) => past.aging[bucket])).toBe(Math.max(0, past.closing));

  for (const [statement, period] of [
    [whole, null],
    [past, past.period],
  ]) {
    const shown = await allRows(book, statementLines, { ...of, period });
    expect(shown).toEqual(statement.lines);
    expect(shown).toHaveLength(statement.lineCount);
    expect(shown.at(-1)?.balance ?? statement.opening).toBe(statement.closing);
  }
}

test("balance, open items, aging, statement, chart and payment preview agree for every contact", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 120, size: "max" }), fc.nat(100), async (steps, daysAgo) => {
      const book = await newBook(TODAY);
      await addContact(book, { name: "Ann", type: "both", paymentTermDays: 14 });
      await addContact(book, { name: "Bob", type: "both" });
      for (const each of steps) {
        expect([undefined, "writtenOff", "cannotVoidAlone", "alreadyCancelled"]).toContain(
          await refusalOf(take(book, each)),
        );
      }
      for (const contactId of [1, 2]) {
        for (const side of SIDES) await expectAgreement(book, { contactId, side }, addDays(TODAY, -daysAgo));
      }
      await book.database.close();
    }),
    { seed: 4, numRuns: 30 },
  );
}, 60_000);
