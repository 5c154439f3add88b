import { isDecimal, isFlag } from "./checks";
import type { SchemaPart } from "./part";

export const PRODUCTS: SchemaPart = {
  tables: {
    products: `(
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      kind TEXT NOT NULL CHECK (kind IN ('product', 'service')),
      archived INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("archived")}),
      min_stock INTEGER NOT NULL CHECK (min_stock >= 0),
      vat_rate INTEGER NOT NULL CHECK (vat_rate BETWEEN 0 AND 100000),
      purchase_price TEXT NOT NULL CHECK (${isDecimal("purchase_price")}),
      sale_price TEXT NOT NULL CHECK (${isDecimal("sale_price")}),
      -- The first purchase price above 0 that it ever had.
      first_purchase_price TEXT CHECK (${isDecimal("first_purchase_price")}),
      name TEXT NOT NULL CHECK (name <> ''),
      sku TEXT,
      barcode TEXT,
      barcode_key TEXT UNIQUE CHECK ((barcode_key IS NULL) = (barcode IS NULL)),
      category TEXT,
      unit TEXT,
      -- Folded, and begins with the name, so it also sorts.
      search TEXT NOT NULL
    ) STRICT`,

    packs: `(
      -- AUTOINCREMENT, here and for a list's prices, so that undoing a price change never finds another's price.
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      product_id INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
      name TEXT NOT NULL CHECK (name <> ''),
      size INTEGER NOT NULL CHECK (size > 0),
      barcode TEXT,
      barcode_key TEXT UNIQUE CHECK ((barcode_key IS NULL) = (barcode IS NULL)),
      -- Null is its size times the product's.
      purchase_price TEXT CHECK (${isDecimal("purchase_price")}),
      sale_price TEXT CHECK (${isDecimal("sale_price")})
    ) STRICT`,

    price_lists: `(
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      name TEXT NOT NULL CHECK (name <> ''),
      currency TEXT NOT NULL CHECK (length(currency) = 3),
      -- Off everything that it has no price for.
      percent INTEGER NOT NULL CHECK (percent BETWEEN 0 AND 100000),
      -- Of a list that is one customer's alone. Its prices come before those of their group's list.
      contact_id INTEGER REFERENCES contacts ON DELETE CASCADE
    ) STRICT`,

    list_prices: `(
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      list_id INTEGER NOT NULL REFERENCES price_lists ON DELETE CASCADE,
      product_id INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
      -- Null for the product itself.
      pack_id INTEGER REFERENCES packs ON DELETE CASCADE,
      price TEXT NOT NULL CHECK (${isDecimal("price")})
    ) STRICT`,
  },
  indexes: `
    CREATE INDEX products_by_name ON products (search);
    CREATE INDEX products_by_sku ON products (sku COLLATE NOCASE) WHERE sku IS NOT NULL;
    CREATE INDEX products_with_vat ON products (vat_rate) WHERE vat_rate > 0 AND NOT archived;
    CREATE INDEX packs_by_product ON packs (product_id);
    CREATE UNIQUE INDEX one_own_list ON price_lists (contact_id, currency) WHERE contact_id IS NOT NULL;
    CREATE UNIQUE INDEX one_list_price ON list_prices (product_id, list_id, coalesce(pack_id, 0));
    CREATE INDEX prices_by_list ON list_prices (list_id);`,
};
