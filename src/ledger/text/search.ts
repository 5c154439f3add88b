import { latinDigits } from "./digits";

/** Letters that Unicode does not split into a base and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ı: "i",
  đ: "d",
  ł: "l",
  ø: "o",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ς: "σ",
};
/** Latin, Greek and Cyrillic accents, and Arabic vowel signs. Thai and Indic marks are letters, so they stay. */
const ACCENTS = /[\u0300-\u036f\u064b-\u065f\u0670\u0640]/g;

/** The form in which text is searched and sorted. SQLite itself folds only ASCII. */
export function fold(text: string): string {
  return latinDigits(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(/[ıđłøßæœς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export const searchText = (...parts: (string | null)[]): string => fold(parts.filter(Boolean).join(" "));

const MOST_WORDS = 8;

export const searchWords = (typed: string): string[] =>
  fold(typed).split(/\s+/).filter(Boolean).slice(0, MOST_WORDS);

/** A condition that holds when a folded column has every typed word, with its named parameters. */
export function matchingWords(
  column: string,
  typed: string,
): { where: string; params: Record<string, string> } {
  const words = searchWords(typed);
  return {
    where: words.map((_, at) => `instr(${column}, $word${at})`).join(" AND ") || "1",
    params: Object.fromEntries(words.map((word, at) => [`word${at}`, word])),
  };
}
