import { beforeEach, describe, expect, test } from "vitest";
import { CASH, linesFor, MAIN, newBook, refusalOf } from "../../../tests/support/book";
import { updateBusiness } from "../business/operations";
import { addContact, updateContact } from "../contacts/operations";
import { writeOffDebt } from "../debts/operations";
import { addProduct } from "../products/operations";
import { cancelDocument } from "./cancel";
import { convertDocument } from "./convert";
import { createDocument, issueDocument, reviseDocument } from "./operations";
import { cancellationOutlook, nextStepOf, settledParts } from "./outlook";
import { returnInvoiceLines } from "./returns";
import { recordSale } from "./sale";
import { documentView } from "./view";

let book, contactId, rice;
const write = (type, more = {}) =>
  createDocument(book, { type, side: "sale", contactId, lines: rice, ...more });
const convert = (id) => convertDocument(book, { id });
const numbers = (documents) => documents.map(({ number }) => number);
const outlookOf = async (id, today = book.today) => cancellationOutlook(await documentView(book, id), today);

beforeEach(async () => {
  book = await newBook();
  contactId = await addContact(book, { name: "Ann Lee", address: "1 Old Road", creditLimit: 30_00 });
  const productId = await addProduct(book, { name: "Rice", salePrice: "1000", openingStock: { qty: 2_000 } });
  rice = [
    { productId, qty: 2_000 },
    { productId, qty: 1_000 },
  ];
});

test("each step shows the whole chain, without cancelled followers", async () => {
  const quote = await write("quote");
  await cancelDocument(book, await convert(quote));
  const order = await convert(quote);
  const delivery = await convert((await convert(order.id)).id);
  for (const id of [quote, order.id, delivery.id]) {
    expect(numbers((await documentView(book, id)).chain)).toEqual([
      "QUO-2026-0001",
      "ORD-2026-0002",
      "INV-2026-0001",
      "DEL-2026-0001",
    ]);
    expect(nextStepOf(await documentView(book, id))).toBeNull();
  }
  expect(await refusalOf(documentView(book, 99))).toBe("notFound");
});

test("an issued document keeps its parties, and a draft follows the records", async () => {
  const [issued, draft] = [await write("invoice"), await write("invoice", { draft: true })];
  await updateContact(book, { id: contactId, name: "Ann Wu", address: "2 New Road" });
  await updateBusiness(book, { name: "Bigger Shop", taxNumber: "DE1" });
  expect(await documentView(book, issued)).toMatchObject({
    contactName: "Ann Lee",
    contact: { name: "Ann Lee", address: "1 Old Road" },
    business: { name: "Corner Shop", taxNumber: null },
  });
  expect(await documentView(book, draft)).toMatchObject({
    contactName: "Ann Wu",
    contact: { address: "2 New Road" },
    business: { name: "Bigger Shop", taxNumber: "DE1" },
  });
});

test("a sent quote is revised under its number, and a posted invoice is not", async () => {
  const id = await write("quote");
  await reviseDocument(book, { id, contactId, lines: linesFor(7_00) });
  expect(await documentView(book, id)).toMatchObject({ number: "QUO-2026-0001", total: 7_00 });
  expect(await refusalOf(reviseDocument(book, { id: await write("invoice"), contactId, lines: rice }))).toBe(
    "notRevisable",
  );
});

test("only the step that moves stock warns of it, over all of a product's lines", async () => {
  const stepOf = async (id) => nextStepOf(await documentView(book, id));
  const short = [
    { productId: 1, warehouseId: MAIN, inStock: 2_000, after: -1_000, name: "Rice", warehouseName: "Main" },
  ];
  expect(await stepOf(await write("quote"))).toEqual({
    convertsTo: "order",
    short: [],
    overLimit: 0,
  });
  expect(await stepOf(await write("order"))).toEqual({
    convertsTo: "invoice",
    short,
    overLimit: 6_00,
  });
  const draft = await write("delivery", { draft: true });
  expect(await stepOf(draft)).toMatchObject({ convertsTo: null, short });
  await issueDocument(book, draft);
  expect(await stepOf(draft)).toMatchObject({ convertsTo: "invoice", short: [] });
});

test("an invoice says what settled it", async () => {
  const closing = async (paid, close) => {
    const { id } = await recordSale(book, { contactId, lines: linesFor(10_00), accountId: CASH, paid });
    await close(await documentView(book, id));
    const view = await documentView(book, id);
    return [view.open, view.closedBy, settledParts(view)];
  };
  const giveBack = ({ id }) =>
    returnInvoiceLines(book, { invoiceId: id, lines: [{ position: 0, qty: 1_000 }], refundAccountId: CASH });
  const writeOff = ({ entryId }) => writeOffDebt(book, { entryId });
  expect(await closing(10_00, () => {})).toEqual([0, null, { byMoney: 10_00, byCredit: 0 }]);
  expect(await closing(0, giveBack)).toEqual([0, "return", { byMoney: 0, byCredit: 10_00 }]);
  expect(await closing(4_00, giveBack)).toEqual([0, "paymentAndReturn", { byMoney: 4_00, byCredit: 6_00 }]);
  expect(await closing(4_00, writeOff)).toEqual([0, "writeOff", { byMoney: 4_00, byCredit: 6_00 }]);
});

describe("before cancelling", () => {
  test("the money that is foretold is the money given back, a walk-in's too", async () => {
    for (const [sale, money] of [
      [{ contactId, paid: 5_00 }, 5_00],
      [{}, 36_00],
    ]) {
      const { id } = await recordSale(book, { ...sale, lines: rice, accountId: CASH });
      expect(await outlookOf(id)).toMatchObject({ money, goodsGo: 1, short: [], returnIsBetter: false });
      expect((await outlookOf(id, "2026-02-01")).returnIsBetter).toBe(true);
      await cancelDocument(book, { id, refundAccountId: CASH });
      expect((await documentView(book, id)).settlings.at(-1)).toMatchObject({
        paymentKind: "givenBack",
        moneyDirection: "out",
        amount: money,
      });
    }
  });

  test("it names what must go first, what goes along and what reopens", async () => {
    const order = await write("order");
    const invoice = await convert(order);
    const delivery = await convert(invoice.id);
    expect((await outlookOf(order)).waitsFor.id).toBe(invoice.id);
    expect(await outlookOf(invoice.id)).toMatchObject({
      waitsFor: null,
      takesAlong: { id: delivery.id },
      reopens: { id: order },
    });
    expect((await outlookOf(delivery.id)).goodsGo).toBeNull();

    const back = await returnInvoiceLines(book, {
      invoiceId: invoice.id,
      lines: [{ position: 1, qty: 1_000 }],
    });
    expect((await outlookOf(invoice.id)).waitsFor.id).toBe(back.id);
    expect(await outlookOf(back.id)).toMatchObject({ goodsGo: -1, short: [{ inStock: 0, after: -1_000 }] });
  });
});
