import type { Flag } from "@/database/sql";
import type { Side } from "../contacts/model";
import type { IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { ExchangeRate } from "../money/exchangeRate";
import type { UnitPrice } from "../money/unitPrice";
import { checkSigned, ONE_UNIT, roundedRatio, type Money, type Percent, type Quantity } from "../money/units";
import { refuse } from "../refusal";
import type { LineAmounts, LineTerms, Totals } from "./totals";

export const DOCUMENT_TYPES = ["quote", "order", "invoice", "delivery", "return"] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];
export type DocumentState = "draft" | "issued" | "cancelled";
export type PaymentState = "posted" | "partial" | "paid";
export type DocumentStatus = "draft" | "cancelled" | "converted" | "sent" | "accepted" | PaymentState;

export interface Kind {
  type: DocumentType;
  side: Side;
}

/** What is asked of the whole bill: an amount or a percentage off, and a rounding step, or else an agreed total. */
export interface Bill {
  off?: Money;
  offPercent?: Percent;
  roundTo?: Money;
  total?: Money;
}

/** What a document says before it is stored, apart from its lines. */
export interface DocumentHead extends Kind {
  /** Null for a walk-in. */
  contactId: number | null;
  warehouseId: number;
  currency: Currency;
  rate: ExchangeRate | null;
  issueDate: IsoDate;
  dueDate: IsoDate | null;
  sourceId: number | null;
  /** The quote or order at the start of its chain. Null on that one itself. */
  jobId: number | null;
  /** The cancelled document that it is the mended copy of. */
  correctsId: number | null;
  repeatId: number | null;
  /** A draft that takes the day on which it is issued. */
  undated: Flag;
  /** The day on which its goods first moved, where that was by an earlier document of its chain. */
  goodsDate: IsoDate | null;
  movesStock: Flag;
  pricesIncludeVat: Flag;
  /** A `Bill` as JSON, or null. */
  bill: string | null;
  reference: string | null;
  notes: string | null;
}

export interface DocumentLine extends LineTerms, LineAmounts {
  productId: number | null;
  /** Its product has stock. */
  isGoods: Flag;
  description: string;
  /** The name of its pack, or of the stock unit. */
  unit: string | null;
  /** Null for a line in stock units. */
  packSize: Quantity | null;
  /** The line of the document's source that it takes or returns, counted from 0. */
  sourcePosition: number | null;
  /** Its product's, when the goods left. Null until then. */
  purchasePrice: UnitPrice | null;
}

/** A line's index is its position. */
export interface Priced extends Totals {
  lines: DocumentLine[];
}

export interface PricedDocument extends DocumentHead, Priced {}

export interface StoredDocument extends PricedDocument {
  id: number;
}

export interface LedgerDocument extends DocumentHead, Totals {
  id: number;
  state: DocumentState;
  status: DocumentStatus;
  number: string | null;
  /** It has a follower that is not cancelled. */
  followed: Flag;
  /** And nothing of it is left to take. */
  converted: Flag;
  /** The rest of an order was given up. */
  closed: Flag;
  accepted: Flag;
  /** It has not been shared since it was issued or revised. */
  unsent: Flag;
  /** What is still owed on an issued invoice, and 0 on anything else. */
  open: Money;
}

// These are for `documents d`.
export const OPEN_AMOUNT =
  "coalesce((SELECT open FROM entries WHERE document_id = d.id AND kind = 'invoice'), 0)";

export const PAYMENT_STATE = `iif(d.type = 'invoice' AND d.state = 'issued',
  CASE ${OPEN_AMOUNT} WHEN 0 THEN 'paid' WHEN d.total THEN 'posted' ELSE 'partial' END, NULL)`;

const STATUS = `coalesce(nullif(d.stage, 'uninvoiced'), ${PAYMENT_STATE}, 'posted')`;

export const DOCUMENT_COLUMNS = `d.id, d.type, d.side, d.state, d.number, d.contact_id AS contactId,
  d.warehouse_id AS warehouseId, d.currency, d.rate, d.issue_date AS issueDate, d.due_date AS dueDate,
  d.source_id AS sourceId, d.job_id AS jobId, d.goods_date AS goodsDate, d.followed, d.converted, d.closed, d.accepted,
  d.corrects_id AS correctsId, d.repeat_id AS repeatId, d.undated, d.unsent,
  d.moves_stock AS movesStock, d.prices_include_vat AS pricesIncludeVat, d.bill, d.amount_off AS amountOff, d.subtotal,
  d.vat_total AS vatTotal, d.rounding, d.total, d.reference, d.notes,
  ${OPEN_AMOUNT} AS open, ${STATUS} AS status`;

/** Worded as the index `pending_orders` is. */
export const IS_PENDING_ORDER = "d.type = 'order' AND d.state <> 'cancelled' AND NOT d.converted";

/** Its followers that are not cancelled, as `f`, for after a FROM. */
const FOLLOWERS = `documents f INDEXED BY documents_by_source
  WHERE f.source_id = d.id AND f.state = 'issued' AND f.type <> 'return'`;

/** Selects `followed` and `converted` as they follow from history. A correction may take more than a line has. */
export const PROGRESS = `EXISTS (SELECT 1 FROM ${FOLLOWERS}),
  EXISTS (SELECT 1 FROM ${FOLLOWERS}) AND (d.type <> 'order' OR d.closed
    OR NOT EXISTS (SELECT 1 FROM (
      SELECT position, qty FROM document_lines WHERE document_id = d.id UNION ALL
      SELECT source_position, -qty FROM document_lines WHERE document_id IN (SELECT id FROM ${FOLLOWERS})
    ) GROUP BY position HAVING sum(qty) > 0))`;

/** What a document has that is not made from another. */
export const ON_ITS_OWN = {
  sourceId: null,
  jobId: null,
  goodsDate: null,
  correctsId: null,
  repeatId: null,
  undated: 0,
} as const satisfies Partial<DocumentHead>;

/** An invoice or a return, which alone count in balances and VAT. */
export const isBooked = ({ type }: Pick<Kind, "type">): boolean => type === "invoice" || type === "return";

export const hasGoods = ({ lines }: Pick<Priced, "lines">): boolean => lines.some(({ isGoods }) => isGoods);

/** Goods that are bought in another currency have no cost without a rate. */
export const needsRate = (
  document: Kind & Pick<PricedDocument, "currency" | "lines">,
  { baseCurrency }: { baseCurrency: Currency },
): boolean =>
  document.side === "purchase" &&
  (document.type === "invoice" || document.type === "delivery") &&
  document.currency !== baseCurrency &&
  hasGoods(document);

export const billOf = ({ bill }: Pick<DocumentHead, "bill">): Bill => JSON.parse(bill ?? "{}") as Bill;

/** The stock units of a line, which may have 3 decimals at the most. */
export function unitsOf({ qty, packSize }: Pick<DocumentLine, "qty" | "packSize">): Quantity {
  if (packSize === null) return qty;
  if ((BigInt(qty) * BigInt(packSize)) % BigInt(ONE_UNIT) !== 0n) refuse("partOfPack", { field: "qty" });
  return checkSigned(roundedRatio([qty, packSize], ONE_UNIT), "qty");
}

/** The quote or order whose job a document belongs to. */
export const jobOf = ({ id, type, jobId }: Pick<LedgerDocument, "id" | "type" | "jobId">): number | null =>
  jobId ?? (type === "quote" || type === "order" ? id : null);

export type FollowerType = Exclude<DocumentType, "quote" | "return">;

/** What a document converts to, the usual way first. One that moves no stock follows one that did, and ends its chain. */
export function nextTypesOf({ type, movesStock }: Pick<DocumentHead, "type" | "movesStock">): FollowerType[] {
  if (type === "quote") return ["order", "invoice"];
  if (type === "order") return ["invoice", "delivery"];
  if (type === "return" || !movesStock) return [];
  return [type === "invoice" ? "delivery" : "invoice"];
}
