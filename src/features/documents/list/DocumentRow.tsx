import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ListedDocument } from "@/ledger/documents/listed";
import { kindName } from "@/shared/business/papers";
import { Amount, Row, Text } from "@/shared/components";
import { useBook } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { statusPills, TYPE_ICONS } from "../labels";

/** Two lines, so that many fit: under the total stands the one thing that matters most about it. */
export function DocumentRow({ document }: { document: ListedDocument }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { id, type, side, state, number, issueDate, open, total, currency } = document;
  const status = statusPills(t, document, today).at(-1);
  const due =
    document.settled === "partial" && t("documents.list.open", { amount: format.money(open, currency) });
  const date = issueDate.startsWith(today.slice(0, 4)) ? format.shortDate(issueDate) : format.date(issueDate);
  const isSalesInvoice = type === "invoice" && side === "sale" && number !== null;
  return (
    <Row
      icon={TYPE_ICONS[type]}
      tone={side === "sale" ? "accent" : "neutral"}
      title={document.contactName ?? t("documents.walkIn")}
      titleLines={document.contactName ? 1 : 2}
      meta={[!isSalesInvoice && kindName(t, document), number && format.code(number), date]
        .filter(Boolean)
        .join(" · ")}
      value={
        <>
          <Amount value={total} currency={currency} struck={state === "cancelled"} />
          {status && (
            <Text variant="caption" color={status.tone === "neutral" ? "secondary" : status.tone}>
              {(status.tone !== "danger" && due) || status.label}
            </Text>
          )}
          {status?.tone === "danger" && !!due && <Text variant="caption">{due}</Text>}
        </>
      }
      onPress={() => router.navigate(`/documents/${id}`)}
    />
  );
}
