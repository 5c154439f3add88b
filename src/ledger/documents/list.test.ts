import { beforeAll, describe, expect, test } from "vitest";
import { CASH, linesFor, newBook } from "../../../tests/support/book";
import { allRows } from "../../../tests/support/pages";
import { SIDES } from "../contacts/model";
import { addContact, updateContact } from "../contacts/operations";
import { addDays } from "../dates/calendar";
import { cancelDocument } from "./cancel";
import { convertDocument } from "./convert";
import { findDocuments, LIST_STATUSES, waitingDocuments } from "./list";
import { isOverdue } from "./listed";
import { DOCUMENT_TYPES } from "./model";
import { setNextNumber } from "./numbers";
import { acceptQuote, createDocument } from "./operations";
import { returnWithoutInvoice } from "./returns";
import { recordSale } from "./sale";

const TODAY = "2026-01-15";
let book;
let everything;

const allPages = (filter) => allRows(book, findDocuments, filter);
const numbersFound = async (text, filter = {}) =>
  (await allPages({ ...filter, text })).map(({ number }) => number);

beforeAll(async () => {
  book = await newBook(TODAY);
  const lines = linesFor(10_00);
  for (let round = 0; round < 45; round++) {
    // Out of order, with ties, and across the new year.
    const then = { ...book, today: addDays(TODAY, -((round * 7) % 30)) };
    const name = round === 3 ? "Pagès 100%" : `Trader ${round % 4 ? "North" : "South"} ${round}`;
    const contactId = await addContact(book, { name, type: "both", paymentTermDays: 10 });
    const side = SIDES[round % 2];
    const type = DOCUMENT_TYPES[(round >> 1) % 4];
    const draft = round % 7 === 0;
    const id = await createDocument(then, {
      type,
      side,
      contactId,
      lines,
      draft,
      reference: `po/${round}`,
    });
    if (!draft && round % 3 === 0) await convertDocument(then, { id });
    else if (!draft && round % 5 === 0) await cancelDocument(then, { id });
    else if (!draft && type === "quote" && round > 20) await acceptQuote(then, id);
    await recordSale(then, { contactId, lines, accountId: CASH, paid: [0, 4_00, 10_00][round % 3] });
    await recordSale(then, { lines, accountId: CASH });
    if (round % 11 === 0) await returnWithoutInvoice(then, { side, contactId, lines: linesFor(1_00) });
  }
  everything = await allPages({});
});

const isPosted = (row) => row.type === "invoice" && row.state === "issued";
const HAS_STATUS = {
  overdue: (row) => isOverdue(row, TODAY),
  unpaid: (row) => row.open > 0,
  partial: (row) => isPosted(row) && row.open > 0 && row.open < row.total,
  paid: (row) => isPosted(row) && row.open === 0,
  booked: (row) => ["invoice", "return"].includes(row.type) && row.state === "issued",
  pending: (row) => row.type === "order" && ["draft", "accepted"].includes(row.status),
  uninvoiced: (row) => row.type === "delivery" && row.status === "posted" && row.sourceId === null,
};
const has = (status, row) => HAS_STATUS[status]?.(row) ?? row.status === status;

test("the pages hold every document once, newest first", async () => {
  const stored = await book.database.read((sql) =>
    sql.all("SELECT id FROM documents ORDER BY issue_date DESC, id DESC"),
  );
  expect(stored.length).toBeGreaterThan(120);
  expect(everything.map(({ id }) => ({ id }))).toEqual(stored);
});

test.each([undefined, ...LIST_STATUSES])("status %s goes with every other filter", async (status) => {
  const ofStatus = everything.filter((row) => !status || has(status, row));
  expect(ofStatus).not.toEqual([]);
  const period = { from: "2025-12-25", to: "2026-01-08" };
  for (const type of [undefined, ...DOCUMENT_TYPES]) {
    for (const side of [undefined, ...SIDES]) {
      const filter = { status, type, side };
      const wanted = ofStatus.filter(
        (row) => row.type === (type ?? row.type) && row.side === (side ?? row.side),
      );
      expect(await allPages(filter)).toEqual(wanted);
      expect(await allPages({ ...filter, ...period })).toEqual(
        wanted.filter(({ issueDate }) => issueDate >= period.from && issueDate <= period.to),
      );
      for (const words of [["Trader"], ["South", "Trader"]]) {
        expect(await allPages({ ...filter, text: words.join(" ") })).toEqual(
          wanted.filter(({ contactName }) => words.every((word) => contactName?.includes(word))),
        );
      }
    }
  }
});

test("the counts of waiting documents agree with their lists", async () => {
  const { repeating, ...counts } = await waitingDocuments(book);
  expect(repeating).toBe(0);
  for (const [status, count] of Object.entries(counts))
    expect(count, status).toBe(everything.filter((row) => has(status, row)).length);
});

describe("searching", () => {
  test.each(["INV-2026-0012", "inv 2026 12", "INV/2026/0012", "2026-12", "inv-٢٠٢٦-٠٠١٢"])(
    "%s finds one number",
    async (text) => expect(await numbersFound(text)).toEqual(["INV-2026-0012"]),
  );

  test("a number without its year is found in every year", async () => {
    for (const text of ["inv12", "#0012"])
      expect(await numbersFound(text)).toEqual(["INV-2026-0012", "INV-2025-0012"]);
  });

  test("a number stays in the list at every keystroke after its prefix", async () => {
    const number = "INV-2025-0012";
    for (let typed = 3; typed <= number.length; typed++)
      expect(await numbersFound(number.slice(0, typed)), number.slice(0, typed)).toContain(number);
    expect(await numbersFound("INV-2025")).not.toContain("INV-2026-0012");
    expect(await numbersFound("INV", { type: "quote" })).toEqual([]);
  });

  test("what the text names outright comes first, and once", async () => {
    const shop = await newBook(TODAY);
    const [bob, mill] = [
      await addContact(shop, { name: "Bob Ray" }),
      await addContact(shop, { name: "Mill", type: "supplier" }),
    ];
    const sell = async (next, contactId) => {
      await setNextNumber(shop, { prefix: "INV", year: "2026", next });
      await recordSale(shop, { contactId, lines: linesFor(1_00), accountId: CASH });
    };
    const buy = (reference) =>
      createDocument(shop, {
        type: "invoice",
        side: "purchase",
        contactId: mill,
        lines: linesFor(1_00),
        reference,
      });
    await sell(458, bob);
    await sell(1383);
    for (let next = 13_830; next < 13_840; next++) await sell(next, bob);
    await buy("BB 4471/26");
    await buy("BB 44710");
    await buy("458");
    await updateContact(shop, { id: bob, name: "Robert Ltd" });
    const found = async (text) => (await allRows(shop, findDocuments, { text })).map(({ number }) => number);

    expect(await found("INV-2026-1383")).toEqual([
      "INV-2026-1383",
      ...[9, 8, 7, 6, 5, 4, 3, 2, 1, 0].map((last) => `INV-2026-1383${last}`),
    ]);
    for (const text of ["4471", "bb 4471"])
      expect(await found(text)).toEqual(["PIN-2026-0001", "PIN-2026-0002"]);
    expect(await found("mill 4471")).toEqual(["PIN-2026-0001"]);
    for (const text of ["bob 458", "458 robert", "bob inv 458"])
      expect(await found(text)).toEqual(["INV-2026-0458"]);
    expect(await found("bob 1383")).toEqual([]);
    expect(await found("bob ray")).toHaveLength(11);
  });

  test("a reference, an accented name and signs are taken as typed", async () => {
    expect((await allPages({ text: "PO/17" })).map(({ reference }) => reference)).toEqual(["po/17"]);
    const ofPages = everything.filter(({ contactName }) => contactName === "Pagès 100%");
    expect(await allPages({ text: "pages" })).toEqual(ofPages);
    expect(await allPages({ text: "%" })).toEqual(ofPages);
    expect(await allPages({ text: "O'Neil\" _" })).toEqual([]);
  });
});
