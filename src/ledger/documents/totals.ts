import { FINE, fineOf, priceFor, type UnitPrice } from "../money/unitPrice";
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
  /** In its pack, if it has one, and so is the price. */
  qty: Quantity;
  unitPrice: UnitPrice;
  vatRate: Percent;
  discount: Percent;
}

export interface LineAmounts {
  /** Its part of the amount off the bill. */
  share: Money;
  net: Money;
  vat: Money;
}

export interface Totals {
  /** It has been taken off the subtotal and the VAT. */
  amountOff: Money;
  subtotal: Money;
  vatTotal: Money;
  rounding: Money;
  total: Money;
}

const AMOUNT_SCALE = BigInt(ONE_UNIT * HUNDRED_PERCENT) * FINE;

/** Quantity times price, less the line's own discount. It has VAT in it where the price has. */
export const amountOf = ({ qty, unitPrice, discount }: LineTerms): Money =>
  roundedRatio([qty, fineOf(unitPrice), HUNDRED_PERCENT - discount], AMOUNT_SCALE);

/** The share is kept between 0 and the amount. */
export function amountsAfter(
  amount: Money,
  wantedShare: Money,
  vatRate: Percent,
  pricesIncludeVat: boolean,
): LineAmounts {
  const share = Math.max(0, Math.min(wantedShare, amount));
  const paid = amount - share;
  const vat = roundedRatio([paid, vatRate], HUNDRED_PERCENT + (pricesIncludeVat ? vatRate : 0));
  return { share, net: pricesIncludeVat ? paid - vat : paid, vat };
}

/** What a stored line shows beside its quantity and price. */
export const shownAmount = ({ share, net, vat }: LineAmounts, pricesIncludeVat: boolean): Money =>
  share + net + (pricesIncludeVat ? vat : 0);

/** What one of a line cost after its discount and its share, with VAT where its price has it. */
export const paidPrice = (line: LineTerms & LineAmounts, pricesIncludeVat: boolean): UnitPrice =>
  line.discount === 0 && line.share === 0
    ? line.unitPrice
    : priceFor(shownAmount(line, pricesIncludeVat) - line.share, line.qty);

export function totalsOf(lines: readonly LineAmounts[], rounding: Money = 0): Totals {
  const subtotal = sumOf(lines, ({ net }) => net);
  const vatTotal = sumOf(lines, ({ vat }) => vat);
  const amountOff = sumOf(lines, ({ share }) => share);
  return { amountOff, subtotal, vatTotal, rounding, total: subtotal + vatTotal + rounding };
}

export interface VatBand extends Pick<LineAmounts, "net" | "vat"> {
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
