import { setStringAsync } from "expo-clipboard";
import { notificationAsync, selectionAsync } from "expo-haptics";
import { Linking, Share } from "react-native";
import { clipboard } from "./clipboard";
import { haptics } from "./haptics";
import { dialler } from "./phone";
import { textSharer } from "./shareText";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(() => Promise.reject(new Error("No vibrator"))),
  selectionAsync: jest.fn(() => Promise.reject(new Error("No vibrator"))),
}));

beforeEach(() => jest.clearAllMocks());

test("text is shared unchanged, with its subject, and a dismissed sheet is told apart", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  expect(await textSharer.share("A & B\n100 %", "INV-1")).toBe("shared");
  expect(share).toHaveBeenCalledWith({ message: "A & B\n100 %", title: "INV-1" }, { subject: "INV-1" });

  share.mockResolvedValue({ action: Share.dismissedAction });
  expect(await textSharer.share("A", "INV-1")).toBe("cancelled");
  share.mockRejectedValue(new Error("No activity"));
  await expect(textSharer.share("A", "INV-1")).rejects.toThrow("No activity");
});

test("copying rejects when the clipboard refuses", async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await clipboard.copy("Ann owes 200");
  expect(setStringAsync).toHaveBeenCalledWith("Ann owes 200");
  await expect(clipboard.copy("Ann owes 200")).rejects.toThrow("refused");
});

test("haptics ask for the right feedback, and a phone without any is no error", () => {
  haptics.tick();
  haptics.success();
  haptics.failure();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([["success"], ["error"]]);
});

test.each([
  ["07400 123456", "tel:07400123456"],
  ["+44 (0)7400 123456", "tel:+447400123456"],
  ["(0)20 7946-0000", "tel:02079460000"],
  ["٠٥٠١٢٣٤٥٦٧", "tel:0501234567"],
])("calling %s opens %s", async (typed, link) => {
  await dialler.call(typed);
  expect(Linking.openURL).toHaveBeenCalledWith(link);
});

test("calling rejects with no digit, or on a tablet with no dialler", async () => {
  await expect(dialler.call("ask Ann")).rejects.toThrow("no digit");
  expect(Linking.openURL).not.toHaveBeenCalled();
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No app for tel:"));
  await expect(dialler.call("0123")).rejects.toThrow("No app");
});
