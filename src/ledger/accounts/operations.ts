import { insertRow } from "@/database/rows";
import { operation } from "../book";
import { checkCurrency, type Currency } from "../money/currency";
import { checkSigned, type Money } from "../money/units";
import { requiredName } from "../text/fields";
import type { AccountKind } from "./model";

export interface AccountFields {
  name: string;
  kind: AccountKind;
  currency?: Currency;
  openingBalance?: Money;
}

export const addAccount = operation(({ sql, business }, fields: AccountFields): Promise<number> =>
  insertRow(sql, "accounts", {
    name: requiredName(fields.name),
    kind: fields.kind,
    currency: checkCurrency(fields.currency ?? business.baseCurrency),
    opening_balance: checkSigned(fields.openingBalance ?? 0, "openingBalance"),
  }),
);
