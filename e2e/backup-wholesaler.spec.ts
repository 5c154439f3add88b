import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { LAST_DAY, REAL_YEAR, realYearBackup } from "../tests/support/realYear";
import { expect, openFreshInstall, test } from "./support";
import { chooseBackup } from "./support/backups";
import { tap } from "./support/steps";

/** The last value that the scenario expects of each figure. */
function expectedFigures(file: string) {
  const lines = gunzipSync(readFileSync(file)).toString().trim().split("\n");
  return Object.assign({}, ...lines.map((line) => JSON.parse(line).figures));
}

if (REAL_YEAR) {
  test("the real wholesaler's year, restored through the screens, shows its figures on Today", async ({
    page,
  }) => {
    test.setTimeout(600_000);
    const backup = realYearBackup(test.info().outputPath());

    await openFreshInstall(page, LAST_DAY);
    await tap(page, "Restore a backup");
    await chooseBackup(page, backup);
    await tap(page, "Cancel");
    await chooseBackup(page, backup);
    await expect(page.getByRole("progressbar", { name: "Checking the backup" })).toBeVisible();
    await expect(page.getByRole("group", { name: "Products. In the backup: 3,827" })).toBeVisible({
      timeout: 400_000,
    });
    await tap(page, "Restore");

    const { overdue, lowStock, pendingOrders, trend } = expectedFigures(`${REAL_YEAR}.expected.jsonl.gz`);
    const pounds = (amount: string) =>
      Number(amount).toLocaleString("en-US", { style: "currency", currency: "GBP" });
    await expect(page.getByTestId("overdue")).toContainText(pounds(overdue.GBP.total));
    await expect(page.getByTestId("overdue")).toContainText(
      new RegExp(overdue.GBP.count.toLocaleString("en-US").replace(",", ",?")),
    );
    await expect(
      page.getByRole("button", { name: `Low stock ${lowStock.length}`, exact: true }),
    ).toBeVisible();
    await expect(
      page.getByRole("button", { name: `Pending orders ${pendingOrders}`, exact: true }),
    ).toBeVisible();
    await expect(
      page.getByLabel(`from ${pounds(trend.GBP[0])} to ${pounds(trend.GBP.at(-1))}`),
    ).toBeVisible();
  });
}
