import fc from "fast-check";
import { expect, test } from "vitest";
import { CASH, linesFor, MAIN, newBook, refusalOf } from "../../../tests/support/book";
import { countAccount, countStock } from "../../../tests/support/counts";
import { addAccount } from "../accounts/operations";
import { allAccounts } from "../accounts/queries";
import { auditBooks } from "../audit/audit";
import { addContact } from "../contacts/operations";
import { recordPayment } from "../payments/operations";
import { productDetail } from "../products/detail";
import { addProduct } from "../products/operations";
import { earnings } from "../reports/earnings";
import { applyCount, noteCounted } from "../stock/counting";
import { correctStockEntry, enterStock } from "../stock/receive";
import { addWarehouse, deleteWarehouse } from "../stock/warehouses";
import { cancelDocument } from "./cancel";
import { convertDocument } from "./convert";
import { correctDocument } from "./correct";
import { countsSince } from "./countsSince";
import { createDocument } from "./operations";
import { recordSale } from "./sale";
import { documentView } from "./view";

const day = (n) => `2026-01-0${n}`;
const YEAR = { from: "2026-01-01", to: "2026-12-31" };

async function shop() {
  const book = await newBook(day(9));
  const rice = await addProduct(book, { name: "Rice", purchasePrice: "200", salePrice: "500", vatRate: 0 });
  await enterStock(book, { lines: [{ productId: rice, qty: 50_000 }], date: day(1) });
  return {
    book,
    rice,
    ann: await addContact(book, { name: "Ann" }),
    bob: await addContact(book, { name: "Bob" }),
    bank: await addAccount(book, { name: "Bank", kind: "bank" }),
  };
}

async function countBoth({ book, rice }, today, stock, cash) {
  await countStock({ ...book, today }, { lines: [{ productId: rice, counted: stock }] });
  await countAccount({ ...book, today }, { accountId: CASH, counted: cash });
}

async function figures({ book, rice }) {
  expect(await auditBooks(book)).toEqual([]);
  return {
    stock: (await productDetail(book, rice)).stock,
    accounts: (await allAccounts(book)).map(({ balance }) => balance),
    earnings: await earnings(book, YEAR),
    balances: await book.database.read((sql) =>
      sql.all("SELECT contact_id, balance FROM contact_balances WHERE balance <> 0 ORDER BY 1"),
    ),
  };
}

const sales = fc.record({
  qty: fc.constantFrom(1000, 3000),
  unitPrice: fc.constantFrom("500", "50"),
  date: fc.constantFrom(day(2), day(3), day(6), day(9)),
  who: fc.constantFrom("walkIn", "ann", "bob"),
});

test("a corrected cash sale leaves the books as if it had been right, counts included", () =>
  fc.assert(
    fc.asyncProperty(sales, sales, async (wrong, right) => {
      fc.pre(wrong.who === "walkIn" || right.who !== "walkIn");
      async function history(first, mended) {
        const s = await shop();
        const content = ({ date, who, ...line }) => ({
          date,
          contactId: s[who],
          lines: [{ productId: s.rice, ...line }],
        });
        const count = () => countBoth(s, day(5), 45_000, 12_00);
        if (first.date > day(5)) await count();
        const { id } = await recordSale(s.book, { ...content(first), accountId: CASH });
        if (first.date < day(5)) await count();
        if (mended) await correctDocument(s.book, { ...content(mended), id, paidInFull: true });
        return figures(s);
      }
      expect(await history(wrong, right)).toEqual(await history(right));
    }),
    { seed: 22, numRuns: 30 },
  ));

test("the copy keeps what paid the old invoice, ahead of an older debt", async () => {
  const { book, ann } = await shop();
  const older = await recordSale(book, { contactId: ann, lines: linesFor(70_00), date: day(2) });
  const { id } = await recordSale(book, {
    contactId: ann,
    lines: linesFor(100_00),
    accountId: CASH,
    paid: 10_00,
  });
  const old = await documentView(book, id);
  await recordPayment(book, {
    contactId: ann,
    accountId: CASH,
    direction: "in",
    amount: 50_00,
    debtIds: [old.entryId],
  });
  const payments = (await documentView(book, id)).settlings;

  const copy = await correctDocument(book, { id, contactId: ann, lines: linesFor(80_00) });
  expect(await documentView(book, copy.id)).toMatchObject({
    number: "INV-2026-0003",
    open: 20_00,
    settlings: payments,
  });
  expect(await documentView(book, id)).toMatchObject({ status: "cancelled", settlings: [] });
  expect((await documentView(book, older.id)).open).toBe(70_00);

  await correctDocument(book, { id: copy.id, contactId: ann, lines: linesFor(45_00) });
  expect((await documentView(book, older.id)).open).toBe(55_00);
  expect(await refusalOf(correctDocument(book, { id, contactId: ann, lines: linesFor(1) }))).toBe(
    "notCorrectable",
  );
});

test.each([
  [30_00, [10_00, 20_00]],
  [35_00, [10_00, 25_00]],
  [4_00, [4_00, 0]],
])("a walk-in's split of 10 and 20, corrected to %i, is %j", async (total, accounts) => {
  const s = await shop();
  const tenders = [
    { accountId: CASH, amount: 10_00 },
    { accountId: s.bank, amount: 20_00 },
  ];
  const { id } = await recordSale(s.book, { lines: linesFor(30_00), tenders });
  const copy = await correctDocument(s.book, { id, lines: linesFor(total) });
  expect((await figures(s)).accounts).toEqual(accounts);
  await cancelDocument(s.book, { id: copy.id, refundAsPaid: true });
  expect((await figures(s)).accounts).toEqual([0, 0]);
});

test("mending a word asks nothing about a count of the same day", async () => {
  const s = await shop();
  const line = { productId: s.rice, qty: 2000 };
  const { id } = await recordSale(s.book, { lines: [line], accountId: CASH });
  await countBoth(s, day(9), 48_000, 10_00);
  const before = await figures(s);
  const copy = await correctDocument(s.book, { id, lines: [{ ...line, description: "Basmati" }] });
  expect(await figures(s)).toEqual(before);
  const fewer = { id: copy.id, lines: [{ ...line, qty: 1000 }] };
  expect(await refusalOf(correctDocument(s.book, fewer))).toBe("countedThatDay");
  await correctDocument({ ...s.book, countOrder: "before" }, fewer);
  expect(await figures(s)).toMatchObject({ stock: 48_000, accounts: [10_00, 0] });
});

test("goods that a correction adds, or moves to today, are asked about where today's count has them", async () => {
  const s = await shop();
  const lines = [{ productId: s.rice, qty: 2000 }];
  const forgotten = await recordSale(s.book, { contactId: s.ann, lines: linesFor(1_00) });
  const misdated = await recordSale(s.book, { lines, accountId: CASH, date: day(8) });
  await countBoth(s, day(9), 46_000, 10_00);
  for (const correction of [
    { id: forgotten.id, contactId: s.ann, lines },
    { id: misdated.id, lines, date: day(9) },
  ]) {
    expect(await refusalOf(correctDocument(s.book, correction))).toBe("countedThatDay");
    await correctDocument({ ...s.book, countOrder: "before" }, correction);
  }
  expect(await figures(s)).toMatchObject({
    stock: 46_000,
    accounts: [10_00, 0],
    earnings: [{ stockLost: 0 }],
  });
});

test("a delivery note goes with an invoice whose goods are corrected to another pack", async () => {
  const s = await shop();
  const sale = { contactId: s.ann, lines: [{ productId: s.rice, qty: 12_000 }] };
  const { id } = await recordSale(s.book, sale);
  const note = await convertDocument(s.book, { id });
  const lines = [{ productId: s.rice, qty: 1000, pack: { name: "Sack", size: 12_000 } }];
  await correctDocument(s.book, { ...sale, id, lines });
  expect((await figures(s)).stock).toBe(38_000);
  expect((await documentView(s.book, note.id)).status).toBe("cancelled");
});

test("a correction leaves the goods in their own warehouse, also when that has been deleted", async () => {
  const s = await shop();
  const { book, rice: productId } = s;
  const warehouseId = await addWarehouse(book, "Van");
  const lines = [{ productId, qty: 5000 }];
  const { batchId } = await enterStock(book, { warehouseId, lines });
  let sale = await recordSale(book, { warehouseId, lines, accountId: CASH });
  sale = await correctDocument(book, { id: sale.id, lines });
  // A form cannot offer a deleted warehouse, and gives the default.
  await deleteWarehouse(book, warehouseId);
  await correctDocument(book, { id: sale.id, warehouseId: MAIN, lines });
  await deleteWarehouse(book, warehouseId);
  await correctStockEntry(book, { batchId, warehouseId: MAIN, lines });
  expect((await productDetail(book, productId)).levels.map(({ qty }) => qty)).toEqual([50_000, 0]);
  await figures(s);
});

test("the copy takes the old one's place in its chain", async () => {
  const s = await shop();
  const { book, rice, ann, bob } = s;
  const [goods, labour] = [{ productId: rice, qty: 10_000 }, ...linesFor(9_00)];
  const order = await createDocument(book, {
    type: "order",
    side: "sale",
    contactId: ann,
    lines: [goods, labour],
  });
  const mend = ({ id }, lines, contactId = ann) => correctDocument(book, { id, contactId, lines });
  const status = async (id) => (await documentView(book, id)).status;
  let invoice = await convertDocument(book, { id: order });
  const note = await convertDocument(book, { id: invoice.id });
  expect(await refusalOf(mend(invoice, [goods], bob))).toBe("contactOfChain");

  invoice = await mend(invoice, [
    { ...goods, unitPrice: "450" },
    { ...labour, description: "Fitting" },
  ]);
  expect(await Promise.all([order, invoice.id, note.id].map(status))).toEqual([
    "converted",
    "converted",
    "posted",
  ]);

  invoice = await mend(invoice, [labour, { ...goods, qty: 12_000 }, ...linesFor(1_00)]);
  expect(await Promise.all([order, note.id].map(status))).toEqual(["converted", "cancelled"]);

  await mend(invoice, [labour, { ...goods, qty: 8000, unitPrice: "100" }]);
  expect(await status(order)).toBe("partial");
  expect((await convertDocument(book, { id: order })).total).toBe(10_00);
  expect((await figures(s)).stock).toBe(40_000);
});

test("a supplier's bill for a delivery note mends the cost, and leaves the goods to that note", async () => {
  const s = await shop();
  const { book } = s;
  const contactId = await addContact(book, { name: "Mill", type: "supplier" });
  const productId = await addProduct(book, { name: "Flour", vatRate: 0 });
  const line = { productId, qty: 10_000, unitPrice: "6000" };
  const id = await createDocument(book, {
    type: "delivery",
    side: "purchase",
    contactId,
    lines: [line],
    date: day(2),
  });
  const bill = await convertDocument(book, { id });
  await recordSale(book, {
    lines: [{ productId, qty: 5000, unitPrice: "100" }],
    accountId: CASH,
    date: day(3),
  });
  const mend = (changes) =>
    correctDocument(book, { id: bill.id, contactId, lines: [{ ...line, ...changes }] });
  expect(await refusalOf(mend({ qty: 9000 }))).toBe("goodsOfDelivery");
  await mend({ unitPrice: "60" });
  expect((await figures(s)).earnings).toMatchObject([{ costOfGoods: 3_00 }]);
});

test.each([
  ["a mistake", day(5), { neverPaid: true }, 48_000, 10_00],
  [
    "a mistake on the day of the counts",
    day(3),
    { neverPaid: true, countOrders: { goods: "before", money: "before" } },
    48_000,
    10_00,
  ],
  [
    "goods and money that go back now",
    day(5),
    { refundAsPaid: true, countOrders: { goods: "afterAll", money: "afterAll" } },
    50_000,
    0,
  ],
  [
    "a mistake between the two counts",
    day(3),
    { neverPaid: true, countOrders: { goods: "after", money: "before" } },
    50_000,
    10_00,
  ],
])("a sale that is cancelled after the counts as %s", async (_, counted, how, stock, cash) => {
  const s = await shop();
  const sell = () =>
    recordSale(s.book, { lines: [{ productId: s.rice, qty: 2000 }], accountId: CASH, date: day(3) });
  await sell();
  const { id } = await sell();
  await countBoth(s, counted, 48_000, 10_00);
  expect(await countsSince(s.book, id)).toEqual([
    { of: "goods", name: "Rice", date: counted },
    { of: "money", name: "Cash", date: counted },
  ]);
  await cancelDocument(s.book, { id, ...how });
  const after = await figures(s);
  expect(after).toMatchObject({ stock, accounts: [cash, 0] });
  // A shortage of cash is an expense.
  expect(after.earnings[0].expenses).toBe(cash === 0 ? 10_00 : 0);
});

test("an unfinished count is asked about too, so goods that come back after it stay in stock", async () => {
  const s = await shop();
  const { book, rice: productId } = s;
  const { id } = await recordSale(book, { lines: [{ productId, qty: 2000 }], accountId: CASH, date: day(3) });
  await noteCounted({ ...book, today: day(5) }, { productId, warehouseId: MAIN, qty: 48_000, is: "all" });
  expect(await countsSince(book, id)).toEqual([{ of: "goods", name: "Rice", date: day(5) }]);
  await cancelDocument(book, {
    id,
    refundAsPaid: true,
    countOrders: { goods: "afterAll", money: "afterAll" },
  });
  await applyCount(book, MAIN);
  expect((await figures(s)).stock).toBe(50_000);
});
