import { startingPrice } from "@/ledger/documents/lineFacts";
import type { PriceTerms } from "@/ledger/documents/pricing";
import { NO_PRICE } from "@/ledger/money/unitPrice";
import { isMeasured } from "@/ledger/picking/measures";
import type { OfferedProduct } from "@/ledger/picking/offered";
import type { Portion } from "@/ledger/picking/portion";

/** Goods with a maker's barcode come packed. A shorter code is one that the shop gave to loose goods. */
const MAKERS_BARCODE = /^\d{8,}$/;

/** What the owner must still say before a product can be added. */
export function questionAbout(
  product: OfferedProduct,
  { pack, qty, own }: Portion,
  terms: PriceTerms,
  byCode: boolean,
): "price" | "measure" | null {
  const price = startingPrice(product, pack, terms)?.unitPrice ?? NO_PRICE;
  // A price of 0 on a customer's list is meant.
  if (!own && price === NO_PRICE && product.listPrice === null) return "price";
  const isPacked = !!pack || (byCode && MAKERS_BARCODE.test(product.barcode ?? ""));
  return qty === undefined && !isPacked && isMeasured(product.unit) ? "measure" : null;
}
