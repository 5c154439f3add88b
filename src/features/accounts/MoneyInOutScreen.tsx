import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { wouldBeAdvance } from "@/ledger/accounts/advance";
import { categoriesToOffer, isBuiltInCategory } from "@/ledger/accounts/categories";
import { paymentToCorrect } from "@/ledger/accounts/correction";
import { contactById } from "@/ledger/contacts/search";
import { isIsoDate } from "@/ledger/dates/calendar";
import { defaultSide, type MoneyDirection, type Payment } from "@/ledger/payments/model";
import { correctPayment, recordPayment } from "@/ledger/payments/operations";
import { LoadingScreen } from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery, useShop, useTrade } from "@/shared/data";
import {
  DateField,
  FormScreen,
  MoneyField,
  SegmentedField,
  TextField,
  useAppForm,
  useDateFollowsToday,
} from "@/shared/form";
import { askIfExpense } from "@/shared/business/payments/askIfExpense";
import { AccountField, ContactField, useAccountChoice } from "@/shared/business/pickers";
import { CategoryField } from "./components/CategoryField";
import { ContactOutcome, CorrectionNote, GoesNegative } from "./components/Consequences";
import { ExpenseVat, statedVat } from "./components/ExpenseVat";
import { showCorrected } from "./showCorrected";
import { moneySchema, type MoneyValues } from "./validation";

type MoneyParams = Partial<
  Record<"accountId" | "currency" | "direction" | "amount" | "category" | "date" | "correct", string>
>;

/** Money out, with nothing to decide but its amount and category. */
export function ExpenseScreen(): ReactElement {
  return <MoneyInOutScreen isExpense />;
}

export function MoneyInOutScreen({ isExpense }: { isExpense?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const params = useLocalSearchParams<MoneyParams>();
  const corrected = useLedgerQuery(paymentToCorrect, Number(params.correct) || 0, {
    enabled: !!params.correct,
  });

  const direction = params.direction === "in" && !isExpense ? "in" : "out";
  // Read first, so that the chips are in place when the form shows.
  useLedgerQuery(categoriesToOffer, direction);
  // The amount that the form starts with is in its account's currency, which must be known by then.
  const { account, read } = useAccountChoice(Number(params.accountId) || null, params.currency);
  if (!read.data) return <LoadingScreen title={t("common.account")} query={read} />;

  if (params.correct) {
    if (!corrected.data) return <LoadingScreen title={t("accounts.form.correct")} query={corrected} />;
    const { payment } = corrected.data;
    if (payment.kind === "transfer") return <Redirect href={`/accounts/transfer?correct=${payment.id}`} />;
    // Collect knows which debts the payment settled.
    if (payment.contactId !== null) return <Redirect href={`/collect?correct=${payment.id}`} />;
    const { note, vat } = payment;
    return (
      <MoneyFields
        start={{
          ...payment,
          side: "sale",
          note: note ?? "",
          vatBy: vat ? "typed" : "none",
          vat: vat || null,
        }}
        replaced={payment}
      />
    );
  }
  return (
    <MoneyFields
      isExpense={isExpense}
      start={{
        direction,
        amount: account && /^\d{1,15}$/.test(params.amount ?? "") ? Number(params.amount) : null,
        accountId: account?.id ?? null,
        date: params.date && isIsoDate(params.date) ? params.date : today,
        category: params.category && isBuiltInCategory(params.category) ? params.category : null,
        contactId: null,
        side: "sale",
        note: "",
        vatBy: "none",
        vat: null,
      }}
    />
  );
}

interface MoneyFieldsProps {
  start: MoneyValues;
  replaced?: Payment;
  isExpense?: boolean;
}

function MoneyFields({ start, replaced, isExpense }: MoneyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const { baseCurrency, defaultVat } = useShop();
  const { usesVat } = useTrade();
  const record = useLedgerOperation(recordPayment);
  const correct = useLedgerOperation(correctPayment);
  const form = useAppForm(moneySchema, start);
  useDateFollowsToday(form, !replaced && start.amount === null);
  const [direction, amount, accountId, contactId, side, category] = useWatch({
    control: form.control,
    name: ["direction", "amount", "accountId", "contactId", "side", "category"],
  });
  const found = useLedgerQuery(contactById, contactId ?? 0, {
    enabled: contactId !== null,
    keepPrevious: false,
  });
  const contact = found.data ?? undefined;
  const { account } = useAccountChoice(accountId, contact?.currency);
  const move = { direction, amount: amount ?? 0 };
  const currency = contact?.currency ?? account?.currency ?? replaced?.currency ?? baseCurrency;
  const mayBeExpense = contact
    ? wouldBeAdvance({ direction, contactId, side }, contact.payable)
    : direction === "out" && contactId === null;
  const statesVat = mayBeExpense && (!!replaced?.vat || (usesVat && category !== "vat"));

  async function save(values: z.output<typeof moneySchema>): Promise<number> {
    const entered = { ...values, vat: statesVat ? statedVat(values, defaultVat) : 0 };
    const payment = contact ? await askIfExpense(entered, contact) : entered;
    return replaced ? correct.run({ ...payment, id: replaced.id }) : record.run(payment);
  }

  function turn(to: MoneyDirection): void {
    if (to === direction) return;
    form.setValue("category", null);
    if (contact) form.setValue("side", defaultSide(contact.type, to));
  }

  return (
    <FormScreen
      form={form}
      title={t(
        replaced ? "accounts.form.correct" : isExpense ? "today.expense" : `accounts.money.${direction}`,
      )}
      icon={direction === "in" ? "cash-plus" : "cash-minus"}
      onSave={save}
      onSaved={replaced && showCorrected}
    >
      {replaced && <CorrectionNote payment={replaced} />}
      {!isExpense && (
        <SegmentedField
          form={form}
          name="direction"
          label={t("accounts.form.direction")}
          options={(["in", "out"] as const).map((value) => ({ value, label: t(`accounts.money.${value}`) }))}
          onChosen={turn}
        />
      )}
      <MoneyField
        form={form}
        name="amount"
        label={t("common.amount")}
        currency={currency}
        autoFocus={start.amount === null}
      />
      <CategoryField form={form} name="category" direction={direction} hasContact={contactId !== null} />
      {statesVat && <ExpenseVat form={form} currency={currency} />}
      <AccountField form={form} name="accountId" currency={contact?.currency} />
      {account && <GoesNegative {...move} account={account} replaced={replaced ? [replaced] : []} />}
      <ContactField
        form={form}
        name="contactId"
        optional
        placeholder={t("common.optional")}
        onChosen={({ type }) => form.setValue("side", defaultSide(type, direction))}
      />
      {contact?.type === "both" && (
        <SegmentedField
          form={form}
          name="side"
          label={t("accounts.form.side")}
          options={(["sale", "purchase"] as const).map((value) => ({
            value,
            label: t(`accounts.form.sides.${value}`),
          }))}
        />
      )}
      {contact && <ContactOutcome {...move} contact={contact} side={side} />}
      <DateField form={form} name="date" label={t("common.date")} max={today} />
      <TextField form={form} name="note" label={t("common.note")} multiline />
    </FormScreen>
  );
}
