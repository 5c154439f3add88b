// The process that kill.test.ts starts and kills. It says what it is about to do, and again once that is confirmed.
import { copyFileSync, mkdirSync, writeSync } from "node:fs";
import { join } from "node:path";
import { BOOK_FILE } from "@/database/fileName";
import { fileBackup } from "@/ledger/backup/automatic";
import { Shelf } from "@/ledger/backup/shelf";
import { addDays } from "@/ledger/dates/calendar";
import { recordSale } from "@/ledger/documents/sale";
import { backupAt, quietJob } from "../../tools/backup/files";
import { nodeFiles } from "../../tools/sqlite/nodeFiles";
import { folderAt } from "../support/folder";
import { fillEmptyShop } from "../support/shops";

const [work, folder, inBackup] = process.argv.slice(2);
const today = "2026-03-16";
const say = (news) => writeSync(1, `${JSON.stringify(news)}\n`);

async function trade(restores) {
  const shelf = new Shelf(nodeFiles(folder));
  const book = { database: await shelf.open(), today };
  let [{ held }] = await book.database.read((sql) => sql.all("SELECT count(*) AS held FROM documents"));
  say({ held });

  async function step(documents, act) {
    say({ coming: documents });
    const number = await act();
    say({ held: (held = documents), number });
  }
  const lines = [1, 2].map((productId) => ({ productId, qty: 1500 }));
  const sell = () =>
    step(
      held + 1,
      async () => (await recordSale(book, { contactId: 1, lines, accountId: 1, paid: 100 })).number,
    );

  for (;;) {
    await sell();
    if (!restores) continue;
    const replaced = held;
    await shelf.stage(backupAt(join(folder, "backup.json")), quietJob);
    await step(
      Number(inBackup),
      async () => void (book.database = await shelf.restoreStaged(today, { giveUpWork: true })),
    );
    await sell();
    await step(replaced, async () => void (book.database = await shelf.switchBack(today)));
  }
}

/** Sells while each backup is made, on a new day each time, so that old files are also being deleted. */
async function backUpDaily() {
  const shelf = new Shelf(nodeFiles(folder));
  const book = { database: await shelf.open(), today };
  for (let count = 0; ; count++) {
    const day = addDays(shelf.settings.get().filed.at(-1)?.on ?? today, 1);
    const name = `${day} ${process.pid}-${count}.json`;
    const filing = fileBackup(shelf, day, folderAt(join(folder, "card"), name), quietJob);
    const { number } = await recordSale(book, { contactId: 1, lines: [{ productId: 1, qty: 1000 }] });
    say({ number });
    await filing;
    say({ filed: name });
  }
}

function newPhone(count) {
  const phone = join(folder, `${process.pid}-${count}`);
  mkdirSync(phone);
  return phone;
}

/** Each install migrates a new file from nothing. */
async function install() {
  for (let count = 0; ; count++) {
    const phone = newPhone(count);
    say({ phone });
    const shelf = new Shelf(nodeFiles(phone));
    await fillEmptyShop({ database: await shelf.open(), today });
    say({ filled: phone });
    await shelf.close();
  }
}

/** Each update opens the books of the first release. */
async function update() {
  for (let count = 0; ; count++) {
    const phone = newPhone(count);
    copyFileSync("tests/formats/version-1.db", join(phone, BOOK_FILE));
    say({ phone });
    const shelf = new Shelf(nodeFiles(phone));
    await shelf.open();
    await shelf.close();
  }
}

const WORK = {
  backups: backUpDaily,
  installs: install,
  updates: update,
  sales: () => trade(false),
  restores: () => trade(true),
};
void WORK[work]();
