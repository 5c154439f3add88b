import { addAccount } from "@/ledger/accounts/operations";
import { transferMoney } from "@/ledger/accounts/transfer";
import type { Book } from "@/ledger/book";
import { setPro, updateBusiness } from "@/ledger/business/operations";
import { addContact } from "@/ledger/contacts/operations";
import { addDays } from "@/ledger/dates/calendar";
import { createDocument } from "@/ledger/documents/operations";
import { returnInvoiceLines } from "@/ledger/documents/returns";
import { recordSale } from "@/ledger/documents/sale";
import { priceOf } from "@/ledger/money/unitPrice";
import { recordPayment } from "@/ledger/payments/operations";
import { savePriceList } from "@/ledger/prices/lists";
import { addProduct } from "@/ledger/products/operations";
import { enterStock } from "@/ledger/stock/receive";
import { transferStock } from "@/ledger/stock/transfer";
import { addWarehouse } from "@/ledger/stock/warehouses";

const BILLION = 1_000_000_000_00;

/** Addresses that show more of the huge shop than a route's bare one does. */
export const HUGE_SHOP_VIEWS = [
  "/collect?contactId=1",
  "/collections?side=purchase",
  "/documents/credit?contactId=1",
  "/documents/2/edit",
  "/stock/2/correct",
  "/stock/count?productId=1",
  "/stock/transfer?productId=1",
];

/**
 * Fills a set-up book with amounts in the billions and long names. Record 1 of every kind exists, and document 1
 * is an overdue invoice, partly paid. Document 2 is a quote.
 */
export async function fillHugeShop(book: Book) {
  const daysAgo = (days: number) => ({ ...book, today: addDays(book.today, -days) });
  const [start, late] = [daysAgo(120), daysAgo(45)];
  await setPro(book, true);
  await updateBusiness(book, { name: "Wolfeschlegelsteinhausen Brothers International Trading Company" });

  const contactId = await addContact(start, {
    name: "Maria de los Angeles Featherstonehaugh-Cholmondeley Wholesale and Catering Supplies",
    type: "both",
    phone: "+44 7400 123456",
    address: "Unit 14, Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch Industrial Estate",
    creditLimit: 5 * BILLION,
  });
  const abroad = await addContact(start, { name: "Ann Lee", currency: "IDR" });
  const product = { vatRate: 17_500, category: "Imported dry goods and preserves", unit: "containers" };
  const productId = await addProduct(start, {
    ...product,
    name: "Extra long grain aged basmati rice, hand sorted, in stitched twenty-five kilogram sacks",
    sku: "RICE-BASMATI-XL-25KG-2026-0001",
    barcode: "4006381333931",
    purchasePrice: priceOf(1.25 * BILLION),
    salePrice: priceOf(2.125 * BILLION),
    minStock: 1_500_000_000,
    packs: [{ name: "Shrink-wrapped double-height export pallet", size: 12_000 }],
  });
  const prices = [{ productId, price: priceOf(2 * BILLION) }];
  await savePriceList(start, {
    name: "Hotels, restaurants and caterers of the northern region",
    percent: 12_500,
    prices,
  });
  await addProduct(start, { name: "Screws", purchasePrice: "9", openingStock: { qty: 98_765_432_125 } });
  const store = await addWarehouse(start, "Northern distribution centre, cold storage hall two");
  const bank = await addAccount(start, {
    name: "First National Merchants and Farmers Bank, current account",
    kind: "bank",
    openingBalance: 88 * BILLION,
  });

  const lines = (qty: number) => [{ productId, qty }];
  const bought = (qty: number) => [{ productId, qty, unitCost: priceOf(1.25 * BILLION) }];
  await enterStock(start, { lines: bought(40_000) });
  await recordSale(late, { contactId, lines: lines(9_000), accountId: 1, paid: 3 * BILLION });
  await createDocument(book, { type: "quote", side: "sale", contactId, lines: lines(12_000) });
  await createDocument(book, { type: "order", side: "sale", contactId, lines: lines(5_000) });
  await enterStock(late, { lines: bought(8_000), supplierId: contactId, invoice: {} });
  await transferStock(book, { fromWarehouseId: 1, toWarehouseId: store, lines: lines(6_000) });
  await returnInvoiceLines(book, { invoiceId: 1, lines: [{ position: 0, qty: 1_000 }] });
  await recordSale(book, { lines: lines(7_000), accountId: 1 });
  await recordSale(late, {
    contactId: abroad,
    lines: [{ description: "Consulting", qty: 1_000, unitPrice: priceOf(75 * BILLION) }],
  });
  await recordPayment(book, { contactId, accountId: 1, direction: "in", amount: 2 * BILLION });
  await recordPayment(book, { accountId: 1, direction: "out", amount: 1.5 * BILLION, category: "rent" });
  await transferMoney(book, { fromAccountId: 1, toAccountId: bank, amount: 4 * BILLION });
}
