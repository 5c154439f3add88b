import type { ParseKeys } from "i18next";
import type { Side } from "@/ledger/contacts/model";
import type { Payment } from "@/ledger/payments/model";
import type { PlannedPayment } from "@/ledger/payments/preview";

/** What the payment form was opened to do. */
export interface PaymentTask {
  side: Side;
  /** The money goes the other way. */
  isRefund: boolean;
  /** The debts that start ticked. With none, the ticks follow the amount, oldest first. */
  debtIds: readonly number[];
  corrected?: Payment;
  /** Of a deposit that is corrected. It keeps its job and has no debts ticked. */
  deposit?: Pick<PlannedPayment, "jobId" | "held"> & { refundIds: readonly number[] };
}

export function titleKeyOf({ side, isRefund, corrected }: PaymentTask): ParseKeys {
  if (corrected) return "payments.correctTitle";
  return isRefund ? "payments.refund" : `payments.settleTitle.${side}`;
}
