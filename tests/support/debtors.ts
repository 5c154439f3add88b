import { addContact } from "@/ledger/contacts/operations";
import { addDays } from "@/ledger/dates/calendar";
import { createDocument } from "@/ledger/documents/operations";
import { recordPayment } from "@/ledger/payments/operations";

/** Posts an invoice, issued 100 days ago, that is `daysLate` days past its due date. */
export function invoice(book, contactId, amount, daysLate) {
  return createDocument(book, {
    type: "invoice",
    side: "sale",
    contactId,
    date: addDays(book.today, -100),
    dueDate: addDays(book.today, -daysLate),
    lines: [{ description: "Goods", qty: 1000, unitPrice: String(amount), vatRate: 0 }],
    issue: true,
  });
}

export async function addDebtor(book, contact, amount, daysLate) {
  const contactId = await addContact(book, contact);
  await invoice(book, contactId, amount, daysLate);
  return contactId;
}

export const pay = (book, contactId, amount) =>
  recordPayment(book, { contactId, amount, accountId: 1, direction: "in", side: "sale" });

export const daysOn = (book, days) => ({ ...book, today: addDays(book.today, days) });
