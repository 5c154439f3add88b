import { first, one, type Sql } from "@/database/sql";
import { query } from "../book";
import type { IsoDate } from "../dates/calendar";
import { findEntry, type EntryKind } from "../debts/entries";
import type { Money } from "../money/units";
import type { MoneyDirection, PaymentKind } from "../payments/model";
import { refuse } from "../refusal";
import { loadStockLevels, type StockLevel } from "../stock/levels";
import { LISTED_COLUMNS, type ListedDocument } from "./listed";
import type { DocumentLine } from "./model";
import { loadLines } from "./store";

/** As it was when the document was issued. A draft follows the records. */
export interface DocumentParty {
  name: string;
  address: string | null;
  taxNumber: string | null;
}

/** Something set against an invoice or a return, or money that moved because of it. */
export interface Settling {
  kind: EntryKind;
  date: IsoDate;
  /** The part that concerns this document. */
  amount: Money;
  paymentId: number | null;
  paymentKind: PaymentKind | null;
  moneyDirection: MoneyDirection | null;
  accountId: number | null;
  accountName: string | null;
  /** The other invoice or return. */
  documentId: number | null;
  number: string | null;
}

export interface DocumentView extends ListedDocument {
  business: DocumentParty;
  contact: (DocumentParty & { language: string | null; creditLimit: Money | null; balance: Money }) | null;
  warehouseName: string;
  /** Its debt or credit in the contact's ledger. */
  entryId: number | null;
  /** The part of a return that is still the contact's credit. */
  creditLeft: Money;
  lines: DocumentLine[];
  /** Of its goods. */
  levels: StockLevel[];
  /** From its first source to its last follower, itself included. */
  chain: ListedDocument[];
  settlings: Settling[];
  returns: ListedDocument[];
}

export const documentView = query(async ({ sql }, id: number): Promise<DocumentView> => {
  const chain = await loadChain(sql, id);
  const document = chain.find((step) => step.id === id) ?? refuse("notFound");
  const lines = await loadLines(sql, id);
  const entry = await findEntry(sql, "document_id", id);
  const { warehouseName, ...business } = await one<DocumentParty & { warehouseName: string }>(
    sql,
    `SELECT ${partyColumns("business")}, (SELECT name FROM warehouses WHERE id = d.warehouse_id) AS warehouseName
     FROM documents d, business p WHERE d.id = ?`,
    [id],
  );
  const contact = await first<NonNullable<DocumentView["contact"]>>(
    sql,
    `SELECT ${partyColumns("contact")}, p.language, p.credit_limit AS creditLimit,
       coalesce((SELECT balance FROM contact_balances WHERE contact_id = p.id AND side = d.side), 0) AS balance
     FROM documents d JOIN contacts p ON p.id = d.contact_id WHERE d.id = ?`,
    [id],
  );
  return {
    ...document,
    business,
    contact: contact ?? null,
    warehouseName,
    entryId: entry?.id ?? null,
    creditLeft: Math.max(0, 0 - (entry?.open ?? 0)),
    lines,
    levels: await loadStockLevels(
      sql,
      lines.flatMap(({ productId }) => productId ?? []),
    ),
    chain,
    settlings: await loadSettlings(sql, id, entry?.id ?? null),
    returns: await sql.all(
      `SELECT ${LISTED_COLUMNS} FROM documents d INDEXED BY documents_by_source
       WHERE d.source_id = ? AND d.type = 'return' ORDER BY d.id`,
      [id],
    ),
  };
});

const partyColumns = (party: "business" | "contact"): string =>
  `iif(d.state = 'draft', p.name, d.${party}_name) AS name,
   iif(d.state = 'draft', p.address, d.${party}_address) AS address,
   iif(d.state = 'draft', p.tax_number, d.${party}_tax_number) AS taxNumber`;

function loadChain(sql: Sql, id: number): Promise<ListedDocument[]> {
  return sql.all(
    `WITH RECURSIVE
       earlier(step) AS (VALUES ($id) UNION SELECT source_id FROM earlier CROSS JOIN documents ON id = step),
       later(step) AS (
         VALUES ($id) UNION SELECT id FROM later CROSS JOIN documents INDEXED BY documents_by_source ON source_id = step
         WHERE state = 'issued' AND type <> 'return'
       )
     SELECT ${LISTED_COLUMNS} FROM (SELECT step FROM earlier UNION SELECT step FROM later)
     CROSS JOIN documents d ON d.id = step ORDER BY d.id`,
    { id },
  );
}

/** A walk-in's money and money given back are allocated to nothing here, so they are found by their document. */
function loadSettlings(sql: Sql, id: number, entryId: number | null): Promise<Settling[]> {
  return sql.all(
    `WITH allocated(other, part) AS (
       SELECT credit_id, amount FROM allocations WHERE debt_id = $entryId
       UNION ALL SELECT debt_id, amount FROM allocations WHERE credit_id = $entryId
     ), settling(kind, date, amount, payment, document) AS (
       SELECT kind, date, part, payment_id, iif(kind IN ('invoice', 'return'), document_id, NULL)
       FROM allocated CROSS JOIN entries ON id = other
       UNION ALL
       SELECT 'payment', date, amount, id, NULL FROM payments
       WHERE document_id = $id AND (contact_id IS NULL OR kind = 'givenBack') AND NOT voided
     )
     SELECT s.kind, s.date, s.amount, m.id AS paymentId, m.kind AS paymentKind, m.direction AS moneyDirection,
       a.id AS accountId, a.name AS accountName, d.id AS documentId, d.number
     FROM settling s LEFT JOIN payments m ON m.id = s.payment LEFT JOIN accounts a ON a.id = m.account_id
       LEFT JOIN documents d ON d.id = s.document
     ORDER BY s.date, m.id`,
    { id, entryId },
  );
}
