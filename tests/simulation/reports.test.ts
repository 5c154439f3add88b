import { expect, test } from "vitest";
import { openDatabase } from "@/database/open";
import { allAccounts } from "@/ledger/accounts/queries";
import { auditBooks } from "@/ledger/audit/audit";
import { filedPeriods, markAsFiled, reopenPeriod } from "@/ledger/business/filedPeriods";
import { businessDetails } from "@/ledger/business/queries";
import { addDays } from "@/ledger/dates/calendar";
import { Refusal } from "@/ledger/refusal";
import { isSumOfRecords, productsBehind, recordsBehind } from "@/ledger/reports/behind";
import { earnings, expensesByCategory } from "@/ledger/reports/earnings";
import { vatReport } from "@/ledger/reports/vat";
import { likelyMoves } from "@/ledger/today/clock";
import { daysAhead, mendDates } from "@/ledger/today/mendDates";
import { Dice } from "../../tools/ledger/dice";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";
import { allRows } from "../support/pages";
import { DECK } from "./moves";
import { playMoves } from "./play";
import { World } from "./world";

const SEEDS = [1, 2, 3];
const ALL_TIME = { from: "2000-01-01", to: "2099-12-31" };
const sum = (rows, name = "amount") => rows.reduce((all, row) => all + row[name], 0);

async function playedBook(seed) {
  const book = await playMoves(await openDatabase(nodeDriver()), seed, 900);
  for (const { from } of await filedPeriods(book)) await reopenPeriod(book, from);
  return book;
}

test.each(SEEDS)("seed %i: what each line of Earnings and VAT opens adds up to it", async (seed) => {
  const book = await playedBook(seed);
  for (const period of [ALL_TIME, { from: "2026-01-20", to: "2026-04-10" }]) {
    const vat = (await vatReport(book, period)).map(({ currency, sales, purchases, expenses }) => ({
      currency,
      salesVat: sum(sales, "vat"),
      purchasesVat: sum(purchases, "vat"),
      expensesVat: expenses,
    }));
    const byCategory = await expensesByCategory(book, period);
    for (const { currency, profit: _, ...figures } of [...(await earnings(book, period)), ...vat]) {
      for (const [figure, amount] of Object.entries(figures)) {
        if (currency !== "EUR" && ["costOfGoods", "stockLost", "ownUse"].includes(figure)) continue;
        const query = isSumOfRecords(figure) ? recordsBehind : productsBehind;
        expect(sum(await allRows(book, query, { ...period, currency, figure })), figure).toBe(amount);
        if (figure === "expenses")
          expect(sum(byCategory.filter((each) => each.currency === currency))).toBe(amount);
      }
    }
  }
});

test.each(SEEDS)("seed %i: no operation changes the VAT of a filed period", async (seed) => {
  const book = await playedBook(seed);
  const period = { from: ALL_TIME.from, to: addDays(book.today, -10) };
  await markAsFiled(book, period);
  const filed = await vatReport(book, period);
  expect(filed).not.toEqual([]);

  const dice = new Dice(seed);
  const world = new World(dice, book);
  const deck = DECK.filter(({ operation }) => operation !== reopenPeriod);
  for (let step = 0; step < 900; step++) {
    // Now and then the clock is set back into the period.
    world.book = { ...book, today: addDays(book.today, dice.chance(0.1) ? -20 : 0) };
    const { operation, input } = dice.pick(deck);
    const given = await input(world);
    await operation(world.answering(), given).catch((error) => expect(error).toBeInstanceOf(Refusal));
    expect(await vatReport(book, period), JSON.stringify(given)).toEqual(filed);
  }
});

test.each(SEEDS)("seed %i: mending dates leaves sound books with the same money and VAT", async (seed) => {
  const played = await playedBook(seed);
  const book = { ...played, today: addDays(played.today, -30) };
  const figures = async () => [await allAccounts(book), await vatReport(book, ALL_TIME)];
  const before = await figures();
  const moves = likelyMoves(await daysAhead(book), book.today).map(({ from }) => ({ from, to: book.today }));
  expect(moves.length).toBeGreaterThan(5);

  await mendDates(book, { moves });
  expect([await daysAhead(book), await auditBooks(book), await figures()]).toEqual([[], [], before]);
  expect((await businessDetails(book)).lastRecordOn).toBe(book.today);
});
