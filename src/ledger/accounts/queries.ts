import { query } from "../book";
import { ACCOUNT_COLUMNS, type Account } from "./model";

/** Archived ones too. The default comes first. */
export const allAccounts = query(({ sql }): Promise<Account[]> =>
  sql.all(`SELECT ${ACCOUNT_COLUMNS} FROM accounts a ORDER BY archived, is_default DESC, id`),
);
