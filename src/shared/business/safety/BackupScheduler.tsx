import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useShelf } from "@/shared/data/useShelf";
import { isResting, lookForFolder, useAutomatic } from "./automatic";
import { useAutomaticBackup } from "./useAutomaticBackup";

/** It also keeps a backup out of the way of the start. */
const LOOK_EVERY_MS = 20_000;

/** Mounted once, in the root. The app has no time of its own in the background, so it backs up while it is in use. */
export function BackupScheduler(): null {
  const { shelf, today } = useShelf();
  const { isWanted, run } = useAutomaticBackup();
  const look = useEffectEvent(() => isResting(today) || run());

  // It is mounted again for other books, of which the last ones' trouble says nothing.
  useEffect(() => useAutomatic.setState({ trouble: null, rest: null }), []);
  useEffect(() => void lookForFolder(shelf), [shelf, today]);

  useEffect(() => {
    if (!isWanted) return;
    const timer = setInterval(() => look(), LOOK_EVERY_MS);
    // This may be the last chance before the night.
    const subscription = AppState.addEventListener("change", (state) => state === "background" && look());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isWanted]);

  return null;
}
