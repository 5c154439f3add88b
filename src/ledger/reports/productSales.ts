/** The running totals, and the lines of the latest sales, which are not in them yet. */
export const SALES_TABLES = ["product_sales", "uncounted_lines"];

/** Selects month, currency, product_id, qty, revenue and times_sold, in rows that are still to be summed. */
export const productSales = (where: string): string =>
  SALES_TABLES.map((table) => `SELECT * FROM ${table} WHERE ${where}`).join(" UNION ALL ");
