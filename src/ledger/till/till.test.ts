import { expect, test } from "vitest";
import { CASH, linesFor, newBook } from "../../../tests/support/book";
import { addAccount } from "../accounts/operations";
import { updateBusiness } from "../business/operations";
import { addContact, archiveContact } from "../contacts/operations";
import { cancelDocument } from "../documents/cancel";
import { createDocument } from "../documents/operations";
import { returnInvoiceLines } from "../documents/returns";
import { recordSale } from "../documents/sale";
import { documentView } from "../documents/view";
import { PAGE_SIZE } from "../paging";
import { recordPayment } from "../payments/operations";
import { savePriceList } from "../prices/lists";
import { addProduct } from "../products/operations";
import { todayFigures } from "../today/queries";
import { counterFor, paidFromCredit } from "./counter";
import { dayOfSales } from "./day";
import { vatExample } from "./vatExample";

const paying = (contactId, amount) => ({ contactId, amount, accountId: CASH, direction: "in" });

test("a customer's free credit is what a new sale is paid from, and a held deposit is no part of it", async () => {
  const book = await newBook();
  const contactId = await addContact(book, { name: "Ann" });
  const order = await createDocument(book, {
    type: "order",
    side: "sale",
    contactId,
    lines: linesFor(900_00),
  });
  await recordPayment(book, { ...paying(contactId, 300_00), depositFor: order });
  await recordPayment(book, paying(contactId, 40_00));

  expect(paidFromCredit((await counterFor(book, contactId)).customer, 60_00)).toBe(40_00);
  const { id } = await recordSale(book, { contactId, lines: linesFor(60_00) });
  expect((await documentView(book, id)).open).toBe(20_00);
});

test("tiles have the customer's prices, and a walk-in's once that customer is archived", async () => {
  const book = await newBook();
  const productId = await addProduct(book, { name: "Tea", salePrice: "200", category: "Drinks" });
  const priceListId = await savePriceList(book, { name: "Trade", prices: [{ productId, price: "150" }] });
  const id = await addContact(book, { name: "Cafe", priceListId });
  expect(await counterFor(book, id)).toMatchObject({
    categories: ["Drinks"],
    tiles: { rows: [{ listPrice: "150" }] },
  });
  await archiveContact(book, { id, archived: true });
  expect(await counterFor(book, id)).toMatchObject({
    customer: null,
    tiles: { rows: [{ listPrice: null }] },
  });
});

test("a day has each sale, the takings by account and the credit given, and agrees with Today", async () => {
  const book = await newBook();
  const { today } = book;
  const bank = await addAccount(book, { name: "Mobile", kind: "bank", currency: "EUR" });
  const [ann, bob] = [await addContact(book, { name: "Ann" }), await addContact(book, { name: "Bob" })];
  const sell = (amount, how) => recordSale(book, { lines: linesFor(amount), ...how });
  await sell(7_00, { accountId: CASH, date: "2026-01-14" });
  await recordPayment(book, { ...paying(bob, 25_00), date: "2026-01-14" });

  await sell(10_00, { accountId: CASH });
  const tenders = [
    { accountId: CASH, amount: 20_00 },
    { accountId: bank, amount: 30_00 },
  ];
  await sell(100_00, { contactId: ann, tenders });
  await recordPayment(book, paying(ann, 5_00));
  await sell(60_00, { contactId: bob });
  const returned = await sell(8_00, { contactId: bob });
  await returnInvoiceLines(book, { invoiceId: returned.id, lines: [{ position: 0, qty: 1000 }] });
  await cancelDocument(book, { id: (await sell(3_00, { accountId: bank })).id, refundAsPaid: true });

  const { rows, summary } = await dayOfSales(book, { date: today });
  expect(rows.map(({ total, onCredit, accounts }) => [total, onCredit, accounts.join()])).toEqual([
    [3_00, 0, "Mobile"],
    [8_00, 0, ""],
    [8_00, 0, ""],
    [60_00, 35_00, ""],
    [100_00, 50_00, "Cash,Mobile"],
    [10_00, 0, "Cash"],
  ]);
  expect(summary).toMatchObject({
    currencies: [{ sold: 170_00, saleCount: 4, creditGiven: 85_00 }],
    accounts: [
      { name: "Cash", taken: 35_00, collected: 5_00 },
      { name: "Mobile", taken: 30_00, collected: 0 },
    ],
  });
  expect((await todayFigures(book)).takings).toMatchObject([{ sold: 170_00, saleCount: 4, received: 65_00 }]);

  for (let more = 0; more < PAGE_SIZE; more++) await sell(1, { accountId: CASH });
  const { next } = await dayOfSales(book, { date: today });
  expect((await dayOfSales(book, { date: today, after: next })).rows).toEqual(rows);
});

test.each([
  [false, true, "1200", 12_00],
  [false, false, "1000", 10_00],
  [true, true, "833.333", 10_00],
  [true, false, "1000", 12_00],
])(
  "switching VAT in prices from %s, converting: %s, does what its example said",
  async (included, convertPrices, price, pays) => {
    const book = await newBook("2026-01-15", { pricesIncludeVat: included });
    await addProduct(book, { name: "Bread", salePrice: "100", vatRate: 0 });
    const productId = await addProduct(book, { name: "Wine", salePrice: "1000", vatRate: 20_000 });
    const example = await vatExample(book);
    expect(example[convertPrices ? "converted" : "kept"]).toEqual({ price, pays });

    // Saved twice, it converts once.
    for (let turn = 0; turn < 2; turn++)
      await updateBusiness(book, { pricesIncludeVat: !included, convertPrices });
    expect(await recordSale(book, { accountId: CASH, lines: [{ productId, qty: 1000 }] })).toMatchObject({
      total: pays,
    });
  },
);
