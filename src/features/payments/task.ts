import type { ParseKeys } from "i18next";
import type { Side } from "@/ledger/contacts/model";
import type { Payment } from "@/ledger/payments/model";

/** What the payment form was opened to do. */
export interface PaymentTask {
  side: Side;
  /** The money goes the other way. */
  isRefund: boolean;
  /** The debts that start ticked. With none, the ticks follow the amount, oldest first. */
  debtIds: readonly number[];
  corrected?: Payment;
}

export function titleKeyOf({ side, isRefund, corrected }: PaymentTask): ParseKeys {
  if (corrected) return "payments.correctTitle";
  return isRefund ? "payments.refund" : `payments.settleTitle.${side}`;
}
