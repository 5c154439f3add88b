import { first, type Sql } from "@/database/sql";

export const COUNTED = [
  "contacts",
  "products",
  "documents",
  "payments",
  "movements",
  "accounts",
  "warehouses",
] as const;

/** Enough for the owner to tell one set of books from another. */
export interface BookSummary extends Record<(typeof COUNTED)[number], number> {
  businessId: string;
  name: string;
  language: string;
}

/** Null before onboarding. */
export async function summaryOf(sql: Sql): Promise<BookSummary | null> {
  const summary = await first<BookSummary>(
    sql,
    `SELECT id AS businessId, name, language,
       (SELECT count(*) FROM contacts) AS contacts, (SELECT count(*) FROM products) AS products,
       (SELECT count(*) FROM documents) AS documents, (SELECT count(*) FROM payments) AS payments,
       (SELECT count(*) FROM stock_movements) AS movements, (SELECT count(*) FROM accounts) AS accounts,
       (SELECT count(*) FROM warehouses WHERE NOT deleted) AS warehouses
     FROM business`,
  );
  return summary ?? null;
}
