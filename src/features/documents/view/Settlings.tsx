import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DocumentView, Settling } from "@/ledger/documents/view";
import { kindName } from "@/shared/business/papers";
import { Amount, Row, Rows, Section } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { showDocument } from "../routes";

/** The payments and credits against a document, apart from its own returns. Each opens its record. */
export function Settlings({ view }: { view: DocumentView }): ReactElement | null {
  const { t } = useTranslation();
  const settlings = view.settlings.filter(
    ({ documentId }) => !view.returns.some(({ id }) => id === documentId),
  );
  if (settlings.length === 0) return null;
  return (
    <Section title={t("documents.view.settlings")}>
      <Rows>
        {settlings.map((settling, at) => (
          <SettlingRow key={at} settling={settling} view={view} />
        ))}
      </Rows>
    </Section>
  );
}

function SettlingRow({ settling, view }: { settling: Settling; view: DocumentView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, number, paymentId, documentId } = settling;

  function title(): string {
    if (kind === "invoice" || kind === "return") return kindName(t, { type: kind, side: view.side });
    if (kind === "writeOff")
      return t(settling.withheld ? "collections.entries.withheld" : "documents.statuses.writeOff");
    if (settling.isDeposit) return t("documents.paper.deposit");
    if (kind === "opening") return t("collections.entries.openingCredit");
    if (settling.paymentKind === "givenBack") return t("collections.entries.givenBack");
    return t(settling.moneyDirection === "in" ? "accounts.money.in" : "accounts.money.out");
  }

  function open(): void {
    if (documentId) showDocument(documentId);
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
