import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { notifier } from ".";

const expo = jest.mocked(Notifications);
const onAndroid = Platform.OS === "android";
const alert = { hour: 18, title: "Low stock", body: "2 products", target: "lowStock", channelName: "Daily" };
const tapOn = (target) => ({ notification: { request: { content: { data: { target } } } } });

beforeEach(() => jest.clearAllMocks());

test("one daily trigger is scheduled and cancelled under a fixed name", async () => {
  await notifier.schedule(alert);
  expect(expo.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: "daily-alert",
        content: { title: "Low stock", body: "2 products", sound: true, data: { target: "lowStock" } },
        trigger: { type: "daily", hour: 18, minute: 0, channelId: "daily-alert" },
      },
    ],
  ]);
  await notifier.cancel();
  expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith("daily-alert");

  expo.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Too many alarms"));
  await expect(notifier.schedule(alert)).rejects.toThrow("Too many alarms");
});

test("Android gets its channel before the question", async () => {
  let channelsByThen;
  expo.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelsByThen = [...expo.setNotificationChannelAsync.mock.calls];
    return { granted: true };
  });
  expect(await notifier.askPermission("Daily")).toBe("granted");
  const channel = ["daily-alert", { name: "Daily", importance: Notifications.AndroidImportance.DEFAULT }];
  expect(channelsByThen).toEqual(onAndroid ? [channel] : []);
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "askable"],
  [{ status: "denied", granted: false, canAskAgain: true }, "askable"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
])("the permission %j is %s", async (answer, permission) => {
  expo.getPermissionsAsync.mockResolvedValue(answer);
  expect(await notifier.permission()).toBe(permission);
});

test("a channel that is switched off blocks alerts on Android", async () => {
  expo.getPermissionsAsync.mockResolvedValue({ granted: true });
  expo.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await notifier.permission()).toBe(onAndroid ? "blocked" : "granted");
});

test("taps are reported, the one that started the app too, and unknown targets are not", () => {
  const remove = jest.fn();
  expo.getLastNotificationResponse.mockReturnValueOnce(tapOn("collections"));
  expo.addNotificationResponseReceivedListener.mockReturnValueOnce({ remove });
  const listener = jest.fn();
  const stop = notifier.onTap(listener);
  const [[tap]] = expo.addNotificationResponseReceivedListener.mock.calls;
  tap(tapOn("/upgrade"));
  tap(tapOn("lowStock"));
  stop();
  expect(listener.mock.calls).toEqual([["collections"], ["lowStock"]]);
  expect(expo.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(remove).toHaveBeenCalled();
});
