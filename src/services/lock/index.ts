import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { ScreenLock } from "./types";

const FULL_BLUR = 1;

const isSet = async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

export const screenLock: ScreenLock | null = {
  isSet,
  async ask(promptMessage) {
    if (!(await isSet())) return "unguarded";
    // Both systems fall back on the PIN when a finger or a face fails.
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? "owner" : "refused";
  },
  hideInSwitcher(hidden) {
    if (Platform.OS === "android") return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
  },
};
