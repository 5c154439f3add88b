import { currencyDigits, type Currency } from "../money/currency";
import type { Money } from "../money/units";

/** About how many of a currency buy what one dollar does. It only keeps the sample's prices believable. */
const MAGNITUDES: Record<number, string> = {
  5: "AED BOB BRL CNY DKK HKD ILS MYR PEN PLN QAR RON SAR",
  10: "CZK GHS MAD MXN NOK SEK ZAR",
  20: "EGP PHP THB TRY TWD UAH",
  50: "BDT ETB INR NPR RUB",
  100: "DZD JPY KES LKR PKR",
  500: "ARS CLP KZT NGN XAF XOF",
  1000: "CDF COP IQD KRW MMK RWF TZS UGX",
  10_000: "IDR IRR LAK LBP UZS VND",
};

/** Turns a price in cents into one that looks right in the currency. */
export function priceScale(currency: Currency): (cents: number) => Money {
  const listed = Object.entries(MAGNITUDES).find(([, codes]) => codes.includes(currency));
  const minorUnits = Math.max(100, Number(listed?.[0] ?? 1) * 10 ** currencyDigits(currency));
  return (cents) => cents * (minorUnits / 100);
}
