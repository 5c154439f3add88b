import { isDate, isOneOf, staysExact } from "./checks";

/** In a trigger: +1 when an invoice starts to count or a return stops, and -1 the other way round. */
const SIGN = `iif((new.state = 'issued') = (new.type = 'invoice'), 1, -1)`;

/** Where a document stands, as the list filters by it. Null for a plain posted one, which so stays out of the index. */
export const DOCUMENT_STAGE = `(CASE WHEN state <> 'issued' THEN state WHEN converted THEN 'converted'
  WHEN type = 'order' OR accepted THEN 'accepted' WHEN type = 'quote' THEN 'sent'
  WHEN type = 'delivery' AND moves_stock THEN 'uninvoiced' END)`;

export const DOCUMENTS_SCHEMA = `
CREATE TABLE documents (
  id INTEGER PRIMARY KEY,
  type TEXT NOT NULL CHECK (${isOneOf("type", "quote", "order", "invoice", "delivery", "return")}),
  direction TEXT NOT NULL CHECK (direction IN ('sale', 'purchase')),
  state TEXT NOT NULL DEFAULT 'draft' CHECK (${isOneOf("state", "draft", "issued", "cancelled")}),
  number TEXT CHECK ((number IS NULL) = (state = 'draft')),
  -- Null for a walk-in.
  contact_id INTEGER REFERENCES contacts,
  warehouse_id INTEGER NOT NULL REFERENCES warehouses,
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  issue_date TEXT NOT NULL CHECK (${isDate("issue_date")}),
  due_date TEXT CHECK (${isDate("due_date")} AND due_date >= issue_date),
  -- What it was converted from, or the invoice that a return is against.
  source_id INTEGER REFERENCES documents,
  -- It has a follower that is not cancelled.
  converted INTEGER NOT NULL DEFAULT 0 CHECK (converted IN (0, 1)),
  accepted INTEGER NOT NULL DEFAULT 0 CHECK (accepted IN (0, 1)),
  -- It moves stock when issued: a return, or the first invoice or delivery note of its chain.
  moves_stock INTEGER NOT NULL CHECK (moves_stock IN (0, 1)),
  prices_include_vat INTEGER NOT NULL CHECK (prices_include_vat IN (0, 1)),
  subtotal INTEGER NOT NULL CHECK (subtotal >= 0),
  vat_total INTEGER NOT NULL CHECK (vat_total >= 0),
  total INTEGER NOT NULL CHECK (total = subtotal + vat_total AND total <= 100000000000000),
  reference TEXT,
  notes TEXT,
  -- Both parties as they were when it was issued.
  contact_name TEXT,
  contact_address TEXT,
  contact_tax_number TEXT,
  business_name TEXT,
  business_address TEXT,
  business_tax_number TEXT
) STRICT;
CREATE UNIQUE INDEX documents_by_number ON documents (number) WHERE number IS NOT NULL;
CREATE INDEX documents_by_date ON documents (issue_date);
CREATE INDEX documents_by_type ON documents (type, direction, issue_date);
CREATE INDEX documents_by_contact ON documents (contact_id, issue_date) WHERE contact_id IS NOT NULL;
CREATE INDEX documents_by_source ON documents (source_id) WHERE source_id IS NOT NULL;
CREATE INDEX pending_orders ON documents (issue_date) WHERE type = 'order' AND state <> 'cancelled' AND NOT converted;
CREATE INDEX documents_by_stage ON documents (${DOCUMENT_STAGE}, type, direction, issue_date)
  WHERE ${DOCUMENT_STAGE} IS NOT NULL;
-- A contact's other documents all have an entry, or follow from an invoice that has one.
CREATE INDEX staged_by_contact ON documents (contact_id, direction)
  WHERE contact_id IS NOT NULL AND ${DOCUMENT_STAGE} IS NOT NULL;
CREATE INDEX documents_by_reference ON documents (reference COLLATE NOCASE) WHERE reference IS NOT NULL;

CREATE TABLE document_lines (
  document_id INTEGER NOT NULL REFERENCES documents ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position >= 0),
  product_id INTEGER REFERENCES products,
  description TEXT NOT NULL CHECK (description <> ''),
  qty INTEGER NOT NULL CHECK (qty > 0),
  unit_price INTEGER NOT NULL CHECK (unit_price >= 0),
  vat_rate INTEGER NOT NULL CHECK (vat_rate BETWEEN 0 AND 100000),
  discount INTEGER NOT NULL CHECK (discount BETWEEN 0 AND 100000),
  net INTEGER NOT NULL CHECK (net >= 0),
  vat INTEGER NOT NULL CHECK (vat >= 0),
  -- On a return: the position of the invoice's line.
  source_position INTEGER,
  PRIMARY KEY (document_id, position)
) STRICT, WITHOUT ROWID;

CREATE TABLE number_sequences (
  prefix TEXT NOT NULL,
  year TEXT NOT NULL,
  last_used INTEGER NOT NULL CHECK (last_used >= 0),
  PRIMARY KEY (prefix, year)
) STRICT, WITHOUT ROWID;

-- Running totals of invoices less returns.
CREATE TABLE month_totals (
  month TEXT NOT NULL,
  currency TEXT NOT NULL,
  direction TEXT NOT NULL,
  net INTEGER NOT NULL,
  vat INTEGER NOT NULL,
  PRIMARY KEY (month, currency, direction),
  ${staysExact("net", "vat")}
) STRICT, WITHOUT ROWID;

CREATE TABLE product_sales (
  month TEXT NOT NULL,
  currency TEXT NOT NULL,
  product_id INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
  qty INTEGER NOT NULL,
  revenue INTEGER NOT NULL,
  -- Invoice lines less return lines, which ranks the best sellers.
  times_sold INTEGER NOT NULL,
  PRIMARY KEY (month, currency, product_id),
  ${staysExact("qty", "revenue")}
) STRICT, WITHOUT ROWID;

CREATE TRIGGER document_numbered AFTER UPDATE OF number ON documents WHEN old.number IS NULL BEGIN
  INSERT INTO number_sequences
    VALUES (substr(new.number, 1, 3), substr(new.number, 5, 4), CAST(substr(new.number, 10) AS INTEGER))
    ON CONFLICT DO UPDATE SET last_used = excluded.last_used;
END;

CREATE TRIGGER document_counted AFTER UPDATE OF state ON documents
WHEN new.type IN ('invoice', 'return') AND (old.state = 'issued') <> (new.state = 'issued') BEGIN
  INSERT INTO month_totals
    VALUES (substr(new.issue_date, 1, 7), new.currency, new.direction, ${SIGN} * new.subtotal, ${SIGN} * new.vat_total)
    ON CONFLICT DO UPDATE SET net = net + excluded.net, vat = vat + excluded.vat;
  INSERT INTO product_sales
    SELECT substr(new.issue_date, 1, 7), new.currency, product_id, ${SIGN} * qty, ${SIGN} * net, ${SIGN}
    FROM document_lines WHERE new.direction = 'sale' AND document_id = new.id AND product_id IS NOT NULL
    ON CONFLICT DO UPDATE SET
      qty = qty + excluded.qty, revenue = revenue + excluded.revenue, times_sold = times_sold + excluded.times_sold;
  INSERT INTO product_costs
    SELECT product_id, ${SIGN} * qty, ${SIGN} * net FROM document_lines
    WHERE new.direction = 'purchase' AND new.currency = (SELECT base_currency FROM business)
      AND document_id = new.id AND product_id IS NOT NULL
    ON CONFLICT DO UPDATE SET qty = qty + excluded.qty, value = value + excluded.value;
END;
`;
