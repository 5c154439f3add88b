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
  const locale = `${localeOf(country)}-u-ca-gregory-nu-latn`;
  const date = dateFormat(locale).format(Date.UTC(2003, 10, 25));
  return {
    decimalSign: numberFormat(locale).format(1.5).includes(",") ? "," : ".",
    dateOrder: DATE_ORDERS[country] ?? (date.indexOf("11") < date.indexOf("25") ? "monthFirst" : "dayFirst"),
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

/** The cells that may show how a file is written. */
export interface Evidence {
  amounts: readonly string[];
  /** The currency has no decimals, as the yen has none. */
  amountsAreWhole: boolean;
  otherNumbers: readonly string[];
  dates: readonly string[];
}

/** The first is the likeliest, and the only one when the file leaves no doubt. */
type Readings<Answer> = [Answer, ...Answer[]];

function decimalSignsOf(
  { amounts, amountsAreWhole, otherNumbers }: Evidence,
  usual: DecimalSign,
): Readings<DecimalSign> {
  const numbers = [...amounts, ...otherNumbers];
  const revealed = commoner<DecimalSign>(numbers.map(revealedDecimalSign), ".", ",");
  const commasGroup = amountsAreWhole && amounts.some((amount) => /\d,\d{3}/.test(amount));
  const sign = revealed ?? (commasGroup ? "." : usual);
  // A stock of 2.5 is too little to go by for prices such as 15.000, which would come out 1,000 times too small.
  const doubtful = !revealed ? numbers : amounts.some(revealedDecimalSign) ? [] : amounts;
  return doubtful.some((number) => /\d[.,]\d{3}/.test(number)) ? [sign, sign === "." ? "," : "."] : [sign];
}

function dateOrdersOf({ dates }: Evidence, usual: DateOrder): Readings<DateOrder> {
  const doubtful = dates.filter((date) => revealedDateOrder(date) || mayStartWithYear(date));
  if (usual === "yearFirst" && doubtful.length > 0 && doubtful.every(mayStartWithYear))
    return ["yearFirst", "dayFirst", "monthFirst"];
  const orders = dates.map(revealedDateOrder);
  const revealed = commoner<DateOrder>(orders, "dayFirst", "monthFirst");
  if (revealed || !orders.some(Boolean)) return [revealed ?? "dayFirst"];
  return usual === "dayFirst" ? ["dayFirst", "monthFirst"] : ["monthFirst", "dayFirst"];
}

export interface FileSpelling extends Spelling {
  /** Where there are several, the owner should check which is right. */
  possible: { decimalSigns: DecimalSign[]; dateOrders: DateOrder[] };
}

/** Decides each once for the whole file: from its unambiguous values, else as `chosen`, else as `usual` has it. */
export function spellingOf(
  evidence: Evidence,
  usual: Spelling,
  chosen: Partial<Spelling> = {},
): FileSpelling {
  const decimalSigns = decimalSignsOf(evidence, usual.decimalSign);
  const dateOrders = dateOrdersOf(evidence, usual.dateOrder);
  return {
    decimalSign: decimalSigns.find((sign) => sign === chosen.decimalSign) ?? decimalSigns[0],
    dateOrder: dateOrders.find((order) => order === chosen.dateOrder) ?? dateOrders[0],
    possible: { decimalSigns, dateOrders },
  };
}
