import type { Writing } from "../book";
import { packOfLine, type LinePack } from "../documents/pricing";
import { FINE, fineOf, NO_PRICE, type UnitPrice } from "../money/unitPrice";
import { ONE_UNIT, roundedRatio } from "../money/units";
import { marginOf, type Margin } from "../products/margin";
import type { PricedProduct } from "../products/model";
import { packPrice } from "../products/packSizes";
import { applyPriceChanges, type PriceChange } from "./change";
import type { Cost } from "./purchasePrices";
import { keepingMargin } from "./rules";

/** The purchase price of a stock unit, or of that pack. */
export const usualCost = (product: PricedProduct, pack?: LinePack): UnitPrice =>
  pack
    ? packPrice(product, { purchasePrice: null, ...pack, ...packOfLine(product, pack) }, "purchasePrice")
    : product.purchasePrice;

/** False for goods that came at their usual cost, to the minor unit. */
export function isNewCost(product: PricedProduct, { units, worth }: Cost, pack?: LinePack): boolean {
  const size = BigInt(pack?.size ?? ONE_UNIT);
  return roundedRatio([units, fineOf(usualCost(product, pack))], size * FINE) !== worth;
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
