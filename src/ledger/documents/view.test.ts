import { beforeEach, describe, expect, test } from "vitest";
import { CASH, linesFor, MAIN, newBook, refusalOf } from "../../../tests/support/book";
import { updateBusiness } from "../business/operations";
import { addContact, updateContact } from "../contacts/operations";
import { writeOffDebt } from "../debts/operations";
import { recordPayment } from "../payments/operations";
import { addProduct } from "../products/operations";
import { enterStock } from "../stock/receive";
import { cancelDocument } from "./cancel";
import { convertDocument } from "./convert";
import { noteShared } from "./letterhead";
import { acceptQuote, changeNotes, createDocument, issueDocument, reviseDocument } from "./operations";
import { cancellationOutlook, nextStepOf, piecesInStock, settledParts } from "./outlook";
import { lastOrderOf } from "./queries";
import { billWithReference } from "./reference";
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

test("an issued document keeps its parties but for blanks, and a draft follows the records", async () => {
  const [issued, draft] = [await write("invoice"), await write("invoice", { draft: true })];
  await updateContact(book, { id: contactId, name: "Ann Wu", address: "2 New Road" });
  await updateBusiness(book, { name: "Bigger Shop", taxNumber: "DE1" });
  expect(await documentView(book, issued)).toMatchObject({
    contactName: "Ann Lee",
    contact: { name: "Ann Lee", address: "1 Old Road" },
    business: { name: "Corner Shop", taxNumber: "DE1" },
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
    return [
      view.settled,
      Object.entries(settledParts(view))
        .filter(([, part]) => part > 0)
        .flat(),
    ];
  };
  const giveBack = ({ id }) =>
    returnInvoiceLines(book, { invoiceId: id, lines: [{ position: 0, qty: 1_000 }], refundAccountId: CASH });
  const writeOff = ({ entryId }) => writeOffDebt(book, { entryId });
  const withhold = ({ entryId }) => writeOffDebt(book, { entryId, withheld: true });
  expect(await closing(0, () => {})).toEqual(["unpaid", []]);
  expect(await closing(10_00, () => {})).toEqual(["paid", ["money", 10_00]]);
  expect(await closing(0, giveBack)).toEqual(["return", ["credit", 10_00]]);
  expect(await closing(4_00, giveBack)).toEqual(["paymentAndReturn", ["money", 4_00, "credit", 6_00]]);
  expect(await closing(4_00, writeOff)).toEqual(["writeOff", ["money", 4_00, "writtenOff", 6_00]]);
  expect(await closing(4_00, withhold)).toEqual(["paid", ["money", 4_00, "withheld", 6_00]]);
});

test("a quote is sent once it is shared, and an edit takes back both that and its acceptance", async () => {
  const id = await write("quote", { notes: "Valid for 14 days" });
  const standing = async () => (await documentView(book, id)).standing;
  expect(await standing()).toBe("unsent");
  await noteShared(book, id);
  expect(await standing()).toBe("sent");
  await acceptQuote(book, id);
  expect(await standing()).toBe("accepted");
  await reviseDocument(book, { id, contactId, lines: rice, notes: "Valid for 14 days" });
  expect(await standing()).toBe("unsent");

  const invoice = await convertDocument(book, { id, to: "invoice" });
  expect((await documentView(book, invoice.id)).notes).toBeNull();
  await changeNotes(book, { id: invoice.id, reference: "PO-1", notes: "Thank you" });
  expect(await documentView(book, invoice.id)).toMatchObject({ reference: "PO-1", notes: "Thank you" });
});

test.each([
  [{}, "2026-02-03", "2026-03-05"],
  [{ dueDate: "2026-01-13" }, "2026-02-03", "2026-02-10"],
  [{ dueDate: "2026-02-28" }, "2026-02-03", "2026-02-28"],
  [{ date: "2026-01-06" }, "2026-01-06", "2026-02-05"],
])(
  "a draft saved on 6 January with %j and issued on 3 February is of %s, due %s",
  async (dates, issueDate, dueDate) => {
    await updateContact(book, { id: contactId, paymentTermDays: 30 });
    book.today = "2026-01-06";
    const id = await write("invoice", { ...dates, draft: true });
    await issueDocument({ ...book, today: "2026-02-03" }, id);
    expect(await documentView(book, id)).toMatchObject({ issueDate, dueDate, undated: 0 });
  },
);

test("an order offers what is in stock, and then warns only of what is left", async () => {
  const [{ productId }] = rice;
  await enterStock(book, { lines: [{ productId, qty: 25_000 }] });
  const cases = { productId, qty: 3_000, pack: { name: "Case", size: 12_000 } };
  const id = await write("order", { lines: [cases, { productId, qty: 5_000 }, ...linesFor(1_00)] });
  const lines = piecesInStock(await documentView(book, id));
  expect(lines.map(({ qty }) => qty)).toEqual([2_000, 3_000, 1_000]);

  await convertDocument(book, { id, to: "delivery", lines });
  const rest = await documentView(book, id);
  expect(piecesInStock(rest)).toEqual([]);
  expect(nextStepOf(rest)).toMatchObject({ convertsTo: "delivery", short: [{ inStock: 0, after: -14_000 }] });
  await enterStock(book, { lines: [{ productId, qty: 14_000 }] });
  expect(nextStepOf(await documentView(book, id)).short).toEqual([]);
  expect((await lastOrderOf(book, { contactId, side: "sale" })).id).toBe(id);
});

test("a cancelled order gives back its own deposit, and no other job's", async () => {
  const [other, id] = [await write("order"), await write("order")];
  for (const depositFor of [other, id])
    await recordPayment(book, { contactId, accountId: CASH, direction: "in", amount: 10_00, depositFor });
  // The limit is 30 and the order 36, of which only its own deposit pays anything.
  expect(nextStepOf(await documentView(book, id)).overLimit).toBe(0);
  expect(nextStepOf(await documentView(book, await write("order"))).overLimit).toBe(6_00);
  const debt = await write("invoice");
  expect(await outlookOf(id)).toMatchObject({ deposit: 10_00, money: 0 });
  await cancelDocument(book, { id, refundDeposits: true });
  expect(await documentView(book, id)).toMatchObject({
    deposits: [{ amount: 0, held: 0 }],
    settlings: [{ paymentKind: "givenBack", amount: 10_00 }],
  });
  expect((await documentView(book, other)).deposits).toMatchObject([{ amount: 10_00, held: 10_00 }]);
  expect((await documentView(book, debt)).settled).toBe("unpaid");
});

test("a supplier's number is known on their own bills that stand", async () => {
  const mill = await addContact(book, { name: "Mill", type: "supplier" });
  const buy = (type) => write(type, { side: "purchase", contactId: mill, reference: "BB 4471" });
  const known = (more) => billWithReference(book, { contactId: mill, reference: " bb 4471", ...more });
  await convert(await buy("order"));
  expect(await known()).toBeNull();
  const id = await buy("invoice");
  expect([await known(), await known({ exceptId: id }), await known({ contactId })]).toMatchObject([
    { id },
    null,
    null,
  ]);
  await cancelDocument(book, { id });
  expect(await known()).toBeNull();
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
