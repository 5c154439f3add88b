import { currencies } from "countries-list/currencies";
import { isCurrency, type Currency } from "../money/currency";

/** Signs in daily use that the list lacks. */
const ALSO: Record<string, Currency> = {
  rs: "INR",
  tk: "BDT",
  টাকা: "BDT",
  tl: "TRY",
  руб: "RUB",
  грн: "UAH",
  บาท: "THB",
  đ: "VND",
  円: "JPY",
  元: "CNY",
};

const keyOf = (sign: string): string => sign.toLowerCase().replace(/[\s.]/g, "").replace("￥", "¥");

const USERS = new Map<string, Currency[]>();
for (const [sign, currency] of [
  ...Object.entries(currencies).flatMap(([code, { symbol, symbolNative }]) =>
    [...new Set([symbol, symbolNative])].map((each) => [each, code] as const),
  ),
  ...Object.entries(ALSO),
]) {
  if (isCurrency(currency) && sign !== currency)
    USERS.set(keyOf(sign), [...(USERS.get(keyOf(sign)) ?? []), currency]);
}

/** The currencies that a code or a sign may stand for: none for other text, and several for "$" or "kr". */
export function currenciesOf(mark: string): Currency[] {
  if (isCurrency(mark.toUpperCase())) return [mark.toUpperCase()];
  const key = keyOf(mark);
  const sign = /[$£¥]/.exec(key)?.[0];
  if (!sign) return USERS.get(key) ?? [];
  // "£" is also written for E£, "US$" starts as USD does, and "C$" may be Canada's or Nicaragua's.
  const letters = key.replace(sign, "").toUpperCase();
  const withSign = [...USERS].flatMap(([other, users]) => (other.includes(sign) ? users : []));
  const starting = withSign.filter((currency) => currency.startsWith(letters));
  return [...new Set([...(USERS.get(key) ?? []), ...starting])];
}

/** The one that is meant: `expected` if it can be, and null where the sign does not say. */
export function currencyAmong(possible: readonly Currency[], expected: Currency): Currency | null {
  if (possible.includes(expected)) return expected;
  // Outside its own country, no other pound is written with a bare sign.
  if (possible.includes("GBP")) return "GBP";
  return possible.length === 1 ? (possible[0] ?? null) : null;
}

const HEADING_MARK =
  /\b(?:in )?([A-Z]{3})\b|([A-Z]{0,2}[$£¥￥฿৳\u20a0-\u20c0])|(?:[(（[]|, )([^)）\]]{2,4})(?:[)）\]]|$)/g;

/** The currency that a heading names, as "Price (EUR)" and "Balance €" do, and the heading without it. */
export function currencyInHeading(heading: string): { rest: string; possible: Currency[] } {
  let possible: Currency[] = [];
  const rest = heading.replace(HEADING_MARK, (whole, code?: string, sign?: string, note?: string) => {
    // "(kgs)" and "(cup)" are not the currencies that are spelled like them.
    const found =
      note && /^[a-z]{3}$/.test(note) && !/^(usd|eur|gbp)$/.test(note)
        ? []
        : currenciesOf(code ?? sign ?? note ?? "");
    if (found.length === 0) return whole;
    possible = found;
    return "";
  });
  return { rest, possible };
}
