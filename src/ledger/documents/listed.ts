import type { IsoDate } from "../dates/calendar";
import { DOCUMENT_COLUMNS, type LedgerDocument } from "./model";

export interface ListedDocument extends LedgerDocument {
  /** As it was when issued. Null for a walk-in. */
  contactName: string | null;
  /** What other than payments alone closed an invoice. It means nothing while some is still open. */
  closedBy: "writeOff" | "return" | "paymentAndReturn" | null;
}

/** For `documents d`. */
export const LISTED_COLUMNS = `${DOCUMENT_COLUMNS},
  iif(d.state = 'draft', (SELECT name FROM contacts WHERE id = d.contact_id), d.contact_name) AS contactName,
  (SELECT CASE WHEN max(credit.kind = 'writeOff') THEN 'writeOff' WHEN min(credit.kind = 'return') THEN 'return'
            WHEN max(credit.kind = 'return') THEN 'paymentAndReturn' END
   FROM entries debt CROSS JOIN allocations ON debt_id = debt.id CROSS JOIN entries credit ON credit.id = credit_id
   WHERE debt.document_id = d.id AND debt.kind = 'invoice') AS closedBy`;

export const isOverdue = ({ open, dueDate }: LedgerDocument, today: IsoDate): boolean =>
  open > 0 && dueDate !== null && dueDate < today;
