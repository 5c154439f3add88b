import { countries, type TCountryCode } from "countries-list";
import { dateFormat, numberFormat } from "../text/intl";
import { revealedDecimalSign, type DecimalSign } from "../text/typedNumber";
import { revealedDateOrder, type DateOrder } from "./dates";

/** How one file writes its numbers and dates. */
export interface Spelling {
  decimalSign: DecimalSign;
  dateOrder: DateOrder;
}

export const localeOf = (country: string): string =>
  country in countries ? `${countries[country as TCountryCode].languages[0] ?? "en"}-${country}` : "en";

export function spellingIn(country: string): Spelling {
  const locale = `${localeOf(country)}-u-ca-gregory-nu-latn`;
  const date = dateFormat(locale).format(Date.UTC(2003, 10, 25));
  return {
    decimalSign: numberFormat(locale).format(1.5).includes(",") ? "," : ".",
    dateOrder: date.indexOf("11") < date.indexOf("25") ? "monthFirst" : "dayFirst",
  };
}

/** Which of two answers is given more often, or null for a tie. */
function commoner<Answer>(answers: readonly unknown[], one: Answer, other: Answer): Answer | null {
  const lead = answers.reduce<number>(
    (sum, answer) => sum + Number(answer === one) - Number(answer === other),
    0,
  );
  return lead === 0 ? null : lead > 0 ? one : other;
}

export interface FileSpelling extends Spelling {
  /** What some value depends on and no value gives away, so that the owner should check it. */
  assumed: (keyof Spelling)[];
}

/** Decides each once for the whole file: from its unambiguous values, and else as `usual` has it. */
export function spellingOf(
  numbers: readonly string[],
  dates: readonly string[],
  usual: Spelling,
): FileSpelling {
  const orders = dates.map(revealedDateOrder);
  const decimalSign = commoner<DecimalSign>(numbers.map(revealedDecimalSign), ".", ",");
  const dateOrder = commoner<DateOrder>(orders, "dayFirst", "monthFirst");
  const assumed: FileSpelling["assumed"] = [];
  if (!decimalSign && numbers.some((number) => /\d[.,]\d{3}/.test(number))) assumed.push("decimalSign");
  if (!dateOrder && orders.some(Boolean)) assumed.push("dateOrder");
  return { decimalSign: decimalSign ?? usual.decimalSign, dateOrder: dateOrder ?? usual.dateOrder, assumed };
}
