import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Contact } from "@/ledger/contacts/model";
import { sumOf, type Money } from "@/ledger/money/units";
import type { BeforePayment } from "@/ledger/payments/preview";
import { Amount, Banner, Button, Detail, Inline } from "@/shared/components";
import { useBook } from "@/shared/data";
import { DateField, FormScreen, MoneyField, TextField, useAppForm, useDateFollowsToday } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { AccountField, ContactPicker, useAccountChoice } from "@/shared/business/pickers";
import { useSavePayment } from "../hooks/useSavePayment";
import { titleKeyOf, type PaymentTask } from "../task";
import { paymentSchema } from "../validation";
import { DebtTicks } from "./DebtTicks";

interface PaymentFormProps extends BeforePayment {
  task: PaymentTask;
  onContactChange: (contactId: number) => void;
}

export function PaymentForm({ task, contact, open, onContactChange }: PaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { side, isRefund, corrected } = task;
  const { currency } = contact;
  const money = (value: Money): string => format.money(value, currency);
  const { save, leave } = useSavePayment(task, contact);

  const [ticks, setTicks] = useState(task.debtIds.length > 0 ? new Set(task.debtIds) : null);
  const ticked = open.filter((entry) => entry.open > 0 && ticks?.has(entry.id));
  const balance = sumOf(open, (entry) => entry.open);
  const inFull = Math.max(0, isRefund ? -balance : balance);
  const suggested = (ticks ? sumOf(ticked, (debt) => debt.open) : inFull) || null;

  const { account } = useAccountChoice(corrected?.accountId ?? null, currency);
  const form = useAppForm(paymentSchema, {
    amount: corrected?.amount ?? suggested,
    accountId: account?.id ?? null,
    date: corrected?.date ?? today,
    note: corrected?.note ?? "",
  });
  useDateFollowsToday(form, !corrected);
  const amount = useWatch({ control: form.control, name: "amount" });
  const balanceAfter = balance + (isRefund ? 1 : -1) * Math.max(0, amount ?? 0);

  // A new payment's amount follows the ticks and the contact until it is typed over.
  const lastSuggested = useRef(suggested);
  const follow = useEffectEvent((next: Money | null) => {
    if (!corrected && (amount === null || amount === lastSuggested.current)) form.setValue("amount", next);
    lastSuggested.current = next;
  });
  useEffect(() => follow(suggested), [suggested]);

  function changeContact(next: Contact): void {
    if (next.id === contact.id) return;
    if (next.currency !== currency) form.setValue("amount", null);
    setTicks(null);
    onContactChange(next.id);
  }

  function takeInFull(): void {
    setTicks(null);
    form.setValue("amount", inFull, { shouldValidate: true });
  }

  function saveLabel(): string {
    if (corrected) return t("payments.saveCorrection");
    if (!amount || amount < 0) return t(titleKeyOf(task));
    return t(isRefund ? "payments.refundAmount" : `payments.settleAmount.${side}`, { amount: money(amount) });
  }

  function standing(): string {
    if (balance === 0) return t("contacts.settled");
    return t(balance > 0 ? `payments.owing.${side}` : "payments.holdsCredit", {
      amount: money(Math.abs(balance)),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t(titleKeyOf(task))}
      icon="hand-coin-outline"
      saveLabel={saveLabel()}
      onSave={(values) =>
        save(
          values,
          ticked.map(({ id }) => id),
        )
      }
      onSaved={leave}
      footer={
        <Detail
          label={t(balanceAfter < 0 ? "payments.creditAfter" : "payments.stillOwed")}
          value={
            <Amount
              value={Math.abs(balanceAfter)}
              currency={currency}
              color={balanceAfter > 0 ? "text" : "success"}
            />
          }
        />
      }
    >
      {corrected && (
        <Banner
          message={t("payments.correctNote", {
            amount: format.money(corrected.amount, corrected.currency),
            date: format.date(corrected.date),
          })}
        />
      )}
      <ContactPicker side={side} withArchived value={contact.id} onChange={changeContact} hint={standing()} />
      <MoneyField
        form={form}
        name="amount"
        label={t("common.amount")}
        currency={currency}
        trailing={
          inFull > 0 &&
          amount !== inFull && (
            <Button compact variant="plain" label={t("payments.fullAmount")} onPress={takeInFull} />
          )
        }
      />
      {isRefund && balanceAfter > 0 && (
        <Banner kind="warning" message={t("payments.refundAboveCredit", { amount: money(balanceAfter) })} />
      )}
      <Inline minWidth={160}>
        <AccountField form={form} name="accountId" currency={currency} />
        <DateField form={form} name="date" label={t("common.date")} max={today} />
      </Inline>
      {!isRefund && (
        <DebtTicks
          open={open}
          amount={Math.max(0, amount ?? 0)}
          ticks={ticks}
          onChange={setTicks}
          alwaysShown={task.debtIds}
        />
      )}
      <TextField form={form} name="note" label={t("common.note")} multiline />
    </FormScreen>
  );
}
