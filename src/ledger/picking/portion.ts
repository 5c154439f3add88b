import type { LinePack } from "../documents/pricing";
import { unitsOf } from "../documents/model";
import type { Currency } from "../money/currency";
import { FINE, fineOf, fromFine, priceFor, worth, type UnitPrice } from "../money/unitPrice";
import { ONE_UNIT, roundedQuotient, roundedRatio, type Money, type Quantity } from "../money/units";

/** A line's own price. It counts only while its document is in that currency. */
export interface OwnPrice {
  price: UnitPrice;
  currency: Currency;
  /** Set when the price only makes a sum come out exactly. At any other quantity it lapses. */
  forQty?: Quantity;
}

/** How much of a product was picked. By default it is one stock unit, at its usual price. */
export interface Portion {
  pack?: LinePack;
  /** A weight or another measure, which is a line of its own. */
  qty?: Quantity;
  own?: OwnPrice;
}

export const unitsIn = ({ pack, qty = ONE_UNIT }: Portion): Quantity =>
  unitsOf({ qty, packSize: pack?.size ?? null });

/** What a sum buys at a price above 0. */
export const qtyWorth = (amount: Money, price: UnitPrice): Quantity =>
  Math.max(1, roundedRatio([amount, ONE_UNIT, FINE], fineOf(price)));

/**
 * "50 worth" of goods at a price above 0. A quantity has only three decimals, so the price gives way by the little
 * that makes the line exactly that sum.
 */
export function portionWorth(
  amount: Money,
  price: UnitPrice,
  currency: Currency,
): Required<Pick<Portion, "qty" | "own">> {
  const qty = qtyWorth(amount, price);
  const exact = priceFor(amount, qty);
  const plainer = [price, fromFine(roundedQuotient(fineOf(exact), FINE) * FINE)];
  return {
    qty,
    own: { price: plainer.find((each) => worth(qty, each) === amount) ?? exact, currency, forQty: qty },
  };
}
