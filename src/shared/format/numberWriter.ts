import { numberFormat } from "@/ledger/text/intl";

const THOUSANDS = /\B(?=(\d{3})+$)/g;
const LAKHS = /\B(?=(\d\d)*\d{3}$)/g;
const LAKH_COUNTRIES = /-(IN|NP|BD)$/;

/**
 * Gives a plain decimal ("-1234.50") the locale's separators. Intl takes floats, which lose the cents of a
 * large amount, and Hermes on iOS has no formatToParts; so Intl writes one sample, and its signs are copied.
 */
export function numberWriter(locale: string): (decimal: string) => string {
  const sample = numberFormat(locale).format(1234567.5);
  const [, groupSign = ",", middleGroup = "", decimalSign = "."] =
    /\d(\D)(\d+)\D\d{3}(\D)5/.exec(sample) ?? [];
  const groups = middleGroup.length === 2 || LAKH_COUNTRIES.test(locale) ? LAKHS : THOUSANDS;

  return (decimal) => {
    const [whole = "", decimals] = decimal.split(".");
    return whole.replace(groups, groupSign) + (decimals ? decimalSign + decimals : "");
  };
}
