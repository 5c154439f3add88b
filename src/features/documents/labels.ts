import type { TFunction } from "i18next";
import { daysBetween, type IsoDate } from "@/ledger/dates/calendar";
import { isOverdue, type ListedDocument } from "@/ledger/documents/listed";
import type { DocumentType, Kind } from "@/ledger/documents/model";
import type { IconName, PillProps } from "@/shared/components";
import type { Tone } from "@/shared/theme";

export const TYPE_ICONS: Record<DocumentType, IconName> = {
  quote: "file-document-edit-outline",
  order: "clipboard-list-outline",
  invoice: "receipt-text-outline",
  delivery: "truck-delivery-outline",
  return: "keyboard-return",
};

export const kindName = (t: TFunction, { side, type }: Kind): string => t(`documents.kinds.${side}.${type}`);

export const contactLabel = (t: TFunction, { side }: Pick<Kind, "side">): string =>
  t(side === "sale" ? "common.customer" : "common.supplier");

/** Null for the types that have no second date. */
export const dueDateLabel = (t: TFunction, type: DocumentType): string | null =>
  type === "delivery" || type === "return" ? null : t(`documents.dueDates.${type}`);

const TONES = {
  draft: "neutral",
  cancelled: "neutral",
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
} satisfies Record<string, Tone>;
type Shown = keyof typeof TONES;

function paymentShown(invoice: ListedDocument): Shown {
  const state = invoice.paymentState ?? "posted";
  if (state === "paid") return invoice.closedBy ?? state;
  return state === "posted" ? "unpaid" : state;
}

/** A converted invoice is still owed, so it has two. */
function shownStatuses(document: ListedDocument): Shown[] {
  const { status } = document;
  if (document.type === "invoice" && document.state === "issued")
    return document.converted ? [status, paymentShown(document)] : [paymentShown(document)];
  if (status === "partial") return ["partlyTaken"];
  return document.type === "delivery" && status === "posted" && document.movesStock
    ? ["uninvoiced"]
    : [status];
}

export function statusPills(t: TFunction, document: ListedDocument, today: IsoDate): PillProps[] {
  const pills = shownStatuses(document).map((status): PillProps => ({
    label: t(`documents.statuses.${status}`),
    tone: TONES[status],
  }));
  if (!document.dueDate || !isOverdue(document, today)) return pills;
  const count = daysBetween(document.dueDate, today);
  return [...pills, { label: t("documents.daysLate", { count }), tone: "danger" }];
}
