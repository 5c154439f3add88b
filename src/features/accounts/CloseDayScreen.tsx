import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { closeDay, closingSummaries, type Closing, type ClosingSummary } from "@/ledger/accounts/count";
import type { IsoDate } from "@/ledger/dates/calendar";
import { LoadingScreen, Text } from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { DateInput, FormScreen, useAppForm } from "@/shared/form";
import { CountCard } from "./components/CountCard";
import { CountResult } from "./components/CountResult";
import { COUNT_ICONS } from "./components/look";
import { useVoice } from "./hooks/useVoice";
import { countsSchema } from "./validation";
import { closingKind } from "./wording";

/** Counts every account in one pass, or with `accountId` only that one. */
export function CloseDayScreen(): ReactElement {
  const { t } = useVoice();
  const accountId = Number(useLocalSearchParams<{ accountId?: string }>().accountId) || undefined;
  // A count that runs past midnight is still that of the day on which it began.
  const [date, setDate] = useState(useBook().today);
  const [closings, setClosings] = useState<Closing[]>();
  const summaries = useLedgerQuery(closingSummaries, { accountId, date }, { enabled: !closings });
  if (closings) return <CountResult closings={closings} />;
  if (!summaries.data) return <LoadingScreen title={t("accounts.count.title.cash")} query={summaries} />;
  return <CountForm summaries={summaries.data} date={date} onDateChange={setDate} onClosed={setClosings} />;
}

interface CountFormProps {
  summaries: ClosingSummary[];
  date: IsoDate;
  onDateChange: (date: IsoDate) => void;
  onClosed: (closings: Closing[]) => void;
}

function CountForm({ summaries, date, onDateChange, onClosed }: CountFormProps): ReactElement {
  const { t } = useVoice();
  const { today } = useBook();
  const save = useLedgerOperation(closeDay);
  // An account may be added or archived while the form waits, which must not shift what was typed.
  const [accountIds] = useState(() => summaries.map(({ account }) => account.id));
  const form = useAppForm(countsSchema, {
    counts: accountIds.map((accountId) => ({ accountId, counted: null, note: "" })),
  });
  const kind = closingKind(summaries);
  const title = t(`accounts.count.title.${kind}`);

  return (
    <FormScreen
      form={form}
      title={title}
      icon={COUNT_ICONS[kind]}
      saveLabel={title}
      onSave={({ counts }) => save.run({ counts, date })}
      onSaved={onClosed}
    >
      <DateInput label={t("common.date")} value={date} max={today} onChange={onDateChange} />
      {accountIds.map((id, at) => {
        const summary = summaries.find(({ account }) => account.id === id);
        return summary && <CountCard key={id} {...{ form, at, summary }} alone={accountIds.length === 1} />;
      })}
      {accountIds.length > 1 && <Text variant="meta">{t("accounts.count.leaveEmpty")}</Text>}
    </FormScreen>
  );
}
