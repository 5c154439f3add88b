import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ContactProfile } from "@/ledger/contacts/profile";
import { reminderHistory, withdrawReminder } from "@/ledger/reminders/log";
import { Amount, Button, confirm, EmptyState, QueryView, Row, Rows } from "@/shared/components";
import { useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { CHANNEL_ICONS } from "./channelIcons";
import { PromiseRow } from "./PromiseRow";

const FIRST_SHOWN = 10;
const MORE_SHOWN = 10;

/** A customer's promise to pay and the reminders so far, for their own screen. */
export function FollowUpSection({ contact }: { contact: ContactProfile }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: contactId, currency, standings } = contact;
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const history = useLedgerQuery(reminderHistory, { contactId, limit });
  const withdraw = useLedgerOperation(withdrawReminder);
  const owes = standings.sale.openCount > 0;

  async function offerToWithdraw(id: number): Promise<void> {
    const question = { title: t("reminders.withdraw"), message: t("reminders.withdrawHint") };
    if (await confirm({ ...question, confirmLabel: t("common.remove"), destructive: true }))
      withdraw.attempt(id);
  }

  return (
    <QueryView query={history}>
      {({ reminders, promisedFor, hasMore }) =>
        !owes && reminders.length === 0 ? (
          <EmptyState icon="check-circle-outline" tone="success" title={t("reminders.nothingOwed")} />
        ) : (
          <Rows>
            {owes && <PromiseRow contactId={contactId} promisedFor={promisedFor} />}
            {reminders.map(({ id, channel, date, tone, amount }) => (
              <Row
                key={id}
                icon={CHANNEL_ICONS[channel]}
                tone="neutral"
                title={t(`reminders.handed.${channel}`)}
                meta={t("reminders.historyMeta", {
                  date: format.date(date),
                  tone: t(`reminders.tones.${tone}`),
                })}
                value={<Amount value={amount} currency={currency} />}
                onPress={() => void offerToWithdraw(id)}
              />
            ))}
            {hasMore && (
              <Button
                compact
                variant="plain"
                label={t("common.showMore")}
                onPress={() => setLimit(limit + MORE_SHOWN)}
              />
            )}
          </Rows>
        )
      }
    </QueryView>
  );
}
