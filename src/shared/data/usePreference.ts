import { useState } from "react";
import { notePreference, preferenceOf, type Preference } from "@/ledger/business/preferences";
import { useShop } from "./useBook";
import { useLedgerOperation } from "./useLedgerOperation";

/** How the owner last left a control. A change shows at once, and is kept for the next time. */
export function usePreference<Value>(preference: Preference<Value>): [Value, (value: Value) => void] {
  const kept = preferenceOf(useShop(), preference);
  const [changed, setChanged] = useState<{ value: Value }>();
  const { run } = useLedgerOperation(notePreference);
  function set(value: Value): void {
    setChanged({ value });
    // It holds for this screen even when it cannot be kept.
    run({ name: preference.name, value }).catch(() => undefined);
  }
  return [changed ? changed.value : kept, set];
}
