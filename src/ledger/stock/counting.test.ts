import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { openDatabase } from "@/database/open";
import { CASH, MAIN, newBook, refusalOf } from "../../../tests/support/book";
import { allRows } from "../../../tests/support/pages";
import { Dice } from "../../../tools/ledger/dice";
import { nodeDriver } from "../../../tools/sqlite/nodeDriver";
import { auditBooks } from "../audit/audit";
import { operation } from "../book";
import { addDays } from "../dates/calendar";
import { recordSale } from "../documents/sale";
import { importProducts } from "../import/operations";
import { listProducts } from "../products/list";
import { addProduct, insertProducts } from "../products/operations";
import { undoBatch } from "./batches";
import { applyCount, discardCount, likelyNumbers, noteCounted, shelfState } from "./counting";
import { countDifferences, openCounts } from "./openCounts";
import { correctStockEntry, enterStock } from "./receive";
import { transferStock } from "./transfer";
import { addWarehouse, deleteWarehouse } from "./warehouses";

async function shopWithTen() {
  const book = await newBook();
  const productId = await addProduct(book, { name: "Flour", purchasePrice: "200", salePrice: "500" });
  const of = (qty) => [{ productId, qty: qty * 1000 }];
  await enterStock(book, { date: "2026-01-02", lines: of(10) });
  const shelf = { productId, warehouseId: MAIN };
  return {
    ...{ book, productId, shelf, of },
    count: (qty, is = "all", on = book) => noteCounted(on, { ...shelf, qty: qty * 1000, is }),
    sell: (qty) => recordSale(book, { accountId: CASH, lines: of(qty) }),
    apply: (on = book) => applyCount(on, MAIN),
    stock: async (warehouseId = MAIN) => (await shelfState(book, { productId, warehouseId })).inBook / 1000,
  };
}

test("a sale made after counting stands, and the same number typed again is a new count", async () => {
  const { count, sell, apply, stock } = await shopWithTen();
  await count(9);
  await sell(2);
  await apply();
  expect(await stock()).toBe(7);
  await count(9);
  await sell(1);
  await count(9);
  await apply();
  expect(await stock()).toBe(9);
});

test("a tally that goods were sold in waits for the number on the shelf, and offers both likely ones", async () => {
  const { book, shelf, count, sell, apply, stock } = await shopWithTen();
  await count(4, "more");
  await sell(2);
  await count(1, "more");
  await count(8, "soFar");
  expect(await refusalOf(apply())).toBe("countUnsure");
  expect((await countDifferences(book, { warehouseId: MAIN })).rows).toMatchObject([
    { counted: 8000, moved: -2000 },
  ]);
  expect(likelyNumbers(await shelfState(book, shelf))).toEqual([8000, 6000]);
  await count(8);
  await apply();
  expect(await stock()).toBe(8);
});

test.each(["before", "after"])(
  "a forgotten delivery that is entered %s applying leaves the stock as counted",
  async (when) => {
    const { book, of, count, apply, stock } = await shopWithTen();
    await count(15);
    if (when === "after") await apply();
    await enterStock(book, { date: "2026-01-13", lines: of(5) });
    if (when === "before") expect(await apply()).toEqual([]);
    expect(await stock()).toBe(15);
  },
);

test("a count that is applied days later stays the truth of its own day, which is asked about", async () => {
  const { book, of, count, apply, stock } = await shopWithTen();
  await count(8, "all", { ...book, today: "2026-01-10" });
  const late = { date: "2026-01-10", lines: of(1) };
  expect(await refusalOf(enterStock(book, late))).toBe("countedThatDay");
  await enterStock({ ...book, countOrder: "before" }, late);
  await apply();
  await enterStock(book, { date: "2026-01-12", lines: of(5) });
  expect(await stock()).toBe(13);
});

test("each warehouse has its own count, and is not deleted while it has one", async () => {
  const { book, productId, count, stock } = await shopWithTen();
  const shed = await addWarehouse(book, "Shed");
  const inShed = () => noteCounted(book, { productId, warehouseId: shed, qty: 7000, is: "all" });
  await count(9);
  await inShed();
  expect(await refusalOf(deleteWarehouse(book, shed))).toBe("beingCounted");
  await applyCount(book, shed);
  expect([await stock(), await stock(shed)]).toEqual([10, 7]);
  expect(await openCounts(book)).toEqual([{ warehouseId: MAIN, name: "Main", productCount: 1 }]);
  await discardCount(book, MAIN);
  expect(await refusalOf(applyCount(book, MAIN))).toBe("nothingCounted");
});

test("an imported count of a product replaces what an unfinished one had of it", async () => {
  const { book, count } = await shopWithTen();
  await count(9);
  await importProducts(book, { items: [{ name: "Flour", stock: 8000 }], update: ["stock"] });
  expect(await openCounts(book)).toEqual([]);
});

test("what is left to count has goods at 0 when asked, and never a service", async () => {
  const { book, count } = await shopWithTen();
  await addProduct(book, { name: "Salt" });
  await addProduct(book, { name: "Delivery", kind: "service" });
  const left = async (withZero) =>
    (await allRows(book, listProducts, { view: "uncounted", warehouseId: MAIN, withZero })).map(
      ({ name }) => name,
    );
  expect([await left(false), await left(true)]).toEqual([["Flour"], ["Flour", "Salt"]]);
  await count(10);
  expect([await left(false), await left(true)]).toEqual([[], ["Salt"]]);
});

test("a count of 10,001 products applies", async () => {
  const book = await newBook();
  const products = Array.from({ length: 10_001 }, (_, at) => ({ name: `Item ${at}`, purchasePrice: "100" }));
  const ids = await operation(insertProducts)(book, products);
  for (const productId of ids)
    await noteCounted(book, { productId, warehouseId: MAIN, qty: 2000, is: "all" });
  expect((await countDifferences(book, { warehouseId: MAIN })).ranking.value).toBe(20_002_00);
  expect(await applyCount(book, MAIN)).toHaveLength(1);
  expect((await shelfState(book, { productId: ids.at(-1), warehouseId: MAIN })).inBook).toBe(2000);
}, 60_000);

/**
 * Real shelves, of which the book hears at once, late, wrongly or never, while they are counted by number and by
 * scans. The owner answers each question truthfully, and knows nothing else of how counts work.
 */
async function countWhileTrading(seed, folder) {
  const dice = new Dice(seed);
  let book = await newBook();
  const warehouses = [MAIN, await addWarehouse(book, "Shed")];
  const shelves = [];
  for (const name of ["Flour", "Rice", "Salt"]) {
    const productId = await addProduct(book, { name, purchasePrice: "200", salePrice: "500" });
    // `unscanned` is what a tally has still to reach, and `counts` are the moments of its counts.
    for (const warehouseId of warehouses)
      shelves.push({ productId, warehouseId, qty: 0, unscanned: null, counts: [] });
  }
  const forgotten = [];
  let clock = 0;

  const linesOf = ({ productId, warehouseId }, qty) => ({
    warehouseId,
    lines: [{ productId, qty: qty * 1000 }],
  });
  const idOf = ({ productId, warehouseId }) => ({ productId, warehouseId });
  function change(shelf, by) {
    shelf.qty += by;
    // Goods come and go on either side of where the scanner has got to.
    if (shelf.unscanned !== null)
      shelf.unscanned = Math.max(0, Math.min(shelf.qty, shelf.unscanned + dice.pick([0, by])));
  }
  async function note(shelf, qty, is) {
    await noteCounted(book, { ...idOf(shelf), qty: qty * 1000, is });
    shelf.counts.push({ date: book.today, at: ++clock });
  }
  /** Asked only about a count of the same day: "before" when the last one of that day came later. */
  const answering = (shelf, date, at) => ({
    ...book,
    countOrder: shelf.counts.some((count) => count.date === date && count.at > at) ? "before" : "after",
  });
  const isCounted = async (shelf) => (await shelfState(book, idOf(shelf))).line !== null;
  async function scan(shelf, qty) {
    await note(shelf, qty, "more");
    shelf.unscanned = shelf.unscanned - qty || null;
  }
  async function apply(warehouseId) {
    for (const shelf of shelves.filter((each) => each.warehouseId === warehouseId)) {
      if (shelf.unscanned !== null) await scan(shelf, shelf.unscanned);
      if ((await shelfState(book, idOf(shelf))).line?.moved != null) await note(shelf, shelf.qty, "all");
    }
    expect([undefined, "nothingCounted"]).toContain(await refusalOf(applyCount(book, warehouseId)));
  }
  /** Something happens now that the book hears of later. A tally cannot know of what moves unrecorded under it. */
  function forget(shelf, by, enter) {
    if (shelf.unscanned !== null) return;
    change(shelf, by);
    const [date, at] = [book.today, ++clock];
    forgotten.push(() => enter(answering(shelf, date, at), date));
  }

  const steps = {
    async sell(shelf, wanted) {
      const qty = Math.min(wanted, shelf.qty);
      if (qty === 0) return;
      change(shelf, -qty);
      await recordSale(book, { ...linesOf(shelf, qty), accountId: CASH });
    },
    async receive(shelf, qty) {
      change(shelf, qty);
      await enterStock({ ...book, countOrder: "after" }, linesOf(shelf, qty));
    },
    async transfer(from, wanted) {
      const to = shelves.find((each) => each.productId === from.productId && each !== from);
      const qty = Math.min(wanted, from.qty);
      if (qty === 0) return;
      change(from, -qty);
      change(to, qty);
      await transferStock(
        { ...book, countOrder: "after" },
        { ...linesOf(from, qty), fromWarehouseId: from.warehouseId, toWarehouseId: to.warehouseId },
      );
    },
    forgetDelivery: (shelf, qty) =>
      forget(shelf, qty, (then, date) => enterStock(then, { ...linesOf(shelf, qty), date })),
    forgetSale: (shelf, qty) =>
      shelf.qty >= qty &&
      forget(shelf, -qty, (then, date) =>
        recordSale(then, { ...linesOf(shelf, qty), date, accountId: CASH }),
      ),
    async mistypeDelivery(shelf, qty) {
      if (shelf.unscanned !== null) return;
      const { batchId } = await enterStock({ ...book, countOrder: "after" }, linesOf(shelf, qty * 10));
      if (dice.chance(0.5)) forget(shelf, 0, (then) => undoBatch(then, batchId));
      else forget(shelf, qty, (then) => correctStockEntry(then, { batchId, ...linesOf(shelf, qty) }));
    },
    remember: () => forgotten.splice(dice.between(0, forgotten.length), 1)[0]?.(),
    async countByNumber(shelf) {
      shelf.unscanned = null;
      await note(shelf, shelf.qty, "all");
    },
    async scanSome(shelf, qty) {
      if (shelf.unscanned === null && !(await isCounted(shelf))) shelf.unscanned = shelf.qty;
      if (shelf.unscanned !== null) await scan(shelf, Math.min(qty, shelf.unscanned));
    },
    async stealAndCount(shelf, qty) {
      shelf.qty = Math.max(0, shelf.qty - qty);
      await steps.countByNumber(shelf);
    },
    apply: ({ warehouseId }) => apply(warehouseId),
    nextDay() {
      book = { ...book, today: addDays(book.today, 1) };
    },
    async restart() {
      const file = join(folder, `${++clock}.db`);
      await book.database.read((sql) => sql.run("VACUUM INTO ?", [file]));
      await book.database.close();
      book = { ...book, database: await openDatabase(nodeDriver(file)) };
      await book.database.read((sql) => sql.script("PRAGMA synchronous = OFF"));
    },
  };

  const deck = [...Object.keys(steps), "sell", "receive", "scanSome", "scanSome", "remember"];
  for (let step = 0; step < 150; step++) await steps[dice.pick(deck)](dice.pick(shelves), dice.between(1, 6));
  const endings = [() => apply(MAIN), () => apply(warehouses[1]), ...forgotten];
  while (endings.length > 0) await endings.splice(dice.between(0, endings.length - 1), 1)[0]();

  for (const shelf of shelves) expect((await shelfState(book, idOf(shelf))).inBook).toBe(shelf.qty * 1000);
  expect(await auditBooks(book)).toEqual([]);
  await book.database.close();
}

test.each(Array.from({ length: Number(process.env.COUNT_SEEDS ?? 12) }, (_, at) => at + 1))(
  "seed %i: shelves that are counted while trade goes on end equal to the book",
  (seed) => {
    const folder = mkdtempSync(join(tmpdir(), "counting-"));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    return countWhileTrading(seed, folder);
  },
  60_000,
);
