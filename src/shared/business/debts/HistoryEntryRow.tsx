import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { HistoryLine } from "@/ledger/debts/history";
import { Amount, Row } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { recordRoute } from "./routes";
import { entryIcon, entryTitle } from "./wording";

interface HistoryEntryRowProps {
  line: HistoryLine;
  /** For an opening balance or a write-off, which has no screen to open. */
  onActions?: (line: HistoryLine) => void;
}

/** An entry over the balance that it left. */
export function HistoryEntryRow({ line, onActions }: HistoryEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { amount, currency, date, balance, documentId } = line;
  const voided = line.voided === 1;
  const route = recordRoute(line);
  const showActions = onActions && !voided ? () => onActions(line) : undefined;
  const tone = voided ? "neutral" : amount < 0 ? "success" : "accent";
  return (
    <Row
      icon={entryIcon(line)}
      tone={tone}
      title={entryTitle({ t, format }, line)}
      meta={[format.date(date), line.paymentNote ?? line.note].filter(Boolean).join(" · ")}
      pill={voided && { label: t(documentId === null ? "payments.voided" : "collections.cancelled") }}
      value={
        <Amount
          value={amount}
          currency={currency}
          struck={voided}
          color={voided ? "muted" : amount < 0 ? "success" : "text"}
        />
      }
      valueMeta={voided ? undefined : format.money(balance, currency)}
      onPress={route ? () => router.navigate(route) : showActions}
    />
  );
}
