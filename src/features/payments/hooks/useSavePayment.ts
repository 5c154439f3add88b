import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ContactProfile } from "@/ledger/contacts/profile";
import type { Money } from "@/ledger/money/units";
import { opposite, settlingDirection } from "@/ledger/payments/model";
import { correctPayment, recordPayment } from "@/ledger/payments/operations";
import { recordShortPayment, type ShortPayment } from "@/ledger/payments/short";
import { askIfExpense } from "@/shared/business/payments/askIfExpense";
import { toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useGoBack } from "@/shared/navigation";
import type { PaymentTask } from "../task";
import type { ValidPayment } from "../validation";

interface Saved {
  paymentId: number;
  amount: Money;
}

interface PaymentSaver {
  save: (
    values: ValidPayment,
    debtIds: readonly number[],
    rest: Pick<ShortPayment, "closes" | "withheld"> | false,
  ) => Promise<Saved>;
  leave: (saved: Saved) => void;
}

export function useSavePayment(
  { side, isRefund, corrected }: PaymentTask,
  contact: ContactProfile,
): PaymentSaver {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  // The debts reload after a save and change the input, so the form keeps one token of its own.
  const [token] = useState(randomUUID);
  const record = useLedgerOperation(recordPayment, { token });
  const recordShort = useLedgerOperation(recordShortPayment, { token });
  const correct = useLedgerOperation(correctPayment, { token });
  const direction = isRefund ? opposite(settlingDirection(side)) : settlingDirection(side);

  return {
    async save(values, debtIds, rest) {
      const payment = { ...values, contactId: contact.id, side, direction, debtIds };
      const paymentId = corrected
        ? await correct.run({ ...payment, id: corrected.id, category: corrected.category })
        : await (rest
            ? recordShort.run({ ...payment, ...rest })
            : record.run(
                await askIfExpense(payment, {
                  name: contact.name,
                  payable: contact.standings.purchase.unpaid,
                }),
              ));
      return { paymentId, amount: values.amount };
    },
    leave({ paymentId, amount }) {
      if (corrected) {
        toast(t("payments.corrected"));
        return router.dismissTo(`/payments/${paymentId}`);
      }
      const words = { amount: format.money(amount, contact.currency), name: contact.name };
      toast(t(isRefund ? "payments.refunded" : `payments.settledNote.${side}`, words), {
        action: {
          label: t(`payments.receipt.${direction}`),
          onPress: () => router.navigate(`/payments/${paymentId}`),
        },
      });
      goBack();
    },
  };
}
