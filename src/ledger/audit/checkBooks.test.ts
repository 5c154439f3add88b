import fc from "fast-check";
import { expect, test } from "vitest";
import { busyBook } from "../../../tests/support/backups";
import { CASH, newBook } from "../../../tests/support/book";
import { recordSale } from "../documents/sale";
import { auditBooks, repairTotals } from "./audit";
import { checkBooks } from "./checkBooks";
import { RUNNING_TOTALS } from "./runningTotals";

const change = (book, statements) => book.database.write((sql) => sql.script(statements));
const verdictOf = async (book) => (await checkBooks(book, () => undefined)).verdict;

/** For the totals that are not a table of sums. */
const TAMPERING = {
  averageCosts: "UPDATE product_averages SET average = '1' || average",
  lineCosts: "UPDATE document_lines SET cost = cost + 1 WHERE cost NOTNULL",
  convertedDocuments: "UPDATE documents SET converted = 0",
  openAmounts: "UPDATE entries SET open = 0",
};

test("each running total that is wrong is found and repaired", async () => {
  const book = await busyBook(1, 500);
  expect(await verdictOf(book)).toBe("sound");
  for (const [check, { table, values }] of Object.entries(RUNNING_TOTALS)) {
    await change(book, TAMPERING[check] ?? `UPDATE ${table} SET ${values[0]} = ${values[0]} + 1`);
    expect((await auditBooks(book)).map((finding) => finding.check)).toContain(check);
    expect(await verdictOf(book), check).toBe("repairable");
    await repairTotals(book);
    expect(await verdictOf(book), check).toBe("sound");
  }
});

test("a fault in history is reported under its subject, and no repair hides it", async () => {
  const book = await newBook();
  await recordSale(book, { accountId: CASH, lines: [{ description: "Tea", qty: 1000, unitPrice: "99" }] });
  await change(book, "UPDATE document_lines SET unit_price = 98");
  await repairTotals(book);
  expect(await checkBooks(book, () => undefined)).toEqual({
    verdict: "unrepairable",
    faults: { documents: 1, debts: 0, accounts: 0, stock: 0 },
    records: [{ of: "documents", id: 1, name: "INV-2026-0001", date: "2026-01-15" }],
  });
});

test.each([false, true])(
  "the audit agrees with every line's rounding (prices include VAT: %s)",
  async (pricesIncludeVat) => {
    const book = await newBook("2026-01-15", { pricesIncludeVat });
    const percent = fc.oneof(fc.nat(100_000), fc.constantFrom(0, 50_000, 100_000));
    const line = fc.record({
      description: fc.constant("Item"),
      qty: fc.oneof(fc.integer({ min: 1, max: 20_000 }), fc.constant(500)),
      unitPrice: fc.oneof(fc.nat(999), fc.integer({ min: 1e11, max: 2e12 })).map(String),
      vatRate: percent,
      discount: percent,
    });
    for (const each of fc.sample(line, { seed: 1, numRuns: 400 }))
      await recordSale(book, { accountId: CASH, lines: [each] });
    expect(await auditBooks(book)).toEqual([]);

    await change(book, "UPDATE document_lines SET net = net + 2");
    expect(await auditBooks(book)).toContainEqual(
      expect.objectContaining({ check: "lineAmounts", count: 400, repairable: false }),
    );
  },
);
