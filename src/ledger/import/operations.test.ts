import { expect, test } from "vitest";
import { newBook, refusalOf } from "../../../tests/support/book";
import { auditBooks } from "../audit/audit";
import { setPro, updateBusiness } from "../business/operations";
import { planUsage } from "../business/plan";
import { contactById } from "../contacts/search";
import { agingTotals } from "../debts/aging";
import { addProduct } from "../products/operations";
import { inventoryValue } from "../reports/inventory";
import { addWarehouse } from "../stock/warehouses";
import * as operations from "./operations";

const addedBy = (operation) => async (book, input) => (await operation(book, input)).added;
const [importProducts, importContacts] = [operations.importProducts, operations.importContacts].map(addedBy);
const all = (book, statement) => book.database.read((sql) => sql.all(statement));
const many = (length) => Array.from({ length }, (_, at) => ({ name: "Bolt", sku: `B${at}`, stock: 1000 }));

test("stock is an entry at the purchase price, and negative stock an adjustment", async () => {
  const book = await newBook();
  const warehouseId = await addWarehouse(book, "Back room");
  const items = [
    { name: "Tea", purchasePrice: "110", stock: 12_000 },
    { name: "Oil", purchasePrice: "300", stock: -3000 },
    { name: "Jam" },
  ];
  expect(await importProducts(book, { items, warehouseId })).toBe(3);
  expect(await all(book, "SELECT reason, qty, warehouse_id, worth FROM stock_movements")).toEqual([
    { reason: "entry", qty: 12_000, warehouse_id: warehouseId, worth: 13_20 },
    { reason: "adjust", qty: -3000, warehouse_id: warehouseId, worth: null },
  ]);
  expect(await auditBooks(book)).toEqual([]);
});

test("the same products twice double nothing, with codes or without", async () => {
  const book = await newBook();
  const items = [{ name: "Tea" }, { name: "Tea", sku: "T2" }, { name: "Oil", barcode: "123456789012" }].map(
    (item) => ({
      ...item,
      purchasePrice: "100",
      stock: 1000,
    }),
  );
  expect([await importProducts(book, { items }), await importProducts(book, { items })]).toEqual([3, 0]);
  expect((await inventoryValue(book, {})).ranking.atPurchase).toBe(3_00);
});

test.each([
  [{ name: "Renamed", barcode: "0123456789012" }, 0],
  [{ name: "Renamed", sku: "t1" }, 0],
  [{ name: "GREEN  TEA" }, 0],
  [{ name: "Jam", sku: "J1", barcode: "77" }, 0],
  [{ name: "Jam", sku: "T1", barcode: "77" }, 0],
  [{ name: "Jam", sku: "J1", isAnother: true }, 1],
  [{ name: "Green tea", sku: "T2" }, 1],
  [{ name: "Green tea", barcode: "99" }, 1],
  [{ name: "Jám" }, 1],
])("%o adds %i beside what was typed by hand", async (item, added) => {
  const book = await newBook();
  await addProduct(book, { name: "Green tea", sku: "T1", barcode: "123456789012" });
  await addProduct(book, { name: "Jam" });
  expect(await importProducts(book, { items: [item] })).toBe(added);
});

test("balances age from their due dates, and a second import doubles none", async () => {
  const book = await newBook("2026-03-16");
  const items = [
    { name: "Al", phone: "07400 123456", balance: 100_00, due: "2026-02-01" },
    { name: "Al", phone: "07400 999999", balance: 20_00, due: "2026-04-01" },
    { name: "Bea", balance: -15_00 },
    { name: "Cai", balance: 500, currency: "JPY" },
    { name: "Dan", balance: 0 },
  ];
  expect(await importContacts(book, { items, side: "purchase" })).toBe(5);
  expect(
    await importContacts(book, {
      items: [...items.slice(1), { name: "al", phone: "+44 7400 123456" }],
      side: "purchase",
    }),
  ).toBe(0);
  expect(await agingTotals(book, "purchase")).toEqual([
    { currency: "EUR", notDue: 20_00, upTo30: 0, upTo60: 100_00, over60: 0 },
    { currency: "JPY", notDue: 500, upTo30: 0, upTo60: 0, over60: 0 },
  ]);
  expect(await auditBooks(book)).toEqual([]);
});

test("the free plan takes 15, and a 16th leaves everything out", async () => {
  const book = await newBook();
  await setPro(book, false);
  expect(await refusalOf(importProducts(book, { items: many(16) }))).toBe("freeLimit");
  expect(await importProducts(book, { items: many(16), addAtMost: 15 })).toBe(15);
  expect(await importProducts(book, { items: many(15) })).toBe(0);
});

test("it reports progress, and a failure in the last piece saves nothing", async () => {
  const book = await newBook();
  const progress = [];
  const items = [...many(2400), { name: "Nut", salePrice: "-1" }];
  const importing = importProducts(book, { items, onProgress: (...step) => progress.push(step) });
  expect(await refusalOf(importing)).toBe("mustNotBeNegative");
  expect(progress).toEqual([
    [0, 2401],
    [1000, 2401],
    [2000, 2401],
  ]);
  expect((await planUsage(book)).products).toBe(0);
});

test("a supplier who shares a customer's name comes in with their balance, once", async () => {
  const book = await newBook();
  const items = [{ name: "Town bakery", balance: 70_00 }];
  const imported = [];
  for (const side of ["sale", "purchase", "purchase"])
    imported.push(await importContacts(book, { items, side }));
  expect(imported).toEqual([1, 1, 0]);
  expect(await contactById(book, 2)).toMatchObject({ type: "supplier", payable: 70_00 });
});

test("a service stays a service, an inactive product is archived, and a fine price is kept", async () => {
  const book = await newBook();
  const items = [
    { name: "Fitting", kind: "service" },
    { name: "Old screw", archived: true, purchasePrice: "3.5", stock: 1000_000 },
  ];
  await importProducts(book, { items });
  expect(await all(book, "SELECT kind, archived, purchase_price AS price FROM products")).toEqual([
    { kind: "service", archived: 0, price: "0" },
    { kind: "product", archived: 1, price: "3.5" },
  ]);
  expect((await inventoryValue(book, {})).ranking.atPurchase).toBe(35_00);
  expect(await auditBooks(book)).toEqual([]);
});

test("a balance without a due date falls due by the business's days to pay", async () => {
  const book = await newBook("2026-03-16");
  await updateBusiness(book, { paymentTermDays: 14 });
  await importContacts(book, { side: "sale", items: [{ name: "Al", balance: 5, email: "al@example.org" }] });
  expect(await contactById(book, 1)).toMatchObject({ paymentTermDays: 14, email: "al@example.org" });
  expect(await all(book, "SELECT date, due_date FROM entries")).toEqual([
    { date: "2026-03-16", due_date: "2026-03-30" },
  ]);
});

test.each([
  [undefined, "07400 222222"],
  ["07400 111111", undefined],
  ["07400 111111", "07400 222222"],
])("a second John Smith comes in once his row is mended (phones %s and %s)", async (phone, otherPhone) => {
  const book = await newBook();
  const [first, second] = [
    { name: "John Smith", phone, balance: 10_00 },
    { name: "John Smith", phone: otherPhone, balance: 7_00 },
  ];
  await importContacts(book, { side: "sale", items: [first] });
  expect(await importContacts(book, { side: "sale", items: [second, first] })).toBe(1);
  expect(await importContacts(book, { side: "sale", items: [first, second], update: ["balances"] })).toBe(0);
  expect(await all(book, "SELECT contact_id, amount FROM entries")).toEqual([
    { contact_id: 1, amount: 10_00 },
    { contact_id: 2, amount: 7_00 },
  ]);
});
