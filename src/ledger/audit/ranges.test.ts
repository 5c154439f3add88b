import { expect, test, vi } from "vitest";
import { busyBook } from "../../../tests/support/backups";
import { audit, auditBooks, repairTotals } from "./audit";

// So that a small book has as many ranges as a large one.
vi.mock("@/database/ranges", async (original) => {
  const ranges = await original();
  return {
    ...ranges,
    byRows: (table, key) => ranges.byRows(table, key, 1),
    byMonths: (table, date) => ranges.byMonths(table, date, 1),
  };
});

const TOTALS = {
  productDays: ["product_days", "closing"],
  averageCosts: ["product_averages", "average"],
  lineCosts: ["document_lines", "cost"],
  productSales: ["product_sales", "revenue"],
  tradeDays: ["trade_days", "net"],
};

test("a book that is cut into many ranges is audited and repaired whole", async () => {
  const book = await busyBook(1, 500);
  const read = (text) => book.database.read((sql) => sql.all(text));
  const shares = [];
  expect(await book.database.read((sql) => audit(sql, (share) => shares.push(share)))).toEqual([]);
  // There are about 30 checks.
  expect(shares.length).toBeGreaterThan(60);

  for (const [check, [table, column]] of Object.entries(TOTALS)) {
    const issued = "document_id IN (SELECT id FROM documents WHERE state = 'issued')";
    const where = table === "document_lines" ? `cost NOTNULL AND ${issued}` : "true";
    const owner = check === "averageCosts" ? "DISTINCT product_id" : "*";
    const [{ count }] = await read(`SELECT count(${owner}) AS count FROM ${table} WHERE ${where}`);
    await book.database.write((sql) =>
      sql.run(`UPDATE ${table} SET ${column} = ${column} + 1 WHERE ${where}`),
    );
    expect(await auditBooks(book)).toContainEqual(expect.objectContaining({ check, count }));
    await repairTotals(book);
    expect(await auditBooks(book), check).toEqual([]);
  }
});
