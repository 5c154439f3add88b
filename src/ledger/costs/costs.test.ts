import fc from "fast-check";
import { expect, test } from "vitest";
import { CASH, newBook } from "../../../tests/support/book";
import { auditBooks, repairTotals } from "../audit/audit";
import { addContact } from "../contacts/operations";
import { cancelDocument } from "../documents/cancel";
import { convertDocument } from "../documents/convert";
import { createDocument } from "../documents/operations";
import { returnInvoiceLines } from "../documents/returns";
import { recordSale } from "../documents/sale";
import { sumOf } from "../money/units";
import { addProduct } from "../products/operations";
import { earnings } from "../reports/earnings";
import { adjustStock } from "../stock/adjust";
import { undoBatch } from "../stock/batches";
import { enterStock } from "../stock/receive";

const DAYS = [1, 2, 3, 4, 5, 6, 7, 8];
const dateOf = (day) => `2026-01-0${day}`;
const PURCHASE_PRICE = 70;

async function shop() {
  const book = await newBook("2026-01-08");
  const contactId = await addContact(book, { name: "Ann", type: "both" });
  const productId = await addProduct(book, {
    name: "Tea",
    purchasePrice: String(PURCHASE_PRICE),
    salePrice: "900",
  });
  return { book, contactId, productId };
}

async function figuresOn(book, day) {
  const [{ costOfGoods = 0, stockLost = 0 } = {}] = await earnings(book, {
    from: dateOf(day),
    to: dateOf(day),
  });
  return { costOfGoods, stockLost };
}

const happening = fc
  .record({
    kind: fc.constantFrom("entry", "bought", "sold", "sold", "spoiled"),
    day: fc.constantFrom(...DAYS),
    /** Of the invoice that follows a delivery note, and of the return of one unit. */
    invoiceDay: fc.option(fc.constantFrom(...DAYS), { freq: 2 }),
    returnDay: fc.option(fc.constantFrom(...DAYS), { freq: 2 }),
    units: fc.integer({ min: 1, max: 12 }),
    price: fc.integer({ min: 1, max: 500 }),
    undone: fc.constantFrom(false, false, false, true),
  })
  .map(({ returnDay, ...each }) => ({
    ...each,
    returnDay:
      returnDay && ["bought", "sold"].includes(each.kind)
        ? Math.max(returnDay, each.invoiceDay ?? each.day)
        : null,
  }));

/** The steps by which it is entered, which must keep their order. */
function stepsOf({ book, contactId, productId }, { kind, day, invoiceDay, returnDay, units, price, undone }) {
  const [date, qty, unitPrice] = [dateOf(day), units * 1000, String(price)];
  const made = [];
  if (kind === "entry" || kind === "spoiled") {
    const lines = [{ productId, qty, unitCost: unitPrice }];
    const move = async () =>
      kind === "entry"
        ? (await enterStock(book, { date, lines })).batchId
        : adjustStock(book, { reason: "spoilage", date, lines });
    return [async () => made.push(await move()), () => undone && undoBatch(book, made[0])];
  }
  const side = kind === "sold" ? "sale" : "purchase";
  const type = invoiceDay ? "delivery" : "invoice";
  // The supplier's invoice corrects the price on the delivery note.
  const lines = [{ productId, qty, unitPrice: invoiceDay ? "999" : unitPrice }];
  const prices = side === "purchase" ? [{ position: 0, unitPrice }] : undefined;
  const one = [{ position: 0, qty: 1000 }];
  return [
    async () => made.push(await createDocument(book, { type, side, contactId, date, lines })),
    async () =>
      invoiceDay &&
      made.push((await convertDocument(book, { id: made[0], date: dateOf(invoiceDay), prices })).id),
    async () =>
      returnDay &&
      made.push(
        (await returnInvoiceLines(book, { invoiceId: made.at(-1), date: dateOf(returnDay), lines: one })).id,
      ),
    async () => {
      while (undone && made.length > 0) await cancelDocument(book, { id: made.pop() });
    },
  ];
}

/** The rule, day by day, in thousandths of a cent. */
function dueFigures(history) {
  const standing = history.filter(({ undone }) => !undone);
  const due = Object.fromEntries(DAYS.map((day) => [day, { costOfGoods: 0, stockLost: 0 }]));
  let [held, average] = [0, null];
  for (const day of DAYS) {
    const those = (...kinds) => standing.filter((each) => each.day === day && kinds.includes(each.kind));
    const kept = ({ units, returnDay }) => units - (returnDay ? 1 : 0);
    const came = sumOf(those("entry", "bought"), kept);
    if (came > 0) {
      const old = average === null ? 0 : Math.max(0, held);
      const worth = sumOf(those("entry", "bought"), (each) => kept(each) * each.price * 1000);
      average = Math.round((old * average + worth) / (old + came));
    }
    const unitCost = came > 0 || (average !== null && held > 0) ? average : PURCHASE_PRICE * 1000;
    const costOf = (units) => Math.round((units * unitCost) / 1000);
    for (const { units, invoiceDay, returnDay } of those("sold")) {
      due[invoiceDay ?? day].costOfGoods += costOf(units);
      if (returnDay) due[returnDay].costOfGoods -= costOf(1);
    }
    due[day].stockLost = sumOf(those("spoiled"), ({ units }) => costOf(units));
    const takenBack = standing.filter(({ kind, returnDay }) => kind === "sold" && returnDay === day).length;
    held += came + takenBack - sumOf(those("sold", "spoiled"), ({ units }) => units);
  }
  return Object.values(due);
}

test("each day's costs follow the rule, in whatever order history is entered, corrected and undone", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(happening, { maxLength: 14, size: "max" }),
      fc.infiniteStream(fc.noBias(fc.nat())),
      async (history, picks) => {
        const trader = await shop();
        let waiting = history.map((each) => stepsOf(trader, each));
        while (waiting.length > 0) {
          await waiting[picks.next().value % waiting.length].shift()();
          waiting = waiting.filter((steps) => steps.length > 0);
        }
        expect(await Promise.all(DAYS.map((day) => figuresOn(trader.book, day)))).toEqual(
          dueFigures(history),
        );
        expect(await auditBooks(trader.book)).toEqual([]);
        await trader.book.database.close();
      },
    ),
    { seed: 1, numRuns: 60 },
  ));

test.each([
  ["lineCosts", "UPDATE document_lines SET cost = cost + 1"],
  ["lineCosts", "UPDATE document_lines SET cost = NULL"],
  ["averageCosts", "UPDATE product_averages SET average = '150.001' WHERE date = '2026-01-03'"],
  ["averageCosts", "DELETE FROM product_averages WHERE date = '2026-01-01'"],
  ["averageCosts", "INSERT INTO product_averages VALUES (1, '2026-01-07', '1')"],
  ["productDays", "UPDATE product_days SET closing = 0 WHERE date = '2026-01-01'"],
  ["productDays", "DELETE FROM product_days WHERE date = '2026-01-04'"],
  ["stockLosses", "UPDATE stock_losses SET lost = 0, own_use = lost"],
  ["stockLosses", "DELETE FROM stock_losses"],
  ["tradeDays", "UPDATE trade_days SET cost = 0"],
])("the audit finds %s wrong after %s, and a repair mends it", async (check, tampering) => {
  const { book, productId } = await shop();
  const on = (day, qty, unitCost) => ({ date: dateOf(day), lines: [{ productId, qty, unitCost }] });
  await enterStock(book, on(1, 10_000, "100"));
  await enterStock(book, on(3, 10_000, "200"));
  await recordSale(book, { ...on(4, 4000), accountId: CASH });
  await adjustStock(book, { ...on(4, 1000), reason: "spoilage" });

  await book.database.write((sql) => sql.script(tampering));
  expect(await auditBooks(book)).toContainEqual(expect.objectContaining({ check, repairable: true }));
  await repairTotals(book);
  expect(await auditBooks(book)).toEqual([]);
  expect(await figuresOn(book, 4)).toEqual({ costOfGoods: 600, stockLost: 150 });
});

test("a return is costed again with its invoice, also when both are dated before the goods left", async () => {
  const { book, contactId, productId } = await shop();
  const lines = [{ productId, qty: 2000 }];
  const id = await createDocument(book, {
    type: "delivery",
    side: "sale",
    contactId,
    date: dateOf(6),
    lines,
  });
  const { id: invoiceId } = await convertDocument(book, { id, date: dateOf(1) });
  await returnInvoiceLines(book, { invoiceId, date: dateOf(2), lines: [{ position: 0, qty: 1000 }] });
  await enterStock(book, { date: dateOf(4), lines: [{ productId, qty: 9000, unitCost: "300" }] });
  expect((await figuresOn(book, 2)).costOfGoods).toBe(-300);
});

test("a cost past the largest amount is unknown, and refuses no sale", async () => {
  const { book, contactId } = await shop();
  const productId = await addProduct(book, {
    name: "Gold",
    purchasePrice: "100000000000000",
    salePrice: "100",
  });
  await recordSale(book, { contactId, lines: [{ productId, qty: 3_000_000_000 }] });
  const [figures] = await earnings(book, { from: book.today, to: book.today });
  expect(figures).toMatchObject({ sales: 300_000_000, costOfGoods: 0, uncosted: 300_000_000 });
  expect(await auditBooks(book)).toEqual([]);
});
