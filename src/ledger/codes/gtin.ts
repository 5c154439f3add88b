import { barcodeKey } from "../text/barcode";

export function hasCheckDigit(digits: string): boolean {
  const sum = [...digits].reverse().reduce((all, digit, at) => all + Number(digit) * (at % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

/** The UPC-A of a UPC-E, which leaves out a run of zeros. Its last digit before the check digit says where. */
function expanded(code: string): string | undefined {
  const [, head = "", last = "", check = ""] = /^([01]\d{5})(\d)(\d)$/.exec(code) ?? [];
  if (!head) return undefined;
  const kept = Math.min(Math.max(Number(last), 2) + 1, 6);
  const start = head.slice(0, kept) + (last < "3" ? last : "");
  const end = head.slice(kept) + (last > "4" ? last : "") + check;
  const long = start + end.padStart(12 - start.length, "0");
  return hasCheckDigit(long) ? long : undefined;
}

/** The UPC-E forms of a UPC-A. Most have none. */
function shortened(long: string): string[] {
  const check = long.slice(11);
  return [
    long.slice(0, 3) + long.slice(8, 11) + long.slice(3, 4),
    `${long.slice(0, 4)}${long.slice(9, 11)}3`,
    `${long.slice(0, 5)}${long.slice(10, 11)}4`,
    long.slice(0, 6) + long.slice(10, 11),
  ]
    .map((short) => short + check)
    .filter((short) => expanded(short) === long);
}

/** What a handheld scanner may type first, to name the kind of symbol. */
const SYMBOL_NAME = /^\][A-Za-z]\d/;
const SEPARATOR = "\x1d";

/** One GS1 element at the start: those of a fixed length that stand on goods, or any up to a separator. */
const ELEMENT = new RegExp(
  `^${SEPARATOR}?(00\\d{18}|0[12]\\d{14}|1[1-7]\\d{6}|20\\d\\d|3[1-6]\\d{8}|41\\d{14}|\\d\\d[^${SEPARATOR}]+)`,
);

function gtinAmongElements(code: string): string | undefined {
  let rest = code;
  for (let found = ELEMENT.exec(rest); found; found = ELEMENT.exec(rest)) {
    const gtin = /^01(\d{14})$/.exec(found[1] ?? "")?.[1];
    if (gtin) return gtin;
    rest = rest.slice(found[0].length);
  }
  return undefined;
}

/** The item number inside a GS1 code: its elements, bare or in brackets, or a Digital Link. */
function gtinIn(code: string): string | undefined {
  const gtin =
    /^https?:\/\/[^?#]*?\/(?:01|gtin)\/(\d{8}|\d{12,14})(?=[/?#]|$)/i.exec(code)?.[1] ??
    /^(?:\(\d{2,4}\)[^(]+)*\(01\)(\d{14})(?=\(|$)/.exec(code)?.[1] ??
    gtinAmongElements(code);
  return gtin && hasCheckDigit(gtin) ? gtin : undefined;
}

/** The barcode that a product should keep of a scan. A GS1 code also holds a batch and a date, which change. */
export function barcodeOf(scanned: string): string {
  const code = scanned.trim().replace(SYMBOL_NAME, "");
  return gtinIn(code)?.replace(/^0{6}(?=\d{8}$)|^0(?=\d{13}$)/, "") ?? code;
}

/** Every `barcodeKey` that a scan may stand for, the closest first. */
export function keysOf(scanned: string): string[] {
  const key = barcodeKey(barcodeOf(scanned));
  const upcA = /^00(\d{12})$/.exec(key)?.[1];
  const others = upcA
    ? [...shortened(upcA), /^0000(\d{8})$/.exec(upcA)?.[1]]
    : [expanded(key), /^\d{8}$/.test(key) ? key.padStart(14, "0") : undefined];
  return [
    ...new Set([barcodeKey(scanned), key, ...others.flatMap((each) => (each ? barcodeKey(each) : []))]),
  ];
}
