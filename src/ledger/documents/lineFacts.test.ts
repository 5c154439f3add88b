import { expect, test } from "vitest";
import { newBook } from "../../../tests/support/book";
import { addContact } from "../contacts/operations";
import { addDays } from "../dates/calendar";
import { addProduct } from "../products/operations";
import { lineFacts } from "./lineFacts";
import { recordSale } from "./sale";

test("a contact's last price is found however long ago it was used", async () => {
  const book = await newBook();
  const contactId = await addContact(book, { name: "Abroad", currency: "USD" });
  const ages = [0, 30, 31, 120, 121, 365, 366, 3000];
  const productIds = [];
  for (const age of ages) {
    const productId = await addProduct(book, { name: `Sold ${age} days ago` });
    productIds.push(productId);
    for (const days of [age, age + 1]) {
      const lines = [{ productId, qty: 1000, unitPrice: String(days) }];
      await recordSale(book, { contactId, lines, date: addDays(book.today, -days) });
    }
  }
  productIds.push(await addProduct(book, { name: "Never sold" }));

  const { products } = await lineFacts(book, {
    productIds,
    contactId,
    side: "sale",
    pricesIncludeVat: 0,
  });
  expect(productIds.map((id) => products[id].lastPrices.map(({ unitPrice }) => unitPrice))).toEqual([
    ...ages.map((age) => [String(age)]),
    [],
  ]);
});
