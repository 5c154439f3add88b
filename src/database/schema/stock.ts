import { isDate, isDecimal, isFlag, isOneOf, staysExact } from "./checks";
import type { SchemaPart } from "./part";

export const STOCK: SchemaPart = {
  tables: {
    warehouses: `(
      id INTEGER PRIMARY KEY,
      name TEXT NOT NULL CHECK (name <> ''),
      is_default INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("is_default")}),
      -- History keeps a deleted warehouse's name.
      deleted INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("deleted")} AND NOT (deleted AND is_default))
    ) STRICT`,

    // Movements made together without a document. A transfer's two movements share one.
    stock_batches: `(
      id INTEGER PRIMARY KEY,
      kind TEXT NOT NULL CHECK (${isOneOf("kind", "entry", "transfer", "count", "spoilage", "ownUse", "correction")}),
      date TEXT NOT NULL CHECK (${isDate("date")}),
      supplier_id INTEGER REFERENCES contacts,
      note TEXT,
      undone INTEGER NOT NULL DEFAULT 0 CHECK (${isFlag("undone")})
    ) STRICT`,

    // A quantity never changes: a cancellation or an undo adds a reversal. Only a mistyped price is mended in place.
    stock_movements: `(
      id INTEGER PRIMARY KEY,
      product_id INTEGER NOT NULL REFERENCES products,
      warehouse_id INTEGER NOT NULL REFERENCES warehouses,
      qty INTEGER NOT NULL CHECK (qty <> 0),
      reason TEXT NOT NULL
        CHECK (${isOneOf("reason", "sale", "purchase", "entry", "transfer", "delivery", "adjust", "return", "reversal")}),
      date TEXT NOT NULL CHECK (${isDate("date")}),
      document_id INTEGER REFERENCES documents,
      batch_id INTEGER REFERENCES stock_batches,
      -- Of a stock entry, the cost of a stock unit. Of a count or an adjustment, the purchase price at the time.
      unit_cost TEXT CHECK (${isDecimal("unit_cost")}),
      -- Of a stock entry, what all of it cost.
      worth INTEGER CHECK (worth >= 0),
      CHECK ((document_id IS NULL) <> (batch_id IS NULL))
    ) STRICT`,

    // Each time that a product was counted, also when the book was right.
    stock_counts: `(
      id INTEGER PRIMARY KEY,
      product_id INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
      warehouse_id INTEGER NOT NULL REFERENCES warehouses,
      date TEXT NOT NULL CHECK (${isDate("date")}),
      -- Null while that count has found no difference.
      batch_id INTEGER REFERENCES stock_batches
    ) STRICT`,

    // What has been counted and not yet applied. A product that is counted again gets a new row.
    open_counts: `(
      id INTEGER PRIMARY KEY,
      product_id INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
      warehouse_id INTEGER NOT NULL REFERENCES warehouses,
      date TEXT NOT NULL CHECK (${isDate("date")}),
      counted INTEGER NOT NULL CHECK (counted >= 0),
      -- The book's stock at that moment, with what was entered later and had happened by then.
      expected INTEGER NOT NULL,
      -- What the book changed by between two parts of a tally. Null when nothing moved.
      moved INTEGER,
      last_movement_id INTEGER NOT NULL,
      ${staysExact("expected")}
    ) STRICT`,

    // Purchase prices that the owner took from a delivery, so that undoing it can take them back.
    delivered_prices: `(
      id INTEGER PRIMARY KEY,
      product_id INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
      -- Null for the product itself.
      pack_id INTEGER REFERENCES packs ON DELETE CASCADE,
      document_id INTEGER REFERENCES documents,
      batch_id INTEGER REFERENCES stock_batches,
      -- Null for a pack that had none of its own.
      earlier_price TEXT CHECK (${isDecimal("earlier_price")}),
      price TEXT NOT NULL CHECK (${isDecimal("price")}),
      CHECK ((document_id IS NULL) <> (batch_id IS NULL))
    ) STRICT`,

    stock_levels: `(
      product_id INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
      warehouse_id INTEGER NOT NULL REFERENCES warehouses,
      qty INTEGER NOT NULL,
      PRIMARY KEY (product_id, warehouse_id),
      ${staysExact("qty")}
    ) STRICT, WITHOUT ROWID`,
  },
  indexes: `
    CREATE UNIQUE INDEX one_default_warehouse ON warehouses (is_default) WHERE is_default;
    CREATE INDEX stock_batches_by_date ON stock_batches (date);
    CREATE INDEX stock_batches_by_supplier ON stock_batches (supplier_id) WHERE supplier_id IS NOT NULL;
    CREATE INDEX stock_movements_by_product ON stock_movements (product_id, date);
    CREATE INDEX movements_besides_sales ON stock_movements (product_id, date) WHERE reason <> 'sale';
    CREATE INDEX stock_movements_by_document ON stock_movements (document_id) WHERE document_id IS NOT NULL;
    CREATE INDEX stock_movements_by_batch ON stock_movements (batch_id) WHERE batch_id IS NOT NULL;
    CREATE INDEX stock_counts_by_product ON stock_counts (product_id, warehouse_id, date);
    CREATE UNIQUE INDEX one_open_count ON open_counts (product_id, warehouse_id);
    CREATE INDEX open_counts_by_warehouse ON open_counts (warehouse_id);
    CREATE INDEX prices_by_product ON delivered_prices (product_id);
    CREATE INDEX prices_by_pack ON delivered_prices (pack_id) WHERE pack_id IS NOT NULL;
    CREATE INDEX prices_by_document ON delivered_prices (document_id) WHERE document_id IS NOT NULL;
    CREATE INDEX prices_by_batch ON delivered_prices (batch_id) WHERE batch_id IS NOT NULL;`,
  triggers: `
    CREATE TRIGGER stock_moved AFTER INSERT ON stock_movements BEGIN
      INSERT INTO stock_levels VALUES (new.product_id, new.warehouse_id, new.qty)
        ON CONFLICT DO UPDATE SET qty = qty + excluded.qty;
    END;`,
};
