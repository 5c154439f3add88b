import { expect, test } from "vitest";
import { CASH, linesFor, newBook } from "../../../tests/support/book";
import { addAccount } from "../accounts/operations";
import { recordSale } from "../documents/sale";
import { addProduct, archiveProduct } from "../products/operations";
import { enterStock } from "../stock/receive";
import { addWarehouse, deleteWarehouse } from "../stock/warehouses";
import { updateBusiness } from "./operations";
import { setPreference } from "./preferences";
import { businessDetails } from "./queries";
import { tradeOf, WANTS_STOCK, WANTS_VAT } from "./trade";

const trade = async (book) => tradeOf(await businessDetails(book));
const withoutVat = () => newBook("2026-01-15", { defaultVat: 0 });

test("a new shop keeps stock until it turns out to sell none, and again with its first goods", async () => {
  const book = await withoutVat();
  expect(await trade(book)).toMatchObject({ usesVat: false, keepsStock: true });
  await recordSale(book, { lines: linesFor(40_00), accountId: CASH });
  await addProduct(book, { name: "Design", kind: "service" });
  expect((await trade(book)).keepsStock).toBe(false);

  const id = await addProduct(book, { name: "Poster" });
  expect((await trade(book)).keepsStock).toBe(true);
  await archiveProduct(book, { id, archived: true });
  expect((await trade(book)).keepsStock).toBe(false);

  const productId = await addProduct(book, { name: "Frame" });
  await enterStock(book, { lines: [{ productId, qty: 1000 }] });
  await archiveProduct(book, { id: productId, archived: true });
  expect((await trade(book)).keepsStock).toBe(true);
});

test("VAT shows while anything would charge it, and for a year of trade after it was charged", async () => {
  const book = await withoutVat();
  const id = await addProduct(book, { name: "Soap", vatRate: 7_000 });
  expect((await trade(book)).usesVat).toBe(true);
  await archiveProduct(book, { id, archived: true });
  expect((await trade(book)).usesVat).toBe(false);

  await updateBusiness(book, { defaultVat: 20_000 });
  expect((await trade(book)).usesVat).toBe(true);
  await recordSale(book, { lines: [{ ...linesFor(10_00)[0], vatRate: 20_000 }], accountId: CASH });
  await updateBusiness(book, { defaultVat: 0 });
  await recordSale({ ...book, today: "2027-01-15" }, { lines: linesFor(10_00), accountId: CASH });
  expect((await trade(book)).usesVat).toBe(true);
  await recordSale({ ...book, today: "2027-01-16" }, { lines: linesFor(10_00), accountId: CASH });
  expect((await trade(book)).usesVat).toBe(false);
});

test("the owner can ask for either", async () => {
  const book = await withoutVat();
  await addProduct(book, { name: "Design", kind: "service" });
  for (const { name } of [WANTS_VAT, WANTS_STOCK]) await setPreference(book, { name, value: true });
  expect(await trade(book)).toMatchObject({ usesVat: true, keepsStock: true });
});

test("warehouses and accounts are a choice only while there are two", async () => {
  const book = await newBook();
  expect(await trade(book)).toMatchObject({ manyWarehouses: false, manyAccounts: false });
  const shed = await addWarehouse(book, "Shed");
  await addAccount(book, { name: "Bank", kind: "bank" });
  expect(await trade(book)).toMatchObject({ manyWarehouses: true, manyAccounts: true });
  await deleteWarehouse(book, shed);
  expect((await trade(book)).manyWarehouses).toBe(false);
});
