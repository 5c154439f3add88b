import type { TFunction } from "i18next";
import type { Contact, Side } from "@/ledger/contacts/model";
import type { EntryKind } from "@/ledger/debts/entries";
import type { NumberedEntry } from "@/ledger/debts/open";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import type { PaymentKind } from "@/ledger/payments/model";
import type { IconName, PillProps } from "@/shared/components";
import type { Translator } from "@/shared/i18n/translator";

type Named = Pick<NumberedEntry, "kind" | "amount" | "number" | "withheld" | "jobId"> & {
  paymentKind?: PaymentKind | null;
};

/** An invoice or a return goes by its number, and anything else by what it is. */
export function entryTitle({ t, format }: Pick<Translator, "t" | "format">, entry: Named): string {
  const { kind, amount, paymentKind } = entry;
  const number = format.code(entry.number ?? "");
  if (kind === "invoice") return number;
  if (kind === "opening" && amount < 0) return t("collections.entries.openingCredit");
  if (entry.withheld) return t("collections.entries.withheld");
  if (kind !== "payment") return t(`collections.entries.${kind}`, { number });
  if (paymentKind === "givenBack") return t("collections.entries.givenBack");
  if (entry.jobId !== null) return t("collections.entries.deposit");
  return t(amount > 0 ? "collections.entries.refund" : "collections.entries.payment");
}

interface Between {
  shopName: string;
  contact: Pick<Contact, "name" | "currency">;
  side: Side;
}

/** A side's balance in a sentence that reads the same to both. */
export function whoOwesWhom(
  { t, format }: Pick<Translator, "t" | "format">,
  { shopName, contact, side }: Between,
  balance: Money,
): string {
  if (balance === 0) return t("statement.nothingOwed");
  const names = [contact.name, shopName];
  const [debtor, creditor] = balance > 0 === (side === "sale") ? names : names.reverse();
  return t("statement.owes", { debtor, creditor, amount: format.money(Math.abs(balance), contact.currency) });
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

export const heldPill = (
  { t, format }: Pick<Translator, "t" | "format">,
  held: Money,
  currency: Currency,
): PillProps | false =>
  held > 0 && { label: t("collections.heldAmount", { amount: format.money(held, currency) }) };
