import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { CASH, linesFor, MAIN, newBook, refusalOf } from "../../../tests/support/book";
import { countStock } from "../../../tests/support/counts";
import { allRows } from "../../../tests/support/pages";
import { auditBooks } from "../audit/audit";
import { addContact } from "../contacts/operations";
import { addDays } from "../dates/calendar";
import { cancelDocument } from "../documents/cancel";
import { createDocument } from "../documents/operations";
import { recordSale } from "../documents/sale";
import { productDetail, productProfit } from "../products/detail";
import { addProduct } from "../products/operations";
import { deadStock } from "../reports/inventory";
import { profitByProduct } from "../reports/profit";
import { adjustStock } from "./adjust";
import { batchDetail, undoBatch } from "./batches";
import { movementsOf } from "./history";
import { warehouseHoldings } from "./holdings";
import { stockLog } from "./log";
import { enterStock } from "./receive";
import { shortagesAfter } from "./shortages";
import { transferStock } from "./transfer";
import { addWarehouse, allWarehouses, deleteWarehouse, renameWarehouse } from "./warehouses";

async function shop(fields = {}) {
  const book = await newBook();
  const productId = await addProduct(book, {
    name: "Rice",
    purchasePrice: "200",
    salePrice: "500",
    ...fields,
  });
  return {
    book,
    productId,
    back: await addWarehouse(book, "Back"),
    of: (qty, line = {}) => [{ productId, qty, ...line }],
    detail: () => productDetail(book, productId),
    profit: () => productProfit(book, { id: productId, since: null }),
  };
}

const allMovements = (book, listing) => allRows(book, movementsOf, listing);

const sum = (rows) => rows.reduce((all, { qty }) => all + qty, 0);

test("a transfer never changes the total, and the stock, the chart and the movements agree", async () => {
  const step = fc.record({
    kind: fc.constantFrom("enter", "transfer", "transfer", "sell", "cancel", "count", "spoil", "undo"),
    qty: fc.integer({ min: 1, max: 20_000 }),
    daysAgo: fc.integer({ min: 0, max: 150 }),
    inMain: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 1, maxLength: 60, size: "max" }),
    async (steps) => {
      const { book: asking, productId, back, of, detail } = await shop();
      const book = { ...asking, countOrder: "after" };
      const batches = [];
      const sales = [];
      for (const { kind, qty, daysAgo, inMain } of steps) {
        const [warehouseId, toWarehouseId] = inMain ? [MAIN, back] : [back, MAIN];
        const input = { warehouseId, date: addDays(book.today, -daysAgo), lines: of(qty) };
        if (kind === "enter") batches.push((await enterStock(book, input)).batchId);
        if (kind === "spoil") batches.push(await adjustStock(book, { ...input, reason: "spoilage" }));
        if (kind === "sell") sales.push((await recordSale(book, { ...input, accountId: CASH })).id);
        if (kind === "count") await countStock(book, { warehouseId, lines: [{ productId, counted: qty }] });
        if (kind === "undo" && batches.length) await undoBatch(book, batches.shift());
        if (kind === "cancel" && sales.length)
          await cancelDocument(book, { id: sales.pop(), refundAccountId: CASH });
        if (kind === "transfer") {
          const { stock } = await detail();
          // A count that took up one half would change the total.
          batches.push(
            await transferStock(
              { ...book, countOrder: "afterAll" },
              { ...input, fromWarehouseId: warehouseId, toWarehouseId },
            ),
          );
          expect((await detail()).stock).toBe(stock);
        }
      }

      const { stock, levels, chart } = await detail();
      const movements = await allMovements(book, { productId });
      expect([sum(levels), sum(movements), chart.at(-1)?.value ?? 0, movements[0]?.balance ?? 0]).toEqual(
        Array(4).fill(stock),
      );
      for (const { date, value } of chart)
        expect(value).toBe(sum(movements.filter((row) => row.date <= date)));
      for (const { warehouseId, qty } of levels) {
        const here = await allMovements(book, { productId, warehouseId });
        expect(sum(here)).toBe(qty);
        expect(here.map(({ balance }) => balance)).toEqual(here.map((_, at) => sum(here.slice(at))));
      }
      expect(await auditBooks(book)).toEqual([]);
      await book.database.close();
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 30 });
}, 60_000);

describe("undoing", () => {
  test("takes a mistaken entry out of the stock and of the average cost, in its own period too", async () => {
    const { book, of, detail, profit } = await shop();
    const date = "2025-12-10";
    await enterStock(book, { date, lines: of(10_000) });
    const { batchId } = await enterStock(book, { date, lines: of(10_000, { unitCost: "2000" }) });
    await recordSale(book, { date, accountId: CASH, lines: of(1000) });
    expect((await profit()).averageCost).toBe("1100");

    await undoBatch(book, batchId);
    expect(await profit()).toMatchObject({ averageCost: "200", revenue: 500, profit: 300 });
    expect((await detail()).stock).toBe(9000);
    const december = await profitByProduct(book, { from: "2025-12-01", to: "2025-12-31" });
    expect(december.rows[0].cost).toBe(200);
    expect(await refusalOf(undoBatch(book, batchId))).toBe("alreadyUndone");
    expect(await batchDetail(book, batchId)).toMatchObject({ undone: 1, movements: [{ qty: 10_000 }] });
  });

  test("brings back a deleted warehouse that it touches", async () => {
    const { book, back, of } = await shop();
    await enterStock(book, { warehouseId: back, lines: of(1000) });
    const id = await transferStock(book, { fromWarehouseId: back, toWarehouseId: MAIN, lines: of(1000) });
    await deleteWarehouse(book, back);
    await undoBatch(book, id);
    expect(await allWarehouses(book)).toHaveLength(2);
    expect((await stockLog(book, {})).rows[0]).toMatchObject({
      kind: "transfer",
      warehouseName: "Back",
      toWarehouseName: "Main",
      productCount: 1,
    });
  });
});

test("an adjustment takes goods out with its reason, and leaves the average cost", async () => {
  const { book, productId, of, profit } = await shop();
  await enterStock(book, { lines: of(5000, { unitCost: "300" }) });
  await adjustStock(book, { reason: "ownUse", lines: of(1500) });
  expect((await movementsOf(book, { productId })).rows[0]).toMatchObject({
    batchKind: "ownUse",
    qty: -1500,
    balance: 3500,
  });
  expect((await profit()).averageCost).toBe("300");
  expect(await refusalOf(adjustStock(book, { reason: "spoilage", lines: of(0) }))).toBe("mustBePositive");
  const service = await addProduct(book, { name: "Delivery", kind: "service" });
  const lines = [{ productId: service, qty: 1000 }];
  expect(await refusalOf(adjustStock(book, { reason: "spoilage", lines }))).toBe("serviceHasNoStock");
});

test("a cost becomes the purchase price only when asked, saved, and in the base currency", async () => {
  const { book, of, detail } = await shop();
  const price = async () => (await detail()).purchasePrice;
  const setting = (unitCost, qty = 1000) => of(qty, { unitCost, setsPurchasePrice: true });
  const abroad = await addContact(book, { name: "Abroad", type: "supplier", currency: "USD" });
  const local = await addContact(book, { name: "Local", type: "supplier" });

  await enterStock(book, { lines: of(1000, { unitCost: "250" }) });
  await enterStock(book, { lines: setting("999"), supplierId: abroad, invoice: {} });
  expect(await refusalOf(enterStock(book, { lines: setting("999", 0) }))).toBe("mustBePositive");
  expect(await price()).toBe("200");
  await enterStock(book, { lines: setting("260"), supplierId: abroad });
  expect(await price()).toBe("260");
  await enterStock(book, { lines: setting("270"), supplierId: local, invoice: { accountId: CASH } });
  expect(await detail()).toMatchObject({ purchasePrice: "270", stock: 4000 });
});

test("a count takes up what is dated before it, in its own warehouse and until it is undone", async () => {
  const { book, productId, back, of, detail } = await shop();
  const levels = async () => (await detail()).levels.map(({ qty }) => qty);
  const late = { date: "2026-01-14", lines: of(1000) };
  const countId = await countStock(book, { lines: [{ productId, counted: 4000 }] });

  await enterStock(book, late);
  await enterStock(book, { ...late, warehouseId: back });
  expect(await levels()).toEqual([4000, 1000]);
  await undoBatch({ ...book, countOrder: "after" }, countId);
  await enterStock(book, late);
  expect(await levels()).toEqual([2000, 1000]);
});

test("only what would end below zero is a shortfall, and a warehouse is valued without it", async () => {
  const { book, productId, back, of } = await shop({ openingStock: { qty: 2500 } });
  const taking = (...all) =>
    shortagesAfter(
      book,
      all.map((qty) => ({ productId, warehouseId: MAIN, qty: -qty })),
    );
  expect(await taking(2500)).toEqual([]);
  expect(await taking(2000, 1000)).toMatchObject([
    { name: "Rice", warehouseName: "Main", inStock: 2500, after: -500 },
  ]);

  await transferStock(book, { fromWarehouseId: MAIN, toWarehouseId: back, lines: of(3000) });
  expect(await warehouseHoldings(book)).toMatchObject([
    { name: "Main", inStock: 0, negative: 1, value: 0 },
    { name: "Back", inStock: 1, negative: 0, value: 600 },
  ]);
});

test("a count that agreed with the book takes up back-dating too, and asks about its own day", async () => {
  const { book, productId, of, detail } = await shop({ openingStock: { qty: 4000 } });
  expect(await countStock(book, { lines: [{ productId, counted: 4000 }] })).toBeNull();
  await enterStock(book, { date: "2026-01-14", lines: of(1000) });
  expect(await refusalOf(enterStock(book, { lines: of(1000) }))).toBe("countedThatDay");
  await enterStock({ ...book, countOrder: "before" }, { lines: of(1000) });
  expect((await detail()).stock).toBe(4000);
  await enterStock({ ...book, countOrder: "after" }, { lines: of(1000) });
  expect((await detail()).stock).toBe(5000);
});

test("a product's first purchase price stays when its delivery is undone, and a later one goes back", async () => {
  const { book, of, detail } = await shop({ purchasePrice: "0" });
  for (const unitCost of ["250", "300"]) {
    const { batchId } = await enterStock(book, { lines: of(1000, { unitCost, setsPurchasePrice: true }) });
    await undoBatch(book, batchId);
    expect((await detail()).purchasePrice).toBe("250");
  }
});

test("a deleted warehouse never comes back beside another of its name", async () => {
  const { book, productId, back, of } = await shop({ openingStock: { qty: 5000 } });
  const names = async () => (await allWarehouses(book)).map(({ name }) => name);
  await transferStock(book, { fromWarehouseId: MAIN, toWarehouseId: back, lines: of(3000) });
  const emptying = await transferStock(book, { fromWarehouseId: back, toWarehouseId: MAIN, lines: of(3000) });
  await deleteWarehouse(book, back);
  expect((await movementsOf(book, { productId })).rows[1]).toMatchObject({
    warehouseName: "Back",
    warehouseDeleted: 1,
  });
  expect(await addWarehouse(book, "back")).toBe(back);

  await deleteWarehouse(book, back);
  await renameWarehouse(book, { id: await addWarehouse(book, "Van"), name: "Back" });
  await undoBatch(book, emptying);
  expect(await names()).toEqual(["Main", "back (2)", "Back"]);
});

test("the log has every delivery, owed or not, in the order of its dates and across pages", async () => {
  const { book, of } = await shop();
  const supplierId = await addContact(book, { name: "Mill", type: "supplier" });
  const made = [];
  for (let at = 1; at <= 70; at++) {
    const date = addDays(book.today, -(at % 4));
    const invoice = at % 3 === 0 ? {} : undefined;
    await enterStock(book, { date, supplierId, invoice, lines: of(at * 1000, { unitCost: "200" }) });
    made.push({
      date,
      qty: at * 1000,
      supplierName: "Mill",
      productName: "Rice",
      number: invoice ? expect.stringMatching(/^PIN/) : null,
    });
  }
  await createDocument(book, {
    type: "invoice",
    side: "purchase",
    contactId: supplierId,
    lines: linesFor(5_00),
  });
  await recordSale(book, { accountId: CASH, lines: of(1000) });
  expect(await allRows(book, stockLog, {})).toMatchObject(
    made.sort((a, b) => b.date.localeCompare(a.date) || b.qty - a.qty),
  );
});

test("a count that took up an entry shows the difference that is left, once", async () => {
  const { book, productId, of } = await shop({ openingStock: { qty: 10_000 } });
  const id = await countStock(book, { lines: [{ productId, counted: 15_000 }] });
  const shown = async () => [
    (await batchDetail(book, id)).movements.map(({ qty }) => qty),
    (await stockLog(book, {})).rows[0].qty,
    (await allMovements(book, { productId }))
      .filter(({ batchId }) => batchId === id)
      .map(({ qty, balance }) => [qty, balance]),
  ];
  await enterStock(book, { date: "2026-01-13", lines: of(3000) });
  expect(await shown()).toEqual([[2000], 2000, [[2000, 15_000]]]);
  await enterStock(book, { date: "2026-01-13", lines: of(2000) });
  expect(await shown()).toEqual([[], null, [[0, 15_000]]]);
});

test("goods that first came in within 90 days stand apart from dead stock", async () => {
  const { book, productId, of } = await shop();
  await enterStock(book, { date: addDays(book.today, -90), lines: of(1000) });
  const tea = await addProduct(book, { name: "Tea", purchasePrice: "50" });
  await enterStock(book, { date: addDays(book.today, -91), lines: [{ productId: tea, qty: 1000 }] });
  expect(await deadStock(book, {})).toMatchObject({
    ranking: { atPurchase: 50, newCount: 1 },
    rows: [
      { productId: tea, isNew: 0 },
      { productId, isNew: 1 },
    ],
  });
});
