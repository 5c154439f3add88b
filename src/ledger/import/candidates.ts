import type { Currency } from "../money/currency";
import { currencyInHeading } from "./currencySigns";
import { isDayNumber } from "./dates";
import { AMOUNTS, FIELDS, QUANTITIES, type Field, type ImportKind } from "./model";
import { keyOf, means, type Term, type Vocabulary } from "./vocabulary";

/** What headings are matched for. */
export interface Matching {
  kind: ImportKind;
  vocabulary: Vocabulary;
  baseCurrency: Currency;
  pricesIncludeVat?: boolean;
}

const LONGEST_HEADING = 120;

/** A column of Y and N for one tax, as in `Tax - "VAT" (20%)`. */
export const TAX_SWITCH = /^([^-]+) - .*\(([\d.,]+) ?%\)$/;

/** A note in brackets, or a unit after a comma, as in "Цена, руб.". */
const NOTE = /[(（[][^)）\]]*[)）\]]|, \S{1,5}$/g;
const WITH_VAT =
  /\b(inc(l|luding|lusive of)?|with|inkl|con|com)\.? (vat|tax|gst|mwst|iva)\b|\b(ttc|brutto|gross)\b/i;
const WITHOUT_VAT =
  /\b(ex(cl|cluding|clusive of)?|without|ohne|exkl|sin|sem|senza)\.? (vat|tax|gst|mwst|iva)\b|\b(ht|netto|net)\b/i;

/** Whether a price's heading says that it has VAT where the business's has none, or the other way round. */
export function differsInVat(title: string, field: Field, { pricesIncludeVat }: Matching): boolean {
  if (field !== "salePrice" && field !== "purchasePrice") return false;
  return (field === "salePrice" && pricesIncludeVat ? WITHOUT_VAT : WITH_VAT).test(title);
}

/** A till puts the shop's name after these. */
const BEFORE_A_PLACE = /^(current quantity|stock alert count) .*/i;
/** Their headings may have a number, as in "Option1 Value" and "Qty 2026". */
const NUMBERED: readonly Field[] = ["option", "phone", "email", "address", "stock"];

/** Added to a rank, it puts a heading after all that lack it. */
export const LAST_RESORT = 100;

const SECOND_TERMS: Partial<Record<Field, Term>> = {
  stock: "openingStock",
  balance: "openingBalance",
  firstName: "middleName",
};

/** Where a field's headings are listed: first the usual ones, then any of last resort. */
function termsOf(field: Field, kind: ImportKind): Term[] {
  if (field === "name") return [kind === "products" ? "productName" : "contactName"];
  const second = SECOND_TERMS[field];
  return second ? [field, second] : [field];
}

export interface Candidate {
  field: Field;
  column: number;
  rank: number;
}

/** The fields that a heading could stand for. */
export function candidatesOf(title: string, column: number, matching: Matching): Candidate[] {
  const { kind, vocabulary, baseCurrency } = matching;
  if (!title || title.length > LONGEST_HEADING) return [];
  const { rest, possible } = currencyInHeading(title);
  const whole = keyOf(title);
  const bare = keyOf((TAX_SWITCH.exec(title)?.[1] ?? title).replace(NOTE, "").replace(BEFORE_A_PLACE, "$1"));
  const ofAmount = keyOf(rest.replace(NOTE, "").replace(WITH_VAT, "").replace(WITHOUT_VAT, ""));
  const withoutNumber = bare.replace(/\d/g, "");
  const beforeSlash = /^[^/]+ [^/]+\//.test(title) ? keyOf(title.replace(/\/.*/, "")) : "";
  const inBaseCurrency = possible.includes(baseCurrency);
  // "Stock (€)" is what the stock is worth, and "In stock?" is a yes or no. "(KGS)" is a weight in most places.
  const isNoQuantity =
    inBaseCurrency || (possible.length > 0 && !/\b(KGS|CUP)\b/.test(title)) || title.endsWith("?");

  return FIELDS[kind].flatMap((field) =>
    termsOf(field, kind).flatMap((term, resort) => {
      if (QUANTITIES.includes(field) && isNoQuantity) return [];
      const ranks = vocabulary.get(term);
      const isAmount = AMOUNTS.includes(field);
      const rank =
        ranks?.get(whole) ??
        ranks?.get(isAmount ? ofAmount : bare) ??
        (NUMBERED.includes(field) ? ranks?.get(withoutNumber) : undefined) ??
        (field === "name" ? ranks?.get(beforeSlash) : undefined);
      if (rank === undefined) return [];
      const forCurrency = !isAmount || possible.length === 0 ? 0 : inBaseCurrency ? -0.5 : LAST_RESORT / 2;
      const forVat = differsInVat(title, field, matching) ? LAST_RESORT / 4 : 0;
      return [{ field, column, rank: rank + resort * LAST_RESORT + forCurrency + forVat }];
    }),
  );
}

const AGE_IN_DAYS = /\d+ ?[-–] ?\d+/;
const PLAIN_NUMBER = /^-?[\d,]*\.?\d+$/;

/** Settles the headings that mean one thing or another, by the columns beside them or the cells beneath. */
export function inContext(
  candidates: Candidate[],
  titles: readonly string[],
  samples: (column: number) => string[],
  { kind, vocabulary }: Matching,
): Candidate[] {
  const has = (field: Field, column?: number): boolean =>
    candidates.some((each) => each.field === field && (column ?? each.column) === each.column);
  const keys = titles.map(keyOf);
  const holdsKinds = (column: number): boolean => {
    const words = [...new Set(samples(column).map((cell) => cell.split(",")[0] ?? ""))];
    const services = words.filter((word) => means(vocabulary, "service", word));
    const goods = words.filter((word) => means(vocabulary, "goods", word));
    return 2 * (services.length + goods.length) >= words.length;
  };

  const settled = candidates.flatMap((candidate): Candidate[] => {
    const { field, column } = candidate;
    // "Type" is a category in one program, and says "Service" in another.
    if (has("kind", column) && has("category", column))
      return holdsKinds(column) === (field === "kind") ? [candidate] : [];
    // Beside a person's name, the company is only for rows that lack one.
    if (field === "company")
      return [{ ...candidate, rank: has("firstName") || has("lastName") ? -1 : LAST_RESORT }];
    if (field === "firstName" && !titles.some((title) => means(vocabulary, "firstName", title))) return [];
    // Alone, "Credit" may be what is owed or a limit.
    if (field === "debit" || field === "credit")
      return has("debit") && has("credit") ? [{ ...candidate, rank: -1 }] : [];
    // The rate in an accountant's stock summary is what the stock cost.
    if (keys[column] === "rate" && keys.includes("particulars") && keys.includes("value"))
      return [{ ...candidate, field: "purchasePrice" }];
    if (field === "due" && !has("balance")) {
      const cells = samples(column);
      if (cells.every((cell) => PLAIN_NUMBER.test(cell)) && !cells.every(isDayNumber))
        return [{ ...candidate, field: "balance" }];
    }
    return [candidate];
  });

  // The total is the balance in an aging report, and in a summary that has nothing else.
  const total = titles.findIndex((title) => means(vocabulary, "total", title));
  if (
    kind === "contacts" &&
    total > 0 &&
    (titles.length === 2 || titles.some((title) => AGE_IN_DAYS.test(title)))
  )
    settled.push({ field: "balance", column: total, rank: LAST_RESORT / 4 });
  return settled;
}
