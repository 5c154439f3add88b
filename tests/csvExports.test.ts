import fc from "fast-check";
import { expect, test } from "vitest";
import { csvWords } from "@/features/reports/csvWords";
import { statementCsv } from "@/features/reports/readStatements";
import { addAccount } from "@/ledger/accounts/operations";
import { transferMoney } from "@/ledger/accounts/transfer";
import { addContact } from "@/ledger/contacts/operations";
import { cancelDocument } from "@/ledger/documents/cancel";
import { createDocument } from "@/ledger/documents/operations";
import { returnInvoiceLines } from "@/ledger/documents/returns";
import { recordSale } from "@/ledger/documents/sale";
import * as csv from "@/ledger/exports";
import { guarded, unguarded } from "@/ledger/exports/guard";
import { recordPayment, voidPayment } from "@/ledger/payments/operations";
import { addProduct } from "@/ledger/products/operations";
import { inventoryValue } from "@/ledger/reports/inventory";
import { monthlyFigures } from "@/ledger/reports/monthly";
import { profitByProduct } from "@/ledger/reports/profit";
import { LANGUAGES } from "@/shared/i18n/languages";
import { translatorFor } from "@/shared/i18n/translator";
import { previewLines } from "../tools/import/previewLines";
import { CASH, linesFor, newBook } from "./support/book";

const JANUARY = { from: "2026-01-01", to: "2026-01-31" };

async function written(write, language = "en") {
  const pieces = [];
  const { t } = await translatorFor(language);
  await write({ ...csvWords(t), write: async (piece) => void pieces.push(piece) });
  const text = pieces.join("");
  return { pieces, bytes: Buffer.from(text), lines: text.split("\r\n").slice(0, -1) };
}

/** An invoice at two rates, part of it returned and part paid, and one that is cancelled. */
async function tradingShop() {
  const book = await newBook("2026-01-15");
  const contactId = await addContact(book, { name: "=1+1", phone: "+49 170 1234567" });
  const productId = await addProduct(book, {
    name: "Tea",
    purchasePrice: "300",
    salePrice: "500",
    vatRate: 7000,
  });
  const lines = [
    { productId, qty: 2000 },
    { description: "Box", qty: 1000, unitPrice: "10000", vatRate: 19_000 },
  ];
  const { id: invoiceId } = await recordSale(book, { contactId, lines, date: "2026-01-02" });
  await returnInvoiceLines(book, { invoiceId, lines: [{ position: 0, qty: 1000 }] });
  await cancelDocument(book, { id: (await recordSale(book, { contactId, lines: linesFor(9_00) })).id });
  await createDocument(book, { type: "invoice", side: "sale", contactId, lines, draft: true });
  await recordPayment(book, { accountId: CASH, direction: "in", amount: 24_35, contactId });
  return book;
}

test("invoices have a row for each VAT rate, and add up to the monthly report", async () => {
  const book = await tradingShop();
  expect((await written((target) => csv.writeInvoices(target, book, JANUARY))).lines).toEqual([
    "\ufeffDate,Number,Type,Status,Contact,Tax number,Reference,Due date,VAT rate,Net,VAT amount,Total,Currency,Rounding",
    "2026-01-02,INV-2026-0001,Sales invoice,,'=1+1,,,2026-01-02,7,10.00,0.70,10.70,EUR,0.00",
    "2026-01-02,INV-2026-0001,Sales invoice,,'=1+1,,,2026-01-02,19,100.00,19.00,119.00,EUR,0.00",
    "2026-01-15,CRN-2026-0001,Sales return,,'=1+1,,,,7,-5.00,-0.35,-5.35,EUR,0.00",
    "2026-01-15,INV-2026-0002,Sales invoice,Cancelled,'=1+1,,,2026-01-15,0,0.00,0.00,0.00,EUR,0.00",
  ]);
  const months = await monthlyFigures(book, { from: "2026-01", to: "2026-01" });
  expect((await written((target) => csv.writeMonthly(target, months))).lines[1]).toBe(
    "2026-01,105.00,19.35,0.00,0.00,EUR",
  );
  const profit = await profitByProduct(book, JANUARY);
  expect((await written((target) => csv.writeProfit(target, profit.rows))).lines[1]).toBe(
    "Tea,1,5.00,3.00,2.00,EUR",
  );
});

test("payments name what they settled and a transfer's other account, and leave out the voided", async () => {
  const book = await tradingShop();
  const out = { accountId: CASH, direction: "out" };
  await recordPayment(book, { ...out, amount: 5_00, vat: 80, category: "rent", note: '-x, "y"' });
  await recordPayment(book, { ...out, amount: 7_00 });
  await voidPayment(book, 3);
  const toAccountId = await addAccount(book, { name: "Bank", kind: "bank" });
  await transferMoney(book, { fromAccountId: CASH, toAccountId, amount: 9_00, note: "a;=1+1;b" });
  expect((await written((target) => csv.writePayments(target, book, JANUARY))).lines.slice(1)).toEqual([
    "2026-01-15,Cash,Payment,'=1+1,INV-2026-0001,,,24.35,EUR,,",
    `2026-01-15,Cash,Payment,,,Rent,"'-x, ""y""",-5.00,EUR,-0.80,`,
    "2026-01-15,Cash,Transfer,,,,a;'=1+1;b,-9.00,EUR,,Bank",
    "2026-01-15,Bank,Transfer,,,,a;'=1+1;b,9.00,EUR,,Cash",
  ]);
});

test("the rows of Earnings and of VAT add up to their results", async () => {
  const book = await tradingShop();
  const out = { accountId: CASH, direction: "out" };
  await recordPayment(book, { ...out, amount: 11_90, vat: 1_90, category: "=Fuel" });
  await recordPayment(book, { ...out, amount: 4_00 });
  await recordPayment(book, { ...out, amount: 50_00, category: "drawings" });
  const voice = await translatorFor("en");
  const linesOf = async (name) =>
    (await written((target) => statementCsv(voice, book, { name, period: JANUARY })(csv, target))).lines;
  expect(await linesOf("earnings")).toEqual([
    "\ufeffItem,Category,Amount,Currency",
    "Sales,,105.00,EUR",
    "Cost of goods sold,,-3.00,EUR",
    "Expenses,'=Fuel,-10.00,EUR",
    "Expenses,No category,-4.00,EUR",
    "Profit,,88.00,EUR",
    "Owner’s money taken out,,50.00,EUR",
  ]);
  expect(await linesOf("vat")).toEqual([
    "\ufeffItem,VAT rate,Net,VAT amount,Currency",
    "VAT on sales,7,5.00,0.35,EUR",
    "VAT on sales,19,100.00,19.00,EUR",
    "VAT on purchases,,,0.00,EUR",
    "VAT in expenses,,,-1.90,EUR",
    "To pay,,,17.45,EUR",
  ]);
});

test("aged balances take in contacts who are in credit", async () => {
  const book = await tradingShop();
  await addContact(book, {
    name: "Yuki",
    currency: "JPY",
    openingBalances: [{ side: "sale", amount: -500 }],
  });
  expect((await written((target) => csv.writeAgedBalances(target, book, "sale"))).lines.slice(1)).toEqual([
    "'=1+1,'+49 170 1234567,,2026-01-02,0.00,100.00,0.00,0.00,0.00,100.00,EUR",
    "Yuki,,,,0,0,0,0,-500,-500,JPY",
  ]);
});

test.each([
  [500, "0.00,100.00,0.00,0.00,-5.00,95.00"],
  [100_00, "0.00,100.00,0.00,0.00,-100.00,0.00"],
  [130_00, "0.00,100.00,0.00,0.00,-130.00,-30.00"],
])("a deposit of %i that is held beside a debt is their credit, so the row adds up", async (amount, row) => {
  const book = await newBook();
  const contactId = await addContact(book, { name: "Ann" });
  await recordSale(book, { contactId, lines: linesFor(100_00), date: "2026-01-02" });
  const depositFor = await createDocument(book, {
    type: "quote",
    side: "sale",
    contactId,
    lines: linesFor(900_00),
  });
  await recordPayment(book, { contactId, accountId: CASH, direction: "in", amount, depositFor });
  const { lines } = await written((target) => csv.writeAgedBalances(target, book, "sale"));
  expect(lines.slice(1)).toEqual([`Ann,,,2026-01-02,${row},EUR`]);
});

test("a busy day is written in pieces, with no row lost or repeated", async () => {
  const book = await newBook("2026-01-15");
  for (let sale = 1; sale <= 1100; sale++)
    await recordSale(book, {
      accountId: CASH,
      lines: linesFor(sale),
      date: sale % 50 ? "2026-01-09" : "2026-01-03",
    });
  for (const write of [csv.writeInvoices, csv.writePayments]) {
    const { pieces, lines } = await written((target) => write(target, book, JANUARY));
    expect([pieces.length, lines.length, new Set(lines).size]).toEqual([3, 1101, 1101]);
  }
});

test.each(LANGUAGES)("what is exported in %s can be imported again", async (language) => {
  const book = await newBook("2026-01-15", { baseCurrency: "VND" });
  const product = { name: "@Trà, “xanh”", sku: "-1", barcode: "0012345678905", category: "+Đồ uống" };
  await addProduct(book, {
    ...product,
    purchasePrice: "900",
    salePrice: "1500",
    minStock: 2000,
    openingStock: { qty: 1125 },
  });
  await addContact(book, {
    name: "=Hùng",
    phone: "+84 91 234 5678",
    openingBalances: [{ side: "sale", amount: -500 }],
  });
  const { rows: products } = await inventoryValue(book, { whole: true });
  const again = async (kind, write) =>
    previewLines(kind, (await written(write, language)).bytes, { currency: "VND", country: "VN" });

  expect(await again("products", (target) => csv.writeInventory(target, products, "VND"))).toEqual([
    { row: 2, ...product, purchasePrice: "900", salePrice: "1500", vat: "20", stock: "1.125", minStock: "2" },
  ]);
  expect(await again("contacts", (target) => csv.writeAgedBalances(target, book, "sale"))).toEqual([
    { row: 2, name: "=Hùng", phone: "+84 91 234 5678", balance: "-500" },
  ]);
});

test("guarded text never starts a formula, and comes back as it was", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...`'=+-@1a;\n "`) }), (text) => {
      for (const cell of guarded(text).split(/[;\n]/)) expect(cell).not.toMatch(/^[=+\-@]/);
      expect(unguarded(guarded(text))).toBe(text);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
