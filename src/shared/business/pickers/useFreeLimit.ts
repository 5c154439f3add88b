import { router } from "expo-router";
import { hasRoom, planUsage, type Limited } from "@/ledger/business/plan";
import { useBook } from "@/shared/data";

/**
 * Gives a function that runs `add` while the plan has room for one more, and otherwise opens Upgrade.
 * `beforeLeaving` closes whatever sheet would cover that screen.
 */
export function useFreeLimit(kind: Limited, beforeLeaving?: () => void): (add: () => void) => void {
  const book = useBook();
  return (add) =>
    void planUsage(book).then(
      (usage) => {
        if (hasRoom(usage, kind)) return add();
        beforeLeaving?.();
        router.navigate(`/upgrade?reason=${kind}`);
      },
      // The ledger checks the limit again when it saves.
      () => add(),
    );
}
