import { expect, test } from "vitest";
import { CASH, newBook, refusalOf } from "../../../tests/support/book";
import { cancelDocument } from "../documents/cancel";
import { recordSale } from "../documents/sale";
import { offeredProducts } from "../picking/offered";
import { productProfit } from "../products/detail";
import { addProduct } from "../products/operations";
import { profitByProduct } from "./profit";

const ALL_TIME = { from: "2000-01-01", to: "2099-12-31" };

test("every sale and cancellation shows at once in a product's figures, however many went before", async () => {
  const shop = await newBook();
  await addProduct(shop, { name: "Apples" });
  const id = await addProduct(shop, { name: "Tea", purchasePrice: "100", salePrice: "300" });
  async function expectSold(units) {
    const figures = { qty: units * 1000, revenue: units * 300 };
    expect(await productProfit(shop, { id, since: null })).toMatchObject(figures);
    expect((await profitByProduct(shop, ALL_TIME)).rows).toMatchObject(units ? [figures] : []);
    expect((await offeredProducts(shop, { first: "bestSellers" })).rows[0].name).toBe(
      units ? "Tea" : "Apples",
    );
  }
  const sales = [];
  while (sales.length < 40) {
    sales.push(
      await recordSale(shop, { accountId: CASH, lines: [{ productId: id, qty: 1000, vatRate: 0 }] }),
    );
    await expectSold(sales.length);
  }
  while (sales.length > 0) {
    await cancelDocument(shop, { id: sales.shift().id, refundAccountId: CASH });
    await expectSold(sales.length);
  }
});

test("a sale that takes a product's month past what is exact is refused, and no later one is", async () => {
  const shop = await newBook();
  const productId = await addProduct(shop, { name: "Advice", kind: "service" });
  const sell = (count, qty) =>
    recordSale(shop, { accountId: CASH, lines: Array(count).fill({ productId, qty }) });
  expect(await refusalOf(sell(91, 1e14))).toBe("tooLarge");
  for (let sold = 0; sold < 33; sold++) await sell(1, 1000);
  expect((await productProfit(shop, { id: productId, since: null })).qty).toBe(33_000);
});
