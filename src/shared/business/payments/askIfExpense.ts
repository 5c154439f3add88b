import { asExpense, wouldBeAdvance } from "@/ledger/accounts/advance";
import type { Money } from "@/ledger/money/units";
import type { PaymentInput } from "@/ledger/payments/operations";
import { refuse } from "@/ledger/refusal";
import { choose } from "@/shared/components/Confirm";
import { i18n } from "@/shared/i18n";

/** Gives the new payment to record, after asking if that is in doubt. Backing out is a refusal. */
export async function askIfExpense(
  payment: PaymentInput,
  { name, payable }: { name: string; payable: Money },
): Promise<PaymentInput> {
  if (!wouldBeAdvance(payment, payable)) return payment;
  const answer = await choose({
    title: i18n.t("accounts.advance.title", { name }),
    message: i18n.t("accounts.advance.message"),
    options: (["expense", "advance"] as const).map((value) => ({
      value,
      label: i18n.t(`accounts.advance.${value}`),
    })),
  });
  if (answer === null) refuse("expenseOrAdvance");
  return answer === "expense" ? asExpense(payment, name) : { ...payment, vat: 0 };
}
