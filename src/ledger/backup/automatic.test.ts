import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { backupOf, scratchFolder } from "../../../tests/support/backups";
import { CASH, linesFor } from "../../../tests/support/book";
import { folderAt } from "../../../tests/support/folder";
import { fillEmptyShop } from "../../../tests/support/shops";
import { quietJob } from "../../../tools/backup/files";
import { nodeFiles } from "../../../tools/sqlite/nodeFiles";
import { businessDetails } from "../business/queries";
import { addDays } from "../dates/calendar";
import { recordSale } from "../documents/sale";
import { fileBackup, worthKeeping } from "./automatic";
import { GaveWay, Shelf } from "./shelf";

const today = "2026-03-16";

async function newPhone() {
  const shelf = new Shelf(nodeFiles(scratchFolder()));
  const card = scratchFolder();
  const phone = {
    shelf,
    card,
    today,
    database: await shelf.open(),
    files: () => readdirSync(card).sort(),
    sell: () => recordSale(phone, { lines: linesFor(500), accountId: CASH }),
    /** `beforeWriting` runs while the backup is under way. */
    backUp(name, beforeWriting) {
      const place = folderAt(card, name);
      const { write } = place.file;
      place.file.write = async (piece) => write((await beforeWriting?.(piece)) ?? piece);
      return fileBackup(shelf, today, place, quietJob);
    },
  };
  onTestFinished(() => shelf.close());
  await fillEmptyShop(phone);
  return phone;
}

const filedOn = (...days) => days.map((on, at) => ({ name: String(at), on, checked: true }));

test("a year of days leaves the last seven, and the last of each of four months", () => {
  let filed = [];
  for (let day = 0; day < 365; day++)
    filed = worthKeeping([...filed, ...filedOn(addDays("2025-03-04", day))]);
  expect(filed.map(({ on }) => on.slice(5)).join(" ")).toBe(
    "12-31 01-31 02-25 02-26 02-27 02-28 03-01 03-02 03-03",
  );
});

test("neither a long break nor a wrong clock costs the newest files", () => {
  const filed = filedOn("2020-01-01", "2031-06-01", "2026-03-16", "2001-01-01", "2026-03-16");
  expect(worthKeeping(filed).map(({ name }) => name)).toEqual(["0", "1", "3", "4"]);
});

test("a sale does not wait for a backup, is not in it, and is left for the next", async () => {
  const phone = await newPhone();
  await phone.sell();
  let sold;
  await phone.backUp("first", async () => void (await (sold ??= phone.sell())));
  expect(JSON.parse(readFileSync(join(phone.card, "first"), "utf8")).tables.documents.rows).toHaveLength(1);
  expect((await businessDetails(phone)).unfiledSince).toBe(today);

  await phone.backUp("second");
  expect(await businessDetails(phone)).toMatchObject({
    unfiledSince: null,
    unsavedSince: today,
    lastBackupOn: null,
  });
  expect(phone.files()).toEqual(["second"]);
});

test("a file that does not read back goes, and the one before it and the owner's own stay", async () => {
  const phone = await newPhone();
  writeFileSync(join(phone.card, "2026-03-15 Corner Shop.json"), "saved by hand");
  await phone.backUp("good");
  await phone.sell();
  await expect(phone.backUp("bad", (piece) => piece.with(0, 32))).rejects.toThrow("did not read back");
  expect(phone.files()).toEqual(["2026-03-15 Corner Shop.json", "good"]);
  expect((await businessDetails(phone)).unfiledSince).toBe(today);
});

test("it gives way to a restore, and the restored books' files never push out the earlier ones", async () => {
  const phone = await newPhone();
  const older = await backupOf(phone);
  await phone.sell();
  await phone.backUp("with the sale");
  let staging;
  const interrupted = phone.backUp(
    "interrupted",
    () => void (staging ??= phone.shelf.stage(older, quietJob)),
  );
  await expect(interrupted).rejects.toThrow(GaveWay);
  await staging;
  await phone.shelf.restoreStaged(today);
  await phone.backUp("without it");
  expect(phone.files()).toEqual(["with the sale", "without it"]);
});
