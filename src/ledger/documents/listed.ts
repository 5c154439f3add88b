import type { IsoDate } from "../dates/calendar";
import { DOCUMENT_COLUMNS, PAYMENT_STATE, type LedgerDocument } from "./model";

/** Where a document is in its chain. */
export type Standing =
  | "draft"
  | "cancelled"
  | "corrected"
  | "converted"
  | "partlyTaken"
  | "accepted"
  | "sent"
  | "unsent"
  | "uninvoiced"
  | "posted";

/** How far an invoice is paid, or what other than money closed it. */
export type Settled = "unpaid" | "partial" | "paid" | "writeOff" | "return" | "paymentAndReturn";

export interface ListedDocument extends LedgerDocument {
  /** As it was when issued. Null for a walk-in. */
  contactName: string | null;
  /** Null for an invoice of which there is nothing to say but `settled`. A converted one has both. */
  standing: Standing | null;
  settled: Settled | null;
}

const STANDING = `CASE d.stage
  WHEN 'cancelled' THEN iif(EXISTS (SELECT 1 FROM documents WHERE corrects_id = d.id), 'corrected', d.stage)
  WHEN 'partial' THEN 'partlyTaken'
  WHEN 'sent' THEN CASE WHEN d.side = 'purchase' THEN 'posted' WHEN d.unsent THEN 'unsent' ELSE d.stage END
  ELSE coalesce(d.stage, iif(d.type = 'invoice', NULL, 'posted')) END`;

/** Tax that the payer withheld is paid, though not to the owner. */
const CLOSED_BY = `(
  SELECT CASE WHEN max(credit.kind = 'writeOff' AND NOT credit.withheld) THEN 'writeOff'
    WHEN min(credit.kind = 'return') THEN 'return' WHEN max(credit.kind = 'return') THEN 'paymentAndReturn' ELSE 'paid' END
  FROM entries debt CROSS JOIN allocations ON debt_id = debt.id CROSS JOIN entries credit ON credit.id = credit_id
  WHERE debt.document_id = d.id AND debt.kind = 'invoice')`;

/** For `documents d`. */
export const LISTED_COLUMNS = `${DOCUMENT_COLUMNS}, ${STANDING} AS standing,
  CASE ${PAYMENT_STATE} WHEN 'posted' THEN 'unpaid' WHEN 'partial' THEN 'partial' WHEN 'paid' THEN ${CLOSED_BY} END AS settled,
  iif(d.state = 'draft', (SELECT name FROM contacts WHERE id = d.contact_id), d.contact_name) AS contactName`;

export const isOverdue = ({ open, dueDate }: LedgerDocument, today: IsoDate): boolean =>
  open > 0 && dueDate !== null && dueDate < today;
