import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Contact } from "@/ledger/contacts/model";
import { sumOf, type Money } from "@/ledger/money/units";
import { previewPayment, type BeforePayment } from "@/ledger/payments/preview";
import { Banner, Button, Inline } from "@/shared/components";
import { useBook } from "@/shared/data";
import { DateField, FormScreen, MoneyField, TextField, useAppForm, useDateFollowsToday } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { WriteOffOffer } from "@/shared/business/debts";
import { PaymentCodeButton } from "@/shared/business/paymentCode";
import { AccountField, ContactPicker, useAccountChoice } from "@/shared/business/pickers";
import { useSavePayment } from "../hooks/useSavePayment";
import { titleKeyOf, type PaymentTask } from "../task";
import { paymentSchema } from "../validation";
import { DebtTicks } from "./DebtTicks";
import { OutcomeLines } from "./OutcomeLines";
import { RestChoice, type Rest } from "./RestChoice";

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
  const [chosenRest, setRest] = useState<Rest>("owed");
  const deposit = corrected?.contactId === contact.id ? task.deposit : undefined;
  const debts = open.filter((entry) => entry.open > 0);
  const chosen = debts.filter(({ id }) => ticks?.has(id));
  const debtIds = chosen.map(({ id }) => id);
  const before = previewPayment(open, { amount: 0, debtIds: [] });
  const inFull = deposit ? 0 : isRefund ? before.credit || before.held : before.unpaid;
  const suggested = (ticks ? sumOf(chosen, (debt) => debt.open) : inFull) || null;

  const { account } = useAccountChoice(corrected?.accountId ?? null, currency);
  const form = useAppForm(paymentSchema, {
    amount: corrected?.amount ?? suggested,
    accountId: account?.id ?? null,
    date: corrected?.date ?? today,
    note: corrected?.note ?? "",
  });
  useDateFollowsToday(form, !corrected);
  const amount = useWatch({ control: form.control, name: "amount" });
  const paid = Math.max(0, amount ?? 0);
  const after = previewPayment(open, {
    ...deposit,
    amount: isRefund ? -paid : paid,
    debtIds: deposit?.refundIds ?? debtIds,
  });
  const leftOn = ({ id }: { id: number }): Money => after.left.get(id) ?? 0;
  // Until a tick is changed, the payment is for the debts that it reaches.
  const meant = ticks ? chosen : debts.filter((debt) => leftOn(debt) !== debt.open);
  const short = corrected || isRefund || paid === 0 ? 0 : sumOf(meant, leftOn);
  const rest = short > 0 ? chosenRest : "owed";
  const { writeOff } = contact.standings[side];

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
    setRest("owed");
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
    if (before.unpaid > 0) return t(`payments.owing.${side}`, { amount: money(before.unpaid) });
    return before.credit > 0
      ? t("payments.holdsCredit", { amount: money(before.credit) })
      : t("contacts.settled");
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
          debtIds,
          rest !== "owed" && { closes: meant.map(({ id }) => id), withheld: rest === "withheld" },
        )
      }
      onSaved={leave}
      footer={
        <OutcomeLines {...after} unpaid={after.unpaid - (rest === "owed" ? 0 : short)} currency={currency} />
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
      {isRefund && after.unpaid > before.unpaid && (
        <Banner
          kind="warning"
          message={t("payments.refundAboveCredit", { amount: money(after.unpaid - before.unpaid) })}
        />
      )}
      {writeOff && !isRefund && !corrected && (after.credit > 0 || debts.length === 0) && (
        <WriteOffOffer writeOff={writeOff} currency={currency} />
      )}
      {short > 0 && <RestChoice amount={money(short)} value={rest} onChange={setRest} />}
      {side === "sale" && !isRefund && !corrected && (
        <PaymentCodeButton
          amount={amount}
          currency={currency}
          reference={meant.length === 1 ? meant[0]?.number : null}
        />
      )}
      <Inline minWidth={160}>
        <AccountField form={form} name="accountId" currency={currency} />
        <DateField form={form} name="date" label={t("common.date")} max={today} />
      </Inline>
      {!isRefund && !deposit && (
        <DebtTicks
          debts={debts}
          left={after.left}
          ticked={new Set(meant.map(({ id }) => id))}
          closes={rest !== "owed"}
          onChange={setTicks}
          alwaysShown={task.debtIds}
        />
      )}
      <TextField form={form} name="note" label={t("common.note")} multiline />
    </FormScreen>
  );
}
