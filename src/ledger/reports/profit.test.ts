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
  const productId = await addProduct(book, { name: "Tea", purchasePrice: "50" });
  const sales = [];
  // Thousandths of a cent. Between deliveries the shelf sometimes runs empty, and the purchase price stands in.
  let [received, average] = [0, null];
  for (const [at, date] of DAYS.entries()) {
    const held =
      received -
      sum(
        sales.filter((sale) => sale.date < date),
        "units",
      );
    const isDelivered = at % 9 === 5;
    if (isDelivered) {
      await enterStock(book, { date, lines: [{ productId, qty: 36_000, unitCost: String(100 + at) }] });
      const kept = average === null ? 0 : Math.max(0, held);
      average = Math.round((kept * average + 36 * (100 + at) * 1000) / (kept + 36));
      received += 36;
    }
    const unitCost = isDelivered || (average !== null && held > 0) ? average : 50_000;
    const costOf = (units) => Math.round((units * unitCost) / 1000);

    const [units, price] = [2 + (at % 5), 300 + at];
    const lines = [{ productId, qty: units * 1000, unitPrice: String(price) }];
    const { id } = await recordSale(book, { date, accountId: CASH, lines });
    if (at % 11 === 0) await cancelDocument(book, { id, refundAccountId: CASH });
    else sales.push({ date, units, revenue: units * price, cost: costOf(units) });
    if (at % 11 === 4) {
      const returned = { date: addDays(date, 3), lines: [{ position: 0, qty: 1000 }] };
      await returnInvoiceLines(book, { ...returned, invoiceId: id, refundAccountId: CASH });
      sales.push({ date: returned.date, units: -1, revenue: -price, cost: -costOf(1) });
    }
  }
  return { book, sales };
}

test("any period, with part months at either end, equals the plain sum of its days", async () => {
  const { book, sales } = await busyShop();
  const edges = DAYS.filter((date) => /-(01|02|15|28|29|30|31)$/.test(date));
  const anyDays = fc.sample(fc.tuple(fc.constantFrom(...DAYS), fc.constantFrom(...DAYS)), {
    seed: 1,
    numRuns: 200,
  });
  for (const ends of [...edges.flatMap((one) => edges.map((other) => [one, other])), ...anyDays]) {
    const [from, to] = [...ends].sort();
    const sold = sales.filter(({ date }) => date >= from && date <= to);
    const units = sum(sold, "units");
    const cost = sum(sold, "cost");
    const { rows } = await profitByProduct(book, { from, to });
    expect(rows, `${from} to ${to}`).toMatchObject(
      sold.length ? [{ qty: units * 1000, revenue: sum(sold, "revenue"), cost }] : [],
    );
  }
});

test("revenue without a known cost is no profit", () => {
  expect(
    profitTotals([
      { revenue: 100, cost: 60, profit: 40, uncosted: 0 },
      { revenue: 30, cost: null, profit: null, uncosted: 30 },
    ]),
  ).toEqual({ revenue: 130, cost: 60, profit: 40, uncosted: 30 });
});
