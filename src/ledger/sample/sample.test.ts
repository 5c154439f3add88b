import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { scratchFolder } from "../../../tests/support/backups";
import { nodeFiles } from "../../../tools/sqlite/nodeFiles";
import { i18n } from "../../shared/i18n/translator";
import { allAccounts } from "../accounts/queries";
import { auditBooks } from "../audit/audit";
import { Shelf } from "../backup/shelf";
import { businessDetails } from "../business/queries";
import { agingTotals } from "../debts/aging";
import { heldDeposits } from "../debts/deposits";
import { todayFigures } from "../today/queries";
import { SampleFile } from "./sampleFile";

const today = "2026-01-10";
const setting = {
  country: "US",
  baseCurrency: "USD",
  language: "en",
  warehouseName: "Main",
  accountName: "Cash",
  packName: "Case",
  listName: "Wholesale",
  nameOf: (name) => i18n.t(`sample.names.${name}`),
};

test.each(["USD", "JPY", "KWD", "VND", "ISK"])("the sample shop in %s is sound", async (baseCurrency) => {
  const sample = new SampleFile(nodeFiles(scratchFolder()));
  const book = { today, database: await sample.create(today, { ...setting, baseCurrency }) };
  const rows = (statement) => book.database.read((sql) => sql.all(statement));

  expect(await auditBooks(book)).toEqual([]);
  expect(await businessDetails(book)).toMatchObject({ baseCurrency, isPro: 0 });
  const [{ notDue, upTo30, upTo60, over60 }] = await agingTotals(book, "sale");
  expect(Math.min(notDue, upTo30, upTo60, over60)).toBeGreaterThan(0);
  expect(await todayFigures(book)).toMatchObject({ lowStock: 2, pendingOrders: 1 });
  expect((await allAccounts(book)).map(({ balance }) => balance > 0)).toEqual([true, true]);
  expect(await rows("SELECT 1 FROM stock_levels WHERE qty < 0")).toEqual([]);
  expect(await rows("SELECT 1 FROM contacts WHERE phone IS NOT NULL")).toEqual([]);
  await sample.close();
});

test("it shows each way of trading, and nothing that a stranger could be paid by", async () => {
  const sample = new SampleFile(nodeFiles(scratchFolder()));
  const book = { today, database: await sample.create(today, setting) };
  const count = (from) => book.database.read(async (sql) => (await sql.all(`SELECT 1 FROM ${from}`)).length);

  expect({
    packs: await count("packs"),
    listed: await count("contacts WHERE price_list_id IS NOT NULL"),
    split: await count("payments WHERE document_id IS NOT NULL GROUP BY document_id HAVING count(*) > 1"),
    repeats: await count("repeats"),
    expensesWithVat: await count("payments WHERE vat > 0"),
  }).toEqual({ packs: 1, listed: 1, split: 1, repeats: 1, expensesWithVat: 2 });
  // 100.00 down, less the 30 kg of rice at 2.20 and 5% off that has been invoiced.
  expect(await heldDeposits(book, "sale")).toMatchObject([{ held: 37_30 }]);
  expect(await businessDetails(book)).toMatchObject({ paymentDetails: null });
  expect((await businessDetails(book)).preferences).toEqual({});
  await sample.close();
});

test("it survives a restart until it is left, and the shelf never takes it for books", async () => {
  const folder = scratchFolder();
  const files = nodeFiles(folder);
  const first = new SampleFile(files);
  await first.create(today, setting);
  await first.close();

  const shelf = new Shelf(files);
  expect(await businessDetails({ today, database: await shelf.open() })).toBeNull();
  expect(shelf.replaced).toBeNull();
  await shelf.close();

  const second = new SampleFile(files);
  expect(await businessDetails({ today, database: await second.resume() })).toMatchObject({
    name: "Sample shop",
  });
  await second.discard();
  expect(await new SampleFile(files).resume()).toBeNull();
  expect(readdirSync(folder).filter((name) => name.startsWith("sample"))).toEqual([]);
});

test("a shop that could not be finished or read is thrown away", async () => {
  const folder = scratchFolder();
  const sample = new SampleFile(nodeFiles(folder));
  await expect(
    sample.create(today, { ...setting, nameOf: (name) => (name === "bank" ? "" : name) }),
  ).rejects.toThrow();
  expect(await sample.resume()).toBeNull();

  writeFileSync(join(folder, "sample.db"), "not a database, but long enough to be looked at");
  expect(await sample.resume()).toBeNull();
  expect(readdirSync(folder)).toEqual([]);
});
