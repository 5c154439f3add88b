import { Refusal, refuse } from "../refusal";
import { currencyDigits, type Currency } from "./currency";
import { toDecimal, toShortDecimal, wholeUnitsOf } from "./decimal";
import { LARGEST, ONE_UNIT, roundedQuotient, roundedRatio, type Money, type Quantity } from "./units";

/**
 * Minor units of a currency with up to 3 decimals, and no trailing zeros: "150" is 1.50 EUR and "3.5" is 0.035.
 * It is text because it has more digits than a number holds, so compare it with `NO_PRICE`, never with 0.
 */
export type UnitPrice = `${number}`;

export const NO_PRICE: UnitPrice = "0";

/** How many decimals a unit price may have beyond its currency's. */
export const EXTRA_DIGITS = 3;
/** Fine units in a minor unit. */
export const FINE = 1000n;

const FINE_QUANTITY = FINE * BigInt(ONE_UNIT);

/** In thousandths of a minor unit, for arithmetic. */
export const fineOf = (price: UnitPrice): bigint => wholeUnitsOf(price, EXTRA_DIGITS);
export const fromFine = (fine: bigint): UnitPrice => toShortDecimal(fine, EXTRA_DIGITS) as UnitPrice;

function checkFine(fine: bigint, details: { field?: string }): UnitPrice {
  if (fine < 0n) refuse("mustNotBeNegative", details);
  return fine > BigInt(LARGEST) * FINE ? refuse("tooLarge", details) : fromFine(fine);
}

export function checkPrice(price: UnitPrice, field: string): UnitPrice {
  try {
    return checkFine(fineOf(price), { field });
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(error.code, { ...error.details, field }) : error;
  }
}

/** The price that is exactly this amount. */
export const priceOf = (amount: Money): UnitPrice => `${amount}`;

/** What `qty` comes to at a price. */
export const worth = (qty: Quantity, price: UnitPrice): Money =>
  roundedRatio([qty, fineOf(price)], FINE_QUANTITY);

/** The price at which `qty` comes to an amount. Up to 1,000 units, it gives back exactly that amount. */
export const priceFor = (amount: Money, qty: Quantity): UnitPrice =>
  fromFine(roundedQuotient(BigInt(amount) * FINE_QUANTITY, BigInt(qty)));

/** The price times `factor` over `divisor`. */
export const scaledPrice = (price: UnitPrice, factor: number, divisor: number): UnitPrice =>
  fromFine(roundedQuotient(fineOf(price) * BigInt(factor), BigInt(divisor)));

/** Reads a plain decimal in whole currency, such as "0.035". */
export const priceFromDecimal = (text: string, currency: Currency): UnitPrice =>
  checkFine(wholeUnitsOf(text, currencyDigits(currency) + EXTRA_DIGITS), {});

/** A plain decimal with no more decimals than it needs, and at least the currency's. */
export const priceToDecimal = (price: UnitPrice, currency: Currency): string =>
  toDecimal(fineOf(price), currencyDigits(currency) + EXTRA_DIGITS)
    .replace(/0{1,3}$/, "")
    .replace(/\.$/, "");

const wholeInSql = (price: string): string => `CAST(${price} AS INTEGER)`;
const decimalsInSql = (price: string): string =>
  `iif(instr(${price}, '.'), CAST(substr(${price} || '00', instr(${price}, '.') + 1, 3) AS INTEGER), 0)`;

/** `fineOf` in SQL. */
export const fineInSql = (price: string): string => `(${wholeInSql(price)} * 1000 + ${decimalsInSql(price)})`;

/** `worth` in SQL, for work on every line of a book. Whole numbers only, and exact for any result below 2^53. */
export const worthInSql = (qty: string, price: string): string =>
  `((${qty} * ${wholeInSql(price)} + ${qty} * ${decimalsInSql(price)} / 1000 + 500) / 1000)`;

/** For a form, where no price is an empty field. */
export const priceOrNull = (price: UnitPrice | undefined): UnitPrice | null =>
  price === undefined || price === NO_PRICE ? null : price;
