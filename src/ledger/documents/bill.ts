import {
  checkNotNegative,
  checkPercent,
  checkPositive,
  checkSigned,
  HUNDRED_PERCENT,
  roundedRatio,
  sumOf,
  type Money,
} from "../money/units";
import { refuse } from "../refusal";
import type { Bill, DocumentLine, Priced } from "./model";
import { amountsAfter, shownAmount, totalsOf } from "./totals";

/** Lines with their totals, refused when those are more than the ledger takes. */
export function totalled(lines: DocumentLine[], rounding: Money = 0): Priced {
  const totals = totalsOf(lines, rounding);
  checkSigned(totals.total, "total");
  checkSigned(totals.amountOff, "total");
  return Object.assign(totals, { lines });
}

export const roundedTo = (total: Money, step: Money): Money =>
  roundedRatio([total], checkPositive(step, "roundTo")) * step;

/** Takes an amount off lines that are priced, and rounds their total. */
export function applyBill(lines: DocumentLine[], bill: Bill, pricesIncludeVat: boolean): Priced {
  const amountOf = (line: DocumentLine): Money => shownAmount(line, pricesIncludeVat);
  const whole = sumOf(lines, amountOf);

  /** The shares so far are always in proportion to the amounts so far, so they add up exactly. */
  function sharing(off: Money): DocumentLine[] {
    let [amounts, shared] = [0, 0];
    return lines.map((line) => {
      if (off === 0 && line.share === 0) return line;
      amounts += amountOf(line);
      const share = roundedRatio([off, amounts], whole) - shared;
      shared += share;
      return { ...line, ...amountsAfter(amountOf(line), share, line.vatRate, pricesIncludeVat) };
    });
  }

  if (bill.total !== undefined) {
    const agreed = checkNotNegative(bill.total, "total");
    const { total: full } = totalsOf(sharing(0));
    // A supplier who rounds VAT once for the bill can be a minor unit a line above us.
    if (agreed > full + lines.length) refuse("totalAboveLines", { field: "total" });
    const after = sharing(agreed < full ? roundedRatio([whole, full - agreed], full) : 0);
    return totalled(after, agreed - totalsOf(after).total);
  }

  const off =
    bill.offPercent === undefined
      ? checkNotNegative(bill.off ?? 0, "off")
      : roundedRatio([whole, checkPercent(bill.offPercent, "offPercent")], HUNDRED_PERCENT);
  if (off > whole) refuse("offAboveLines", { field: "off" });
  const after = sharing(off);
  if (bill.roundTo === undefined) return totalled(after);
  const { total } = totalsOf(after);
  return totalled(after, roundedTo(total, bill.roundTo) - total);
}
