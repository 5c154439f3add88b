import { currencyDigits, type Currency } from "@/ledger/money/currency";
import { toDecimal, toShortDecimal } from "@/ledger/money/decimal";
import { checkRate, RATE_DIGITS, type ExchangeRate } from "@/ledger/money/exchangeRate";
import {
  EXTRA_DIGITS,
  priceFromDecimal,
  priceOf,
  priceToDecimal,
  type UnitPrice,
} from "@/ledger/money/unitPrice";
import { PERCENT_DIGITS, QUANTITY_DIGITS } from "@/ledger/money/units";
import {
  parseTypedNumber,
  parseTypedQuantity,
  typedDecimal,
  type DecimalSign,
} from "@/ledger/text/typedNumber";
import { isSum, parseTypedSum } from "@/ledger/text/typedSum";

/** What a number field holds, and how that is read from text and written back. */
export interface NumberKind<Value> {
  /** The most decimals. When it changes, as with a new currency, the text is read again. */
  digits: number;
  /** Throws a `Refusal`. */
  read(typed: string, sign: DecimalSign): Value;
  /** As a plain decimal, such as "-1234.50". */
  write(value: Value): string;
}

export function moneyKind(currency: Currency): NumberKind<number> {
  const digits = currencyDigits(currency);
  return {
    digits,
    read: (typed, sign) => parseTypedSum(typed, digits, sign),
    write: (amount) => toDecimal(amount, digits),
  };
}

/** A sum is worked out to the currency's own decimals, like an amount. */
export const priceKind = (currency: Currency): NumberKind<UnitPrice> => ({
  digits: currencyDigits(currency) + EXTRA_DIGITS,
  read: (typed, sign) =>
    isSum(typed)
      ? priceOf(moneyKind(currency).read(typed, sign))
      : priceFromDecimal(typedDecimal(typed, sign), currency),
  write: (price) => priceToDecimal(price, currency),
});

export const RATE: NumberKind<ExchangeRate> = {
  digits: RATE_DIGITS,
  read: (typed, sign) => checkRate(typedDecimal(typed, sign) as ExchangeRate),
  write: (rate) => rate,
};

const plainKind = (digits: number): NumberKind<number> => ({
  digits,
  read: (typed, sign) => parseTypedNumber(typed, digits, sign),
  write: (units) => toShortDecimal(units, digits),
});

export const QUANTITY: NumberKind<number> = { ...plainKind(QUANTITY_DIGITS), read: parseTypedQuantity };
export const PERCENT = plainKind(PERCENT_DIGITS);
export const INTEGER = plainKind(0);
