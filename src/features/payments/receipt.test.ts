import { expect, test } from "vitest";
import { businessDetails } from "@/ledger/business/queries";
import { addContact } from "@/ledger/contacts/operations";
import { recordSale } from "@/ledger/documents/sale";
import { paymentDetails } from "@/ledger/payments/details";
import { recordPayment, voidPayment } from "@/ledger/payments/operations";
import { translatorFor } from "@/shared/i18n/translator";
import { CASH, linesFor, newBook } from "../../../tests/support/book";
import { hasReceipt, receiptText } from "./receipt";

test("a receipt says what was settled and kept, without the owner's note", async () => {
  const book = await newBook("2026-03-31");
  const contactId = await addContact(book, { name: "Ann Lee" });
  await recordSale(book, { contactId, lines: linesFor(12_000) });
  const id = await recordPayment(book, {
    contactId,
    amount: 15_000,
    accountId: CASH,
    direction: "in",
    note: "At last",
  });
  const receipt = {
    ...(await paymentDetails(book, id)),
    shop: (await businessDetails(book))!,
    today: book.today,
  };

  expect(receiptText(await translatorFor("en", "US"), receipt)).toBe(`Corner Shop
Receipt: No. 1

Received from: Ann Lee
Date: Mar 31, 2026
Amount: €150.00

INV-2026-0001: €120.00
Kept as credit: €30.00

Balance on Mar 31, 2026: -€30.00`);
  expect(hasReceipt(receipt)).toBe(true);
  await voidPayment(book, id);
  expect(hasReceipt(await paymentDetails(book, id))).toBe(false);
});
