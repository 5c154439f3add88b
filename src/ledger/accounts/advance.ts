import type { Money } from "../money/units";
import type { PaymentInput } from "../payments/operations";
import { LONGEST_NOTE } from "../text/fields";

/** Money out to a supplier who is owed nothing stays with them as an advance, and is in no expense. */
export const wouldBeAdvance = (
  {
    direction,
    contactId,
    side,
    depositFor,
  }: Pick<PaymentInput, "direction" | "contactId" | "side" | "depositFor">,
  owed: Money,
): boolean => direction === "out" && !!contactId && side === "purchase" && !depositFor && owed <= 0;

/** An expense has no contact, so the supplier's name goes into its note. */
export function asExpense(payment: PaymentInput, supplierName: string): PaymentInput {
  const { accountId, direction, amount, date, category, vat } = payment;
  const note = [supplierName, payment.note].filter(Boolean).join(" · ");
  return {
    accountId,
    direction,
    amount,
    date,
    category,
    vat,
    note: note.length > LONGEST_NOTE ? payment.note : note,
  };
}
