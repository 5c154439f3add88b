import type { Kind } from "@/ledger/documents/model";
import { useTrade } from "@/shared/data";

/** An owner who keeps no stock is offered no delivery notes. */
export function useOfferedKind(): (kind: Pick<Kind, "type">) => boolean {
  const { keepsStock } = useTrade();
  return ({ type }) => keepsStock || type !== "delivery";
}
