import { first, type Sql } from "@/database/sql";
import { query } from "../book";
import { BUSINESS_COLUMNS, type Business } from "./model";

export const THE_BUSINESS = `SELECT ${BUSINESS_COLUMNS} FROM business`;

/** Null until onboarding is done. */
export const businessDetails = query(
  async ({ sql }): Promise<Business | null> => (await first<Business>(sql, THE_BUSINESS)) ?? null,
);

export const baseCurrencyIsFixed = query(({ sql }): Promise<boolean> => holdsAmounts(sql));

export async function holdsAmounts(sql: Sql): Promise<boolean> {
  const found = await first(
    sql,
    `SELECT 1 WHERE EXISTS (SELECT 1 FROM documents) OR EXISTS (SELECT 1 FROM payments) OR EXISTS (SELECT 1 FROM entries)
       OR EXISTS (SELECT 1 FROM product_costs) OR EXISTS (SELECT 1 FROM accounts WHERE opening_balance <> 0)
       OR EXISTS (SELECT 1 FROM products WHERE purchase_price > 0 OR sale_price > 0)
       OR EXISTS (SELECT 1 FROM contacts WHERE credit_limit > 0)`,
  );
  return found !== undefined;
}
