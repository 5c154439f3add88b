import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { releaseDeposit } from "@/ledger/debts/deposits";
import type { PaymentDetails, Settled } from "@/ledger/payments/details";
import { settlingDirection } from "@/ledger/payments/model";
import { Amount, Button, confirm, Row, Rows, Section } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { Avatar, entryIcon, entryTitle, recordRoute } from "@/shared/business/debts";
import { useFormat } from "@/shared/format/useFormat";

const AT_A_TIME = 20;

/** The payment's contact, its document, and what it settled. */
export function PaymentLinks({ details: { payment, party } }: { details: PaymentDetails }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [count, setCount] = useState(AT_A_TIME);
  const { documentId, documentNumber, currency, direction } = payment;
  const settled = party?.settled ?? [];
  const credit = party && direction === settlingDirection(party.side) ? party.unallocated : 0;
  const isHeld = credit > 0 && !!party?.job?.isOpen;
  const showsDocument = documentNumber !== null && !settled.some((entry) => entry.documentId === documentId);
  return (
    <>
      {(party || showsDocument) && (
        <Rows>
          {party && (
            <Row
              leading={<Avatar name={party.contact.name} />}
              title={party.contact.name}
              meta={t("form.labelled", {
                label: t("common.balance"),
                value: format.money(party.balance, currency),
              })}
              onPress={() => router.navigate(`/contacts/${party.contact.id}?side=${party.side}`)}
            />
          )}
          {party?.job && (
            <Row
              icon="file-document-outline"
              title={t("payments.depositFor", { number: format.code(party.job.number) })}
              onPress={() => router.navigate(`/documents/${party.job?.id}`)}
            />
          )}
          {showsDocument && (
            <Row
              icon="file-document-outline"
              title={format.code(documentNumber)}
              meta={party ? null : t("documents.walkIn")}
              onPress={() => router.navigate(`/documents/${documentId}`)}
            />
          )}
        </Rows>
      )}
      {(settled.length > 0 || credit > 0) && (
        <Section title={t("payments.settles")}>
          <Rows>
            {settled.slice(0, count).map((entry) => (
              <SettledRow key={entry.id} entry={entry} />
            ))}
            {credit > 0 && (
              <Row
                icon="wallet-outline"
                title={t(isHeld ? "collections.held" : "payments.creditAfter")}
                value={<Amount value={credit} currency={currency} />}
              />
            )}
          </Rows>
          {isHeld && <ReleaseButton paymentId={payment.id} amount={format.money(credit, currency)} />}
          {count < settled.length && (
            <Button
              compact
              variant="plain"
              label={t("common.showMore")}
              onPress={() => setCount(count + AT_A_TIME)}
            />
          )}
        </Section>
      )}
    </>
  );
}

function ReleaseButton({ paymentId, amount }: { paymentId: number; amount: string }): ReactElement {
  const { t } = useTranslation();
  const release = useLedgerOperation(releaseDeposit);
  const label = t("payments.release.action");

  async function ask(): Promise<void> {
    const question = {
      title: t("payments.release.title", { amount }),
      message: t("payments.release.message"),
    };
    if (await confirm({ ...question, confirmLabel: label })) release.attempt(paymentId);
  }

  return <Button compact variant="secondary" label={label} busy={release.busy} onPress={() => void ask()} />;
}

function SettledRow({ entry }: { entry: Settled }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { open, currency } = entry;
  const route = recordRoute(entry);
  return (
    <Row
      icon={entryIcon(entry)}
      title={entryTitle({ t, format }, entry)}
      meta={format.date(entry.date)}
      pill={
        open > 0 && {
          label: t("payments.leftOwing", { amount: format.money(open, currency) }),
          tone: "warning",
        }
      }
      value={<Amount value={entry.allocated} currency={currency} />}
      onPress={route ? () => router.navigate(route) : undefined}
    />
  );
}
