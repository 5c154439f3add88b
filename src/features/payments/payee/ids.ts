import { isSEPACountry, isValidBIC, isValidIBAN } from "ibantools";
import { latinDigits } from "@/ledger/text/digits";
import type { Scheme } from "@/shared/business/paymentCode/model";

const compact = (typed: string): string => typed.replace(/[\s().\/-]/g, "").toUpperCase();

const weighted = (text: string, weightOf: (fromEnd: number) => number): number =>
  [...text].reverse().reduce((sum, sign, fromEnd) => sum + (sign.charCodeAt(0) - 48) * weightOf(fromEnd), 0);

/** A CPF or a CNPJ ends in two check digits modulo 11. A CNPJ may have letters. */
function isBrazilianTaxId(id: string): boolean {
  if (!/^(\d{11}|[\dA-Z]{12}\d\d)$/.test(id) || /^(.)\1+$/.test(id)) return false;
  const weightOf = (fromEnd: number): number => 2 + (id.length === 11 ? fromEnd : fromEnd % 8);
  return [-2, -1].every((at) => ((weighted(id.slice(0, at), weightOf) * 10) % 11) % 10 === Number(id.at(at)));
}

const isThaiTaxId = (id: string): boolean =>
  /^\d{13}$/.test(id) &&
  (11 - (weighted(id.slice(0, -1), (fromEnd) => 2 + fromEnd) % 11)) % 10 === Number(id.at(-1));

/** Eleven bare digits could be a phone or a CPF, so a phone needs its + or its brackets. */
function pixKey(typed: string): string | null {
  if (typed.includes("@"))
    return /^[!-?A-~]+@[a-z\d-]+(\.[a-z\d-]+)+$/i.test(typed) && typed.length <= 77
      ? typed.toLowerCase()
      : null;
  if (/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(typed)) return typed.toLowerCase();
  const id = (typed.startsWith("(") ? "+55" : "") + compact(typed);
  return /^(\+55\d{10,11}|\+(?!55)[1-9]\d{7,14})$/.test(id) || isBrazilianTaxId(id) ? id : null;
}

function promptPayId(typed: string): string | null {
  const id = compact(typed).replace(/^(\+|00)660?(?=\d{9}$)/, "0");
  return /^(0\d{9}|\d{15})$/.test(id) || isThaiTaxId(id) ? id : null;
}

function iban(typed: string): string | null {
  const id = compact(typed).replace(/^IBAN:?/, "");
  return isValidIBAN(id) && isSEPACountry(id.slice(0, 2)) ? id : null;
}

const READERS: Record<Exclude<Scheme, "other">, (typed: string) => string | null> = {
  upi: (typed) => (/^[\w.-]{1,200}@[a-z][\w.-]{1,63}$/i.test(typed) ? typed : null),
  epc: iban,
  pix: pixKey,
  promptPay: promptPayId,
};

/** An id as its scheme writes it, or null when it cannot be one. */
export const idIn = (scheme: keyof typeof READERS, typed: string): string | null =>
  READERS[scheme](latinDigits(typed.trim()));

export const bicIn = (typed: string): string | null => (isValidBIC(compact(typed)) ? compact(typed) : null);

const EEA = /^(AT|BE|BG|CY|CZ|DE|DK|EE|ES|FI|FR|GR|HR|HU|IE|IS|IT|LI|LT|LU|LV|MT|NL|NO|PL|PT|RO|SE|SI|SK)/;

/** The EPC asks for the bank's BIC outside the European Economic Area. */
export const needsBic = (typed: string): boolean => !EEA.test(iban(typed) ?? "DE");
