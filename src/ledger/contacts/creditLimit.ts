import type { Money } from "../money/units";

/** How far a sale that leaves `onCredit` unpaid would take a customer past their credit limit. */
export function overCreditLimit(
  { creditLimit, receivable }: { creditLimit: Money | null; receivable: Money },
  onCredit: Money,
): Money {
  return creditLimit === null || onCredit === 0 ? 0 : Math.max(receivable + onCredit - creditLimit, 0);
}
