import { expect, test } from "vitest";
import { linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { addContact, archiveContact } from "../contacts/operations";
import { addProduct } from "../products/operations";
import { cancelDocument } from "./cancel";
import { correctDocument } from "./correct";
import { issueDocument, reviseDocument } from "./operations";
import { firstRepeatOf } from "./repeatDates";
import { repeatingInvoices, repeatInvoice, shortagesOfCopies, stopRepeating, takeTurns } from "./repeats";
import { recordSale } from "./sale";
import { documentView } from "./view";

async function repeating(date, every, lastDate = null) {
  const book = await newBook(date);
  const contactId = await addContact(book, { name: "Ann", paymentTermDays: 14 });
  const { id: invoiceId } = await recordSale(book, { contactId, lines: linesFor(500_00), notes: "Rent" });
  await repeatInvoice(book, { invoiceId, every, nextDate: firstRepeatOf(date, every, date), lastDate });
  async function readyOn(today) {
    book.today = today;
    return (await repeatingInvoices(book)).ready;
  }
  return { book, contactId, invoiceId, readyOn };
}
const datesOf = (turns) => turns.map(({ date }) => date);

test.each([
  ["2028-01-31", "month", "2028-05-30", ["2028-02-29", "2028-03-31", "2028-04-30"]],
  ["2026-11-30", "quarter", "2027-05-30", ["2027-02-28", "2027-05-30"]],
  ["2028-02-29", "year", "2032-03-01", ["2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"]],
  [
    "2026-03-02",
    "week",
    "2026-04-06",
    ["2026-03-09", "2026-03-16", "2026-03-23", "2026-03-30", "2026-04-06"],
  ],
])("from %s, every %s, by %s", async (date, every, today, dates) => {
  const { readyOn } = await repeating(date, every);
  expect(await readyOn(date)).toEqual([]);
  expect(datesOf(await readyOn(today))).toEqual(dates);
});

test("an old invoice that starts to repeat bills no day that has passed", () => {
  expect(firstRepeatOf("2025-01-31", "month", "2026-02-10")).toBe("2026-02-28");
  expect(firstRepeatOf("2026-01-10", "month", "2026-02-10")).toBe("2026-02-10");
});

test("each missed date is issued once, under its own date, and is not late at once", async () => {
  const { book, readyOn } = await repeating("2026-03-02", "week");
  const turns = await readyOn("2026-04-06");
  await takeTurns(book, { turns: [turns[2]], as: "skipped" });
  expect(await refusalOf(takeTurns(book, { turns, as: "issued" }))).toBe("repeatChanged");
  const rest = await readyOn("2026-04-06");
  expect(datesOf(rest)).toEqual(["2026-03-09", "2026-03-16", "2026-03-30", "2026-04-06"]);

  const ids = await takeTurns(book, { turns: rest, as: "issued" });
  expect(await Promise.all(ids.map((id) => documentView(book, id)))).toMatchObject(
    datesOf(rest).map((issueDate) => ({ issueDate, dueDate: "2026-04-20", open: 500_00, notes: "Rent" })),
  );
  expect(await refusalOf(takeTurns(book, { turns: rest, as: "issued" }))).toBe("repeatChanged");
  const again = { invoiceId: ids[0], every: "week", nextDate: "2026-04-06", lastDate: null };
  expect(await refusalOf(repeatInvoice(book, again))).toBe("repeatedUntil");

  const [next] = await takeTurns(book, { turns: await readyOn("2026-04-13"), as: "issued" });
  expect((await documentView(book, next)).dueDate).toBe("2026-04-27");
});

test("a series follows its latest invoice, and issues nothing but what was seen", async () => {
  const { book, contactId, invoiceId, readyOn } = await repeating("2026-01-31", "month");
  const seen = await readyOn("2026-02-28");
  await correctDocument(book, { id: invoiceId, contactId, lines: linesFor(550_00) });
  expect(await refusalOf(takeTurns(book, { turns: seen, as: "issued" }))).toBe("repeatChanged");

  const [id] = await takeTurns(book, { turns: await readyOn("2026-02-28"), as: "draft" });
  expect(await documentView(book, id)).toMatchObject({ state: "draft", total: 550_00 });
  await reviseDocument(book, { id, contactId, date: "2026-02-28", lines: linesFor(600_00) });
  await issueDocument(book, id);
  await repeatInvoice(book, { invoiceId: id, every: "month", nextDate: "2026-04-30", lastDate: null });
  expect(await readyOn("2026-05-31")).toMatchObject([
    { date: "2026-04-30", total: 600_00 },
    { date: "2026-05-31", total: 600_00 },
  ]);
});

test.each([
  ["is stopped", ({ book }) => stopRepeating(book, 1)],
  ["has only a cancelled invoice", ({ book, invoiceId }) => cancelDocument(book, { id: invoiceId })],
  [
    "is an archived customer's",
    ({ book, contactId }) => archiveContact(book, { id: contactId, archived: true }),
  ],
])("a series ends on its last date, and sooner when it %s", async (_, end) => {
  const series = await repeating("2026-01-05", "month", "2026-03-05");
  expect(datesOf(await series.readyOn("2026-12-01"))).toEqual(["2026-02-05", "2026-03-05"]);
  await end(series);
  expect(await series.readyOn("2026-12-01")).toEqual([]);
});

test("the copies that are ready are short of stock together", async () => {
  const book = await newBook();
  const productId = await addProduct(book, { name: "Milk", salePrice: "100", openingStock: { qty: 25_000 } });
  const contactId = await addContact(book, { name: "Ann" });
  const { id } = await recordSale(book, {
    contactId,
    lines: [{ productId, qty: 10_000 }, ...linesFor(1_00)],
  });
  expect(await shortagesOfCopies(book, [id])).toEqual([]);
  expect(await shortagesOfCopies(book, [id, id])).toMatchObject([{ name: "Milk", after: -5_000 }]);
});
