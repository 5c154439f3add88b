import { refuse } from "../refusal";
import { LARGEST } from "./units";

/** Reads a plain decimal such as "-12.5" as whole units with `digits` decimals. Nothing is cut or rounded. */
export function wholeUnitsOf(text: string, digits: number): bigint {
  const [, sign, whole, decimals = ""] = /^(-?)(\d+)(?:\.(\d+))?$/.exec(text) ?? refuse("notANumber");
  if (/[1-9]/.test(decimals.slice(digits))) refuse("tooManyDecimals", { digits });
  return BigInt(`${sign}${whole}${decimals.slice(0, digits).padEnd(digits, "0")}`);
}

/** Likewise for an amount, a quantity or a percentage. */
export function fromDecimal(text: string, digits: number): number {
  const units = Number(wholeUnitsOf(text, digits));
  return Math.abs(units) > LARGEST ? refuse("tooLarge") : units;
}

/** Writes whole units as a plain decimal with exactly `digits` decimals. */
export function toDecimal(units: number | bigint, digits: number): string {
  const text = String(units < 0 ? -units : units).padStart(digits + 1, "0");
  const point = text.length - digits;
  return `${units < 0 ? "-" : ""}${text.slice(0, point)}${digits ? "." : ""}${text.slice(point)}`;
}

/** Like `toDecimal`, without trailing zeros: for quantities and percentages. */
export function toShortDecimal(units: number | bigint, digits: number): string {
  return toDecimal(units, digits)
    .replace(/(\.\d*?)0+$/, "$1")
    .replace(/\.$/, "");
}
