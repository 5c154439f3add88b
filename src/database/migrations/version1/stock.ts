import { isDate, isOneOf, staysExact } from "./checks";

export const STOCK_SCHEMA = `
CREATE TABLE warehouses (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  is_default INTEGER NOT NULL DEFAULT 0 CHECK (is_default IN (0, 1)),
  -- History keeps a deleted warehouse's name.
  deleted INTEGER NOT NULL DEFAULT 0 CHECK (deleted IN (0, 1) AND NOT (deleted AND is_default))
) STRICT;
CREATE UNIQUE INDEX one_default_warehouse ON warehouses (is_default) WHERE is_default;

-- Movements made together without a document. A transfer's two movements share one.
CREATE TABLE stock_batches (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL CHECK (${isOneOf("kind", "entry", "transfer", "count", "spoilage", "ownUse", "correction")}),
  date TEXT NOT NULL CHECK (${isDate("date")}),
  supplier_id INTEGER REFERENCES contacts,
  note TEXT,
  undone INTEGER NOT NULL DEFAULT 0 CHECK (undone IN (0, 1))
) STRICT;
CREATE INDEX stock_batches_by_date ON stock_batches (date);
CREATE INDEX stock_batches_by_supplier ON stock_batches (supplier_id) WHERE supplier_id IS NOT NULL;

-- Rows are only ever added. A cancellation or an undo adds a reversal.
CREATE TABLE stock_movements (
  id INTEGER PRIMARY KEY,
  product_id INTEGER NOT NULL REFERENCES products,
  warehouse_id INTEGER NOT NULL REFERENCES warehouses,
  qty INTEGER NOT NULL CHECK (qty <> 0),
  reason TEXT NOT NULL
    CHECK (${isOneOf("reason", "sale", "purchase", "entry", "transfer", "delivery", "adjust", "return", "reversal")}),
  date TEXT NOT NULL CHECK (${isDate("date")}),
  document_id INTEGER REFERENCES documents,
  batch_id INTEGER REFERENCES stock_batches,
  unit_cost INTEGER CHECK (unit_cost >= 0),
  -- What the movement adds to the product's average cost. A purchase invoice adds its lines instead.
  cost_value INTEGER NOT NULL DEFAULT 0,
  CHECK ((document_id IS NULL) <> (batch_id IS NULL))
) STRICT;
CREATE INDEX stock_movements_by_product ON stock_movements (product_id, date);
CREATE INDEX stock_movements_by_document ON stock_movements (document_id) WHERE document_id IS NOT NULL;
CREATE INDEX stock_movements_by_batch ON stock_movements (batch_id) WHERE batch_id IS NOT NULL;

-- The last day on which a count agreed with the book, since that leaves no movement.
CREATE TABLE matched_counts (
  product_id INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
  warehouse_id INTEGER NOT NULL REFERENCES warehouses,
  date TEXT NOT NULL CHECK (${isDate("date")}),
  PRIMARY KEY (product_id, warehouse_id)
) STRICT, WITHOUT ROWID;

-- Running totals.
CREATE TABLE stock_levels (
  product_id INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
  warehouse_id INTEGER NOT NULL REFERENCES warehouses,
  qty INTEGER NOT NULL,
  PRIMARY KEY (product_id, warehouse_id),
  ${staysExact("qty")}
) STRICT, WITHOUT ROWID;

CREATE TABLE product_costs (
  product_id INTEGER PRIMARY KEY REFERENCES products ON DELETE CASCADE,
  qty INTEGER NOT NULL,
  value INTEGER NOT NULL,
  ${staysExact("qty", "value")}
) STRICT;

CREATE TRIGGER stock_moved AFTER INSERT ON stock_movements BEGIN
  INSERT INTO stock_levels VALUES (new.product_id, new.warehouse_id, new.qty)
    ON CONFLICT DO UPDATE SET qty = qty + excluded.qty;
  UPDATE warehouses SET deleted = 0 WHERE id = new.warehouse_id AND deleted;
END;

CREATE TRIGGER stock_costed AFTER INSERT ON stock_movements WHEN new.cost_value <> 0 BEGIN
  INSERT INTO product_costs VALUES (new.product_id, new.qty, new.cost_value)
    ON CONFLICT DO UPDATE SET qty = qty + excluded.qty, value = value + excluded.value;
END;
`;
