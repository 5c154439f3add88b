import { beforeEach, expect, test } from "vitest";
import { loadBackup } from "@/ledger/backup/load";
import { productDetail } from "@/ledger/products/detail";
import { updateProduct } from "@/ledger/products/operations";
import { earnings } from "@/ledger/reports/earnings";
import { profitByProduct } from "@/ledger/reports/profit";
import { enterStock } from "@/ledger/stock/receive";
import { backupAt, quietJob } from "../../tools/backup/files";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";

// Release 1.1 wrote this backup, by replaying version-2.costs.jsonl.
const BACKUP = "tests/formats/version-2.costs.backup.json";
const [RICE, OIL, JAM, TEA] = [1, 2, 3, 4];
const JANUARY = { from: "2026-01-01", to: "2026-01-31" };
const FEBRUARY = { from: "2026-02-01", to: "2026-02-28" };

let book;
beforeEach(async () => {
  book = { database: await loadBackup(nodeDriver(), backupAt(BACKUP), quietJob), today: "2026-02-10" };
});

const costsIn = async (period) =>
  Object.fromEntries((await profitByProduct(book, period)).rows.map(({ name, cost }) => [name, cost]));

test("old sales cost the moving average of their day, or else the purchase price at migration", async () => {
  // Five of the first ten teas went back, so one costs (5 × 30 + 10 × 50) / 15. Oil cost 4 when it was sold.
  expect(await costsIn(JANUARY)).toEqual({ Rice: 1000_00, Tea: 130_00, Oil: 60_00, Jam: null });
  expect(await costsIn(FEBRUARY)).toEqual({ Tea: -43_33 });
  expect(await earnings(book, FEBRUARY)).toMatchObject([{ sales: -80_00, stockLost: 43_33, profit: -80_00 }]);
});

test("an old line keeps that price, and a first price mends one that had none", async () => {
  await updateProduct(book, { id: OIL, purchasePrice: "700" });
  await updateProduct(book, { id: JAM, purchasePrice: "200" });
  expect(await costsIn(JANUARY)).toMatchObject({ Oil: 60_00, Jam: 10_00 });
});

test("an old count takes up a late entry, whether it found a difference or not", async () => {
  const lines = [RICE, TEA].map((productId) => ({ productId, qty: 2000 }));
  await enterStock(book, { date: "2026-01-20", lines });
  expect((await productDetail(book, RICE)).stock).toBe(300_000);
  expect((await productDetail(book, TEA)).stock).toBe(12_000);
});
