import { data as iso4217 } from "currency-codes";
import { refuse } from "../refusal";

/** An ISO 4217 code. */
export type Currency = string;

const DIGITS = new Map(iso4217.map(({ code, digits }) => [code, digits]));

export const CURRENCIES: readonly { code: Currency; name: string }[] = iso4217.map(({ code, currency }) => ({
  code,
  name: currency,
}));

export const isCurrency = (code: string): boolean => DIGITS.has(code);

export function currencyDigits(currency: Currency): number {
  return DIGITS.get(currency) ?? refuse("currencyUnknown", { currency });
}

export function checkCurrency(currency: Currency): Currency {
  currencyDigits(currency);
  return currency;
}
