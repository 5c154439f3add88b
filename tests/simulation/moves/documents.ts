import { addDays } from "@/ledger/dates/calendar";
import { correctDocument } from "@/ledger/documents/correct";
import { noteShared, setLogo } from "@/ledger/documents/letterhead";
import { setNextNumber } from "@/ledger/documents/numbers";
import {
  acceptQuote,
  changeNotes,
  createDocument,
  deleteDocument,
  issueDocument,
  reviseDocument,
} from "@/ledger/documents/operations";
import { INTERVALS } from "@/ledger/documents/repeatDates";
import { repeatingInvoices, repeatInvoice, stopRepeating, takeTurns } from "@/ledger/documents/repeats";
import { returnWithoutInvoice } from "@/ledger/documents/returns";
import { recordSale } from "@/ledger/documents/sale";
import type { World } from "../world";
import { move } from "./move";

const content = async (w: World, side: string, contactId: number) => ({
  contactId,
  lines: await w.lines(),
  bill: w.bill(),
  rate: await w.rate(side, contactId),
  warehouseId: await w.warehouse(),
  date: w.date(),
});

export const DOCUMENTS = [
  move(recordSale, 10, async (w) => {
    const { contactId, accountId } = await w.party("sale");
    return {
      ...(await content(w, "sale", contactId)),
      contactId: w.dice.maybe(0.75, contactId),
      accountId: w.dice.maybe(0.6, accountId),
      paid: w.dice.maybe(0.2, w.money()),
    };
  }),
  move(recordSale, 3, async (w) => {
    const { contactId } = await w.party("sale");
    const tenders = await w.several(async () => ({
      accountId: await w.accountFor(`SELECT currency FROM contacts WHERE id = ${contactId}`),
      amount: w.dice.pick([1, 30, 99]),
    }));
    const sale = { ...(await content(w, "sale", contactId)), tenders };
    // A walk-in's split must be the whole total.
    const total = tenders.reduce((sum, { amount }) => sum + amount, 0);
    return w.dice.chance(0.4) ? { ...sale, contactId: null, bill: { total } } : sale;
  }),
  move(createDocument, 12, async (w) => {
    const side = w.side();
    return {
      ...(await content(w, side, (await w.party(side)).contactId)),
      type: w.dice.pick(["quote", "order", "order", "invoice", "delivery"] as const),
      side,
      draft: w.dice.chance(0.3),
    };
  }),
  move(reviseDocument, 2, async (w) => {
    const id = await w.id("documents", "state = 'draft' OR (type IN ('quote', 'order') AND NOT followed)");
    const { side = "sale", contact_id } = (await w.row(`SELECT * FROM documents WHERE id = ${id}`)) ?? {};
    const contactId = w.dice.maybe(0.8, contact_id) ?? (await w.party(side)).contactId;
    return { ...(await content(w, side, contactId)), id, issue: w.dice.chance(0.3) };
  }),
  move(issueDocument, 1, (w) => w.id("documents", "state = 'draft'")),
  move(deleteDocument, 1, (w) => w.id("documents", "state = 'draft'")),
  move(setNextNumber, 1, (w) => ({
    prefix: w.dice.pick(["INV", "QUO"]),
    year: w.dice.pick(["2025", "2026"]),
    next: w.dice.between(1, 20_000),
  })),
  move(changeNotes, 1, async (w) => ({ id: await w.id("documents"), reference: w.name("Ref"), notes: null })),
  move(correctDocument, 5, async (w) => {
    const id = await w.id("documents", "state = 'issued' AND type IN ('invoice', 'delivery')");
    const { side = "sale", contact_id } = (await w.row(`SELECT * FROM documents WHERE id = ${id}`)) ?? {};
    const contactId = w.dice.chance(0.8) ? (contact_id ?? 0) : (await w.party(side)).contactId;
    const own = await w.rows<{ qty: number }>(
      `SELECT product_id AS productId, description, qty FROM document_lines WHERE document_id = ${id}`,
    );
    const repriced = own.map((line) => ({ ...line, unitPrice: w.price() }));
    const mended = w.dice.chance(0.5) ? await content(w, side, contactId) : { lines: repriced };
    return { ...mended, id, contactId: contactId || null, paidInFull: w.dice.chance(0.5) };
  }),
  move(noteShared, 1, (w) => w.id("documents")),
  move(setLogo, 1, (w) =>
    w.dice.pick(["data:image/png;base64,AAAA", "data:image/png;base64,BBBB", "logo.png"]),
  ),
  move(repeatInvoice, 2, async (w) => ({
    invoiceId: await w.id("documents", "type = 'invoice' AND side = 'sale' AND state = 'issued'"),
    every: w.dice.pick(INTERVALS),
    nextDate: addDays(w.book.today, w.dice.between(-20, 3)),
    lastDate: w.dice.maybe(0.2, w.book.today) ?? null,
  })),
  move(takeTurns, 2, async (w) => ({
    turns: (await repeatingInvoices(w.book)).ready.filter(() => w.dice.chance(0.7)).slice(0, 3),
    as: w.dice.pick(["issued", "issued", "draft", "skipped"] as const),
  })),
  move(stopRepeating, 1, (w) => w.id("repeats", "id % 3 = 0")),
  move(acceptQuote, 1, (w) => w.id("documents", "type = 'quote'")),
  move(returnWithoutInvoice, 2, async (w) => {
    const side = w.side();
    const { contactId, accountId } = await w.party(side);
    return {
      ...(await content(w, side, contactId)),
      side,
      contactId: w.dice.maybe(0.8, contactId),
      refundAccountId: w.dice.maybe(0.6, accountId),
    };
  }),
];
