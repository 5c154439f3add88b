import { COUNT_STANDS } from "../accounts/model";
import { query } from "../book";
import type { IsoDate } from "../dates/calendar";
import { STOCK_COUNT_STANDS } from "../stock/model";
import { IS_OWN_PAYMENT } from "./ownPayments";

/** A count of a document's goods or of its money, finished or not, on or after its day. */
export interface CountSince {
  of: "goods" | "money";
  /** The product or the account. */
  name: string;
  date: IsoDate;
}

/** The first of each kind. Cancelling after one of these means one of two things, and only the owner knows which. */
export const countsSince = query(({ sql, today }, id: number): Promise<CountSince[]> =>
  sql.all(
    `SELECT 'goods' AS of, (SELECT name FROM products WHERE id = product_id) AS name, min(date) AS date FROM (
       SELECT c.product_id, c.date FROM stock_movements m CROSS JOIN stock_counts c USING (product_id, warehouse_id)
       WHERE m.document_id = $id AND c.date BETWEEN m.date AND $today AND ${STOCK_COUNT_STANDS}
       UNION ALL
       SELECT c.product_id, min(c.date, $today) FROM stock_movements m CROSS JOIN open_counts c USING (product_id, warehouse_id)
       WHERE m.document_id = $id AND min(c.date, $today) >= m.date
     ) HAVING count(*) > 0
     UNION ALL
     SELECT 'money', (SELECT name FROM accounts WHERE id = c.account_id), min(c.date)
     FROM payments m CROSS JOIN account_counts c ON c.account_id = m.account_id
     WHERE m.document_id = $id AND ${IS_OWN_PAYMENT} AND c.date BETWEEN m.date AND $today
       AND ${COUNT_STANDS} HAVING count(*) > 0`,
    { id, today },
  ),
);
