import { CATEGORY_KEYS } from "@/ledger/accounts/categories";
import type { Closing, ClosingSummary } from "@/ledger/accounts/count";
import type { AccountRow } from "@/ledger/accounts/lines";
import type { AccountKind } from "@/ledger/accounts/model";
import { PURPOSES } from "@/ledger/accounts/purpose";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import { categoryName } from "@/shared/format/categoryName";
import type { Translator } from "@/shared/i18n/translator";

export type Voice = Pick<Translator, "t" | "format">;

/** What a payment was, most telling part first. Never empty. */
export function describePayment({ t, format }: Voice, payment: AccountRow): [string, ...string[]] {
  const { purpose, direction, category, note, contactName, documentNumber, otherAccountName } = payment;
  const what =
    otherAccountName === null
      ? t(`accounts.purposes.${purpose}`)
      : t(`accounts.transferWith.${direction}`, { name: otherAccountName });
  const saysNothing = purpose === "otherIn" || purpose === "otherOut";
  const [title = what, ...rest] = [
    contactName,
    category && categoryName(t, category),
    !saysNothing && what,
    documentNumber && format.code(documentNumber),
    note,
  ].filter((part): part is string => !!part);
  return [title, ...rest];
}

/** The words on screen that the database holds only as keys, so that a search finds them. */
export const searchLabels = (t: Voice["t"]): Record<string, string> =>
  Object.fromEntries([
    ...PURPOSES.map((purpose) => [purpose, t(`accounts.purposes.${purpose}`)]),
    ...CATEGORY_KEYS.map((category) => [category, categoryName(t, category)]),
  ]);

export function verdictOf({ t, format }: Voice, difference: Money, currency: Currency): string {
  if (difference === 0) return t("accounts.count.agrees");
  const amount = format.money(Math.abs(difference), currency);
  return t(difference < 0 ? "accounts.count.short" : "accounts.count.over", { amount });
}

/** Each is named by its account where there are several. */
export const verdictsOf = (voice: Voice, closings: readonly Closing[]): string[] =>
  closings.map(({ account, difference }) => {
    const value = verdictOf(voice, difference, account.currency);
    return closings.length > 1 ? voice.t("form.labelled", { label: account.name, value }) : value;
  });

/** Only bank accounts make it a check of statements. */
export const closingKind = (summaries: readonly ClosingSummary[]): AccountKind =>
  summaries.some(({ account }) => account.kind === "cash") ? "cash" : "bank";
