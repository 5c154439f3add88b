import { one, type Sql, type SqlValue } from "@/database/sql";
import { query } from "../book";
import { typeOf, type Side } from "../contacts/model";
import type { IsoDate, Period } from "../dates/calendar";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { matchingWords } from "../text/search";
import { LISTED_COLUMNS, type ListedDocument } from "./listed";
import { IS_PENDING_ORDER, OPEN_AMOUNT, PAYMENT_STATE, type DocumentType, type Kind } from "./model";
import { KINDS } from "./numbers";
import { matchNumbers } from "./numberSearch";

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
  /** A number, a whole reference, or words of a contact's name. */
  text?: string;
  after?: DocumentCursor;
}

/** A status as a condition on `documents d`, and the tables in which to look for it. */
interface Source {
  where: string;
  from: string;
  /** The index is in order of date only within one type and side. */
  byKind?: boolean;
  /** Where to look for one contact's. Without it, `from` holds only what is still open, and is read whole. */
  byContact?: string;
  /** The only types that can meet it. */
  types?: readonly DocumentType[];
}

/** Worded as the index `rarer_by_contact` is. */
const IS_RARER_KIND = "(type <> 'invoice' OR side <> 'sale')";

const indexed = (index: string): string => `documents d INDEXED BY ${index}`;
const BY_CONTACT = indexed("documents_by_contact");
const ANY: Source = { where: "1", from: indexed("documents_by_type"), byKind: true, byContact: BY_CONTACT };

const stage = (name: ListStatus): Source => ({
  where: `d.stage = '${name}'`,
  from: indexed("documents_by_stage"),
  byKind: true,
  byContact: indexed("staged_by_contact"),
});

const OPEN_INVOICES = "entries INDEXED BY open_debts WHERE open > 0 AND kind = 'invoice'";

const owed = (where: string): Source => ({
  where,
  from: `(SELECT document_id FROM ${OPEN_INVOICES}) CROSS JOIN documents d ON d.id = document_id`,
});

const SOURCES: Record<ListStatus, Source> = {
  overdue: owed(`d.due_date < $today AND ${OPEN_AMOUNT} > 0`),
  unpaid: owed(`${OPEN_AMOUNT} > 0`),
  partial: owed(`${PAYMENT_STATE} = 'partial'`),
  paid: {
    ...ANY,
    where: `${PAYMENT_STATE} = 'paid'`,
    types: ["invoice"],
  },
  // What the monthly report adds up.
  booked: {
    ...ANY,
    where: "d.type IN ('invoice', 'return') AND d.state = 'issued'",
    types: ["invoice", "return"],
  },
  pending: { where: IS_PENDING_ORDER, from: indexed("pending_orders") },
  uninvoiced: stage("uninvoiced"),
  draft: stage("draft"),
  sent: stage("sent"),
  accepted: stage("accepted"),
  converted: stage("converted"),
  cancelled: stage("cancelled"),
};

/** Up to this many, each contact's documents are looked up. More are met soon enough by going back in time. */
const FEW_CONTACTS = 40;
const NEWEST_PAGE = `ORDER BY d.issue_date DESC, d.id DESC LIMIT ${PAGE_SIZE}`;

/**
 * Newest first. A page is merged from several short runs, each read from an index in order of date, so its cost
 * does not depend on how much history there is.
 */
export const findDocuments = query(
  async ({ sql, today }, filter: DocumentFilter): Promise<Page<ListedDocument, DocumentCursor>> => {
    const { status, type, side } = filter;
    const source = status ? SOURCES[status] : ANY;
    const kinds = KINDS.filter(
      (kind) =>
        kind.type === (type ?? kind.type) &&
        kind.side === (side ?? kind.side) &&
        (source.types?.includes(kind.type) ?? true),
    );
    const text = filter.text?.trim() ?? "";
    const found = text
      ? await search(sql, { text, side }, source, kinds)
      : { runs: runsOf(source, kinds), params: {} };
    if (found.runs.length === 0) return { rows: [], next: null };

    const rows = await sql.all<ListedDocument>(
      `SELECT ${LISTED_COLUMNS} FROM (
         SELECT id AS listed FROM (${found.runs.map((run) => `SELECT * FROM (${run})`).join(" UNION ")})
         ORDER BY issue_date DESC, id DESC LIMIT ${PAGE_SIZE}
       ) CROSS JOIN documents d ON d.id = listed ${NEWEST_PAGE}`,
      {
        ...found.params,
        ...(filter.after ?? { date: filter.to ?? "9", id: Number.MAX_SAFE_INTEGER }),
        from: filter.from ?? "",
        type: type ?? null,
        side: side ?? null,
        today,
      },
    );
    return pageOf(rows, ({ issueDate, id }) => ({ date: issueDate, id }));
  },
);

/** The conditions that every run has. `years` narrows the period. */
function within(source: Source, years: Period = { from: "", to: "9" }): string {
  return `${source.where} AND d.issue_date BETWEEN max($from, '${years.from}') AND min($date, '${years.to}')
    AND (d.issue_date < $date OR d.id < $id)
    AND coalesce(d.type = $type, 1) AND coalesce(d.side = $side, 1)`;
}

const run = (from: string, where: string): string =>
  `SELECT d.id, d.issue_date FROM ${from} WHERE ${where} ${NEWEST_PAGE}`;

const isOfKind = ({ type, side }: Kind): string => `d.type = '${type}' AND d.side = '${side}'`;

function runsOf(source: Source, kinds: readonly Kind[], also: string = "1", years?: Period): string[] {
  const where = `${within(source, years)} AND ${also}`;
  if (!source.byKind) return [run(source.from, where)];
  if (source === ANY && kinds.length === KINDS.length) return [run(indexed("documents_by_date"), where)];
  return kinds.map((kind) => run(source.from, `${isOfKind(kind)} AND ${where}`));
}

/** For the ids in `$contacts`, each read from the narrowest index that holds all that the filter lets through. */
function runsOfContacts(source: Source, kinds: readonly Kind[]): string[] {
  const contacts = "(SELECT value FROM json_each($contacts))";
  if (!source.byContact) return runsOf(source, kinds, `d.contact_id IN ${contacts}`);
  const ofEach = (from: string, also: string): string =>
    `SELECT id, issue_date FROM ${contacts} CROSS JOIN documents WHERE id IN (
       SELECT d.id FROM ${from} WHERE d.contact_id = value AND ${within(source)} AND ${also} ${NEWEST_PAGE})`;
  const byKind = (from: string, also: string): string[] =>
    kinds.map((kind) => ofEach(from, `${isOfKind(kind)} AND ${also}`));
  if (source.byContact !== BY_CONTACT) return byKind(source.byContact, "1");
  const hasSalesInvoices = kinds.some(({ type, side }) => type === "invoice" && side === "sale");
  return hasSalesInvoices ? [ofEach(BY_CONTACT, "1")] : byKind(indexed("rarer_by_contact"), IS_RARER_KIND);
}

async function search(
  sql: Sql,
  { text, side }: { text: string; side?: Side },
  source: Source,
  kinds: readonly (Kind & { prefix: string })[],
): Promise<{ runs: string[]; params: Record<string, SqlValue> }> {
  const where = within(source);
  const words = matchingWords("search", text);
  const contacts = await sql.all<{ id: number }>(
    // However many customers match, going back in time would meet no purchase from them.
    `SELECT id FROM contacts WHERE ${words.where} AND coalesce(type IN ($type, 'both'), 1) LIMIT ${FEW_CONTACTS + 1}`,
    { ...words.params, type: side ? typeOf(side) : null },
  );
  const { whole, start, sequences } = await matchNumbers(sql, text);
  const byNumber = indexed("documents_by_number");
  const runs = [run(indexed("documents_by_reference"), `d.reference = $text COLLATE NOCASE AND ${where}`)];

  if (contacts.length > FEW_CONTACTS) {
    runs.push(...runsOf(source, kinds, `(SELECT ${words.where} FROM contacts WHERE id = d.contact_id)`));
  } else if (contacts.length > 0) {
    runs.push(...runsOfContacts(source, kinds));
  }
  if (whole.length > 0)
    runs.push(
      run(byNumber, `d.number IN (SELECT value FROM json_each($whole)) AND d.number NOTNULL AND ${where}`),
    );
  if (start) runs.push(run(byNumber, `d.number BETWEEN $start AND $start || 'z' AND ${where}`));

  const kind = kinds.find(({ prefix }) => prefix === sequences[0]?.prefix);
  if (kind) {
    const years = {
      from: `${Number(sequences[0]?.year)}-01-01`,
      to: `${Number(sequences.at(-1)?.year)}-12-31`,
    };
    runs.push(...runsOf(source, [kind], `d.number LIKE '${kind.prefix}%'`, years));
  }
  const ids = JSON.stringify(contacts.map(({ id }) => id));
  return { runs, params: { ...words.params, text, contacts: ids, whole: JSON.stringify(whole), start } };
}

export type WaitingCounts = Record<(typeof WAITING_STATUSES)[number], number>;

export const waitingDocuments = query(({ sql, today }): Promise<WaitingCounts> => {
  const count = (status: ListStatus): string =>
    `(SELECT count(*) FROM ${SOURCES[status].from} WHERE ${SOURCES[status].where}) AS ${status}`;
  return one(
    sql,
    `SELECT count(*) FILTER (WHERE due_date < ?) AS overdue, count(*) AS unpaid,
       ${count("pending")}, ${count("uninvoiced")}, ${count("draft")}
     FROM ${OPEN_INVOICES}`,
    [today],
  );
});
