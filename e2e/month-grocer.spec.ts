import { expect, openFreshInstall, setToday, test } from "./support";
import { Owner } from "./support/owner";
import { field, fill, shown, tap } from "./support/steps";

test.use({ locale: "en-GB" });

test("a grocer's first month: shelf prices with VAT, goods by weight and a paper book of debts", async ({
  page,
}) => {
  test.slow();
  const owner = new Owner(page);

  await test.step("2 March: the shelves, the paper book and the float", async () => {
    await openFreshInstall(page, "2026-03-02");
    await owner.setUp("Hill Street Grocer", "20", { pricesIncludeVat: true });
    await tap(page, /Add your first product/);
    for (const [Name, price, cost, VAT, stock, minimum, Unit] of [
      ["Apples", "2.40", "1.50", "0", "40", "10", "kg"],
      ["Cheese", "12.60", "8", "5", "10", "2", "kg"],
      ["Soap", "1.80", "0.90", "20", "24", "6", ""],
    ] as const) {
      await fill(page, { Name, "Price with VAT": price, "Purchase price": cost, VAT, Unit });
      await fill(page, { "Opening stock": stock, "Minimum stock": minimum });
      await tap(page, "Save and add another");
      await expect(field(page, "Name")).toHaveValue("");
    }

    await owner.go("Today", ".*Add your first customer");
    for (const [Name, owes, since] of [
      ["Mrs Ahmed", "35", "2025-12-20"],
      ["Tom", "18.50", "2026-02-10"],
    ] as const) {
      await fill(page, { Name, "Days to pay": "0", "Already owes you": owes });
      await page.getByLabel(/^Owed since/).fill(since);
      await tap(page, "Save and add another");
      await expect(field(page, "Name")).toHaveValue("");
    }

    await owner.go("More", "Accounts", "Money in");
    await field(page, "Amount").fill("50");
    await page.getByRole("checkbox", { name: "Owner’s money put in" }).click();
    await owner.save();
  });

  await test.step("the month", async () => {
    // 3.00 + 4.41 + 3.60 = 11.01, of which VAT is 0.21 + 0.60.
    await owner.ringUp({ Apples: "1.25", Cheese: "0.35", Soap: "2" });
    await owner.save("Save sale");

    // 16.065 rounds to 16.07, of which VAT is 0.77. With 8.40 of apples: 24.47.
    await setToday(page, "2026-03-09");
    await owner.ringUp({ Cheese: "1.275", Apples: "3.5" });
    await owner.putOnCredit("Tom");
    await owner.save("Save sale");

    await setToday(page, "2026-03-12");
    await owner.collect("Tom", "20");

    await setToday(page, "2026-03-16");
    await owner.go("Today", "Stock entry", "Add products", "Soap", "Done");
    await owner.editLine("Soap", { Quantity: "12", "Unit cost": "1.05" });
    await owner.save();
    await owner.go("Products", "Apples", "More actions", "Take out stock");
    await field(page, "Quantity").fill("2");
    await owner.save("Done");
    await owner.save();
    await owner.spend("30", "Rent", "20%");

    // 57.60 + 54.00 = 111.60, of which VAT is 9.00.
    await setToday(page, "2026-03-23");
    await owner.ringUp({ Apples: "24", Soap: "30" });
    await owner.save("Save sale");
    await owner.collect("Mrs Ahmed", "10");

    // The drawer should hold 50 + 11.01 + 20 − 30 + 111.60 + 10 = 172.61.
    await setToday(page, "2026-03-31");
    await owner.go("More", "Accounts", "Close the day");
    await field(page, "Counted").fill("172");
    await expect(shown(page, "£0.61 short")).toBeVisible();
    await owner.save("Close the day");
  });

  await test.step("31 March: the closing figures", async () => {
    // Mrs Ahmed: 35 − 10, owed since 20 December. Tom: 18.50 + 24.47 − 20, and what is left is from 9 March.
    await owner.go("Contacts");
    await owner.seesRows({ "Mrs Ahmed": "£25.00101 days late", Tom: "£22.9722 days late" });
    await owner.go("Today");
    await expect(page.getByTestId("overdue")).toContainText("2 bills£47.97");
    await page.getByTestId("overdue").click();
    await owner.seesAging("£0.00", "£22.97", "£0.00", "£25.00");

    // Apples: 40 − 1.25 − 3.5 − 2 − 24. Cheese: 10 − 0.35 − 1.275. Soap: 24 − 2 + 12 − 30.
    await owner.go("Products");
    await owner.seesRows({ Apples: "Only 9.25 kg left", Cheese: "8.375 kg", Soap: "Only 4 left" });

    await owner.go("More", "Accounts");
    await owner.seesFigures({ "Cash and bank": "£172.00" });

    // Sold 11.01 + 24.47 + 111.60 = 147.08, of which VAT is 0.81 + 0.77 + 9.00.
    await owner.go("More", "Reports", "Sales and purchases");
    await owner.seesRows({ "Sales £": "£136.50VAT £10.58" });

    // Apples: 69.00 − 28.75 × 1.50. Cheese: 19.50 − 1.625 × 8.
    // Soap: 48.00 − 2 × 0.90 − 30 × 0.95294, the average of the 22 left and the 12 at 1.05.
    await owner.go("More", "Reports", "Profit by product");
    await owner.seesRows({ Apples: "£25.87", Cheese: "£6.50", Soap: "£17.61" });
    await owner.seesFigures({ Profit: "£49.98" });
    await owner.checksBooks();
  });

  await test.step("what was earned, and the VAT", async () => {
    // The goods cost 43.13 + 13.00 + 30.39, and 2 kg of apples at 1.50 were spoiled.
    // The rent is 30 less its VAT of 5, and the drawer was 0.61 short. The float is no income.
    await owner.seesReport(
      "Earnings",
      ["Profit£21.37"],
      ["Sales£136.50", "Cost of goods sold-£86.52", "Stock lost-£3.00", "Expenses-£25.61"],
    );
    // Cheese: 0.21 + 0.77. Soap: 0.60 + 9.00.
    await owner.seesReport(
      "VAT",
      ["To pay£5.58", "0% on £69.00£0.00", "5% on £19.50£0.98", "20% on £48.00£9.60"],
      ["VAT on sales£10.58", "VAT on purchases£0.00", "VAT in expenses-£5.00"],
    );

    await setToday(page, "2026-04-02");
    await tap(page, "Earlier period");
    await tap(page, "Mark as filed");
    await tap(page.getByRole("dialog"), "Mark as filed");
    await tap(page, "Enter the VAT payment");
    await owner.save();
    await owner.go("More", "Accounts");
    await owner.seesFigures({ "Cash and bank": "£166.42" });
  });
});
