import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { openDatabase } from "@/database/open";
import { addAccount } from "@/ledger/accounts/operations";
import { auditBooks } from "@/ledger/audit/audit";
import { RUNNING_TOTALS } from "@/ledger/audit/runningTotals";
import { loadBackup } from "@/ledger/backup/load";
import { recordSale } from "@/ledger/documents/sale";
import { backupAt, quietJob } from "../../tools/backup/files";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";
import { rowsOf } from "../support/backups";
import { linesFor } from "../support/book";
import { todayOf } from "./changes";

const folder = mkdtempSync(join(tmpdir(), "ledger-formats-"));
afterAll(() => rmSync(folder, { recursive: true }));

let copies = 0;
function copyOf(version) {
  const path = join(folder, `${++copies}.db`);
  copyFileSync(`tests/formats/version-${version}.db`, path);
  return nodeDriver(path);
}

/** These describe the device, so a restore sets them afresh. */
const DEVICE_COLUMNS = ["is_pro", "unsaved_since", "unfiled_since", "last_backup_on"];

/** A migration makes the running totals again, and in those a missing row equals a row of zeros. */
function withoutZeros(table, rows) {
  const total = Object.values(RUNNING_TOTALS).find((each) => each.table === table);
  return total ? rows.filter((row) => total.values.some((column) => row[column] !== 0)) : rows;
}

const RELEASED = readdirSync("tests/formats")
  .flatMap((file) => /^version-(\d+)\.db$/.exec(file)?.[1] ?? [])
  .map(Number);

describe.each(RELEASED)("format version %i", (version) => {
  const backup = `tests/formats/version-${version}.backup.json`;
  const { tables, exportDate } = JSON.parse(readFileSync(backup, "utf8"));

  test.each([
    ["database", () => openDatabase(copyOf(version))],
    ["backup", () => loadBackup(nodeDriver(), backupAt(backup), quietJob)],
  ])("its %s opens with every row, passes the audit and takes a sale", async (_, open) => {
    const book = { database: await open(), today: exportDate };
    for (const [table, { columns, rows }] of Object.entries(tables)) {
      const own = (row) =>
        columns.map((name, at) => [name, row[at]]).filter(([name]) => !DEVICE_COLUMNS.includes(name));
      expect(rows.length, table).toBeGreaterThan(0);
      const due = todayOf(
        version,
        table,
        rows.map((row) => Object.fromEntries(own(row))),
      );
      if (!due) continue;
      const stored = withoutZeros(table, await rowsOf(book, `SELECT * FROM ${due.from}`));
      const wanted = withoutZeros(table, due.rows).map((row) => expect.objectContaining(row));
      expect(stored, table).toHaveLength(wanted.length);
      expect(stored, table).toEqual(expect.arrayContaining(wanted));
    }
    const accountId = await addAccount(book, { name: "New till", kind: "cash" });
    expect((await recordSale(book, { accountId, lines: linesFor(500) })).total).toBe(500);
    expect(await auditBooks(book)).toEqual([]);
    await book.database.close();
  });

  test("its migration has not changed since it was released", async () => {
    const schemaOf = async (driver) => {
      const database = await openDatabase(driver, { version });
      const schema = await database.read((sql) =>
        sql.all("SELECT name, sql FROM sqlite_schema ORDER BY name"),
      );
      await database.close();
      return schema;
    };
    expect(await schemaOf(nodeDriver())).toEqual(await schemaOf(copyOf(version)));
  });
});
