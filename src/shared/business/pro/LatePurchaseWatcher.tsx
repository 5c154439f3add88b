import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { finishLatePurchase } from "./unlock";
import { useUnlocking } from "./useStoreErrand";

/** Picks up a purchase that completed while the app was closed or in the background. */
export function LatePurchaseWatcher(): null {
  const finish = useUnlocking(finishLatePurchase);
  // After a failed write the purchase is still noted as unfinished, so the next look repeats it.
  const look = useEffectEvent(() => void finish().catch(() => undefined));

  useEffect(() => {
    look();
    const subscription = AppState.addEventListener("change", (state) => state === "active" && look());
    return () => subscription.remove();
  }, []);

  return null;
}
