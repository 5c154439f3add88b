import { router } from "expo-router";
import { openOwnList } from "@/ledger/prices/ownPrices";
import { useLedgerOperation } from "@/shared/data";

/** Opens the prices that are one customer's alone. */
export function useOwnPrices(): (contactId: number) => void {
  const open = useLedgerOperation(openOwnList, { repeatable: true });
  return (contactId) => open.attempt(contactId, (id) => router.navigate(`/prices/${id}`));
}
