// A wording goes to every customer, so nothing of the customer for whom it was written may stay in it.
import { currencyDigits } from "@/ledger/money/currency";
import { toDecimal, toShortDecimal } from "@/ledger/money/decimal";
import { OVERDUE_TONES } from "@/ledger/reminders/model";
import { markOf, templateFrom, type OwnTemplates } from "@/ledger/reminders/templates";
import { fold } from "@/ledger/text/search";
import {
  bodyOf,
  standardTemplate,
  valuesOf,
  withoutParagraphs,
  type MessageSource,
  type Wordings,
} from "./message";
import { digitsOf, NUMBER, numbersOf, WORD, wordsOf } from "./words";

type Shop = Pick<MessageSource, "business" | "translator">;

/** Stands where a number was taken out. It is no placeholder, so a wording cannot be saved with it. */
const BLANK = "{?}";
const NAME = markOf("name");

const DOCUMENT_NUMBER = /[A-Z]{3}-\d{4}-\d{4}/;
/** Thai, Japanese and Chinese put no space around a name. */
const UNSPACED = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/;
const SHORTEST_NICKNAME = 3;
const SHORTEST_OWN_NUMBER = 5;

const detailsOf = ({ business: { name, phone, address, taxNumber, paymentDetails } }: Shop): string =>
  [name, phone, address, taxNumber, paymentDetails].filter(Boolean).join("\n");

/** All that a word of an unspaced script can be shortened to, the longest first. */
function piecesOf(word: string): string[] {
  const shortest = Math.min(word.length, /[\u0e00-\u0e7f]/.test(word) ? SHORTEST_NICKNAME : 2);
  const pieces: string[] = [];
  for (let length = word.length; length >= shortest; length--)
    for (let at = 0; at + length <= word.length; at++) pieces.push(word.slice(at, at + length));
  return pieces;
}

/**
 * Replaces each part of these names. A capitalised word also counts when it is one shortened (Chris) or
 * with an ending (Annie). The words of the app's own wordings and of the business's details are everyone's.
 */
function replaceNames(
  shop: Shop,
  text: string,
  names: readonly string[],
  by: (word: string) => string,
): string {
  const standard = OVERDUE_TONES.map((tone) => standardTemplate(shop.translator, tone)).join("\n");
  const common = `${standard}\n${detailsOf(shop)}`;
  const commonWords = new Set(wordsOf(common));
  const parts = [...new Set(names.flatMap(wordsOf))].filter((part) => digitsOf(part) !== part);
  const spaced = parts.filter((part) => !UNSPACED.test(part)).map(fold);
  const pieces = parts
    .filter((part) => UNSPACED.test(part))
    .flatMap(piecesOf)
    .filter((piece) => !common.includes(piece));
  const begins = (word: string, start: string): boolean =>
    start.length >= SHORTEST_NICKNAME && word.startsWith(start);

  return text.replace(WORD, (word) => {
    if (word.startsWith("{") || commonWords.has(word)) return word;
    if (UNSPACED.test(word))
      return pieces
        .reduce((rest, piece) => (rest.includes(piece) ? rest.replaceAll(piece, by(piece)) : rest), word)
        .replace(/[A-Za-z]+(?![a-z]*\})/g, (latin) => (spaced.includes(fold(latin)) ? by(latin) : latin));
    const folded = fold(word);
    const isCapitalised = word !== word.toLowerCase();
    const isName = spaced.some(
      (part) =>
        (part === folded && part.length > 1) ||
        (isCapitalised && (begins(part, folded) || begins(folded, part))),
    );
    return isName ? by(word) : word;
  });
}

/** Names become `{name}`, and every number that is not the business's own becomes a blank. */
function generalised(shop: Shop, template: string, names: readonly string[]): string {
  const ownNumbers = numbersOf(detailsOf(shop)).map(digitsOf);
  const isOwn = (digits: string): boolean =>
    digits.length >= SHORTEST_OWN_NUMBER && ownNumbers.includes(digits);
  const unlisted = withoutParagraphs(template, (paragraph) => DOCUMENT_NUMBER.test(paragraph))
    .split("\n")
    .filter((line, at) => at === 0 || !DOCUMENT_NUMBER.test(line))
    .join("\n");
  return replaceNames(shop, unlisted, names, () => NAME)
    .replace(/\{name\}(?: ?\{name\})+/g, NAME)
    .replace(NUMBER, (number) => (isOwn(digitsOf(number)) ? number : BLANK));
}

/** An edited message as a wording, for the owner to finish. */
export function wordingOf(source: MessageSource, text: string): string {
  return generalised(source, templateFrom(bodyOf(source, text), valuesOf(source)), [
    source.facts.contact.name,
  ]);
}

/** The first thing in a wording that is this customer's own: a part of their name, an amount or a number. */
function particularIn(source: MessageSource, wording: string): string | undefined {
  const { contact, amount, balance, held, debts } = source.facts;
  const found: string[] = [];
  replaceNames(source, wording, [contact.name], (word) => (found.push(word), word));

  const decimals = currencyDigits(contact.currency);
  const figures = [amount, balance, held, ...debts.flatMap((debt) => [debt.open, debt.amount])]
    .filter((figure) => figure > 0)
    .flatMap((figure) => [toDecimal(figure, decimals), toShortDecimal(figure, decimals)]);
  const theirs = new Set(
    [...figures, contact.phone, ...debts.map(({ number }) => number)].map((each) => digitsOf(each ?? "")),
  );
  return found[0] ?? numbersOf(wording).find((number) => theirs.has(digitsOf(number)));
}

interface Fault {
  kind: "blank" | "particular" | "nameless";
  text: string;
}

/** Why a wording cannot be saved. One made from a message without `{name}` may greet by a nickname. */
export function faultIn(source: MessageSource, wording: string, isFromMessage: boolean): Fault | null {
  if (wording.includes(BLANK)) return { kind: "blank", text: BLANK };
  const particular = particularIn(source, wording);
  if (particular) return { kind: "particular", text: particular };
  return isFromMessage && !wording.includes(NAME) ? { kind: "nameless", text: NAME } : null;
}

/**
 * An unchecked wording is used only if it greets by `{name}` and holds no customer's name and no stray
 * number. Any other is set aside, cleaned, for the owner to look over.
 */
export function sortWordings(
  shop: Shop,
  { templates, customerNames }: OwnTemplates,
): Pick<MessageSource, "templates" | "setAside"> {
  const sorted: Record<"templates" | "setAside", Wordings> = { templates: {}, setAside: {} };
  for (const { tone, text, checked } of templates) {
    const clean = checked ? text : generalised(shop, text, customerNames);
    sorted[checked || (clean === text && text.includes(NAME)) ? "templates" : "setAside"][tone] = clean;
  }
  return sorted;
}
