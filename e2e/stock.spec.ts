import { addContact } from "@/ledger/contacts/operations";
import { createDocument } from "@/ledger/documents/operations";
import { addProduct } from "@/ledger/products/operations";
import { addWarehouse } from "@/ledger/stock/warehouses";
import { expect, expectAccessible, openApp, test } from "./support";
import { button, chooseAction, field, figure, fill, part, pick, sheet, shown, tap } from "./support/steps";

const levels = (page) => part(page, "stock-levels");
const lines = (page) => part(page, "line");
const search = (page) => page.getByLabel("Name, SKU or barcode").filter({ visible: true }).last();
const choose = (page, role, name) => page.getByRole(role, { name }).last().click();

async function typeAndEnter(page, text) {
  await search(page).fill(text);
  await search(page).press("Enter");
}

async function fillSheet(page, fields, done = "Done") {
  await fill(sheet(page), fields);
  await tap(sheet(page), done);
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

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
  await fillSheet(page, { Quantity: "6" });
  await expect(page.getByText("This takes 1 product below zero.")).toBeVisible();
  await expect(button(page, "Save anyway")).toBeVisible();
  await tap(page, /^Quantity of Rice/);
  await fillSheet(page, { Quantity: "3" });
  await expect(lines(page)).toContainText("Main: 5 now, 2 afterB: 0 now, 3 after");
  await expectAccessible(page);
  await button(page, "Save").dblclick();

  await expect(levels(page)).toHaveText(/Main2\W*B3$/);
  await expect(figure(page, "In stock")).toHaveText("In stock5");

  await tap(page, "View");
  await tap(page, "Undo");
  await tap(sheet(page), "Undo");
  await expect(shown(page, "This no longer counts")).toBeVisible();
  await tap(page, "Back");
  await expect(levels(page)).toHaveText(/Main5\W*B0$/);
});

test("pens are bought by the carton, counted in cartons and loose, and a dearer delivery is corrected", async ({
  page,
}) => {
  await openApp(page, { route: "/products/new" });
  await fill(page, { Name: "Pen", "Sale price": "12" });
  await tap(page, /^More details/);
  await tap(page, "Add a carton or pack");
  await tap(sheet(page), "Carton");
  await fill(sheet(page), { "Quantity in it": "144", "Purchase price": "1175" });
  await tap(sheet(page), "Done");
  await expect(field(page, "Purchase price")).toHaveValue("8.15972");
  await tap(page, "Save");

  await tap(page, /^Pen/);
  await tap(page, "Stock entry");
  await fillSheet(page, { Quantity: "3", "Item total": "39000" });
  await expect(lines(page)).toContainText("Stock: 0 now, 3 cartons after");
  await tap(page, "Save");
  await tap(page, "View");
  await tap(page, "Correct");
  await tap(page, /^Quantity of Pen/);
  await fillSheet(page, { "Item total": "3900" });
  await expect(lines(page)).toContainText("Your margin falls from 32% to 24.8%.");
  await choose(page, "checkbox", "Sell at $13.28");
  await expectAccessible(page);
  await tap(page, "Save");
  await expect(figure(page, "Value").filter({ visible: true })).toContainText("$3,900.00");
  await tap(page, "Back");
  await expect(figure(page, "Sale price")).toContainText("$13.28");
  await expect(shown(page, "Costs $1,300.00")).toBeVisible();

  await tap(page, "Count");
  await fill(sheet(page), { "Carton of 144": "2", Loose: "7" });
  await tap(sheet(page), "Done");
  await expect(button(page, /Counted 2 cartons \+ 7, book 3 cartons/)).toContainText("-137");
  await tap(page, "Apply count");
  await expect(figure(page, "In stock")).toHaveText("In stock2 cartons + 7");
  await tap(page, "Back");
  await expect(button(page, /^Pen/)).toContainText("2 cartons + 7 in stock");
});

test("an order from abroad is received in part through a restart, at what its bill came to", async ({
  page,
}) => {
  const rice = await openApp(page, {
    route: "/stock/entry",
    business: { defaultVat: 20_000 },
    prepare: async (book) => {
      const contactId = await addContact(book, { name: "Molino", type: "supplier", currency: "EUR" });
      const productId = await addProduct(book, RICE);
      const order = { side: "purchase", contactId, lines: [{ productId, qty: 20_000, unitPrice: "200" }] };
      await createDocument(book, { ...order, type: "order", draft: true });
      await createDocument(book, {
        ...order,
        type: "invoice",
        reference: "77",
        lines: [{ description: "Samples", qty: 1000, unitPrice: "0" }],
      });
      return productId;
    },
  });
  await tap(page, "Receive");
  await tap(page, /^Quantity of Rice/);
  await fillSheet(page, { Quantity: "15" });
  await expect(shown(page, "1 item stays on order")).toBeVisible();
  await choose(page, "radio", "Owed");
  await field(page, "Their bill number").fill("77");
  await expect(shown(page, /PIN-2026-0001/)).toBeVisible();
  await field(page, "Their bill number").fill("78");
  await choose(page, "switch", "This bill has no VAT");
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toContainText("Enter the rate");

  await page.reload();
  await expect(figure(page, /^Total/).last()).toHaveText("Total€30.00");
  await field(page, "Or what the bill came to").fill("33");
  await expect(field(page, "Rate for 1 EUR")).toHaveValue("1.1");
  await tap(page, "Save");
  await expect(button(page, /^Rice PIN-2026-0002/)).toContainText("+15");
  await page.goto(`/products/${rice}`);
  await expect(figure(page, "Average cost")).toContainText("$2.15");
  await tap(page, "Stock entry");
  await fillSheet(page, {});
  await tap(page, /^Supplier/);
  await tap(sheet(page), /^Molino/);
  await expect(part(page, "awaited-orders")).toContainText("POR-2026-0001");
});

test("a count survives a restart, asks about a tally that a sale came into, and never adds one for a name", async ({
  page,
}) => {
  const id = await openApp(page, {
    route: "/stock/count",
    prepare: async (book) => {
      await addProduct(book, { name: "Salt" });
      return addProduct(book, RICE);
    },
  });
  await choose(page, "checkbox", "Also those out of stock");
  await expect(button(page, /^Salt/)).toBeVisible();
  for (const code of ["R-001", "R-001"]) await typeAndEnter(page, code);
  await typeAndEnter(page, "rice");
  await expect(search(page)).toHaveValue("rice");
  await tap(page, /^Rice/);
  await expect(shown(page, "You counted 2")).toBeVisible();
  await tap(sheet(page), "Close");
  await search(page).fill("");
  await expect(button(page, /Counted 2, book 5/)).toBeVisible();

  await page.goto("/sale");
  await tap(page, /Add Rice/);
  await tap(page, /Save sale/);
  await expect(page.getByRole("status")).toBeVisible();

  await page.goto("/stock/count");
  await typeAndEnter(page, "R-001");
  await expect(button(page, /Sold or moved while you counted/)).toBeVisible();
  await tap(page, "Review differences");
  await tap(page, "Apply count");
  await expect(button(sheet(page), "2")).toBeVisible();
  await tap(sheet(page), "3");
  await expect(figure(page, "Value")).toContainText("-$2.00");
  await expectAccessible(page);
  await tap(page, "Apply count");
  await expect(page.getByRole("status")).toContainText("Count applied");
  await page.goto(`/products/${id}`);
  await expect(figure(page, "In stock")).toHaveText("In stock3");
});

test("a group gets a price list, and a selection of prices is raised, rounded and put back", async ({
  page,
}) => {
  await openApp(page, {
    route: "/products",
    prepare: async (book) => {
      await addContact(book, { name: "Ann Lee" });
      for (const product of [RICE, { name: "Oil", salePrice: "1049" }, { name: "Tea", salePrice: "250" }])
        await addProduct(book, product);
    },
  });
  await chooseAction(page, /^Price lists/);
  await tap(page, "New list");
  await fillSheet(page, { Name: "Trade", Discount: "5" }, "Save");
  await tap(page, /^Rice/);
  await fillSheet(page, { Price: "4.20" }, "Save");
  await tap(page, /^0 customers/);
  await choose(page, "checkbox", "Ann Lee");
  await fillSheet(page, {});
  await expect(button(page, /^1 customer/)).toContainText("Ann Lee");
  await tap(page, "Back");
  await expect(button(page, /^Trade/)).toContainText("1 price · 5% off the rest");

  await tap(page, "Back");
  await chooseAction(page, /^Change prices/);
  await field(page, "Raise by").fill("8");
  await tap(page, /^Rounding/);
  await pick(page, "Nearest 0.05");
  await choose(page, "checkbox", /^Tea/);
  const oil = page.getByRole("checkbox", { name: /^Oil/ });
  await expect(oil).toContainText("$11.35was $10.49");
  await expectAccessible(page);
  await button(page, "Change 2 prices").dblclick();
  await expect(part(page, "past-changes")).toContainText("Raised by 8%");
  await expect(oil).toHaveText(/Oil\$11.35$/);
  await tap(part(page, "past-changes"), "Undo");
  await tap(sheet(page), "Undo");
  await expect(oil).toHaveText(/Oil\$10.49$/);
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
  await fillSheet(page, { Quantity: "2" });
  await tap(page, "Save");
  await expect(figure(page, "In stock")).toHaveText("In stock4 kg");
  await tap(page, "Back");

  await page.getByRole("checkbox", { name: "Low stock" }).click();
  await expect(button(page, /Flour/)).toContainText("Reorder 6");
  await expectAccessible(page);
  await tap(page, "Reorder 1 product");
  await tap(page, "Choose a supplier");
  await tap(page, /Mill/);
  await expect(page).toHaveURL(/\/documents\/1\/edit/);
  await page.goto("/products?filter=low");
  await expect(button(page, /Flour/)).toContainText("6 kg on order");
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
  await tap(page, "Count");
  await typeAndEnter(page, "R-001");
  await tap(page, "Back");
  await chooseAction(page, "Delete");
  await tap(sheet(page), "Discard count");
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
