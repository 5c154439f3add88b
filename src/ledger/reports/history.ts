/** Issued invoices and returns with their lines, for `documents d` and `document_lines l`. Add conditions with AND. */
export const COUNTED_LINES = `documents d CROSS JOIN document_lines l ON l.document_id = d.id
  WHERE d.type IN ('invoice', 'return') AND d.state = 'issued' AND l.product_id IS NOT NULL`;

/** An invoice counts up and a return down. */
export const SIGN = "iif(d.type = 'invoice', 1, -1)";

/** All that entered the average cost after the date in `$after`, as product_id, qty and value. */
export const COSTS_AFTER = `
  SELECT m.product_id, m.qty, m.cost_value AS value
  FROM stock_batches b CROSS JOIN stock_movements m ON m.batch_id = b.id WHERE b.date > $after AND m.cost_value <> 0
  UNION ALL
  SELECT l.product_id, ${SIGN} * l.qty, ${SIGN} * l.net FROM ${COUNTED_LINES}
    AND d.direction = 'purchase' AND d.issue_date > $after AND d.currency = (SELECT base_currency FROM business)`;
