import type { Book } from "@/ledger/book";
import { businessDetails } from "@/ledger/business/queries";
import { refuse } from "@/ledger/refusal";
import { reminderFacts, type ReminderFacts } from "@/ledger/reminders/owed";
import { roundStep, type Round, type RoundStep } from "@/ledger/reminders/round";
import { ownTemplates } from "@/ledger/reminders/templates";
import { reminderSender } from "@/services/reminders";
import type { TextChannel } from "@/services/reminders/types";
import type { PaymentCode, PaymentRequest } from "@/shared/business/paymentCode/model";
import { paymentCodeFor } from "@/shared/business/paymentCode/payloads";
import { paymentText } from "@/shared/business/paymentCode/writing";
import { phoneResolverFor, type PhoneResolver } from "@/shared/business/reminders/phoneNumber";
import { translatorFor } from "@/shared/i18n/translator";
import type { MessageSource } from "./message";
import { sortWordings } from "./wording";

/** Read as one, so that the composer never shows a message in the wrong language or a button that then goes. */
export interface PreparedReminder extends MessageSource {
  channels: TextChannel[];
  resolvePhone: PhoneResolver;
  code: PaymentCode | null;
}

/** It names the invoice when only one is asked for. */
function requestOf({ amount, contact, debts, daysLate }: ReminderFacts): PaymentRequest {
  const [only, other] = debts.filter((debt) => daysLate <= 0 || debt.daysLate > 0);
  return { amount, currency: contact.currency, reference: other ? null : only?.number };
}

async function prepare(book: Book, facts: ReminderFacts): Promise<PreparedReminder> {
  const business = (await businessDetails(book)) ?? refuse("notSetUp");
  const [translator, channels, resolvePhone] = await Promise.all([
    translatorFor(facts.contact.language ?? business.language, business.country),
    reminderSender.channels(),
    phoneResolverFor(business.country),
  ]);
  const wordings = sortWordings({ business, translator }, await ownTemplates(book, translator.language));
  const request = requestOf(facts);
  const [code, payBy] = [paymentCodeFor(business, request), paymentText(translator, business, request)];
  return { facts, business, translator, ...wordings, code, payBy, channels, resolvePhone };
}

/** Null when the contact owes nothing. */
export async function prepareReminder(book: Book, contactId: number): Promise<PreparedReminder | null> {
  const facts = await reminderFacts(book, contactId);
  return facts && prepare(book, facts);
}

export async function prepareRoundStep(
  book: Book,
  round: Round,
): Promise<{ reminder: PreparedReminder | null; counts: RoundStep["counts"] }> {
  const { next, counts } = await roundStep(book, round);
  return { reminder: next && (await prepare(book, next)), counts };
}
