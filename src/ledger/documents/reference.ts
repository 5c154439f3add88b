import { first } from "@/database/sql";
import { query } from "../book";
import type { IsoDate } from "../dates/calendar";

export interface SupplierReference {
  contactId: number;
  reference: string;
  /** The document that is being changed. */
  exceptId?: number;
}

/** A bill that stands, from the same supplier and with the same number of theirs. */
export const billWithReference = query(
  async (
    { sql },
    { contactId, reference, exceptId = 0 }: SupplierReference,
  ): Promise<{ id: number; number: string; issueDate: IsoDate } | null> =>
    (await first(
      sql,
      `SELECT id, number, issue_date AS issueDate FROM documents INDEXED BY documents_by_reference
       WHERE reference = ? COLLATE NOCASE AND contact_id = ? AND id <> ?
         AND side = 'purchase' AND type = 'invoice' AND state = 'issued' ORDER BY id DESC LIMIT 1`,
      [reference.trim(), contactId, exceptId],
    )) ?? null,
);
