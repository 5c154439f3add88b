import type { Book } from "@/ledger/book";
import { businessDetails } from "@/ledger/business/queries";
import { refuse } from "@/ledger/refusal";
import type { Channel } from "@/ledger/reminders/model";
import { reminderFacts, type ReminderFacts } from "@/ledger/reminders/owed";
import { roundStep, type Round, type RoundStep } from "@/ledger/reminders/round";
import { ownTemplates } from "@/ledger/reminders/templates";
import { reminderSender } from "@/services/reminders";
import { translatorFor } from "@/shared/i18n/translator";
import type { MessageSource } from "./message";
import { phoneResolverFor, type PhoneResolver } from "./phoneNumber";

/** Read as one, so that the composer never shows a message in the wrong language or a button that then goes. */
export interface PreparedReminder extends MessageSource {
  channels: Channel[];
  resolvePhone: PhoneResolver;
}

async function prepare(book: Book, facts: ReminderFacts): Promise<PreparedReminder> {
  const business = (await businessDetails(book)) ?? refuse("notSetUp");
  const [translator, channels, resolvePhone] = await Promise.all([
    translatorFor(facts.contact.language ?? business.language, business.country),
    reminderSender.channels(),
    phoneResolverFor(business.country),
  ]);
  const templates = await ownTemplates(book, translator.language);
  return { facts, business, translator, templates, channels, resolvePhone };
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
