import { query } from "../book";
import { loadPaymentDetails, type PaymentDetails } from "../payments/details";
import { canBeVoided } from "../payments/model";
import { notArchived } from "../references";
import { refuse } from "../refusal";
import { loadAccount } from "./queries";

/** What a correction starts from. It refuses before anything is typed what could not be saved afterwards. */
export const paymentToCorrect = query(async ({ sql }, id: number): Promise<PaymentDetails> => {
  const details = await loadPaymentDetails(sql, id);
  const { payment, otherHalf } = details;
  if (payment.voided) refuse("alreadyVoided");
  if (!canBeVoided(payment)) refuse("cannotVoidAlone");
  for (const half of [payment, otherHalf]) if (half) notArchived(await loadAccount(sql, half.accountId));
  return details;
});
