/** In a trigger: +1 when an invoice starts to count or a return stops, and -1 the other way round. */
const SIGN = `iif((new.state = 'issued') = (new.type = 'invoice'), 1, -1)`;

export const QUEUE_LENGTH = 32;

/**
 * Adding a sale to `product_sales` changes a page for each product, and 32 sales together change few more. So
 * sales wait in a queue, and what a product has sold is its row there plus its rows in `uncounted_lines`.
 */
export const UNCOUNTED_SALES = `
CREATE TABLE uncounted_sales (
  place INTEGER PRIMARY KEY,
  document_id INTEGER NOT NULL REFERENCES documents,
  sign INTEGER NOT NULL CHECK (sign IN (-1, 1))
) STRICT;

CREATE VIEW uncounted_lines (month, currency, product_id, qty, revenue, times_sold) AS
  SELECT substr(issue_date, 1, 7), currency, product_id, sign * qty, sign * net, sign
  FROM uncounted_sales u CROSS JOIN documents d ON d.id = u.document_id
    CROSS JOIN document_lines l ON l.document_id = d.id
  WHERE product_id IS NOT NULL;

-- A million units are counted at once, so that a total which grows too large refuses that sale and no later one.
CREATE TRIGGER sales_counted AFTER INSERT ON uncounted_sales
WHEN new.place >= ${QUEUE_LENGTH} OR EXISTS (SELECT 1 FROM document_lines WHERE document_id = new.document_id AND qty >= 1000000000)
BEGIN
  INSERT INTO product_sales
    SELECT month, currency, product_id, sum(qty), sum(revenue), sum(times_sold) FROM uncounted_lines GROUP BY 1, 2, 3
    ON CONFLICT DO UPDATE SET
      qty = qty + excluded.qty, revenue = revenue + excluded.revenue, times_sold = times_sold + excluded.times_sold;
  DELETE FROM uncounted_sales;
END;

DROP TRIGGER document_counted;
CREATE TRIGGER document_counted AFTER UPDATE OF state ON documents
WHEN new.type IN ('invoice', 'return') AND (old.state = 'issued') <> (new.state = 'issued') BEGIN
  INSERT INTO month_totals
    VALUES (substr(new.issue_date, 1, 7), new.currency, new.direction, ${SIGN} * new.subtotal, ${SIGN} * new.vat_total)
    ON CONFLICT DO UPDATE SET net = net + excluded.net, vat = vat + excluded.vat;
  INSERT INTO uncounted_sales (document_id, sign) SELECT new.id, ${SIGN} WHERE new.direction = 'sale';
  INSERT INTO product_costs
    SELECT product_id, ${SIGN} * qty, ${SIGN} * net FROM document_lines
    WHERE new.direction = 'purchase' AND new.currency = (SELECT base_currency FROM business)
      AND document_id = new.id AND product_id IS NOT NULL
    ON CONFLICT DO UPDATE SET qty = qty + excluded.qty, value = value + excluded.value;
END;
`;
