import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { BUCKETS } from "@/ledger/debts/aging";
import { Button, LoadingScreen, ProgressBar, QueryView, Screen } from "@/shared/components";
import { useBook, useKeptWork, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useGoBack } from "@/shared/navigation";
import { Composer } from "./components/Composer";
import { RoundSummary } from "./components/RoundSummary";
import { prepareRoundStep } from "./prepare";

/** Who was skipped is all that a round has to keep, and only for that day. */
const SKIPS = {
  kind: "chaseSkips",
  schema: z.object({ date: z.string(), contactIds: z.array(z.number()) }),
  blank: { date: "", contactIds: [] },
};

export function ChaseScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const goBack = useGoBack("/collections");
  const params = useLocalSearchParams<{ bucket?: string }>();
  const bucket = BUCKETS.find((each) => each === params.bucket) ?? "overdue";
  const skips = useKeptWork<z.infer<typeof SKIPS.schema>>(SKIPS);
  const skipped = skips.content.date === today ? skips.content.contactIds : [];
  const step = useLedgerQuery(prepareRoundStep, { bucket, skipped }, { enabled: skips.ready });
  const title = t("reminders.round.title");

  if (!step.data) return <LoadingScreen title={title} query={step} />;
  if (step.data.reminder && !step.error) {
    const { reminder, counts } = step.data;
    const contactId = reminder.facts.contact.id;
    const done = counts.remindedToday + counts.skipped;
    const total = done + counts.waiting;
    const progress = t("reminders.round.progress", {
      place: format.count(done + 1),
      total: format.count(total),
    });
    return (
      <Composer
        key={contactId}
        title={title}
        subtitle={progress}
        toolbar={<ProgressBar label={progress} done={done} total={total} />}
        reminder={reminder}
        onSkip={() => skips.change(() => ({ date: today, contactIds: [...skipped, contactId] }))}
      />
    );
  }
  return (
    <Screen
      title={title}
      icon="message-text-outline"
      footer={<Button label={t("common.done")} onPress={goBack} />}
    >
      <QueryView query={step}>
        {({ reminder, counts }) => !reminder && <RoundSummary counts={counts} onRevisit={skips.discard} />}
      </QueryView>
    </Screen>
  );
}
