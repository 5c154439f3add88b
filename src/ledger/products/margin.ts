import { FINE, fineOf, fromFine, scaledPrice, type UnitPrice } from "../money/unitPrice";
import { HUNDRED_PERCENT, roundedQuotient, roundedRatio, type Percent } from "../money/units";
import type { Product } from "./model";

export interface Margin {
  /** What one unit earns or loses, without VAT. */
  amount: UnitPrice;
  isLoss: boolean;
  /** Of the net sale price, to a tenth of a percent. It is 0 for a loss. */
  share: Percent;
}

const TENTH: Percent = 100;

/** The price that comes to the same once "my prices include VAT" has been switched. */
export const switchedPrice = (price: UnitPrice, vatRate: Percent, includedVat: boolean): UnitPrice =>
  includedVat
    ? scaledPrice(price, HUNDRED_PERCENT, HUNDRED_PERCENT + vatRate)
    : scaledPrice(price, HUNDRED_PERCENT + vatRate, HUNDRED_PERCENT);

/** Null until both prices are known. */
export function marginOf(
  { purchasePrice, salePrice, vatRate }: Pick<Product, "purchasePrice" | "salePrice" | "vatRate">,
  pricesIncludeVat: boolean,
): Margin | null {
  const net = fineOf(pricesIncludeVat ? switchedPrice(salePrice, vatRate, true) : salePrice);
  const cost = fineOf(purchasePrice);
  if (net === 0n || cost === 0n) return null;
  // Taking VAT out leaves parts of a cent, which mean something only where the owner's own prices have them.
  const step = fineOf(salePrice) % FINE === 0n && cost % FINE === 0n ? FINE : 1n;
  const rounded = (fine: bigint): UnitPrice => fromFine(roundedQuotient(fine, step) * step);
  if (cost > net) return { amount: rounded(cost - net), isLoss: true, share: 0 };
  const share = roundedRatio([net - cost, HUNDRED_PERCENT / TENTH], net) * TENTH;
  return { amount: rounded(net - cost), isLoss: false, share };
}
