import { isDate, isFlag } from "./checks";
import type { SchemaPart } from "./part";

const NAMED_VALUES = `(
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL CHECK (json_valid(value))
) STRICT`;

export const BUSINESS: SchemaPart = {
  tables: {
    business: `(
      id TEXT NOT NULL,
      only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
      name TEXT NOT NULL CHECK (name <> ''),
      base_currency TEXT NOT NULL CHECK (length(base_currency) = 3),
      country TEXT NOT NULL,
      default_vat INTEGER NOT NULL CHECK (default_vat BETWEEN 0 AND 100000),
      prices_include_vat INTEGER NOT NULL CHECK (${isFlag("prices_include_vat")}),
      language TEXT NOT NULL,
      is_pro INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("is_pro")}),
      alert_hour INTEGER NOT NULL DEFAULT 9 CHECK (alert_hour BETWEEN 0 AND 23),
      low_stock_alerts INTEGER NOT NULL DEFAULT 1 CHECK (${isFlag("low_stock_alerts")}),
      address TEXT,
      phone TEXT,
      email TEXT,
      tax_number TEXT,
      -- What the owner calls VAT, such as GST. Null is the language's own word.
      tax_name TEXT,
      payment_details TEXT,
      -- For new customers.
      payment_term_days INTEGER NOT NULL DEFAULT 30 CHECK (payment_term_days >= 0),
      -- The day of the first operation that no backup holds yet.
      unsaved_since TEXT,
      -- Likewise for the folder of automatic backups.
      unfiled_since TEXT,
      last_backup_on TEXT
    ) STRICT`,

    // The owner's choices that no figure depends on.
    preferences: NAMED_VALUES,

    // What is about the phone and not about these books, so it passes to those that replace them.
    device_notes: NAMED_VALUES,

    // A cart, a count or a document that is being typed, kept so that it survives the app being killed.
    unfinished_work: `(
      kind TEXT NOT NULL,
      -- Tells apart several of one kind.
      key TEXT NOT NULL,
      token TEXT NOT NULL,
      content TEXT NOT NULL CHECK (json_valid(content)),
      PRIMARY KEY (kind, key)
    ) STRICT`,

    // The latest forms that were saved, with their results, so that saving one again changes nothing.
    saved_forms: `(
      slot INTEGER PRIMARY KEY,
      turn INTEGER NOT NULL,
      token TEXT NOT NULL,
      result TEXT NOT NULL CHECK (json_valid(result))
    ) STRICT`,

    // An import or a change of many prices, with what it takes to undo it.
    bulk_changes: `(
      id INTEGER PRIMARY KEY,
      kind TEXT NOT NULL,
      date TEXT NOT NULL CHECK (${isDate("date")}),
      undo TEXT NOT NULL CHECK (json_valid(undo)),
      undone INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("undone")})
    ) STRICT`,

    // Periods whose VAT has been filed, and may not change.
    filed_periods: `(
      first_day TEXT PRIMARY KEY CHECK (${isDate("first_day")}),
      last_day TEXT NOT NULL CHECK (${isDate("last_day")} AND last_day >= first_day),
      filed_on TEXT NOT NULL CHECK (${isDate("filed_on")})
    ) STRICT, WITHOUT ROWID`,
  },
};
