import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { releaseDeposit } from "@/ledger/debts/deposits";
import type { Deposit, DocumentView } from "@/ledger/documents/view";
import { Button, confirm, Row, Rows, Section, toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

/** The deposits of a quote's or an order's job. */
export function Deposits({ view }: { view: DocumentView }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const releasing = useLedgerOperation(releaseDeposit);
  const deposits = view.deposits.filter(({ amount }) => amount > 0);
  if (deposits.length === 0) return null;

  async function release({ paymentId, held }: Deposit): Promise<void> {
    const sure = await confirm({
      title: t("payments.release.title", { amount: format.money(held, view.currency) }),
      message: t("payments.release.message"),
      confirmLabel: t("documents.deposit.release"),
    });
    if (sure) releasing.attempt(paymentId, () => toast(t("documents.deposit.released")));
  }

  return (
    <Section title={t("documents.deposit.title")}>
      <Rows>
        {deposits.map((deposit) => (
          <Row
            key={deposit.paymentId}
            icon="hand-coin-outline"
            tone="success"
            title={format.money(deposit.amount, view.currency)}
            meta={`${format.date(deposit.date)} · ${deposit.accountName}`}
            pill={
              deposit.held > 0 &&
              deposit.held < deposit.amount && {
                label: t("documents.deposit.held", { amount: format.money(deposit.held, view.currency) }),
              }
            }
            onPress={() => router.navigate(`/payments/${deposit.paymentId}`)}
            action={
              deposit.held > 0 && (
                <Button
                  compact
                  variant="plain"
                  label={t("documents.deposit.release")}
                  onPress={() => void release(deposit)}
                />
              )
            }
          />
        ))}
      </Rows>
    </Section>
  );
}
