import fc from "fast-check";
import { expect, test } from "vitest";
import { CASH, newBook } from "../../../tests/support/book";
import { allRows } from "../../../tests/support/pages";
import { addDays } from "../dates/calendar";
import { recordSale } from "../documents/sale";
import { productDetail } from "../products/detail";
import { addProduct } from "../products/operations";
import { deadStock } from "../reports/inventory";
import { movementsOf } from "./history";
import { enterStock } from "./receive";

const daysAgo = fc.oneof(fc.nat(40), fc.nat(130), fc.nat(25_000));
const moves = fc.array(fc.record({ product: fc.nat(1), sold: fc.boolean(), daysAgo }), {
  maxLength: 90,
  size: "max",
});

test("a product's history, pace, chart and last sale follow its dates, in whatever order they were entered", () =>
  fc.assert(
    fc.asyncProperty(moves, fc.nat(130), async (drawn, idleDays) => {
      const book = await newBook();
      const ids = [await addProduct(book, { name: "Tea" }), await addProduct(book, { name: "Rice" })];
      const tea = [];
      for (const { product, sold, daysAgo } of drawn) {
        const age = daysAgo + idleDays;
        const move = {
          date: addDays(book.today, -age),
          lines: [{ productId: ids[product], qty: sold ? 1000 : 90_000 }],
        };
        await (sold ? recordSale(book, { ...move, accountId: CASH }) : enterStock(book, move));
        if (product === 0) tea.unshift({ date: move.date, age, qty: sold ? -1000 : 90_000 });
      }
      tea.sort((a, b) => a.age - b.age);
      const sum = (rows) => rows.reduce((all, { qty }) => all + qty, 0);
      const sales = tea.filter(({ qty }) => qty < 0);

      const listed = await allRows(book, movementsOf, { productId: ids[0] });
      expect(listed).toMatchObject(
        tea.map(({ date, qty }, at) => ({ date, qty, balance: sum(tea.slice(at)) })),
      );

      const { recentlySold, daysLeft, chart } = await productDetail(book, ids[0]);
      expect(recentlySold).toBe(0 - sum(sales.filter(({ age }) => age < 30)));
      const daysOnSale = Math.min(30, Math.max(7, tea.at(-1)?.age + 1));
      expect(daysLeft).toBe(
        recentlySold ? Math.floor((Math.max(0, sum(tea)) * daysOnSale) / recentlySold) : null,
      );
      expect(chart[0]?.date).toBe(tea[0] && addDays(book.today, -Math.min(90, tea.at(-1).age + 1)));
      for (const { date, value } of chart) expect(value).toBe(sum(tea.filter((move) => move.date <= date)));

      const dead = (await deadStock(book, {})).rows.find(({ productId }) => productId === ids[0]);
      const isDead = sum(tea) > 0 && !(sales[0]?.age <= 90);
      expect(dead?.lastSoldOn).toBe(isDead ? (sales[0]?.date ?? null) : undefined);
    }),
    { seed: 12, numRuns: 40 },
  ));
