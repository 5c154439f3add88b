import type { Side } from "@/ledger/contacts/model";
import type { ContactProfile } from "@/ledger/contacts/profile";
import type { IsoDate } from "@/ledger/dates/calendar";
import type { Money } from "@/ledger/money/units";
import { labelled, paragraphs } from "@/shared/business/debts/plainText";
import { whoOwesWhom } from "@/shared/business/debts/wording";
import type { Translator } from "@/shared/i18n/translator";

/** Goods on credit, or money for them. */
export type Deed = "credit" | "payment";

/** A customer is given goods and a supplier money. */
export const deedOf = (side: Side, word: "gave" | "got"): Deed =>
  (side === "sale") === (word === "gave") ? "credit" : "payment";

/** What Gave or Got has just saved. */
export interface Noted {
  deed: Deed;
  side: Side;
  /** The invoice's or the payment's. */
  id: number;
  amount: Money;
  date: IsoDate;
  /** What was taken. A payment's note is the owner's own, and is not sent. */
  goods: string | null;
}

/** The entry and the balance that it left, for the contact. */
export function notedText(
  translator: Translator,
  shopName: string,
  contact: ContactProfile,
  noted: Noted,
): string {
  const { t, format } = translator;
  const { deed, side, date, goods } = noted;
  const { balance, held } = contact.standings[side];
  const money = (amount: Money): string => format.money(amount, contact.currency);
  return paragraphs(
    [
      `${shopName} · ${format.date(date)}`,
      labelled(t, t(`contacts.passbook.sent.${side}.${deed}`), money(noted.amount)),
      goods,
    ],
    [
      whoOwesWhom(translator, { shopName, contact, side }, balance + held),
      held > 0 && labelled(t, t("collections.held"), money(held)),
    ],
  );
}
