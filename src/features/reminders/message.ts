import type { Business } from "@/ledger/business/model";
import type { OpenDebt } from "@/ledger/debts/open";
import type { Money } from "@/ledger/money/units";
import type { ReminderTone } from "@/ledger/reminders/model";
import type { ReminderFacts } from "@/ledger/reminders/owed";
import { fillTemplate, markOf, PLACEHOLDERS, type TemplateValues } from "@/ledger/reminders/templates";
import type { Translator } from "@/shared/i18n/translator";
import { stemsFrom } from "./words";

export type Wordings = Partial<Record<ReminderTone, string>>;

/** All that a message is written from, in the customer's language. */
export interface MessageSource {
  facts: ReminderFacts;
  business: Pick<Business, "name" | "phone" | "address" | "taxNumber" | "paymentDetails">;
  translator: Translator;
  templates: Wordings;
  /** The owner's wordings that are not sent until they have been looked over. */
  setAside: Wordings;
  /** The owner's payment code for this amount, in a form that a message can carry. */
  payBy: string | null;
}

const EXTRAS = ["invoices", "paymentDetails", "payLink"] as const;
export type Extra = (typeof EXTRAS)[number];
export type Extras = Partial<Record<Extra, boolean>>;

/** The rest are summed in one line, which keeps the message readable and the link short. */
const MOST_INVOICES_LISTED = 15;
const PARAGRAPH = "\n\n";
const MARKS = Object.fromEntries(PLACEHOLDERS.map((each) => [each, markOf(each)])) as TemplateValues;

/** One no-break space would put a whole SMS in Unicode, at more than twice the parts. */
const plainSpaces = (text: string): string => text.replace(/[\u00a0\u202f]/g, " ");

const moneyOf = ({ translator, facts }: MessageSource, amount: Money): string =>
  plainSpaces(translator.format.money(amount, facts.contact.currency));

export function valuesOf(source: MessageSource): TemplateValues {
  const { facts, business, translator } = source;
  return {
    name: facts.contact.name,
    amount: moneyOf(source, facts.amount),
    date: plainSpaces(translator.format.date(facts.oldestDueDate)),
    balance: moneyOf(source, facts.balance),
    business: business.name,
  };
}

export const standardTemplate = ({ t }: Translator, tone: ReminderTone): string =>
  t(`reminders.text.${tone}`, MARKS);

export const templateOf = ({ templates, translator }: MessageSource, tone: ReminderTone): string =>
  templates[tone] ?? standardTemplate(translator, tone);

function balanceNote(source: MessageSource): string {
  const { facts, translator } = source;
  return facts.balance > facts.amount ? translator.t("reminders.text.balance", { ...valuesOf(source) }) : "";
}

function depositNote(source: MessageSource): string {
  const { held } = source.facts;
  return held > 0 ? source.translator.t("reminders.text.deposit", { amount: moneyOf(source, held) }) : "";
}

/** What stands beside the amount that is asked for. */
export const notesOn = (source: MessageSource): string[] =>
  [balanceNote(source), depositNote(source)].filter(Boolean);

function invoiceLine(source: MessageSource, { number, kind, open, dueDate }: OpenDebt): string {
  const { t, format } = source.translator;
  const unnumbered = t(kind === "opening" ? "collections.entries.opening" : "reminders.text.otherDebt");
  return t("reminders.text.invoice", {
    title: number === null ? unnumbered : format.code(number),
    amount: moneyOf(source, open),
    date: plainSpaces(format.date(dueDate)),
  });
}

function invoiceList(source: MessageSource): string {
  const { t } = source.translator;
  const { debts } = source.facts;
  const lines = debts.slice(0, MOST_INVOICES_LISTED).map((debt) => invoiceLine(source, debt));
  const rest = debts.slice(MOST_INVOICES_LISTED);
  if (rest.length > 0) {
    const sum = rest.reduce((total, { open }) => total + open, 0);
    lines.push(t("reminders.text.moreInvoices", { count: rest.length, amount: moneyOf(source, sum) }));
  }
  return [t("reminders.text.invoices"), ...lines].join("\n");
}

const howToPay = ({ business, translator }: MessageSource): string =>
  business.paymentDetails ? `${translator.t("reminders.text.howToPay")}\n${business.paymentDetails}` : "";

const WRITERS: Record<Extra, (source: MessageSource) => string> = {
  invoices: invoiceList,
  paymentDetails: howToPay,
  payLink: ({ payBy }) => payBy ?? "",
};

const joined = (...paragraphs: (string | false)[]): string => paragraphs.filter(Boolean).join(PARAGRAPH);

/** The first paragraph is the message itself, and always stays. */
export const withoutParagraphs = (text: string, goes: (paragraph: string) => boolean): string =>
  text
    .split(PARAGRAPH)
    .filter((paragraph, at) => at === 0 || !goes(paragraph))
    .join(PARAGRAPH);

const without = (text: string, added: readonly string[]): string =>
  withoutParagraphs(text, (paragraph) => added.some((each) => stemsFrom(paragraph, each)));

/** An edited message without the paragraphs that the app added, also where those were edited. */
export const bodyOf = (source: MessageSource, text: string): string =>
  without(text, [...notesOn(source), ...EXTRAS.map((extra) => WRITERS[extra](source))]);

/** Adds or takes away one optional paragraph, and leaves whatever else the owner has typed. */
export function withExtra(source: MessageSource, text: string, extra: Extra, isOn: boolean): string {
  const paragraph = WRITERS[extra](source);
  return joined(without(text, [paragraph]), isOn && paragraph);
}

export function writeMessage(source: MessageSource, template: string, extras: Extras = {}): string {
  return joined(
    fillTemplate(template, valuesOf(source)),
    !template.includes(markOf("balance")) && balanceNote(source),
    depositNote(source),
    ...EXTRAS.map((extra) => !!extras[extra] && WRITERS[extra](source)),
  );
}
