import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DocumentView, Settling } from "@/ledger/documents/view";
import { kindName } from "@/shared/business/papers";
import { Amount, Row, Rows, Section } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { TYPE_ICONS } from "../labels";

/** The payments, credits and returns against a document, each opening its record. */
export function Settlings({ view }: { view: DocumentView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { returns, currency } = view;
  const settlings = view.settlings.filter(({ documentId }) => !returns.some(({ id }) => id === documentId));
  return (
    <>
      {settlings.length > 0 && (
        <Section title={t("documents.view.settlings")}>
          <Rows>
            {settlings.map((settling, at) => (
              <SettlingRow key={at} settling={settling} view={view} />
            ))}
          </Rows>
        </Section>
      )}
      {returns.length > 0 && (
        <Section title={t("documents.view.returns")}>
          <Rows>
            {returns.map(({ id, number, issueDate, total, state }) => (
              <Row
                key={id}
                icon={TYPE_ICONS.return}
                title={format.code(number ?? "")}
                meta={format.date(issueDate)}
                pill={state === "cancelled" && { label: t("documents.statuses.cancelled") }}
                value={<Amount value={total} currency={currency} struck={state === "cancelled"} />}
                onPress={() => router.setParams({ id: String(id) })}
              />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}

function SettlingRow({ settling, view }: { settling: Settling; view: DocumentView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, number, paymentId, documentId } = settling;

  function title(): string {
    if (kind === "invoice" || kind === "return") return kindName(t, { type: kind, side: view.side });
    if (kind === "writeOff") return t("documents.statuses.writeOff");
    if (kind === "opening") return t("documents.view.opening");
    if (settling.paymentKind === "givenBack") return t("documents.view.givenBack");
    return t(settling.moneyDirection === "in" ? "documents.view.moneyIn" : "documents.view.moneyOut");
  }

  function open(): void {
    if (documentId) router.setParams({ id: String(documentId) });
    else router.navigate(paymentId ? `/payments/${paymentId}` : `/contacts/${view.contactId}`);
  }

  return (
    <Row
      icon={paymentId ? "cash" : "swap-horizontal"}
      tone={settling.moneyDirection === "in" ? "success" : "neutral"}
      title={title()}
      meta={[format.date(settling.date), settling.accountName, number && format.code(number)]
        .filter(Boolean)
        .join(" · ")}
      value={<Amount value={settling.amount} currency={view.currency} />}
      onPress={open}
    />
  );
}
