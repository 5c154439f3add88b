import { copyFileSync, existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { isDiskFull } from "@/database/faults";
import { openDatabase } from "@/database/open";
import { auditBooks } from "@/ledger/audit/audit";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";
import { rowsOf, scratchFolder } from "../support/backups";

function copyOf(source) {
  const path = join(scratchFolder(), "book.db");
  for (const end of ["", "-wal", "-journal"])
    if (existsSync(source + end)) copyFileSync(source + end, path + end);
  return path;
}

/** A file's format, schema and rows, read without migrating it. */
async function everythingIn(path) {
  const driver = nodeDriver(path);
  const schema = await driver.all("SELECT type, name, sql FROM sqlite_schema ORDER BY name");
  const contents = [await driver.all("PRAGMA user_version"), schema];
  for (const { type, name } of schema)
    if (type === "table") contents.push(await driver.all(`SELECT * FROM ${name}`));
  await driver.close();
  return JSON.stringify(contents);
}

async function withBook(driver, look, opening) {
  const database = await openDatabase(driver, opening);
  return Promise.resolve(look({ database, today: "2026-06-01" })).finally(database.close);
}

describe.each([1, 2])("a book of format %i", (version) => {
  const fixture = `tests/formats/version-${version}.db`;

  test("ends with the schema of a new one, and with its checks on again", async () => {
    // SQLite quotes the name of a table that it has renamed.
    const schemaOf = async (book) => [
      await rowsOf(
        book,
        `SELECT type, name, replace(sql, '"' || name || '"', name) AS sql FROM sqlite_schema ORDER BY name`,
      ),
      await rowsOf(book, "SELECT * FROM pragma_foreign_keys, pragma_ignore_check_constraints"),
    ];
    const migrated = await withBook(nodeDriver(copyOf(fixture)), schemaOf);
    expect(migrated).toEqual(await withBook(nodeDriver(), schemaOf));
    expect(migrated[1]).toEqual([{ foreign_keys: 1, ignore_check_constraints: 0 }]);
  });

  test("goes back to its write-ahead log", async () => {
    const mode = await withBook(nodeDriver(copyOf(fixture)), (book) => rowsOf(book, "PRAGMA journal_mode"));
    expect(mode).toEqual([{ journal_mode: "wal" }]);
  });

  test("never gives a deleted record's id again, even from a table that was emptied", async () => {
    const driver = nodeDriver(copyOf(fixture));
    await driver.script("UPDATE sqlite_sequence SET seq = seq + 100; DELETE FROM reminders");
    const counters = "SELECT name, seq FROM sqlite_sequence ORDER BY name";
    const before = await driver.all(counters);
    expect(before.map(({ name }) => name)).toEqual(["accounts", "contacts", "products", "reminders"]);
    expect(await withBook(driver, (book) => rowsOf(book, counters))).toEqual(before);
  });

  test("shows progress that only rises, also where its tables are copied in pieces", async () => {
    const driver = nodeDriver(copyOf(fixture));
    await driver.script(`
      INSERT INTO stock_movements (product_id, warehouse_id, qty, reason, date, document_id)
      WITH RECURSIVE copies (n) AS (VALUES (1) UNION ALL SELECT n + 1 FROM copies WHERE n < 21000)
      SELECT product_id, warehouse_id, qty, reason, date, document_id
      FROM copies, (SELECT * FROM stock_movements WHERE reason = 'sale' LIMIT 1)`);
    const counting = "SELECT count(*) AS movements FROM stock_movements";
    const before = await driver.all(counting);
    const shares = [];
    const report = (share) => shares.push(share);
    expect(await withBook(driver, (book) => rowsOf(book, counting), { report })).toEqual(before);
    expect(new Set(shares).size).toBeGreaterThan(50);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect([shares[0], shares.at(-1) > 0.9, shares.at(-1) <= 1]).toEqual([0, true, true]);
  });

  test("stays as it was when the disk fills at any point, and opens once there is room", async () => {
    const path = copyOf(fixture);
    const before = await everythingIn(path);
    let failures = 0;
    for (let room = 0; ; room += 8) {
      const driver = nodeDriver(path);
      const [{ page_count: pages }] = await driver.all("PRAGMA page_count");
      await driver.script(`PRAGMA max_page_count = ${pages + room}`);
      const outcome = await withBook(driver, auditBooks).catch((error) => error);
      if (!(outcome instanceof Error)) {
        expect(outcome).toEqual([]);
        break;
      }
      expect(isDiskFull(outcome), String(outcome)).toBe(true);
      expect((await everythingIn(path)) === before).toBe(true);
      failures++;
    }
    expect(failures).toBeGreaterThan(1);
  });

  test("stays as it was when a table's copy lacks rows", async () => {
    const path = copyOf(fixture);
    const before = await everythingIn(path);
    const driver = nodeDriver(path);
    const run = (text, params) => driver.run(text, params?.last ? { ...params, last: null } : params);
    await expect(openDatabase({ ...driver, run })).rejects.toThrow("does not have all of its rows");
    expect((await everythingIn(path)) === before).toBe(true);
  });

  test("is on the disk as it was at every step, so a kill loses nothing", async () => {
    const path = copyOf(fixture);
    const before = await everythingIn(path);
    const driver = nodeDriver(path);
    // With a small cache, SQLite writes to the disk long before it commits, as it does for a large book.
    const spilling = { ...driver, script: (text) => driver.script(`${text}; PRAGMA cache_size = 5`) };
    const left = [];
    await withBook(spilling, () => undefined, { report: () => left.push(copyOf(path)) });
    expect(readFileSync(`${left.at(-1)}-journal`).length).toBeGreaterThan(100_000);
    for (const copy of left) expect((await everythingIn(copy)) === before).toBe(true);
  });

  test("opens with a fault that it already had, which the audit then names", async () => {
    const driver = nodeDriver(copyOf(fixture));
    await driver.script("PRAGMA foreign_keys = OFF; DELETE FROM warehouses WHERE id = 1");
    expect(await withBook(driver, auditBooks)).toMatchObject([{ check: "references" }]);
  });
});

test("only the runner imports a migration", () => {
  const importers = readdirSync("src", { recursive: true, encoding: "utf8" })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && !file.startsWith("database/migrations/"))
    .flatMap((file) =>
      [...readFileSync(join("src", file), "utf8").matchAll(/"([.@][^"]*\/migrations\b[^"]*)"/g)].map(
        ([, imported]) => [file, imported],
      ),
    );
  expect(importers).toEqual([["database/migrate.ts", "./migrations"]]);
});
