import { expect, test } from "vitest";
import { newBook } from "../../../tests/support/book";
import { addContact } from "../contacts/operations";
import { cancelDocument } from "../documents/cancel";
import { convertDocument } from "../documents/convert";
import { createDocument } from "../documents/operations";
import { addProduct } from "../products/operations";
import { lowStock } from "./low";

test("what is on order is what no part has taken, in stock units", async () => {
  const book = await newBook();
  const productId = await addProduct(book, { name: "Tea", minStock: 900_000 });
  const contactId = await addContact(book, { name: "Mill", type: "supplier" });
  const lines = [
    { productId, qty: 5000, pack: { name: "Box", size: 12_000 } },
    { productId, qty: 7000 },
  ];
  const id = await createDocument(book, { type: "order", side: "purchase", contactId, lines });
  const onOrder = async () => (await lowStock(book, {})).rows[0].onOrder;
  const take = (position, qty) => convertDocument(book, { id, lines: [{ position, qty }] });
  expect(await onOrder()).toBe(67_000);

  await take(0, 2000);
  const loose = await take(1, 3000);
  await take(0, 1000);
  expect(await onOrder()).toBe(28_000);

  await cancelDocument(book, { id: loose.id });
  expect(await onOrder()).toBe(31_000);
});
