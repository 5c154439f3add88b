// Books for tests, written through the ledger's own operations.
import { openDatabase } from "@/database/open";
import { setUpBusiness } from "@/ledger/business/setUp";
import { addContact } from "@/ledger/contacts/operations";
import { addDays } from "@/ledger/dates/calendar";
import { createDocument } from "@/ledger/documents/operations";
import { recordSale } from "@/ledger/documents/sale";
import { addProduct } from "@/ledger/products/operations";
import { enterStock } from "@/ledger/stock/receive";
import { addWarehouse } from "@/ledger/stock/warehouses";
import { CORNER_SHOP } from "../../tools/browser/buildBook";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";

/** Just past onboarding. */
export const fillEmptyShop = (book, changes = {}) => setUpBusiness(book, { ...CORNER_SHOP, ...changes });

export async function emptyShop() {
  const book = { database: await openDatabase(nodeDriver()), today: "2026-03-16" };
  await fillEmptyShop(book);
  return book;
}

/** Record 1 of every kind exists: Ann owes 150.00 on invoice 1 for Rice, 45 days late. Oil is low. */
export async function fillSmallShop(book) {
  await fillEmptyShop(book);
  await tradeALittle(book);
}

/** What `fillSmallShop` adds to a book that is set up. */
export async function tradeALittle(book) {
  const date = addDays(book.today, -45);
  const contactId = await addContact(book, { name: "Ann Lee", phone: "+44 7400 123456" });
  await addContact(book, { name: "Mill & Sons", type: "supplier" });
  await addProduct(book, { name: "Rice", purchasePrice: "6000", salePrice: "10000" });
  await addProduct(book, { name: "Oil", salePrice: "500", minStock: 2_000 });
  await addWarehouse(book, "Back room");

  const lines = [{ productId: 1, qty: 2_000 }];
  await enterStock(book, { date, lines: [{ productId: 1, qty: 10_000 }] });
  await recordSale(book, { date, contactId, lines, accountId: 1, paid: 50_00 });
  await createDocument(book, { type: "order", side: "sale", contactId, lines });
}
