import { keptWork } from "@/ledger/work/unfinished";
import { useLedgerQuery } from "@/shared/data";
import type { Cart } from "@/store/cart";

/** How many lines the kept cart has. It does without the cart's schema, so that zod is not loaded before Today. */
export function useWaitingLines(): number {
  const { data } = useLedgerQuery(keptWork, { kind: "cart" });
  return (data?.content as Partial<Cart> | null | undefined)?.lines?.length ?? 0;
}
