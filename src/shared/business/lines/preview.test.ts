import fc from "fast-check";
import { expect, test } from "vitest";
import type { Book } from "@/ledger/book";
import { businessDetails } from "@/ledger/business/queries";
import { savePriceList } from "@/ledger/prices/lists";
import { portionWorth } from "@/ledger/picking/portion";
import { keepCustomerPrice } from "@/ledger/prices/ownPrices";
import { addContact } from "@/ledger/contacts/operations";
import { lineFacts } from "@/ledger/documents/lineFacts";
import { recordSale } from "@/ledger/documents/sale";
import { LARGEST } from "@/ledger/money/units";
import {
  addProduct,
  archiveProduct,
  deleteProduct,
  updateProduct,
  type NewProduct,
} from "@/ledger/products/operations";
import { offeredProduct } from "@/ledger/picking/offered";
import { addWarehouse } from "@/ledger/stock/warehouses";
import { CASH, MAIN, newBook } from "../../../../tests/support/book";
import { editingOf } from "./editing";
import { exactTerms, fromTotal, totalOf } from "./lineValues";
import { withChange, withLineAt, withoutLine, withProduct, type Line } from "./model";
import { previewLines, type LineSetting } from "./preview";

const WALK_IN: LineSetting = { side: "sale", currency: "EUR", contactId: null, pricesIncludeVat: false };

async function linesOf(book: Book, ...products: NewProduct[]) {
  let lines: Line[] = [];
  for (const product of products)
    lines = withProduct(lines, await offeredProduct(book, await addProduct(book, product)), "sale");
  return lines;
}

async function priced(book: Book, lines: Line[], changes: Partial<LineSetting> = {}) {
  const pricing = { ...WALK_IN, ...changes };
  const facts = await lineFacts(book, {
    productIds: lines.flatMap(({ productId }) => productId ?? []),
    contactId: pricing.contactId,
    side: "sale",
    pricesIncludeVat: 0,
  });
  return previewLines(lines, pricing, await businessDetails(book), facts);
}

const freeLine = (key: number, price: number, terms: Partial<Line> = {}): Line => ({
  key,
  productId: null,
  description: "Item",
  qty: 1000,
  discount: 0,
  vatRate: 0,
  own: { price: `${price}`, currency: "EUR" },
  listed: null,
  ...terms,
});

test.each([false, true])(
  "the total shown is the total saved, or too large for both (VAT included: %s)",
  async (pricesIncludeVat) => {
    const book = await newBook("2026-01-15", { pricesIncludeVat });
    const size = fc.oneof(
      { weight: 9, arbitrary: fc.integer({ min: 1, max: 99_999 }) },
      fc.integer({ min: 1, max: LARGEST }),
    );
    const percent = fc.integer({ min: 0, max: 100_000 });
    const terms = fc.record({ price: size, qty: size, discount: percent, vatRate: percent });
    await fc.assert(
      fc.asyncProperty(fc.array(terms, { minLength: 1, maxLength: 4 }), async (all) => {
        const { totals, inputs } = await priced(
          book,
          all.map(({ price, ...rest }, key) => freeLine(key, price, rest)),
          { pricesIncludeVat },
        );
        const lines = all.map(({ price, ...rest }) => ({
          ...rest,
          description: "Item",
          unitPrice: `${price}`,
        }));
        const saved = recordSale(book, { accountId: CASH, lines: inputs ?? lines });
        if (inputs) expect((await saved).total).toBe(totals?.total);
        else await expect(saved).rejects.toMatchObject({ code: "tooLarge" });
      }),
      { seed: 2, numRuns: 80 },
    );
  },
);

test("kept lines follow a new price unless one was typed, and outlive a deleted or archived product", async () => {
  const book = await newBook();
  const names = ["Repriced", "Typed", "Deleted", "Archived"];
  const added = await linesOf(book, ...names.map((name) => ({ name, salePrice: "1000" })));
  const lines = withChange(added, 2, () => ({ own: { price: "900", currency: "EUR" }, vatRate: 20_000 }));
  for (const id of [1, 2]) await updateProduct(book, { id, salePrice: "1200", vatRate: 0 });
  await deleteProduct(book, 3);
  await archiveProduct(book, { id: 4, archived: true });

  const { rows, inputs } = await priced(book, lines);
  expect(rows).toMatchObject([
    { unitPrice: "1200", vatRate: 0, notes: [{ kind: "repriced", was: "1000" }] },
    { unitPrice: "900", vatRate: 20_000, notes: [] },
    { unitPrice: "1000", notes: [{ kind: "deleted" }], problem: undefined },
    { problem: "archived" },
  ]);
  expect(inputs).toBeNull();
  expect(
    (
      await priced(
        book,
        withChange(lines, 4, () => ({ stored: true })),
      )
    ).inputs,
  ).toHaveLength(4);

  const rest = await priced(book, withoutLine(lines, 4));
  expect(await recordSale(book, { accountId: CASH, lines: rest.inputs! })).toMatchObject({ total: 34_80 });
});

test("another currency takes the contact's latest price, and never a price typed in the old one", async () => {
  const book = await newBook();
  const added = await linesOf(book, { name: "Tea", salePrice: "200" }, { name: "Oil", salePrice: "500" });
  const lines = withChange(added, 2, () => ({ own: { price: "400", currency: "EUR" } }));
  const contactId = await addContact(book, { name: "Sato", currency: "JPY" });
  const other = await addContact(book, { name: "Ito", currency: "JPY" });
  const sell = (to: number, date: string, unitPrice: string) =>
    recordSale(book, { contactId: to, date, lines: [{ productId: 1, qty: 1000, unitPrice }] });
  await sell(contactId, "2026-01-10", "300");
  await sell(contactId, "2026-01-10", "320");
  await sell(contactId, "2026-01-02", "280");
  await sell(other, "2026-01-15", "999");

  expect((await priced(book, lines, { contactId, currency: "JPY" })).rows).toMatchObject([
    { unitPrice: "320", notes: [{ kind: "lastPrice" }] },
    { unitPrice: null, problem: "needsPrice" },
  ]);
});

test("a customer's list, a pack and an agreed total are shown as they are saved", async () => {
  const book = await newBook();
  const packs = [{ name: "Carton", size: 12_000 }];
  const [tea, oil] = await linesOf(
    book,
    { name: "Tea", salePrice: "200", packs },
    { name: "Oil", salePrice: "500" },
  );
  const priceListId = await savePriceList(book, {
    name: "Trade",
    percent: 10_000,
    prices: [{ productId: 1, price: "150" }],
  });
  const contactId = await addContact(book, { name: "Cafe", priceListId, noVat: true });
  const bill = { total: 22_00 };

  const { rows, totals, inputs } = await priced(book, [{ ...tea, pack: packs[0] }, oil], { contactId, bill });
  expect(rows).toMatchObject([
    { unit: "Carton", unitPrice: "1800", discount: 0, vatRate: 0 },
    { unitPrice: "500", discount: 10_000, vatRate: 0 },
  ]);
  expect(totals).toMatchObject({ amountOff: 50, total: 22_00 });
  expect(await recordSale(book, { contactId, bill, lines: inputs })).toMatchObject({ total: 22_00 });
});

test("stock is short by all of a product's lines together, and the fullest other warehouse is named", async () => {
  const book = await newBook();
  const warehouseId = await addWarehouse(book, "Back room");
  const [here, there, service] = (await linesOf(
    book,
    { name: "Here", salePrice: "1", openingStock: { qty: 1000 } },
    { name: "There", salePrice: "1", openingStock: { qty: 5000, warehouseId } },
    { name: "Repair", salePrice: "1", kind: "service" },
  )) as [Line, Line, Line];
  const notesOf = async (...lines: Line[]) =>
    (await priced(book, lines, { leavingWarehouseId: MAIN })).rows.map(({ notes }) => notes);

  expect(await notesOf(here, there, service)).toMatchObject([
    [],
    [{ kind: "short", here: 0, elsewhere: { warehouseName: "Back room", qty: 5000 } }],
    [],
  ]);
  expect((await notesOf(here, { ...here, key: 9 }))[0]).toEqual([
    { kind: "short", here: 1000, elsewhere: undefined },
  ]);
});

test("a line that is put back keeps its place, and takes no key that is in use", () => {
  const lines = withLineAt([freeLine(1, 100), freeLine(2, 300)], freeLine(2, 200), 1);
  expect(lines.map(({ own }) => own?.price)).toEqual(["100", "200", "300"]);
  expect(new Set(lines.map(({ key }) => key)).size).toBe(3);
});

const TEA = {
  name: "Tea",
  salePrice: "200",
  vatRate: 0,
  packs: [{ name: "Carton", size: 12_000, salePrice: "2000" }],
};

test("a product joins its plain line, and never one that is sold on terms of its own", async () => {
  const book = await newBook();
  const [plain] = await linesOf(book, TEA);
  const tea = await offeredProduct(book, 1);
  const quantities = (line: Line, side = "sale", portion = {}) =>
    withProduct([line], tea, side, portion).map(({ qty }) => qty);
  const own = { price: "150", currency: "EUR" };

  expect(quantities(plain)).toEqual([2000]);
  for (const terms of [{ discount: 50_000 }, { own }, { vatRate: 7000 }, { pack: TEA.packs[0] }])
    expect(quantities({ ...plain, ...terms })).toEqual([1000, 1000]);
  expect(quantities(plain, "sale", { qty: 250 })).toEqual([1000, 250]);
  expect(quantities({ ...plain, own }, "purchase")).toEqual([2000]);
});

test("last time's price is offered while it differs, and can be kept once it is used", async () => {
  const book = await newBook();
  const lines = await linesOf(book, TEA, { name: "Rice", unit: "kg", salePrice: "12000" });
  const contactId = await addContact(book, { name: "Cafe" });
  const worth = portionWorth(50_00, "12000", "EUR");
  await recordSale(book, {
    contactId,
    lines: [
      { productId: 1, qty: 1000, unitPrice: "180" },
      { productId: 2, qty: worth.qty, unitPrice: worth.own.price },
    ],
  });
  const offers = async (all: Line[]) =>
    (await priced(book, all, { contactId })).rows.map(({ lastTime }) => lastTime);
  const used = withChange(lines, 1, () => ({ own: { price: "180", currency: "EUR" } }));

  expect(await offers(lines)).toEqual([{ unitPrice: "180", discount: 0, inUse: false }, undefined]);
  expect((await offers(used))[0]).toMatchObject({ inUse: true });
  expect((await offers([{ ...lines[0], pack: TEA.packs[0] }]))[0]).toBeUndefined();
  await keepCustomerPrice(book, { contactId, productId: 1, price: "180" });
  expect([...(await offers(lines)), ...(await offers(used))].filter(Boolean)).toEqual([]);
});

test("an agreed total gives nothing away that is added later, and ends when something is taken back", async () => {
  const book = await newBook();
  const bill = { total: 290_00, agreedOn: 293_05, currency: "EUR" };
  const totalOf = async (prices: number[], changes = {}) => {
    const lines = prices.map((price, key) => freeLine(key, price));
    const shown = await priced(book, lines, { bill: { ...bill, ...changes } });
    const saved = await recordSale(book, { accountId: CASH, lines: shown.inputs, bill: shown.bill });
    expect(saved.total).toBe(shown.totals.total);
    return saved.total;
  };
  expect(await totalOf([200_00, 93_05])).toBe(290_00);
  expect(await totalOf([200_00, 93_05, 20_02])).toBe(310_02);
  expect(await totalOf([200_00, 93_05, 20_02], { roundTo: 5 })).toBe(310_00);
  expect(await totalOf([93_05])).toBe(93_05);
  expect([await totalOf([40], { roundTo: 1_00 }), await totalOf([60], { roundTo: 1_00 })]).toEqual([
    40, 1_00,
  ]);
  expect(await totalOf([200_00, 93_05], { currency: "JPY" })).toBe(293_05);
});

test("goods that move without a document have no VAT, and with quantities alone they may be archived", async () => {
  const book = await newBook();
  const [line] = await linesOf(book, { ...TEA, vatRate: 20_000, purchasePrice: "100" });
  const cartons = [{ ...line, qty: 2000, pack: TEA.packs[0] }];
  expect((await priced(book, cartons, { side: "purchase", shows: "costs" })).totals.total).toBe(24_00);
  await archiveProduct(book, { id: 1, archived: true });
  expect((await priced(book, cartons, { shows: "quantities" })).rows).toMatchObject([
    { units: 24_000, problem: undefined, notes: [] },
  ]);
});

test("a sheet that is saved unchanged leaves its line following the product, in any pack", async () => {
  const book = await newBook();
  const [tea, rice] = await linesOf(book, TEA, { name: "Rice", unit: "kg", salePrice: "12000" });
  async function edited(line: Line, typed: object) {
    const { rows, terms } = await priced(book, [line]);
    const { start, changesOf } = editingOf(rows[0], terms);
    const changed = { ...line, ...changesOf({ ...start, worth: start.total, ...typed }) };
    return [changed, (await priced(book, [changed])).totals.subtotal];
  }
  const following = { own: null, discount: null, vatRate: null };

  expect(await edited(tea, { qty: 3000 })).toMatchObject([following, 6_00]);
  expect(await edited(tea, { measure: 1, unitPrice: "2000" })).toMatchObject([following, 20_00]);
  expect(await edited(tea, { measure: 1, unitPrice: "200" })).toMatchObject([
    { own: { price: "200" } },
    2_00,
  ]);

  const [worth, amount] = await edited(rice, { worth: 50_00 });
  expect([worth.qty, amount]).toEqual([417, 50_00]);
  expect(await edited(worth, {})).toEqual([worth, 50_00]);
  await updateProduct(book, { id: 2, salePrice: "10000" });
  expect(await edited(worth, {})).toEqual([worth, 50_00]);
  await updateProduct(book, { id: 2, salePrice: "12000" });
  expect(await edited(worth, { qty: 2000, worth: null })).toMatchObject([following, 240_00]);
  expect((await priced(book, [{ ...worth, qty: 1417 }])).totals.subtotal).toBe(170_04);
});

test("a supplier's line total is met exactly, also where no unit price gives it", () => {
  const reached = (total: number, qty: number) => {
    const figures = { qty, total, discount: null, unitPrice: null };
    const typed = { ...figures, ...fromTotal(figures, "unitPrice") };
    return totalOf({ ...typed, ...exactTerms(typed) });
  };
  expect(fromTotal({ qty: 144_000, total: 1175_00, discount: null, unitPrice: null }, "unitPrice")).toEqual({
    unitPrice: "815.972",
  });
  expect(reached(173_28, 5_000_000)).toBe(173_28);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 20_000_00 }),
      fc.integer({ min: 1, max: 50_000 }),
      (total, units) => {
        expect(reached(total, units * 1000)).toBe(total);
      },
    ),
    { seed: 21 },
  );
});
