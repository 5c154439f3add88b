import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { openDatabase } from "@/database/open";
import { SCHEMA_VERSION } from "@/database/version";
import { addAccount } from "@/ledger/accounts/operations";
import { auditBooks } from "@/ledger/audit/audit";
import { loadBackup } from "@/ledger/backup/load";
import { recordSale } from "@/ledger/documents/sale";
import { backupAt, quietJob } from "../../tools/backup/files";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";
import { linesFor } from "../support/book";

const folder = mkdtempSync(join(tmpdir(), "ledger-formats-"));
afterAll(() => rmSync(folder, { recursive: true }));

let copies = 0;
function copyOf(version) {
  const path = join(folder, `${++copies}.db`);
  copyFileSync(`tests/formats/version-${version}.db`, path);
  return nodeDriver(path);
}

/** These describe the device, so a restore sets them afresh. */
const DEVICE_COLUMNS = ["is_pro", "unsaved_since", "last_backup_on"];

describe.each(Array.from({ length: SCHEMA_VERSION }, (_, at) => at + 1))("format version %i", (version) => {
  const backup = `tests/formats/version-${version}.backup.json`;
  const { tables, exportDate } = JSON.parse(readFileSync(backup, "utf8"));

  test.each([
    ["database", () => openDatabase(copyOf(version))],
    ["backup", () => loadBackup(nodeDriver(), backupAt(backup), quietJob)],
  ])("its %s opens with every row, passes the audit and takes a sale", async (_, open) => {
    const book = { database: await open(), today: exportDate };
    for (const [table, { columns, rows }] of Object.entries(tables)) {
      const kept = (row) => JSON.stringify(row.filter((_, at) => !DEVICE_COLUMNS.includes(columns[at])));
      const stored = await book.database.read((sql) =>
        sql.all(`SELECT ${columns.map((name) => `"${name}"`)} FROM ${table}`),
      );
      expect(rows.length, table).toBeGreaterThan(0);
      expect(stored.map((row) => kept(Object.values(row))).sort(), table).toEqual(rows.map(kept).sort());
    }
    const accountId = await addAccount(book, { name: "New till", kind: "cash" });
    expect((await recordSale(book, { accountId, lines: linesFor(500) })).total).toBe(500);
    expect(await auditBooks(book)).toEqual([]);
    await book.database.close();
  });

  test("its migration has not changed since it was released", async () => {
    const schemaOf = async (driver) => {
      const database = await openDatabase(driver, version);
      const schema = await database.read((sql) =>
        sql.all("SELECT name, sql FROM sqlite_schema ORDER BY name"),
      );
      await database.close();
      return schema;
    };
    expect(await schemaOf(nodeDriver())).toEqual(await schemaOf(copyOf(version)));
  });
});
