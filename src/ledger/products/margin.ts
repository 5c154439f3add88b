import { lineAmounts } from "../documents/totals";
import { HUNDRED_PERCENT, ONE_UNIT, roundedRatio, type Money, type Percent } from "../money/units";
import type { Product } from "./model";

export interface Margin {
  /** What one unit earns, without VAT. */
  amount: Money;
  /** Of the net sale price, to a tenth of a percent. It is 0 for a loss. */
  share: Percent;
}

const TENTH: Percent = 100;

/** Null until both prices are known. */
export function marginOf(
  { purchasePrice, salePrice, vatRate }: Pick<Product, "purchasePrice" | "salePrice" | "vatRate">,
  pricesIncludeVat: boolean,
): Margin | null {
  const { net } = lineAmounts(
    { qty: ONE_UNIT, unitPrice: salePrice, vatRate, discount: 0 },
    pricesIncludeVat,
  );
  if (net <= 0 || purchasePrice <= 0) return null;
  const amount = net - purchasePrice;
  return { amount, share: roundedRatio([Math.max(0, amount), HUNDRED_PERCENT / TENTH], net) * TENTH };
}
