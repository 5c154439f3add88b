import type { TFunction } from "i18next";
import { daysBetween, type IsoDate } from "@/ledger/dates/calendar";
import { isOverdue, type ListedDocument, type Settled, type Standing } from "@/ledger/documents/listed";
import type { DocumentType, Kind } from "@/ledger/documents/model";
import type { Repeat } from "@/ledger/documents/repeats";
import type { Voice } from "@/shared/business/papers";
import type { IconName, PillProps } from "@/shared/components";
import type { Tone } from "@/shared/theme";

export const TYPE_ICONS: Record<DocumentType, IconName> = {
  quote: "file-document-edit-outline",
  order: "clipboard-list-outline",
  invoice: "receipt-text-outline",
  delivery: "truck-delivery-outline",
  return: "keyboard-return",
};

export const referenceLabel = (t: TFunction, { side }: Pick<Kind, "side">): string =>
  t(side === "sale" ? "documents.reference" : "documents.theirNumber");

/** "Every month · next on Mar 1, 2026". */
export function repeatText({ every, nextDate, lastDate }: Repeat, { t, format }: Voice): string {
  const hasEnded = lastDate !== null && lastDate < nextDate;
  const next = hasEnded
    ? t("documents.repeat.ended")
    : t("documents.repeat.next", { date: format.date(nextDate) });
  return `${t(`documents.repeat.every.${every}`)} · ${next}`;
}

const TONES = {
  draft: "neutral",
  cancelled: "neutral",
  corrected: "neutral",
  unsent: "warning",
  converted: "neutral",
  posted: "neutral",
  sent: "accent",
  accepted: "success",
  uninvoiced: "warning",
  unpaid: "warning",
  partial: "warning",
  partlyTaken: "warning",
  paid: "success",
  writeOff: "neutral",
  return: "neutral",
  paymentAndReturn: "success",
} satisfies Record<Standing | Settled, Tone>;

export function statusPills(t: TFunction, document: ListedDocument, today: IsoDate): PillProps[] {
  const pills = [document.standing, document.settled].flatMap((status): PillProps[] =>
    status ? [{ label: t(`documents.statuses.${status}`), tone: TONES[status] }] : [],
  );
  if (!document.dueDate || !isOverdue(document, today)) return pills;
  const count = daysBetween(document.dueDate, today);
  return [...pills, { label: t("collections.daysLate", { count }), tone: "danger" }];
}
