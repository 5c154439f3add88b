import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { depositShare, depositsOf } from "@/ledger/documents/outlook";
import type { DocumentView } from "@/ledger/documents/view";
import { settlingDirection } from "@/ledger/payments/model";
import { recordPayment } from "@/ledger/payments/operations";
import { PaymentCodeButton } from "@/shared/business/paymentCode";
import { AccountField } from "@/shared/business/pickers";
import { Banner, Chips, toast } from "@/shared/components";
import { useBook, useLedgerOperation } from "@/shared/data";
import { DateField, FormSheet, MoneyField, rules, useAppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";

const USUAL_SHARES = [30_000, 50_000];

const schema = z.object({ amount: rules.money("positive"), accountId: rules.choice(), date: rules.date() });

/** It is open while mounted. */
export function DepositSheet({ view, onClose }: { view: DocumentView; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { id, contactId, side, currency } = view;
  const form = useAppForm(schema, { amount: null, accountId: null, date: today });
  const amount = useWatch({ control: form.control, name: "amount" }) ?? 0;
  const paying = useLedgerOperation(recordPayment);

  async function save(payment: z.output<typeof schema>): Promise<void> {
    await paying.run({ ...payment, contactId, side, direction: settlingDirection(side), depositFor: id });
    onClose();
    toast(t("documents.deposit.saved", { amount: format.money(payment.amount, currency) }));
  }

  return (
    <FormSheet form={form} title={t(`documents.deposit.action.${side}`)} onSave={save} onClose={onClose}>
      <Chips
        label={t("common.amount")}
        options={USUAL_SHARES.map((percent) => ({
          value: percent,
          label: `${format.percent(percent)} · ${format.money(depositShare(view, percent), currency)}`,
        }))}
        value={USUAL_SHARES.find((percent) => depositShare(view, percent) === amount) ?? 0}
        onChange={(percent) => form.setValue("amount", depositShare(view, percent), { shouldValidate: true })}
      />
      <MoneyField
        form={form}
        name="amount"
        label={t("common.amount")}
        hint={t("documents.deposit.hint")}
        currency={currency}
      />
      {amount + depositsOf(view, "amount") > view.total && (
        <Banner
          kind="warning"
          message={t("documents.deposit.aboveTotal", { total: format.money(view.total, currency) })}
        />
      )}
      <AccountField form={form} name="accountId" currency={currency} />
      <DateField form={form} name="date" label={t("common.date")} max={today} />
      {side === "sale" && amount > 0 && (
        <PaymentCodeButton amount={amount} currency={currency} reference={view.number ?? ""} />
      )}
    </FormSheet>
  );
}
