import type { Side } from "@/ledger/contacts/model";
import type { FoundProduct } from "@/ledger/products/search";

/** What every way of finding a product is told. */
export interface ProductChoice {
  onPick: (product: FoundProduct) => void;
  /** Whose prices are shown. By default the sale side's. */
  side?: Side;
  /** Leaves out services. */
  goodsOnly?: boolean;
  /** For counts and transfers, which archived products still take part in. */
  withArchived?: boolean;
  /** Closes the sheet that this is in, before Upgrade opens at the free limit. */
  beforeLeaving?: () => void;
}

/** What a new product starts from. */
export interface ProductSeed {
  name?: string;
  barcode?: string;
}

/** One long word with a digit in it is taken for a code, as a handheld scanner types it. "7up" is a name. */
export const seedOf = (typed: string): ProductSeed =>
  /^(?=.*\d)\S{5,}$/.test(typed) ? { barcode: typed } : { name: typed };
