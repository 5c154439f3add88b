import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { fileBackup } from "@/ledger/backup/automatic";
import { Shelf } from "@/ledger/backup/shelf";
import { checkBooks } from "@/ledger/audit/checkBooks";
import { writeBackup } from "@/ledger/backup/write";
import { setPro } from "@/ledger/business/operations";
import { newBackupAt, quietJob } from "../../tools/backup/files";
import { Dice } from "../../tools/ledger/dice";
import { nodeFiles } from "../../tools/sqlite/nodeFiles";
import { restored, rowsOf, scratchFolder } from "../support/backups";
import { folderAt } from "../support/folder";
import { fillSmallShop } from "../support/shops";

/** For each of the five kinds of work. */
const KILLS = Number(process.env.KILLS ?? 3);
const TIME_LIMIT = KILLS * 30_000;
/** The small shop's documents. */
const IN_BACKUP = 2;

/** Kills the victim a seeded time after it gets to work, and gives all that it said. */
async function killDuring(work, folder, dice) {
  const victim = spawn(
    process.execPath,
    ["--import", "tsx", join(import.meta.dirname, "victim.ts"), work, folder, String(IN_BACKUP)],
    { stdio: ["ignore", "pipe", "inherit"] },
  );
  let said = "";
  victim.stdout.on("data", (text) => (said += text));
  victim.stdout.once("data", () => setTimeout(() => victim.kill("SIGKILL"), dice.between(0, 500)));
  const [, signal] = await once(victim, "close");
  expect(signal, "the victim ended by itself").toBe("SIGKILL");
  return said
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

async function withBooks(folder, look) {
  const shelf = new Shelf(nodeFiles(folder));
  const book = { shelf, database: await shelf.open(), today: "2026-03-16" };
  await look(book);
  expect((await checkBooks(book, () => undefined)).verdict).toBe("sound");
  await shelf.close();
}

test.each(["sales", "restores"])(
  "killed during %s, the books open, hold all that was confirmed and pass the audit",
  async (work) => {
    const folder = scratchFolder();
    await withBooks(folder, async (book) => {
      await fillSmallShop(book);
      await setPro(book, true);
      await writeBackup(book, newBackupAt(join(folder, "backup.json")), quietJob);
    });
    const dice = new Dice(work.length);
    const numbers = [];

    for (let kill = 0; kill < KILLS; kill++) {
      const said = await killDuring(work, folder, dice);
      numbers.push(...said.flatMap(({ number }) => number ?? []));
      const possible = [said.findLast((news) => "held" in news).held, said.at(-1).coming];
      await withBooks(folder, async (book) => {
        const held = (await rowsOf(book, "SELECT number FROM documents")).map(({ number }) => number);
        expect(possible).toContain(held.length);
        if (work === "sales") expect(new Set(held).size).toBe(new Set([...held, ...numbers]).size);
        expect(await rowsOf(book, "SELECT is_pro FROM business")).toEqual([{ is_pro: 1 }]);
      });
    }
    expect(new Set(numbers).size, "a number was used twice").toBe(numbers.length);
  },
  TIME_LIMIT,
);

test(
  "killed during automatic backups, the last confirmed one restores, no sale is lost, and no half file stays",
  async () => {
    const folder = scratchFolder();
    const card = join(folder, "card");
    mkdirSync(card);
    writeFileSync(join(card, "photo.jpg"), "mine");
    await withBooks(folder, fillSmallShop);
    const restores = async (name) => (await restored(readFileSync(join(card, name)))).close();
    const dice = new Dice(3);
    const said = [];
    for (let kill = 0; kill < KILLS; kill++) {
      said.push(...(await killDuring("backups", folder, dice)));
      const { filed } = said.findLast((news) => news.filed) ?? {};
      if (filed) await restores(filed);
    }

    await withBooks(folder, async (book) => {
      const held = (await rowsOf(book, "SELECT number FROM documents")).map(({ number }) => number);
      expect(held).toEqual(expect.arrayContaining(said.flatMap(({ number }) => number ?? [])));
      await fileBackup(book.shelf, "2027-01-01", folderAt(card, "last.json"), quietJob);
    });
    const left = readdirSync(card);
    expect(left).toEqual(expect.arrayContaining(["last.json", "photo.jpg"]));
    for (const name of left.filter((each) => each !== "photo.jpg")) await restores(name);
  },
  TIME_LIMIT,
);

test(
  "killed during the first start, the books open at the next start",
  async () => {
    const dice = new Dice(1);
    const folder = scratchFolder();
    for (let kill = 0; kill < KILLS; kill++) {
      const said = await killDuring("installs", folder, dice);
      const { phone } = said.findLast((news) => news.phone);
      await withBooks(phone, async (book) => {
        if (said.at(-1).filled) expect(await rowsOf(book, "SELECT id FROM business")).toHaveLength(1);
      });
    }
  },
  TIME_LIMIT,
);

test(
  "killed during a migration, the books of the first release open whole at the next start",
  async () => {
    const { tables } = JSON.parse(readFileSync("tests/formats/version-1.backup.json", "utf8"));
    const dice = new Dice(2);
    const folder = scratchFolder();
    for (let kill = 0; kill < KILLS; kill++) {
      const { phone } = (await killDuring("updates", folder, dice)).at(-1);
      await withBooks(phone, async (book) =>
        expect(await rowsOf(book, "SELECT id FROM stock_movements")).toHaveLength(
          tables.stock_movements.rows.length,
        ),
      );
    }
  },
  TIME_LIMIT,
);
