import { FINE, fineOf, fromFine, NO_PRICE, type UnitPrice } from "../money/unitPrice";
import {
  checkPositive,
  checkSigned,
  HUNDRED_PERCENT,
  roundedQuotient,
  type Money,
  type Percent,
} from "../money/units";
import { refuse } from "../refusal";

export interface Rounding {
  step: Money;
  /** A minor unit under the step, such as 4.99. */
  justUnder?: boolean;
}

export interface PriceRule {
  /** A margin is a share of the price without VAT. */
  by: "rise" | "cut" | "margin";
  percent: Percent;
  rounding?: Rounding | null;
}

export interface Repriceable {
  price: UnitPrice;
  /** Null where it is not known in the price's currency. */
  cost: UnitPrice | null;
  /** The rate of the VAT that is in the price, and else 0. */
  vatInPrice: Percent;
}

export function checkRule(rule: PriceRule): PriceRule {
  const { by, percent, rounding } = rule;
  checkSigned(percent, "percent");
  if (percent < 0 || (by !== "rise" && percent >= HUNDRED_PERCENT))
    refuse("percentOutOfRange", { field: "percent" });
  if (rounding) checkPositive(rounding.step, "rounding");
  return rule;
}

const WHOLE = BigInt(HUNDRED_PERCENT);

/** A price in whole minor units stays so. A finer one, such as a screw's, stays as fine as a price can be. */
const grainOf = (fine: bigint): bigint => (fine % FINE === 0n ? FINE : 1n);

function rounded(dividend: bigint, divisor: bigint, { step, justUnder }: Rounding): bigint {
  const [size, under] = [BigInt(step) * FINE, justUnder && step > 1 ? FINE : 0n];
  return roundedQuotient(dividend + under * divisor, divisor * size) * size - under;
}

/** What a rule makes of a price. Where it cannot apply, or rounding would turn it around or leave nothing, the price stays. */
export function repriced(
  { price, cost, vatInPrice }: Repriceable,
  { by, percent, rounding }: PriceRule,
): UnitPrice {
  const was = fineOf(price);
  const [dividend, divisor] =
    by === "margin"
      ? [fineOf(cost ?? NO_PRICE) * (WHOLE + BigInt(vatInPrice)), WHOLE - BigInt(percent)]
      : [was * (WHOLE + BigInt(by === "rise" ? percent : -percent)), WHOLE];
  const grain = grainOf(was);
  const now = rounding
    ? rounded(dividend, divisor, rounding)
    : roundedQuotient(dividend, divisor * grain) * grain;
  const isTurned = (by === "rise" && now < was) || (by === "cut" && now > was);
  return dividend === 0n || now <= 0n || isTurned ? price : fromFine(now);
}

/** The lowest price at which a cost that has changed leaves the margin that there was. */
export function keepingMargin(price: UnitPrice, costWas: UnitPrice, costIs: UnitPrice): UnitPrice {
  const grain = grainOf(fineOf(price));
  const divisor = fineOf(costWas) * grain;
  return fromFine(((fineOf(price) * fineOf(costIs) + divisor - 1n) / divisor) * grain);
}
