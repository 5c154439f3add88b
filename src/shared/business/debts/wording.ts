import type { TFunction } from "i18next";
import type { EntryKind } from "@/ledger/debts/entries";
import type { NumberedEntry } from "@/ledger/debts/open";
import type { PaymentKind } from "@/ledger/payments/model";
import type { IconName, PillProps } from "@/shared/components";
import type { Translator } from "@/shared/i18n/translator";

type Named = Pick<NumberedEntry, "kind" | "amount" | "number"> & { paymentKind?: PaymentKind | null };

/** An invoice or a return goes by its number, and anything else by what it is. */
export function entryTitle({ t, format }: Pick<Translator, "t" | "format">, entry: Named): string {
  const { kind, amount, paymentKind } = entry;
  const number = format.code(entry.number ?? "");
  if (kind === "invoice") return number;
  if (kind !== "payment") return t(`collections.entries.${kind}`, { number });
  if (paymentKind === "givenBack") return t("collections.entries.givenBack");
  return t(amount > 0 ? "collections.entries.refund" : "collections.entries.payment");
}

const ICONS: Record<EntryKind, IconName> = {
  invoice: "file-document-outline",
  return: "keyboard-return",
  payment: "cash",
  opening: "book-open-outline",
  writeOff: "eraser",
  cancelledPart: "file-cancel-outline",
  cancellation: "file-cancel-outline",
};

export const entryIcon = ({ kind }: Pick<Named, "kind">): IconName => ICONS[kind];

export function duePill(t: TFunction, daysLate: number): PillProps {
  if (daysLate > 0) return { label: t("collections.daysLate", { count: daysLate }), tone: "danger" };
  if (daysLate === 0) return { label: t("collections.dueToday"), tone: "warning" };
  return { label: t("collections.dueIn", { count: -daysLate }) };
}
