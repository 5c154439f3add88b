import type { Page } from "@playwright/test";
import type { Book } from "@/ledger/book";
import { addContact } from "@/ledger/contacts/operations";
import { recordSale } from "@/ledger/documents/sale";
import { addProduct } from "@/ledger/products/operations";
import { addWarehouse } from "@/ledger/stock/warehouses";
import { countTaps, expect, expectAccessible, openApp, test } from "./support";
import { button, field, fill, shown, tap } from "./support/steps";

const total = (page: Page) => page.getByTestId("sale-total");

async function search(page: Page, text: string) {
  await page.getByRole("searchbox").fill(text);
}

async function enterCode(page: Page, code: string) {
  await search(page, code);
  await page.keyboard.press("Enter");
}

/** Product A: 10 in Main at 100.00 with 20 % VAT. Ann pays in 30 days, and has bought before. */
async function shop(book: Book) {
  const productId = await addProduct(book, {
    name: "Product A",
    barcode: "0042563008123",
    salePrice: "10000",
    vatRate: 20_000,
    openingStock: { qty: 10_000 },
  });
  await addContact(book, { name: "Aaron" });
  const contactId = await addContact(book, { name: "Ann Lee", paymentTermDays: 30, creditLimit: 200_00 });
  const lines = [{ description: "Delivery", qty: 1000, unitPrice: "0" }];
  await recordSale({ ...book, today: "2026-03-02" }, { contactId, lines });
  return { productId, contactId };
}

test("acceptance check 2: a cash sale of 2 takes stock to 8 and cash to 240, once, and survives a reload", async ({
  page,
}) => {
  await openApp(page, { prepare: shop });
  await tap(page, "Quick sale");
  await tap(page, "Add Product A");
  await tap(page, "One more Product A");
  await expect(total(page)).toContainText("Total, with $40.00 VAT$240.00");
  await expectAccessible(page);

  await tap(page, "Back");
  await expect(button(page, "Continue sale (1 item)")).toBeVisible();
  await page.reload();
  await tap(page, "Continue sale (1 item)");
  await expect(total(page)).toContainText("$240.00");
  await expect(button(page, "Save sale")).toBeEnabled();
  await button(page, "Save sale").evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(page.getByRole("status")).toContainText("Sale of $240.00 saved");
  await expectAccessible(page);
  await tap(page, /Open INV-2026-0002/);
  await expect(shown(page, "Paid")).toBeVisible();
  await expect(shown(page, "$240.00")).toBeVisible();

  await page.goto("/");
  await expect(page.getByTestId("sold")).toHaveText("1 sale today$240.00");
  await page.getByTestId("sold").click();
  await expect(page.getByTestId("takings")).toContainText(/Cash\$240\.00/);
  await tap(page, "Back");
  await tap(page, "Quick sale");
  await expect(page.getByTestId("line")).toHaveCount(0);
  await search(page, "product");
  await expect(button(page, /^Product A/)).toContainText("8 in stock");
});

test("acceptance check 3: a credit sale takes 5 taps and falls due in 30 days, and a cash sale takes 3", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, { prepare: shop });
  const cashTaps = await countTaps(page, async () => {
    await tap(page, "Quick sale");
    await tap(page, "Add Product A");
    await tap(page, "Save sale");
  });
  expect(cashTaps).toBe(3);

  const creditTaps = await countTaps(page, async () => {
    await tap(page, "Next sale");
    await tap(page, "Add Product A");
    await page.getByRole("radio", { name: "Credit" }).click();
    await expect(button(page, /^(Ann Lee|Aaron)/)).toHaveText([/Ann Lee/, /Aaron/]);
    await tap(page, /^Ann Lee/);
    await tap(page, "Save sale");
  });
  expect(creditTaps).toBe(5);
  await expect(page.getByRole("status")).toContainText("$120.00 on credit to Ann Lee");
  await expect(page.getByTestId("sold")).toHaveText("2 sales today$240.00");
  await expect(page.getByTestId("received")).toContainText("$120.00");
  await tap(page, /Open INV-2026-0003/);
  await expect(shown(page, "Apr 15, 2026")).toBeVisible();

  await page.goto("/sale");
  await tap(page, "Add Product A");
  await page.getByRole("radio", { name: "Credit" }).click();
  await expect(button(page, /^Ann Lee/)).toContainText("$120.00Owes you");
  await tap(page, /^Ann Lee/);
  await expect(shown(page, "This takes Ann Lee $40.00 over their credit limit of $200.00.")).toBeVisible();
});

test("a sale takes codes, fractions, a discount, a bare amount, a new customer and part payment", async ({
  page,
}) => {
  await openApp(page, {
    route: "/sale",
    prepare: async (book) => {
      await shop(book);
      const warehouseId = await addWarehouse(book, "Back room");
      await addProduct(book, {
        name: "Pagès tea",
        salePrice: "400",
        openingStock: { qty: 7_000, warehouseId },
      });
    },
  });
  await enterCode(page, "042563008123");
  await tap(page, "Quantity of Product A: 1");
  await field(page, "Quantity").fill("1.2.3");
  await field(page, "Discount").fill("10");
  await tap(page, "Done");
  await expect(page.getByRole("alert")).toHaveText("Enter a number, using digits.");
  await field(page, "Quantity").fill("99990000000");
  await tap(page, "Done");
  await expect(page.getByRole("alert")).toHaveText("This number is too large.");
  await field(page, "Quantity").fill("0,5");
  await tap(page, "Done");
  await expect(total(page)).toContainText("$54.00");

  await search(page, "pages");
  await tap(page, /^Pagès tea/);
  await expect(shown(page, "None here. Back room has 7.")).toBeVisible();
  await tap(page, "Remove Pagès tea");
  await tap(page, "Undo");

  await enterCode(page, "4006381333931");
  await expect(shown(page, "No product has the code 4006381333931.")).toBeVisible();
  await field(page, "Name").fill("Pen");
  await field(page, "Sale price").fill("1,5");
  await tap(page, "Save");
  await tap(page, "Other item");
  await field(page, "Amount").fill("0.50");
  await tap(page, "Add");
  await expect(page.getByTestId("line")).toHaveCount(4);
  await expect(total(page)).toContainText("$60.00");

  await tap(page, "Cash given");
  await tap(page, "$100.00");
  await expect(page.getByRole("dialog")).toContainText("Change$40.00");
  await field(page, "Cash given").fill("25");
  await tap(page, "Put the rest on credit");
  await tap(page, "New customer");
  await field(page, "Name").fill("O'Neil & <Sons>");
  await tap(page, "Save");
  await expect(button(page, "Customer: O'Neil & <Sons>").last()).toBeVisible();
  await tap(page, "Save sale");
  await expect(page.getByRole("status")).toContainText("$35.00 on credit to O'Neil & <Sons>");
  await expect(page.getByTestId("received")).toContainText("$25.00");
});

test("a customer in another currency gets their last price, is asked for the rest, and needs an account", async ({
  page,
}) => {
  await openApp(page, {
    route: (contactId) => `/sale?contactId=${contactId}`,
    prepare: async (book) => {
      const { productId } = await shop(book);
      await addProduct(book, { name: "Repair", kind: "service", salePrice: "3000" });
      const contactId = await addContact(book, { name: "Sato", currency: "JPY" });
      await recordSale(book, { contactId, lines: [{ productId, qty: 1000, unitPrice: "15000" }] });
      return contactId;
    },
  });
  await tap(page, "Add Product A");
  await expect(total(page)).toContainText("¥18,000");
  await tap(page, "Add Repair");
  await expect(page.getByRole("dialog")).toContainText("Price of Repair");
  await field(page, "Amount").fill("4000");
  await tap(page, "Add");
  await tap(page, "Save sale");
  await expect(field(page, "Name")).toHaveValue("Cash JPY");
  await tap(page, "Save");
  await expect(page.getByRole("radio", { name: "Cash JPY" })).toBeChecked();
  await tap(page, "Save sale");
  await expect(page.getByTestId("received")).toContainText("¥22,000");
});

test("the scanner stays open for item after item, and through creating a product", async ({ page }) => {
  await openApp(page, { route: "/sale", prepare: shop });
  await tap(page, "Scan");
  const scanner = page.getByRole("dialog").first();
  for (const code of ["0042563008123", "042563008123", "96385074"]) {
    await scanner.getByRole("textbox").fill(code);
    await page.keyboard.press("Enter");
  }
  await field(page, "Name").fill("Gum");
  await field(page, "Sale price").fill("1");
  await tap(page, "Save");
  await expect(scanner).toContainText(/Gum.*\$241\.00/);
  await scanner.getByRole("textbox").fill("]d20100042563008123");
  await tap(page, "Done");
  await expect(button(page, "Quantity of Product A: 3")).toBeVisible();

  // A part of a barcode adds nothing, and is a code to a new product.
  await enterCode(page, "5630");
  await expect(page.getByRole("alert")).toContainText("No product has the code 5630.");
  await tap(page, "Create product with this code");
  await expect(field(page, "Name")).toHaveValue("");
  await fill(page, { Name: "Bananas", "Sale price": "2" });
  await tap(page, "kg");
  await tap(page, "Save");
  await field(page, "Weight or sum").fill("1.5");
  await tap(page, /^1.5 kg/);
  await expect(total(page)).toContainText("$364.00");
  await expect(button(page, "Add Bananas")).toContainText("$2.00 / kg");
});
