import {
  HUNDRED_PERCENT,
  ONE_UNIT,
  roundedRatio,
  sumOf,
  type Money,
  type Percent,
  type Quantity,
} from "../money/units";

export interface LineTerms {
  qty: Quantity;
  unitPrice: Money;
  vatRate: Percent;
  discount: Percent;
}

export interface LineAmounts {
  net: Money;
  vat: Money;
}

export interface Totals {
  subtotal: Money;
  vatTotal: Money;
  total: Money;
}

export function lineAmounts(
  { qty, unitPrice, vatRate, discount }: LineTerms,
  pricesIncludeVat: boolean,
): LineAmounts {
  const priced = roundedRatio([qty, unitPrice, HUNDRED_PERCENT - discount], ONE_UNIT * HUNDRED_PERCENT);
  if (!pricesIncludeVat) return { net: priced, vat: roundedRatio([priced, vatRate], HUNDRED_PERCENT) };
  const vat = roundedRatio([priced, vatRate], HUNDRED_PERCENT + vatRate);
  return { net: priced - vat, vat };
}

export function totalsOf(lines: readonly LineAmounts[]): Totals {
  const subtotal = sumOf(lines, ({ net }) => net);
  const vatTotal = sumOf(lines, ({ vat }) => vat);
  return { subtotal, vatTotal, total: subtotal + vatTotal };
}

export interface VatBand extends LineAmounts {
  vatRate: Percent;
}

/** Lowest rate first. */
export function vatByRate(lines: readonly VatBand[]): VatBand[] {
  const bands = new Map<Percent, VatBand>();
  for (const { vatRate, net, vat } of lines) {
    const band = bands.get(vatRate);
    bands.set(vatRate, { vatRate, net: net + (band?.net ?? 0), vat: vat + (band?.vat ?? 0) });
  }
  return [...bands.values()].sort((a, b) => a.vatRate - b.vatRate);
}
