import { expect, openFreshInstall, setToday, test } from "./support";
import { Owner } from "./support/owner";
import { chooseAction, chooseFile, field, fill, part, tap } from "./support/steps";

const PRICE_LIST = `Name,SKU,Purchase price,Sale price,Stock
Rice sack,R-25,20,30,100
Oil drum,O-20,40,55,50
Sugar sack,S-25,15,22,60
`;

test("a wholesaler's first month: an import, two warehouses, euros, a supplier and a return", async ({
  page,
}) => {
  test.slow();
  const owner = new Owner(page);
  const suppliers = page.getByRole("radio", { name: "Suppliers" });

  await test.step("2 March: the price list, the depot, the banks and the contacts", async () => {
    await openFreshInstall(page, "2026-03-02");
    await owner.setUp("Quayside Wholesale", "10");
    await owner.go("Products", "Import from a file");
    await chooseFile(page, "Choose a file", Buffer.from(PRICE_LIST));
    await owner.save("Import 3 rows");

    await owner.go("More", "Warehouses", "Add warehouse");
    await field(page, "Name").fill("Depot");
    await owner.save();
    await owner.go("Products", "Rice sack", "Transfer$");
    await field(page, "Quantity").fill("40");
    await owner.save("Done");
    await owner.save();

    await owner.addBankAccount({ Name: "Dollar bank", "Opening balance": "5000" });
    await owner.addBankAccount({ Name: "Euro bank" }, "EUR");

    await owner.go("Contacts", "Add customer");
    await fill(page, { Name: "Harbour Market", "Days to pay": "14" });
    await owner.save();
    await tap(page, "Add customer");
    await fill(page, { Name: "Lisboa Foods", "Days to pay": "30" });
    await owner.chooseCurrency("EUR");
    await owner.save();
    await suppliers.click();
    await tap(page, "Add supplier");
    await fill(page, { Name: "Valley Mill", "Days to pay": "30" });
    await owner.save();
  });

  await test.step("the month", async () => {
    // 50 × 44 = 2,200 and 220 VAT, due on 2 April.
    await setToday(page, "2026-03-03");
    await owner.go("Today", "Stock entry", "Add products", "Oil drum", "Done");
    await owner.editLine("Oil drum", { Quantity: "50", "Unit cost": "44" });
    await owner.choose("Warehouse", "Depot");
    await owner.chooseContact("Supplier", "Valley Mill");
    await page.getByRole("radio", { name: "Owed" }).click();
    await owner.save();

    // 900 + 550 and 145 VAT, due on 19 March.
    await setToday(page, "2026-03-05");
    await owner.write("Order", "Harbour Market", { "Rice sack": "30", "Oil drum": "10" });
    await owner.save("Issue");
    await tap(page, "Convert to invoice");
    await owner.seesDocument("Still due$1,595.00");

    // 20 × €28 = €560 and €56 VAT, due on 9 April.
    await setToday(page, "2026-03-10");
    await owner.ringUp({ "Rice sack": "20" });
    await owner.putOnCredit("Lisboa Foods");
    await owner.choose("Warehouse", "Depot");
    await owner.editLine("Rice sack", { Price: "28" });
    await owner.save("Save sale");
    await expect(page.getByRole("status")).toContainText("€616.00 on credit to Lisboa Foods");

    // Two drums come back: 110 and 11 VAT.
    await setToday(page, "2026-03-12");
    await expect(page.getByRole("status")).toHaveCount(0);
    await owner.go("Contacts", "Harbour Market");
    await page.getByRole("radio", { name: /^Unpaid bills/ }).click();
    await tap(page, /^INV-2026-0001/);
    await chooseAction(page, "Return");
    await page.getByRole("checkbox", { name: /Oil drum/ }).click();
    await field(page, "Quantity of Oil drum returned").fill("2");
    await tap(page, "Review");
    await owner.save("Issue credit note");
    await owner.seesDocument("$121.00");

    await setToday(page, "2026-03-20");
    await owner.collect("Harbour Market", "1000", "Dollar bank");
    await owner.collect("Lisboa Foods", "300");
    await owner.go("Contacts");
    await suppliers.click();
    await tap(page, /^Valley Mill/);
    await tap(page, "Pay");
    await field(page, "Amount").fill("1500");
    await owner.choose("Account", "Dollar bank");
    await owner.save("Pay $1,500.00");
  });

  await test.step("31 March: the closing figures", async () => {
    await setToday(page, "2026-03-31");
    // 1,595 − 121 − 1,000. €616 − €300. 2,420 − 1,500.
    await owner.go("Contacts");
    await owner.seesRows({ "Harbour Market": "$474.0012 days late", "Lisboa Foods": "€316.00" });
    await suppliers.click();
    await owner.seesRows({ "Valley Mill": "$920.00" });

    await owner.go("More", "Collections");
    await owner.seesAging("€316.00", "$474.00", "$0.00", "$0.00");
    await page.getByRole("radio", { name: "You owe" }).click();
    await owner.seesAging("$920.00", "$0.00", "$0.00", "$0.00");

    // Rice: 100 − 40 − 30 in Main, 40 − 20 in the depot. Oil: 50 − 10 + 2, and the 50 that were bought.
    await owner.go("Products", "Rice sack");
    await expect(part(page, "stock-levels")).toHaveText(/Main30\W*Depot20$/);
    await owner.go("Products", "Oil drum");
    await expect(part(page, "stock-levels")).toHaveText(/Main42\W*Depot50$/);

    // 5,000 + 1,000 − 1,500.
    await owner.go("More", "Accounts");
    await owner.seesRows({ "Dollar bank": "$4,500.00", "Euro bank": "€300.00", Cash: "$0.00" });

    // 1,450 − 110, and 145 − 11.
    await owner.go("More", "Reports", "Sales and purchases");
    await owner.seesRows({ "Sales \\$": "$1,340.00VAT $134.00", Purchases: "$2,200.00VAT $220.00" });
    await page.getByRole("radio", { name: "EUR" }).click();
    await owner.seesRows({ "Sales €": "€560.00VAT €56.00" });

    // Rice: 900 − 30 × 20. Oil: 440 − 8 × 42, the average of 50 at 40 and 50 at 44. Euros are not converted.
    await owner.go("More", "Reports", "Profit by product");
    await owner.seesRows({
      "Rice sack Sold 30": "$300.00",
      "Oil drum": "$104.00",
      "Rice sack Sold 20": "€560.00",
    });
    await owner.seesFigures({ Profit: "$404.00" });
    await owner.checksBooks();
  });

  await test.step("what was earned, and the VAT", async () => {
    // All goods are costed in dollars: 50 sacks at 20, those sold for euros too, and 8 drums at 42.
    await owner.seesReport(
      "Earnings",
      ["Profit$4.00", "Profit€560.00"],
      ["Sales$1,340.00", "Cost of goods sold-$1,336.00", "Sales€560.00"],
    );
    // 134 on sales, less the 220 on the oil.
    await owner.seesReport(
      "VAT",
      [
        "To get back$86.00",
        "10% on $1,340.00$134.00",
        "10% on $2,200.00-$220.00",
        "To pay€56.00",
        "10% on €560.00€56.00",
      ],
      [
        "VAT on sales$134.00",
        "VAT on purchases-$220.00",
        "VAT in expenses$0.00",
        "VAT on sales€56.00",
        "VAT on purchases€0.00",
        "VAT in expenses€0.00",
      ],
    );
  });
});
