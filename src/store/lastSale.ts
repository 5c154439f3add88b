import { create } from "zustand";
import type { Issued } from "@/ledger/documents/issue";
import type { Money } from "@/ledger/money/units";

export interface SavedSale extends Issued {
  change: Money;
  /** What was left on credit, and to whom. */
  credit: { amount: Money; name: string } | null;
}

/** The sale that was just saved, which Today confirms until the owner moves on. */
export const useLastSale = create<{ sale: SavedSale | null }>(() => ({ sale: null }));

export const setLastSale = (sale: SavedSale | null): void => useLastSale.setState({ sale });
