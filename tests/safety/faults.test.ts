import { join } from "node:path";
import { expect, test } from "vitest";
import { isDiskFull } from "@/database/faults";
import { openDatabase } from "@/database/open";
import { accountFlow } from "@/ledger/accounts/period";
import { auditBooks } from "@/ledger/audit/audit";
import { allAccounts } from "@/ledger/accounts/queries";
import { businessDetails } from "@/ledger/business/queries";
import { contactHistory } from "@/ledger/debts/history";
import { statementOf } from "@/ledger/debts/statement";
import { findDocuments } from "@/ledger/documents/list";
import { cancelDocument } from "@/ledger/documents/cancel";
import { recordSale } from "@/ledger/documents/sale";
import { recordPayment } from "@/ledger/payments/operations";
import { monthsOf } from "@/ledger/reports/monthly";
import { todayFigures } from "@/ledger/today/queries";
import { namedPeriod } from "@/shared/form/periods";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";
import { contentsOf, rowsOf, scratchFolder } from "../support/backups";
import { CASH, linesFor } from "../support/book";
import { fillSmallShop } from "../support/shops";

async function shopOn(today, path) {
  const book = { database: await openDatabase(nodeDriver(path)), today };
  await fillSmallShop(book);
  return book;
}

test("a full disk fails the sale whole, and the same sale saves once there is room", async () => {
  const book = await shopOn("2026-03-16", join(scratchFolder(), "book.db"));
  const sale = { contactId: 1, lines: Array(40).fill({ productId: 1, qty: 1000 }), accountId: CASH };
  // SQLite raises a limit that is too low to the file's present size.
  await rowsOf(book, "PRAGMA max_page_count = 1");
  let before, failure;
  for (let count = 0; !failure; count++) {
    before = await contentsOf(book.database);
    await recordSale(book, sale, `sale ${count}`).catch(
      (error) => (failure = { error, token: `sale ${count}` }),
    );
  }
  expect(isDiskFull(failure.error)).toBe(true);
  expect(await contentsOf(book.database)).toEqual(before);

  await rowsOf(book, "PRAGMA max_page_count = 100000");
  await recordSale(book, sale, failure.token);
  expect(await rowsOf(book, "SELECT id FROM documents")).toHaveLength(before.documents.length + 1);
  expect(await auditBooks(book)).toEqual([]);
});

test.each([
  ["a day, as by a change of time zone", "2025-12-31"],
  ["years", "2001-01-01"],
])("a clock set back %s reuses no number, hides no entry and blocks no sale", async (_, earlier) => {
  const now = await shopOn("2026-01-01");
  const back = { ...now, today: earlier };
  const onCredit = { contactId: 1, lines: linesFor(10_00) };
  const first = await recordSale(now, onCredit);
  await recordSale(now, { lines: linesFor(7_00), accountId: CASH });

  const second = await recordSale(back, onCredit);
  await recordPayment(back, { direction: "in", accountId: CASH, contactId: 1, amount: 5_00 });
  expect((await todayFigures(back)).receivables).toMatchObject([{ open: 165_00 }]);
  expect(await allAccounts(back)).toMatchObject([{ balance: 62_00 }]);
  expect((await findDocuments(back, {})).rows).toHaveLength(5);
  expect((await contactHistory(back, { contactId: 1, side: "sale" })).rows).toHaveLength(5);
  const period = { from: earlier, to: (await businessDetails(back)).lastRecordOn };
  expect(period.to).toBe(now.today);
  expect(await statementOf(back, { contactId: 1, side: "sale", period })).toMatchObject({
    closing: 165_00,
    agedOn: earlier,
  });
  expect((await accountFlow(back, { accountId: CASH, ...period })).closing).toBe(62_00);
  await cancelDocument(back, { id: first.id });

  const third = await recordSale(now, onCredit);
  expect(new Set([first, second, third].map(({ number }) => number)).size).toBe(3);
  expect(third.number).toBe("INV-2026-0003");
  expect(await auditBooks(now)).toEqual([]);
});

test("a clock that ran ahead does not hold back the call for a backup", async () => {
  const book = { ...(await shopOn("2031-01-01")), today: "2026-03-16" };
  await recordSale(book, { lines: linesFor(7_00), accountId: CASH });
  expect((await businessDetails(book)).unsavedSince).toBe("2026-03-16");
});

test("the monthly report reaches the months that a clock set back has left ahead", () => {
  const period = namedPeriod("last12Months", "2025-12-31", 1, "2026-01-01");
  expect(monthsOf(period).slice(-2)).toEqual(["2025-12", "2026-01"]);
});
