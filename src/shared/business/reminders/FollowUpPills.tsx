import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { daysBetween } from "@/ledger/dates/calendar";
import { followUps, type FollowUp } from "@/ledger/reminders/followUps";
import { Pill } from "@/shared/components";
import { useBook, useLedgerQuery } from "@/shared/data";
import { usePromisePill } from "./usePromisePill";

/** "Reminded 3 days ago" and the promise to pay, for a line of pills that wraps. */
export function FollowUpPills({ remindedOn, promisedFor }: Omit<FollowUp, "contactId">): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const promise = usePromisePill(promisedFor);
  const count = remindedOn === null ? null : daysBetween(remindedOn, today);
  return (
    <>
      {promise && <Pill {...promise} />}
      {count !== null && (
        <Pill label={count > 0 ? t("reminders.remindedAgo", { count }) : t("reminders.remindedToday")} />
      )}
    </>
  );
}

/** The same for a row of a list. All the rows of a screen share one read. */
export function FollowUpNotes({ contactId }: { contactId: number }): ReactElement | null {
  const followUp = useLedgerQuery(followUps).data?.[contactId];
  return followUp ? <FollowUpPills {...followUp} /> : null;
}
