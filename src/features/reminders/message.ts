import type { Business } from "@/ledger/business/model";
import type { OpenDebt } from "@/ledger/debts/open";
import type { Money } from "@/ledger/money/units";
import type { ReminderTone } from "@/ledger/reminders/model";
import type { ReminderFacts } from "@/ledger/reminders/owed";
import {
  fillTemplate,
  markOf,
  PLACEHOLDERS,
  templateFrom,
  type OwnTemplates,
  type TemplateValues,
} from "@/ledger/reminders/templates";
import type { Translator } from "@/shared/i18n/translator";

/** All that a message is written from, in the customer's language. */
export interface MessageSource {
  facts: ReminderFacts;
  business: Pick<Business, "name" | "paymentDetails">;
  translator: Translator;
  templates: OwnTemplates;
}

export interface Extras {
  invoices: boolean;
  paymentDetails: boolean;
}

export const NO_EXTRAS: Extras = { invoices: false, paymentDetails: false };

/** The rest are summed in one line, which keeps the message readable and the link short. */
const MOST_INVOICES_LISTED = 15;
const PARAGRAPH = "\n\n";
const MARKS = Object.fromEntries(PLACEHOLDERS.map((each) => [each, markOf(each)])) as TemplateValues;

/** One no-break space would put a whole SMS in Unicode, at more than twice the parts. */
const plainSpaces = (text: string): string => text.replace(/[\u00a0\u202f]/g, " ");

const moneyOf = ({ translator, facts }: MessageSource, amount: Money): string =>
  plainSpaces(translator.format.money(amount, facts.contact.currency));

function valuesOf(source: MessageSource): TemplateValues {
  const { facts, business, translator } = source;
  return {
    name: facts.contact.name,
    amount: moneyOf(source, facts.amount),
    date: plainSpaces(translator.format.date(facts.oldestDueDate)),
    balance: moneyOf(source, facts.balance),
    business: business.name,
  };
}

export const templateOf = ({ templates, translator }: MessageSource, tone: ReminderTone): string =>
  templates[tone] ?? translator.t(`reminders.text.${tone}`, MARKS);

function balanceNote(source: MessageSource): string {
  const { facts, translator } = source;
  return facts.balance > facts.amount ? translator.t("reminders.text.balance", { ...valuesOf(source) }) : "";
}

function invoiceLine(source: MessageSource, { number, kind, open, dueDate }: OpenDebt): string {
  const { t, format } = source.translator;
  const unnumbered = t(kind === "opening" ? "reminders.text.opening" : "reminders.text.otherDebt");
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

const joined = (...paragraphs: (string | false)[]): string => paragraphs.filter(Boolean).join(PARAGRAPH);

const without = (text: string, ...paragraphs: string[]): string =>
  paragraphs.filter(Boolean).reduce((rest, paragraph) => rest.replace(PARAGRAPH + paragraph, ""), text);

/** Adds or takes away the two optional paragraphs, and leaves whatever the owner has typed. */
export function withExtras(source: MessageSource, text: string, extras: Extras): string {
  const [invoices, details] = [invoiceList(source), howToPay(source)];
  return joined(
    without(text, invoices, details),
    extras.invoices && invoices,
    extras.paymentDetails && details,
  );
}

export function writeMessage(source: MessageSource, template: string, extras: Extras): string {
  const statesBalance = template.includes(markOf("balance"));
  const body = joined(fillTemplate(template, valuesOf(source)), !statesBalance && balanceNote(source));
  return withExtras(source, body, extras);
}

/** An edited message as a template: without the paragraphs that are added to it, and with placeholders. */
export const wordingOf = (source: MessageSource, text: string): string =>
  templateFrom(without(withExtras(source, text, NO_EXTRAS), balanceNote(source)), valuesOf(source));
