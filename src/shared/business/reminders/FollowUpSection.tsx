import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ContactProfile } from "@/ledger/contacts/profile";
import { reminderHistory, withdrawReminder } from "@/ledger/reminders/log";
import { Amount, confirm, QueryView, Row, Rows, Section } from "@/shared/components";
import { useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { CHANNEL_ICONS } from "./channelIcons";
import { PromiseRow } from "./PromiseRow";

const FIRST_SHOWN = 3;
const MORE_SHOWN = 10;

/** A customer's promise to pay and the reminders so far, for their own screen. */
export function FollowUpSection({ contact }: { contact: ContactProfile }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: contactId, currency, balances } = contact;
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const history = useLedgerQuery(reminderHistory, { contactId, limit });
  const withdraw = useLedgerOperation(withdrawReminder);
  const owes = balances.sale > 0;
  if (!owes && !history.data?.reminders.length) return null;

  async function offerToWithdraw(id: number): Promise<void> {
    const question = { title: t("reminders.withdraw"), message: t("reminders.withdrawHint") };
    if (await confirm({ ...question, confirmLabel: t("common.remove"), destructive: true }))
      withdraw.attempt(id);
  }

  const showMore = { label: t("reminders.showMore"), onPress: () => setLimit(limit + MORE_SHOWN) };
  return (
    <Section title={t("reminders.history")} action={history.data?.hasMore ? showMore : undefined}>
      <QueryView query={history}>
        {({ reminders, promisedFor }) => (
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
          </Rows>
        )}
      </QueryView>
    </Section>
  );
}
