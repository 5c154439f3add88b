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
