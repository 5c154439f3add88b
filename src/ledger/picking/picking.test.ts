import fc from "fast-check";
import { expect, test } from "vitest";
import { CASH, newBook } from "../../../tests/support/book";
import { addContact } from "../contacts/operations";
import { recordSale } from "../documents/sale";
import { priceOf, worth } from "../money/unitPrice";
import { PAGE_SIZE } from "../paging";
import { addProduct, archiveProduct } from "../products/operations";
import { isMeasured } from "./measures";
import { offeredProducts, WALK_IN } from "./offered";
import { portionWorth } from "./portion";

async function namesOffered(book, offer) {
  const names = [];
  for (let after; after !== null;) {
    const page = await offeredProducts(book, { ...offer, after });
    names.push(...page.rows.map(({ name }) => name));
    after = page.next;
  }
  return names;
}

test("best sellers rank by times sold lately, a customer's usual products by theirs, and the rest by name", async () => {
  const book = await newBook("2026-09-01");
  const contactId = await addContact(book, { name: "Cafe" });
  const ids = {};
  for (const name of ["Tea", "Rice", "Oil", "Beans", "Old"])
    ids[name] = await addProduct(book, { name, category: name.startsWith("O") ? "O" : null });
  const sell = (name, date, more = {}) =>
    recordSale(book, { date, accountId: CASH, lines: [{ productId: ids[name], qty: 1000 }], ...more });
  const best = (more = {}) => namesOffered(book, { first: "bestSellers", ...more });
  expect(await best()).toEqual(["Beans", "Oil", "Old", "Rice", "Tea"]);

  for (const date of ["2026-01-01", "2026-01-02", "2026-01-03"]) await sell("Old", date, { contactId });
  await sell("Rice", "2026-03-10", { contactId });
  await sell("Tea", "2026-02-01");
  await sell("Tea", "2026-03-01");
  expect(await best()).toEqual(["Tea", "Rice", "Beans", "Oil", "Old"]);
  expect(await best({ category: "O" })).toEqual(["Oil", "Old"]);
  const usual = { first: "usual", dealing: { ...WALK_IN, contactId } };
  expect(await namesOffered(book, usual)).toEqual(["Old", "Rice", "Beans", "Oil", "Tea"]);
  expect(await namesOffered(book, { ...usual, text: "o" })).toEqual(["Old", "Oil"]);

  for (const name of ["Tea", "Oil"]) await archiveProduct(book, { id: ids[name], archived: true });
  expect(await best()).toEqual(["Rice", "Beans", "Old"]);
});

test.each([0, 1, PAGE_SIZE, PAGE_SIZE + 5])(
  "pages hold each product once when %i have sold",
  async (sold) => {
    const book = await newBook();
    const names = Array.from({ length: 2 * PAGE_SIZE }, (_, at) => `P${100 + at}`);
    for (const name of names) await addProduct(book, { name });
    const lines = Array.from({ length: sold }, (_, at) => ({ productId: names.length - at, qty: 1000 }));
    if (sold > 0) await recordSale(book, { accountId: CASH, lines });
    const rest = names.length - sold;
    expect(await namesOffered(book, { first: "bestSellers" })).toEqual([
      ...names.slice(rest),
      ...names.slice(0, rest),
    ]);
  },
);

test("a sum's worth is exactly that sum, of the quantity that it buys", () => {
  expect(portionWorth(50_00, "12000", "INR")).toMatchObject({ qty: 417, own: { price: "11990" } });
  expect(portionWorth(50_00, "10000", "INR")).toMatchObject({ qty: 500, own: { price: "10000" } });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10 ** 7 }),
      fc.integer({ min: 1, max: 999_000 }),
      (price, wanted) => {
        const amount = worth(wanted, priceOf(price)) + 1;
        const { qty, own } = portionWorth(amount, priceOf(price), "EUR");
        expect(worth(qty, own.price)).toBe(amount);
        expect(Math.abs(qty - (amount * 1000) / price)).toBeLessThanOrEqual(0.5);
      },
    ),
    { seed: 19 },
  );
});

test("goods are measured by their unit, in any language", () => {
  expect(
    ["kg", "Kg.", "L", "кг", "กก.", "千克", "किलो", "lít", "m²"].filter((unit) => !isMeasured(unit)),
  ).toEqual([]);
  expect([null, "", "pcs", "box", "hour", "5 kg bag", "шт."].filter(isMeasured)).toEqual([]);
});
