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

/** Other countries whose standard puts the year first, such as South Africa, write short dates day first. */
export const writesYearFirst = (country: string): boolean => /^(CN|HU|JP|KP|KR|LT|MN|TW)$/.test(country);

export function spellingIn(country: string): Spelling {
  const locale = `${localeOf(country)}-u-ca-gregory-nu-latn`;
  const date = dateFormat(locale).format(Date.UTC(2003, 10, 25));
  return {
    decimalSign: numberFormat(locale).format(1.5).includes(",") ? "," : ".",
    dateOrder: date.startsWith("11") || writesYearFirst(country) ? "monthFirst" : "dayFirst",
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

/** The cells that may show how a file is written. */
export interface Evidence {
  amounts: readonly string[];
  /** No amount can have decimals, as in yen. */
  amountsAreWhole: boolean;
  otherNumbers: readonly string[];
  dates: readonly string[];
}

const MAY_BE_GROUPED = /\d([.,])\d{3}/;

/** Among whole amounts, the comma of 15,000 can only group. */
function signOfWholeAmount(amount: string): DecimalSign | null {
  const grouping = MAY_BE_GROUPED.exec(amount)?.[1];
  return revealedDecimalSign(amount) ?? (grouping ? (grouping === "," ? "." : ",") : null);
}

/**
 * Decides each once for the whole file: from its unambiguous values, and else as `usual` has it. What is only
 * assumed gives way to `chosen`.
 */
export function spellingOf(
  { amounts, amountsAreWhole, otherNumbers, dates }: Evidence,
  usual: Spelling,
  chosen: Partial<Spelling> = {},
): FileSpelling {
  const signOf = (signs: (DecimalSign | null)[]): DecimalSign | null =>
    commoner<DecimalSign>(signs, ".", ",");
  const ofAmounts = signOf(amounts.map(amountsAreWhole ? signOfWholeAmount : revealedDecimalSign));
  const decimalSign = ofAmounts ?? signOf(otherNumbers.map(revealedDecimalSign));
  const orders = dates.map(revealedDateOrder);
  const dateOrder = commoner<DateOrder>(orders, "dayFirst", "monthFirst");

  // A stock of 2.5 is too little to go by for prices such as 15.000, which would come out 1,000 times too small.
  const doubtful = ofAmounts ? [] : decimalSign ? amounts : [...amounts, ...otherNumbers];
  const spelling: FileSpelling = {
    decimalSign: decimalSign ?? usual.decimalSign,
    dateOrder: dateOrder ?? usual.dateOrder,
    assumed: [],
  };
  if (doubtful.some((number) => MAY_BE_GROUPED.test(number))) {
    spelling.assumed.push("decimalSign");
    spelling.decimalSign = chosen.decimalSign ?? spelling.decimalSign;
  }
  if (!dateOrder && orders.some(Boolean)) {
    spelling.assumed.push("dateOrder");
    spelling.dateOrder = chosen.dateOrder ?? spelling.dateOrder;
  }
  return spelling;
}
