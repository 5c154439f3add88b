import type { IsoDate, IsoMonth, Period } from "@/ledger/dates/calendar";
import { currencyDigits, type Currency } from "@/ledger/money/currency";
import { toDecimal, toShortDecimal } from "@/ledger/money/decimal";
import { priceToDecimal, type UnitPrice } from "@/ledger/money/unitPrice";
import {
  PERCENT_DIGITS,
  QUANTITY_DIGITS,
  type Money,
  type Percent,
  type Quantity,
} from "@/ledger/money/units";
import { dateFormat, numberFormat, type Writer } from "@/ledger/text/intl";
import type { DecimalSign } from "@/ledger/text/typedNumber";
import { textFlowOf } from "../i18n/languages";
import { cached } from "./cached";
import { numberWriter } from "./numberWriter";

export interface Format {
  decimalSign: DecimalSign;
  /** €1,234.50, and €0.035 for a unit price that needs more decimals. */
  money(amount: Money | UnitPrice, currency: Currency): string;
  /** 1,234.50 */
  amount(amount: Money | UnitPrice, currency: Currency): string;
  /** € */
  symbol(currency: Currency): string;
  /** 1.25 */
  qty(qty: Quantity): string;
  /** 7.7% */
  percent(percent: Percent): string;
  /** 4,070 */
  count(count: number): string;
  /** Jan 5, 2026 */
  date(date: IsoDate): string;
  /** Jan 5 */
  shortDate(date: IsoDate): string;
  /** January 2026 */
  month(month: IsoMonth): string;
  /** Jan */
  shortMonth(month: IsoMonth): string;
  /** Jan 5, 2026 – Feb 4, 2026 */
  period(period: Period): string;
  /** 9:00 AM */
  hour(hour: number): string;
  /** Keeps a phone number, document number or barcode in order inside right-to-left text. */
  code(text: string): string;
}

const DIRECTION_MARKS = /[\u200e\u200f\u061c]/g;
const ARABIC_SCRIPT = /[\u0600-\u06ff]/;
const leftToRight = (text: string): string => `\u2066${text}\u2069`;
const rightToLeft = (text: string): string => `\u2067${text}\u2069`;

const decimalOf = (amount: Money | UnitPrice, currency: Currency): string =>
  typeof amount === "string" ? priceToDecimal(amount, currency) : toDecimal(amount, currencyDigits(currency));

const formatOf = cached((locale: string): Format => {
  const isRtl = textFlowOf(locale.slice(0, 2)) === "rtl";
  const code = (text: string): string => (isRtl ? leftToRight(text) : text);
  const write = numberWriter(locale);

  /** Where the locale puts a sign such as € or %, with "1" standing for the number. */
  const patternOf = (options: Intl.NumberFormatOptions, one: number): string =>
    numberFormat(locale, { ...options, minimumFractionDigits: 0, maximumFractionDigits: 0 })
      .format(one)
      .replace(DIRECTION_MARKS, "");
  const moneyPattern = cached((currency: Currency) => patternOf({ style: "currency", currency }, 1));
  const percentPattern = patternOf({ style: "percent" }, 0.01);

  function fill(pattern: string, decimal: string): string {
    if (isRtl && ARABIC_SCRIPT.test(pattern)) return rightToLeft(pattern.replace("1", code(write(decimal))));
    const size = decimal.replace("-", "");
    return code((size === decimal ? "" : "-") + pattern.replace("1", write(size)));
  }

  function dateWriter(options: Intl.DateTimeFormatOptions): (iso: string) => string {
    let dates: Writer<Date> | undefined;
    return (iso) => {
      dates ??= dateFormat(locale, options);
      return dates.format(new Date(iso));
    };
  }
  const date = dateWriter({ day: "numeric", month: "short", year: "numeric" });
  const time = dateWriter({ hour: "numeric", minute: "2-digit" });

  return {
    decimalSign: write("1.5").includes(",") ? "," : ".",
    money: (amount, currency) => fill(moneyPattern(currency), decimalOf(amount, currency)),
    amount: (amount, currency) => code(write(decimalOf(amount, currency))),
    symbol: (currency) => moneyPattern(currency).replace("1", "").trim(),
    qty: (qty) => code(write(toShortDecimal(qty, QUANTITY_DIGITS))),
    percent: (percent) => fill(percentPattern, toShortDecimal(percent, PERCENT_DIGITS)),
    count: (count) => write(String(count)),
    date,
    shortDate: dateWriter({ day: "numeric", month: "short" }),
    month: dateWriter({ month: "long", year: "numeric" }),
    shortMonth: dateWriter({ month: "short" }),
    period: ({ from, to }) => `${date(from)} – ${date(to)}`,
    hour: (hour) => time(`2000-01-01T${String(hour).padStart(2, "0")}:00:00Z`),
    code,
  };
});

/** The country refines the language: English groups by lakhs in India, and Spanish has a point in Mexico. */
export function createFormat(language: string, country?: string): Format {
  return formatOf(country && /^[A-Z]{2}$/.test(country) ? `${language}-${country}` : language);
}
