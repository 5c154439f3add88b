import { expect, test } from "vitest";
import { recordSale } from "@/ledger/documents/sale";
import { documentView } from "@/ledger/documents/view";
import { CASH, newBook } from "../../../../tests/support/book";
import { copyOf } from "./work";

test.each([
  [false, 0, 12_00],
  [false, 1, 14_40],
  [true, 1, 12_00],
  [true, 0, 10_00],
])(
  "a copy of a 12.00 line (with VAT: %s) under the setting %i is priced %i",
  async (included, now, price) => {
    const book = await newBook(undefined, { pricesIncludeVat: included });
    const lines = [{ description: "Tea", qty: 3000, unitPrice: "1200", discount: 10_000 }];
    const { id } = await recordSale(book, { lines, accountId: CASH });
    expect(copyOf(await documentView(book, id), { pricesIncludeVat: now }).lines).toMatchObject([
      { qty: 3000, discount: 10_000, own: { price: `${price}` } },
    ]);
  },
);
