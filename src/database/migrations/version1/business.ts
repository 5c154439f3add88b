export const BUSINESS_SCHEMA = `
CREATE TABLE business (
  id TEXT NOT NULL,
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  name TEXT NOT NULL CHECK (name <> ''),
  base_currency TEXT NOT NULL CHECK (length(base_currency) = 3),
  country TEXT NOT NULL,
  default_vat INTEGER NOT NULL CHECK (default_vat BETWEEN 0 AND 100000),
  prices_include_vat INTEGER NOT NULL CHECK (prices_include_vat IN (0, 1)),
  language TEXT NOT NULL,
  is_pro INTEGER NOT NULL DEFAULT 0 CHECK (is_pro IN (0, 1)),
  alert_hour INTEGER NOT NULL DEFAULT 9 CHECK (alert_hour BETWEEN 0 AND 23),
  low_stock_alerts INTEGER NOT NULL DEFAULT 1 CHECK (low_stock_alerts IN (0, 1)),
  address TEXT,
  phone TEXT,
  tax_number TEXT,
  payment_details TEXT,
  -- The day of the first operation that no backup holds yet.
  unsaved_since TEXT,
  last_backup_on TEXT
) STRICT;

-- Unfinished work, such as the cart, kept so that it survives the app being killed.
CREATE TABLE drafts (
  name TEXT PRIMARY KEY,
  token TEXT NOT NULL,
  content TEXT NOT NULL CHECK (json_valid(content))
) STRICT;

-- The latest forms that were saved, with their results, so that saving one again changes nothing.
CREATE TABLE saved_forms (
  id INTEGER PRIMARY KEY,
  token TEXT NOT NULL,
  result TEXT NOT NULL CHECK (json_valid(result))
) STRICT;

-- At least 40 are kept. Older ones go 20 at a time, so that most saves write one page here.
CREATE TRIGGER form_saved AFTER INSERT ON saved_forms BEGIN
  DELETE FROM drafts WHERE token = new.token;
  DELETE FROM saved_forms WHERE id <= new.id - new.id % 20 - 40;
END;
`;
