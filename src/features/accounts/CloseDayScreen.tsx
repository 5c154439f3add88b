import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { closingSummary, countAccount, lastCount } from "@/ledger/accounts/count";
import type { Account } from "@/ledger/accounts/model";
import { accountDetails } from "@/ledger/accounts/queries";
import { Inline, LoadingScreen, QueryView, Text } from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { DateField, FormScreen, MoneyField, TextField, useAppForm } from "@/shared/form";
import { AccountField, useAccountChoice } from "@/shared/business/pickers";
import { CountResult, type Counted } from "./components/CountResult";
import { Figures } from "./components/Figures";
import { COUNT_ICONS } from "./components/look";
import { WhereToLook } from "./components/WhereToLook";
import { closingFigures, periodText } from "./figures";
import { useVoice } from "./hooks/useVoice";
import { countSchema } from "./validation";
import { verdictOf } from "./wording";

/** Closes the day of a cash account, or checks a bank account against its statement. */
export function CloseDayScreen(): ReactElement {
  const { t } = useTranslation();
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const account = useLedgerQuery(accountDetails, Number(accountId) || null);
  const [counted, setCounted] = useState<Counted>();
  if (counted) return <CountResult {...counted} />;
  if (!account.data) return <LoadingScreen title={t("accounts.count.title.cash")} query={account} />;
  return <CountForm start={account.data} onCounted={setCounted} />;
}

function CountForm({
  start,
  onCounted,
}: {
  start: Account;
  onCounted: (counted: Counted) => void;
}): ReactElement {
  const { t, format } = useVoice();
  const { today } = useBook();
  const save = useLedgerOperation(countAccount);
  const form = useAppForm(countSchema, { accountId: start.id, date: today, counted: null, note: "" });
  const [accountId, date, counted] = useWatch({
    control: form.control,
    name: ["accountId", "date", "counted"],
  });
  const account = useAccountChoice(accountId).account ?? start;
  const { id, kind, currency } = account;
  const summary = useLedgerQuery(
    closingSummary,
    { accountId: id, date: date ?? today },
    { keepPrevious: false },
  );
  const last = useLedgerQuery(lastCount, id, { keepPrevious: false }).data;
  const difference = summary.data && counted !== null ? counted - summary.data.expected : null;
  const title = t(`accounts.count.title.${kind}`);

  return (
    <FormScreen
      form={form}
      title={title}
      icon={COUNT_ICONS[kind]}
      saveLabel={title}
      footer={
        difference !== null && (
          <Text
            aria-live="polite"
            variant="section"
            align="center"
            color={difference === 0 ? "success" : "warning"}
          >
            {verdictOf({ t, format }, difference, currency)}
          </Text>
        )
      }
      onSave={save.run}
      onSaved={(closing) => onCounted({ account, closing })}
    >
      <Inline minWidth={160}>
        <AccountField form={form} name="accountId" />
        <DateField form={form} name="date" label={t("common.date")} max={today} />
      </Inline>
      <QueryView query={summary}>
        {(sums) => (
          <Figures
            caption={periodText(format, sums)}
            figures={closingFigures(t, account, sums)}
            currency={currency}
          />
        )}
      </QueryView>
      <MoneyField
        form={form}
        name="counted"
        currency={currency}
        signed={kind === "bank"}
        label={t(`accounts.count.counted.${kind}`)}
        hint={last ? t("accounts.count.last", { date: format.date(last.date) }) : undefined}
      />
      {summary.data && !!difference && (
        <>
          <WhereToLook account={account} period={summary.data} difference={difference} />
          <TextField form={form} name="note" label={t("common.note")} multiline />
        </>
      )}
    </FormScreen>
  );
}
