import { authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import { act, fireEvent, screen } from "expo-router/testing-library";
import * as capture from "expo-screen-capture";
import { AppState, Platform } from "react-native";
import { useLockState } from "@/shared/business/safety/lockState";
import { renderApp, settle } from "../../../tests/support/renderApp";
import { fillEmptyShop, fillSmallShop } from "../../../tests/support/shops";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

const [hide, show] =
  Platform.OS === "android"
    ? [capture.preventScreenCaptureAsync, capture.allowScreenCaptureAsync]
    : [capture.enableAppSwitcherProtectionAsync, capture.disableAppSwitcherProtectionAsync];

const listeners = new Set();
const fingerFits = (success) => jest.mocked(authenticateAsync).mockResolvedValue({ success });
const booksShow = () => screen.queryByRole("button", { name: "Quick sale" }) !== null;

async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function become(state, ms = 0) {
  act(() => [...listeners].forEach((listener) => listener(state)));
  await settle(ms);
}

const startLocked = (url) =>
  renderApp(url, async (book) => {
    await fillSmallShop(book);
    await book.shelf.settings.change({ lock: true });
  });

beforeEach(() => {
  jest.clearAllMocks();
  useLockState.setState(useLockState.getInitialState());
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(1);
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test("the lock is offered once somebody owes, hides the books on leaving, and asks after a minute away", async () => {
  await renderApp("/");
  fingerFits(true);
  await press(/Lock the app/);
  expect(screen.queryByText("Lock the app")).toBeNull();
  expect(hide).toHaveBeenCalledTimes(1);

  fingerFits(false);
  await become("background", 30_000);
  expect(booksShow()).toBe(false);
  await become("active");
  expect(booksShow()).toBe(true);

  await become("background", 61_000);
  await become("active");
  expect([booksShow(), authenticateAsync.mock.calls.length]).toEqual([false, 2]);
  fingerFits(true);
  await press("Unlock");
  expect(booksShow()).toBe(true);

  fingerFits(false);
  await become("background");
  jest.setSystemTime(Date.now() - 3_600_000);
  await become("active");
  expect(booksShow()).toBe(false);
});

test("empty books are not offered the lock", async () => {
  await renderApp("/", fillEmptyShop);
  expect([booksShow(), screen.queryByText("Lock the app")]).toEqual([true, null]);
});

test("a locked app starts covered, and only the owner takes the lock off", async () => {
  fingerFits(false);
  await startLocked("/settings");
  expect(screen.queryByRole("switch")).toBeNull();
  fingerFits(true);
  await press("Unlock");

  fingerFits(false);
  await press(/Lock the app/, "switch");
  expect(screen.getByRole("switch", { name: /Lock the app/ })).toBeChecked();
  fingerFits(true);
  show.mockClear();
  await press(/Lock the app/, "switch");
  expect(screen.getByRole("switch", { name: /Lock the app/ })).not.toBeChecked();
  expect(show).toHaveBeenCalledTimes(1);
});

test("no sheet shows with the lock, and one that was open comes back after it", async () => {
  fingerFits(true);
  await startLocked("/settings");
  await press(/Language/);
  fingerFits(false);
  await become("background", 61_000);
  await become("active");
  const anySheet = () => screen.queryAllByLabelText("Close", { includeHiddenElements: true });
  expect(anySheet()).toEqual([]);
  fingerFits(true);
  await press("Unlock");
  expect(anySheet()).toHaveLength(1);
});

test("a phone whose screen lock was removed opens, and says why", async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(0);
  await startLocked("/");
  expect(booksShow()).toBe(true);
  expect(screen.getByText(/has no screen lock/)).toBeOnTheScreen();
  expect(authenticateAsync).not.toHaveBeenCalled();
});
