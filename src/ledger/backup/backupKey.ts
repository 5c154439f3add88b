import { latinDigits } from "../text/digits";
import type { Cryptography } from "./format";

/** Nearly 100 bits. Digits can be read out, written down and typed in any language, and cannot be guessed. */
export const KEY_DIGITS = 30;

export function newBackupKey({ randomBytes }: Cryptography): string {
  let key = "";
  while (key.length < KEY_DIGITS) {
    // The bytes from 250 up would make the low digits likelier.
    for (const byte of randomBytes(KEY_DIGITS)) if (byte < 250) key += byte % 10;
  }
  return key.slice(0, KEY_DIGITS);
}

/** The digits in what was typed or pasted, whatever parts them. */
export const keyDigitsIn = (typed: string): string => latinDigits(typed).replace(/\D/g, "");

/** In fives, as it is shown. */
export const keyGroups = (key: string): string[] => key.match(/\d{1,5}/g) ?? [];
