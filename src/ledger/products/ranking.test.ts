import { beforeAll, expect, test } from "vitest";
import { CASH, newBook } from "../../../tests/support/book";
import { setPro } from "../business/operations";
import { recordSale } from "../documents/sale";
import { PAGE_SIZE } from "../paging";
import { deadStock, inventoryValue } from "../reports/inventory";
import { profitByProduct } from "../reports/profit";
import { lowStock } from "../stock/low";
import { addProduct } from "./operations";

const COUNT = 70;
const ALL_TIME = { from: "2000-01-01", to: "2099-12-31" };
const names = (from, step) => Array.from({ length: COUNT }, (_, at) => `Item ${from + step * at}`);

let book;
beforeAll(async () => {
  const early = await newBook();
  await setPro(early, true);
  for (let number = 1; number <= COUNT; number++) {
    const productId = await addProduct(early, {
      name: `Item ${number}`,
      purchasePrice: number % 10 === 0 ? "0" : "100",
      salePrice: String(200 + number),
      minStock: 99_000,
      openingStock: { qty: (number + 1) * 1000 },
    });
    await recordSale(early, { accountId: CASH, lines: [{ productId, qty: 1000, vatRate: 0 }] });
  }
  book = { ...early, today: "2027-06-01" };
});

async function pagesOf(list, input) {
  const pages = [await list(book, input)];
  while (pages.at(-1).next) pages.push(await list(book, { ...input, after: pages.at(-1).next }));
  return pages;
}

const unpriced = (name) => name.endsWith("0");
const byValue = [...names(COUNT, -1).filter((name) => !unpriced(name)), ...names(1, 1).filter(unpriced)];

test.each([
  ["low stock", lowStock, {}, names(1, 1)],
  ["profit", profitByProduct, ALL_TIME, names(COUNT, -1)],
  ["inventory value", inventoryValue, {}, byValue],
  ["dead stock", deadStock, {}, byValue],
])("%s comes a page at a time, in the order of the whole", async (_, list, input, order) => {
  const pages = await pagesOf(list, input);
  expect(pages.map(({ rows }) => rows.length)).toEqual([PAGE_SIZE, PAGE_SIZE, COUNT - 2 * PAGE_SIZE]);
  const rows = pages.flatMap((page) => page.rows);
  expect(rows.map(({ name }) => name)).toEqual(order);
  expect((await list(book, { ...input, whole: true })).rows).toEqual(rows);
});

test("the first page's totals cover every product, also when only the unpriced are listed", async () => {
  const { rows, ranking } = await inventoryValue(book, { unpricedOnly: true });
  expect(rows.map(({ name }) => name)).toEqual(names(1, 1).filter(unpriced));
  expect(ranking).toMatchObject({ unpriced: 7, atPurchase: (2485 - 280) * 100 });
  expect((await profitByProduct(book, ALL_TIME)).ranking.totals).toEqual({
    revenue: 70 * 200 + 2485,
    uncosted: 7 * 200 + 280,
    cost: 6300,
    profit: 63 * 100 + 2485 - 280,
  });
});
