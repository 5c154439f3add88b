import type { Flag } from "@/database/sql";
import type { Side } from "../contacts/model";
import type { IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import type { LineAmounts, LineTerms, Totals } from "./totals";

export const DOCUMENT_TYPES = ["quote", "order", "invoice", "delivery", "return"] as const;
export const DIRECTIONS = ["sale", "purchase"] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];
export type DocumentState = "draft" | "issued" | "cancelled";
export type PaymentState = "posted" | "partial" | "paid";
export type DocumentStatus = "draft" | "cancelled" | "converted" | "sent" | "accepted" | PaymentState;

export const NUMBER_PREFIXES: Record<Side, Record<DocumentType, string>> = {
  sale: { quote: "QUO", order: "ORD", invoice: "INV", delivery: "DEL", return: "CRN" },
  purchase: { quote: "PQU", order: "POR", invoice: "PIN", delivery: "PDN", return: "PCN" },
};

/** What a document says before it is stored, apart from its lines. */
export interface DocumentHead {
  type: DocumentType;
  direction: Side;
  /** Null for a walk-in. */
  contactId: number | null;
  warehouseId: number;
  currency: Currency;
  issueDate: IsoDate;
  dueDate: IsoDate | null;
  sourceId: number | null;
  movesStock: Flag;
  pricesIncludeVat: Flag;
  reference: string | null;
  notes: string | null;
}

export interface StoredDocument extends DocumentHead, Totals {
  id: number;
}

export interface LedgerDocument extends StoredDocument {
  state: DocumentState;
  number: string | null;
  converted: Flag;
  accepted: Flag;
  /** What is still owed on an issued invoice, and 0 on anything else. */
  open: Money;
}

/** For `documents d`. */
export const OPEN_AMOUNT =
  "coalesce((SELECT open FROM entries WHERE document_id = d.id AND kind = 'invoice'), 0)";

/** For `documents d`. */
export const DOCUMENT_COLUMNS = `d.id, d.type, d.direction, d.state, d.number, d.contact_id AS contactId,
  d.warehouse_id AS warehouseId, d.currency, d.issue_date AS issueDate, d.due_date AS dueDate, d.source_id AS sourceId,
  d.converted, d.accepted, d.moves_stock AS movesStock, d.prices_include_vat AS pricesIncludeVat, d.subtotal,
  d.vat_total AS vatTotal, d.total, d.reference, d.notes,
  ${OPEN_AMOUNT} AS open`;

/** For `documents d`, worded as the index `pending_orders` is. */
export const IS_PENDING_ORDER = "d.type = 'order' AND d.state <> 'cancelled' AND NOT d.converted";

export interface DocumentLine extends LineTerms, LineAmounts {
  productId: number | null;
  description: string;
  /** On a return: the position of the invoice's line, counted from 0. */
  sourcePosition: number | null;
}

export function paymentStateOf({ open, total }: Pick<LedgerDocument, "open" | "total">): PaymentState {
  if (open === 0) return "paid";
  return open === total ? "posted" : "partial";
}

export function statusOf(document: LedgerDocument): DocumentStatus {
  if (document.state !== "issued") return document.state;
  if (document.converted) return "converted";
  if (document.type === "invoice") return paymentStateOf(document);
  if (document.type === "quote") return document.accepted ? "accepted" : "sent";
  return document.type === "order" ? "accepted" : "posted";
}

export type FollowerType = Exclude<DocumentType, "quote" | "return">;

/** What a document converts to. One that moves no stock follows one that did, and so ends its chain. */
export function nextTypeOf({
  type,
  movesStock,
}: Pick<DocumentHead, "type" | "movesStock">): FollowerType | null {
  if (type === "quote") return "order";
  if (type === "order") return "invoice";
  if (type === "return" || !movesStock) return null;
  return type === "invoice" ? "delivery" : "invoice";
}
