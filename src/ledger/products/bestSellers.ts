import { query } from "../book";
import { PRODUCT_COLUMNS, type Product } from "./model";

export const BEST_SELLERS = 16;

/**
 * The products sold most often in the latest month with sales and the one before it. A shop that has sold
 * fewer gets its other products after them, by name.
 */
export const bestSellers = query(async ({ sql }): Promise<Product[]> => {
  const sold = await sql.all<Product>(
    `WITH since AS MATERIALIZED (SELECT strftime('%Y-%m', (SELECT max(month) FROM product_sales) || '-01', '-1 month'))
     SELECT ${PRODUCT_COLUMNS} FROM (
       SELECT product_id, sum(times_sold) AS times FROM product_sales WHERE month >= (SELECT * FROM since)
       GROUP BY product_id HAVING times > 0
     ) CROSS JOIN products p ON p.id = product_id
     WHERE NOT p.archived ORDER BY times DESC, p.id LIMIT ${BEST_SELLERS}`,
  );
  if (sold.length === BEST_SELLERS) return sold;
  const others = await sql.all<Product>(
    `SELECT ${PRODUCT_COLUMNS} FROM products p
     WHERE NOT p.archived AND p.id NOT IN (SELECT value FROM json_each(?)) ORDER BY p.search, p.id LIMIT ?`,
    [JSON.stringify(sold.map(({ id }) => id)), BEST_SELLERS - sold.length],
  );
  return [...sold, ...others];
});
