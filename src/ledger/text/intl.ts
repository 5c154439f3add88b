import { latinDigits } from "./digits";

/**
 * By default Hermes on Android answers a pair that it has no data for, such as Nepali in Qatar, in the phone's
 * own language. "lookup" drops the country instead, as other engines do.
 */
const KEEP_LANGUAGE = { localeMatcher: "lookup" } as const;

export interface Writer<Value> {
  format(value: Value): string;
}

const ARABIC_SIGNS: Record<string, string> = { "٫": ".", "٬": ",", "٪": "%" };

/** Writes the digits 0 to 9 and their signs. Hermes on iOS ignores the request for them. */
export function numberFormat(locale: string, options?: Intl.NumberFormatOptions): Writer<number> {
  const numbers = new Intl.NumberFormat(`${withoutExtension(locale)}-u-nu-latn`, {
    ...options,
    ...KEEP_LANGUAGE,
  });
  return {
    format: (value) =>
      latinDigits(numbers.format(value)).replace(/[٫٬٪]/g, (sign) => ARABIC_SIGNS[sign] ?? sign),
  };
}

const withoutExtension = (locale: string): string => locale.replace(/-u-.*/, "");

function plainDates(locale: string, options?: Intl.DateTimeFormatOptions): Writer<Date | number> {
  const dates = new Intl.DateTimeFormat(locale, { ...options, ...KEEP_LANGUAGE, timeZone: "UTC" });
  return { format: (date) => latinDigits(dates.format(date)) };
}

const SAMPLE_YEAR = 2026;
const BUDDHIST_LEAD = 543;

interface Calendar {
  locale: string;
  /** Its days and months are the Gregorian ones, so only its year needs mending. */
  isBuddhist: boolean;
}

/**
 * Hermes on iOS hands "gregory" to a system that calls it "gregorian", and may then write the country's calendar
 * or the phone's. So each way of asking is tried on a known date.
 */
function findCalendar(tag: string): Calendar {
  const language = tag.replace(/-.*/, "");
  const writes = (locale: string, year: number): boolean =>
    plainDates(locale, { year: "numeric" }).format(Date.UTC(SAMPLE_YEAR, 5)).includes(String(year));
  const locale = [`${tag}-u-ca-gregory-nu-latn`, tag, language].find((each) => writes(each, SAMPLE_YEAR));
  if (locale) return { locale, isBuddhist: false };
  const isBuddhist = writes(language, SAMPLE_YEAR + BUDDHIST_LEAD);
  return { locale: isBuddhist ? language : "en", isBuddhist };
}

const calendars = new Map<string, Calendar>();

/** Writes Gregorian dates with the digits 0 to 9. It works in UTC, where an ISO date begins. */
export function dateFormat(locale: string, options?: Intl.DateTimeFormatOptions): Writer<Date | number> {
  const tag = withoutExtension(locale);
  const calendar = calendars.get(tag) ?? findCalendar(tag);
  calendars.set(tag, calendar);
  const dates = plainDates(calendar.locale, options);
  if (!calendar.isBuddhist) return dates;
  return {
    format: (date) =>
      dates
        .format(date)
        .replace(/\d{4}/, (year) => String(Number(year) - BUDDHIST_LEAD))
        .replace("พ.ศ.", "ค.ศ."),
  };
}
