import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import type { Haptics } from "./types";

const ignore = (): void => {};

export const haptics: Haptics = {
  tick: () => void selectionAsync().catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  failure: () => void notificationAsync(NotificationFeedbackType.Error).catch(ignore),
};
