import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { updateBusiness } from "@/ledger/business/operations";
import { setPreference } from "@/ledger/business/preferences";
import { contactProfile } from "@/ledger/contacts/profile";
import { addProduct } from "@/ledger/products/operations";
import { reminderHistory } from "@/ledger/reminders/log";
import { files } from "@/services/files";
import { notifier } from "@/services/notifications";
import { reminderSender as sender } from "@/services/reminders";
import { QUIET_MS } from "@/shared/business/alerts/alertKeeper";
import { addDebtor, pay } from "../../../tests/support/debtors";
import { renderApp, settle } from "../../../tests/support/renderApp";
import { fillEmptyShop } from "../../../tests/support/shops";

jest.mock("@/services/reminders", () => ({
  reminderSender: new (require("@/services/reminders/fake").FakeSender)(),
}));
jest.mock("@/services/notifications", () => ({
  notifier: new (require("@/services/notifications/fake").FakeNotifier)(),
}));
jest.mock("react-native-view-shot", () => ({ captureRef: async () => "iVBORw==" }));

const NAME = "O'Neil & <Sons> {{x}} $t(y)";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2026-03-16T12:00") });
  Object.assign(sender, { available: ["whatsapp", "sms", "copy"], outcome: "opened", sent: [] });
});

const open = (phone, url = "/remind/1", payee = null) =>
  renderApp(url, async (book) => {
    await fillEmptyShop(book);
    await updateBusiness(book, { country: "GB", baseCurrency: "GBP" });
    await setPreference(book, { name: "payee", value: payee });
    await addProduct(book, { name: "Tea" });
    await addDebtor(book, { name: NAME, phone }, 150_00, 10);
  });

async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

const logOf = async (book) => (await reminderHistory(book, { contactId: 1, limit: 9 })).reminders;

test.each([
  [
    "Friendly",
    `Hello ${NAME}, this is Corner Shop. A friendly reminder that £150.00 is overdue (oldest due date: 6 Mar 2026). Could you pay it soon? Thank you!`,
  ],
  [
    "Firm",
    `Hello ${NAME}, this is Corner Shop. £150.00 is overdue (oldest due date: 6 Mar 2026). Please pay it this week, or tell us when you will. Thank you.`,
  ],
  [
    "Final",
    `Hello ${NAME}, this is a final reminder from Corner Shop. £150.00 is still overdue (oldest due date: 6 Mar 2026). Please pay it now, or contact us today to agree on a date.`,
  ],
])("a %s reminder goes to the right number with the exact text", async (tone, text) => {
  const { book } = await open("+44 (0)7400 123456");
  await press(tone, "radio");
  expect(screen.getByText("As an SMS: 2 parts")).toBeOnTheScreen();
  await press("WhatsApp");
  expect(sender.sent).toEqual([{ channel: "whatsapp", phone: "+447400123456", text }]);
  expect(await logOf(book)).toMatchObject([{ date: "2026-03-16", channel: "whatsapp", amount: 150_00 }]);
});

test("a reminder can still be undone after minutes in WhatsApp", async () => {
  const { book } = await open("+447400123456");
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  const earlier = calls.length;
  await press("WhatsApp");
  const become = (state) => act(() => calls.slice(earlier).forEach(([, listener]) => listener(state)));
  become("background");
  await settle(120_000);
  become("active");
  await press("Undo");
  expect(await logOf(book)).toEqual([]);
});

test("without WhatsApp or a number: asks for one, keeps the text through failures, and logs only what opened", async () => {
  sender.available = ["sms", "copy"];
  const { book } = await open("123");
  const text = "£150 & #1 + 5%\n🙂";
  expect(screen.queryByRole("button", { name: "WhatsApp" })).toBeNull();
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  await press("SMS");
  expect(screen.getByText(/Enter a full phone number/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText("Phone"), "07400 123456");
  for (const [outcome, why] of [
    ["failed", /SMS app could not be opened/],
    ["cancelled", /It was not sent/],
  ]) {
    sender.outcome = outcome;
    await press("SMS");
    expect(screen.getByText(why)).toBeOnTheScreen();
    expect(screen.getByLabelText("Message").props.value).toBe(text);
    expect(await logOf(book)).toEqual([]);
  }

  sender.outcome = "opened";
  await press("SMS");
  expect(sender.sent).toEqual([{ channel: "sms", phone: "+447400123456", text }]);
  expect((await contactProfile(book, 1)).phone).toBe("07400 123456");
  await press("Undo");
  expect(await logOf(book)).toEqual([]);
});

test("an edited message is held back once a payment has made it wrong", async () => {
  const { book } = await open("07400 123456");
  fireEvent.changeText(screen.getByLabelText("Message"), "Please pay £150");
  await pay(book, 1, 50_00);
  await press("WhatsApp");
  await press("WhatsApp");
  expect(sender.sent).toEqual([]);
  await press("Write it again");
  await press("WhatsApp");
  expect(sender.sent[0].text).toContain("£100.00 is overdue");
});

test("typing on does not make an old amount right", async () => {
  const { book } = await open("07400 123456");
  fireEvent.changeText(screen.getByLabelText("Message"), "Please pay £150");
  await pay(book, 1, 50_00);
  await press("WhatsApp");
  fireEvent.changeText(screen.getByLabelText("Message"), "Please pay £150!");
  await press("WhatsApp");
  expect(screen.getByText(/has changed since you edited/)).toBeOnTheScreen();
  expect([sender.sent, await logOf(book)]).toEqual([[], []]);
});

test("a number that is a digit short is asked about, as it would be used", async () => {
  await open("0740012345");
  await press("WhatsApp");
  expect(screen.getByText("Send to +44 740012345?")).toBeOnTheScreen();
  await press("Change the number");
  expect(sender.sent).toEqual([]);
  fireEvent.changeText(screen.getByLabelText("Phone"), "07400123456");
  expect(screen.getByText(/It goes to \+44 7400 123456/)).toBeOnTheScreen();
  await press("WhatsApp");
  expect(sender.sent).toMatchObject([{ phone: "+447400123456" }]);
});

test("a number typed in a round is kept when a promise ends the turn", async () => {
  const { book } = await open(null, "/chase");
  fireEvent.changeText(screen.getByLabelText("Phone"), "07400 123456");
  await press(/Promise to pay/);
  await press("In 3 days");
  await press("Save");
  await settle();
  expect(screen.getByText("Nobody to remind right now")).toBeOnTheScreen();
  expect((await contactProfile(book, 1)).phone).toBe("07400 123456");
});

test("where the phone does not tell, an SMS is logged only once the owner says that it went", async () => {
  sender.outcome = "unknown";
  const { book } = await open("07400 123456");
  await press("SMS");
  expect(await logOf(book)).toEqual([]);
  await press("Not sent");
  expect(await logOf(book)).toEqual([]);
  await press("SMS");
  await press("Yes, it was sent");
  expect(await logOf(book)).toMatchObject([{ channel: "sms" }]);
});

test("on a phone, a picture is captured, shared as a PNG and logged once the owner says that it went", async () => {
  const file = { write: jest.fn(), offer: jest.fn() };
  const create = jest.spyOn(files, "create").mockResolvedValue(file);
  const { book } = await open("07400 123456", "/remind/1", { scheme: "other", id: "https://pay.example" });
  await press(/Send as a picture/);
  await press("Share");
  expect(create).toHaveBeenCalledWith(expect.stringContaining("Reminder"), "png");
  expect(file.write).toHaveBeenCalledWith(new Uint8Array([137, 80, 78, 71]));
  expect(await logOf(book)).toEqual([]);
  await press("Yes, it was sent");
  expect(await logOf(book)).toMatchObject([{ channel: "picture" }]);
});

test("alerts: no question at launch, one after a save, a tap opens Collections, and Settings tells of a refusal", async () => {
  Object.assign(notifier, { current: "askable", timesAsked: 0 });
  const { app } = await open(null, "/settings/alerts");
  await settle(QUIET_MS);
  expect(notifier.timesAsked).toBe(0);
  await press(/Low-stock alerts/, "switch");
  await settle(QUIET_MS);
  expect(notifier.scheduled).toMatchObject({ hour: 9, body: "1 bill is overdue." });

  act(() => notifier.tap());
  await settle();
  expect(app.getPathname()).toBe("/collections");

  notifier.current = "blocked";
  act(() => router.push("/settings/alerts"));
  await settle();
  expect(screen.getByText(/alerts show on Today only/)).toBeOnTheScreen();
  await press("Open phone settings");
  expect(notifier.settingsOpened).toBe(true);
});
