import { addDays } from "../../dates/calendar";
import type { Cell } from "../table";

/** What a cell's number format says about its value. */
export interface NumberFormat {
  isDate: boolean;
  unit: string;
  decimals?: number;
  /** The length of a code such as 0042563008123, whose format keeps its leading zeros. */
  paddedTo?: number;
}

const BUILT_IN: Record<string, string> = { 1: "0", 2: "0.00", 3: "0", 4: "0.00", 9: "0%", 10: "0.00%" };
const isBuiltInDate = (id: number): boolean =>
  (id >= 14 && id <= 22) || (id >= 27 && id <= 36) || (id >= 50 && id <= 58);

/** Quoted text, a currency such as [$€-407], a colour or condition, an escaped sign, and padding. */
const LITERAL = /"([^"]*)"|\[\$([^\]-]*)[^\]]*\]|\[[^\]]*\]|\\(.)|[_*].|([$£¥%\u20a0-\u20c0])/g;

export function numberFormatOf(id: string, custom: string | undefined): NumberFormat {
  // Later sections are for negative numbers, zero and text.
  const [code = ""] = (custom ?? BUILT_IN[id] ?? "").split(";");
  let unit = "";
  const pattern = code.replace(LITERAL, (_, quoted, currency, escaped, sign) => {
    unit += quoted ?? currency ?? escaped ?? sign ?? "";
    return "";
  });
  return {
    isDate: custom === undefined ? isBuiltInDate(Number(id)) : /[dy]/i.test(pattern),
    unit: unit.replace(/[\s,()-]/g, ""),
    decimals: pattern.includes("0") ? (/\.([0#]+)/.exec(pattern)?.[1]?.length ?? 0) : undefined,
    paddedTo: /^0{4,}$/.test(pattern) ? pattern.length : undefined,
  };
}

/** Day 0 of a spreadsheet, whose dates are counts of days. Old Mac workbooks count from 1904. */
export const DAY_ZERO = "1899-12-30";
export const MAC_DAY_ZERO = "1904-01-01";
const LAST_DAY = 100_000;

/** A spreadsheet shows 15 digits, which hides what binary fractions add. */
const asShown = (value: number): number => (Math.abs(value) < 1e-6 ? 0 : Number(value.toPrecision(15)));

export function cellOfNumber(value: number, format: NumberFormat | undefined, dayZero: string): Cell {
  const { isDate, unit = "", decimals, paddedTo } = format ?? {};
  if (isDate && value >= 1 && value < LAST_DAY) return addDays(dayZero, Math.floor(value));
  if (paddedTo && Number.isInteger(value) && value >= 0 && value < 1e15)
    return String(value).padStart(paddedTo, "0");
  return { value: asShown(unit === "%" ? value * 100 : value), unit, decimals };
}
