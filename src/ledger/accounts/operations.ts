import { insertRow, updateRow } from "@/database/rows";
import { flag, type Sql } from "@/database/sql";
import { operation } from "../book";
import { withChanges } from "../changes";
import { checkCurrency, type Currency } from "../money/currency";
import { checkSigned, type Money } from "../money/units";
import { notArchived } from "../references";
import { refuse } from "../refusal";
import { freeName } from "../text/fields";
import type { AccountKind } from "./model";
import { noteMoneyMoved } from "./moved";
import { loadAccount } from "./queries";

export interface AccountFields {
  name: string;
  kind: AccountKind;
  currency?: Currency;
  openingBalance?: Money;
}

/** Accounts in one currency are offered side by side, so their names must differ. */
async function checkName(sql: Sql, typed: string, currency: Currency, ownId: number | null): Promise<string> {
  const others = await sql.all<{ name: string }>(
    "SELECT name FROM accounts WHERE currency = ? AND id IS NOT ?",
    [currency, ownId],
  );
  return freeName(typed, others);
}

export const addAccount = operation(async ({ sql, business }, fields: AccountFields): Promise<number> => {
  const currency = checkCurrency(fields.currency ?? business.baseCurrency);
  return insertRow(sql, "accounts", {
    name: await checkName(sql, fields.name, currency, null),
    kind: fields.kind,
    currency,
    opening_balance: checkSigned(fields.openingBalance ?? 0, "openingBalance"),
  });
});

/** What is left out stays as it is. */
export const updateAccount = operation(
  async (writing, { id, ...changes }: Partial<AccountFields> & { id: number }): Promise<void> => {
    const { sql } = writing;
    const account = await loadAccount(sql, id);
    const next = withChanges(account, changes);
    // An archived account stays at zero.
    if (next.openingBalance !== account.openingBalance) notArchived(account);
    if (next.currency !== account.currency) {
      if (account.isUsed) refuse("currencyFixed", { field: "currency" });
      await sql.run("DELETE FROM account_counts WHERE account_id = ?", [id]);
    }
    await updateRow(sql, "accounts", id, "name, kind, currency, opening_balance", [
      await checkName(sql, next.name, next.currency, id),
      next.kind,
      checkCurrency(next.currency),
      checkSigned(next.openingBalance, "openingBalance"),
    ]);
    noteMoneyMoved(writing, {
      accountId: id,
      date: "",
      change: next.openingBalance - account.openingBalance,
    });
  },
);

export const setDefaultAccount = operation(async ({ sql }, id: number): Promise<void> => {
  notArchived(await loadAccount(sql, id));
  await sql.run("UPDATE accounts SET is_default = 0 WHERE is_default");
  await sql.run("UPDATE accounts SET is_default = 1 WHERE id = ?", [id]);
});

export const archiveAccount = operation(
  async ({ sql }, { id, archived }: { id: number; archived: boolean }): Promise<void> => {
    const account = await loadAccount(sql, id);
    if (archived && account.isDefault) refuse("isDefault");
    if (archived && account.balance !== 0) refuse("accountNotEmpty");
    await sql.run("UPDATE accounts SET archived = ? WHERE id = ?", [flag(archived), id]);
  },
);

export const deleteAccount = operation(async ({ sql }, id: number): Promise<void> => {
  const account = await loadAccount(sql, id);
  if (account.isDefault) refuse("isDefault");
  if (account.isUsed) refuse("inUse");
  await sql.run("DELETE FROM accounts WHERE id = ?", [id]);
});
