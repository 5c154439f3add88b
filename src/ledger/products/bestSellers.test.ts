import { expect, test } from "vitest";
import { CASH, newBook } from "../../../tests/support/book";
import { recordSale } from "../documents/sale";
import { BEST_SELLERS, bestSellers } from "./bestSellers";
import { addProduct, archiveProduct } from "./operations";

test("best sellers rank by times sold lately, and other products fill the rest by name", async () => {
  const book = await newBook("2026-09-01");
  const ids: Record<string, number> = {};
  for (const name of ["Tea", "Rice", "Oil", "Beans", "Old"]) ids[name] = await addProduct(book, { name });
  const sell = (name: string, date: string, qty = 1000) =>
    recordSale(book, { date, accountId: CASH, lines: [{ productId: ids[name], qty }] });
  const names = async () => (await bestSellers(book)).map(({ name }) => name);
  expect(await names()).toEqual(["Beans", "Oil", "Old", "Rice", "Tea"]);

  for (const date of ["2026-01-01", "2026-01-02", "2026-01-03"]) await sell("Old", date);
  await sell("Rice", "2026-03-10", 500_000);
  await sell("Tea", "2026-02-01");
  await sell("Tea", "2026-03-01");
  expect(await names()).toEqual(["Tea", "Rice", "Beans", "Oil", "Old"]);

  for (const name of ["Tea", "Oil"]) await archiveProduct(book, { id: ids[name]!, archived: true });
  expect(await names()).toEqual(["Rice", "Beans", "Old"]);

  for (let more = 0; more < BEST_SELLERS; more++) await addProduct(book, { name: `A${more}` });
  expect(await names()).toHaveLength(BEST_SELLERS);
  expect((await names())[0]).toBe("Rice");
});
