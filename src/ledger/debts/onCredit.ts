import { operation } from "../book";
import type { IsoDate } from "../dates/calendar";
import { issue, type Issued } from "../documents/issue";
import { draftInvoice } from "../documents/sale";
import { amountsAfter } from "../documents/totals";
import { priceFor } from "../money/unitPrice";
import { checkPercent, checkPositive, ONE_UNIT, type Money, type Percent } from "../money/units";
import type { OneSide } from "./entries";

export interface OnCredit extends OneSide {
  /** All that will be owed, with any VAT. */
  amount: Money;
  vatRate: Percent;
  description: string;
  date?: IsoDate;
}

/** The largest net that does not pass `total` once VAT is added. What is then missing is a minor unit at most. */
function netWithin(total: Money, vatRate: Percent): Money {
  const { net } = amountsAfter(total, 0, vatRate, true);
  return net + amountsAfter(net, 0, vatRate, false).vat > total ? net - 1 : net;
}

/** "He took 250 worth": an ordinary unpaid invoice of one line, for exactly that amount. */
export const recordOnCredit = operation(async (writing, input: OnCredit): Promise<Issued> => {
  const { contactId, side, description, date } = input;
  const total = checkPositive(input.amount, "amount");
  const vatRate = checkPercent(input.vatRate, "vatRate");
  // Only a sale's prices can include VAT, so a purchase is brought to its total as a supplier's bill is.
  const isGross = side === "sale" || vatRate === 0;
  const unitPrice = priceFor(isGross ? total : netWithin(total, vatRate), ONE_UNIT);
  const business = vatRate > 0 ? { ...writing.business, pricesIncludeVat: 1 as const } : writing.business;
  const { draft, settlement } = await draftInvoice({ ...writing, business }, side, {
    contactId,
    date,
    lines: [{ description, qty: ONE_UNIT, unitPrice, vatRate }],
    bill: isGross ? undefined : { total },
  });
  return issue(writing, draft, settlement);
});
