import { keptWork } from "@/ledger/work/unfinished";
import { useLedgerQuery } from "@/shared/data";
import { CART } from "@/store/cart";

/** How many lines the kept cart has. */
export function useWaitingLines(): number {
  const { data } = useLedgerQuery(keptWork, { kind: CART.kind });
  return CART.schema.safeParse(data?.content).data?.lines.length ?? 0;
}
