import { create } from "zustand";
import type { Issued } from "@/ledger/documents/issue";
import type { Money } from "@/ledger/money/units";

export interface SavedSale extends Issued {
  change: Money;
  /** The accounts that the money went into. */
  paidInto: { name: string; amount: Money }[];
  customerName: string | null;
  /** What was not paid: the part that the customer's own credit covered, and the part that they now owe. */
  fromCredit: Money;
  owed: Money;
}

/** The sale that was just saved, which Today confirms until the owner moves on. */
export const useLastSale = create<{ sale: SavedSale | null }>(() => ({ sale: null }));

export const setLastSale = (sale: SavedSale | null): void => useLastSale.setState({ sale });
