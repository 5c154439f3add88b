import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { backupOf, contentsOf, memoryFile, rowsOf, scratchFolder } from "../../../tests/support/backups";
import { CASH, linesFor, newBook, refusalOf } from "../../../tests/support/book";
import { fillEmptyShop } from "../../../tests/support/shops";
import { quietJob } from "../../../tools/backup/files";
import { nodeDriver } from "../../../tools/sqlite/nodeDriver";
import { nodeFiles } from "../../../tools/sqlite/nodeFiles";
import { deviceNote, setDeviceNote } from "../business/deviceNotes";
import { setPro, updateBusiness } from "../business/operations";
import { businessDetails } from "../business/queries";
import { addContact } from "../contacts/operations";
import { recordSale } from "../documents/sale";
import { keepWork, keptWork } from "../work/unfinished";
import { newBackupKey } from "./backupKey";
import { Shelf } from "./shelf";
import { troubleOf } from "./trouble";
import { markBackedUp, writeBackup } from "./write";

const today = "2026-03-16";

/** A phone with a set-up shop. `wrap` stands between the shelf and each connection. */
async function newPhone(wrap = (driver) => driver) {
  const folder = scratchFolder();
  const real = nodeFiles(folder);
  const files = { ...real, open: async (name) => wrap(await real.open(name), name) };
  const phone = {
    today,
    path: (name) => join(folder, name),
    bookFiles: () => readdirSync(folder).filter((name) => /^book.*db$/.test(name)),
    async start() {
      await phone.shelf?.close();
      phone.shelf = new Shelf(files);
      phone.database = await phone.shelf.open();
    },
    async restore(file, job = quietJob, how = {}) {
      await phone.shelf.stage(file, job);
      phone.database = await phone.shelf.restoreStaged(today, how);
    },
    switchBack: async () => void (phone.database = await phone.shelf.switchBack(today)),
  };
  await phone.start();
  await fillEmptyShop(phone);
  return phone;
}

const sell = async (book) => (await recordSale(book, { lines: linesFor(500), accountId: CASH })).number;
const numbersIn = async (book) =>
  (await rowsOf(book, "SELECT number FROM documents"))
    .map(({ number }) => number.slice(-1))
    .sort()
    .join("");
const isPro = async (book) => (await businessDetails(book)).isPro;

describe("restoring", () => {
  test("shows both sets of books first, and changes nothing until it is confirmed", async () => {
    const phone = await newPhone();
    const other = await newBook("2026-01-15", { name: "Other" });
    await sell(other);
    expect(await phone.shelf.stage(await backupOf(other), quietJob)).toMatchObject({
      exportDate: "2026-01-15",
      incoming: { name: "Other", documents: 1, payments: 1 },
      current: { name: "Corner Shop", documents: 0 },
    });
    await phone.start();
    expect((await businessDetails(phone)).name).toBe("Corner Shop");
    expect(phone.bookFiles()).toEqual(["book.db"]);
  });

  test("reuses no number, and can be undone and redone without losing a sale", async () => {
    const phone = await newPhone();
    await sell(phone);
    const file = await backupOf(phone);
    await sell(phone);
    await phone.restore(file);
    expect(await sell(phone)).toBe("INV-2026-0003");

    await setPro(phone, true);
    await phone.start();
    expect(phone.shelf.replaced).toEqual({ on: today });
    await phone.switchBack();
    await sell(phone);
    expect([await numbersIn(phone), await isPro(phone)]).toEqual(["124", 1]);
    await phone.switchBack();
    expect(await numbersIn(phone)).toBe("13");
  });

  test("keeps each business's numbers apart, however many restores lie between", async () => {
    const phone = await newPhone();
    const own = await backupOf(phone);
    await sell(phone);
    for (let round = 0; round < 3; round++) {
      await phone.restore(await backupOf(await newBook()), quietJob, { giveUpWork: true });
      expect(await sell(phone)).toBe("INV-2026-0001");
    }
    await phone.restore(own, quietJob, { giveUpWork: true });
    expect(await sell(phone)).toBe("INV-2026-0002");
    expect(phone.bookFiles()).toHaveLength(2);
  });

  test("the wrong file and then the right one keeps the books whose sale is in no backup", async () => {
    const phone = await newPhone();
    const right = memoryFile();
    await markBackedUp(phone, await writeBackup(phone, right, quietJob));
    await sell(phone);
    const original = {
      name: "Corner Shop",
      since: today,
      documents: 1,
      payments: 1,
      lastNumber: "INV-2026-0001",
    };
    expect(await phone.shelf.stakes()).toEqual({ inUse: original, earlier: null, keeps: "inUse" });

    await phone.restore(await backupOf(await newBook(today, { name: "Wrong" })));
    expect(await phone.shelf.stakes()).toMatchObject({
      inUse: { name: "Wrong", since: null },
      earlier: original,
      keeps: "earlier",
    });
    await phone.restore(right);
    await phone.start();
    expect(await numbersIn(phone)).toBe("");
    await phone.switchBack();
    expect(await numbersIn(phone)).toBe("1");
  });

  test("deletes work that is in no backup only when told to", async () => {
    const phone = await newPhone();
    const file = await backupOf(phone);
    await sell(phone);
    await phone.restore(file);
    await sell(phone);
    await expect(phone.restore(file)).rejects.toThrow("in no backup");
    await expect(phone.shelf.startEmpty(today)).rejects.toThrow("in no backup");
    await phone.switchBack();
    expect(await numbersIn(phone)).toBe("1");

    await phone.restore(file, quietJob, { giveUpWork: true });
    await phone.switchBack();
    expect([await numbersIn(phone), phone.bookFiles().length]).toEqual(["1", 2]);
  });

  test("keeps the language that it is given, and else the backup's", async () => {
    const phone = await newPhone();
    const file = await backupOf(await newBook(today, { language: "ar" }));
    await phone.restore(file, quietJob, { language: "de" });
    expect((await businessDetails(phone)).language).toBe("de");
    await phone.restore(file);
    expect((await businessDetails(phone)).language).toBe("ar");
  });

  test("a protected backup asks for its key once, and the new phone goes on protecting with it", async () => {
    const phone = await newPhone();
    const key = newBackupKey(quietJob);
    const file = memoryFile();
    await writeBackup(await newBook(), file, quietJob, key);
    await expect(phone.restore(file)).rejects.toThrow("needsKey");
    await phone.shelf.stage(file, quietJob, key);
    expect(phone.shelf.settings.keyInUse()).toBeNull();
    await phone.shelf.restoreStaged(today);

    await phone.start();
    expect(phone.shelf.settings.keyInUse()).toBe(key);
    await phone.restore(file);
  });

  test("neither grants nor removes Pro, and keeps records past the free limit", async () => {
    const phone = await newPhone();
    const free = await backupOf(phone);
    const pro = await newBook();
    for (let n = 0; n < 16; n++) await addContact(pro, { name: `Customer ${n}` });
    await phone.restore(await backupOf(pro));
    expect(await isPro(phone)).toBe(0);
    expect(await rowsOf(phone, "SELECT id FROM contacts")).toHaveLength(16);
    expect(await refusalOf(addContact(phone, { name: "One more" }))).toBe("freeLimit");

    await setPro(phone, true);
    await phone.restore(free);
    expect(await isPro(phone)).toBe(1);
  });

  test("keeps the note of an unfinished purchase, as a change of currency does, and drops the cart", async () => {
    const phone = await newPhone();
    const keepBoth = async () => {
      await setDeviceNote(phone, { name: "purchase", value: today });
      await keepWork(phone, { kind: "cart", token: "cart", content: today });
    };
    const kept = async () => [
      await deviceNote(phone, "purchase"),
      (await keptWork(phone, { kind: "cart" }))?.content,
    ];
    await keepBoth();
    await phone.restore(await backupOf(await newBook()));
    expect(await kept()).toEqual([today, undefined]);
    await keepBoth();
    await updateBusiness(phone, { baseCurrency: "JPY" });
    expect(await kept()).toEqual([today, undefined]);
  });

  test("a refused or cancelled file leaves the books and the undo as they were", async () => {
    const phone = await newPhone();
    await sell(phone);
    const file = await backupOf(await newBook());
    await phone.restore(file);
    const before = await contentsOf(phone.database);

    await expect(phone.restore(memoryFile(file.text.replace("Corner", "Border")))).rejects.toThrow("changed");
    const report = (share) => share > 0.7 && expect.unreachable("Cancelled");
    await expect(phone.restore(file, { ...quietJob, report })).rejects.toThrow("Cancelled");
    expect(await contentsOf(phone.database)).toEqual(before);
    expect(phone.bookFiles()).toHaveLength(2);
    await phone.switchBack();
    expect(await numbersIn(phone)).toBe("1");
  });

  test.each(["before", "after"])(
    "a failure %s any one statement leaves the old books or the new",
    async (when) => {
      let failAt = Infinity;
      const failing =
        (call) =>
        async (...statement) => {
          if (statement[0] === "ROLLBACK" || --failAt !== 0) return call(...statement);
          if (when === "after") await call(...statement);
          throw new Error("disk I/O error");
        };
      const phone = await newPhone((driver) => ({
        ...driver,
        all: failing(driver.all),
        run: failing(driver.run),
        insert: failing(driver.insert),
        script: failing(driver.script),
      }));
      const file = await backupOf(await newBook("2026-01-15", { name: "Other" }));
      let failures = 0;
      for (let position = 1, reached = true; reached; position++) {
        failAt = position;
        const isRestored = await phone.restore(file).then(
          () => true,
          () => false,
        );
        reached = failAt <= 0;
        failAt = Infinity;
        await phone.shelf.discardStaged();
        await phone.start();
        if (isRestored) {
          expect((await businessDetails(phone)).name, `statement ${position}`).toBe("Other");
          await phone.switchBack();
        } else failures++;
        expect((await businessDetails(phone)).name, `statement ${position}`).toBe("Corner Shop");
      }
      expect(failures).toBeGreaterThan(50);
    },
  );

  test("on a full disk says so, and loses nothing", async () => {
    let full = false;
    const phone = await newPhone(async (driver, name) => {
      if (full && name.startsWith("book")) await driver.script("PRAGMA max_page_count = 20");
      return driver;
    });
    const file = await backupOf(phone);
    await sell(phone);
    full = true;
    expect(await phone.restore(file).catch(troubleOf)).toBe("diskFull");
    expect([await numbersIn(phone), phone.bookFiles()]).toEqual(["1", ["book.db"]]);
    full = false;
    await phone.restore(file);
    expect(await numbersIn(phone)).toBe("");
  });
});

describe("books that will not open", () => {
  const newer = (bytes) => bytes.with(63, 99);

  test.each([
    ["overwritten", "damaged", (bytes) => bytes.fill(7, 0, 4096)],
    ["cut short", "damaged", (bytes) => bytes.subarray(0, 6000)],
    ["emptied", "damaged", () => Buffer.alloc(0)],
    ["from a newer version", "newer", newer],
  ])("%s are left as they are, and a backup restores over them", async (_, trouble, damage) => {
    const phone = await newPhone();
    await setPro(phone, true);
    const file = await backupOf(phone);
    await sell(phone);
    await phone.shelf.close();
    const damaged = Buffer.from(damage(readFileSync(phone.path("book.db"))));
    writeFileSync(phone.path("book.db"), damaged);

    expect(await phone.start().catch(troubleOf)).toBe(trouble);
    expect(await phone.start().catch(troubleOf)).toBe(trouble);
    await phone.restore(file);
    expect([await sell(phone), await isPro(phone)]).toEqual(["INV-2026-0002", 1]);
    expect(await phone.switchBack().catch(troubleOf)).toBe(trouble);
    await phone.start();
    expect(await numbersIn(phone)).toBe("2");
    expect(readFileSync(phone.path("book.db")).equals(damaged)).toBe(true);
  });

  test("are kept when the owner starts empty, and when those empty books are replaced", async () => {
    const phone = await newPhone();
    const file = await backupOf(phone);
    await phone.shelf.close();
    writeFileSync(phone.path("book.db"), "damaged".repeat(999));
    await expect(phone.start()).rejects.toThrow();

    phone.database = await phone.shelf.startEmpty(today);
    expect(await businessDetails(phone)).toBeNull();
    await phone.restore(file);
    expect(readFileSync(phone.path("book.db"), "utf8")).toBe("damaged".repeat(999));
  });

  test("pass their numbers on to the empty books that take their place", async () => {
    const phone = await newPhone();
    await sell(phone);
    await phone.shelf.close();
    writeFileSync(phone.path("book.db"), "damaged".repeat(999));
    await expect(phone.start()).rejects.toThrow();
    phone.database = await phone.shelf.startEmpty(today);
    await fillEmptyShop(phone);
    expect(await sell(phone)).toBe("INV-2026-0002");
  });

  test.each([true, false])("leave Pro as it was (%s) for the business that starts empty", async (bought) => {
    const phone = await newPhone();
    await setPro(phone, bought);
    await phone.start();
    await phone.shelf.close();
    writeFileSync(phone.path("book.db"), "damaged".repeat(999));
    await expect(phone.start()).rejects.toThrow();

    await phone.shelf.startEmpty(today);
    await phone.start();
    expect(await phone.shelf.deviceIsPro()).toBe(bought);
    await fillEmptyShop(phone, { isPro: bought });
    await phone.start();
    expect(await isPro(phone)).toBe(Number(bought));
  });
});

test.each([
  ["lost", (path) => rmSync(path)],
  ["damaged", (path) => writeFileSync(path, "damaged".repeat(999))],
])("when the device's record is %s, the latest books still open", async (_, damage) => {
  const phone = await newPhone();
  for (const name of ["Second", "Third"]) {
    await phone.restore(await backupOf(await newBook(today, { name })), quietJob, { giveUpWork: true });
    await sell(phone);
  }
  await phone.switchBack();
  await phone.shelf.stage(await backupOf(await newBook(today, { name: "Never confirmed" })), quietJob);
  damage(phone.path("device.db"));

  await phone.start();
  expect((await businessDetails(phone)).name).toBe("Second");
  await phone.switchBack();
  expect((await businessDetails(phone)).name).toBe("Third");
});

test("a released version's record opens, also on a disk too full to add to it, and then keeps settings", async () => {
  let full = false;
  const phone = await newPhone(async (driver, name) => {
    if (full && name === "device.db") await driver.script("PRAGMA max_page_count = 1");
    return driver;
  });
  await phone.restore(await backupOf(await newBook(today, { name: "Second" })));
  await phone.shelf.close();
  const record = nodeDriver(phone.path("device.db"));
  await record.script("DROP TABLE settings; VACUUM");
  await record.close();

  full = true;
  await phone.start();
  await sell(phone);
  expect((await businessDetails(phone)).name).toBe("Second");
  expect(await phone.shelf.settings.change({ lock: true }).catch(troubleOf)).toBe("diskFull");
  expect(phone.shelf.settings.get().lock).toBeNull();

  full = false;
  await phone.shelf.settings.change({ lock: true });
  await phone.switchBack();
  await phone.start();
  expect(phone.shelf.settings.get().lock).toBe(true);
});
