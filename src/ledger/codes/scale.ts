import type { Preference } from "../business/preferences";
import { hasCheckDigit } from "./gtin";

/** How the labels that start with `prefix` are read. A shop's scale prints them as EAN-13 or UPC-A. */
export interface LabelRule extends Layout {
  prefix: string;
  carries: "weight" | "price";
  /** How many of the figure's digits are decimals. A weight is in kilograms or pounds. */
  decimals: number;
}

/** The product's code follows the prefix, and the figure ends at the check digit. A digit between them is a check too. */
interface Layout {
  codeDigits: number;
  figureDigits: number;
}

export const SCALE_LABELS: Preference<LabelRule[]> = { name: "scaleLabels", unset: [] };

const layouts = (...pairs: [number, number][]): Layout[] =>
  pairs.map(([codeDigits, figureDigits]) => ({ codeDigits, figureDigits }));

// The commonest first.
const EAN_LAYOUTS = layouts([5, 5], [5, 4], [4, 5], [4, 6], [6, 4]);
const UPC_LAYOUTS = layouts([5, 4], [5, 5], [4, 5], [6, 4]);

/** The 13 digits of a code that GS1 leaves to a shop's own use, or undefined for any other. */
export function labelDigits(code: string): string | undefined {
  const digits = /^0?(2\d{12})$/.exec(code)?.[1] ?? /^0{0,2}(2\d{11})$/.exec(code)?.[1]?.padStart(13, "0");
  return digits && hasCheckDigit(digits) ? digits : undefined;
}

export interface Label {
  rule: LabelRule;
  /** The product's code as it is printed, with its zeros. */
  code: string;
  /** A plain decimal. */
  figure: string;
}

function readBy(rule: LabelRule, digits: string): Label {
  const figure = digits.slice(12 - rule.figureDigits, 12);
  const point = figure.length - rule.decimals;
  return {
    rule,
    code: digits.slice(2, 2 + rule.codeDigits),
    figure: `${Number(figure.slice(0, point))}${rule.decimals ? "." : ""}${figure.slice(point)}`,
  };
}

export function readLabel(code: string, rules: readonly LabelRule[]): Label | undefined {
  const digits = labelDigits(code);
  const rule = rules.find(({ prefix }) => digits?.startsWith(prefix));
  return digits && rule ? readBy(rule, digits) : undefined;
}

/** Every way to read a label, the likeliest first. The figure that is printed on it says which is right. */
export function readingsOf(code: string, carries: LabelRule["carries"], currencyDigits: number): Label[] {
  const digits = labelDigits(code);
  if (!digits) return [];
  const isUpc = digits.startsWith("0");
  const places = carries === "weight" ? [3, 2, 1] : [2, 1, 0].map((less) => currencyDigits - 2 + less);
  return places
    .filter((decimals) => decimals >= 0)
    .flatMap((decimals) =>
      (isUpc ? UPC_LAYOUTS : EAN_LAYOUTS).map((layout) =>
        readBy({ ...layout, prefix: digits.slice(0, 2), carries, decimals }, digits),
      ),
    );
}

export const withRule = (rules: readonly LabelRule[], rule: LabelRule): LabelRule[] =>
  [...rules.filter(({ prefix }) => prefix !== rule.prefix), rule].sort(
    (one, other) => Number(one.prefix) - Number(other.prefix),
  );

/** What an owner may have typed as the product's SKU or barcode: 00042, 0042, 042, 42, or 2100042. */
export function codesOn({ code, rule }: Label): string[] {
  const zeros = /^0*(?=\d)/.exec(code)?.[0].length ?? 0;
  const forms = Array.from({ length: zeros + 1 }, (_, dropped) => code.slice(zeros - dropped));
  return [...forms, rule.prefix.replace(/^0/, "") + code];
}
