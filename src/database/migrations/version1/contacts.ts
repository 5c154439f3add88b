import { isDate, isOneOf } from "./checks";

export const CONTACTS_SCHEMA = `
CREATE TABLE contacts (
  -- AUTOINCREMENT, so that a kept cart never finds someone else under a deleted contact's id.
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  type TEXT NOT NULL CHECK (${isOneOf("type", "customer", "supplier", "both")}),
  name TEXT NOT NULL CHECK (name <> ''),
  phone TEXT,
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  payment_term_days INTEGER NOT NULL CHECK (payment_term_days >= 0),
  address TEXT,
  tax_number TEXT,
  note TEXT,
  credit_limit INTEGER CHECK (credit_limit >= 0),
  language TEXT,
  archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
  created_on TEXT NOT NULL CHECK (${isDate("created_on")}),
  -- Folded, and begins with the name, so it also sorts.
  search TEXT NOT NULL
) STRICT;
CREATE INDEX contacts_by_name ON contacts (search);
`;
