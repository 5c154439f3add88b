import { currencyDigits, type Currency } from "@/ledger/money/currency";
import { toDecimal, toShortDecimal } from "@/ledger/money/decimal";
import { PERCENT_DIGITS, QUANTITY_DIGITS } from "@/ledger/money/units";
import { parseTypedNumber, parseTypedQuantity, type DecimalSign } from "@/ledger/text/typedNumber";
import { parseTypedSum } from "@/ledger/text/typedSum";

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

const plainKind = (digits: number): NumberKind<number> => ({
  digits,
  read: (typed, sign) => parseTypedNumber(typed, digits, sign),
  write: (units) => toShortDecimal(units, digits),
});

export const QUANTITY: NumberKind<number> = { ...plainKind(QUANTITY_DIGITS), read: parseTypedQuantity };
export const PERCENT = plainKind(PERCENT_DIGITS);
export const INTEGER = plainKind(0);
