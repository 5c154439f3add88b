import { expect, test } from "vitest";
import { newBook, refusalOf } from "../../../tests/support/book";
import { addContact, deleteContact, updateContact } from "../contacts/operations";
import { recordSale } from "../documents/sale";
import { addProduct } from "../products/operations";
import { savePriceList } from "./lists";
import { keepCustomerPrice, openOwnList } from "./ownPrices";

async function trade() {
  const book = await newBook(undefined, { defaultVat: 0 });
  const [pen, ink, pad] = [
    await addProduct(book, { name: "Pen", salePrice: "1000" }),
    await addProduct(book, { name: "Ink", salePrice: "2000" }),
    await addProduct(book, { name: "Pad", salePrice: "3000" }),
  ];
  const prices = [
    { productId: pen, price: "900" },
    { productId: ink, price: "1700" },
  ];
  const priceListId = await savePriceList(book, { name: "Trade", percent: 10_000, prices });
  const ann = await addContact(book, { name: "Ann", priceListId });
  const bob = await addContact(book, { name: "Bob", priceListId });
  async function paidBy(contactId) {
    const totals = [];
    for (const productId of [pen, ink, pad])
      totals.push((await recordSale(book, { contactId, lines: [{ productId, qty: 1000 }] })).total);
    return totals;
  }
  return { book, pen, ink, pad, priceListId, ann, bob, paidBy };
}

test("a price kept for one customer leaves the group's alone, and they follow the group for the rest", async () => {
  const { book, pen, ink, priceListId, ann, bob, paidBy } = await trade();
  await keepCustomerPrice(book, { contactId: ann, productId: pen, price: "800" });
  await keepCustomerPrice(book, { contactId: ann, productId: pen, price: "850" });
  expect([await paidBy(ann), await paidBy(bob)]).toEqual([
    [8_50, 17_00, 27_00],
    [9_00, 17_00, 27_00],
  ]);
  const prices = [{ productId: ink, price: "1800" }];
  await savePriceList(book, { id: priceListId, name: "Trade", percent: 5000, prices });
  expect(await paidBy(ann)).toEqual([8_50, 18_00, 28_50]);
});

test("a customer's own list is nobody else's, is not read in another currency, and goes with them", async () => {
  const { book, pen, bob } = await trade();
  const contactId = await addContact(book, { name: "Cy" });
  await keepCustomerPrice(book, { contactId, productId: pen, price: "800" });
  const priceListId = await openOwnList(book, contactId);
  expect(await refusalOf(updateContact(book, { id: bob, priceListId }))).toBe("notFound");
  await updateContact(book, { id: contactId, currency: "JPY" });
  const sale = recordSale(book, { contactId, lines: [{ productId: pen, qty: 1000 }] });
  expect(await refusalOf(sale)).toBe("priceRequired");
  await deleteContact(book, contactId);
  expect(await refusalOf(savePriceList(book, { id: priceListId, name: "Cy" }))).toBe("notFound");
});
