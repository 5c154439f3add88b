import { fireEvent, screen } from "@testing-library/react-native";
import type { Book } from "@/ledger/book";
import { FREE_LIMIT } from "@/ledger/business/plan";
import { addContact, deleteContact } from "@/ledger/contacts/operations";
import { addDays } from "@/ledger/dates/calendar";
import { savePriceList } from "@/ledger/prices/lists";
import { DAYS_WAREHOUSE } from "@/ledger/till/settings";
import { notePreference } from "@/ledger/business/preferences";
import { addProduct } from "@/ledger/products/operations";
import { deleteWarehouse } from "@/ledger/stock/warehouses";
import { todayFigures } from "@/ledger/today/queries";
import { keepWork, keptWork } from "@/ledger/work/unfinished";
import { CART } from "@/store/cart";
import { renderApp, settle } from "../../../tests/support/renderApp";
import { fillSmallShop } from "../../../tests/support/shops";

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

const run = (book: Book, statements: string) => book.database.write((sql) => sql.script(statements));
const takings = async (book: Book) => (await todayFigures(book)).takings;

test("a failed save says so and keeps the cart, and trying again saves it once", async () => {
  const { book } = await renderApp("/sale");
  await press("Add Rice");
  await run(
    book,
    "CREATE TRIGGER fault BEFORE INSERT ON payments BEGIN SELECT RAISE(FAIL, 'disk is full'); END",
  );
  await press("Save sale");
  expect(screen.getByText(/storage is full, so that was not saved/)).toBeTruthy();
  expect(screen.getByTestId("sale-total")).toHaveTextContent(/\$100\.00/);
  expect(await keptWork(book, CART)).toMatchObject({ content: { lines: [{ description: "Rice" }] } });
  expect(await takings(book)).toEqual([]);

  await run(book, "DROP TRIGGER fault");
  await press("Save sale");
  expect(screen.getByText("Sale of $100.00 saved")).toBeTruthy();
  expect(await takings(book)).toMatchObject([{ saleCount: 1, received: 100_00 }]);
  expect(await keptWork(book, CART)).toBeNull();
});

test("a kept cart says that its customer and warehouse have gone, and asks for a customer again", async () => {
  const { book } = await renderApp("/sale", async (book) => {
    await fillSmallShop(book);
    const contactId = await addContact(book, { name: "Gone" });
    const line = {
      key: 1,
      productId: 1,
      description: "Rice",
      qty: 1000,
      discount: null,
      vatRate: null,
      own: null,
      listed: { price: "9000", vatRate: 0 },
    };
    const content = { ...CART.blank, method: "credit", contactId, warehouseId: 2, lines: [line] };
    await keepWork(book, { kind: CART.kind, token: "kept", content });
    await deleteContact(book, contactId);
    await deleteWarehouse(book, 2);
  });
  expect(screen.getByText(/customer is no longer available/)).toBeTruthy();
  expect(screen.getByText(/warehouse was deleted/)).toBeTruthy();
  expect(screen.getByText("The price has changed. It was $90.00.")).toBeTruthy();

  await press("Save sale");
  await press(/Ann Lee/);
  await press("Save sale");
  expect(await takings(book)).toMatchObject([{ sold: 100_00, received: 0 }]);
});

test("a kept cart that cannot be read is dropped, and at the free limit a new product opens Upgrade", async () => {
  const { app } = await renderApp("/sale", async (book) => {
    await fillSmallShop(book);
    for (let count = 2; count < FREE_LIMIT; count++) await addProduct(book, { name: `Product ${count}` });
    await keepWork(book, { kind: CART.kind, token: "kept", content: { lines: "unreadable" } });
  });
  expect(screen.getByText("Nothing in this sale yet")).toBeTruthy();
  await press("New product");
  expect(app.getPathnameWithParams()).toBe("/upgrade?reason=products");
});

test("accounts that cannot be read are said to be, and reading them again lets the sale go on", async () => {
  const { book } = await renderApp("/sale", async (book) => {
    await fillSmallShop(book);
    await run(book, "ALTER TABLE accounts RENAME COLUMN kind TO unreadable");
  });
  expect(screen.queryByRole("button", { name: "Save sale" })).toBeNull();

  await run(book, "ALTER TABLE accounts RENAME COLUMN unreadable TO kind");
  await press("Try again");
  await press("Add Rice");
  await press("Save sale");
  expect(screen.getByText("Sale of $100.00 saved")).toBeTruthy();
});

const choose = async (name: string) => {
  fireEvent.press(screen.getByRole("radio", { name }));
  await settle();
};

/** Keeps every read waiting, as a slow phone does, until the function that it gives is called. */
function stall(book: Book) {
  let release = () => {};
  void book.database.read(() => new Promise<void>((resolve) => (release = resolve)));
  return () => release();
}

test("a Save that comes before a customer's prices are read waits for them, and is made at those prices", async () => {
  const { book } = await renderApp("/sale", async (book) => {
    await fillSmallShop(book);
    const priceListId = await savePriceList(book, {
      name: "Trade",
      prices: [{ productId: 1, price: "8000" }],
    });
    await addContact(book, { name: "Cafe", priceListId });
  });
  await press("Customer");
  const release = stall(book);
  await press(/Cafe/);
  fireEvent.press(screen.getByRole("button", { name: "Add Rice" }));
  await press("Save sale");
  release();
  await settle();
  expect(screen.getByText("Sale of $80.00 saved")).toBeTruthy();
});

test("removing the last line starts a fresh sale, and Undo brings its choices back", async () => {
  await renderApp("/sale");
  await press("Add Rice");
  await choose("Credit");
  await press(/Ann Lee/);
  await press("Date: Today");
  await choose("Yesterday");
  await press("Done");
  const isFresh = () => [
    !!screen.queryByRole("radio", { name: "Cash", checked: true }),
    !!screen.queryByRole("button", { name: "Customer" }),
    !!screen.queryByRole("button", { name: "Date: Today" }),
  ];
  await press("Remove Rice");
  expect(isFresh()).toEqual([true, true, true]);
  await press("Undo");
  expect(isFresh()).toEqual([false, false, false]);
});

test("a basket that cannot be put on hold stays, and the day's warehouse is not the next day's", async () => {
  const { book } = await renderApp("/sale", async (book) => {
    await fillSmallShop(book);
    await notePreference(book, { name: DAYS_WAREHOUSE.name, value: { id: 2, on: addDays(book.today, -1) } });
  });
  expect(screen.getByRole("button", { name: "Warehouse: Main" })).toBeTruthy();
  await press("Add Rice");
  await run(
    book,
    "CREATE TRIGGER fault BEFORE INSERT ON unfinished_work BEGIN SELECT RAISE(FAIL, 'disk is full'); END",
  );
  await press("Hold");
  expect(screen.getByTestId("sale-total")).toHaveTextContent(/\$100\.00/);
  expect(await keptWork(book, CART)).toMatchObject({ content: { lines: [{ description: "Rice" }] } });
});
