import { getDocumentAsync } from "expo-document-picker";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { Platform, Share, StyleSheet } from "react-native";
import { expoFiles } from "@/database/expoFiles";
import { BOOK_FILE } from "@/database/fileName";
import { businessDetails } from "@/ledger/business/queries";
import { addContact } from "@/ledger/contacts/operations";
import { renderApp, settle } from "../../../tests/support/renderApp";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("react-native-safe-area-context", () => ({
  ...jest.requireActual("react-native-safe-area-context"),
  useSafeAreaInsets: () => ({ top: 59, bottom: 34, left: 0, right: 0 }),
}));
jest.mock("./CheckBooksScreen", () => ({
  CheckBooksScreen() {
    throw new Error("Broken on purpose");
  },
}));

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

const onAndroid = Platform.OS === "android";
const share = jest.spyOn(Share, "share");
let sharedUri;

/** Has the share sheet end so. Android's tells nothing, so there the owner is asked. */
async function sendBy(button, sent) {
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => void (sharedUri = uri));
  share.mockImplementationOnce(async ({ url }) => {
    sharedUri = url;
    return { action: sent ? Share.sharedAction : Share.dismissedAction };
  });
  await press(button);
  if (onAndroid) await press(sent ? "Yes, it is there" : "No");
}

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  share.mockReset();
});

test("a dismissed share sheet is no backup, the same file can be sent again, and it restores", async () => {
  const { book } = await renderApp("/backup");
  await sendBy("Back up now", false);
  expect(screen.getByText("Not backed up yet")).toBeOnTheScreen();
  expect(await businessDetails(book)).toMatchObject({ lastBackupOn: null, unsavedSince: book.today });

  await sendBy("Send the file", true);
  expect(screen.getByText("Your last backup holds everything.")).toBeOnTheScreen();
  await addContact(book, { name: "Came later" });

  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: sharedUri, name: "backup.json" }] });
  await press(/Restore a backup/);
  await press("Choose a file");
  expect(screen.getByLabelText("Contacts. In the backup: 2. On this phone: 3")).toBeOnTheScreen();
  await press("Restore");
  expect(screen.getByText(/has work since .* that is not backed up/)).toBeOnTheScreen();
  await press("Replace my books");
  await settle();

  expect(screen.getByText("Backup restored")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Quick sale" })).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test("a share sheet that fails or never ends counts nothing, and holds nothing up", async () => {
  const { book } = await renderApp("/backup");
  for (const sheet of [jest.mocked(shareAsync), share])
    sheet.mockRejectedValueOnce(new Error("Busy")).mockReturnValueOnce(new Promise(() => {}));
  await press("Back up now");
  expect(screen.getByText(/could not be sent/)).toBeOnTheScreen();
  await press("Send the file");
  expect(screen.getByRole("button", { name: "Send the file" })).toBeEnabled();
  expect(await businessDetails(book)).toMatchObject({ lastBackupOn: null, unsavedSince: book.today });
});

test("the screen for books that will not open, and its restore, stay inside the safe areas", async () => {
  await renderApp("/", async () => (await expoFiles.open(BOOK_FILE)).script("PRAGMA user_version = 99"));
  const paddings = (element, side) =>
    element ? [StyleSheet.flatten(element.props.style)?.[side] ?? 0, ...paddings(element.parent, side)] : [];
  for (const [title, button] of [
    ["Your books could not be opened", "Try again"],
    ["Restore a backup", "Choose a file"],
  ]) {
    const heading = screen.getByRole("heading", { name: title });
    expect(Math.max(...paddings(heading, "paddingTop"))).toBeGreaterThanOrEqual(59);
    expect(paddings(screen.getByRole("button", { name: button }), "paddingBottom")).toContain(34);
    if (button === "Try again") await press(/Restore a backup/);
  }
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
