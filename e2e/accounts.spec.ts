import type { Page } from "@playwright/test";
import { addAccount } from "@/ledger/accounts/operations";
import { addContact } from "@/ledger/contacts/operations";
import { recordSale } from "@/ledger/documents/sale";
import { recordPayment } from "@/ledger/payments/operations";
import { addProduct } from "@/ledger/products/operations";
import { CASH, linesFor } from "../tests/support/book";
import { expect, expectAccessible, openApp, test } from "./support";
import { button, field, pick, sheet, shown, tap } from "./support/steps";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

const figures = (page: Page) => page.getByRole("group");
const copied = (page: Page) => expect.poll(() => page.evaluate(() => navigator.clipboard.readText()));
/** Rows are recycled, so only their place on screen gives their order. */
const rows = (page: Page) =>
  expect.poll(() =>
    page
      .getByRole("button", { name: /\$.*\$/ })
      .evaluateAll((all) =>
        all
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.innerText.replace(/[^\x20-\x7e·]+/g, " ").trim()),
      ),
  );

test("a whole day: sale, collection, expense, deposit, voided mistake, and a close with a shortage", async ({
  page,
}) => {
  await openApp(page, {
    async prepare(book) {
      const yesterday = { ...book, today: "2026-03-15" };
      await addAccount(book, { name: "Bank", kind: "bank", openingBalance: 1000_00 });
      await addProduct(book, { name: "Rice", salePrice: "12000", openingStock: { qty: 10_000 } });
      await recordPayment(yesterday, {
        accountId: CASH,
        direction: "in",
        amount: 50_00,
        category: "capital",
      });
      await recordSale(yesterday, {
        contactId: await addContact(book, { name: "Ann Lee" }),
        lines: linesFor(80_00),
      });
    },
  });
  await tap(page, "Quick sale");
  await tap(page, "Add Rice");
  await tap(page, "Save sale");
  await expect(page.getByRole("status")).toContainText("$120.00");
  await tap(page, "Collect payment");
  await tap(page, /Ann Lee/);
  await tap(page, "Collect $80.00");
  await expect(page.getByRole("status")).toContainText("$80.00");

  await page.getByRole("tab", { name: "More" }).click();
  await tap(page, /^Accounts/);
  await expect(figures(page)).toHaveText(["Cash and bank$1,250.00"]);
  await expectAccessible(page);
  await tap(page, "Money out");
  await field(page, "Amount").fill("30");
  await page.getByRole("checkbox", { name: "Wages" }).click();
  await expectAccessible(page);
  await button(page, "Save").dblclick();
  await expect(figures(page)).toHaveText(["Cash and bank$1,220.00"]);

  await tap(page, /^Transfer/);
  await field(page, "Amount").fill("150");
  await tap(page, "Save");
  await expect(button(page, /^Bank/)).toContainText("$1,150.00");
  await expect(figures(page)).toHaveText(["Cash and bank$1,220.00"]);

  await tap(page, /^Cash Default/);
  await tap(page, "Money out");
  await field(page, "Amount").fill("99");
  await expect(shown(page, "This takes Cash below zero, to -$29.00.")).toBeVisible();
  await field(page, "Note").fill("Mistake");
  await tap(page, "Save");
  await expect(sheet(page)).toContainText("Cash holds only $70.00");
  await tap(page, "Save anyway");
  await expect(shown(page, "Below zero")).toBeVisible();
  await tap(page, /^Mistake/);
  await tap(page, "Void");
  await page.getByRole("dialog").getByRole("button", { name: "Void" }).click();
  await expect(page.getByRole("status")).toContainText("Voided");
  await tap(page, "Back");

  await tap(page, "Close the day");
  await field(page, "Counted").fill("70");
  await expect(shown(page, "It agrees.")).toBeVisible();
  await field(page, "Counted").fill("67.50");
  await expect(shown(page, "$2.50 short")).toBeVisible();
  await expectAccessible(page);
  await tap(page, "Close the day");
  const summary = [
    "Opening balance: $50.00",
    "Cash sales: $120.00",
    "Bills collected: $80.00",
    "Other money in: $0.00",
    "Money out: -$30.00",
    "Transfers out: -$150.00",
    "Should be there: $70.00",
    "Counted: $67.50",
    "Difference: -$2.50",
  ];
  await expect(figures(page)).toHaveText(summary.map((line) => line.replace(": ", "")));
  await tap(page, "Share");
  await copied(page).toBe(
    ["Corner Shop", "Cash · Mar 16, 2026", "", ...summary, "", "$2.50 short"].join("\n"),
  );
  await tap(page, "Done");

  await expect(figures(page)).toContainText([
    "$67.50Last checked Mar 16, 2026",
    "Money in$250.00",
    "Money out$182.50",
  ]);
  await page.setViewportSize({ width: 390, height: 1400 });
  await rows(page).toEqual([
    "Shortage -$2.50 $67.50",
    "Mistake Voided -$99.00 $70.00",
    "Transfer to Bank -$150.00 $70.00",
    "Wages -$30.00 $220.00",
    "Ann Lee Bill collected $80.00 $250.00",
    "Sale INV-2026-0002 $120.00 $170.00",
    "Owner s money put in $50.00 $50.00",
  ]);
  await expectAccessible(page);
  await tap(page, "Search");
  await page.getByRole("searchbox").fill("wages");
  await rows(page).toEqual(["Wages -$30.00 $220.00"]);
  await page.getByRole("searchbox").fill("0002");
  await tap(page, /^Sale/);
  await expect(page).toHaveURL(/\/documents\/2$/);

  await page.goto("/accounts/spending");
  await expect(figures(page)).toHaveText([
    "Money out, without transfers$32.50",
    "Wages$30.00",
    "Shortage$2.50",
  ]);
  await page.goto(`/accounts/${CASH}/cash-book`);
  await tap(page, "Share as text");
  await copied(page).toContain(
    "Wages: -30.00 = 220.00\nTransfer to Bank: -150.00 = 70.00\nShortage: -2.50 = 67.50",
  );
  await tap(page, "Share as PDF");
  await expect(page.frameLocator("#print-frame").locator("tr.sums")).toHaveText(
    /Total\s*250\.00\s*182\.50\s*67\.50/,
  );
});

test("a new account takes a transfer in another currency, which is corrected, voided and archived", async ({
  page,
}) => {
  await openApp(page, { route: "/accounts" });
  await expect(button(page, /^Transfer/)).toHaveCount(0);
  await page.goto("/accounts/transfer");
  await tap(page, "Add account");
  await field(page, "Name").fill("Tokyo");
  await tap(page, /^Currency/);
  await page.getByRole("searchbox").fill("JPY");
  await pick(page, /JPY/);
  await tap(page, "Save");

  await field(page, "Amount sent").fill("10");
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toContainText("enter the amount received too");
  await field(page, "Amount received").fill("1500");
  await tap(page, "Save");
  await tap(page, "Save anyway");
  await tap(page, /^Cash and bank/);
  await expect(figures(page)).toHaveText(["Cash and bank-$10.00¥1,500"]);
  await expect(button(page, /^Cash Default/)).toContainText("Below zero");

  await tap(page, /^Tokyo/);
  await tap(page, "More actions");
  await expect(button(page, "Delete")).toHaveCount(0);
  await tap(page, /^Archive/);
  await expect(shown(page, "Only an account at zero can be archived")).toBeVisible();
  await tap(page, /^Transfer from Cash/);
  await tap(page, "Correct");
  await field(page, "Amount received").fill("1450");
  await tap(page, "Save");
  await expect(shown(page, "¥1,450")).toBeVisible();
  await tap(page, "Void");
  await page.getByRole("dialog").getByRole("button", { name: "Void" }).click();
  await expect(page.getByRole("status")).toContainText("Voided");

  await page.goto("/accounts/2");
  await expect(button(page, /^Transfer from Cash Voided/)).toHaveCount(2);
  await tap(page, "More actions");
  await tap(page, "Archive");
  await expect(shown(page, "This account is archived")).toBeVisible();
  await expect(button(page, "Money out")).toHaveCount(0);
});

test("a payment says what it does to a contact, and a count points at the one that is missing", async ({
  page,
}) => {
  await openApp(page, {
    route: `/accounts/${CASH}`,
    prepare: async (book) =>
      recordSale(book, {
        contactId: await addContact(book, { name: "Ann Lee", type: "both" }),
        lines: linesFor(80_00),
      }),
  });
  await tap(page, "Money in");
  await field(page, "Amount").fill("30");
  await tap(page, /^Contact/);
  await page.getByRole("dialog").getByText("Ann Lee").click();
  await expect(shown(page, "Ann Lee will owe you $50.00.")).toBeVisible();
  await page.getByRole("radio", { name: "What you owe" }).click();
  await expect(shown(page, "You will owe Ann Lee $30.00.")).toBeVisible();
  await page.getByRole("radio", { name: "What they owe" }).click();
  await tap(page, "Save");

  await tap(page, "Close the day");
  await field(page, "Counted").fill("0");
  await expect(button(page, /^Ann Lee Bill collected/)).toBeVisible();
  await field(page, "Counted").fill("26");
  await tap(page, "Add a missing entry");
  await expect(page.getByRole("textbox", { name: "Amount" })).toHaveValue("4.00");
  await tap(page, "More");
  await page.getByRole("searchbox").fill("Tea & <milk>");
  await pick(page, "Add “Tea & <milk>”");
  await tap(page, "Save");
  await expect(shown(page, "It agrees.")).toBeVisible();
  await tap(page, "Close the day");
  await tap(page, "Done");

  await tap(page, /^Tea & <milk>/);
  await tap(page, "Correct");
  await field(page, "Amount").fill("5");
  await tap(page, "Save");
  await tap(page, "After the count");
  await expect(page.getByRole("status")).toContainText("corrected");
  await page.goto(`/accounts/${CASH}`);
  await rows(page).toEqual([
    "Tea & <milk> -$5.00 $25.00",
    "Tea & <milk> Voided -$4.00 $30.00",
    "Ann Lee Bill collected $30.00 $30.00",
  ]);
});
