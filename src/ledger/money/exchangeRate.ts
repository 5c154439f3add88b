import { refuse } from "../refusal";
import { currencyDigits, type Currency } from "./currency";
import { toShortDecimal, wholeUnitsOf } from "./decimal";
import { LARGEST, roundedQuotient, roundedRatio, type Money } from "./units";

/** Base currency for 1 of another, as a plain decimal. It only gives goods a cost. */
export type ExchangeRate = `${number}`;

export const RATE_DIGITS = 9;

export interface Exchange {
  currency: Currency;
  baseCurrency: Currency;
}

const scaleOf = (currency: Currency): bigint => 10n ** BigInt(currencyDigits(currency));
const RATE_SCALE = 10n ** BigInt(RATE_DIGITS);

export function checkRate(rate: ExchangeRate): ExchangeRate {
  const units = wholeUnitsOf(rate, RATE_DIGITS);
  if (units <= 0n) refuse("mustBePositive", { field: "rate" });
  if (units > BigInt(LARGEST) * RATE_SCALE) refuse("tooLarge", { field: "rate" });
  return toShortDecimal(units, RATE_DIGITS) as ExchangeRate;
}

/** Null for another currency without a rate. */
export function inBaseCurrency(
  amount: Money,
  { currency, baseCurrency, rate }: Exchange & { rate: ExchangeRate | null },
): Money | null {
  if (currency === baseCurrency) return amount;
  if (rate === null) return null;
  return roundedRatio(
    [amount, wholeUnitsOf(rate, RATE_DIGITS), scaleOf(baseCurrency)],
    RATE_SCALE * scaleOf(currency),
  );
}

/** The rate at which an amount above 0 came to `inBase`. */
export const rateFor = (amount: Money, inBase: Money, { currency, baseCurrency }: Exchange): ExchangeRate =>
  toShortDecimal(
    roundedQuotient(BigInt(inBase) * scaleOf(currency) * RATE_SCALE, BigInt(amount) * scaleOf(baseCurrency)),
    RATE_DIGITS,
  ) as ExchangeRate;
