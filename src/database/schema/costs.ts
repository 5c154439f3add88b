import { isDecimal, staysExact } from "./checks";
import type { SchemaPart } from "./part";

/**
 * The day on which a movement counts for cost. A cancelled document counts on no day, so its reversal goes with it,
 * and goods that went back to their supplier count as never having come. Sales, most rows by far, need no look-up.
 */
export const costDayOf = (
  movement: string,
): string => `iif(${movement}.reason = 'sale', ${movement}.date, coalesce((
  SELECT iif(side = 'purchase', coalesce(goods_date, issue_date), issue_date) FROM documents
  WHERE id = ${movement}.document_id), ${movement}.date))`;

/** A product's stock in all warehouses at the start of a day. */
export const heldBefore = (productId: string, date: string): string => `coalesce((
  SELECT closing FROM product_days earlier WHERE earlier.product_id = ${productId} AND earlier.date < ${date}
  ORDER BY earlier.date DESC LIMIT 1), 0)`;

const DAY = costDayOf("new");

/** All of these follow from history. */
export const COSTS: SchemaPart = {
  tables: {
    // A product's stock at the end of each day on which it moved.
    product_days: `(
      product_id INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
      date TEXT NOT NULL,
      closing INTEGER NOT NULL,
      PRIMARY KEY (product_id, date),
      ${staysExact("closing")}
    ) STRICT, WITHOUT ROWID`,

    // Its average cost from each day on which it came in with a cost.
    product_averages: `(
      product_id INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
      date TEXT NOT NULL,
      average TEXT NOT NULL CHECK (${isDecimal("average")}),
      PRIMARY KEY (product_id, date)
    ) STRICT, WITHOUT ROWID`,

    // The cost of what left unsold: lost, or taken for the owner's own use.
    stock_losses: `(
      product_id INTEGER NOT NULL REFERENCES products ON DELETE CASCADE,
      date TEXT NOT NULL,
      lost INTEGER NOT NULL,
      own_use INTEGER NOT NULL,
      PRIMARY KEY (product_id, date),
      ${staysExact("lost", "own_use")}
    ) STRICT, WITHOUT ROWID`,
  },
  indexes: "CREATE INDEX losses_by_date ON stock_losses (date);",
  triggers: `
    CREATE TRIGGER day_moved AFTER INSERT ON stock_movements WHEN new.reason <> 'transfer' BEGIN
      INSERT INTO product_days VALUES (new.product_id, ${DAY}, ${heldBefore("new.product_id", DAY)} + new.qty)
        ON CONFLICT DO UPDATE SET closing = closing + new.qty;
      UPDATE product_days SET closing = closing + new.qty WHERE product_id = new.product_id AND date > ${DAY};
    END;`,
};
