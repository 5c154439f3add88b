import { addContact } from "@/ledger/contacts/operations";
import { addProduct } from "@/ledger/products/operations";
import { addWarehouse } from "@/ledger/stock/warehouses";
import { expect, expectAccessible, openApp, test } from "./support";

const button = (scope, name) => scope.getByRole("button", { name, exact: typeof name === "string" });
const field = (scope, name) => scope.getByRole("textbox", { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const levels = (page) => page.getByTestId("stock-levels").filter({ visible: true });
const lines = (page) => page.getByTestId("stock-line");

const RICE = {
  name: "Rice",
  sku: "R-001",
  purchasePrice: 2_00,
  salePrice: 5_00,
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
  await button(page, "Transfer").click();
  await field(page, "Quantity").fill("6");
  await expect(page.getByText("This takes 1 product below zero.")).toBeVisible();
  await expect(button(page, "Save anyway")).toBeVisible();
  await field(page, "Quantity").fill("3");
  await expect(lines(page)).toContainText("Main5 now, 2 afterB0 now, 3 after");
  await expectAccessible(page);
  await button(page, "Save").dblclick();

  await expect(levels(page)).toHaveText(/Main2\W*B3$/);
  await expect(page.getByRole("group").filter({ hasText: "In stock" })).toHaveText("In stock5");
  await expectAccessible(page);

  await button(page, "View").click();
  await button(page, "Undo").click();
  await button(page.getByRole("dialog"), "Undo").click();
  await expect(shown(page, "This no longer counts")).toBeVisible();
  await button(page, "Back").click();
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
      await addProduct(book, { name: "Oil", purchasePrice: 9_00 });
      return addProduct(book, { name: "Tea", unit: "kg", salePrice: 8_00 });
    },
  });
  const search = page.getByLabel("Name, SKU or barcode");
  await search.fill("oil");
  await button(page, /Oil/).click();
  for (const code of ["R-001", "R-001"]) {
    await search.fill(code);
    await search.press("Enter");
  }
  await button(page, "Add another product").click();
  await button(page.getByRole("dialog"), /Tea/).click();
  await button(page, "Remove Oil").click();
  await expect(field(lines(page).first(), "Quantity")).toHaveValue("2");
  await field(lines(page).last(), "Quantity").fill("2,5");
  await button(page, /^Supplier/).click();
  await button(page, /Mill & Sons/).click();
  await page.getByRole("radio", { name: "Owed" }).click();
  await button(page, "Save").click();
  await expect(lines(page).last()).toContainText("Enter the unit cost.");

  await field(lines(page).last(), "Unit cost").fill("4");
  await expect(page.getByRole("group").filter({ hasText: /^Total/ })).toHaveText("Total$15.40");
  await button(page, "Save").click();
  await expect(page.getByRole("status")).toContainText("Stock added");

  await page.goto(`/products/${tea}`);
  await expect(levels(page)).toHaveText(/Main2.5 kg$/);
  await expect(page.getByRole("group").filter({ hasText: "Purchase price" })).toContainText("$4.00");
  await expect(button(page, /PIN-2026-0001/)).toContainText("+2.5 kg");
});

test("a count survives a restart, keeps a sale made meanwhile, and warns of back-dating", async ({
  page,
}) => {
  const id = await openApp(page, { route: "/stock/count", prepare: (book) => addProduct(book, RICE) });
  await button(page, /Rice/).click();
  await field(page, "On the shelf now").fill("4");
  await button(page, "Done").click();
  await expect(page.getByRole("radio", { name: "Counted (1)" })).toBeVisible();
  await button(page, "Back").click();
  await expect(shown(page, "Unfinished").or(shown(page, "Quick sale")).first()).toBeVisible();

  await page.goto("/sale");
  await button(page, /Add Rice/).click();
  await button(page, /Save sale/).click();
  await expect(page.getByRole("status")).toBeVisible();

  await page.goto("/stock/count");
  await expect(button(page, /Counted 4, book 5/)).toBeVisible();
  await button(page, "Review differences").click();
  await expect(page.getByRole("group").filter({ hasText: "Value" })).toContainText("-$2.00");
  await expectAccessible(page);
  await button(page, "Apply count").click();
  await expect(page.getByRole("status")).toContainText("Count applied");

  await page.goto(`/products/${id}`);
  await expect(levels(page)).toHaveText(/Main3$/);
  await button(page, "Stock entry").click();
  await page.getByLabel(/^Date/).fill("2026-03-10");
  await expect(page.getByText(/Rice was counted on Mar 16, 2026/)).toBeVisible();
});

test("a new product shows its margin, runs low after spoilage, and is reordered", async ({ page }) => {
  await openApp(page, {
    route: "/products",
    prepare: (book) => addContact(book, { name: "Mill", type: "supplier" }),
  });
  await button(page, "Add product").click();
  const typed = {
    Name: "Flour",
    "Sale price": "2",
    "Purchase price": "1.50",
    "Opening stock": "6",
    "Minimum stock": "5",
  };
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await expect(page.getByText("Margin: $0.50 each (25%)")).toBeVisible();
  await button(page, "kg").click();
  await expectAccessible(page);
  await button(page, "Save").click();

  await button(page, /Flour.*6 kg/).click();
  await button(page, "More actions").click();
  await expect(button(page, "Delete")).toHaveCount(0);
  await button(page, /Take out stock/).click();
  await field(page, "Quantity").fill("2");
  await button(page, "Save").click();
  await expect(levels(page)).toHaveText(/Main4 kg$/);
  await button(page, "Back").click();

  await page.getByRole("checkbox", { name: "Low stock" }).click();
  await expect(button(page, /Flour/)).toContainText("Reorder 6");
  await expectAccessible(page);
  await button(page, "Reorder 1 product").click();
  await button(page, "Choose a supplier").click();
  await button(page, /Mill/).click();
  await expect(page).toHaveURL(/\/documents\/1\/edit/);
  await page.goto("/products?filter=low");
  await expect(button(page, /Flour/)).toContainText("6 on order");
});

test("a warehouse is added, renamed, made the default, and deleted only when empty", async ({ page }) => {
  await openApp(page, { route: "/warehouses", prepare: (book) => addProduct(book, RICE) });
  const choose = async (action) => {
    await button(page, "More actions").click();
    await button(page.getByRole("dialog"), action).click();
  };
  await expect(button(page, /Main/)).toContainText("$10.00");
  for (const name of ["Van", "Shed"]) {
    await button(page, "Add warehouse").click();
    await field(page, "Name").fill(name);
    await button(page, "Save").click();
  }

  await button(page, /Shed/).click();
  await choose("Delete");
  await button(page.getByRole("dialog"), "Delete").click();
  await button(page, /Van/).click();
  await choose("Rename");
  await field(page, "Name").fill("Lorry");
  await button(page, "Save").click();
  await choose(/Make default/);
  await button(page, "Back").click();
  await expect(button(page, /Lorry/)).toContainText("Default");
  await expect(button(page, /Shed \d/)).toHaveCount(0);

  await button(page, /Main/).click();
  await choose("Delete");
  await expect(shown(page, "This warehouse’s stock is not zero.")).toBeVisible();
});

test("at the free limit Add opens Upgrade, and deleting an unused product frees a slot", async ({ page }) => {
  await openApp(page, {
    route: "/products",
    prepare: async (book) => {
      for (let number = 10; number < 25; number++) await addProduct(book, { name: `Item ${number}` });
    },
  });
  await button(page, "Add product").click();
  await expect(page).toHaveURL(/\/upgrade/);
  await button(page, "Back").click();
  await button(page, /Item 10/).click();
  await button(page, "More actions").click();
  await button(page, "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await button(page, "Add product").click();
  await expect(page.getByRole("heading", { name: "New product" })).toBeVisible();
});
