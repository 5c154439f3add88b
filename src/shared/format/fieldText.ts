import { toDecimal, toShortDecimal } from "@/ledger/money/decimal";
import type { DecimalSign } from "@/ledger/text/typedNumber";

export interface NumberShape {
  digits: number;
  /** Money shows all its decimals; a quantity drops trailing zeros. */
  padded: boolean;
}

/** How a field shows a number: ungrouped and with the keypad's sign, so that it reads back one way only. */
export function fieldText(units: number, { digits, padded }: NumberShape, decimalSign: DecimalSign): string {
  return (padded ? toDecimal : toShortDecimal)(units, digits).replace(".", decimalSign);
}
