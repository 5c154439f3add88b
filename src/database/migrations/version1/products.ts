export const PRODUCTS_SCHEMA = `
CREATE TABLE products (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL CHECK (kind IN ('product', 'service')),
  archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
  min_stock INTEGER NOT NULL CHECK (min_stock >= 0),
  vat_rate INTEGER NOT NULL CHECK (vat_rate BETWEEN 0 AND 100000),
  purchase_price INTEGER NOT NULL CHECK (purchase_price >= 0),
  sale_price INTEGER NOT NULL CHECK (sale_price >= 0),
  name TEXT NOT NULL CHECK (name <> ''),
  sku TEXT,
  barcode TEXT,
  barcode_key TEXT UNIQUE CHECK ((barcode_key IS NULL) = (barcode IS NULL)),
  category TEXT,
  unit TEXT,
  -- Folded, and begins with the name, so it also sorts.
  search TEXT NOT NULL
) STRICT;
CREATE INDEX products_by_name ON products (search);
`;
