import type { Side } from "@/ledger/contacts/model";
import type { Dealing } from "@/ledger/documents/lineFacts";
import type { PriceTerms } from "@/ledger/documents/pricing";
import type { OfferedProduct } from "@/ledger/picking/offered";
import type { Portion } from "@/ledger/picking/portion";
import { latinDigits } from "@/ledger/text/digits";

/** What every way of finding a product is told. */
export interface ProductChoice {
  /** `byCode` is for a scan, or a code and Enter, where the owner has not seen the product's name. */
  onPick: (product: OfferedProduct, portion: Portion, byCode: boolean) => void;
  /** Whose prices are shown. By default the sale side's. */
  side?: Side;
  /** The contact whose prices are shown, and whose usual products come first. */
  contact?: { id: number | null; terms: PriceTerms };
  withoutPrices?: boolean;
  /** Whose stock is shown. By default that of all. */
  warehouseId?: number;
  /** Leaves out services. */
  goodsOnly?: boolean;
  /** For counts and transfers, which archived products still take part in. */
  withArchived?: boolean;
  /** Closes the sheet that this is in, before Upgrade opens at the free limit. */
  beforeLeaving?: () => void;
}

export const dealingIn = ({ side = "sale", contact }: Omit<ProductChoice, "onPick">): Dealing => ({
  side,
  contactId: contact?.id ?? null,
  pricesIncludeVat: contact?.terms.pricesIncludeVat ? 1 : 0,
});

/** What a new product starts from. */
export interface ProductSeed {
  name?: string;
  barcode?: string;
}

/** Digits alone, or one long word with a digit in it, are taken for a code. "7up" is a name. */
export const seedOf = (typed: string): ProductSeed =>
  /^\d+$|^(?=.*\d)\S{5,}$/.test(latinDigits(typed)) ? { barcode: latinDigits(typed) } : { name: typed };
