import { expect, openFreshInstall, setToday, test } from "./support";
import { Owner } from "./support/owner";
import { button, chooseAction, field, fill, sheet, shown, tap } from "./support/steps";

test.use({ locale: "en-IE", permissions: ["clipboard-read", "clipboard-write"] });

test("a freelancer's first month: a quote, a deposit and a client who pays late", async ({ page }) => {
  test.slow();
  const owner = new Owner(page);

  await test.step("2 March: a rate, a bank account and two clients", async () => {
    await openFreshInstall(page, "2026-03-02");
    await owner.setUp("Studio Nine", "23");
    await tap(page, /Add your first product/);
    await page.getByRole("radio", { name: "Service" }).click();
    await fill(page, { Name: "Design", "Sale price": "60", Unit: "hour" });
    await owner.save();

    await owner.addBankAccount({ Name: "Current account" });
    await tap(page, /^Current account/);
    await chooseAction(page, "Make default");

    await owner.go("Contacts");
    for (const [Name, days] of [
      ["Harbour Café", "14"],
      ["Northside Gym", "7"],
    ] as const) {
      await tap(page, "Add customer");
      await fill(page, { Name, "Days to pay": days });
      await owner.save();
    }
  });

  await test.step("the month", async () => {
    // 20 × 60 + 150 = 1,350 and 310.50 VAT.
    await owner.write("Quote", "Harbour Café", { Design: "20" });
    await tap(page, "Other item");
    await fill(sheet(page), { Description: "Printing", Price: "150" });
    await tap(sheet(page), "Add");
    await owner.save("Issue");
    await owner.seesDocument("€1,660.50Not sent");

    await setToday(page, "2026-03-04");
    await tap(page, "Convert to order");
    await expect(page.getByRole("status")).toContainText("ORD-2026-0001 is issued");
    await chooseAction(page, "Take a deposit");
    await field(page, "Amount").fill("500");
    await owner.save();
    await owner.seesDocument("Deposit paid€500.00");

    // 7.5 × 60 = 450 and 103.50 VAT, due on 12 March.
    await setToday(page, "2026-03-05");
    await owner.write("Invoice", "Northside Gym", { Design: "7.5" });
    await owner.save("Issue");

    await setToday(page, "2026-03-16");
    await owner.go("Today");
    await tap(page, "Pending orders 1");
    await expect(button(page, /^(Harbour|Northside)/)).toHaveText([/ORD-2026-0001/]);
    await tap(page, /^Harbour Café/);
    await tap(page, "Convert to invoice");
    await owner.seesDocument("Total€1,660.50Still due€1,160.50");

    await setToday(page, "2026-03-20");
    await owner.go("Today", "Overdue", "Northside Gym");
    await expect(field(page, "Message")).toHaveValue(/Northside Gym.*Studio Nine.*€553\.50.*12 Mar 2026/);
    await tap(page, /^Copy/);
    await expect(shown(page, "Reminded today")).toBeVisible();

    await setToday(page, "2026-03-27");
    await owner.collect("Harbour Café", "1160.50");
    await owner.collect("Northside Gym", "200");
    await owner.spend("45", "Transport");
  });

  await test.step("31 March: the closing figures", async () => {
    await setToday(page, "2026-03-31");
    // 1,660.50 − 500 − 1,160.50, and 553.50 − 200.
    await owner.go("Contacts");
    await owner.seesRows({ "Harbour Café": "€0.00", "Northside Gym": "€353.5019 days late" });
    await owner.go("More", "Collections");
    await owner.seesAging("€0.00", "€353.50", "€0.00", "€0.00");

    // 500 + 1,160.50 + 200 − 45.
    await owner.go("More", "Accounts");
    await owner.seesRows({ "Current account": "€1,815.50", Cash: "€0.00" });

    await owner.go("More", "Reports");
    await expect(button(page, /^Earnings/)).toBeVisible();
    await expect(button(page, /^(Inventory value|Dead stock)/)).toHaveCount(0);

    // 1,350 + 450, and 310.50 + 103.50. The deposit is no sale.
    await owner.go("More", "Reports", "Sales and purchases");
    await owner.seesRows({ "Sales €": "€1,800.00VAT €414.00" });

    // 27.5 hours at 60, which cost nothing. The printing is no product.
    await owner.go("More", "Reports", "Profit by product");
    await owner.seesFigures({ Profit: "€1,650.00" });
    await owner.checksBooks();
  });

  await test.step("what was earned, and the VAT", async () => {
    // All that was invoiced counts, paid or not, less the 45 for transport.
    await owner.seesReport("Earnings", ["Profit€1,755.00"], ["Sales€1,800.00", "Expenses-€45.00"]);
    await owner.seesReport(
      "VAT",
      ["To pay€414.00", "23% on €1,800.00€414.00"],
      ["VAT on sales€414.00", "VAT on purchases€0.00", "VAT in expenses€0.00"],
    );
  });
});
