import { addDays, isIsoDate, type IsoDate } from "../dates/calendar";
import { latinDigits } from "../text/digits";
import { dateFormat } from "../text/intl";
import { fold } from "../text/search";
import { DAY_ZERO } from "./workbook/formats";

export type DateOrder = "dayFirst" | "monthFirst" | "yearFirst";

export interface DateWriting {
  dateOrder: DateOrder;
  months: ReadonlyMap<string, number>;
}

/** Such as 26/02/13. */
export const mayStartWithYear = (text: string): boolean =>
  /^\d\d\D+(0?[1-9]|1[0-2])\D+(0?[1-9]|[12]\d|3[01])(?!\d)/.test(latinDigits(text));

const LONGEST_DATE = 60;
const TIME = /(t|,?\s+)\d{1,2}:\d\d.*$/;
const DAY_COUNT = /^[3-6]\d{4}$/;
const RUN_TOGETHER = /^\d{8}$/;

/** A date without separators: 20260314, or the 46095 that a spreadsheet keeps for it. */
export const isDayNumber = (text: string): boolean => DAY_COUNT.test(text) || RUN_TOGETHER.test(text);

const numbersOf = (text: string): string[] => text.match(/\d+/g) ?? [];
const tidied = (text: string): string => fold(text).replace(TIME, "");
const wordsOf = (text: string): string[] => text.split(/[\s\d.,/-]+/).filter(Boolean);

/** The words that stand for one month only in dates written in these locales, with the month's number. */
export function monthWords(locales: readonly string[]): Map<string, number> {
  const months = new Map<string, number>([["sept", 9]]);
  const shared = new Set<string>();
  for (const locale of locales) {
    for (const month of ["long", "short"] as const) {
      const dates = dateFormat(locale, { day: "numeric", month });
      for (let number = 1; number <= 12; number++) {
        for (const word of wordsOf(fold(dates.format(Date.UTC(2001, number - 1, 15))))) {
          if ((months.get(word) ?? number) !== number) shared.add(word);
          months.set(word, number);
        }
      }
    }
  }
  for (const word of shared) months.delete(word);
  return months;
}

/** The order that a date gives away, as 13/02/2026 does; "either" for 01/03/2026; null where none is needed. */
export function revealedDateOrder(text: string): DateOrder | "either" | null {
  const [, first, second] = /^(\d\d?)\W+(\d\d?)\W+\d\d/.exec(latinDigits(text)) ?? [];
  const [one, other] = [Number(first), Number(second)];
  if (!first || one === other || (one > 12 && other > 12)) return null;
  if (one > 12) return "dayFirst";
  return other > 12 ? "monthFirst" : "either";
}

function yearMonthDay(text: string, { dateOrder, months }: DateWriting): unknown[] {
  const numbers = numbersOf(text);
  const [first = "", second = "", third] = numbers;
  if (RUN_TOGETHER.test(text)) return [text.slice(0, 4), text.slice(4, 6), text.slice(6)];
  if (DAY_COUNT.test(text)) return addDays(DAY_ZERO, Number(text)).split("-");
  if (numbers.length === 2) {
    // A weekday comes first, and may be spelled as a month is: "mar" is also Tuesday.
    const month = wordsOf(text)
      .flatMap((word) => months.get(word) ?? [])
      .pop();
    return first.length === 4 ? [first, month, second] : [second, month, first];
  }
  if (numbers.length !== 3) return [];
  if (first.length === 4 || (dateOrder === "yearFirst" && mayStartWithYear(text))) return numbers;
  return dateOrder === "dayFirst" ? [third, second, first] : [third, first, second];
}

/** Null for what is no date, and for a year such as the Buddhist 2569, which would never fall due. */
export function readDate(text: string, writing: DateWriting): IsoDate | null {
  if (text.length > LONGEST_DATE) return null;
  const [year = "", month = "", day = ""] = yearMonthDay(tidied(text), writing).map(String);
  const fullYear = year.length === 2 ? `${year < "70" ? 20 : 19}${year}` : year;
  const date = `${fullYear}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isIsoDate(date) && date >= "1970" && date < "2100" ? date : null;
}
