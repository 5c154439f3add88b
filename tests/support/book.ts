import { openDatabase } from "@/database/open";
import type { Book } from "@/ledger/book";
import { setPro } from "@/ledger/business/operations";
import { setUpBusiness, type NewBusiness } from "@/ledger/business/setUp";
import type { LineInput } from "@/ledger/documents/pricing";
import { priceOf } from "@/ledger/money/unitPrice";
import type { RefusalCode } from "@/ledger/refusal";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";

/** The ids of what onboarding makes. */
export const MAIN = 1;
export const CASH = 1;

/** A set-up Pro book in memory: euros, 20 % VAT. Move its clock with `{ ...book, today }`. */
export async function newBook(today = "2026-01-15", business: Partial<NewBusiness> = {}): Promise<Book> {
  const book = { database: await openDatabase(nodeDriver()), today };
  await setUpBusiness(book, {
    name: "Corner Shop",
    baseCurrency: "EUR",
    country: "DE",
    defaultVat: 20_000,
    pricesIncludeVat: false,
    language: "en",
    warehouseName: "Main",
    accountName: "Cash",
    ...business,
  });
  await setPro(book, true);
  return book;
}

/** Lines that come to exactly this amount. */
export const linesFor = (amount: number): LineInput[] => [
  { description: "Item", qty: 1000, unitPrice: priceOf(amount), vatRate: 0 },
];

/** The code that a call is refused with, or undefined when it succeeds. */
export const refusalOf = (call: Promise<unknown>): Promise<RefusalCode | undefined> =>
  call.then(
    () => undefined,
    (error) => error.code ?? Promise.reject(error),
  );
