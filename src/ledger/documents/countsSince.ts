import { query } from "../book";
import type { IsoDate } from "../dates/calendar";
import { IS_OWN_PAYMENT } from "./ownPayments";

/** A count of a document's goods or of its money, on or after its day. */
export interface CountSince {
  of: "goods" | "money";
  /** The product or the account. */
  name: string;
  date: IsoDate;
}

/** The first of each kind. Cancelling after one of these means one of two things, and only the owner knows which. */
export const countsSince = query(({ sql, today }, id: number): Promise<CountSince[]> =>
  sql.all(
    `SELECT 'goods' AS of, (SELECT name FROM products WHERE id = c.product_id) AS name, min(c.date) AS date
     FROM stock_movements m CROSS JOIN stock_counts c ON c.product_id = m.product_id AND c.warehouse_id = m.warehouse_id
     WHERE m.document_id = $id AND c.date BETWEEN m.date AND $today
       AND (SELECT undone FROM stock_batches WHERE id = c.batch_id) IS NOT 1 HAVING count(*) > 0
     UNION ALL
     SELECT 'money', (SELECT name FROM accounts WHERE id = c.account_id), min(c.date)
     FROM payments m CROSS JOIN account_counts c ON c.account_id = m.account_id
     WHERE m.document_id = $id AND ${IS_OWN_PAYMENT} AND c.date BETWEEN m.date AND $today
       AND (SELECT voided FROM payments WHERE id = c.payment_id) IS NOT 1 HAVING count(*) > 0`,
    { id, today },
  ),
);
