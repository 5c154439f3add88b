import type { Writing } from "../book";
import type { LinePack } from "../documents/pricing";
import { FINE, fineOf, NO_PRICE, worth, type UnitPrice } from "../money/unitPrice";
import { roundedRatio } from "../money/units";
import { marginOf, type Margin } from "../products/margin";
import type { PricedProduct } from "../products/model";
import { applyPriceChanges, type PriceChange } from "./change";
import type { Cost } from "./purchasePrices";
import { keepingMargin } from "./rules";

/** False for goods that came at their purchase price, or at their pack's, to the minor unit. */
export function isNewCost(product: PricedProduct, cost: Cost, pack?: LinePack): boolean {
  const own = product.packs.find(
    ({ name, size }) => name === pack?.name && size === pack.size,
  )?.purchasePrice;
  return pack && own
    ? roundedRatio([cost.units, fineOf(own)], BigInt(pack.size) * FINE) !== cost.worth
    : worth(cost.units, product.purchasePrice) !== cost.worth;
}

export interface CostRise {
  was: Margin;
  now: Margin;
  /** The sale price that keeps the margin that there was. */
  salePrice: UnitPrice;
}

/** Null unless a unit costs more than its purchase price, and was sold at a profit. */
export function costRise(
  product: PricedProduct,
  cost: UnitPrice,
  pricesIncludeVat: boolean,
): CostRise | null {
  const { purchasePrice, salePrice } = product;
  if (purchasePrice === NO_PRICE || fineOf(cost) <= fineOf(purchasePrice)) return null;
  const was = marginOf(product, pricesIncludeVat);
  const now = marginOf({ ...product, purchasePrice: cost }, pricesIncludeVat);
  return was && now && !was.isLoss
    ? { was, now, salePrice: keepingMargin(salePrice, purchasePrice, cost) }
    : null;
}

/** Raises the sale prices of these products and their packs in step with their costs, as one change that can be undone. */
export async function keepMargins(
  writing: Writing,
  risen: readonly { product: PricedProduct; cost: UnitPrice }[],
): Promise<void> {
  const latest = new Map(risen.map((each) => [each.product.id, each]));
  const changes = [...latest.values()].flatMap(({ product, cost }) => {
    if (!costRise(product, cost, writing.business.pricesIncludeVat === 1)) return [];
    const raising = (place: PriceChange["place"], id: number, was: UnitPrice | null): PriceChange[] =>
      was === null ? [] : [{ place, id, was, price: keepingMargin(was, product.purchasePrice, cost) }];
    return [
      ...raising("products", product.id, product.salePrice),
      ...product.packs.flatMap(({ id, salePrice }) => raising("packs", id, salePrice)),
    ];
  });
  if (changes.length > 0) await applyPriceChanges(writing, { rule: null, changes });
}
