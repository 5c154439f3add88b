import type { Flag } from "@/database/sql";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";

export type AccountKind = "cash" | "bank";

export interface Account {
  id: number;
  name: string;
  kind: AccountKind;
  currency: Currency;
  openingBalance: Money;
  isDefault: Flag;
  archived: Flag;
  balance: Money;
}

/** For `accounts a`. */
export const ACCOUNT_COLUMNS = `a.id, a.name, a.kind, a.currency, a.opening_balance AS openingBalance,
  a.is_default AS isDefault, a.archived,
  a.opening_balance + coalesce((SELECT change FROM account_totals WHERE account_id = a.id), 0) AS balance`;

/** For `account_counts c`. Voiding a difference takes its count back. */
export const COUNT_STANDS = "(SELECT voided FROM payments WHERE id = c.payment_id) IS NOT 1";

/** The date of an account's last count, of those that meet a condition on `c`. Both are SQL. */
export const lastCountOf = (accountId: string, where: string = "1"): string => `(
  SELECT c.date FROM account_counts c WHERE c.account_id = ${accountId} AND ${where} AND ${COUNT_STANDS}
  ORDER BY c.date DESC LIMIT 1)`;
