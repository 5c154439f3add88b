import * as Notifications from "expo-notifications";
import { Linking, LogBox, Platform } from "react-native";
import { ALERT_TARGETS, type AlertPermission, type Notifier } from "./types";

// In Expo Go the library warns that it has no push. The alerts are local, and the warning would cover Save.
LogBox.ignoreLogs([/expo-notifications.*Expo Go/]);

/** Names both the notification and its Android channel. */
const DAILY = "daily-alert";

// Android 13 says "denied" before it has ever asked, so `canAskAgain` tells more than `status`.
function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "blocked";
}

async function nameChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(DAILY, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** On Android the owner can switch off the channel alone, while the app stays allowed. */
async function channelIsOff(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(DAILY);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export const notifier: Notifier = {
  async permission() {
    return (await channelIsOff()) ? "blocked" : permissionOf(await Notifications.getPermissionsAsync());
  },

  async askPermission(channelName) {
    // Android 13 shows its question only to an app that has a channel.
    await nameChannel(channelName);
    return permissionOf(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  openSettings: () => Linking.openSettings(),

  async schedule({ hour, title, body, target, channelName }) {
    await nameChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: DAILY,
      content: { title, body, sound: true, data: { target } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute: 0, channelId: DAILY },
    });
  },

  cancel: () => Notifications.cancelScheduledNotificationAsync(DAILY),

  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      const named = response?.notification.request.content.data?.target;
      const target = ALERT_TARGETS.find((each) => each === named);
      if (!target) return;
      Notifications.clearLastNotificationResponse();
      listener(target);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
