/**
 * By default Hermes on Android answers a pair that it has no data for, such as Nepali in Qatar, in the phone's
 * own language. "lookup" drops the country instead, as other engines do.
 */
const KEEP_LANGUAGE = { localeMatcher: "lookup" } as const;

export const numberFormat = (locale: string, options?: Intl.NumberFormatOptions): Intl.NumberFormat =>
  new Intl.NumberFormat(locale, { ...options, ...KEEP_LANGUAGE });

/** In UTC, where an ISO date begins. */
export const dateFormat = (locale: string, options?: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(locale, { ...options, ...KEEP_LANGUAGE, timeZone: "UTC" });
