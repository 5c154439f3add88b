/** Days since 1970, which take a fifth of the room of a date. */
export const dayOf = (date: string): string => `(unixepoch(${date}) / 86400)`;

/** Time is cut into numbered spans of 32 days. */
export const spanOf = (day: string): string => `(${day} >> 5)`;

/**
 * With the span first, sales write into the same few hundred pages of the index, however many years it holds.
 * Each stock level keeps its first and last day of movement, so that no other spans are searched for it.
 */
export const MOVEMENTS_BY_SPAN = `
DROP INDEX stock_movements_by_product;
CREATE INDEX stock_movements_by_span ON stock_movements (${spanOf(dayOf("date"))}, product_id, ${dayOf("date")});

ALTER TABLE stock_levels ADD COLUMN first_day INTEGER NOT NULL DEFAULT 0;
ALTER TABLE stock_levels ADD COLUMN last_day INTEGER NOT NULL DEFAULT 0;
UPDATE stock_levels SET first_day = moved.first_day, last_day = moved.last_day FROM (
  SELECT product_id, warehouse_id, ${dayOf("min(date)")} AS first_day, ${dayOf("max(date)")} AS last_day
  FROM stock_movements NOT INDEXED GROUP BY 1, 2
) moved WHERE (moved.product_id, moved.warehouse_id) = (stock_levels.product_id, stock_levels.warehouse_id);

DROP TRIGGER stock_moved;
CREATE TRIGGER stock_moved AFTER INSERT ON stock_movements BEGIN
  INSERT INTO stock_levels
    VALUES (new.product_id, new.warehouse_id, new.qty, ${dayOf("new.date")}, ${dayOf("new.date")})
    ON CONFLICT DO UPDATE SET
      qty = qty + excluded.qty, first_day = min(first_day, excluded.first_day), last_day = max(last_day, excluded.last_day);
  UPDATE warehouses SET deleted = 0 WHERE id = new.warehouse_id AND deleted;
END;
`;
