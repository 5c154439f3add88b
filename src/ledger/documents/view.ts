import { one, type Flag, type Sql } from "@/database/sql";
import { query } from "../book";
import type { IsoDate } from "../dates/calendar";
import { IS_HELD, type EntryKind } from "../debts/entries";
import type { Money } from "../money/units";
import type { MoneyDirection, PaymentKind } from "../payments/model";
import { refuse } from "../refusal";
import { loadStockLevels, type StockLevel } from "../stock/levels";
import { LISTED_COLUMNS, type ListedDocument } from "./listed";
import { isBooked, jobOf } from "./model";
import { loadSource, type Source } from "./pieces";
import { REPEAT, type Repeat } from "./repeats";
import { editedDocumentWork } from "./unfinished";

/** As it was when the document was issued, with its blanks filled from the records. A draft follows the records. */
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
  isDeposit: Flag;
  /** Of a write-off. */
  withheld: Flag;
  /** It changed hands with this document. */
  isOwn: Flag;
  paymentId: number | null;
  paymentKind: PaymentKind | null;
  moneyDirection: MoneyDirection | null;
  accountId: number | null;
  accountName: string | null;
  /** The other invoice or return. */
  documentId: number | null;
  number: string | null;
}

export interface Deposit {
  paymentId: number;
  date: IsoDate;
  /** Less what was refunded of it. */
  amount: Money;
  /** The part that still waits for its job's invoice. */
  held: Money;
  accountId: number;
  accountName: string;
}

interface DocumentContact extends DocumentParty {
  language: string | null;
  creditLimit: Money | null;
  balance: Money;
  /** The deposits in that balance which are held for other jobs. */
  heldElsewhere: Money;
}

interface Surroundings {
  business: DocumentParty;
  contact: DocumentContact | null;
  warehouseName: string;
  hasOtherWarehouses: Flag;
  /** Its debt or credit in the contact's ledger. */
  entryId: number | null;
  /** The part of a return that is still the contact's credit. */
  creditLeft: Money;
  /** The standing terms with which it was shared. */
  terms: string | null;
  hasUnsavedEdit: Flag;
  /** The cancelled document that it replaces, and its own mended copy. */
  corrects: Pick<ListedDocument, "id" | "number"> | null;
  correctedBy: Pick<ListedDocument, "id" | "number"> | null;
  repeat: Repeat | null;
  /** Of a quote's or an order's job. Those that settled an invoice are among its `settlings`. */
  deposits: Deposit[];
}

/** Its lines come with what its followers have taken of them. */
export interface DocumentView extends ListedDocument, Source, Surroundings {
  /** Of its goods. */
  levels: StockLevel[];
  /** From its first source to its last followers, itself included. */
  chain: ListedDocument[];
  settlings: Settling[];
  returns: ListedDocument[];
}

export const documentView = query(async ({ sql }, id: number): Promise<DocumentView> => {
  const related = await loadRelated(sql, id);
  const document = related.find((each) => each.id === id) ?? refuse("notFound");
  const isItsReturn = ({ type, sourceId }: ListedDocument): boolean => type === "return" && sourceId === id;
  const source = await loadSource(sql, document, "followers");
  const surroundings = await loadSurroundings(sql, document);
  const goods = source.lines.flatMap(({ productId, isGoods }) => (productId && isGoods ? [productId] : []));
  return {
    ...document,
    ...source,
    ...surroundings,
    levels: goods.length > 0 ? await loadStockLevels(sql, goods) : [],
    chain: related.filter((each) => !isItsReturn(each)),
    settlings:
      isBooked(document) || document.state === "cancelled"
        ? await loadSettlings(sql, id, surroundings.entryId)
        : [],
    returns: related.filter(isItsReturn),
  };
});

/** Its chain and its returns. */
function loadRelated(sql: Sql, id: number): Promise<ListedDocument[]> {
  return sql.all(
    `WITH RECURSIVE
       earlier(step) AS (VALUES ($id) UNION SELECT source_id FROM earlier CROSS JOIN documents ON id = step),
       later(step) AS (
         VALUES ($id) UNION SELECT id FROM later CROSS JOIN documents INDEXED BY documents_by_source ON source_id = step
         WHERE iif(type = 'return', step = $id, state = 'issued')
       )
     SELECT ${LISTED_COLUMNS} FROM (SELECT step FROM earlier UNION SELECT step FROM later)
     CROSS JOIN documents d ON d.id = step ORDER BY d.id`,
    { id },
  );
}

const partyFields = (party: "business" | "contact"): string =>
  `'name', coalesce(d.${party}_name, p.name), 'address', coalesce(d.${party}_address, p.address),
   'taxNumber', coalesce(d.${party}_tax_number, p.tax_number)`;

const DEPOSITS = `SELECT json_group_array(json_object('paymentId', m.id, 'date', m.date, 'accountId', m.account_id,
    'accountName', (SELECT name FROM accounts WHERE id = m.account_id), 'held', iif(${IS_HELD}, -e.open, 0),
    'amount', m.amount - (SELECT coalesce(sum(a.amount), 0) FROM allocations a CROSS JOIN entries back ON back.id = debt_id
                          WHERE credit_id = e.id AND back.kind = 'payment')))
  FROM entries e INDEXED BY deposits CROSS JOIN payments m ON m.id = e.payment_id
  WHERE e.job_id = $jobId AND e.contact_id = d.contact_id AND NOT e.voided`;

const SURROUNDINGS = `SELECT json_object(
    'business', (SELECT json_object(${partyFields("business")}) FROM business p),
    'contact', (SELECT json_object(${partyFields("contact")}, 'language', p.language, 'creditLimit', p.credit_limit,
        'balance', coalesce((SELECT balance FROM contact_balances WHERE contact_id = p.id AND side = d.side), 0),
        'heldElsewhere', (SELECT coalesce(-sum(e.open), 0) FROM entries e INDEXED BY unused_deposits
          WHERE e.contact_id = p.id AND e.side = d.side AND ${IS_HELD} AND e.job_id <> coalesce(d.job_id, d.id)))
      FROM contacts p WHERE p.id = d.contact_id),
    'warehouseName', (SELECT name FROM warehouses WHERE id = d.warehouse_id),
    'hasOtherWarehouses', EXISTS (SELECT 1 FROM warehouses WHERE id <> d.warehouse_id AND NOT deleted),
    'entryId', own.id, 'creditLeft', max(0, -coalesce(own.open, 0)), 'terms', d.terms,
    'hasUnsavedEdit', EXISTS (SELECT 1 FROM unfinished_work WHERE kind = $kind AND key = $key),
    'corrects', (SELECT json_object('id', id, 'number', number) FROM documents WHERE id = d.corrects_id),
    'correctedBy', (SELECT json_object('id', id, 'number', number) FROM documents WHERE corrects_id = d.id),
    'repeat', (SELECT ${REPEAT} FROM repeats r WHERE r.id = d.repeat_id),
    'deposits', (${DEPOSITS})
  ) AS found
  FROM documents d LEFT JOIN entries own ON own.document_id = d.id AND own.kind = d.type WHERE d.id = $id`;

async function loadSurroundings(sql: Sql, document: ListedDocument): Promise<Surroundings> {
  const { id, type } = document;
  const jobId = type === "quote" || type === "order" ? jobOf(document) : null;
  const { found } = await one<{ found: string }>(sql, SURROUNDINGS, { id, jobId, ...editedDocumentWork(id) });
  return JSON.parse(found) as Surroundings;
}

/** A walk-in's money and money given back are allocated to nothing here, so they are found by their document. */
function loadSettlings(sql: Sql, id: number, entryId: number | null): Promise<Settling[]> {
  return sql.all(
    `WITH allocated(other, part) AS (
       SELECT credit_id, amount FROM allocations WHERE debt_id = $entryId
       UNION ALL SELECT debt_id, amount FROM allocations WHERE credit_id = $entryId
     ), settling(kind, date, amount, isDeposit, withheld, payment, document) AS (
       SELECT kind, date, part, job_id IS NOT NULL, withheld, payment_id,
         iif(kind IN ('invoice', 'return'), document_id, NULL)
       FROM allocated CROSS JOIN entries ON id = other
       UNION ALL
       SELECT 'payment', date, amount, 0, 0, id, NULL FROM payments
       WHERE document_id = $id AND (contact_id IS NULL OR kind = 'givenBack') AND NOT voided
     )
     SELECT s.kind, s.date, s.amount, s.isDeposit, s.withheld, m.document_id IS $id AS isOwn, m.id AS paymentId,
       m.kind AS paymentKind, m.direction AS moneyDirection, a.id AS accountId, a.name AS accountName,
       d.id AS documentId, d.number
     FROM settling s LEFT JOIN payments m ON m.id = s.payment LEFT JOIN accounts a ON a.id = m.account_id
       LEFT JOIN documents d ON d.id = s.document
     ORDER BY s.date, m.id`,
    { id, entryId },
  );
}
