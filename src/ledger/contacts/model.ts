import type { Flag } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import { checkNotNegative, type Money } from "../money/units";
import { refuse } from "../refusal";

export type ContactType = "customer" | "supplier" | "both";

/** A contact's receivable and payable, which are never netted. A document is on one of them too. */
export type Side = "sale" | "purchase";

export const SIDES: readonly Side[] = ["sale", "purchase"];

export interface Contact {
  id: number;
  type: ContactType;
  name: string;
  phone: string | null;
  email: string | null;
  currency: Currency;
  paymentTermDays: number;
  priceListId: number | null;
  /** Their lines have no VAT unless a rate is typed. */
  noVat: Flag;
  address: string | null;
  taxNumber: string | null;
  note: string | null;
  creditLimit: Money | null;
  /** Null follows the business's language. */
  language: string | null;
  archived: Flag;
  createdOn: IsoDate;
}

/** For `contacts c`. */
export const CONTACT_COLUMNS = `c.id, c.type, c.name, c.phone, c.currency, c.payment_term_days AS paymentTermDays,
  c.address, c.tax_number AS taxNumber, c.note, c.credit_limit AS creditLimit, c.language, c.archived,
  c.created_on AS createdOn, c.email, c.price_list_id AS priceListId, c.no_vat AS noVat`;

export const hasSide = (type: ContactType, side: Side): boolean =>
  type !== (side === "sale" ? "supplier" : "customer");

export function onSide<Found extends { type: ContactType }>(contact: Found | null, side: Side): Found {
  if (contact && hasSide(contact.type, side)) return contact;
  return refuse(side === "sale" ? "customerRequired" : "supplierRequired", { field: "contactId" });
}

/** For `contacts c`. */
export const balanceOn = (side: Side): string =>
  `coalesce((SELECT balance FROM contact_balances WHERE contact_id = c.id AND side = '${side}'), 0)`;

export const typeOf = (side: Side): Exclude<ContactType, "both"> =>
  side === "sale" ? "customer" : "supplier";

export const sidesOf = (type: ContactType): Side[] => SIDES.filter((side) => hasSide(type, side));

export const LONGEST_TERM_DAYS = 3650;

export const checkTermDays = (days: number): number =>
  checkNotNegative(days, "paymentTermDays") > LONGEST_TERM_DAYS
    ? refuse("tooLarge", { field: "paymentTermDays" })
    : days;

/** The side that was asked for if the contact has it, and else their only one. */
export const sideShown = (type: ContactType, wanted: Side): Side =>
  hasSide(type, wanted) ? wanted : wanted === "sale" ? "purchase" : "sale";
