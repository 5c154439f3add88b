import { addContact } from "@/ledger/contacts/operations";
import { addProduct } from "@/ledger/products/operations";
import { addWarehouse } from "@/ledger/stock/warehouses";
import { expect, expectAccessible, openApp, test } from "./support";
import { button, chooseAction, field, figure, part, shown, tap } from "./support/steps";

const levels = (page) => part(page, "stock-levels");
const lines = (page) => page.getByTestId("stock-line");

const RICE = {
  name: "Rice",
  sku: "R-001",
  purchasePrice: "200",
  salePrice: "500",
  openingStock: { qty: 5_000 },
};

test("acceptance check 8: a transfer of 3 of 5 leaves Main 2 and B 3, and can be undone", async ({
  page,
}) => {
  await openApp(page, {
    route: (id) => `/products/${id}`,
    prepare: async (book) => {
      await addWarehouse(book, "B");
      return addProduct(book, RICE);
    },
  });
  await tap(page, "Transfer");
  await field(page, "Quantity").fill("6");
  await expect(page.getByText("This takes 1 product below zero.")).toBeVisible();
  await expect(button(page, "Save anyway")).toBeVisible();
  await field(page, "Quantity").fill("3");
  await expect(lines(page)).toContainText("Main5 now, 2 afterB0 now, 3 after");
  await expectAccessible(page);
  await button(page, "Save").dblclick();

  await expect(levels(page)).toHaveText(/Main2\W*B3$/);
  await expect(figure(page, "In stock")).toHaveText("In stock5");
  await expectAccessible(page);

  await tap(page, "View");
  await tap(page, "Undo");
  await button(page.getByRole("dialog"), "Undo").click();
  await expect(shown(page, "This no longer counts")).toBeVisible();
  await tap(page, "Back");
  await expect(levels(page)).toHaveText(/Main5\W*B0$/);
});

test("a delivery of two products makes one invoice, moves stock once and sets a missing price", async ({
  page,
}) => {
  const tea = await openApp(page, {
    route: "/stock/entry",
    business: { defaultVat: 10_000 },
    prepare: async (book) => {
      await addContact(book, { name: "Mill & Sons", type: "supplier" });
      await addProduct(book, RICE);
      await addProduct(book, { name: "Oil", purchasePrice: "900" });
      return addProduct(book, { name: "Tea", unit: "kg", salePrice: "800" });
    },
  });
  const search = page.getByLabel("Name, SKU or barcode");
  await search.fill("oil");
  await tap(page, /Oil/);
  for (const code of ["R-001", "R-001"]) {
    await search.fill(code);
    await search.press("Enter");
  }
  await tap(page, "Add another product");
  await button(page.getByRole("dialog"), /Tea/).click();
  await tap(page, "Remove Oil");
  await expect(field(lines(page).first(), "Quantity")).toHaveValue("2");
  await field(lines(page).last(), "Quantity").fill("2,5");
  await tap(page, /^Supplier/);
  await tap(page, /Mill & Sons/);
  await page.getByRole("radio", { name: "Owed" }).click();
  await tap(page, "Save");
  await expect(lines(page).last()).toContainText("Enter the unit cost.");

  await field(lines(page).last(), "Unit cost").fill("4");
  await expect(figure(page, /^Total/)).toHaveText("Total$15.40");
  await tap(page, "Save");
  await expect(page.getByRole("status")).toContainText("Stock added");

  await page.goto(`/products/${tea}`);
  await expect(levels(page)).toHaveText(/Main2.5 kg$/);
  await expect(figure(page, "Purchase price")).toContainText("$4.00");
  await expect(button(page, /PIN-2026-0001/)).toContainText("+2.5 kg");
});

test("a count survives a restart, keeps a sale made meanwhile, and takes up a late delivery", async ({
  page,
}) => {
  const id = await openApp(page, { route: "/stock/count", prepare: (book) => addProduct(book, RICE) });
  await tap(page, /Rice/);
  await field(page, "On the shelf now").fill("4");
  await tap(page, "Done");
  await expect(page.getByRole("radio", { name: "Counted (1)" })).toBeVisible();
  await tap(page, "Back");
  await expect(shown(page, "Unfinished").or(shown(page, "Quick sale")).first()).toBeVisible();

  await page.goto("/sale");
  await tap(page, /Add Rice/);
  await tap(page, /Save sale/);
  await expect(page.getByRole("status")).toBeVisible();

  await page.goto("/stock/count");
  await expect(button(page, /Counted 4, book 5/)).toBeVisible();
  await tap(page, "Review differences");
  await expect(figure(page, "Value")).toContainText("-$2.00");
  await expectAccessible(page);
  await tap(page, "Apply count");
  await expect(page.getByRole("status")).toContainText("Count applied");

  await page.goto(`/products/${id}`);
  await expect(levels(page)).toHaveText(/Main3$/);
  await tap(page, "Stock entry");
  await page.getByLabel(/^Date/).fill("2026-03-10");
  await tap(page, "Save");
  await expect(page.getByRole("status")).toBeVisible();
  await expect(levels(page)).toHaveText(/Main3$/);
});

test("a new product shows its margin, runs low after spoilage, and is reordered", async ({ page }) => {
  await openApp(page, {
    route: "/products",
    prepare: (book) => addContact(book, { name: "Mill", type: "supplier" }),
  });
  await tap(page, "Add product");
  const typed = {
    Name: "Flour",
    "Sale price": "2",
    "Purchase price": "1.50",
    "Opening stock": "6",
    "Minimum stock": "5",
  };
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await expect(page.getByText("Margin: $0.50 each (25%)")).toBeVisible();
  await tap(page, "kg");
  await expectAccessible(page);
  await tap(page, "Save");

  await tap(page, /Flour.*6 kg/);
  await tap(page, "More actions");
  await expect(button(page, "Delete")).toHaveCount(0);
  await tap(page, /Take out stock/);
  await field(page, "Quantity").fill("2");
  await tap(page, "Save");
  await expect(levels(page)).toHaveText(/Main4 kg$/);
  await tap(page, "Back");

  await page.getByRole("checkbox", { name: "Low stock" }).click();
  await expect(button(page, /Flour/)).toContainText("Reorder 6");
  await expectAccessible(page);
  await tap(page, "Reorder 1 product");
  await tap(page, "Choose a supplier");
  await tap(page, /Mill/);
  await expect(page).toHaveURL(/\/documents\/1\/edit/);
  await page.goto("/products?filter=low");
  await expect(button(page, /Flour/)).toContainText("6 on order");
});

test("a warehouse is added, renamed, made the default, and deleted only when empty", async ({ page }) => {
  await openApp(page, { route: "/warehouses", prepare: (book) => addProduct(book, RICE) });
  await expect(button(page, /Main/)).toContainText("$10.00");
  for (const name of ["Van", "Shed"]) {
    await tap(page, "Add warehouse");
    await field(page, "Name").fill(name);
    await tap(page, "Save");
  }

  await tap(page, /Shed/);
  await chooseAction(page, "Delete");
  await button(page.getByRole("dialog"), "Delete").click();
  await tap(page, /Van/);
  await chooseAction(page, "Rename");
  await field(page, "Name").fill("Lorry");
  await tap(page, "Save");
  await chooseAction(page, /Make default/);
  await tap(page, "Back");
  await expect(button(page, /Lorry/)).toContainText("Default");
  await expect(button(page, /Shed \d/)).toHaveCount(0);

  await tap(page, /Main/);
  await chooseAction(page, "Delete");
  await expect(shown(page, "This warehouse’s stock is not zero.")).toBeVisible();
});

test("at the free limit Add opens Upgrade, and deleting an unused product frees a slot", async ({ page }) => {
  await openApp(page, {
    route: "/products",
    prepare: async (book) => {
      for (let number = 10; number < 25; number++) await addProduct(book, { name: `Item ${number}` });
    },
  });
  await tap(page, "Add product");
  await expect(page).toHaveURL(/\/upgrade/);
  await tap(page, "Back");
  await tap(page, /Item 10/);
  await tap(page, "More actions");
  await tap(page, "Delete");
  await button(page.getByRole("dialog"), "Delete").click();
  await tap(page, "Add product");
  await expect(page.getByRole("heading", { name: "New product" })).toBeVisible();
});
