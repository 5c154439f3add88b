import { first, type Flag, type Sql } from "@/database/sql";
import { query } from "../book";
import type { IsoDate } from "../dates/calendar";
import { refuse } from "../refusal";
import { ACCOUNT_COLUMNS, lastCountOf, type Account } from "./model";

/** Archived ones too. The default comes first. */
export const loadAccounts = (sql: Sql): Promise<Account[]> =>
  sql.all(`SELECT ${ACCOUNT_COLUMNS} FROM accounts a ORDER BY archived, is_default DESC, id`);

export const allAccounts = query(({ sql }): Promise<Account[]> => loadAccounts(sql));

export interface AccountDetails extends Account {
  /** It has a payment, voided or not, so its currency is fixed and it cannot be deleted. */
  isUsed: Flag;
  firstPaymentOn: IsoDate | null;
  lastCountOn: IsoDate | null;
}

/** Selects the `AccountDetails` of `$id`, where null stands for the default account. */
export const ACCOUNT_DETAILS = `SELECT *, firstPaymentOn IS NOT NULL AS isUsed FROM (
  SELECT ${ACCOUNT_COLUMNS}, (SELECT min(date) FROM payments WHERE account_id = a.id) AS firstPaymentOn,
    ${lastCountOf("a.id")} AS lastCountOn
  FROM accounts a WHERE coalesce(a.id = $id, a.is_default))`;

export async function loadAccount(sql: Sql, id: number | null): Promise<AccountDetails> {
  return (await first<AccountDetails>(sql, ACCOUNT_DETAILS, { id })) ?? refuse("notFound");
}

export const accountDetails = query(({ sql }, id: number | null): Promise<AccountDetails> =>
  loadAccount(sql, id),
);
