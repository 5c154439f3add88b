import { latinDigits } from "../text/digits";
import { matchingWords } from "../text/search";

const PHONE_NUMBER = /^\(?\+?[\d\s()./-]+$/;
const LONGEST_COUNTRY_CODE = 3;
const FEWEST_DIGITS = 4;

/**
 * A condition on `contacts c`. A phone number is also looked for without its country code or leading zero,
 * so "+447400111222" and "07400 111222" find each other.
 */
export function matchingContacts(typed: string): ReturnType<typeof matchingWords> {
  const words = matchingWords("c.search", typed);
  const text = latinDigits(typed).trim();
  const digits = PHONE_NUMBER.test(text) ? text.replace(/\D/g, "") : "";
  const own = /^\(?(\+|00)/.test(text)
    ? digits.replace(/^00/, "").slice(LONGEST_COUNTRY_CODE)
    : digits.replace(/^0/, "");
  if (own.length < FEWEST_DIGITS) return words;
  return { where: `(${words.where} OR instr(c.search, $phone))`, params: { ...words.params, phone: own } };
}
