import { first } from "@/database/sql";
import { query } from "../book";
import type { OneSide } from "../debts/entries";
import type { LedgerDocument, StoredDocument } from "./model";
import { loadWithLines } from "./store";

/** The contact's latest order or invoice on that side, for "Same as last time". */
export const lastOrderOf = query(
  async ({ sql }, { contactId, side }: OneSide): Promise<(LedgerDocument & StoredDocument) | null> => {
    // A part of an order stands for less than was ordered, and the order itself is met next.
    const last = await first<{ id: number }>(
      sql,
      `SELECT id FROM documents d INDEXED BY documents_by_contact
       WHERE contact_id = ? AND side = ? AND state = 'issued' AND type IN ('order', 'invoice', 'delivery')
         AND (source_id IS NULL OR (SELECT type FROM documents WHERE id = d.source_id) = 'quote')
       ORDER BY issue_date DESC, id DESC LIMIT 1`,
      [contactId, side],
    );
    return last ? loadWithLines(sql, last.id) : null;
  },
);
