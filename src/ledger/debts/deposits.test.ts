import { beforeEach, expect, test } from "vitest";
import { CASH, linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { addContact } from "../contacts/operations";
import { cancelDocument } from "../documents/cancel";
import { convertDocument } from "../documents/convert";
import { createDocument, reviseDocument } from "../documents/operations";
import { recordSale } from "../documents/sale";
import { correctPayment, recordPayment } from "../payments/operations";
import { heldDeposits } from "./deposits";
import { openDebts } from "./open";

const lines = linesFor(1000_00);
let book, ann;

const from = (contactId, amount) => ({ contactId, amount, accountId: CASH, direction: "in" });
const held = async () => (await heldDeposits(book, "sale")).map((each) => each.held);
const owed = async (contactId) =>
  (await openDebts(book, { contactId, side: "sale" })).rows.map(({ open }) => open);

async function orderWithDeposit() {
  const order = await createDocument(book, { type: "order", side: "sale", contactId: ann, lines });
  const id = await recordPayment(book, { ...from(ann, 100_00), depositFor: order });
  return { order, correct: (amount) => correctPayment(book, { ...from(ann, amount), id }) };
}

beforeEach(async () => {
  book = await newBook();
  ann = await addContact(book, { name: "Ann" });
});

test("a corrected deposit stays with its job, also when that has ended", async () => {
  await recordSale(book, { contactId: ann, lines: linesFor(300_00) });
  const { order, correct } = await orderWithDeposit();
  await convertDocument(book, { id: order });
  await correct(120_00);
  expect(await owed(ann)).toEqual([300_00, 880_00]);
});

test("money that was paid back out of a deposit comes out of the corrected one", async () => {
  const { correct } = await orderWithDeposit();
  await recordPayment(book, { ...from(ann, 30_00), direction: "out" });
  await correct(110_00);
  expect([await held(), await owed(ann)]).toEqual([[80_00], []]);
});

test("and so does money that a cancellation gave back", async () => {
  const { order, correct } = await orderWithDeposit();
  await cancelDocument(book, { id: (await convertDocument(book, { id: order })).id, refundAsPaid: true });
  await correct(100_00);
  expect([await held(), await owed(ann)]).toEqual([[], []]);
});

test("a deposit is not held for the quote of another customer, from which its order was made", async () => {
  const bob = await addContact(book, { name: "Bob" });
  const quote = await createDocument(book, { type: "quote", side: "sale", contactId: ann, lines });
  const { id } = await convertDocument(book, { id: quote });
  await reviseDocument(book, { id, contactId: bob, lines });
  expect(await refusalOf(recordPayment(book, { ...from(ann, 1_00), depositFor: quote }))).toBe(
    "notAnOpenJob",
  );

  await recordSale(book, { contactId: bob, lines: linesFor(300_00) });
  await recordPayment(book, { ...from(bob, 200_00), depositFor: id });
  await cancelDocument(book, { id });
  expect([await held(), await owed(bob)]).toEqual([[], [100_00]]);
});
