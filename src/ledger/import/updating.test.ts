import { expect, test } from "vitest";
import { newBook, refusalOf } from "../../../tests/support/book";
import { countStock } from "../../../tests/support/counts";
import { auditBooks } from "../audit/audit";
import { addContact } from "../contacts/operations";
import { contactById } from "../contacts/search";
import { createDocument } from "../documents/operations";
import { recordSale } from "../documents/sale";
import { recordPayment } from "../payments/operations";
import { savePriceList } from "../prices/lists";
import { addProduct, updateProduct } from "../products/operations";
import { listProducts } from "../products/list";
import { noteCounted } from "../stock/counting";
import { existingRecords } from "./existing";
import { importContacts, importProducts } from "./operations";
import { reviewOf } from "./review";
import { recentImports } from "./trace";
import { undoImport } from "./undo";
import { finish } from "./work";

const EVERYTHING = ["prices", "stock", "balances", "details"];
const all = (book, statement) => book.database.read((sql) => sql.all(statement));
const productsOf = (book) => existingRecords(book, { target: "products" });

async function shopWithTea() {
  const book = await newBook();
  const id = await addProduct(book, {
    name: "Tea",
    sku: "T1",
    salePrice: "150",
    purchasePrice: "100",
    openingStock: { qty: 5000 },
  });
  return { book, id };
}

const NEW_TEA = {
  name: "TEA 100g",
  sku: "t1",
  barcode: "77",
  salePrice: "180",
  purchasePrice: "0",
  stock: 8000,
};

test.each([
  [[], {}],
  [["prices"], { salePrice: "180" }],
  [["stock"], { stock: 8000 }],
  [["details"], { barcode: "77" }],
])("updating %j changes only that, and undoing puts it back", async (update, changed) => {
  const { book } = await shopWithTea();
  const [before] = await productsOf(book);
  const { id, ...counts } = await importProducts(book, { items: [NEW_TEA], update });
  expect(counts).toEqual({ added: 0, updated: update.length });
  expect(await productsOf(book)).toEqual([{ ...before, ...changed }]);
  expect(await auditBooks(book)).toEqual([]);
  if (id !== null) await undoImport(book, id);
  expect(await productsOf(book)).toEqual([before]);
  expect(await auditBooks(book)).toEqual([]);
});

test("an updated code is found by search", async () => {
  const { book, id } = await shopWithTea();
  await importProducts(book, { items: [NEW_TEA], update: ["details"] });
  expect((await listProducts(book, { text: "77" })).rows).toMatchObject([{ id }]);
});

test("stock follows the file also on the day of a count, and below zero", async () => {
  const { book, id } = await shopWithTea();
  await countStock(book, { lines: [{ productId: id, counted: 4000 }] });
  await importProducts(book, { items: [{ name: "Tea", stock: -2000 }], update: ["stock"] });
  expect(await productsOf(book)).toMatchObject([{ stock: -2000 }]);
  expect(await auditBooks(book)).toEqual([]);
});

test("the review gives old and new, and lists a code that belongs to something else", async () => {
  const { book } = await shopWithTea();
  await addProduct(book, {
    name: "Oil",
    barcode: "55",
    packs: [{ name: "Case", size: 6000, barcode: "66" }],
  });
  const items = [
    NEW_TEA,
    { name: "Oil case", barcode: "66" },
    { name: "Oil", sku: "T1", barcode: "55" },
    { name: "Jam" },
  ];
  const review = finish(
    reviewOf(
      items.map((item, at) => ({ row: at + 2, item })),
      await productsOf(book),
      "EUR",
    ),
  );
  expect(review).toMatchObject({
    differing: { prices: 1, stock: 1, details: 1, balances: 0 },
    met: [
      {
        row: 2,
        changes: [
          { before: "150", after: "180" },
          { before: 5000, after: 8000 },
          { before: null, after: "77" },
        ],
      },
    ],
    leftOut: [3, 4].map((row) => ({ row, problem: { cause: "taken", field: "barcode", holder: "Oil" } })),
    fresh: [{ row: 5 }],
  });
});

test("a balance is brought to the file's only when asked, and never across currencies", async () => {
  const book = await newBook();
  const openingBalances = [{ side: "sale", amount: 100_00 }];
  for (const [name, currency] of [["Al"], ["Bea"], ["Cai", "USD"]])
    await addContact(book, { name, currency, openingBalances });
  const items = [
    { name: "Al", balance: 30_00, due: "2020-01-01" },
    { name: "Bea", balance: 120_00 },
    { name: "Cai", balance: 1 },
  ];
  const balances = async () =>
    (await existingRecords(book, { target: "sale" })).map(({ balance }) => balance);

  expect(await importContacts(book, { side: "sale", items, update: ["prices", "details"] })).toMatchObject({
    id: null,
  });
  const { id } = await importContacts(book, { side: "sale", items, update: ["balances"] });
  expect(await balances()).toEqual([30_00, 120_00, 100_00]);
  expect(await auditBooks(book)).toEqual([]);
  await undoImport(book, id);
  expect(await balances()).toEqual([100_00, 100_00, 100_00]);
  expect(await auditBooks(book)).toEqual([]);
});

async function everyRow(book) {
  const tables = await all(book, "SELECT name FROM sqlite_schema WHERE type = 'table'");
  const kept = tables.filter(({ name }) => !/^(sqlite_|business$|bulk_changes|receivable_days)/.test(name));
  return [
    await all(book, "SELECT name FROM sqlite_schema"),
    await all(book, "SELECT * FROM receivable_days WHERE change <> 0"),
    ...(await Promise.all(kept.map(({ name }) => all(book, `SELECT * FROM ${name}`)))),
  ];
}

test("undoing leaves the book as it was, and can be done once", async () => {
  const { book } = await shopWithTea();
  const before = await everyRow(book);
  const items = Array.from({ length: 1200 }, (_, at) => ({
    name: `No ${at}`,
    purchasePrice: "5",
    stock: 1000 * (at - 5),
    balance: at - 5,
  }));
  const first = await importProducts(book, { items, fileName: "list.xlsx" });
  const second = await importContacts(book, { items, side: "sale" });
  expect(await recentImports(book)).toMatchObject([
    { id: second.id, target: "sale" },
    { id: first.id, target: "products", fileName: "list.xlsx", added: 1200, updated: 0 },
  ]);
  for (const { id } of [first, second]) await undoImport(book, id);
  expect(await everyRow(book)).toEqual(before);
  expect(await recentImports(book)).toEqual([]);
  expect(await auditBooks(book)).toEqual([]);
  expect(await refusalOf(undoImport(book, first.id))).toBe("alreadyUndone");
});

test.each([
  ["a sale", 0, (book) => recordSale(book, { lines: [{ productId: 1, qty: 1000 }], accountId: 1 })],
  ["a count", 0, (book) => countStock(book, { lines: [{ productId: 1, counted: 0 }] })],
  [
    "an unfinished count",
    0,
    (book) => noteCounted(book, { productId: 1, warehouseId: 1, qty: 0, is: "all" }),
  ],
  [
    "a price on a list",
    0,
    (book) => savePriceList(book, { name: "Trade", prices: [{ productId: 1, price: "90" }] }),
  ],
  ["a pack", 0, (book) => updateProduct(book, { id: 1, packs: [{ name: "Box", size: 6000 }] })],
  [
    "a payment",
    1,
    (book) => recordPayment(book, { contactId: 1, side: "sale", direction: "in", accountId: 1, amount: 1 }),
  ],
  [
    "a draft",
    1,
    (book) =>
      createDocument(book, {
        type: "quote",
        side: "sale",
        contactId: 1,
        lines: [{ description: "Work", qty: 1000, unitPrice: "1" }],
      }),
  ],
])("after %s, undoing is refused and changes nothing", async (_, which, use) => {
  const book = await newBook();
  const items = [
    { name: "First", salePrice: "100", vatRate: 0, stock: 3000, balance: 9_00 },
    { name: "Second", stock: 1000, balance: 1 },
  ];
  const imports = [
    await importProducts(book, { items }),
    await importContacts(book, { items, side: "sale" }),
  ];
  await use(book);
  const before = await everyRow(book);
  await expect(undoImport(book, imports[which].id)).rejects.toMatchObject({
    code: "importInUse",
    details: { name: "First" },
  });
  expect(await everyRow(book)).toEqual(before);
});

test("undoing keeps a price that was changed since, and forgets a first purchase price", async () => {
  const book = await newBook();
  const id = await addProduct(book, { name: "Tea", salePrice: "150" });
  const imported = await importProducts(book, {
    items: [{ name: "Tea", salePrice: "9", purchasePrice: "999" }],
    update: EVERYTHING,
  });
  await updateProduct(book, { id, salePrice: "200" });
  await undoImport(book, imported.id);
  expect(await all(book, "SELECT sale_price, purchase_price, first_purchase_price FROM products")).toEqual([
    { sale_price: "200", purchase_price: "0", first_purchase_price: null },
  ]);
});

test("a contact's details are updated and put back, and only the last five imports are kept", async () => {
  const book = await newBook();
  const id = await addContact(book, { name: "Al" });
  for (const number of [1, 2, 3, 4, 5, 6])
    await importContacts(book, {
      side: "sale",
      items: [{ name: "Al", address: `${number} Mill Lane` }],
      update: EVERYTHING,
    });
  const recent = await recentImports(book);
  for (const each of recent) await undoImport(book, each.id);
  expect([recent.length, (await contactById(book, id)).address]).toEqual([5, "1 Mill Lane"]);
});
