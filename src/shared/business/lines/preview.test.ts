import fc from "fast-check";
import { expect, test } from "vitest";
import type { Book } from "@/ledger/book";
import { businessDetails } from "@/ledger/business/queries";
import { savePriceList } from "@/ledger/prices/lists";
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
import { productsByIds } from "@/ledger/products/search";
import { addWarehouse } from "@/ledger/stock/warehouses";
import { CASH, MAIN, newBook } from "../../../../tests/support/book";
import { withChange, withLineAt, withoutLine, withProduct, type Line } from "./model";
import { previewLines, type LineSetting } from "./preview";

const WALK_IN: LineSetting = { side: "sale", currency: "EUR", contactId: null, pricesIncludeVat: false };

async function linesOf(book: Book, ...products: NewProduct[]) {
  const ids = [];
  for (const product of products) ids.push(await addProduct(book, product));
  return (await productsByIds(book, ids)).reduce<Line[]>(
    (lines, product) => withProduct(lines, product, "sale"),
    [],
  );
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
