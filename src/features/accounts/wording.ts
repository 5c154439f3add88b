import { CATEGORY_KEYS } from "@/ledger/accounts/categories";
import type { AccountRow } from "@/ledger/accounts/lines";
import { PURPOSES } from "@/ledger/accounts/purpose";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import { categoryName } from "@/shared/format/categoryName";
import type { Translator } from "@/shared/i18n/translator";

export type Voice = Pick<Translator, "t" | "format">;

/** What an entry was, most telling part first. Never empty. */
export function describeEntry({ t, format }: Voice, entry: AccountRow): [string, ...string[]] {
  const { purpose, direction, category, note, contactName, documentNumber, otherAccountName } = entry;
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
