import { countries, type ICountry } from "countries-list";
import { CURRENCIES, type Currency } from "@/ledger/money/currency";
import { numberFormat } from "@/ledger/text/intl";
import type { PickerOption } from "../components/PickerSheet";
import { cached } from "../format/cached";

const COUNTRIES: Record<string, ICountry | undefined> = countries;

/** ISO 4217 also lists metals, funds and test codes. All begin with X, as do only these currencies. */
const SHARED_CURRENCIES = ["XAF", "XCD", "XCG", "XOF", "XPF"];
const SPENDABLE = CURRENCIES.filter(({ code }) => !code.startsWith("X") || SHARED_CURRENCIES.includes(code));

export const isCountry = (code: string | undefined): code is string => !!code && code in COUNTRIES;

export function currencyOfCountry(country: string): Currency | undefined {
  return COUNTRIES[country]?.currency.find((currency) => SPENDABLE.some(({ code }) => code === currency));
}

/** Hermes has no Intl.DisplayNames, but a number format spells a currency out. */
export function currencyName(currency: Currency, language: string): string {
  const one = numberFormat(language, {
    style: "currency",
    currency,
    currencyDisplay: "name",
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);
  const name = one.replace("1", "").trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export const currencyOptions = cached((language): PickerOption<Currency>[] =>
  SPENDABLE.map(({ code }) => ({ value: code, label: code, detail: currencyName(code, language) })),
);

/** countries-list has these only in Latin letters, which Bengali and Urdu are not typed in. */
const OWN_NAMES: Record<string, string | undefined> = { BD: "বাংলাদেশ", PK: "پاکستان" };

/** A country goes by its English name in English, and else by its own. Either finds it. */
export const countryOptions = cached((language): PickerOption<string>[] =>
  Object.entries(countries)
    .sort(([, one], [, other]) => (one.name < other.name ? -1 : 1))
    .map(([value, { name, native }]) => {
      const own = OWN_NAMES[value] ?? native;
      const [label, detail] = language === "en" ? [name, own] : [own, name];
      return { value, label, detail: detail === label ? undefined : detail };
    }),
);
