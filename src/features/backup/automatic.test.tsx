import { Directory, File, Paths } from "expo-file-system";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { businessDetails } from "@/ledger/business/queries";
import { cryptography } from "@/services/crypto";
import { useAutomatic } from "@/shared/business/safety/automatic";
import { quietJob } from "../../../tools/backup/files";
import { renderApp, settle } from "../../../tests/support/renderApp";
import { fillSmallShop } from "../../../tests/support/shops";

// Stands in for modules/kept-folder. Android picks through expo-file-system, whose disk is in memory here.
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: (name) =>
    name === "KeptFolder"
      ? { pick: async () => ({ id: "file:///mock/document/Card/", name: "Card" }), reach: async (id) => id }
      : null,
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

const HALF_HOUR = 30 * 60_000;
const card = new Directory(Paths.document, "Card");
const names = () => card.list().map(({ name }) => decodeURIComponent(name));

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

async function go(route) {
  act(() => router.navigate(route));
  await settle();
}

async function closeTheDay() {
  await go("/accounts/close");
  fireEvent.changeText(screen.getByLabelText(/^Counted|^Cash counted|counted/i), "999");
  await press("Close the day");
}

beforeEach(() => {
  if (card.exists) card.delete();
  card.create();
  useAutomatic.setState(useAutomatic.getInitialState());
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(card);
});

test("a picked folder is filled at once and after new work, and Today says when it is gone", async () => {
  new File(card, "photo.jpg").create();
  await renderApp("/backup");
  await press(/Automatic backups/);
  expect(screen.getByText(/Last saved there/)).toBeOnTheScreen();
  expect(screen.getByText(/may be only on this phone/)).toBeOnTheScreen();
  const [first] = names().filter((name) => name !== "photo.jpg");
  expect(first).toMatch(/^[\d-]{10} [\d.]{8} Corner Shop\.json$/);

  await settle(2000);
  await closeTheDay();
  expect(screen.getByText("Today’s work is in your backup folder")).toBeOnTheScreen();
  expect(names()).toEqual(["photo.jpg", expect.not.stringMatching(first)]);

  card.delete();
  await go("/");
  jest.setSystemTime(Date.now() + 48 * HALF_HOUR);
  await settle(60_000);
  expect(screen.getByText(/The folder is gone/)).toBeOnTheScreen();

  card.create();
  jest.setSystemTime(Date.now() + HALF_HOUR);
  await settle(60_000);
  expect([screen.queryByText(/The folder is gone/), names().length]).toEqual([null, 1]);
});

test("work that the last run left unfiled is filed soon after the start, protected if the owner wants", async () => {
  const { book } = await renderApp("/", async (opened) => {
    await fillSmallShop(opened);
    const folder = { id: card.uri, name: null };
    await opened.shelf.settings.change({ folder, protect: true, backupKey: "7".repeat(30) });
  });
  expect(names()).toEqual([]);
  await settle(20_000);
  // Encryption runs outside the fake clock.
  while (useAutomatic.getState().running) await settle();
  expect(names()).toEqual([expect.stringMatching(/\.ledger$/)]);
  expect((await businessDetails(book)).unfiledSince).toBeNull();
});

test("the phone's cipher and Node's open each other's blocks", async () => {
  const [key, plain, place] = ["ab".repeat(32), Uint8Array.of(1, 2, 3), Uint8Array.of(48)];
  const [phone, node] = await Promise.all([cryptography.cipherWith(key), quietJob.cipherWith(key)]);
  expect([...(await node.open(await phone.seal(plain, place), place))]).toEqual([1, 2, 3]);
  expect([...(await phone.open(Uint8Array.from(await node.seal(plain, place)), place))]).toEqual([1, 2, 3]);
  expect(await cryptography.digest("é")).toBe(await quietJob.digest("é"));
});

test("without a folder, closing the day offers the backup in one tap", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  await renderApp("/");
  await closeTheDay();
  await press(/Back up today’s work/);
  expect(Platform.OS === "ios" ? share : shareAsync).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "android") {
  test("Save to a folder counts as a backup, unless no folder is picked", async () => {
    const { book } = await renderApp("/backup");
    jest
      .mocked(Directory.pickDirectoryAsync)
      .mockRejectedValueOnce(new Error("The file picker was cancelled by the user"));
    await press(/Save to a folder/);
    expect([screen.queryByRole("alert"), (await businessDetails(book)).lastBackupOn]).toEqual([null, null]);
    await press(/Save to a folder/);
    expect(screen.getByText("Your last backup holds everything.")).toBeOnTheScreen();
    expect(JSON.parse(await card.list()[0].text()).tables.contacts.rows).toHaveLength(2);
  });
}
