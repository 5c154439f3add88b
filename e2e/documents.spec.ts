import type { Page } from "@playwright/test";
import type { Book } from "@/ledger/book";
import { updateBusiness } from "@/ledger/business/operations";
import { addContact } from "@/ledger/contacts/operations";
import { createDocument } from "@/ledger/documents/operations";
import { recordSale } from "@/ledger/documents/sale";
import { addProduct } from "@/ledger/products/operations";
import { countAccount, countStock } from "../tests/support/counts";
import { countTaps, expect, expectAccessible, openApp, setToday, test } from "./support";
import { sharedPdf } from "./support/pdf";
import { button, chooseAction, field, fill, part, pick, sheet, shown, tap } from "./support/steps";

/** Rice costs 100.00 with 10 in stock, and Oil 5.00 with 1. The lines come to 246.00 with VAT. */
async function stockShop(book: Book) {
  await updateBusiness(book, { address: "4 Market Street", taxNumber: "US123" });
  const contactId = await addContact(book, { name: "Ann Lee", paymentTermDays: 30 });
  await addProduct(book, {
    name: "Rice",
    salePrice: "10000",
    vatRate: 20_000,
    openingStock: { qty: 10_000 },
  });
  await addProduct(book, { name: "Oil", salePrice: "500", vatRate: 20_000, openingStock: { qty: 1_000 } });
  const lines = [
    { productId: 1, qty: 2_000 },
    { productId: 2, qty: 1_000 },
  ];
  return { contactId, lines, side: "sale" as const };
}

const openDocument = (page: Page, prepare: (book: Book) => Promise<number>) =>
  openApp(page, { prepare, route: (id) => `/documents/${id}` });

async function expectRiceInStock(page: Page, qty: number) {
  await page.goto("/documents/new?type=quote");
  await tap(page, "Add products");
  await expect(sheet(page).getByRole("button", { name: /Rice/ })).toContainText(`${qty} in stock`);
}

test("acceptance check 7: a quote becomes an order, an invoice and a delivery note in 3 taps", async ({
  page,
}) => {
  await openDocument(page, async (book) =>
    createDocument(book, { ...(await stockShop(book)), type: "quote" }),
  );
  const taps = await countTaps(page, async () => {
    for (const next of ["order", "invoice", "delivery note"]) await tap(page, `Convert to ${next}`);
    await expect(page.getByRole("status")).toContainText("DEL-2026-0001 is issued");
  });
  expect(taps).toBe(3);

  for (const [step, status] of [
    ["Quote: QUO-2026-0001", /Converted/],
    ["Order: ORD-2026-0001", /Converted/],
    ["Invoice: INV-2026-0001", /Still due\$246\.00ConvertedUnpaid.*Apr 15, 2026/],
    ["Delivery note: DEL-2026-0001", /Issued/],
  ] as const) {
    await tap(page, step);
    await expect(shown(page, step.split(": ")[1]!)).toBeVisible();
    await expect(part(page, "overview")).toContainText(status);
    await expect(part(page, "line")).toHaveText(["Rice2 × $100.00$200.00", "Oil1 × $5.00$5.00"]);
  }
  await expectAccessible(page);
  await expectRiceInStock(page, 8);
});

test("a double tap makes one follower, and short stock is told before the tap", async ({ page }) => {
  await openDocument(page, async (book) => {
    const lines = [{ productId: 2, qty: 3_000 }];
    return createDocument(book, { ...(await stockShop(book)), lines, type: "quote", draft: true });
  });
  await button(page, "Convert to order").dblclick();
  await expect(shown(page, "Not enough stock: Oil is 2 short.")).toBeVisible();
  await expect(part(page, "line")).toContainText("Only 1 in stock");

  // A slow one, whose second tap comes just as the follower's own button appears under the finger.
  const main = button(page, "Convert to invoice");
  await main.evaluate((first) => {
    const { x, y, width, height } = first.getBoundingClientRect();
    new MutationObserver((_, observer) => {
      if (!document.body.innerText.includes("Convert to delivery note")) return;
      observer.disconnect();
      (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
    }).observe(document.body, { childList: true, subtree: true, characterData: true });
  });
  await main.click();
  await button(page, "Convert to delivery note").click({ trial: true });

  await page.goto("/documents");
  await expect(page.getByRole("button", { name: /Ann Lee/ })).toHaveText([
    /INV-2026-0001/,
    /ORD-2026-0001/,
    /QUO-2026-0001/,
  ]);
});

test("a quote is typed, survives a restart unfinished, and is revised under its number", async ({ page }) => {
  await openApp(page, { prepare: stockShop, route: "/documents" });
  await tap(page, "Write a quote");
  await tap(page, "Add products");
  await sheet(page).getByRole("button", { name: /^Rice/ }).click();
  await tap(page, "Done");
  await tap(page, "Other item");
  await sheet(page).getByRole("textbox", { name: "Description" }).fill("Carriage");
  await sheet(page).getByRole("textbox", { name: "Price" }).fill("10,50");
  await sheet(page).getByRole("button", { name: "Add", exact: true }).click();
  await tap(page, "Issue");
  await expect(page.getByRole("alert")).toContainText("Choose a contact.");

  await page.goto("/documents/new?type=quote");
  await expect(shown(page, "Add products, or type any other item.")).toBeVisible();
  // shot:blank
  await page.getByRole("button", { name: /Not saved yet · 2 items/ }).click();
  await tap(page, /^Customer:/);
  await sheet(page)
    .getByRole("button", { name: /Ann Lee/ })
    .click();
  await expect(part(page, "totals")).toContainText("VAT 20% on $100.00$20.00Total$130.50");
  await expectAccessible(page);
  // shot:editor
  await button(page, "Issue").dblclick();
  await expect(part(page, "overview")).toContainText("$130.50Not sent");
  // shot:quote

  await chooseAction(page, "Edit");
  await tap(page, "One more Rice");
  await tap(page, "Back");
  await tap(page, "Convert to order");
  await expect(sheet(page)).toContainText("Your changes to this document are not saved yet.");
  await tap(page, "Open my changes");
  await tap(page, "Save");
  await chooseAction(page, "Mark accepted");
  await expect(part(page, "overview")).toContainText("$250.50Accepted");
  await expect(shown(page, "not saved yet")).toHaveCount(0);

  await chooseAction(page, "Duplicate");
  await tap(page, "Save draft");
  await expect(part(page, "overview")).toContainText("$250.50Draft");
  await chooseAction(page, "Delete");
  await sheet(page).getByRole("button", { name: "Delete" }).click();
  await expect(part(page, "overview")).toContainText("Accepted");
  await page.goto("/documents");
  await expect(page.getByRole("button", { name: /Ann Lee/ })).toHaveText([/QUO-2026-0001/]);
});

test("last month's invoice offers a return first, which says what it will do", async ({ page }) => {
  await openDocument(page, async (book) => {
    const sale = { ...(await stockShop(book)), date: "2026-02-10", accountId: 1, paid: 200_00 };
    return (await recordSale(book, sale)).id;
  });
  await chooseAction(page, "Cancel document");
  await expect(sheet(page)).toContainText("This invoice is from February 2026.");
  await tap(page, "Make a return instead");
  await page.getByRole("checkbox", { name: /Oil/ }).click();
  const rice = page.getByRole("textbox", { name: "Quantity of Rice returned" });
  await rice.fill("3");
  await tap(page, "Review");
  await expect(shown(page, "Rice: This is more than the quantity left to return.")).toBeVisible();
  await rice.fill("1");
  // shot:return
  await tap(page, "Review");
  await page.getByRole("radio", { name: "Give it back" }).click();
  for (const effect of [
    "$46.00 comes off what is still due on INV-2026-0001.",
    "The goods go back into Main.",
    "$74.00 is paid out of Cash.",
    "The balance with Ann Lee goes from $46.00 to $0.00.",
  ])
    await expect(sheet(page)).toContainText(effect);
  await expectAccessible(page);
  await tap(page, "Issue credit note");
  await expect(page.getByRole("button", { name: /Money out/ })).toContainText("$74.00");

  await tap(page, "Invoice: INV-2026-0001");
  await expect(part(page, "overview")).toContainText("Paid and credited");
  await chooseAction(page, "Cancel document");
  await expect(sheet(page)).toContainText("CRN-2026-0001 was made from this document.");
  await expectRiceInStock(page, 9);
});

test("a walk-in's sale is cancelled with its money given back, and an amount is credited", async ({
  page,
}) => {
  await openDocument(page, async (book) => {
    const { lines } = await stockShop(book);
    return (await recordSale(book, { lines, accountId: 1 })).id;
  });
  await expect(part(page, "overview")).toContainText(/Walk-in.*\$246\.00Paid/);
  await chooseAction(page, "Cancel document");
  await expect(sheet(page)).toContainText("$246.00 is paid out of Cash.");
  await sheet(page).getByRole("button", { name: "Cancel document" }).click();
  await expect(part(page, "overview")).toContainText("Cancelled");
  await expect(page.getByRole("button", { name: /Money given back/ })).toContainText("$246.00");

  await page.goto("/documents/credit?contactId=1&side=sale");
  await tap(page, "Credit an amount");
  await sheet(page).getByRole("textbox", { name: "Price" }).fill("15");
  await sheet(page).getByRole("button", { name: "Add", exact: true }).click();
  await tap(page, "Review");
  await expect(sheet(page)).toContainText(/No stock moves\..*goes from \$0\.00 to -\$15\.00/);
  await tap(page, "Issue credit note");
  await expect(part(page, "overview")).toContainText("Credit left$15.00");
  await chooseAction(page, "Refund");
  await expect(field(page, "Amount")).toHaveValue("15.00");
  await expectRiceInStock(page, 10);
});

test("the list filters and searches, and a raised number is carried on from", async ({ page }) => {
  await openApp(page, {
    route: "/settings/numbers",
    prepare: async (book) => {
      const document = await stockShop(book);
      await recordSale(book, { ...document, date: "2026-01-05", accountId: 1, paid: 46_00 });
      await createDocument(book, { ...document, type: "order" });
      await createDocument(book, { ...document, type: "delivery" });
    },
  });
  await page.getByRole("button", { name: /INV-2026-0002/ }).click();
  await page.getByRole("textbox", { name: "Next number" }).fill("1");
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toContainText("enter 2 or higher");
  await page.getByRole("textbox", { name: "Next number" }).fill("5000");
  await tap(page, "Save");
  // shot:numbers
  await page.getByRole("button", { name: /INV-2026-5000/ }).click();
  await page.getByRole("textbox", { name: "Next number" }).fill("500");
  await tap(page, "Save");
  await expect(page.getByRole("button", { name: /INV-2026-0500/ })).toBeVisible();

  const rows = page.getByRole("button", { name: /Ann Lee/ });
  await page.goto("/documents?status=pending");
  await expect(rows).toHaveText([/ORD-2026-0001/]);
  await tap(page, "Clear");
  await page.getByRole("button", { name: /^Overdue/ }).click();
  await expect(rows).toHaveText([/INV-2026-0001 · Jan 5\$246\.0040 days late\$200\.00 due/]);
  await expectAccessible(page);
  await tap(page, "Status: Overdue");
  await page.getByRole("radio", { name: "Not yet invoiced" }).click();
  await expect(rows).toHaveText([/DEL-2026-0001/]);
  await rows.click();
  await tap(page, "Convert to invoice");
  await expect(page.getByRole("status")).toContainText("INV-2026-0500 is issued");
  await tap(page, "Back");
  await tap(page, "Show all documents");
  await page.getByRole("searchbox").or(page.getByRole("textbox")).fill("500");
  await expect(rows).toHaveText([/INV-2026-0500/]);
});

test("an order with a deposit is filled as last time, and delivered in two parts", async ({ page }) => {
  await openApp(page, {
    route: "/documents/new?type=order&contactId=1",
    prepare: async (book) => {
      const sale = await stockShop(book);
      const productId = await addProduct(book, {
        name: "Flour",
        unit: "kg",
        salePrice: "200",
        openingStock: { qty: 31_000 },
      });
      await recordSale(book, {
        ...sale,
        lines: [{ productId, qty: 20_000 }],
        accountId: 1,
        date: "2026-03-02",
      });
    },
  });
  // shot:same
  await tap(page, /^Same as last time/);
  await tap(page, "Add products");
  await sheet(page).getByRole("button", { name: /^Oil/ }).click();
  await tap(page, "Done");
  await tap(page, "Issue");
  await chooseAction(page, "Take a deposit");
  await pick(page, "50% · $23.00");
  // shot:deposit
  await tap(page, "Save");
  await expect(part(page, "overview")).toContainText("Total$46.00Deposit paid$23.00");
  // shot:order
  expect(await sharedPdf(page, "order")).toMatch(/Deposit paid \$23.00\s+Left to pay \$23.00/);
  await expect(button(page, "Take the 11 kg, and keep 9 kg on order")).toBeVisible();

  await tap(page, "In parts");
  await page.getByRole("radio", { name: "Delivery note" }).click();
  await expect(field(page, "Quantity of Flour taken")).toHaveValue("11");
  await expectAccessible(page);
  // shot:take
  await tap(page, "Issue");
  expect(await sharedPdf(page, "first")).toMatch(/DEL-2026-0001[^]*Flour 11 kg\s+2 Oil 1\n/);
  await tap(page, "Convert to invoice");
  await expect(part(page, "overview")).toContainText("Total$28.00Still due$5.00");
  // shot:invoice
  expect(await sharedPdf(page, "invoice")).toMatch(/Deposit paid \$23.00\s+Still due \$5.00/);

  await tap(page, "Order: ORD-2026-0001");
  await expect(part(page, "line")).toHaveText([/11 taken · 9 leftOut of stock/, /All taken/]);
  // shot:partial
  await tap(page, "Deliver the rest");
  await expect(page.getByRole("status")).toContainText("DEL-2026-0002 is issued");
  const second = await sharedPdf(page, "second");
  expect(second).toMatch(/Made from ORD-2026-0001[^]*Flour 9 kg/);
  expect(second).not.toContain("Oil");
  await tap(page, "Order: ORD-2026-0001");
  await expect(part(page, "overview")).toContainText("Converted");
});

test("a purchase is received before its bill, which takes the supplier's number, prices and total", async ({
  page,
}) => {
  await openDocument(page, async (book) => {
    await stockShop(book);
    const contactId = await addContact(book, { name: "Mill", type: "supplier", currency: "EUR" });
    const bought = { side: "purchase", contactId } as const;
    const carriage = [{ description: "Carriage", qty: 1_000, unitPrice: "900" }];
    await createDocument(book, { ...bought, type: "invoice", lines: carriage, reference: "BB 4470" });
    return createDocument(book, {
      ...bought,
      type: "order",
      lines: [{ productId: 1, qty: 20_000, unitPrice: "6000" }],
    });
  });
  // shot:po
  await tap(page, "Receive goods");
  await fill(page, { "Quantity of Rice taken": "15" });
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toBeVisible();
  await field(page, /EUR/).fill("1.1");
  await tap(page, "Save");
  await expect(part(page, "overview")).toContainText("Not yet invoiced");

  await tap(page, "Enter their bill");
  await fill(page, { "Their bill number": "bb 4470" });
  await expect(shown(page, "This bill number is already on PIN-2026-0001")).toBeVisible();
  // shot:bill
  await fill(page, {
    "Their bill number": "BB 4471",
    "Price of Rice": "62",
    "Total on their bill": "1116.01",
  });
  await button(page, "Save").dblclick();
  await expect(part(page, "overview")).toContainText("Still due€1,116.01");
  // shot:billed
  expect(await sharedPdf(page, "bill")).toMatch(
    /PIN-2026-0002[^]*BB 4471[^]*Rice 15 62.00 930.00 20% 186.00[^]*Total €1,116.01/,
  );

  await page.goto("/documents");
  // shot:list
  await page.getByRole("searchbox").or(page.getByRole("textbox")).fill("4471");
  await expect(page.getByRole("button", { name: /Mill/ })).toHaveText([/PIN-2026-0002/]);
  await expectRiceInStock(page, 25);
});

test("an invoice is corrected and keeps its payment, and then repeats", async ({ page }) => {
  await openDocument(
    page,
    async (book) => (await recordSale(book, { ...(await stockShop(book)), accountId: 1, paid: 46_00 })).id,
  );
  await tap(page, "More actions");
  // shot:menu
  await tap(page, "Correct");
  await tap(page, "One more Rice");
  // shot:correct
  await tap(page, "Issue corrected copy");
  await expect(part(page, "overview")).toContainText(/Total\$366.00Still due\$320.00.*INV-2026-0001/);

  await chooseAction(page, "Repeat");
  await tap(page, /^How often/);
  await pick(page, "Every week");
  // shot:repeat
  await tap(page, "Save");
  await expect(part(page, "overview")).toContainText("Every week · Next on Mar 23, 2026");
  // shot:corrected
  await setToday(page, "2026-04-07");
  await page.goto("/");
  await expect(shown(page, "3 invoices are ready")).toBeVisible();
  // shot:today
  await button(page, "Issue 3 invoices").dblclick();
  await tap(page, "Send");
  await expect(page.getByRole("button", { name: /INV-2026/ })).toHaveText([
    /0002 · Mar 16/,
    /0003 · Mar 23/,
    /0004 · Mar 30/,
    /0005 · Apr 6/,
  ]);
  await expect(shown(page, "Next on Apr 13, 2026")).toBeVisible();
  // shot:repeats
});

test("a sale that was entered twice is cancelled after the counts, which stay true", async ({ page }) => {
  await openDocument(page, async (book) => {
    await stockShop(book);
    const sell = () => recordSale(book, { lines: [{ productId: 1, qty: 1_000 }], accountId: 1 });
    await sell();
    const { id } = await sell();
    await countStock(book, { lines: [{ productId: 1, counted: 9_000 }] });
    await countAccount(book, { accountId: 1, counted: 120_00 });
    return id;
  });
  // shot:walkin
  await chooseAction(page, "Cancel document");
  // shot:why
  await tap(page, /^It was a mistake/);
  await expect(sheet(page)).toContainText("The payment of $120.00 in Cash is voided.");
  // shot:mistake
  await tap(page, "Cancel document");
  await expect(part(page, "overview")).toContainText("Cancelled");
  await page.goto("/accounts");
  await expect(page.getByRole("button", { name: /^Cash/ })).toContainText("$120.00");
  await expectRiceInStock(page, 9);
});
