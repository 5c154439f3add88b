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
import { todayFigures } from "../today/queries";
import { SampleFile } from "./sampleFile";

const today = "2026-01-10";
const setting = {
  country: "US",
  baseCurrency: "USD",
  language: "en",
  warehouseName: "Main",
  accountName: "Cash",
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
  expect(await todayFigures(book)).toMatchObject({ lowStock: 3, pendingOrders: 1 });
  expect((await allAccounts(book)).map(({ balance }) => balance > 0)).toEqual([true, true]);
  expect(await rows("SELECT 1 FROM stock_levels WHERE qty < 0")).toEqual([]);
  expect(await rows("SELECT 1 FROM contacts WHERE phone IS NOT NULL")).toEqual([]);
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
