import { flag, type Flag } from "@/database/sql";
import { query } from "../book";
import { BASE_CURRENCY } from "../business/model";
import { heldOn } from "../debts/entries";
import { daysLateOf } from "../debts/open";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { matchingContacts } from "./matching";
import { balanceOn, typeOf, type Side } from "./model";

export const CONTACT_SORTS = ["name", "amount", "lateness"] as const;
export type ContactSort = (typeof CONTACT_SORTS)[number];

export interface ListedContact {
  id: number;
  name: string;
  phone: string | null;
  currency: Currency;
  archived: Flag;
  /** On the side that is listed. */
  balance: Money;
  /** The deposits in it that wait for their jobs. */
  held: Money;
  /** Of its oldest due date: above 0 when overdue, and null with nothing open. */
  daysLate: number | null;
}

/** The values of a sort's keys in the last row. */
type ListCursor = (string | number)[];

export interface ContactListing {
  side: Side;
  sort: ContactSort;
  text?: string;
  /** Lists the archived ones in place of the others. A search finds them in any case. */
  archived?: boolean;
  after?: ListCursor;
}

const OLDEST_DUE_DATE = `(SELECT min(due_date) FROM entries INDEXED BY open_entries
  WHERE contact_id = c.id AND side = $side AND open <> 0 AND open > 0)`;

/** Ascending keys, with the name to break ties. Amounts compare only within a currency, the base currency first. */
function sortKeys(sort: ContactSort, side: Side): string[] {
  const balance = balanceOn(side);
  const leading = {
    name: [],
    amount: [`${balance} <= 0`, `iif(c.currency = ${BASE_CURRENCY}, '', c.currency)`, `-abs(${balance})`],
    lateness: [`coalesce(${OLDEST_DUE_DATE}, '9999')`],
  };
  return [...leading[sort], "c.search", "c.id"];
}

export const listContacts = query(
  async (
    { sql, today },
    { side, sort, text = "", archived, after }: ContactListing,
  ): Promise<Page<ListedContact, ListCursor>> => {
    const words = matchingContacts(text);
    const keys = sortKeys(sort, side);
    const names = keys.map((_, at) => `key${at}`);
    const beyond = after ? `AND (${names.join(", ")}) > (${names.map((name) => `$${name}`).join(", ")})` : "";
    // The inner select sorts, so the other columns are worked out for one page only.
    const rows = await sql.all<ListedContact & { cursor: string }>(
      `SELECT c.id, c.name, c.phone, c.currency, c.archived, ${balanceOn(side)} AS balance, ${heldOn("c.id", "$side")} AS held,
         ${daysLateOf(OLDEST_DUE_DATE)} AS daysLate, json_array(${names.join(", ")}) AS cursor
       FROM (
         SELECT c.id, ${keys.map((key, at) => `${key} AS ${names[at]}`).join(", ")} FROM contacts c
         WHERE c.type IN ('both', $type) AND c.archived BETWEEN $archived AND $alsoArchived AND ${words.where} ${beyond}
         ORDER BY ${names.join(", ")} LIMIT ${PAGE_SIZE}
       ) page CROSS JOIN contacts c ON c.id = page.id ORDER BY ${names.join(", ")}`,
      {
        side,
        today,
        type: typeOf(side),
        archived: flag(archived),
        alsoArchived: flag(archived || text.trim() !== ""),
        ...words.params,
        ...Object.fromEntries((after ?? []).map((value, at) => [`key${at}`, value])),
      },
    );
    return pageOf(rows, ({ cursor }) => JSON.parse(cursor) as ListCursor);
  },
);
