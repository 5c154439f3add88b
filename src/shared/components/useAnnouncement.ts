import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say a message when it appears. `role="alert"` does that only in a browser. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
