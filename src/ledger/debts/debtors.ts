import { packed } from "@/database/packed";
import type { Flag, Sql, SqlParams } from "@/database/sql";
import { query } from "../book";
import { BASE_CURRENCY } from "../business/model";
import type { Side } from "../contacts/model";
import type { IsoDate } from "../dates/calendar";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { matchingContacts } from "../contacts/matching";
import { bucketEdges, IN_BUCKET, type Bucket } from "./aging";
import { daysLateOf } from "./open";

/** One bucket, the three that are overdue, or all four. */
export type DebtFilter = Bucket | "overdue" | "all";

const MATCHES: Record<DebtFilter, string> = { ...IN_BUCKET, overdue: "due_date < $today", all: "1" };

export interface Debtor {
  contactId: number;
  name: string;
  phone: string | null;
  language: string | null;
  archived: Flag;
  currency: Currency;
  /** These four are of the debts that match the filter. `daysLate` is the oldest's, and 0 or less if it is not due. */
  amount: Money;
  debtCount: number;
  oldestDueDate: IsoDate;
  daysLate: number;
  /** These two are of all the contact's debts on this side. */
  overdue: Money;
  balance: Money;
}

interface DebtorCursor {
  /** Empty for the base currency, which comes first. */
  currencyRank: string;
  amount: Money;
  contactId: number;
}

export interface DebtorSearch {
  side: Side;
  bucket: DebtFilter;
  text?: string;
  after?: DebtorCursor;
}

/** Largest first within each currency, archived contacts included. */
function selectDebtors(
  today: IsoDate,
  { side, bucket, text = "", after }: DebtorSearch,
): [string, SqlParams] {
  const words = matchingContacts(text);
  const matching = `FILTER (WHERE ${MATCHES[bucket]})`;
  return [
    `WITH owing AS (
       SELECT contact_id AS contactId, sum(open) ${matching} AS amount, count(*) ${matching} AS debtCount,
         min(due_date) ${matching} AS oldestDueDate, sum(open) AS balance,
         coalesce(sum(open) FILTER (WHERE ${MATCHES.overdue}), 0) AS overdue
       FROM entries INDEXED BY open_debts WHERE side = $side AND open > 0 GROUP BY contact_id HAVING debtCount > 0
     )
     SELECT owing.*, ${daysLateOf("oldestDueDate")} AS daysLate, c.name, c.phone, c.language, c.archived, c.currency,
       iif(c.currency = ${BASE_CURRENCY}, '', c.currency) AS currencyRank
     FROM owing CROSS JOIN contacts c ON c.id = contactId
     WHERE ${words.where} ${after ? "AND (currencyRank, -amount, contactId) > ($currencyRank, -$amount, $contactId)" : ""}
     ORDER BY currencyRank, amount DESC, contactId`,
    { side, ...bucketEdges(today), ...words.params, ...after },
  ];
}

/** All of them, in the list's order. */
export const loadDebtorIds = (
  sql: Sql,
  today: IsoDate,
  search: DebtorSearch,
): Promise<Pick<Debtor, "contactId">[]> =>
  packed<Pick<Debtor, "contactId">>(sql, ["contactId"], ...selectDebtors(today, search));

export const debtors = query(
  async ({ sql, today }, search: DebtorSearch): Promise<Page<Debtor, DebtorCursor>> => {
    const [statement, params] = selectDebtors(today, search);
    const rows = await sql.all<Debtor & DebtorCursor>(`${statement} LIMIT ${PAGE_SIZE}`, params);
    return pageOf(rows, ({ currencyRank, amount, contactId }) => ({ currencyRank, amount, contactId }));
  },
);
