import { first, type Sql } from "@/database/sql";
import { query } from "../book";
import { BUSINESS_COLUMNS, type Business } from "./model";

export async function loadBusiness(sql: Sql): Promise<Business | null> {
  const row = await first<Omit<Business, "preferences"> & { preferences: string }>(
    sql,
    `SELECT ${BUSINESS_COLUMNS} FROM business`,
  );
  return row ? { ...row, preferences: JSON.parse(row.preferences) } : null;
}

/** Null until onboarding is done. */
export const businessDetails = query(({ sql }): Promise<Business | null> => loadBusiness(sql));

export const baseCurrencyIsFixed = query(({ sql }): Promise<boolean> => holdsAmounts(sql));

export async function holdsAmounts(sql: Sql): Promise<boolean> {
  const found = await first(
    sql,
    `SELECT 1 WHERE EXISTS (SELECT 1 FROM documents) OR EXISTS (SELECT 1 FROM payments) OR EXISTS (SELECT 1 FROM entries)
       OR EXISTS (SELECT 1 FROM product_averages) OR EXISTS (SELECT 1 FROM accounts WHERE opening_balance <> 0)
       OR EXISTS (SELECT 1 FROM products WHERE coalesce(first_purchase_price, sale_price) <> '0')
       OR EXISTS (SELECT 1 FROM packs WHERE purchase_price <> '0' OR sale_price <> '0') OR EXISTS (SELECT 1 FROM list_prices)
       OR EXISTS (SELECT 1 FROM contacts WHERE credit_limit > 0)`,
  );
  return found !== undefined;
}
