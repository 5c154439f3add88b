import { getBOMEncoding, legacyHookDecode } from "@exodus/bytes/encoding.js";
import isUtf8 from "isutf8";

/** The countries in which Windows saves text in each code page. Elsewhere it is Windows-1252. */
const CODE_PAGES: Record<string, string> = {
  "windows-1250": "AL BA CZ HR HU ME PL RO RS SI SK TM",
  "windows-1251": "BG BY KG KZ MD MK MN RU TJ UA UZ",
  "windows-1253": "CY GR",
  "windows-1254": "AZ TR",
  "windows-1255": "IL",
  "windows-1256": "AE AF BH DZ EG IQ IR JO KW LB LY MA OM PK PS QA SA SD SY TN YE",
  "windows-1257": "EE LT LV",
  "windows-1258": "VN",
  "windows-874": "TH",
  gbk: "CN SG",
  big5: "HK MO TW",
  shift_jis: "JP",
  "euc-kr": "KR",
};

/** What the owner can choose from. */
export const ENCODINGS = ["windows-1252", ...Object.keys(CODE_PAGES), "macintosh", "ibm866", "utf-8"];

/** Null for Unicode, which shows what it is. Other text is taken to come from a computer in this country. */
export function codePageOf(bytes: Uint8Array, country: string): string | null {
  if (getBOMEncoding(bytes) || isUtf8(bytes)) return null;
  return ENCODINGS.find((encoding) => CODE_PAGES[encoding]?.includes(country)) ?? "windows-1252";
}

export const decode = (bytes: Uint8Array, codePage: string | null): string =>
  legacyHookDecode(bytes, codePage ?? "utf-8");

const EXCERPT_BYTES = 40;

/** The first words that depend on the encoding, by which the owner can tell the right one. */
export function tellingBytes(bytes: Uint8Array): Uint8Array {
  const first = bytes.findIndex((byte) => byte > 127);
  const isLetter = (byte = 0): boolean => byte > 64;
  let start = first;
  while (first - start < EXCERPT_BYTES / 4 && isLetter(bytes[start - 1])) start--;
  const excerpt = bytes.subarray(start, start + EXCERPT_BYTES);
  const cellEnd = excerpt.findIndex((byte) => '\r\n\t,;"'.includes(String.fromCharCode(byte)));
  return cellEnd < 0 ? excerpt : excerpt.subarray(0, cellEnd);
}
