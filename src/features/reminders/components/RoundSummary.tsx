import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QUIET_DAYS, type RoundStep } from "@/ledger/reminders/round";
import { Button, Card, Detail, EmptyState } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";

interface RoundSummaryProps {
  counts: RoundStep["counts"];
  onRevisit: () => void;
}

/** Accounts for everyone in the bucket, so that nobody seems to have been forgotten. */
export function RoundSummary({ counts, onRevisit }: RoundSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = [
    { label: t("reminders.remindedToday"), count: counts.remindedToday },
    { label: t("reminders.round.skipped"), count: counts.skipped },
    { label: t("reminders.round.resting"), count: counts.resting },
    { label: t("reminders.round.remindedLately", { count: QUIET_DAYS }), count: counts.remindedLately },
  ].filter(({ count }) => count > 0);
  const hasRun = counts.remindedToday + counts.skipped > 0;
  return (
    <>
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title={t(hasRun ? "reminders.round.finished" : "reminders.round.nobody")}
      />
      {lines.length > 0 && (
        <Card>
          {lines.map(({ label, count }) => (
            <Detail key={label} label={label} value={format.count(count)} />
          ))}
        </Card>
      )}
      {counts.skipped > 0 && (
        <Button variant="secondary" label={t("reminders.round.revisit")} onPress={onRevisit} />
      )}
    </>
  );
}
