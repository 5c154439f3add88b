import { setStringAsync } from "expo-clipboard";
import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { Linking } from "react-native";
import { reminderSender } from ".";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-sms", () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const phone = "+447400123456";
const text = "A & B #1 +5%\nGracias 🙂";

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, true, ["whatsapp", "sms", "copy"]],
  [false, true, ["sms", "copy"]],
  [true, false, ["whatsapp", "copy"]],
])("with WhatsApp %s and SMS %s it offers %j", async (whatsApp, sms, channels) => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(whatsApp);
  jest.mocked(isAvailableAsync).mockResolvedValue(sms);
  expect(await reminderSender.channels()).toEqual(channels);
  expect(Linking.canOpenURL).toHaveBeenCalledWith("whatsapp://send");
});

test("a phone that cannot tell what it has can still copy", async () => {
  jest.mocked(Linking.canOpenURL).mockRejectedValue(new Error("Scheme not declared"));
  jest.mocked(isAvailableAsync).mockRejectedValue(new Error("No telephony"));
  expect(await reminderSender.channels()).toEqual(["copy"]);
});

test("the text survives the WhatsApp link, and a link that fails rejects", async () => {
  expect(await reminderSender.send({ channel: "whatsapp", phone, text })).toBe("opened");
  const link =
    "whatsapp://send?phone=447400123456&text=A%20%26%20B%20%231%20%2B5%25%0AGracias%20%F0%9F%99%82";
  expect(Linking.openURL).toHaveBeenCalledWith(link);

  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No activity"));
  await expect(reminderSender.send({ channel: "whatsapp", phone, text })).rejects.toThrow("No activity");
});

test.each([
  ["sent", "opened"],
  ["unknown", "unknown"],
  ["cancelled", "cancelled"],
])("an SMS that expo-sms calls %s is %s", async (result, outcome) => {
  jest.mocked(sendSMSAsync).mockResolvedValue({ result });
  expect(await reminderSender.send({ channel: "sms", phone, text })).toBe(outcome);
  expect(sendSMSAsync).toHaveBeenCalledWith([phone], text);
});

test("a failed SMS or copy rejects", async () => {
  jest.mocked(sendSMSAsync).mockRejectedValue(new Error("No SMS app"));
  await expect(reminderSender.send({ channel: "sms", phone, text })).rejects.toThrow("No SMS app");
  jest.mocked(setStringAsync).mockResolvedValue(false);
  await expect(reminderSender.send({ channel: "copy", text })).rejects.toThrow("refused");
  expect(setStringAsync).toHaveBeenCalledWith(text);
});
