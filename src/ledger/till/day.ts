import { one, type Sql } from "@/database/sql";
import type { AccountKind } from "../accounts/model";
import { query } from "../book";
import type { IsoDate } from "../dates/calendar";
import type { DocumentState } from "../documents/model";
import { IS_OWN_PAYMENT } from "../documents/ownPayments";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";

export interface SaleOfDay {
  id: number;
  type: "invoice" | "return";
  state: Exclude<DocumentState, "draft">;
  number: string;
  currency: Currency;
  total: Money;
  contactName: string | null;
  /** What its first few lines are. */
  items: string[];
  /** The accounts that it was paid into, or refunded from, there and then. */
  accounts: string[];
  onCredit: Money;
}

export interface DayInCurrency {
  currency: Currency;
  /** Invoices less returns, with VAT. */
  sold: Money;
  saleCount: number;
  /** What that day's sales left owing when they were made. */
  creditGiven: Money;
}

/** Money from customers, less money given back to them. */
export interface AccountTakings {
  id: number;
  name: string;
  kind: AccountKind;
  currency: Currency;
  taken: Money;
  /** The part of it that was no sale's own payment, such as a debt that was collected. */
  collected: Money;
}

export interface DaySummary {
  currencies: DayInCurrency[];
  accounts: AccountTakings[];
}

export interface DayOfSales extends Page<SaleOfDay, number> {
  /** On the first page. */
  summary?: DaySummary;
}

const OF_THE_DAY = `documents d INDEXED BY documents_by_type
  WHERE d.type IN ('invoice', 'return') AND d.side = 'sale' AND d.issue_date = $date AND d.state <> 'draft'`;

/** What was not covered by an invoice's own payments, credit that the customer already had, or a return that day. */
const ON_CREDIT = `coalesce((
  SELECT debt.amount - (
    SELECT coalesce(sum(a.amount), 0) FROM allocations a CROSS JOIN entries credit ON credit.id = a.credit_id
    WHERE a.debt_id = debt.id AND (credit.id < debt.id OR (credit.kind = 'return' AND credit.date = debt.date) OR EXISTS (
      SELECT 1 FROM payments WHERE id = credit.payment_id AND kind = 'invoice' AND document_id = d.id)))
  FROM entries debt WHERE debt.document_id = d.id AND debt.kind = 'invoice' AND NOT debt.voided), 0)`;

async function summaryOf(sql: Sql, date: IsoDate): Promise<DaySummary> {
  const row = await one<Record<keyof DaySummary, string>>(
    sql,
    `SELECT (
       SELECT json_group_array(json_object('currency', currency, 'sold', sold, 'saleCount', sales, 'creditGiven', given))
       FROM (
         SELECT d.currency, sum(iif(d.type = 'invoice', d.total, -d.total)) AS sold, sum(d.type = 'invoice') AS sales,
           sum(${ON_CREDIT}) AS given
         FROM ${OF_THE_DAY} AND d.state = 'issued' GROUP BY d.currency)
     ) AS currencies, (
       SELECT json_group_array(json_object('id', id, 'name', name, 'kind', kind, 'currency', currency,
         'taken', taken, 'collected', collected))
       FROM (
         SELECT accounts.id, name, accounts.kind, accounts.currency, sum(iif(direction = 'in', amount, -amount)) AS taken,
           sum(iif(direction = 'in' AND m.kind = 'plain', amount, 0)) AS collected
         FROM accounts CROSS JOIN payments m ON m.account_id = accounts.id
         WHERE m.date = $date AND m.side = 'sale' AND NOT m.voided GROUP BY accounts.id)
     ) AS accounts`,
    { date },
  );
  return { currencies: JSON.parse(row.currencies), accounts: JSON.parse(row.accounts) };
}

const ITEMS_NAMED = 4;

/** A day's sales and returns, the latest first. */
export const dayOfSales = query(
  async ({ sql }, { date, after }: { date: IsoDate; after?: number }): Promise<DayOfSales> => {
    const rows = await sql.all<Omit<SaleOfDay, "items" | "accounts"> & { items: string; accounts: string }>(
      `SELECT d.id, d.type, d.state, d.number, d.currency, d.total, ${ON_CREDIT} AS onCredit,
         (SELECT name FROM contacts WHERE id = d.contact_id) AS contactName,
         (SELECT json_group_array(description) FROM document_lines
           WHERE document_id = d.id AND position < ${ITEMS_NAMED}) AS items,
         (SELECT json_group_array(DISTINCT a.name) FROM payments m CROSS JOIN accounts a ON a.id = m.account_id
           WHERE m.document_id = d.id AND ${IS_OWN_PAYMENT}) AS accounts
       FROM (SELECT d.id FROM ${OF_THE_DAY} AND d.id < $before ORDER BY d.id DESC LIMIT ${PAGE_SIZE}) listed
         CROSS JOIN documents d ON d.id = listed.id ORDER BY d.id DESC`,
      { date, before: after ?? Number.MAX_SAFE_INTEGER },
    );
    const sales = rows.map((row) => ({
      ...row,
      items: JSON.parse(row.items),
      accounts: JSON.parse(row.accounts),
    }));
    return { ...pageOf(sales, ({ id }) => id), summary: after ? undefined : await summaryOf(sql, date) };
  },
);
