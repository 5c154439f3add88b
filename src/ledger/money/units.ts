import { refuse } from "../refusal";

/** Whole minor units of a currency: 1250 is 12.50 EUR. */
export type Money = number;
/** Whole thousandths of a unit: 1250 is 1.25. */
export type Quantity = number;
/** Whole thousandths of a percent: 7700 is 7.7 %. */
export type Percent = number;

export const QUANTITY_DIGITS = 3;
export const PERCENT_DIGITS = 3;
export const ONE_UNIT: Quantity = 1000;
export const HUNDRED_PERCENT: Percent = 100_000;
/** The largest amount, total or quantity, in its whole units. */
export const LARGEST = 10 ** 14;

export function checkSigned(value: number, field: string): number {
  if (!Number.isFinite(value)) refuse("notANumber", { field });
  if (Math.abs(value) > LARGEST) refuse("tooLarge", { field });
  if (!Number.isInteger(value)) refuse("tooManyDecimals", { field });
  return value;
}

export function checkNotNegative(value: number, field: string): number {
  return checkSigned(value, field) < 0 ? refuse("mustNotBeNegative", { field }) : value;
}

export function checkPositive(value: number, field: string): number {
  return checkSigned(value, field) <= 0 ? refuse("mustBePositive", { field }) : value;
}

export function checkPercent(value: Percent, field: string): Percent {
  return checkSigned(value, field) < 0 || value > HUNDRED_PERCENT
    ? refuse("percentOutOfRange", { field })
    : value;
}

/** Exactly, for a positive divisor, with halves rounded away from zero. */
export function roundedQuotient(dividend: bigint, divisor: bigint): bigint {
  const size = ((dividend < 0n ? -dividend : dividend) * 2n + divisor) / (divisor * 2n);
  return dividend < 0n ? -size : size;
}

/** The product of `factors` over a positive `divisor`, rounded. */
export function roundedRatio(factors: readonly (number | bigint)[], divisor: number | bigint): number {
  const product = factors.reduce<bigint>((all, factor) => all * BigInt(factor), 1n);
  const ratio = Number(roundedQuotient(product, BigInt(divisor)));
  return Number.isSafeInteger(ratio) ? ratio : refuse("tooLarge");
}

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  const sum = items.reduce((all, item) => all + valueOf(item), 0);
  return Number.isSafeInteger(sum) ? sum : refuse("tooLarge");
}
