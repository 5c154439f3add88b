import { RARE_DOCUMENT, STAGE } from "@/database/schema/documents";
import { one, type SqlValue } from "@/database/sql";
import { query } from "../book";
import { SIDES } from "../contacts/model";
import type { IsoDate, Period } from "../dates/calendar";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { LISTED_COLUMNS, type ListedDocument } from "./listed";
import { DOCUMENT_TYPES, IS_PENDING_ORDER, OPEN_AMOUNT, PAYMENT_STATE, type Kind } from "./model";
import { readSearch, type Search } from "./search";

/** The statuses that wait for the owner to do something. */
export const WAITING_STATUSES = ["overdue", "unpaid", "pending", "uninvoiced", "draft"] as const;
export const LIST_STATUSES = [
  ...WAITING_STATUSES,
  "sent",
  "accepted",
  "partial",
  "paid",
  "booked",
  "converted",
  "cancelled",
] as const;
export type ListStatus = (typeof LIST_STATUSES)[number];

export interface DocumentCursor {
  date: IsoDate;
  id: number;
}

export interface DocumentFilter extends Partial<Kind>, Partial<Period> {
  status?: ListStatus;
  /** A number, a reference, words of a contact's name, or a name and a number. */
  text?: string;
  after?: DocumentCursor;
}

const indexed = (index: string): string => `documents d INDEXED BY ${index}`;
const OPEN_INVOICES = "entries INDEXED BY open_debts WHERE open > 0 AND kind = 'invoice'";
const OWED = `(SELECT document_id FROM ${OPEN_INVOICES}) CROSS JOIN documents d ON d.id = document_id`;

/** The statuses that are not a document's `stage`. `from` holds only what is still open, and is read whole. */
const CONDITIONS: Partial<Record<ListStatus, { where: string; from?: string }>> = {
  overdue: { where: `d.due_date < $today AND ${OPEN_AMOUNT} > 0`, from: OWED },
  unpaid: { where: `${OPEN_AMOUNT} > 0`, from: OWED },
  partial: { where: `${PAYMENT_STATE} = 'partial'`, from: OWED },
  pending: { where: IS_PENDING_ORDER, from: indexed("pending_orders") },
  paid: { where: `${PAYMENT_STATE} = 'paid'` },
  // What the monthly report adds up.
  booked: { where: "d.type IN ('invoice', 'return') AND d.state = 'issued'" },
};

const STAGES = ["", "draft", "cancelled", "converted", "partial", "accepted", "sent", "uninvoiced"];

/** The one chosen, or else any. With every value listed, SQLite reads an index's runs side by side. */
const oneOf = (all: readonly string[], chosen?: string): string =>
  `IN (${all
    .filter((value) => value === (chosen ?? value))
    .map((value) => `'${value}'`)
    .join()})`;

/** A filter's condition on `documents d`, and where to look for all that meet it or for some contacts'. */
function scopeOf({ status, type, side }: DocumentFilter): Record<"where" | "from" | "fromContacts", string> {
  const condition = status && CONDITIONS[status];
  const stage = condition ? undefined : status;
  const where = `d.side ${oneOf(SIDES, side)} AND d.type ${oneOf(DOCUMENT_TYPES, type)} AND ${condition?.where ?? 1}`;
  if (condition?.from) return { where, from: condition.from, fromContacts: condition.from };
  // Plain sales invoices are most of a book, so going back in time soon fills a page that takes them.
  if (!stage && side !== "purchase" && (type ?? "invoice") === "invoice")
    return { where, from: indexed("documents_by_date"), fromContacts: indexed("documents_by_contact") };
  return {
    where: `${where} AND ${STAGE} ${oneOf(STAGES, stage)} AND ${RARE_DOCUMENT}`,
    from: indexed("rare_documents"),
    fromContacts: indexed("rare_by_contact"),
  };
}

const NEWEST_PAGE = `ORDER BY d.issue_date DESC, d.id DESC LIMIT ${PAGE_SIZE}`;
const IN_PERIOD = "d.issue_date BETWEEN $from AND $to";

/** Part of a reference is looked for in this many, the newest of the period. A whole one is found among all. */
const MOST_REFERENCES = 20_000;

const withReference = (matches: string): string => `(
  SELECT id AS referring FROM (
    SELECT id, contact_id, reference FROM ${indexed("references_by_date")}
    WHERE reference IS NOT NULL AND ${IN_PERIOD} ORDER BY issue_date DESC LIMIT ${MOST_REFERENCES})
  WHERE ${matches}) CROSS JOIN documents d ON d.id = referring`;

/** Where to look for some of the rows, and what else they must meet. */
type Run = [from: string, where: string];

/** Newest first, after those that the text names outright. No page costs more for a longer history. */
export const findDocuments = query(
  async ({ sql, today }, filter: DocumentFilter): Promise<Page<ListedDocument, DocumentCursor>> => {
    const search = await readSearch(sql, filter.text ?? "");
    const scope = scopeOf(filter);
    const params = { ...search?.params, from: filter.from ?? "", to: filter.to ?? "9", today };

    function newest(runs: Run[], also: string, more?: Record<string, SqlValue>): Promise<ListedDocument[]> {
      const selects = runs.map(
        ([from, where]) =>
          `SELECT id FROM (SELECT d.id FROM ${from} WHERE ${where} AND ${scope.where} AND ${also} ${NEWEST_PAGE})`,
      );
      return sql.all(
        `SELECT ${LISTED_COLUMNS} FROM documents d WHERE d.id IN (
           SELECT d.id FROM documents d NOT INDEXED WHERE d.id IN (${selects.join(" UNION ")}) ${NEWEST_PAGE})
         ${NEWEST_PAGE}`,
        { ...params, ...more },
      );
    }

    const named = search ? await newest(namedBy(search), IN_PERIOD) : [];
    const rows = await newest(
      search ? metBy(search, filter) : [[scope.from, "1"]],
      `d.issue_date BETWEEN $from AND $date AND (d.issue_date < $date OR d.id < $id)
       AND d.id NOT IN (SELECT value FROM json_each($named))`,
      {
        ...(filter.after ?? { date: params.to, id: Number.MAX_SAFE_INTEGER }),
        named: JSON.stringify(named.map(({ id }) => id)),
      },
    );
    const { next } = pageOf(rows, ({ issueDate, id }) => ({ date: issueDate, id }));
    return { rows: filter.after ? rows : [...named, ...rows], next };
  },
);

/** Those with that very number, of ours or in their reference. */
function namedBy({ isNumbered, hasNumberInReference }: Search): Run[] {
  const runs: Run[] = [[indexed("documents_by_reference"), "d.reference = $text COLLATE NOCASE"]];
  if (isNumbered) runs.push([indexed("documents_by_number"), isNumbered]);
  if (hasNumberInReference) runs.push([withReference(hasNumberInReference), "1"]);
  return runs;
}

function metBy({ isOfContacts, series, start }: Search, filter: DocumentFilter): Run[] {
  const runs: Run[] = [
    [scopeOf(filter).fromContacts, isOfContacts],
    [withReference("instr(lower(reference), lower($text))"), "1"],
  ];
  if (start) runs.push([indexed("documents_by_number"), "d.number BETWEEN $start AND $start || 'z'"]);
  if (series) {
    const { from, where } = scopeOf({ ...filter, ...series.kind });
    runs.push([from, `${where} AND ${series.where}`]);
  }
  return runs;
}

export type WaitingCounts = Record<(typeof WAITING_STATUSES)[number] | "repeating", number>;

export const waitingDocuments = query(({ sql, today }): Promise<WaitingCounts> => {
  function count(status: ListStatus): string {
    const { from, where } = scopeOf({ status });
    return `(SELECT count(*) FROM ${from} WHERE ${where}) AS ${status}`;
  }
  return one(
    sql,
    `SELECT count(*) FILTER (WHERE due_date < ?) AS overdue, count(*) AS unpaid,
       ${count("pending")}, ${count("uninvoiced")}, ${count("draft")}, (SELECT count(*) FROM repeats) AS repeating
     FROM ${OPEN_INVOICES}`,
    [today],
  );
});
