import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { newBook, refusalOf } from "../../../tests/support/book";
import { addDebtor, daysOn, invoice, pay } from "../../../tests/support/debtors";
import { addContact, deleteContact } from "../contacts/operations";
import { debtors } from "../debts/debtors";
import { voidPayment } from "../payments/operations";
import { followUps, promiseState } from "./followUps";
import { logReminder, reminderHistory, withdrawReminder } from "./log";
import { suggestTone } from "./model";
import { reminderFacts } from "./owed";
import { recordPromise, removePromise } from "./promises";
import { roundStep } from "./round";
import { fillTemplate, ownTemplates, resetTemplate, saveTemplate, templateFrom } from "./templates";

async function remind(book, contactId) {
  const { amount, suggestedTone } = await reminderFacts(book, contactId);
  return logReminder(book, { contactId, amount, tone: suggestedTone, channel: "whatsapp" });
}

const promiseOf = async (book, contactId) =>
  promiseState((await followUps(book))[contactId]?.promisedFor, book.today);

describe("what a reminder asks for", () => {
  test("is what Collections shows as overdue, for any debts and any payment", async () => {
    const debt = fc.tuple(fc.integer({ min: 1, max: 99_999 }), fc.integer({ min: -30, max: 90 }));
    const property = fc.asyncProperty(
      fc.array(debt, { maxLength: 5 }),
      fc.integer({ min: 1, max: 150_000 }),
      async (debts, paid) => {
        const book = await newBook();
        const contactId = await addContact(book, { name: "Ann" });
        for (const [amount, daysLate] of debts) await invoice(book, contactId, amount, daysLate);
        await pay(book, contactId, paid);
        const [row] = (await debtors(book, { side: "sale", bucket: "all" })).rows;
        const facts = await reminderFacts(book, contactId);
        expect(facts && [facts.amount, facts.balance, facts.oldestDueDate]).toEqual(
          row ? [row.overdue || row.balance, row.balance, row.oldestDueDate] : null,
        );
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 40 });
  });

  test("cannot be logged once it has been paid, in part or in full", async () => {
    const book = await newBook();
    const contactId = await addDebtor(book, { name: "Ann" }, 100_00, 10);
    const stale = { contactId, amount: 100_00, tone: "firm", channel: "sms" };
    await pay(book, contactId, 40_00);
    expect(await refusalOf(logReminder(book, stale))).toBe("amountChanged");
    await pay(book, contactId, 60_00);
    expect(await refusalOf(logReminder(book, stale))).toBe("nothingOwed");
  });
});

describe("the suggested tone", () => {
  test.each([
    [0, 4, false, "notDue"],
    [30, 0, false, "friendly"],
    [31, 0, false, "firm"],
    [400, 0, false, "firm"],
    [5, 1, false, "firm"],
    [5, 0, true, "firm"],
    [30, 5, false, "firm"],
    [31, 2, false, "final"],
    [61, 1, false, "final"],
  ])("%i days late, %i reminders, broken promise %s: %s", (daysLate, timesReminded, brokePromise, tone) => {
    expect(suggestTone({ daysLate, timesReminded, brokePromise })).toBe(tone);
  });

  test("hardens from the next day, and starts afresh for a new debt", async () => {
    const book = await newBook();
    const contactId = await addDebtor(book, { name: "Ann" }, 100_00, 5);
    await remind(book, contactId);
    expect((await reminderFacts(book, contactId)).suggestedTone).toBe("friendly");
    expect((await reminderFacts(daysOn(book, 1), contactId)).suggestedTone).toBe("firm");

    const later = daysOn(book, 200);
    await pay(later, contactId, 100_00);
    await invoice(later, contactId, 30_00, 5);
    expect(await reminderFacts(later, contactId)).toMatchObject({
      suggestedTone: "friendly",
      remindedOn: null,
    });
  });
});

test("the log keeps date, channel and amount, newest first, and a reminder can be withdrawn", async () => {
  const book = await newBook("2026-01-15");
  const contactId = await addDebtor(book, { name: "Ann" }, 100_00, 5);
  await remind(book, contactId);
  await pay(book, contactId, 25_00);
  const second = await remind(daysOn(book, 4), contactId);
  expect(await reminderHistory(book, { contactId, limit: 1 })).toMatchObject({
    reminders: [{ date: "2026-01-19", channel: "whatsapp", amount: 75_00 }],
    hasMore: true,
  });
  await withdrawReminder(book, second);
  expect((await followUps(book))[contactId].remindedOn).toBe("2026-01-15");
});

describe("a promise to pay", () => {
  test("rests through its day, breaks after it, is kept by paying and breaks again if that is voided", async () => {
    const book = await newBook("2026-01-15");
    const contactId = await addDebtor(book, { name: "Ann" }, 100_00, 5);
    await invoice(book, contactId, 70_00, -2);
    await recordPromise(book, { contactId, date: "2026-01-20" });
    const after = daysOn(book, 6);
    expect(await promiseOf(daysOn(book, 5), contactId)).toBe("resting");
    await pay(book, contactId, 99_00);
    expect(await promiseOf(after, contactId)).toBe("broken");

    // The 70.00 fell due meanwhile, but was not what they promised.
    const lastPayment = await pay(book, contactId, 1_00);
    expect(await promiseOf(after, contactId)).toBeNull();
    await voidPayment(after, lastPayment);
    expect(await promiseOf(after, contactId)).toBe("broken");
    await removePromise(book, contactId);
    expect(await promiseOf(after, contactId)).toBeNull();
  });

  test("is refused for a past day and for someone who owes nothing, who can still be deleted", async () => {
    const book = await newBook("2026-01-15");
    const owing = await addDebtor(book, { name: "Ann" }, 100_00, -5);
    const unused = await addContact(book, { name: "Bob" });
    expect(await refusalOf(recordPromise(book, { contactId: owing, date: "2026-01-14" }))).toBe("dateInPast");
    expect(await refusalOf(recordPromise(book, { contactId: unused, date: "2026-01-15" }))).toBe(
      "nothingOwed",
    );
    await recordPromise(book, { contactId: owing, date: "2026-01-16" });
    expect(await promiseOf(book, owing)).toBe("resting");
    expect(await refusalOf(deleteContact(book, unused))).toBeUndefined();
  });
});

test("a round goes from the largest debt down, and leaves out the reminded, resting, skipped and paid", async () => {
  const book = await newBook("2026-01-15");
  const ids = {};
  for (const [at, name] of ["lately", "resting", "longAgo", "broken", "pays", "last"].entries()) {
    ids[name] = await addDebtor(book, { name }, 900_00 - at, name === "last" ? 70 : 10);
  }
  await addDebtor(book, { name: "notDue" }, 999_00, 0);
  await remind(daysOn(book, -3), ids.lately);
  await remind(daysOn(book, -4), ids.longAgo);
  await recordPromise(book, { contactId: ids.resting, date: book.today });
  await recordPromise(daysOn(book, -2), { contactId: ids.broken, date: "2026-01-14" });
  const next = async (skipped = [], bucket = "overdue") =>
    (await roundStep(book, { bucket, skipped })).next?.contact.name;

  expect(await next()).toBe("longAgo");
  expect(await next([], "over60")).toBe("last");
  await remind(book, ids.longAgo);
  expect(await next()).toBe("broken");
  expect(await next([ids.broken])).toBe("pays");
  await pay(book, ids.pays, 900_00);
  expect(await next([ids.broken])).toBe("last");
  expect(await roundStep(book, { bucket: "overdue", skipped: [ids.broken, ids.last] })).toEqual({
    next: null,
    counts: { waiting: 0, remindedToday: 1, skipped: 2, resting: 1, remindedLately: 1 },
  });
});

describe("the owner's templates", () => {
  const values = { name: "Al", amount: "$5.00", date: "Jan 5", balance: "$15.00", business: "Al (Shop)" };

  test("are kept by language and tone until reset", async () => {
    const book = await newBook();
    await saveTemplate(book, { language: "es", tone: "firm", text: " Debe {amount} " });
    expect((await ownTemplates(book, "es")).templates).toEqual([
      { tone: "firm", text: "Debe {amount}", checked: 1 },
    ]);
    expect((await ownTemplates(book, "en")).templates).toEqual([]);
    await resetTemplate(book, { language: "es", tone: "firm" });
    expect((await ownTemplates(book, "es")).templates).toEqual([]);
  });

  test.each([
    ["Pay $5.00", "placeholderRequired"],
    ["", "placeholderRequired"],
    ["{nmae}, pay {amount}", "placeholderUnknown"],
    ["{amount}".repeat(501), "textTooLong"],
  ])("refuse a wording that cannot work (%#)", async (text, code) => {
    expect(await refusalOf(saveTemplate(await newBook(), { language: "en", tone: "firm", text }))).toBe(code);
  });

  test("are made from a message by whole values only", () => {
    expect(templateFrom("Al! Also $5.00 of $15.00 by Jan 5. Al (Shop)", values)).toBe(
      "{name}! Also {amount} of {balance} by {date}. {business}",
    );
    expect(templateFrom("Pay $5.00", { ...values, balance: "$5.00" })).toBe("Pay {amount}");
  });

  test("are filled in one pass", () => {
    expect(fillTemplate("{name}: {amount}", { ...values, name: "{amount} $&" })).toBe("{amount} $&: $5.00");
  });
});
