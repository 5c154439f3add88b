import { z } from "zod";
import { hasSide, LONGEST_TERM_DAYS, sidesOf, type ContactType, type Side } from "@/ledger/contacts/model";
import type { ContactFields, NewContact } from "@/ledger/contacts/operations";
import { addDays } from "@/ledger/dates/calendar";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { rules } from "@/shared/form";
import { i18n } from "@/shared/i18n/translator";

export const CONTACT_TYPES = ["customer", "supplier", "both"] as const satisfies ContactType[];

const openingSchema = z.object({
  sale: rules.money("signed").nullable(),
  purchase: rules.money("signed").nullable(),
  date: rules.date(),
  dueDate: rules.date().nullable(),
});

export type OpeningValues = z.input<typeof openingSchema>;

/** For a form that is there only to add this side's balance. */
export function requiredOpening(side: Side): z.ZodType<z.output<typeof openingSchema>, OpeningValues> {
  const amount = rules.money("notZero");
  return side === "sale"
    ? openingSchema.extend({ sale: amount })
    : openingSchema.extend({ purchase: amount });
}

export const contactSchema = z.object({
  type: z.enum(CONTACT_TYPES),
  name: rules.text(),
  phone: rules.optionalText(),
  email: rules.optionalText().refine((email) => email === null || /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email), {
    error: () => i18n.t("contacts.emailInvalid"),
  }),
  currency: rules.choice<string>(),
  paymentTermDays: rules.integer(0, LONGEST_TERM_DAYS).nullable(),
  creditLimit: rules.money().nullable(),
  priceListId: rules.choice().nullable(),
  noVat: z.boolean(),
  language: rules.choice<string>().nullable(),
  address: rules.optionalText(LONGEST_NOTE),
  taxNumber: rules.optionalText(),
  note: rules.optionalText(LONGEST_NOTE),
  // Only a new contact's form shows these.
  ...openingSchema.shape,
});

export type ContactValues = z.input<typeof contactSchema>;
export type ValidContact = z.output<typeof contactSchema>;

export function valuesOf(
  contact: ContactFields & Required<Pick<ContactFields, "type" | "currency">>,
  date: string | null,
): ContactValues {
  return {
    type: contact.type,
    name: contact.name,
    phone: contact.phone ?? "",
    email: contact.email ?? "",
    currency: contact.currency,
    paymentTermDays: contact.paymentTermDays ?? 0,
    creditLimit: contact.creditLimit ?? null,
    priceListId: contact.priceListId ?? null,
    noVat: !!contact.noVat,
    language: contact.language ?? null,
    address: contact.address ?? "",
    taxNumber: contact.taxNumber ?? "",
    note: contact.note ?? "",
    sale: null,
    purchase: null,
    date,
    dueDate: null,
  };
}

/** An amount typed for a side that the chosen type lacks is hidden, so it is not saved. */
export function contactOf({ sale, purchase, date, dueDate, ...fields }: ValidContact): NewContact {
  const paymentTermDays = fields.paymentTermDays ?? 0;
  return {
    ...fields,
    paymentTermDays,
    priceListId: hasSide(fields.type, "sale") ? fields.priceListId : null,
    openingBalances: sidesOf(fields.type).flatMap((side) => {
      const amount = { sale, purchase }[side];
      return amount ? [{ side, amount, date, dueDate: dueDate ?? addDays(date, paymentTermDays) }] : [];
    }),
  };
}
