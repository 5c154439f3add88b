import { expect, test } from "vitest";
import { CASH, linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { countAccount } from "../../../tests/support/counts";
import { accountDetails } from "../accounts/queries";
import { businessDetails } from "../business/queries";
import { addContact } from "../contacts/operations";
import { addDays } from "../dates/calendar";
import { repeatingInvoices, repeatInvoice, takeTurns } from "../documents/repeats";
import { returnInvoiceLines } from "../documents/returns";
import { recordSale } from "../documents/sale";
import { clockDoubt, likelyMoves } from "./clock";
import { daysAhead, mendDates, MOST_DAYS_AHEAD } from "./mendDates";
import { todayFigures } from "./queries";

const TODAY = "2026-03-16";
const WRONG = "2031-07-01";
const doubtOn = async (book, today) => clockDoubt(await businessDetails(book), today);

test("a sale under a wrong clock is in the count, is noticed, and can be moved to its day", async () => {
  const book = await newBook(TODAY);
  const jumped = { ...book, today: WRONG };
  expect(await doubtOn(book, WRONG)).toBeNull();
  await recordSale(jumped, { accountId: CASH, lines: linesFor(10_00) });
  const contactId = await addContact(book, { name: "Ann", paymentTermDays: 7 });
  await recordSale(jumped, { contactId, lines: linesFor(5_00) });
  expect(await countAccount(book, { accountId: CASH, counted: 10_00 })).toMatchObject({
    lines: { sales: 10_00 },
    difference: 0,
  });
  expect([await doubtOn(book, TODAY), await doubtOn(book, "2031-06-30")]).toEqual(["recordsAhead", null]);

  await mendDates(book, { moves: likelyMoves(await daysAhead(book), TODAY) });
  expect([await doubtOn(book, TODAY), await doubtOn(book, WRONG)]).toEqual([null, "longPause"]);
  expect((await accountDetails(book, CASH)).balance).toBe(10_00);
  expect((await todayFigures(book)).takings).toMatchObject([{ sold: 15_00, received: 10_00 }]);
  const overdueOn = async (today) => (await todayFigures({ ...book, today })).receivables[0].overdue;
  expect([await overdueOn("2026-03-23"), await overdueOn("2026-03-24")]).toEqual([0, 5_00]);
});

test("days of one spell keep their distance, and a wrong year keeps its day", () => {
  const likely = (...days) => likelyMoves(days, TODAY).map(({ to }) => to);
  expect(likely("2029-01-05", "2031-06-29", WRONG)).toEqual([TODAY, "2026-03-14", TODAY]);
  expect(likely("2027-03-10", "2027-03-12")).toEqual(["2026-03-10", "2026-03-12"]);
  expect(likely("2028-02-29")).toEqual([TODAY]);
});

test("nothing is moved to the future, before its invoice, or when it is today that is wrong", async () => {
  const book = await newBook(TODAY);
  const { id: invoiceId } = await recordSale(book, { accountId: CASH, lines: linesFor(10_00) });
  const lines = [{ position: 0, qty: 1000 }];
  await returnInvoiceLines({ ...book, today: WRONG }, { invoiceId, lines, refundAccountId: CASH });
  const moving = (to, from = WRONG) => refusalOf(mendDates(book, { moves: [{ from, to }] }));
  expect(await moving("2026-03-17")).toBe("dateInFuture");
  expect(await moving("2026-03-15")).toBe("returnBeforeInvoice");
  expect(await moving("2026-03-01", TODAY)).toBe("notFound");
  for (let day = 1; day <= MOST_DAYS_AHEAD; day++)
    await recordSale({ ...book, today: addDays(TODAY, day) }, { accountId: CASH, lines: linesFor(1) });
  expect(await moving(TODAY)).toBe("tooManyDaysAhead");
});

test("a repeat that began under a wrong clock moves with its first invoice, and no other does", async () => {
  const book = await newBook(TODAY);
  const contactId = await addContact(book, { name: "Ann" });
  async function repeating(today, date, nextDate) {
    const { id: invoiceId } = await recordSale(
      { ...book, today },
      { contactId, lines: linesFor(5_00), date },
    );
    await repeatInvoice(book, { invoiceId, every: "month", nextDate, lastDate: null });
  }
  await repeating(TODAY, "2026-03-01", "2026-04-01");
  const ahead = { ...book, today: "2026-06-01" };
  const { ready } = await repeatingInvoices(ahead);
  await takeTurns(ahead, { turns: ready.slice(0, 2), as: "skipped" });
  await takeTurns(ahead, { turns: ready.slice(2), as: "issued" });
  await repeating("2031-02-01", "2031-02-01", "2031-03-01");
  await repeating(TODAY, TODAY, "2026-12-24");

  await mendDates(book, { moves: (await daysAhead(book)).map((from) => ({ from, to: "2026-03-14" })) });
  const { repeats } = await repeatingInvoices(book);
  expect(repeats.map(({ nextDate }) => nextDate)).toEqual(["2026-04-14", "2026-07-01", "2026-12-24"]);
});
