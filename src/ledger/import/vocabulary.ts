import { fold } from "../text/search";
import type { Field } from "./model";
import type { Work } from "./work";

/** Headings that are not simply a field's. */
type Heading =
  "productName" | "contactName" | "openingStock" | "openingBalance" | "middleName" | "addressPart";
/** Words that cells hold. */
type Word = "total" | "service" | "goods" | "inactive" | "exempt" | "customer" | "supplier";

export type Term = Exclude<Field, "name"> | Heading | Word;

/** For each term, the keys of its words with their rank. The lower rank is the surer one. */
export type Vocabulary = ReadonlyMap<Term, ReadonlyMap<string, number>>;

/** For each term, its words between commas, surest first. */
export type Wordlist = Partial<Record<Term, string>>;

/** What other programs write in English, whatever the owner's language. */
const PROGRAMS: Wordlist = {
  handle: "Handle, URL handle",
  middleName: "Middle name, Additional name",
  addressPart:
    "City, Town, State, Province, Zip, Zip code, Postcode, Postal code, Pincode, Billing city, Billing state, Default address city, Default address zip",
  goods:
    "Goods, Product, Inventory, Non-inventory, Stock, Non-stock, Bundle, Physical good, Simple, Variable, Variation, Grouped, External",
};

const PUNCTUATION = /[\s!-/:-@[-`{-~’€£°º–\u200b-\u200f\ufeff]/g;
const BEYOND_ASCII = /[^ -~]/;

/** The same for words that differ only in case, accents, spaces or punctuation. */
export const keyOf = (words: string): string =>
  (BEYOND_ASCII.test(words) ? fold(words) : words.toLowerCase()).replace(PUNCTUATION, "");

export function* vocabularyOf(languages: readonly Wordlist[]): Work<Vocabulary> {
  const vocabulary = new Map<Term, Map<string, number>>();
  for (const language of [...languages, PROGRAMS]) {
    for (const [term, words] of Object.entries(language) as [Term, string][]) {
      const ranks = vocabulary.get(term) ?? new Map<string, number>();
      vocabulary.set(term, ranks);
      const keys = words.split(/[,،，、]/).map(keyOf);
      for (const [rank, key] of keys.entries()) if (key && !ranks.has(key)) ranks.set(key, rank);
    }
    yield;
  }
  return vocabulary;
}

export const means = (vocabulary: Vocabulary, term: Term, words: string): boolean =>
  vocabulary.get(term)?.has(keyOf(words)) === true;
