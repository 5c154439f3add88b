import { afterEach, describe, expect, test } from "vitest";
import { CASH, MAIN, newBook, refusalOf } from "../../../tests/support/book";
import { countStock } from "../../../tests/support/counts";
import { accountDetails } from "../accounts/queries";
import { auditBooks } from "../audit/audit";
import { addContact } from "../contacts/operations";
import { contactById } from "../contacts/search";
import { cancelDocument } from "../documents/cancel";
import { convertDocument } from "../documents/convert";
import { correctDocument } from "../documents/correct";
import { createDocument } from "../documents/operations";
import { termsForAmount } from "../documents/pricing";
import { recordSale } from "../documents/sale";
import { documentView } from "../documents/view";
import { recordPayment } from "../payments/operations";
import { recentPriceChanges, undoPriceChanges } from "../prices/change";
import { costRise, isNewCost } from "../prices/costRise";
import { productDetail, productProfit } from "../products/detail";
import { addProduct, archiveProduct, updateProduct } from "../products/operations";
import { earnings } from "../reports/earnings";
import { batchDetail, undoBatch } from "./batches";
import { lowStock } from "./low";
import { awaitedOrders, orderToReceive } from "./orders";
import { correctStockEntry, enterStock } from "./receive";

const CARTON = { name: "Carton", size: 144_000 };
const JANUARY = { from: "2026-01-01", to: "2026-01-31" };

let book;
afterEach(async () => expect(await auditBooks(book)).toEqual([]));

async function shop(fields = {}) {
  book = await newBook();
  const productId = await addProduct(book, {
    name: "Pen",
    purchasePrice: "1000",
    salePrice: "1500",
    ...fields,
  });
  const supplierId = await addContact(book, { name: "Mill", type: "supplier" });
  const of = (qty, unitCost, line = {}) => [{ productId, qty: qty * 1000, unitCost, ...line }];
  const detail = () => productDetail(book, productId);
  return {
    ...{ productId, supplierId, of, detail },
    price: async () => (await detail()).purchasePrice,
    average: async () => (await productProfit(book, { id: productId, since: null })).averageCost,
    owed: async (id = supplierId) => (await contactById(book, id)).payable,
    setting: (unitCost, entry = {}) =>
      enterStock(book, { lines: of(1, unitCost, { setsPurchasePrice: true }), ...entry }),
  };
}

describe("a delivery's cost", () => {
  test("by the carton becomes the price of both carton and piece, until it is undone", async () => {
    const { of, detail } = await shop({ packs: [CARTON] });
    const { batchId } = await enterStock(book, {
      lines: of(2, "117500", { pack: CARTON, setsPurchasePrice: true }),
    });
    const product = await detail();
    expect(product).toMatchObject({
      stock: 288_000,
      purchasePrice: "815.972",
      packs: [{ purchasePrice: "117500" }],
    });
    expect(isNewCost(product, { units: 720_000, worth: 5875_00 }, CARTON)).toBe(false);
    expect(isNewCost(product, { units: 10_000, worth: 81_60 })).toBe(false);
    expect(isNewCost(product, { units: 10_000, worth: 81_61 })).toBe(true);
    await undoBatch(book, batchId);
    expect(await detail()).toMatchObject({ purchasePrice: "1000", packs: [{ purchasePrice: null }] });
  });

  test("is exactly the supplier's total, also for 5,000 screws, with or without an invoice", async () => {
    const { supplierId, of, owed } = await shop({ vatRate: 0 });
    const { unitPrice, discount } = termsForAmount(173_28, 5_000_000, 0);
    const lines = of(5000, unitPrice, { discount });
    const { batchId } = await enterStock(book, { lines });
    await enterStock(book, { lines, supplierId, invoice: {} });
    expect([(await batchDetail(book, batchId)).movements[0].worth, await owed()]).toEqual([173_28, 173_28]);
  });

  test.each([[{}], [undefined]])("in dollars is taken at its rate (invoice: %j)", async (invoice) => {
    const { of, price, average, owed } = await shop();
    const supplierId = await addContact(book, { name: "Abroad", type: "supplier", currency: "USD" });
    const lines = of(1000, "50", { vatRate: 0, setsPurchasePrice: true });
    await enterStock(book, { lines, supplierId, rate: "0.92", invoice });
    expect([await average(), await price(), await owed(supplierId)]).toEqual([
      "46",
      "46",
      invoice ? 500_00 : 0,
    ]);
    expect(await refusalOf(enterStock(book, { lines, rate: "0.92" }))).toBe("rateNotTaken");
  });

  test("that has risen lowers the margin, unless the sale prices follow it", async () => {
    const { of, detail } = await shop({ packs: [{ ...CARTON, salePrice: "200000" }] });
    expect(costRise(await detail(), "1101", false)).toMatchObject({
      was: { share: 33_300 },
      now: { share: 26_600 },
      salePrice: "1652",
    });
    expect(costRise(await detail(), "900", false)).toBeNull();
    await enterStock(book, { lines: of(10, "1101", { keepsMargin: true }) });
    expect(await detail()).toMatchObject({
      purchasePrice: "1101",
      salePrice: "1652",
      packs: [{ salePrice: "220200" }],
    });
    await undoPriceChanges(book, (await recentPriceChanges(book))[0].id);
    expect(await detail()).toMatchObject({ salePrice: "1500", packs: [{ salePrice: "200000" }] });
  });

  test.each([
    [
      [0, 1, 2],
      ["1300", "1300", "1000"],
    ],
    [
      [2, 1, 0],
      ["1200", "1100", "1000"],
    ],
    [
      [1, 2, 0],
      ["1300", "1100", "1000"],
    ],
  ])(
    "is taken back from the purchase price when deliveries are undone in the order %j",
    async (order, expected) => {
      const { supplierId, price, setting } = await shop();
      const [first, second, third] = [
        await setting("1100"),
        await setting("1200", { supplierId, invoice: {} }),
        await setting("1300"),
      ];
      const undo = [
        () => undoBatch(book, first.batchId),
        () => cancelDocument(book, second.document),
        () => undoBatch(book, third.batchId),
      ];
      const prices = [];
      for (const at of order) prices.push(await undo[at]().then(price));
      expect(prices).toEqual(expected);
    },
  );
});

describe("correcting a delivery", () => {
  /** 60 for 0.60 costed the stock, a sale from before the stock came, and a surplus that a count found. */
  async function mistyped(invoiced) {
    const pens = await shop({ purchasePrice: "0", vatRate: 0 });
    const { productId, supplierId, of } = pens;
    const entry = {
      date: "2026-01-05",
      lines: of(100, "6000"),
      ...(invoiced && { supplierId, invoice: {} }),
    };
    const received = await enterStock(book, entry);
    for (const date of ["2026-01-02", "2026-01-06"])
      await recordSale(book, { date, accountId: CASH, lines: of(10) });
    await countStock({ ...book, today: "2026-01-07" }, { lines: [{ productId, counted: 85_000 }] });
    expect(await earnings(book, JANUARY)).toMatchObject([{ costOfGoods: 1200_00 }]);
    const isMended = async () => {
      expect(await earnings(book, JANUARY)).toMatchObject([{ costOfGoods: 12_00 }]);
      expect([await pens.price(), await pens.average(), (await pens.detail()).stock]).toEqual([
        "60",
        "60",
        85_000,
      ]);
    };
    return { ...pens, ...received, isMended };
  }

  test("mends all that a mistyped first price costed, also after the product was edited", async () => {
    const { productId, batchId, of, isMended } = await mistyped(false);
    await updateProduct(book, { id: productId, purchasePrice: "60" });
    await archiveProduct(book, { id: productId, archived: true });
    await correctStockEntry(book, { batchId, lines: of(100, "60") });
    await isMended();
    expect(await refusalOf(correctStockEntry(book, { batchId, lines: of(100, "60") }))).toBe("alreadyUndone");
  });

  test("does so through its invoice too", async () => {
    const { productId, supplierId, document, owed, isMended } = await mistyped(true);
    await correctDocument(book, {
      id: document.id,
      contactId: supplierId,
      lines: [{ productId, qty: 100_000, unitPrice: "60" }],
    });
    await isMended();
    expect(await owed()).toBe(60_00);
  });

  test("and so does editing the product, when the owner says that it was a mistake", async () => {
    const { productId, isMended } = await mistyped(false);
    await updateProduct(book, { id: productId, purchasePrice: "60", wasMistyped: true });
    await isMended();
  });

  test("leaves a price that another delivery bears out", async () => {
    const { of, price, average } = await shop({ openingStock: { qty: 10_000 } });
    const { batchId } = await enterStock(book, { lines: of(10) });
    await correctStockEntry(book, { batchId, lines: of(10, "1100") });
    expect([await price(), await average()]).toEqual(["1000", "1050"]);
  });

  test("hands the price that it set to its copy, beneath any later delivery's", async () => {
    const { of, price, setting } = await shop();
    const [first, second] = [await setting("11000"), await setting("1200")];
    const mended = await correctStockEntry(book, { ...first, lines: of(1, "1100") });
    const prices = [await price()];
    for (const { batchId } of [second, mended]) prices.push(await undoBatch(book, batchId).then(price));
    expect(prices).toEqual(["1200", "1100", "1000"]);
  });
});

describe("receiving an order", () => {
  async function ordered(fields = {}) {
    const pens = await shop({ vatRate: 0, minStock: 500_000 });
    const { productId, supplierId } = pens;
    const lines = [
      { productId, qty: 20_000 },
      { description: "Freight", qty: 1000, unitPrice: "5000", vatRate: 0 },
    ];
    const id = await createDocument(book, {
      type: "order",
      side: "purchase",
      contactId: supplierId,
      lines,
      ...fields,
    });
    return {
      ...pens,
      id,
      receive: (came, entry = {}) => enterStock(book, { supplierId, order: { id }, lines: came, ...entry }),
      onOrder: async () => (await lowStock(book, {})).rows.find((row) => row.id === productId).onOrder,
      awaited: async () => (await awaitedOrders(book, supplierId)).length,
    };
  }
  const FREIGHT = { description: "Freight", qty: 1000, unitCost: "5000", vatRate: 0 };

  test("takes what came from a draft, and counts the goods and the debt once", async () => {
    const { id, of, detail, owed, receive, onOrder, awaited } = await ordered({ draft: true });
    const { document } = await receive(of(11, "1000"));
    expect([document.number, await onOrder(), await owed()]).toEqual(["PDN-2026-0001", 9000, 0]);
    await convertDocument(book, { id: document.id });
    await receive([...of(9, "1100"), FREIGHT], { invoice: {} });
    expect([(await detail()).stock, await onOrder(), await owed(), await awaited()]).toEqual([
      20_000, 0, 259_00, 0,
    ]);
    expect(await refusalOf(convertDocument(book, { id }))).toBe("alreadyConverted");
    expect(await refusalOf(receive(of(1, "1000")))).toBe("alreadyConverted");
  });

  test("takes more than was ordered, and goods that were not, and may give up the rest", async () => {
    const { id, of, detail, owed, receive, awaited } = await ordered();
    const ink = {
      productId: await addProduct(book, { name: "Ink", vatRate: 0 }),
      qty: 1000,
      unitCost: "700",
    };
    const { document } = await receive([ink, ...of(24, "1000")], {
      invoice: {},
      order: { id, givesUpRest: true },
    });
    expect([(await detail()).levels[0], await owed(), await awaited()]).toMatchObject([
      { warehouseId: MAIN, qty: 24_000 },
      247_00,
      0,
    ]);
    await cancelDocument(book, document);
    expect(await orderToReceive(book, id)).toMatchObject({
      status: "accepted",
      lines: [{ qty: 20_000 }, { qty: 1000 }],
    });
  });

  test.each([
    [30_00, -100_00],
    [130_00, -130_00],
  ])("as paid, after a deposit of %i, pays only the rest", async (amount, cash) => {
    const { supplierId, of } = await shop({ vatRate: 0 });
    const lines = of(10, "1000");
    const id = await createDocument(book, { type: "order", side: "purchase", contactId: supplierId, lines });
    const paying = { contactId: supplierId, accountId: CASH, direction: "out" };
    await recordPayment(book, { ...paying, amount, depositFor: id });
    const { document } = await enterStock(book, {
      supplierId,
      lines,
      order: { id },
      invoice: { accountId: CASH },
    });
    expect((await documentView(book, document.id)).open).toBe(0);
    expect((await accountDetails(book, CASH)).balance).toBe(cash);
  });

  test("in parts shares out the amount off the order", async () => {
    const { of, owed, receive } = await ordered({ bill: { off: 25_00 } });
    await receive(of(7, "1000"), { invoice: {} });
    expect(await owed()).toBe(63_00);
    await receive([...of(13, "1000"), FREIGHT], { invoice: {} });
    expect(await owed()).toBe(225_00);
  });
});
