import type { Money } from "../money/units";

interface Borrower {
  creditLimit: Money | null;
  receivable: Money;
  /** The deposits in `receivable` that are held for other jobs. They pay nothing here, so they make no room. */
  heldOnSale?: Money;
}

/** How far a sale that leaves `onCredit` unpaid would take a customer past their credit limit. */
export function overCreditLimit(
  { creditLimit, receivable, heldOnSale = 0 }: Borrower,
  onCredit: Money,
): Money {
  if (creditLimit === null || onCredit === 0) return 0;
  return Math.max(receivable + heldOnSale + onCredit - creditLimit, 0);
}
