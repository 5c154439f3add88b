import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { paymentToCorrect } from "@/ledger/accounts/correction";
import { allAccounts } from "@/ledger/accounts/queries";
import { contactById } from "@/ledger/contacts/search";
import { isIsoDate } from "@/ledger/dates/calendar";
import { defaultSide, type MoneyDirection, type Payment } from "@/ledger/payments/model";
import { correctPayment, recordPayment } from "@/ledger/payments/operations";
import { LoadingScreen } from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery, useShop } from "@/shared/data";
import {
  DateField,
  FormScreen,
  MoneyField,
  SegmentedField,
  TextField,
  useAppForm,
  useDateFollowsToday,
} from "@/shared/form";
import { AccountField, ContactField, useAccountChoice } from "@/shared/business/pickers";
import { CategoryField } from "./components/CategoryField";
import { AccountWarnings, ContactOutcome, CorrectionNote } from "./components/Consequences";
import { showCorrected } from "./showCorrected";
import { entrySchema, type EntryValues } from "./validation";

type EntryParams = Partial<Record<"accountId" | "direction" | "amount" | "date" | "correct", string>>;

export function MoneyInOutScreen(): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const params = useLocalSearchParams<EntryParams>();
  const corrected = useLedgerQuery(paymentToCorrect, Number(params.correct) || 0, {
    enabled: !!params.correct,
  });

  // The amount that the form starts with is in its account's currency, which must be known by then.
  const accounts = useLedgerQuery(allAccounts);
  if (!accounts.data) return <LoadingScreen title={t("common.account")} query={accounts} />;

  if (params.correct) {
    if (!corrected.data) return <LoadingScreen title={t("accounts.entry.correct")} query={corrected} />;
    const { payment } = corrected.data;
    if (payment.kind === "transfer") return <Redirect href={`/accounts/transfer?correct=${payment.id}`} />;
    // Collect knows which debts the payment settled.
    if (payment.contactId !== null) return <Redirect href={`/collect?correct=${payment.id}`} />;
    return <MoneyFields start={{ ...payment, side: "sale", note: payment.note ?? "" }} replaced={payment} />;
  }
  return (
    <MoneyFields
      start={{
        direction: params.direction === "in" ? "in" : "out",
        amount: /^\d{1,15}$/.test(params.amount ?? "") ? Number(params.amount) : null,
        accountId: Number(params.accountId) || null,
        date: params.date && isIsoDate(params.date) ? params.date : today,
        category: null,
        contactId: null,
        side: "sale",
        note: "",
      }}
    />
  );
}

function MoneyFields({ start, replaced }: { start: EntryValues; replaced?: Payment }): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const { baseCurrency } = useShop();
  const record = useLedgerOperation(recordPayment);
  const correct = useLedgerOperation(correctPayment);
  const form = useAppForm(entrySchema, start);
  useDateFollowsToday(form, !replaced && start.amount === null);
  const [direction, amount, accountId, contactId, side, date] = useWatch({
    control: form.control,
    name: ["direction", "amount", "accountId", "contactId", "side", "date"],
  });
  const found = useLedgerQuery(contactById, contactId ?? 0, {
    enabled: contactId !== null,
    keepPrevious: false,
  });
  const contact = found.data ?? undefined;
  const { account } = useAccountChoice(accountId, contact?.currency);
  const move = { direction, amount: amount ?? 0 };

  function turn(to: MoneyDirection): void {
    if (to === direction) return;
    form.setValue("category", null);
    if (contact) form.setValue("side", defaultSide(contact.type, to));
  }

  return (
    <FormScreen
      form={form}
      title={t(replaced ? "accounts.entry.correct" : `accounts.money.${direction}`)}
      icon={direction === "in" ? "tray-arrow-down" : "tray-arrow-up"}
      onSave={(entered) => (replaced ? correct.run({ ...entered, id: replaced.id }) : record.run(entered))}
      onSaved={replaced && showCorrected}
    >
      {replaced && <CorrectionNote payment={replaced} />}
      <SegmentedField
        form={form}
        name="direction"
        label={t("accounts.entry.direction")}
        options={(["in", "out"] as const).map((value) => ({ value, label: t(`accounts.money.${value}`) }))}
        onChosen={turn}
      />
      <MoneyField
        form={form}
        name="amount"
        label={t("common.amount")}
        currency={contact?.currency ?? account?.currency ?? replaced?.currency ?? baseCurrency}
        autoFocus={start.amount === null}
      />
      {account && (
        <AccountWarnings {...move} account={account} date={date} replaced={replaced ? [replaced] : []} />
      )}
      <CategoryField form={form} name="category" direction={direction} />
      <AccountField form={form} name="accountId" currency={contact?.currency} />
      <ContactField
        form={form}
        name="contactId"
        optional
        placeholder={t("accounts.entry.optional")}
        onChosen={({ type }) => form.setValue("side", defaultSide(type, direction))}
      />
      {contact?.type === "both" && (
        <SegmentedField
          form={form}
          name="side"
          label={t("accounts.entry.side")}
          options={(["sale", "purchase"] as const).map((value) => ({
            value,
            label: t(`accounts.entry.sides.${value}`),
          }))}
        />
      )}
      {contact && <ContactOutcome {...move} contact={contact} side={side} />}
      <DateField form={form} name="date" label={t("common.date")} max={today} />
      <TextField form={form} name="note" label={t("common.note")} multiline />
    </FormScreen>
  );
}
