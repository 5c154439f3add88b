import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { HistoryLine } from "@/ledger/debts/history";
import { Amount, Row } from "@/shared/components";
import { useBook } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { recordRoute } from "./routes";
import { entryIcon, entryTitle } from "./wording";

interface HistoryEntryRowProps {
  line: HistoryLine;
  /** For an opening balance or a write-off, which has no screen to open. */
  onActions?: (line: HistoryLine) => void;
}

const LONGEST_GOODS = 28;

const dotted = (...parts: (string | null)[]): string => parts.filter(Boolean).join(" · ");

/** The first line, those after it that fit, and a count of the rest. */
function goodsOf(t: TFunction, { goods, lineCount }: HistoryLine): string {
  const names = (goods ?? "").split("\n");
  while (names.length > 1 && names.join(", ").length > LONGEST_GOODS) names.pop();
  const count = (lineCount ?? 0) - names.length;
  return count > 0 ? t("collections.andMore", { goods: names.join(", "), count }) : names.join(", ");
}

/** An entry over the balance that it left: what was taken, or how it was paid. */
export function HistoryEntryRow({ line, onActions }: HistoryEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { amount, currency, date, balance, documentId } = line;
  const name = entryTitle({ t, format }, line);
  const goods = line.kind === "invoice" ? goodsOf(t, line) : null;
  const isThisYear = date.slice(0, 4) === useBook().today.slice(0, 4);
  const voided = line.voided === 1;
  const route = recordRoute(line);
  const showActions = onActions && !voided ? () => onActions(line) : undefined;
  const tone = voided ? "neutral" : amount < 0 ? "success" : "accent";
  return (
    <Row
      icon={entryIcon(line)}
      tone={tone}
      title={dotted(goods ?? name, line.accountName)}
      meta={dotted(
        isThisYear ? format.shortDate(date) : format.date(date),
        goods && name,
        line.paymentNote ?? line.note,
      )}
      pill={voided && { label: t(documentId === null ? "payments.voided" : "documents.statuses.cancelled") }}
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
