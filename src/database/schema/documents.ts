import { isDate, isDecimal, isFlag, isOneOf } from "./checks";
import type { SchemaPart } from "./part";

/** The stock units of a line. Its pack is whole thousandths, and so is this. */
export const unitsOfLine = (line: string): string =>
  `coalesce(${line}.qty * ${line}.pack_size / 1000, ${line}.qty)`;

/** All but the plain sales invoices, which are most of a book. A query that reads their indexes says the same. */
export const RARE_DOCUMENT = "(type <> 'invoice' OR side <> 'sale' OR stage IS NOT NULL)";
export const STAGE = "ifnull(stage, '')";

export const DOCUMENTS: SchemaPart = {
  tables: {
    documents: `(
      id INTEGER PRIMARY KEY,
      type TEXT NOT NULL CHECK (${isOneOf("type", "quote", "order", "invoice", "delivery", "return")}),
      side TEXT NOT NULL CHECK (side IN ('sale', 'purchase')),
      state TEXT NOT NULL DEFAULT 'draft' CHECK (${isOneOf("state", "draft", "issued", "cancelled")}),
      number TEXT CHECK ((number IS NULL) = (state = 'draft')),
      -- Null for a walk-in.
      contact_id INTEGER REFERENCES contacts,
      warehouse_id INTEGER NOT NULL REFERENCES warehouses,
      currency TEXT NOT NULL CHECK (length(currency) = 3),
      -- Base currency for 1 of its own, which gives a purchase's goods a cost.
      rate TEXT CHECK (${isDecimal("rate")}),
      issue_date TEXT NOT NULL CHECK (${isDate("issue_date")}),
      due_date TEXT CHECK (${isDate("due_date")} AND due_date >= issue_date),
      -- What it was converted from, or the invoice that a return is against.
      source_id INTEGER REFERENCES documents,
      -- The quote or order at the start of its chain. Null on that one itself.
      job_id INTEGER REFERENCES documents,
      -- The cancelled document that it is the mended copy of.
      corrects_id INTEGER REFERENCES documents,
      repeat_id INTEGER REFERENCES repeats ON DELETE SET NULL,
      -- The day on which its goods first moved, where that was by an earlier document of its chain.
      goods_date TEXT CHECK (${isDate("goods_date")}),
      -- Running totals: it has a follower that is not cancelled, and also nothing is left to take.
      followed INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("followed")}),
      converted INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("converted")}),
      -- The rest of an order has been given up.
      closed INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("closed")}),
      accepted INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("accepted")}),
      -- A draft for which no date was chosen, and which takes the day on which it is issued.
      undated INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("undated")}),
      -- It has not been shared since it was issued or revised.
      unsent INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("unsent")}),
      -- It moves stock when issued: a return, or the first invoice or delivery note of its chain.
      moves_stock INTEGER NOT NULL CHECK (${isFlag("moves_stock")}),
      prices_include_vat INTEGER NOT NULL CHECK (${isFlag("prices_include_vat")}),
      -- The amount off, the rounding step or the agreed total as it was asked for, for editing.
      bill TEXT CHECK (bill IS NULL OR json_valid(bill)),
      amount_off INTEGER NOT NULL DEFAULT 0 CHECK (amount_off >= 0),
      subtotal INTEGER NOT NULL CHECK (subtotal >= 0),
      vat_total INTEGER NOT NULL CHECK (vat_total >= 0),
      rounding INTEGER NOT NULL DEFAULT 0,
      total INTEGER NOT NULL CHECK (total = subtotal + vat_total + rounding AND total BETWEEN 0 AND 100000000000000),
      reference TEXT,
      notes TEXT,
      -- The standing terms with which it was shared.
      terms TEXT,
      -- Both parties as they were when it was issued.
      contact_name TEXT,
      contact_address TEXT,
      contact_tax_number TEXT,
      business_name TEXT,
      business_address TEXT,
      business_tax_number TEXT,
      -- Where it stands, apart from being paid. Null for a plain posted one, which so stays out of the index.
      stage TEXT AS (CASE WHEN state <> 'issued' THEN state WHEN converted THEN 'converted' WHEN followed THEN 'partial'
        WHEN type = 'order' OR accepted THEN 'accepted' WHEN type = 'quote' THEN 'sent'
        WHEN type = 'delivery' AND moves_stock THEN 'uninvoiced' END)
    ) STRICT`,

    document_lines: `(
      document_id INTEGER NOT NULL REFERENCES documents ON DELETE CASCADE,
      position INTEGER NOT NULL CHECK (position >= 0),
      -- The line of the document's source that it takes or returns.
      source_position INTEGER,
      product_id INTEGER REFERENCES products,
      description TEXT NOT NULL CHECK (description <> ''),
      qty INTEGER NOT NULL CHECK (qty > 0),
      -- The name of its pack or unit, and the stock units in that pack.
      unit TEXT,
      pack_size INTEGER CHECK (pack_size > 0),
      unit_price TEXT NOT NULL CHECK (${isDecimal("unit_price")}),
      vat_rate INTEGER NOT NULL CHECK (vat_rate BETWEEN 0 AND 100000),
      discount INTEGER NOT NULL CHECK (discount BETWEEN 0 AND 100000),
      -- Its part of the amount off the bill.
      share INTEGER NOT NULL DEFAULT 0 CHECK (share >= 0),
      net INTEGER NOT NULL CHECK (net >= 0),
      vat INTEGER NOT NULL CHECK (vat >= 0),
      -- Of a product that was sold, delivered or taken back: its purchase price when the goods left.
      purchase_price TEXT CHECK (${isDecimal("purchase_price")}),
      -- A running total for those lines, in the base currency. Null while it is unknown.
      cost INTEGER,
      PRIMARY KEY (document_id, position)
    ) STRICT, WITHOUT ROWID`,

    number_sequences: `(
      prefix TEXT NOT NULL,
      year TEXT NOT NULL,
      last_used INTEGER NOT NULL CHECK (last_used >= 0),
      -- Where the owner has said that the series goes on. It holds until that number is used.
      set_next INTEGER CHECK (set_next > 0),
      PRIMARY KEY (prefix, year)
    ) STRICT, WITHOUT ROWID`,

    // An invoice that comes round again. Each is a copy of the latest one that stands.
    repeats: `(
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      every TEXT NOT NULL CHECK (${isOneOf("every", "week", "month", "quarter", "year")}),
      -- Every date is counted from this one, so that a short month does not shift those after it.
      first_date TEXT NOT NULL CHECK (${isDate("first_date")}),
      last_date TEXT CHECK (${isDate("last_date")}),
      -- The first date that is neither issued nor skipped, and the later ones that are, as a JSON array.
      next_date TEXT NOT NULL CHECK (${isDate("next_date")}),
      done_early TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(done_early))
    ) STRICT`,

    // Names under which a contact's older documents still stand, for the search.
    former_names: `(
      contact_id INTEGER NOT NULL REFERENCES contacts ON DELETE CASCADE,
      name TEXT NOT NULL,
      PRIMARY KEY (contact_id, name)
    ) STRICT, WITHOUT ROWID`,

    logo: `(
      only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
      -- A data URI, so that a page prints it without reading a file.
      picture TEXT NOT NULL CHECK (picture GLOB 'data:image/*')
    ) STRICT`,
  },
  indexes: `
    CREATE UNIQUE INDEX documents_by_number ON documents (number) WHERE number IS NOT NULL;
    CREATE INDEX documents_by_date ON documents (issue_date);
    CREATE INDEX documents_by_type ON documents (type, side, issue_date);
    CREATE INDEX documents_by_contact ON documents (contact_id, issue_date) WHERE contact_id IS NOT NULL;
    CREATE INDEX documents_by_source ON documents (source_id) WHERE source_id IS NOT NULL;
    CREATE INDEX documents_by_job ON documents (job_id) WHERE job_id IS NOT NULL;
    CREATE INDEX corrections ON documents (corrects_id) WHERE corrects_id IS NOT NULL;
    CREATE INDEX documents_by_repeat ON documents (repeat_id, issue_date) WHERE repeat_id IS NOT NULL;
    CREATE INDEX pending_orders ON documents (issue_date) WHERE type = 'order' AND state <> 'cancelled' AND NOT converted;
    CREATE INDEX rare_documents ON documents (side, type, ${STAGE}, issue_date) WHERE ${RARE_DOCUMENT};
    CREATE INDEX rare_by_contact ON documents (contact_id, side, type, ${STAGE}, issue_date) WHERE ${RARE_DOCUMENT};
    CREATE INDEX references_by_date ON documents (issue_date, reference, contact_id) WHERE reference IS NOT NULL;
    CREATE INDEX documents_by_reference ON documents (reference COLLATE NOCASE) WHERE reference IS NOT NULL;
    CREATE INDEX unpriced_lines ON document_lines (product_id) WHERE purchase_price = '0';`,
};
