import { getDocumentAsync } from "expo-document-picker";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { businessDetails } from "@/ledger/business/queries";
import { addContact } from "@/ledger/contacts/operations";
import { renderApp, settle } from "../../../tests/support/renderApp";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("./CheckBooksScreen", () => ({
  CheckBooksScreen() {
    throw new Error("Broken on purpose");
  },
}));

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

beforeEach(() => jest.mocked(shareAsync).mockReset());

test("a backup goes to the share sheet, and the picked file restores", async () => {
  const { book } = await renderApp("/backup");
  await press("Back up now");
  expect(screen.getByText("Your last backup holds everything.")).toBeOnTheScreen();
  await addContact(book, { name: "Came later" });

  const [[uri]] = jest.mocked(shareAsync).mock.calls;
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri, name: "backup.json" }] });
  await press(/Restore a backup/);
  await press("Choose file");
  expect(screen.getByLabelText("Contacts. In the backup: 2. On this device: 3")).toBeOnTheScreen();
  await press("Restore");
  await press("Replace my books");
  await settle();

  expect(screen.getByText("Backup restored")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Quick sale" })).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test("a backup that was not handed over is not counted", async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error("ENOSPC"));
  const { book } = await renderApp("/backup");
  await press("Back up now");
  expect(screen.getByText(/storage is too full/)).toBeOnTheScreen();
  expect(await businessDetails(book)).toMatchObject({ lastBackupOn: null, unsavedSince: book.today });
});

test("a crash in one screen leaves the others working", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
  await renderApp("/backup");
  act(() => router.navigate("/check-books"));
  await settle();
  expect(screen.getByTestId("crash")).toHaveTextContent("Broken on purpose");
  await press("Back");
  expect(screen.getByRole("button", { name: "Back up now" })).toBeOnTheScreen();
  logged.mockRestore();
});
