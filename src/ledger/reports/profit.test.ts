import fc from "fast-check";
import { expect, test } from "vitest";
import { CASH, newBook } from "../../../tests/support/book";
import { addDays } from "../dates/calendar";
import { cancelDocument } from "../documents/cancel";
import { returnInvoiceLines } from "../documents/returns";
import { recordSale } from "../documents/sale";
import { addProduct } from "../products/operations";
import { enterStock } from "../stock/receive";
import { profitByProduct, profitTotals } from "./profit";

const DAYS = Array.from({ length: 125 }, (_, at) => addDays("2023-11-28", at));
const sum = (rows, key) => rows.reduce((all, row) => all + row[key], 0);

/** A sale on every day across a year's end and a leap day, with a plain list of what counts. */
async function busyShop() {
  const book = await newBook("2024-04-15");
  const productId = await addProduct(book, { name: "Tea", purchasePrice: 50 });
  const [sales, costs] = [[], []];
  for (const [at, date] of DAYS.entries()) {
    const [units, unitPrice] = [2 + (at % 5), 300 + at];
    const lines = [{ productId, qty: units * 1000, unitPrice }];
    const { id } = await recordSale(book, { date, accountId: CASH, lines });
    if (at % 11 === 0) await cancelDocument(book, { id, refundAccountId: CASH });
    else sales.push({ date, units, revenue: units * unitPrice });
    if (at % 11 === 4) {
      const returned = { date: addDays(date, 3), lines: [{ position: 0, qty: 1000 }] };
      await returnInvoiceLines(book, { ...returned, invoiceId: id, refundAccountId: CASH });
      sales.push({ date: returned.date, units: -1, revenue: -unitPrice });
    }
    if (at % 9 === 5) {
      await enterStock(book, { date, lines: [{ productId, qty: 7000, unitCost: 100 + at }] });
      costs.push({ date, units: 7, value: 7 * (100 + at) });
    }
  }
  return { book, sales, costs };
}

test("any period, with part months at either end, equals the plain sum of its days", async () => {
  const { book, sales, costs } = await busyShop();
  const edges = DAYS.filter((date) => /-(01|02|15|28|29|30|31)$/.test(date));
  const anyDays = fc.sample(fc.tuple(fc.constantFrom(...DAYS), fc.constantFrom(...DAYS)), {
    seed: 1,
    numRuns: 200,
  });
  for (const ends of [...edges.flatMap((one) => edges.map((other) => [one, other])), ...anyDays]) {
    const [from, to] = [...ends].sort();
    const sold = sales.filter(({ date }) => date >= from && date <= to);
    const bought = costs.filter(({ date }) => date <= to);
    const units = sum(sold, "units");
    const cost = bought.length
      ? Math.round((units * sum(bought, "value")) / sum(bought, "units"))
      : units * 50;
    const { rows } = await profitByProduct(book, { from, to });
    expect(rows, `${from} to ${to}`).toMatchObject(
      sold.length ? [{ qty: units * 1000, revenue: sum(sold, "revenue"), cost }] : [],
    );
  }
});

test("revenue without a known cost is no profit", () => {
  expect(
    profitTotals([
      { revenue: 100, cost: 60 },
      { revenue: 30, cost: null },
    ]),
  ).toEqual({ revenue: 130, cost: 60, profit: 40, uncosted: 30 });
});
