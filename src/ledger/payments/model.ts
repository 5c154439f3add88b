import type { Flag } from "@/database/sql";
import type { ContactType, Side } from "../contacts/model";
import type { IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";

export type MoneyDirection = "in" | "out";

/**
 * - invoice: paid on the spot, with its invoice
 * - plain: entered on its own, with or without a contact
 * - refund: paid with a return
 * - givenBack: paid with a cancellation
 * - transfer: one half of a move between accounts
 * - difference: found when the account was counted
 */
export type PaymentKind = "invoice" | "plain" | "refund" | "givenBack" | "transfer" | "difference";

export interface Payment {
  id: number;
  kind: PaymentKind;
  accountId: number;
  direction: MoneyDirection;
  amount: Money;
  currency: Currency;
  date: IsoDate;
  contactId: number | null;
  side: Side | null;
  documentId: number | null;
  transferId: number | null;
  category: string | null;
  /** What an expense includes. */
  vat: Money;
  note: string | null;
  voided: Flag;
}

/** For `payments m`. */
export const PAYMENT_COLUMNS = `m.id, m.kind, m.account_id AS accountId, m.direction, m.amount, m.currency, m.date,
  m.contact_id AS contactId, m.side, m.document_id AS documentId, m.transfer_id AS transferId, m.category, m.note,
  m.vat, m.voided`;

/** The way money goes when it pays a debt on this side. */
export const settlingDirection = (side: Side): MoneyDirection => (side === "sale" ? "in" : "out");
export const opposite = (direction: MoneyDirection): MoneyDirection => (direction === "in" ? "out" : "in");

/** What it does to its account's balance. */
export const effectOf = ({ direction, amount }: Pick<Payment, "direction" | "amount">): Money =>
  direction === "in" ? amount : -amount;

export function defaultSide(type: ContactType, direction: MoneyDirection): Side {
  if (type === "both") return direction === "in" ? "sale" : "purchase";
  return type === "customer" ? "sale" : "purchase";
}

/** A walk-in's payment or refund, and money given back, stand or fall with their document. */
export const canBeVoided = ({
  kind,
  contactId,
  documentId,
}: Pick<Payment, "kind" | "contactId" | "documentId">): boolean =>
  kind !== "givenBack" && (contactId !== null || documentId === null);
