import { isDate, isFlag, isOneOf } from "./checks";
import type { SchemaPart } from "./part";

export const CONTACTS: SchemaPart = {
  tables: {
    contacts: `(
      -- AUTOINCREMENT, so that a kept cart never finds someone else under a deleted contact's id.
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      type TEXT NOT NULL CHECK (${isOneOf("type", "customer", "supplier", "both")}),
      name TEXT NOT NULL CHECK (name <> ''),
      phone TEXT,
      email TEXT,
      currency TEXT NOT NULL CHECK (length(currency) = 3),
      payment_term_days INTEGER NOT NULL CHECK (payment_term_days >= 0),
      price_list_id INTEGER REFERENCES price_lists ON DELETE SET NULL,
      no_vat INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("no_vat")}),
      address TEXT,
      tax_number TEXT,
      note TEXT,
      credit_limit INTEGER CHECK (credit_limit >= 0),
      language TEXT,
      archived INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("archived")}),
      created_on TEXT NOT NULL CHECK (${isDate("created_on")}),
      -- Folded, and begins with the name, so it also sorts.
      search TEXT NOT NULL
    ) STRICT`,
  },
  indexes: "CREATE INDEX contacts_by_name ON contacts (search);",
};
