import { expect, test } from "vitest";
import { openDatabase } from "@/database/open";
import { appendRows } from "@/database/rows";
import { workSchema } from "@/features/documents/editor/work";
import { deviceNote } from "@/ledger/business/deviceNotes";
import { businessDetails } from "@/ledger/business/queries";
import { recordSale } from "@/ledger/documents/sale";
import { editedDocumentWork, newDocumentWork, unfinishedDocuments } from "@/ledger/documents/unfinished";
import { productDetail } from "@/ledger/products/detail";
import { applyCount } from "@/ledger/stock/counting";
import { openCounts } from "@/ledger/stock/openCounts";
import { keptWork } from "@/ledger/work/unfinished";
import { CART } from "@/store/cart";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";
import { CASH, linesFor } from "../support/book";

const RICE = { key: 1, productId: 1, description: "Rice", qty: 2500 };
const LABOUR = { key: 2, productId: null, description: "Labour", qty: 1000, stored: true };

// What formats 1 and 2 kept. A line had its product's rate until it had a price of its own.
const OLD_LINES = [
  { ...RICE, discount: 0, vatRate: 7000, own: null, listed: 1_99 },
  { ...LABOUR, discount: 5000, vatRate: 0, own: { price: 40_00, currency: "EUR" }, listed: null },
];
const LINES = [
  { ...RICE, discount: null, vatRate: null, own: null, listed: { price: "199", vatRate: 7000 } },
  { ...LABOUR, discount: 5000, vatRate: 0, own: { price: "4000", currency: "EUR" }, listed: null },
];
const HEAD = { contactId: 1, warehouseId: null, date: "2026-01-14" };
const DOCUMENT = { ...HEAD, dueDate: null, reference: "PO 7", notes: "By Friday" };

/** Each draft's token is its name. */
async function migrated(drafts, statements = "") {
  const driver = nodeDriver();
  await openDatabase(driver, { version: 2 });
  await driver.script(`
    INSERT INTO business (id, name, base_currency, country, default_vat, prices_include_vat, language)
      VALUES ('1', 'Corner Shop', 'EUR', 'DE', 0, 0, 'en');
    INSERT INTO warehouses (name, is_default) VALUES ('Main', 1);
    INSERT INTO accounts (name, kind, currency, is_default) VALUES ('Cash', 'cash', 'EUR', 1);
    ${statements}`);
  const rows = Object.entries(drafts).map(([name, content]) => [name, name, JSON.stringify(content)]);
  await appendRows(driver, "drafts", "name, token, content", rows);
  return { database: await openDatabase(driver), today: "2026-01-15" };
}

const read = async (book, name, schema) => schema.parse((await keptWork(book, name)).content);

test("a kept cart fits today's screen, and goes when it is saved", async () => {
  const cart = {
    ...HEAD,
    method: "part",
    accountId: 1,
    tendered: null,
    paid: { amount: 5_00, currency: "EUR" },
  };
  const book = await migrated({ cart: { ...cart, lines: OLD_LINES } });
  expect(await read(book, CART, CART.schema)).toMatchObject({ ...cart, lines: LINES });
  await recordSale(book, { accountId: CASH, lines: linesFor(1_00) }, "cart");
  expect(await keptWork(book, CART)).toBeNull();
});

test("a kept count goes on, also in a warehouse that was deleted and whose name was taken again", async () => {
  const line = { id: 1, name: "Rice", unit: "kg", purchasePrice: 1_20, counted: 9000, expected: 0 };
  const book = await migrated(
    { count: { warehouse: { id: 2, name: "Shed" }, lines: [line, { ...line, id: 7 }] } },
    `INSERT INTO warehouses (name, deleted) VALUES ('Shed', 1), ('Shed', 0);
     INSERT INTO products (kind, name, vat_rate, purchase_price, sale_price, min_stock, search)
       VALUES ('product', 'Rice', 0, 120, 200, 0, 'rice');`,
  );
  expect(await openCounts(book)).toEqual([{ warehouseId: 2, name: "Shed (2)", productCount: 1 }]);
  await applyCount(book, 2);
  expect((await productDetail(book, 1)).levels).toMatchObject([{ qty: 0 }, { qty: 9000 }, { qty: 0 }]);
});

test("and unsaved documents, of which the new ones are offered latest first", async () => {
  const content = { ...DOCUMENT, lines: OLD_LINES };
  const book = await migrated({
    "document new sale quote ": content,
    "document new purchase order 7": content,
    "document edit 12": content,
  });
  const offered = await unfinishedDocuments(book);
  expect(offered).toMatchObject([
    { side: "purchase", type: "order", lineCount: 2 },
    { side: "sale", type: "quote", lineCount: 2 },
  ]);
  for (const name of [...offered.map(({ key }) => newDocumentWork(key)), editedDocumentWork(12)])
    expect(await read(book, name, workSchema)).toMatchObject({ ...DOCUMENT, lines: LINES });
});

test("preferences, the device's notes and other work each find their place", async () => {
  const reminderExtras = { invoices: true, paymentDetails: false };
  const chaseSkips = { date: "2026-01-15", contactIds: [3] };
  const book = await migrated({
    reminderExtras,
    chaseSkips,
    "device purchase": "2026-01-10",
    "device alertsAsked": true,
  });
  expect((await businessDetails(book)).preferences).toEqual({ reminderExtras });
  expect([await deviceNote(book, "purchase"), await deviceNote(book, "alertsAsked")]).toEqual([
    "2026-01-10",
    true,
  ]);
  expect((await keptWork(book, { kind: "chaseSkips" })).content).toEqual(chaseSkips);
});

test("a form that was saved before the migration is not saved again after it", async () => {
  const book = await migrated({}, `INSERT INTO saved_forms VALUES (700, 'tap', '{"result":{"id":41}}')`);
  const sell = (token) => recordSale(book, { accountId: CASH, lines: linesFor(1_00) }, token);
  expect([(await sell("next")).id, (await sell("tap")).id]).toEqual([1, 41]);
});
