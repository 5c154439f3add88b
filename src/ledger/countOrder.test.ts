import fc from "fast-check";
import { expect, test } from "vitest";
import { CASH, linesFor, MAIN, newBook, refusalOf } from "../../tests/support/book";
import { countAccount, countStock } from "../../tests/support/counts";
import { addAccount, updateAccount } from "./accounts/operations";
import { accountFlow } from "./accounts/period";
import { transferMoney } from "./accounts/transfer";
import { auditBooks } from "./audit/audit";
import { cancelDocument } from "./documents/cancel";
import { recordSale } from "./documents/sale";
import { correctPayment, recordPayment, voidPayment } from "./payments/operations";
import { productDetail, productProfit } from "./products/detail";
import { addProduct, updateProduct } from "./products/operations";
import { earnings } from "./reports/earnings";
import { adjustStock } from "./stock/adjust";
import { undoBatch } from "./stock/batches";
import { enterStock } from "./stock/receive";
import { transferStock } from "./stock/transfer";
import { addWarehouse } from "./stock/warehouses";

const dateOf = (day) => `2026-01-0${day}`;
const TODAY = dateOf(7);
/** The days of the two counts. */
const [FIRST, LAST] = [2, 5];

const lateEntries = fc.array(
  fc.record({
    way: fc.nat(3),
    size: fc.integer({ min: 1, max: 9000 }),
    day: fc.integer({ min: 1, max: 6 }),
    countOrder: fc.constantFrom("before", "after", "afterAll"),
    undone: fc.boolean(),
  }),
  { maxLength: 12, size: "max" },
);

/** The first of them sometimes agrees with the book. */
const counts = fc.tuple(fc.constantFrom(0, 4000), fc.constantFrom(0, 4000, 9000));

/** What an entry adds to the figure at the end of a count's day. */
const isOnTopOf = (countDay, { day, countOrder }) =>
  countOrder === "afterAll" || day > countDay || (day === countDay && countOrder === "after");

/** Each way makes an entry, and gives its change and how to undo it. On a count's day it must ask first. */
async function enterLate(book, ways, entries, figure) {
  const standing = [];
  const mistakes = [];
  for (const entry of entries) {
    const { way, size, day, countOrder, undone } = entry;
    const enter = (to) => ways[way](to, dateOf(day), size);
    if (day === FIRST || day === LAST) {
      const before = await figure();
      expect([await refusalOf(enter(book)), await figure()]).toEqual(["countedThatDay", before]);
    }
    const [change, undo] = await enter({ ...book, countOrder });
    if (undone && undo) mistakes.push(() => undo({ ...book, countOrder }));
    else standing.push({ ...entry, change });
  }
  for (const undo of mistakes) await undo();
  expect(await auditBooks(book)).toEqual([]);
  return (countDay, until = 9) =>
    standing.reduce(
      (sum, entry) => sum + (entry.day <= until && isOnTopOf(countDay, entry) ? entry.change : 0),
      0,
    );
}

test("stock stays as counted, whatever is entered late or undone", () =>
  fc.assert(
    fc.asyncProperty(counts, lateEntries, async ([first, last], entries) => {
      const book = await newBook(TODAY);
      const productId = await addProduct(book, { name: "Rice", purchasePrice: "200", salePrice: "500" });
      const toWarehouseId = await addWarehouse(book, "Back");
      for (const [day, counted] of [
        [FIRST, first],
        [LAST, last],
      ])
        await countStock({ ...book, today: dateOf(day) }, { lines: [{ productId, counted }] });

      const moving = (date, qty) => ({ date, lines: [{ productId, qty }] });
      const undoing = (id) => (to) => undoBatch(to, id);
      const ways = [
        async (to, date, qty) => [qty, undoing((await enterStock(to, moving(date, qty))).batchId)],
        async (to, date, qty) => [
          -qty,
          undoing(await adjustStock(to, { ...moving(date, qty), reason: "spoilage" })),
        ],
        async (to, date, qty) => [
          -qty,
          undoing(await transferStock(to, { ...moving(date, qty), fromWarehouseId: MAIN, toWarehouseId })),
        ],
        async (to, date, qty) => {
          const { id } = await recordSale(to, { ...moving(date, qty), accountId: CASH });
          return [-qty, (then) => cancelDocument(then, { id, refundAsPaid: true })];
        },
      ];
      const inMain = async () => (await productDetail(book, productId)).levels[0].qty;
      const onTopOf = await enterLate(book, ways, entries, inMain);
      expect(await inMain()).toBe(last + onTopOf(LAST));
      await book.database.close();
    }),
    { seed: 1, numRuns: 40 },
  ));

test("so does a drawer, on the day of each count, whatever is entered late, corrected or voided", () =>
  fc.assert(
    fc.asyncProperty(counts, lateEntries, async ([first, last], entries) => {
      const book = await newBook(TODAY);
      const toAccountId = await addAccount(book, { name: "Bank", kind: "bank" });
      await countAccount(book, { accountId: CASH, date: dateOf(FIRST), counted: first });
      await countAccount(book, { accountId: CASH, date: dateOf(LAST), counted: last });

      const voiding = (id) => (to) => voidPayment(to, id);
      const spending = (date, amount) => ({ accountId: CASH, direction: "out", date, amount });
      const ways = [
        async (to, date, amount) => [-amount, voiding(await recordPayment(to, spending(date, amount)))],
        async (to, date, amount) => [
          -amount,
          voiding(await transferMoney(to, { date, amount, fromAccountId: CASH, toAccountId })),
        ],
        async (to, date, amount) => {
          const id = await recordPayment(to, spending(date, amount + 7));
          return [-amount, voiding(await correctPayment(to, { ...spending(date, amount), id }))];
        },
        async (to, date, amount) => [
          (await recordSale(to, { date, accountId: CASH, lines: linesFor(amount) })).total,
        ],
      ];
      const closing = async (day = 7) =>
        (await accountFlow(book, { accountId: CASH, from: dateOf(1), to: dateOf(day) })).closing;
      const onTopOf = await enterLate(book, ways, entries, closing);
      expect([await closing(FIRST), await closing(LAST), await closing()]).toEqual([
        first + onTopOf(FIRST, FIRST),
        last + onTopOf(LAST, LAST),
        last + onTopOf(LAST),
      ]);
      await book.database.close();
    }),
    { seed: 1, numRuns: 40 },
  ));

const JANUARY = { from: "2026-01-01", to: "2026-01-31" };

test("a shortage goes when what explains it is entered, and an opening balance does not move a counted drawer", async () => {
  const book = await newBook(TODAY);
  await updateAccount(book, { id: CASH, openingBalance: 100_00 });
  await countAccount(book, { accountId: CASH, date: dateOf(3), counted: 80_00 });
  await recordPayment(book, {
    accountId: CASH,
    direction: "out",
    amount: 15_00,
    category: "drawings",
    date: dateOf(2),
  });
  expect(await earnings(book, JANUARY)).toMatchObject([{ expenses: 5_00 }]);
  await updateAccount(book, { id: CASH, openingBalance: 95_00 });
  expect(await earnings(book, JANUARY)).toMatchObject([{ expenses: 0 }]);
  expect((await accountFlow(book, { accountId: CASH, ...JANUARY })).closing).toBe(80_00);
});

test("goods that a count missed are no loss once their sale is entered", async () => {
  const book = await newBook(dateOf(3));
  const productId = await addProduct(book, { name: "Rice", purchasePrice: "200", salePrice: "500" });
  await enterStock(book, { date: dateOf(1), lines: [{ productId, qty: 10_000 }] });
  await countStock(book, { lines: [{ productId, counted: 7000 }] });
  await recordSale(book, { date: dateOf(2), accountId: CASH, lines: [{ productId, qty: 2000 }] });
  expect(await earnings(book, JANUARY)).toMatchObject([{ costOfGoods: 4_00, stockLost: 2_00 }]);
});

test("taking up a late entry leaves a day's differences at the price of its last count", async () => {
  const book = await newBook(TODAY);
  const productId = await addProduct(book, { name: "Rice", purchasePrice: "100" });
  const lines = [{ productId, counted: 5000 }];
  await countStock(book, { lines });
  await updateProduct(book, { id: productId, purchasePrice: "200" });
  await countStock(book, { lines, warehouseId: await addWarehouse(book, "Back") });
  await enterStock(book, { date: dateOf(1), lines: [{ productId, qty: 1000, unitCost: "200" }] });
  expect((await productProfit(book, { id: productId, since: null })).averageCost).toBe("200");
});

test("today's sale is after today's counts without asking, unless it is said to be before", async () => {
  const book = await newBook(TODAY);
  const productId = await addProduct(book, {
    name: "Rice",
    salePrice: "2000",
    vatRate: 0,
    openingStock: { qty: 10_000 },
  });
  await countStock(book, { lines: [{ productId, counted: 9000 }] });
  await countAccount(book, { accountId: CASH, counted: 20_00 });
  const afterSelling = async (countOrder) => {
    await recordSale({ ...book, countOrder }, { accountId: CASH, lines: [{ productId, qty: 1000 }] });
    return [
      (await productDetail(book, productId)).stock,
      (await accountFlow(book, { accountId: CASH, ...JANUARY })).closing,
    ];
  };
  expect(await afterSelling("before")).toEqual([9000, 20_00]);
  expect(await afterSelling(undefined)).toEqual([8000, 40_00]);
});
