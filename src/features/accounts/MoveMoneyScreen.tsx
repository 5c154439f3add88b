import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { paymentToCorrect } from "@/ledger/accounts/correction";
import type { Account } from "@/ledger/accounts/model";
import { allAccounts } from "@/ledger/accounts/queries";
import { correctTransfer, transferMoney } from "@/ledger/accounts/transfer";
import type { Payment } from "@/ledger/payments/model";
import { EmptyState, LoadingScreen, Screen } from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { DateField, FormScreen, MoneyField, TextField, useAppForm, useDateFollowsToday } from "@/shared/form";
import { AccountField } from "@/shared/business/pickers";
import { CorrectionNote, GoesNegative } from "./components/Consequences";
import { useVoice } from "./hooks/useVoice";
import { showCorrected } from "./showCorrected";
import { transferSchema } from "./validation";

export function MoveMoneyScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ accountId?: string; correct?: string }>();
  const all = useLedgerQuery(allAccounts);
  const corrected = useLedgerQuery(paymentToCorrect, Number(params.correct) || 0, {
    enabled: !!params.correct,
  });
  const title = t(params.correct ? "accounts.transfer.correct" : "accounts.transfer.title");
  if (!all.data) return <LoadingScreen title={title} query={all} />;
  if (params.correct && !corrected.data) return <LoadingScreen title={title} query={corrected} />;

  const accounts = all.data.filter(({ archived }) => !archived);
  const { payment, otherHalf } = corrected.data ?? {};
  if (payment && !otherHalf) return <Redirect href={`/accounts/entry?correct=${payment.id}`} />;
  const halves = payment && otherHalf ? [payment, otherHalf] : [];
  const sent = halves.find(({ direction }) => direction === "out");
  const got = halves.find(({ direction }) => direction === "in");
  const from = accounts.find(({ id }) => id === (sent?.accountId ?? Number(params.accountId))) ?? accounts[0];
  const others = accounts.filter((account) => account !== from);
  const to =
    others.find(({ id, currency }) => (got ? id === got.accountId : currency === from?.currency)) ??
    others[0];

  if (from && to) return <TransferForm {...{ title, accounts, sent, got }} start={{ from, to }} />;
  return (
    <Screen title={title} icon="swap-horizontal">
      <EmptyState
        icon="bank-outline"
        title={t("accounts.transfer.needsTwo")}
        action={{ label: t("accounts.add"), onPress: () => router.navigate("/accounts/new") }}
      />
    </Screen>
  );
}

interface TransferFormProps {
  title: string;
  accounts: Account[];
  start: { from: Account; to: Account };
  /** The halves of the transfer that is being corrected. */
  sent?: Payment;
  got?: Payment;
}

function TransferForm({ title, accounts, start, sent, got }: TransferFormProps): ReactElement {
  const { t, format } = useVoice();
  const { today } = useBook();
  const transfer = useLedgerOperation(transferMoney);
  const correct = useLedgerOperation(correctTransfer);
  const form = useAppForm(transferSchema, {
    fromAccountId: start.from.id,
    toAccountId: start.to.id,
    amount: sent?.amount ?? null,
    received: got && got.currency !== sent?.currency ? got.amount : null,
    date: sent?.date ?? today,
    note: sent?.note ?? "",
  });
  useDateFollowsToday(form, !sent);
  const [fromId, toId, amount] = useWatch({
    control: form.control,
    name: ["fromAccountId", "toAccountId", "amount"],
  });
  const from = accounts.find(({ id }) => id === fromId) ?? start.from;
  const to = accounts.find(({ id }) => id === toId) ?? start.to;
  const isExchange = from.currency !== to.currency;
  const holds = ({ balance, currency }: Account): string =>
    t("accounts.transfer.holds", { amount: format.money(balance, currency) });

  function save({ received, ...entered }: z.output<typeof transferSchema>): Promise<number> {
    const input = { ...entered, received: isExchange ? (received ?? undefined) : undefined };
    return sent ? correct.run({ ...input, id: sent.id }) : transfer.run(input);
  }

  // Picking the other side's account swaps the two.
  return (
    <FormScreen
      form={form}
      title={title}
      icon="swap-horizontal"
      onSave={save}
      onSaved={sent && showCorrected}
    >
      {sent && <CorrectionNote payment={sent} />}
      <AccountField
        form={form}
        name="fromAccountId"
        label={t("accounts.transfer.from")}
        hint={holds(from)}
        onChosen={({ id }) => id === to.id && form.setValue("toAccountId", from.id)}
      />
      <AccountField
        form={form}
        name="toAccountId"
        label={t("accounts.transfer.to")}
        hint={holds(to)}
        onChosen={({ id }) => id === from.id && form.setValue("fromAccountId", to.id)}
      />
      <MoneyField
        form={form}
        name="amount"
        currency={from.currency}
        label={t(isExchange ? "accounts.transfer.sent" : "common.amount")}
      />
      {isExchange && (
        <MoneyField
          form={form}
          name="received"
          currency={to.currency}
          label={t("accounts.transfer.received")}
        />
      )}
      <GoesNegative
        account={from}
        direction="out"
        amount={amount ?? 0}
        replaced={sent && got ? [sent, got] : []}
      />
      <DateField form={form} name="date" label={t("common.date")} max={today} />
      <TextField form={form} name="note" label={t("common.note")} multiline />
    </FormScreen>
  );
}
