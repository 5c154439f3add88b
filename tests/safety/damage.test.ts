import { spawnSync } from "node:child_process";
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { BOOK_FILE } from "@/database/fileName";
import { openDatabase } from "@/database/open";
import { checkBooks } from "@/ledger/audit/checkBooks";
import { kindOfTable } from "@/ledger/backup/loss";
import { Shelf } from "@/ledger/backup/shelf";
import { recordSale } from "@/ledger/documents/sale";
import { quietJob } from "../../tools/backup/files";
import { Dice } from "../../tools/ledger/dice";
import { nodeDriver } from "../../tools/sqlite/nodeDriver";
import { nodeFiles } from "../../tools/sqlite/nodeFiles";
import { playMoves } from "../simulation/play";
import { contentsOf, memoryFile, restored, rowsOf, scratchFolder } from "../support/backups";
import { linesFor } from "../support/book";

/** For each of the four kinds of seeded damage. */
const RUNS = Number(process.env.DAMAGES ?? 25);
const TIME_LIMIT = 60_000 + RUNS * 5000;
const today = "2026-03-16";
const quiet = () => undefined;

/** A sound file, what it holds, and which pages belong to what. */
async function specimenOf(path) {
  const driver = nodeDriver(path);
  const pages = await driver.all(
    `SELECT pageno AS number, pagetype AS kind, ncell AS rows, dbstat.name, coalesce(type, 'schema') AS type
     FROM dbstat LEFT JOIN sqlite_schema s ON s.name = dbstat.name`,
  );
  const [{ page_size: pageBytes }] = await driver.all("PRAGMA page_size");
  await driver.close();
  const bytes = readFileSync(path);
  const database = await openDatabase(nodeDriver(path));
  const contents = await contentsOf(database);
  await database.close();
  const zeroed = (...lost) =>
    lost.reduce(
      (file, { number }) => file.fill(0, (number - 1) * pageBytes, number * pageBytes),
      Buffer.from(bytes),
    );
  return { bytes, pages, contents, zeroed };
}

/** Starts the app on the file. A test of damage has no need of a durable disk. */
async function phoneWith(bytes) {
  const folder = scratchFolder();
  writeFileSync(join(folder, BOOK_FILE), bytes);
  const real = nodeFiles(folder);
  async function open(name) {
    const driver = await real.open(name);
    return {
      ...driver,
      script: (text) => driver.script(text.replace(/synchronous = \w+/, "synchronous = OFF")),
    };
  }
  const shelf = new Shelf({ ...real, open });
  return { shelf, folder, today, database: await shelf.open().catch(() => undefined) };
}

/** Backs the file up as the app would, and restores that. */
async function moved(bytes) {
  const { shelf } = await phoneWith(bytes);
  const file = memoryFile();
  const written = await shelf.backUp(today, file, quietJob).finally(() => shelf.close());
  const book = { database: await restored(file.text), today };
  const contents = await contentsOf(book.database);
  return { ...written, book, contents };
}

const flipped = (bytes, at, bit) => bytes.with(at, bytes[at] ^ (1 << bit));
const historyIn = (contents) => Object.entries(contents).filter(([table]) => kindOfTable(table));
const withoutNote = ({ preferences, ...rest }) => ({
  ...rest,
  preferences: preferences.filter(({ name }) => name !== "loss"),
});

let folder, shop;
beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), "ledger-damage-"));
  const { database } = await playMoves(await openDatabase(nodeDriver()), 5, 700);
  await database.read((sql) => sql.run("VACUUM INTO ?", [join(folder, "shop.db")]));
  shop = await specimenOf(join(folder, "shop.db"));
});
afterAll(() => rmSync(folder, { recursive: true }));

const leafOf = (table, which = 1) =>
  shop.pages.filter(({ name, kind }) => name === table && kind === "leaf").at(which);

describe("seeded damage: the backup is made and restores", { timeout: TIME_LIMIT }, () => {
  test("whole, when pages of indexes are lost", async () => {
    const dice = new Dice(1);
    const pages = shop.pages.filter(({ type }) => type === "index");
    for (let run = 0; run < RUNS; run++) {
      const lost = Array.from({ length: dice.between(1, 3) }, () => dice.pick(pages));
      const { contents, loss, faults } = await moved(shop.zeroed(...lost));
      expect({ contents, loss, faults }, JSON.stringify(lost)).toEqual({
        contents: shop.contents,
        loss: null,
        faults: [],
      });
    }
  });

  test("with every row that was on another page, and says what is missing, when a table's page is lost", async () => {
    const dice = new Dice(2);
    const pages = shop.pages.filter(({ type }) => type !== "index");
    for (let run = 0; run < RUNS; run++) {
      const page = dice.pick(pages);
      const { contents, loss } = await moved(shop.zeroed(page));
      const label = JSON.stringify(page);
      const kind = page.type === "table" && kindOfTable(page.name);
      if (!kind || !loss)
        expect([historyIn(contents), loss], label).toEqual([historyIn(shop.contents), null]);
      else if (page.kind !== "overflow") expect(loss.missing, label).toEqual([kind]);
      for (const table of [
        "contacts",
        "products",
        "documents",
        "document_lines",
        "payments",
        "entries",
        "stock_movements",
      ]) {
        const atMostLost = table === page.name ? page.rows : 0;
        expect(contents[table].length, `${table} of ${label}`).toBeGreaterThanOrEqual(
          shop.contents[table].length - atMostLost,
        );
      }
    }
  });

  test("when a bit is flipped", async () => {
    const dice = new Dice(3);
    for (let run = 0; run < RUNS; run++) {
      const [at, bit] = [dice.between(0, shop.bytes.length - 1), dice.between(0, 7)];
      const { book } = await moved(flipped(shop.bytes, at, bit)).catch((error) =>
        expect.fail(`${at}, ${bit}: ${error.stack}`),
      );
      expect((await checkBooks(book, quiet)).verdict, `${at}, ${bit}`).toMatch(/^(sound|unrepairable)$/);
    }
  });

  test("when a stretch is overwritten, cut off, or strewn with flips", async () => {
    const dice = new Dice(4);
    const anywhere = () => dice.between(0, shop.bytes.length - 1);
    const harms = [
      (bytes, at = anywhere()) =>
        bytes.fill(dice.between(0, 255), at, Math.min(bytes.length, at + dice.between(1, 8000))),
      (bytes) => bytes.subarray(0, dice.between(bytes.length >> 1, bytes.length)),
      (bytes) =>
        Array.from({ length: 30 }).reduce((file) => flipped(file, anywhere(), dice.between(0, 7)), bytes),
    ];
    for (let run = 0; run < RUNS; run++) {
      const { book } = await moved(dice.pick(harms)(Buffer.from(shop.bytes))).catch((error) =>
        expect.fail(`run ${run}: ${error.stack}`),
      );
      expect((await checkBooks(book, quiet)).verdict, `run ${run}`).not.toBe("damaged");
    }
  });
});

test("a due date with a flipped bit is put right, and its document is named", async () => {
  const { id, number, issue_date, due_date } = shop.contents.documents.findLast(
    (document) => document.number && document.due_date > document.issue_date,
  );
  const at = shop.bytes.indexOf(
    issue_date + due_date,
    shop.bytes.indexOf(`${number}`, (leafOf("documents", 0).number - 1) * 1024),
  );
  const { contents, loss } = await moved(flipped(shop.bytes, at + 19, 6));
  expect(loss).toEqual({ missing: [], records: [{ of: "documents", id, name: number, date: issue_date }] });
  expect(withoutNote(contents)).toEqual(shop.contents);
});

test("the first page, and one that leads to a table's others, cost nothing", async () => {
  const root = shop.pages.find(({ name, kind }) => name === "documents" && kind === "internal");
  const { contents, loss } = await moved(shop.zeroed({ number: 1 }, root));
  expect({ contents, loss }).toEqual({ contents: shop.contents, loss: null });
});

test.each(["payments", "document_lines"])(
  "a flipped bit in the name or place of %s costs nothing",
  async (table) => {
    const name = shop.bytes.indexOf(`table${table}${table}`) + "table".length;
    const rootPage = name + 2 * table.length;
    for (const [at, bit] of [[name, 1], ...[0, 1, 2, 3, 4, 5, 6].map((each) => [rootPage, each])]) {
      const { contents } = await moved(flipped(shop.bytes, at, bit));
      expect(contents[table], `bit ${bit}`).toEqual(shop.contents[table]);
    }
  },
);

test.each(["contacts", "documents", "payments"])(
  "lost %s are rebuilt, and everyone owes what they owed",
  async (table) => {
    const { contents, loss } = await moved(shop.zeroed(leafOf(table, 0)));
    const balances = ({ contact_balances }) => contact_balances.filter(({ balance }) => balance !== 0);
    expect(balances(contents)).toEqual(balances(shop.contents));
    const papers = ({ documents }) =>
      documents.map(({ id, number, type }) => [id, number ?? null, number && type]);
    expect(papers(contents)).toEqual(papers(shop.contents));
    expect(loss.missing).toEqual([table]);
    expect(loss.records.map(({ of }) => of)).toContain(table);
  },
);

test("a repair puts sound books in use, with the sale that was only in the log, and keeps the damaged file", async () => {
  const phone = await phoneWith(shop.zeroed(leafOf("document_lines")));
  const [{ id: accountId }] = await rowsOf(
    phone,
    "SELECT id FROM accounts WHERE currency = (SELECT base_currency FROM business) AND NOT archived",
  );
  const sell = async () =>
    (await recordSale({ ...phone, countOrder: "afterAll" }, { lines: linesFor(500), accountId })).number;
  const number = await sell();
  expect((await checkBooks(phone, quiet)).verdict).toBe("damaged");

  const staged = await phone.shelf.stageSalvage(quiet);
  expect(staged.loss.missing).toEqual(["lines"]);
  expect(staged.faults.map(({ of }) => of)).toContain("documents");
  phone.database = await phone.shelf.restoreStaged(today);
  expect(await rowsOf(phone, `SELECT total FROM documents WHERE number = '${number}'`)).toHaveLength(1);
  expect(await sell()).not.toBe(number);
  expect([(await checkBooks(phone, quiet)).verdict, phone.shelf.replaced]).toEqual([
    "unrepairable",
    { on: today },
  ]);
  await phone.shelf.close();
});

test("the replay tool backs a damaged database up, leaves it as it is, and says what is missing", async () => {
  const [damaged, backup] = ["damaged.db", "backup.json"].map((name) => join(scratchFolder(), name));
  const bytes = shop.zeroed({ number: 1 }, leafOf("payments"));
  writeFileSync(damaged, bytes);
  const tool = ["--import", "tsx", "tools/replay/main.ts", "--from", damaged, "--backup", backup];
  const { status, stderr } = spawnSync(process.execPath, tool, { encoding: "utf8" });
  expect([status, JSON.parse(stderr).missing]).toEqual([0, ["payments"]]);
  expect((await contentsOf(await restored(readFileSync(backup)))).documents).toEqual(shop.contents.documents);
  expect(readFileSync(damaged).equals(bytes)).toBe(true);
});

test("a file that holds nothing of the books gives no backup", async () => {
  await expect(moved(Buffer.from("damaged".repeat(999)))).rejects.toThrow("malformed");
});

describe.each([1, 2])("books of format %i", (version) => {
  let old;
  beforeAll(async () => {
    const path = join(folder, `${version}.db`);
    copyFileSync(`tests/formats/version-${version}.db`, path);
    old = await specimenOf(path);
  });

  test(
    "open whole after the update, though a page of an index is lost",
    async () => {
      const dice = new Dice(version);
      for (let run = 0; run < Math.ceil(RUNS / 10); run++) {
        const page = dice.pick(old.pages.filter(({ type }) => type === "index"));
        const { shelf, database } = await phoneWith(old.zeroed(page));
        expect(await contentsOf(database), page.name).toEqual(old.contents);
        await shelf.close();
      }
    },
    TIME_LIMIT,
  );

  test("stay shut when rows are lost, until the owner accepts that", async () => {
    const page = old.pages.find(({ name, kind }) => name === "documents" && kind === "leaf");
    const { shelf, database } = await phoneWith(old.zeroed(page));
    expect(database).toBeUndefined();
    expect((await shelf.stageSalvage(quiet)).loss.missing).toEqual(["documents"]);
    expect((await checkBooks({ database: await shelf.restoreStaged(today), today }, quiet)).verdict).not.toBe(
      "damaged",
    );
    await shelf.close();
  });
});
