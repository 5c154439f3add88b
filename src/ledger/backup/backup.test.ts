import { createHash } from "node:crypto";
import { describe, expect, test, vi } from "vitest";
import { backupOf, busyBook, contentsOf, memoryFile, restored, rowsOf } from "../../../tests/support/backups";
import { CASH, linesFor, newBook } from "../../../tests/support/book";
import { quietJob } from "../../../tools/backup/files";
import { nodeDriver } from "../../../tools/sqlite/nodeDriver";
import { auditBooks } from "../audit/audit";
import { notePreference } from "../business/preferences";
import { businessDetails } from "../business/queries";
import { addContact, deleteContact } from "../contacts/operations";
import { recordSale } from "../documents/sale";
import { keepWork, keptWork } from "../work/unfinished";
import { loadBackup } from "./load";
import { markBackedUp, writeBackup } from "./write";

const sell = (book) => recordSale(book, { lines: linesFor(500), accountId: CASH });
const change = (book, statements) => book.database.write((sql) => sql.script(statements));

describe("a backup", () => {
  test.each([1, 2, 3])(
    "of random books restores to the same rows, indexes and triggers (seed %i)",
    async (seed) => {
      const book = await busyBook(seed);
      const database = await restored((await backupOf(book)).text);
      expect(await contentsOf(database)).toEqual(await contentsOf(book.database));
      const schema = "SELECT name, sql FROM sqlite_schema ORDER BY name";
      expect(await rowsOf({ database }, schema)).toEqual(await rowsOf(book, schema));
      expect(await rowsOf({ database }, "PRAGMA foreign_keys")).toEqual([{ foreign_keys: 1 }]);
    },
  );

  test("is one JSON document with every table but the device's own, even one added later", async () => {
    const book = await newBook();
    await change(
      book,
      "CREATE TABLE later (id INTEGER PRIMARY KEY, note TEXT); INSERT INTO later VALUES (7, 'x')",
    );
    const { tables, ...rest } = JSON.parse((await backupOf(book)).text);

    expect(rest).toMatchObject({ schemaVersion: 3, exportDate: "2026-01-15" });
    expect(tables.later).toEqual({ columns: ["id", "note"], rows: [[7, "x"]] });
    const all = await rowsOf(book, "SELECT name FROM sqlite_schema WHERE type = 'table'");
    expect(all.map(({ name }) => name).filter((name) => !(name in tables))).toEqual([
      "device_notes",
      "saved_forms",
    ]);
  });

  test("has the checksum that the docs describe", async () => {
    const { text } = await backupOf(await newBook());
    const lines = text.trimEnd().split("\n").slice(0, -1);
    expect(JSON.parse(text).checksum).toBe(
      createHash("sha256")
        .update(`\n${lines.join("\n")}`)
        .digest("hex"),
    );
  });

  test("keeps any text, across pages and blocks", async () => {
    const book = await newBook();
    const note = 'O\'Neil & "Sons"\r\n]},\n[\\ \u2028 😀 молоко ไทย \u0000 \ufeff'.repeat(4);
    await book.database.write((sql) =>
      sql.run(
        `WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 4000)
         INSERT INTO contacts (type, name, currency, payment_term_days, created_on, search, note)
         SELECT 'customer', i, 'EUR', 0, '2026-01-15', i, ? FROM n`,
        [note],
      ),
    );
    const file = await backupOf(book);
    expect(file.size).toBeGreaterThan(2 ** 20);
    for (const lineEnd of ["\n", "\r\n", "\r"]) {
      const database = await restored(file.text.replaceAll("\n", lineEnd));
      expect(await rowsOf({ database }, "SELECT note, count(*) AS n FROM contacts GROUP BY 1")).toEqual([
        { note, n: 4000 },
      ]);
    }
  });

  test("never gives a deleted contact's id to another", async () => {
    const book = await newBook();
    await deleteContact(book, await addContact(book, { name: "Gone" }));
    const database = await restored((await backupOf(book)).text);
    expect(await addContact({ ...book, database }, { name: "New" })).toBe(2);
  });

  test("is one snapshot, and a sale made meanwhile still counts as unsaved", async () => {
    const book = await newBook();
    await sell({ ...book, today: "2026-01-02" });
    const file = memoryFile();
    const [written] = await Promise.all([writeBackup(book, file, quietJob), sell(book)]);
    await markBackedUp(book, written);
    expect(JSON.parse(file.text).tables.documents.rows).toHaveLength(1);
    expect(await businessDetails(book)).toMatchObject({
      lastBackupOn: "2026-01-15",
      unsavedSince: "2026-01-15",
    });

    await markBackedUp(book, await writeBackup(book, memoryFile(), quietJob));
    expect(await businessDetails(book)).toMatchObject({ unsavedSince: null });
  });

  test("that the disk did not keep as written is not offered", async () => {
    const file = memoryFile();
    const { write } = file;
    file.write = (text) => write(Buffer.from(text).toString().replace("Corner", "Cornet"));
    await expect(writeBackup(await newBook(), file, quietJob)).rejects.toThrow("did not read back");
  });

  test("of books with a wrong total restores with the total repaired", async () => {
    const book = await newBook();
    await sell(book);
    await change(book, "UPDATE account_totals SET change = 1");
    const database = await restored((await backupOf(book)).text);
    expect(await auditBooks({ ...book, database })).toEqual([]);
    expect(await rowsOf({ database }, "SELECT change FROM account_totals")).toEqual([{ change: 500 }]);
  });

  test("of books with a line that does not add up restores, and names that document on both phones", async () => {
    const book = await newBook();
    await sell(book);
    await sell(book);
    expect((await writeBackup(book, memoryFile(), quietJob)).faults).toEqual([]);
    await change(book, "UPDATE document_lines SET unit_price = unit_price + 1 WHERE document_id = 2");
    const named = [{ of: "documents", id: 2, name: "INV-2026-0002", date: book.today }];
    const file = memoryFile();
    expect((await writeBackup(book, file, quietJob)).faults).toEqual(named);

    const onFaults = vi.fn();
    const database = await loadBackup(nodeDriver(), file, quietJob, onFaults);
    expect(onFaults).toHaveBeenCalledWith(named);
    expect(await contentsOf(database)).toEqual(await contentsOf(book.database));
  });

  test("holds unfinished work, which counts as unsaved until then, as a note of the device does not", async () => {
    const book = await newBook();
    const snapshot = await writeBackup(book, memoryFile(), quietJob);
    await notePreference(book, { name: "tab", value: 1 });
    await markBackedUp(book, snapshot);
    expect((await businessDetails(book)).unsavedSince).toBeNull();

    await keepWork(book, { kind: "count", key: "1", token: "t", content: { 7: 12_000 } });
    expect((await businessDetails(book)).unsavedSince).toBe(book.today);
    const database = await restored((await backupOf(book)).text);
    expect((await keptWork({ ...book, database }, { kind: "count", key: "1" })).content).toEqual({
      7: 12_000,
    });
  });

  test("takes a row of several megabytes", async () => {
    const book = await newBook();
    await keepWork(book, { kind: "count", token: "t", content: "é".repeat(2e6) });
    const database = await restored((await backupOf(book)).text);
    expect((await keptWork({ ...book, database }, { kind: "count" })).content).toHaveLength(2e6);
  });

  test("restores with a damaged letter, also from a phone that swallows the quote after it", async () => {
    const book = await newBook();
    await change(book, "UPDATE business SET name = CAST(x'53686fc3' AS TEXT)");
    const swallowing = (sql) => ({
      ...sql,
      all: async (...statement) =>
        (await sql.all(...statement)).map((row) =>
          row.bytes ? { ...row, text: row.text.replace('\ufffd"', "â") } : row,
        ),
    });
    const database = { read: (work) => book.database.read((sql) => work(swallowing(sql))) };
    const { text } = await backupOf({ ...book, database });
    expect((await businessDetails({ ...book, database: await restored(text) })).name).toBe("Sho\ufffd");
  });
});
