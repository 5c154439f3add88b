import { fold } from "@/ledger/text/search";

/** A placeholder, or a run of anything but spaces and punctuation. */
export const WORD =
  /\{[^{}\s]+\}|[^\s!-/:-@[-`{-~¡«»¿،؛؟۔।\u2000-\u206f\u3000-\u303f\uff01-\uff0f\uff1a-\uff20]+/g;

export const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

const DIGIT = "[0-9\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59\uff10-\uff19]";

/** An amount, a date or a phone number, with the signs and spaces inside it. */
export const NUMBER = new RegExp(`${DIGIT}(?:[.,'’٫٬:/ \u00a0\u202f-]?${DIGIT})*`, "g");

export const digitsOf = (text: string): string => fold(text).replace(/\D/g, "");

export const numbersOf = (text: string): string[] => text.match(NUMBER) ?? [];

const MOSTLY = 0.6;

/** Whether a paragraph is `original` or a part of it, with a few words changed at most. */
export function stemsFrom(paragraph: string, original: string): boolean {
  const known = new Set(wordsOf(original));
  const words = wordsOf(paragraph);
  return words.length > 0 && words.filter((word) => known.has(word)).length >= words.length * MOSTLY;
}
