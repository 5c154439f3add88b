import { attempted, type Refusal } from "@/ledger/refusal";
import type { DecimalSign } from "@/ledger/text/typedNumber";
import { parseTypedSum } from "@/ledger/text/typedSum";

export type Key = `${number}` | "point" | "+" | "×" | "erase" | "clear";

const LAST_NUMBER = /[^+×]*$/;
const LAST_OPERATOR = /[+×]\s*$/;

/** The text after one more key. A key that would make no sense there changes nothing. */
export function afterKey(text: string, key: Key, sign: DecimalSign): string {
  const number = LAST_NUMBER.exec(text)?.[0] ?? "";
  if (key === "clear") return "";
  if (key === "erase") return text.slice(0, -1);
  if (key === "+" || key === "×") return text && text.replace(LAST_OPERATOR, "") + key;
  if (key === "point") return number.includes(sign) ? text : `${text}${number ? "" : "0"}${sign}`;
  return text.slice(0, text.length - number.length) + (number + key).replace(/^0+(?=\d)/, "");
}

/** What the text comes to so far, in whole units with `digits` decimals. Null while it is empty. */
export function readKeyed(text: string, digits: number, sign: DecimalSign): number | null | Refusal {
  const finished = text.replace(LAST_OPERATOR, "").trim();
  return finished ? attempted(() => parseTypedSum(finished, digits, sign)) : null;
}
