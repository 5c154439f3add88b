import { countries, type TCountryCode } from "countries-list";
import { dateFormat, numberFormat } from "../text/intl";
import { revealedDecimalSign, type DecimalSign } from "../text/typedNumber";
import { mayStartWithYear, revealedDateOrder, type DateOrder } from "./dates";

/** How one file writes its numbers and dates. */
export interface Spelling {
  decimalSign: DecimalSign;
  dateOrder: DateOrder;
}

export const localeOf = (country: string): string =>
  country in countries ? `${countries[country as TCountryCode].languages[0] ?? "en"}-${country}` : "en";

/** Where the standard form of a date does not show how people write a short one. */
const DATE_ORDERS: Record<string, DateOrder> = {
  ...Object.fromEntries(["CN", "HU", "JP", "KR", "LT", "MN", "TW"].map((country) => [country, "yearFirst"])),
  ZA: "dayFirst",
};

export function spellingIn(country: string): Spelling {
  const locale = localeOf(country);
  const date = dateFormat(locale).format(Date.UTC(2003, 10, 25));
  return {
    decimalSign: numberFormat(locale).format(1.5).includes(",") ? "," : ".",
    dateOrder: DATE_ORDERS[country] ?? (date.indexOf("11") < date.indexOf("25") ? "monthFirst" : "dayFirst"),
  };
}

/** The point of an abbreviation, as in "Rs.1,250", is no part of the number. */
export const signShownBy = (text: string): DecimalSign | null =>
  revealedDecimalSign(text.replace(/^\D+\./, ""));

/** What a file's cells show of how it is written. */
export class Evidence {
  /** How many cells can be read only with each sign or order. */
  readonly votes = { ".": 0, ",": 0, dayFirst: 0, monthFirst: 0, yearFirst: 0 };
  /** How many amounts, such as 1,250, have a sign that may group or not. */
  readonly doubtfulAmounts = { ".": 0, ",": 0 };
  doubtfulNumbers = 0;
  amountsVote = false;
  doubtfulDates = 0;
  /** Dates whose order is not plain, and those of them that could start with a year. */
  shortDates = 0;
  yearFirstDates = 0;

  addNumber(text: string, isAmount: boolean): void {
    if (!/[.,]/.test(text)) return;
    const sign = signShownBy(text);
    const doubtful = /\d([.,])\d{3}/.exec(text)?.[1] as DecimalSign | undefined;
    if (sign) {
      this.votes[sign]++;
      this.amountsVote ||= isAmount;
    } else if (doubtful) {
      this.doubtfulNumbers++;
      if (isAmount) this.doubtfulAmounts[doubtful]++;
    }
  }

  addDate(text: string): void {
    const order = revealedDateOrder(text);
    const mayStart = mayStartWithYear(text);
    if (order === "either") this.doubtfulDates++;
    else if (order) this.votes[order]++;
    if (order || mayStart) this.shortDates++;
    if (mayStart) this.yearFirstDates++;
  }
}

/** The first is the likeliest, and the only one when the file leaves no doubt. */
type Readings<Answer> = [Answer, ...Answer[]];

const otherSign = (sign: DecimalSign): DecimalSign => (sign === "." ? "," : ".");

function decimalSignsOf(evidence: Evidence, country: DecimalSign, digits: number): Readings<DecimalSign> {
  const { votes, doubtfulAmounts, doubtfulNumbers, amountsVote } = evidence;
  const amountsInDoubt = doubtfulAmounts["."] + doubtfulAmounts[","];
  // In a currency without decimals, 15,000 is grouped in any country.
  const usual = digits === 0 && doubtfulAmounts[","] > doubtfulAmounts["."] ? "." : country;
  const other = otherSign(usual);
  // Amounts that are grouped as the country groups them speak for its way, except where money has three decimals.
  const grouped = digits < 3 ? doubtfulAmounts[other] : 0;
  const isOneOddCell = votes[other] === 1 && (amountsInDoubt > 0 || doubtfulNumbers > 1);
  const follows =
    votes[other] > votes[usual] + (digits > 0 || votes[usual] > 0 ? grouped : 0) && !isOneOddCell;
  const sign = follows ? other : usual;
  // A stock of 2.5 is too little to go by for prices such as 15.000, which would come out 1,000 times too small.
  const isShown = votes[sign] > 0 && (amountsVote || amountsInDoubt === 0);
  const isContested = 10 * votes[otherSign(sign)] > votes[sign];
  return isContested || (doubtfulNumbers > 0 && !isShown) ? [sign, otherSign(sign)] : [sign];
}

function dateOrdersOf(evidence: Evidence, country: DateOrder): Readings<DateOrder> {
  const { votes, doubtfulDates, shortDates, yearFirstDates } = evidence;
  if (country === "yearFirst" && shortDates > 0 && yearFirstDates === shortDates)
    return ["yearFirst", "dayFirst", "monthFirst"];
  const [usual, other] =
    country === "dayFirst" ? (["dayFirst", "monthFirst"] as const) : (["monthFirst", "dayFirst"] as const);
  const isOneOddCell = votes[other] === 1 && doubtfulDates > 1;
  const [order, rival] = votes[other] > votes[usual] && !isOneOddCell ? [other, usual] : [usual, other];
  return votes[order] > votes[rival] || votes[rival] + doubtfulDates === 0 ? [order] : [order, rival];
}

export interface FileSpelling extends Spelling {
  /** Where there are several, the owner should check which is right. */
  possible: { decimalSigns: DecimalSign[]; dateOrders: DateOrder[] };
}

/**
 * Decides each once for the whole file: from its unambiguous values, else as `chosen`, else as `usual` has it.
 * `digits` is how many decimals its amounts have.
 */
export function spellingOf(
  evidence: Evidence,
  usual: Spelling,
  digits: number,
  chosen: Partial<Spelling> = {},
): FileSpelling {
  const decimalSigns = decimalSignsOf(evidence, usual.decimalSign, digits);
  const dateOrders = dateOrdersOf(evidence, usual.dateOrder);
  return {
    decimalSign: decimalSigns.find((sign) => sign === chosen.decimalSign) ?? decimalSigns[0],
    dateOrder: dateOrders.find((order) => order === chosen.dateOrder) ?? dateOrders[0],
    possible: { decimalSigns, dateOrders },
  };
}
