import { expect, test } from "vitest";
import { MAIN, newBook, refusalOf } from "../../../tests/support/book";
import { auditBooks } from "../audit/audit";
import { addProduct, updateProduct } from "../products/operations";
import { deadStock, inventoryValue } from "../reports/inventory";
import { batchDetail, movementValue } from "./batches";
import { applyCount, noteCounted } from "./counting";
import { warehouseHoldings } from "./holdings";
import { countDifferences } from "./openCounts";

const BARCODE = 42_563_008_123_000;

test("a barcode that stands as a product's stock is named wherever stock is valued, and can be counted away", async () => {
  const book = await newBook();
  await addProduct(book, { name: "Tea", purchasePrice: "100", openingStock: { qty: 5000 } });
  const productId = await addProduct(book, { name: "Rice", openingStock: { qty: BARCODE } });
  await updateProduct(book, { id: productId, purchasePrice: "300000", salePrice: "400000" });
  for (const report of [inventoryValue, deadStock, warehouseHoldings])
    await expect(report(book, {})).rejects.toMatchObject({
      code: "stockTooLarge",
      details: { name: "Rice" },
    });

  const shelf = { productId, warehouseId: MAIN, is: "all" };
  await noteCounted(book, { ...shelf, qty: 2000 });
  expect((await countDifferences(book, shelf)).ranking.value).toBe(0);
  const [batchId] = await applyCount(book, MAIN);
  expect((await batchDetail(book, batchId)).movements.map(movementValue)).toEqual([0]);
  expect((await inventoryValue(book, {})).ranking.atPurchase).toBe(6005_00);
  expect(await refusalOf(noteCounted(book, { ...shelf, qty: BARCODE }))).toBe("tooLarge");
  expect(await auditBooks(book)).toEqual([]);
});
