import { fireEvent, screen } from "@testing-library/react-native";
import type { Book } from "@/ledger/book";
import { FREE_LIMIT } from "@/ledger/business/plan";
import { addContact, deleteContact } from "@/ledger/contacts/operations";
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
    await run(book, "ALTER TABLE accounts RENAME COLUMN archived TO unreadable");
  });
  await press("Add Rice");
  expect(screen.getByRole("button", { name: "Save sale" })).toBeDisabled();

  await run(book, "ALTER TABLE accounts RENAME COLUMN unreadable TO archived");
  await press("Try again");
  await press("Save sale");
  expect(screen.getByText("Sale of $100.00 saved")).toBeTruthy();
});
