import fc from "fast-check";
import { expect, test } from "vitest";
import { CASH, linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { daysOn, pay } from "../../../tests/support/debtors";
import { overCreditLimit } from "../contacts/creditLimit";
import { listContacts } from "../contacts/list";
import { addContact, archiveContact, updateContact } from "../contacts/operations";
import { contactProfile } from "../contacts/profile";
import { contactById, findContacts } from "../contacts/search";
import { convertDocument } from "../documents/convert";
import { createDocument } from "../documents/operations";
import { recordSale } from "../documents/sale";
import { paymentDetails } from "../payments/details";
import { recordPayment } from "../payments/operations";
import { beforePayment, previewPayment } from "../payments/preview";
import { recordShortPayment } from "../payments/short";
import { followUps } from "../reminders/followUps";
import { reminderFacts } from "../reminders/owed";
import { recordPromise } from "../reminders/promises";
import { contactHistory } from "./history";
import { recordOnCredit } from "./onCredit";
import { openDebts } from "./open";
import { voidEntry } from "./operations";
import { freeCreditOf, standingOf } from "./standing";
import { statementSummary } from "./statement";

const side = "sale";

test("what is given or got on credit is owed to the minor unit at any VAT rate, and falls due by the terms", async () => {
  const book = await newBook("2026-03-01");
  const contactId = await addContact(book, { name: "Ann", type: "both", paymentTermDays: 14 });
  const input = fc.record({
    side: fc.constantFrom("sale", "purchase"),
    amount: fc.oneof(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 1, max: 1e11 })),
    vatRate: fc.oneof(fc.constantFrom(0, 20_000, 100_000), fc.nat(100_000)),
  });
  await fc.assert(
    fc.asyncProperty(input, async (each) => {
      await recordOnCredit(book, { ...each, contactId, description: "Rice" });
      const [latest] = (await contactHistory(book, { contactId, side: each.side })).rows;
      expect(latest).toMatchObject({
        kind: "invoice",
        open: each.amount,
        dueDate: "2026-03-15",
        goods: "Rice",
      });
    }),
    { seed: 20, numRuns: 80 },
  );
  const gave = { contactId, side, vatRate: 20_000, description: "Rice" };
  const { id } = await recordOnCredit(book, { ...gave, amount: 250_00 });
  expect(
    await book.database.read((sql) =>
      sql.all("SELECT net, vat FROM document_lines WHERE document_id = ?", [id]),
    ),
  ).toEqual([{ net: 208_33, vat: 41_67 }]);
  expect(await refusalOf(recordOnCredit(book, { ...gave, amount: 0 }))).toBe("mustBePositive");
});

test("the passbook says what was taken and how it was paid, on the side that the contact has", async () => {
  const book = await newBook();
  const contactId = await addContact(book, { name: "Ann" });
  const lines = ["Rice", "Tea", "Milk", "Salt", "Oil"].map((description) => ({
    ...linesFor(10_00)[0],
    description,
  }));
  await recordSale(book, { contactId, lines });
  await pay(book, contactId, 20_00);
  expect((await contactHistory(book, { contactId, side: "purchase" })).rows).toMatchObject([
    { accountName: "Cash", balance: 30_00 },
    { goods: "Rice\nTea\nMilk", lineCount: 5, balance: 50_00 },
  ]);
});

test("a short payment closes only the debts that it was for, and only one let go is offered to be undone", async () => {
  const book = await newBook();
  const contactId = await addContact(book, { name: "Ann" });
  for (let count = 0; count < 4; count++) await recordSale(book, { contactId, lines: linesFor(100_00) });
  const [first, second, third] = (await openDebts(book, { contactId, side })).rows.map(({ id }) => id);
  const short = (amount, closes, withheld) =>
    recordShortPayment(book, {
      contactId,
      accountId: CASH,
      direction: "in",
      amount,
      debtIds: closes,
      closes,
      withheld,
    });
  await short(180_00, [first, third], true);
  expect(await standingOf(book, { contactId, side })).toMatchObject({ balance: 200_00, writeOff: null });
  await short(99_50, [second], false);
  const { balance, writeOff } = await standingOf(book, { contactId, side });
  expect([balance, writeOff.amount]).toEqual([100_00, 50]);
  await voidEntry(book, writeOff.id);
  expect(await standingOf(book, { contactId, side })).toMatchObject({ balance: 100_50, writeOff: null });
});

test("a held deposit is in the balance, pays no other debt, and stands apart everywhere", async () => {
  const book = await newBook("2026-03-01");
  const contactId = await addContact(book, { name: "Ann", creditLimit: 200_00 });
  await addContact(book, { name: "Abe" });
  const of = { contactId, side };
  await recordSale(book, { contactId, date: "2026-02-01", lines: linesFor(160_00) });
  const order = await createDocument(book, { type: "order", side, contactId, lines: linesFor(3200_00) });
  const id = await recordPayment(book, {
    ...of,
    accountId: CASH,
    direction: "in",
    amount: 1000_00,
    depositFor: order,
  });
  await recordPromise(book, { contactId, date: "2026-03-05" });

  const standing = (await contactProfile(book, contactId)).standings.sale;
  expect(standing).toMatchObject({ balance: -840_00, unpaid: 160_00, held: 1000_00, overdue: 160_00 });
  expect(freeCreditOf(standing)).toBe(0);
  expect((await listContacts(book, { side, sort: "lateness" })).rows[0]).toMatchObject({
    name: "Ann",
    held: 1000_00,
  });
  expect(await reminderFacts(book, contactId)).toMatchObject({ amount: 160_00, held: 1000_00 });
  expect((await followUps(book))[contactId].promisedFor).toBe("2026-03-05");
  expect(overCreditLimit(await contactById(book, contactId), 50_00)).toBe(10_00);
  expect((await paymentDetails(book, id)).party).toMatchObject({
    held: 1000_00,
    job: { id: order, isOpen: 1 },
  });

  const { open } = await beforePayment(book, { ...of, correctedId: null });
  const after = (amount) => previewPayment(open, { amount, debtIds: [] });
  expect(after(200_00)).toMatchObject({ unpaid: 0, credit: 40_00, held: 1000_00 });
  expect(after(-300_00)).toMatchObject({ unpaid: 160_00, credit: 0, held: 700_00 });

  // A statement of that day stays so after the job has been invoiced.
  const later = daysOn(book, 5);
  await convertDocument(later, { id: order });
  const period = { from: "2026-01-01", to: book.today };
  expect(await statementSummary(later, { ...of, period })).toMatchObject({
    closing: -840_00,
    unpaid: 160_00,
    held: 1000_00,
  });
  expect(await statementSummary(later, { ...of, period: null })).toMatchObject({
    closing: 2360_00,
    unpaid: 2360_00,
    held: 0,
  });
});

test("a search finds an archived contact, and a number in either of its forms", async () => {
  const book = await newBook();
  const id = await addContact(book, { name: "Ann", phone: "07400 111222" });
  await addContact(book, { name: "Bob", phone: "+44 (0)7400 333444" });
  const found = async (text) =>
    (await listContacts(book, { side, sort: "name", text })).rows.map(({ name }) => name);
  expect((await findContacts(book, { text: "+447400111222" })).rows).toMatchObject([{ id }]);
  await archiveContact(book, { id, archived: true });
  for (const text of ["ann", "+447400111222", "0044 7400 111 222", "+44 7400 11", "٠٧٤٠٠١١١٢٢٢"])
    expect(await found(text)).toEqual(["Ann"]);
  for (const text of ["", "07400 333444", "+447400333444"]) expect(await found(text)).toEqual(["Bob"]);
  expect(await found("+447400999999")).toEqual([]);
});

test("a wrong currency can be mended once the opening balance is voided", async () => {
  const book = await newBook();
  const id = await addContact(book, {
    name: "Ann",
    currency: "USD",
    openingBalances: [{ side, amount: 5_00 }],
  });
  expect(await refusalOf(updateContact(book, { id, currency: "EUR" }))).toBe("currencyFixed");
  await voidEntry(book, (await openDebts(book, { contactId: id, side })).rows[0].id);
  await updateContact(book, { id, currency: "EUR" });
  expect(await contactProfile(book, id)).toMatchObject({ currency: "EUR", currencyIsFixed: 0 });
});
