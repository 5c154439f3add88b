import { beforeEach, expect, test } from "vitest";
import { CASH, linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { addAccount } from "../accounts/operations";
import { allAccounts } from "../accounts/queries";
import { setPro, updateBusiness } from "../business/operations";
import { addContact, archiveContact, deleteContact, updateContact } from "../contacts/operations";
import { contactById } from "../contacts/search";
import { recordPayment } from "../payments/operations";
import { productDetail } from "../products/detail";
import { addProduct, archiveProduct, deleteProduct } from "../products/operations";
import { todayFigures } from "../today/queries";
import { keepWork, keptWork } from "../work/unfinished";
import { cancelDocument } from "./cancel";
import { recordSale } from "./sale";
import { documentView } from "./view";

let book, rice, ann;
const twoRice = () => [{ productId: rice, qty: 2000 }];
const cash = async () => (await allAccounts(book))[0].balance;
const stock = async () => (await productDetail(book, rice)).stock;

beforeEach(async () => {
  book = await newBook("2026-01-15");
  rice = await addProduct(book, { name: "Rice", salePrice: "10000", openingStock: { qty: 10_000 } });
  ann = await addContact(book, { name: "Ann", paymentTermDays: 30 });
});

test("a cash sale moves stock and money, and is paid", async () => {
  const sale = await recordSale(book, { accountId: CASH, lines: twoRice() });
  expect(sale).toMatchObject({ number: "INV-2026-0001", total: 24_000 });
  expect([await stock(), await cash(), (await documentView(book, sale.id)).status]).toEqual([
    8000,
    24_000,
    "paid",
  ]);
  expect((await todayFigures(book)).takings).toEqual([
    { currency: "EUR", sold: 24_000, saleCount: 1, received: 24_000 },
  ]);
});

test("a part-paid sale leaves the rest owed by the customer's terms", async () => {
  const { id } = await recordSale(book, { contactId: ann, accountId: CASH, paid: 4000, lines: twoRice() });
  expect(await documentView(book, id)).toMatchObject({ open: 20_000, dueDate: "2026-02-14" });
  expect((await contactById(book, ann)).receivable).toBe(20_000);
  expect((await todayFigures({ ...book, today: "2026-02-14" })).receivables[0].overdue).toBe(0);
  expect((await todayFigures({ ...book, today: "2026-02-15" })).receivables[0]).toMatchObject({
    overdue: 20_000,
    overdueCount: 1,
  });
});

test("a sale's own payment settles that sale, not an older one", async () => {
  const older = await recordSale(book, { contactId: ann, lines: linesFor(500) });
  const newer = await recordSale(book, { contactId: ann, accountId: CASH, lines: linesFor(300) });
  expect([(await documentView(book, older.id)).open, (await documentView(book, newer.id)).open]).toEqual([
    500, 0,
  ]);
});

test("two taps at once save one sale, and take the kept cart with it", async () => {
  const cart = { kind: "cart", token: "t", content: {} };
  await keepWork(book, cart);
  const tap = () => recordSale(book, { accountId: CASH, lines: twoRice() }, cart.token);
  const [first, second] = await Promise.all([tap(), tap()]);
  await keepWork(book, cart);
  expect(second).toEqual(first);
  expect([await cash(), await keptWork(book, cart)]).toEqual([24_000, null]);
});

test("the trend follows back-dating, and one customer's credit hides no other's debt", async () => {
  const bob = await addContact(book, { name: "Bob" });
  await recordSale(book, { contactId: ann, date: "2026-01-13", lines: linesFor(100) });
  await recordSale(book, { contactId: bob, date: "2026-01-14", lines: linesFor(70) });
  await recordPayment(book, {
    contactId: bob,
    accountId: CASH,
    direction: "in",
    amount: 50,
    date: "2026-01-12",
  });
  expect((await todayFigures(book)).trend[0].amounts.slice(-5)).toEqual([0, 0, 100, 120, 120]);
});

test("giving a cancelled sale's money back leaves the days between level", async () => {
  await recordSale(book, { contactId: ann, date: "2026-01-10", lines: linesFor(200) });
  const { id } = await recordSale(book, {
    contactId: ann,
    accountId: CASH,
    date: "2026-01-12",
    lines: twoRice(),
  });
  await cancelDocument(book, { id, refundAccountId: CASH });
  expect((await todayFigures(book)).trend[0].amounts.slice(-6)).toEqual(Array(6).fill(200));
  expect([await stock(), await cash()]).toEqual([10_000, 0]);
});

test.each([
  ["customerRequired", () => ({ lines: twoRice() })],
  ["accountRequired", () => ({ lines: linesFor(0) })],
  ["paidAboveTotal", () => ({ accountId: CASH, paid: 101, lines: linesFor(100) })],
  ["linesRequired", () => ({ accountId: CASH, lines: [] })],
  ["tooManyLines", () => ({ accountId: CASH, lines: Array(10_001).fill(linesFor(1)[0]) })],
  ["mustBePositive", () => ({ accountId: CASH, lines: [{ productId: rice, qty: 0 }] })],
  ["percentOutOfRange", () => ({ accountId: CASH, lines: [{ productId: rice, qty: 1, discount: 100_001 }] })],
  ["tooLarge", () => ({ accountId: CASH, lines: [...linesFor(1e14), ...linesFor(1)] })],
  ["dateInFuture", () => ({ accountId: CASH, date: "2026-01-16", lines: twoRice() })],
  ["dateInvalid", () => ({ accountId: CASH, date: "2025-02-29", lines: twoRice() })],
  [
    "priceRequired",
    async () => ({ contactId: await addContact(book, { name: "Yui", currency: "JPY" }), lines: twoRice() }),
  ],
  [
    "currencyMismatch",
    async () => ({
      accountId: await addAccount(book, { name: "Yen", kind: "cash", currency: "JPY" }),
      lines: twoRice(),
    }),
  ],
  [
    "archived",
    () =>
      archiveProduct(book, { id: rice, archived: true }).then(() => ({ accountId: CASH, lines: twoRice() })),
  ],
])("a sale refused as %s changes nothing and uses no number", async (code, input) => {
  expect(await refusalOf(recordSale(book, await input()))).toBe(code);
  expect([await stock(), await cash()]).toEqual([10_000, 0]);
  expect((await recordSale(book, { accountId: CASH, lines: linesFor(1) })).number).toBe("INV-2026-0001");
});

test("a balance that JavaScript could not read exactly is refused", async () => {
  const sell = () => recordSale(book, { accountId: CASH, lines: linesFor(1e14) });
  for (let sold = 0; sold < 90; sold++) await sell();
  expect(await refusalOf(sell())).toBe("tooLarge");
});

test("what a sale has used cannot be deleted or change its currency", async () => {
  await recordSale(book, { contactId: ann, lines: twoRice() });
  const attempts = [
    deleteContact(book, ann),
    deleteProduct(book, rice),
    updateContact(book, { id: ann, type: "supplier" }),
    updateContact(book, { id: ann, currency: "USD" }),
    updateBusiness(book, { baseCurrency: "USD" }),
  ];
  expect(await Promise.all(attempts.map(refusalOf))).toEqual([
    "inUse",
    "inUse",
    "inUse",
    "currencyFixed",
    "currencyFixed",
  ]);
});

test("the free plan holds 15 contacts, archived ones included, and never blocks a sale", async () => {
  await setPro(book, false);
  const others = await Promise.all(
    Array.from({ length: 14 }, (_, at) => addContact(book, { name: `Guest ${at}` })),
  );
  await archiveContact(book, { id: others[0], archived: true });
  expect(await refusalOf(addContact(book, { name: "One more" }))).toBe("freeLimit");
  expect(await refusalOf(recordSale(book, { contactId: ann, lines: twoRice() }))).toBeUndefined();
  await deleteContact(book, others[0]);
  expect(await refusalOf(addContact(book, { name: "One more" }))).toBeUndefined();
});
