import fc from "fast-check";
import { expect, test } from "vitest";
import { linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { auditBooks } from "../audit/audit";
import { addContact } from "../contacts/operations";
import { standingOf } from "../debts/standing";
import { fromFine } from "../money/unitPrice";
import { roundedRatio, sumOf } from "../money/units";
import { cancelDocument } from "./cancel";
import { convertDocument } from "./convert";
import { createDocument, issueDocument, reviseDocument } from "./operations";
import { returnInvoiceLines } from "./returns";
import { shownAmount } from "./totals";
import { documentView } from "./view";

const PARTS = 4;

/** Each line is worth enough that no piece of it is rounded above the whole. */
const line = fc.record({
  description: fc.constant("Item"),
  /** How much of it each part takes. */
  pieces: fc
    .array(fc.oneof(fc.constant(0), fc.integer({ min: 333, max: 9000 })), {
      minLength: PARTS,
      maxLength: PARTS,
    })
    .filter((pieces) => pieces.some(Boolean)),
  unitPrice: fc.bigInt(100_000n, 10n ** 12n).map(fromFine),
  vatRate: fc.constantFrom(0, 7700, 19_000, 100_000),
  discount: fc.constantFrom(0, 33_333),
});

const drawn = fc.record({
  lines: fc
    .array(line, { minLength: 1, maxLength: 5 })
    .map((lines) => lines.map((each) => ({ ...each, qty: sumOf(each.pieces, (qty) => qty) }))),
  bill: fc.record({ offPercent: fc.nat(60_000), roundTo: fc.constantFrom(undefined, 5, 10) }),
  pricesIncludeVat: fc.boolean(),
});

function forAnyDocument(type, check) {
  const property = fc.asyncProperty(drawn, fc.nat(), async ({ lines, bill, pricesIncludeVat }, pick) => {
    const book = await newBook("2026-01-15", { pricesIncludeVat });
    const contactId = await addContact(book, { name: "Ann" });
    const write = async (asked) =>
      documentView(book, await createDocument(book, { type, side: "sale", contactId, lines, bill: asked }));
    const parts = Array.from({ length: PARTS }, (_, part) =>
      lines.map(({ pieces }, position) => ({ position, qty: pieces[part] })).filter(({ qty }) => qty > 0),
    ).filter((part) => part.length > 0);
    const balance = async () => (await standingOf(book, { contactId, side: "sale" })).balance;
    await check({ book, whole: await write(bill), bill, parts, pick, write, balance });
    expect(await auditBooks(book)).toEqual([]);
    await book.database.close();
  });
  return fc.assert(property, { seed: 3, numRuns: 40 });
}

/** Takes every part, cancels one of them, and takes that again. Gives those that stand. */
async function takeAll({ book, parts, pick }, take) {
  const ids = [];
  for (const part of parts) ids.push((await take(part)).id);
  const again = pick % parts.length;
  await cancelDocument(book, { id: ids[again] });
  ids[again] = (await take(parts[again])).id;
  return Promise.all(ids.map((id) => documentView(book, id)));
}

const sums = (documents, ...names) => names.map((name) => sumOf(documents, (document) => document[name]));

test("shares add up to the amount off, each within a minor unit of its proportion", () =>
  forAnyDocument("quote", async ({ whole, bill: { offPercent, roundTo = 1 }, write }) => {
    const amounts = (await write({})).lines.map((each) => shownAmount(each, whole.pricesIncludeVat === 1));
    const all = sumOf(amounts, (amount) => amount);
    const off = roundedRatio([all, offPercent], 100_000);
    expect([whole.amountOff, sumOf(whole.lines, ({ share }) => share)]).toEqual([off, off]);
    for (const [at, each] of whole.lines.entries()) {
      expect(shownAmount(each, whole.pricesIncludeVat === 1)).toBe(amounts[at]);
      expect(Math.abs(each.share - roundedRatio([off, amounts[at]], all))).toBeLessThanOrEqual(1);
    }
    expect(whole.total % roundTo).toBe(0);
    expect(Math.abs(whole.rounding)).toBeLessThanOrEqual(roundTo / 2);
  }));

test("an agreed total is met exactly, and may pass the lines by a minor unit each at the most", () =>
  forAnyDocument("quote", async ({ pick, write }) => {
    const { total: full, lines } = await write({});
    for (const total of [0, pick % full, full - 1, full, full + lines.length]) {
      const agreed = await write({ total });
      expect(agreed.total).toBe(total);
      expect(Math.abs(agreed.rounding)).toBeLessThanOrEqual(2 * lines.length);
    }
    expect(await refusalOf(write({ total: full + lines.length + 1 }))).toBe("totalAboveLines");
  }));

test("an order's parts add up to it, also when one is cancelled and taken again", () =>
  forAnyDocument("order", async (drawing) => {
    const { book, whole, balance } = drawing;
    const parts = await takeAll(drawing, (lines) => convertDocument(book, { id: whole.id, lines }));
    expect(sums(parts, "total", "amountOff")).toEqual([whole.total, whole.amountOff]);
    expect(await balance()).toBe(whole.total);
    expect(await refusalOf(convertDocument(book, { id: whole.id }))).toBe("alreadyConverted");
  }));

test("an invoice's returns add up to it in net, VAT and rounding, also when one is cancelled and made again", () =>
  forAnyDocument("invoice", async (drawing) => {
    const { book, whole, balance } = drawing;
    const giveBack = (lines) => returnInvoiceLines(book, { invoiceId: whole.id, lines });
    const names = ["subtotal", "vatTotal", "rounding", "total"];
    expect(sums(await takeAll(drawing, giveBack), ...names)).toEqual(sums([whole], ...names));
    expect(await balance()).toBe(0);
    expect(await refusalOf(giveBack([{ position: 0, qty: 1 }]))).toBe("returnAboveSold");
  }));

test("a draft's bill is worked out again when it is revised, and goes when it is left out", async () => {
  const book = await newBook();
  const contactId = await addContact(book, { name: "Ann" });
  const content = { contactId, lines: linesFor(100_00), bill: { offPercent: 10_000, roundTo: 5_00 } };
  const id = await createDocument(book, { ...content, type: "invoice", side: "sale", draft: true });
  const revise = async (changes) => {
    await reviseDocument(book, { ...content, id, ...changes });
    return documentView(book, id);
  };
  expect(await revise({ lines: linesFor(52_00) })).toMatchObject({
    amountOff: 5_20,
    rounding: -1_80,
    total: 45_00,
  });
  expect(await refusalOf(revise({ bill: { off: 100_01 } }))).toBe("offAboveLines");
  expect(await revise({ bill: undefined })).toMatchObject({
    bill: null,
    amountOff: 0,
    rounding: 0,
    total: 100_00,
  });
  await revise({ bill: { total: 99_99 } });
  expect((await issueDocument(book, id)).total).toBe(99_99);
});
