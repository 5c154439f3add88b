import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useLockState } from "@/shared/business/safety/lockState";

/** Long enough to send a reminder or pick a file and come back. */
const GRACE_MS = 60_000;

/** One clock can be set back, and the other may stop while the phone sleeps. */
const clocks = (): number[] => [Date.now(), performance.now()];

/** True while the app is not in front. After a longer absence the owner must be proven again. */
export function useAway(watching: boolean): boolean {
  const [away, setAway] = useState(false);

  useEffect(() => {
    if (!watching) return;
    let leftAt: number[] | undefined;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        const spans = clocks().map((now, clock) => now - (leftAt?.[clock] ?? now));
        if (spans.some((span) => span < 0 || span > GRACE_MS)) useLockState.setState({ proven: false });
        leftAt = undefined;
        setAway(false);
        return;
      }
      // The system's question makes the app inactive, or on older Androids sends it to the background.
      const { asking, proven } = useLockState.getState();
      if (asking && (state === "inactive" || !proven)) return;
      leftAt ??= clocks();
      setAway(true);
    });
    return () => {
      subscription.remove();
      setAway(false);
    };
  }, [watching]);

  return away;
}
