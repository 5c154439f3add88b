import { expect, test } from "vitest";
import { CASH, MAIN, newBook } from "../../../tests/support/book";
import { addContact } from "../contacts/operations";
import { addDays } from "../dates/calendar";
import { createDocument } from "../documents/operations";
import { recordSale } from "../documents/sale";
import { lowStock } from "../stock/low";
import { enterStock } from "../stock/receive";
import { transferStock } from "../stock/transfer";
import { addWarehouse } from "../stock/warehouses";
import { todayFigures } from "../today/queries";
import { productDetail, productProfit } from "./detail";
import { labelsInUse, listProducts } from "./list";
import { marginOf } from "./margin";
import { addProduct, archiveProduct } from "./operations";

test("the list is searched and filtered", async () => {
  const book = await newBook();
  const back = await addWarehouse(book, "Back");
  const stocked = { openingStock: { qty: 1000 } };
  const rice = await addProduct(book, {
    name: "5 kg Rice",
    category: "Food",
    barcode: "0042563008123",
    ...stocked,
  });
  await addProduct(book, { name: "Soap", category: "care", sku: "S_1" });
  await archiveProduct(book, { id: await addProduct(book, { name: "Old tea", ...stocked }), archived: true });
  await transferStock(book, {
    fromWarehouseId: MAIN,
    toWarehouseId: back,
    lines: [{ productId: rice, qty: 3000 }],
  });
  const names = async (listing) => (await listProducts(book, listing)).rows.map(({ name }) => name);

  expect(await names({})).toEqual(["5 kg Rice", "Soap"]);
  for (const text of ["rice 5", "042563008123"]) expect(await names({ text })).toEqual(["5 kg Rice"]);
  expect(await names({ text: "_" })).toEqual(["Soap"]);
  expect(await names({ category: "care" })).toEqual(["Soap"]);
  expect(await names({ view: "archived" })).toEqual(["Old tea"]);
  expect(await names({ view: "negative" })).toEqual(["5 kg Rice"]);
  expect(await names({ view: "negative", warehouseId: back })).toEqual([]);
  expect(await names({ warehouseId: MAIN })).toEqual(["5 kg Rice", "Old tea"]);
  expect((await listProducts(book, { warehouseId: back })).rows).toMatchObject([
    { stock: 1000, stockHere: 3000 },
  ]);
  expect(await labelsInUse(book, "category")).toEqual(["care", "Food"]);
});

test("low stock is most urgent first, with what to reorder beyond what is on order", async () => {
  const book = await newBook();
  async function product(name, minStock, entered, sold) {
    const productId = await addProduct(book, { name, minStock });
    await enterStock(book, { date: addDays(book.today, -60), lines: [{ productId, qty: entered }] });
    if (sold) await recordSale(book, { accountId: CASH, lines: [{ productId, qty: sold }] });
    return productId;
  }
  await product("Idle", 5000, 500, 0);
  const slow = await product("Slow", 5000, 7000, 3000);
  await product("Fast", 10_000, 66_000, 60_000);
  await product("Oversold", 0, 1000, 3500);
  await product("Plenty", 1000, 9000, 1000);
  await addProduct(book, { name: "Repair", kind: "service" });
  const contactId = await addContact(book, { name: "Mill", type: "supplier" });
  const lines = [{ productId: slow, qty: 4000 }];
  await createDocument(book, { type: "order", side: "purchase", draft: true, contactId, lines });

  const { rows: low } = await lowStock(book, {});
  expect(low.map(({ name, daysLeft, reorderQty }) => [name, daysLeft, reorderQty])).toEqual([
    ["Oversold", 0, 4000],
    ["Fast", 3, 64_000],
    ["Slow", 40, 2000],
    ["Idle", null, 10_000],
  ]);
  expect((await todayFigures(book)).lowStock).toBe(low.length);
});

test("a new product's days left follow the days that it has had", async () => {
  const book = await newBook();
  const productId = await addProduct(book, { name: "Tea" });
  await enterStock(book, { date: addDays(book.today, -9), lines: [{ productId, qty: 30_000 }] });
  await recordSale(book, { accountId: CASH, lines: [{ productId, qty: 10_000 }] });
  expect((await productDetail(book, productId)).daysLeft).toBe(20);
});

test("the profit summary keeps other currencies apart, and says when the cost is unknown", async () => {
  const book = await newBook();
  const id = await addProduct(book, { name: "Tea", salePrice: "300" });
  const contactId = await addContact(book, { name: "Abroad", currency: "USD" });
  const line = { productId: id, qty: 2000 };
  await recordSale(book, { date: "2025-11-30", accountId: CASH, lines: [line] });
  await recordSale(book, { contactId, lines: [{ ...line, unitPrice: "400" }] });

  expect(await productProfit(book, { id, since: null })).toMatchObject({
    qty: 2000,
    revenue: 600,
    profit: null,
    averageCost: null,
    inOtherCurrencies: [{ currency: "USD", qty: 2000, revenue: 800 }],
  });
  expect((await productProfit(book, { id, since: "2025-12" })).revenue).toBe(0);
});

test("the margin leaves out VAT", () => {
  const prices = { purchasePrice: "60", salePrice: "120", vatRate: 20_000 };
  expect(marginOf(prices, false)).toEqual({ amount: "60", isLoss: false, share: 50_000 });
  expect(marginOf(prices, true)).toEqual({ amount: "40", isLoss: false, share: 40_000 });
  expect(marginOf({ ...prices, purchasePrice: "160" }, false)).toEqual({
    amount: "40",
    isLoss: true,
    share: 0,
  });
  expect(marginOf({ ...prices, salePrice: "0" }, false)).toBeNull();
});

test("a margin has parts of a cent only where a price has", () => {
  expect(marginOf({ purchasePrice: "80", salePrice: "115", vatRate: 5_000 }, true).amount).toBe("30");
  expect(marginOf({ purchasePrice: "3.5", salePrice: "5", vatRate: 0 }, true).amount).toBe("1.5");
});
