import { isCurrency } from "../money/currency";
import { fromDecimal } from "../money/decimal";
import { QUANTITY_DIGITS, type Quantity } from "../money/units";
import { refuse } from "../refusal";
import { latinDigits } from "./digits";

export type DecimalSign = "." | ",";

const LONGEST_NUMBER = 60;

const INVISIBLE = /[\u200b-\u200f\u061c\u202a-\u202e\u2066-\u2069]/g;

/** A percent or currency sign, with the letters of "R$" or "$US"; or an Arabic abbreviation such as "ر.س.". */
const UNIT_SIGN =
  /^([%٪]|[A-Z]{0,3}[$£¥¢֏؋৳฿៛\u20a0-\u20c0] ?[A-Z]{0,2}|([\u0621-\u064a]{1,2}\.){1,2}[\u0621-\u064a]?)$/;
const UNIT_WORD =
  /^(zł|kr|kč|ft|lei|fr|rs|rp|rm|tk|tl|[ktu]?sh|r|s\/|f ?cfa|руб|р|грн|лв|रु|रू|नेरू|টাকা|บาท|đ|円|元|ریال|ريال)\.?$/i;

const isUnit = (text: string): boolean =>
  text === "" || UNIT_SIGN.test(text) || UNIT_WORD.test(text) || isCurrency(text.toUpperCase());

/** The same text with one form of each digit, sign and space. */
export const tidyNumber = (typed: string): string =>
  latinDigits(typed)
    .normalize("NFKC")
    .replace(INVISIBLE, "")
    .replace(/[−–]/g, "-")
    .replace(/،/g, ",")
    .replace(/。/g, ".")
    .replace(/\s+/g, " ")
    .trim();

/** The digits and separators of what was typed, without its sign of currency or percent. */
function bareNumber(typed: string): { minus: string; body: string } {
  if (typed.length > LONGEST_NUMBER) refuse("notANumber");
  const text = tidyNumber(typed);
  // A point straight after letters ends an abbreviation, as in "Rs.50", and is not part of the number.
  const [, before = "", body = "", after = ""] =
    /^(\D*?[a-z\u0400-\u04ff\u0621-\u064a\u0900-\u0963]\.[ +-]*|\D*?)([.,٫]?\d(?:[\d.,٫٬'’ ]*\d)?[.,٫]?)(\D*)$/i.exec(
      text,
    ) ?? refuse("notANumber");
  const unit = before.replace(/^[+-]|[+-] ?$/, "").trim();
  if (!isUnit(unit) || !isUnit(after.trim())) refuse("notANumber");
  return { minus: before.includes("-") ? "-" : "", body: body.replace(/[٬'’]/g, " ") };
}

/** The sign that separates the decimals: null for a whole number, and "either" for the likes of 1,250. */
function decimalMark(body: string): string | null {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(body)) return "either";
  const last = /([.,٫])\d*$/.exec(body)?.[1];
  return last && body.indexOf(last) === body.lastIndexOf(last) ? last : null;
}

/** Groups of three, or India's twos before a last three, with one kind of separator. */
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([., ])(\d{3}\2)*\d{3}|[1-9]\d?([., ])(\d\d\4)+\d{3})$/;

/**
 * Reads a number as people type it, as a plain decimal such as "-1234.5". `decimalSign` settles only what
 * could be read both ways. Anything doubtful is refused.
 */
function plainDecimal(typed: string, decimalSign: DecimalSign): string {
  const { minus, body } = bareNumber(typed);
  const mark = decimalMark(body);
  const [whole = "", decimals] = mark ? body.split(mark === "either" ? decimalSign : mark) : [body];
  if (!WHOLE_PART.test(whole)) refuse("notANumber");
  return `${minus}${whole.replace(/\D/g, "") || "0"}${decimals ? `.${decimals}` : ""}`;
}

/** As whole units with `digits` decimals. Nothing is rounded. */
export function parseTypedNumber(typed: string, digits: number, decimalSign: DecimalSign): number {
  return fromDecimal(plainDecimal(typed, decimalSign), digits);
}

/** The digits of a retail barcode: EAN-8 is the shortest, and UPC-A the shortest that no price reaches. */
const BARCODE_DIGITS = { quantity: 8, price: 12 };

/** A handheld scanner types into whichever field has the focus. A round number is no barcode. */
function notABarcode(typed: string, shortest: number): string {
  const { body } = bareNumber(typed);
  const couldBe = /^\d{8,}$/.test(body) && !body.endsWith("0000");
  return couldBe && (body.length >= shortest || body.startsWith("0")) ? refuse("looksLikeBarcode") : typed;
}

export const parseTypedQuantity = (typed: string, decimalSign: DecimalSign): Quantity =>
  parseTypedNumber(notABarcode(typed, BARCODE_DIGITS.quantity), QUANTITY_DIGITS, decimalSign);

/** A price or amount as a plain decimal, with as many decimals as were typed. */
export const typedDecimal = (typed: string, decimalSign: DecimalSign): string =>
  plainDecimal(notABarcode(typed, BARCODE_DIGITS.price), decimalSign);

/** The decimal sign that a number gives away, as "4,50" and "1,234,567" do and "1,250" does not. */
export function revealedDecimalSign(typed: string): DecimalSign | null {
  const body = /[.,]?\d([\d., ]*\d)?/.exec(typed)?.[0] ?? "";
  const mark = decimalMark(body);
  if (mark === "." || mark === ",") return mark;
  if (mark !== null || !/[.,]/.test(body)) return null;
  return body.includes(",") ? "." : ",";
}
