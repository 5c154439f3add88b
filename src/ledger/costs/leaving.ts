import { heldBefore } from "@/database/schema/costs";
import { unitsOfLine } from "@/database/schema/documents";
import type { Sql, SqlParams } from "@/database/sql";
import { worthInSql } from "../money/unitPrice";
import { LARGEST } from "../money/units";

/**
 * What a unit of the product `p` costs when it leaves on a day: that day's average if there was stock to have one,
 * else its purchase price at the time, else the first that it ever had. Null for goods that have had none.
 */
export const unitCostOn = (date: string, purchasePrice: string): string => `coalesce(
  (SELECT iif(a.date = ${date} OR ${heldBefore("p.id", date)} > 0, a.average, NULL) FROM product_averages a
   WHERE a.product_id = p.id AND a.date <= ${date} ORDER BY a.date DESC LIMIT 1),
  nullif(${purchasePrice}, '0'), p.first_purchase_price, iif(p.kind = 'service', '0', NULL))`;

/** Keeps SQLite from folding a subquery away, which would work out its columns again at each use. */
const ONCE = "LIMIT -1 OFFSET 0";

/** A cost past the largest amount comes of a mistyped price. It is unknown, and so keeps no sale or old book shut. */
const COST = `nullif(min(${worthInSql("units", "unit_cost")}, ${LARGEST + 1}), ${LARGEST + 1})`;

const PURCHASE_PRICE = "coalesce(l.purchase_price, p.purchase_price)";

/** For `documents d`: the kinds whose lines have a cost. */
const HAS_COSTS = "d.side = 'sale' AND d.type NOT IN ('quote', 'order')";

/** Of the lines that meet a condition on `d` and `l`, those whose stored cost is not what it should be. */
export const miscostedLines = (where: string): string => `SELECT * FROM (
  SELECT id, position, price, stored_price, stored, ${COST} AS cost FROM (
    SELECT d.id, l.position, l.purchase_price AS stored_price, l.cost AS stored, ${unitsOfLine("l")} AS units,
      ${PURCHASE_PRICE} AS price, ${unitCostOn("coalesce(d.goods_date, d.issue_date)", PURCHASE_PRICE)} AS unit_cost
    FROM document_lines l CROSS JOIN documents d ON d.id = l.document_id CROSS JOIN products p ON p.id = l.product_id
    WHERE ${HAS_COSTS} AND ${where} ${ONCE})
  ) WHERE cost IS NOT stored OR stored_price IS NULL`;

/** A line that is costed for the first time also takes its product's purchase price, which it then keeps. */
export const costLines = (sql: Sql, where: string, params?: SqlParams): Promise<void> =>
  sql.run(
    `UPDATE document_lines SET purchase_price = due.price, cost = due.cost FROM (${miscostedLines(where)}) due
     WHERE document_lines.document_id = due.id AND document_lines.position = due.position`,
    params,
  );

/** For `stock_movements m`, after a FROM: all but sales of some products since a day. Both are SQL. */
export const besidesSales = (productIds: string, since: string): string =>
  `stock_movements m INDEXED BY movements_besides_sales LEFT JOIN stock_batches b ON b.id = m.batch_id
   WHERE m.product_id IN (${productIds}) AND m.date >= ${since} AND m.reason <> 'sale'`;

/** Each adjustment, and a product's count differences of one day as one, at the price of the last. */
export const adjustments = (productIds: string, since: string): string =>
  `SELECT m.product_id, m.date, b.kind, sum(m.qty) AS qty, m.unit_cost AS price, max(m.id)
   FROM ${besidesSales(productIds, since)} AND m.reason = 'adjust' AND NOT b.undone
   GROUP BY m.product_id, m.date, iif(b.kind = 'count', 0, m.id)`;

/** Selects the rows of `stock_losses`. */
export const lossesOf = (productIds: string, since: string): string =>
  `SELECT product_id, date, sum(iif(kind = 'ownUse', 0, cost)), sum(iif(kind = 'ownUse', cost, 0)) FROM (
     SELECT product_id, date, kind, ${COST} AS cost FROM (
       SELECT product_id, gone.date, gone.kind, -qty AS units, ${unitCostOn("gone.date", "gone.price")} AS unit_cost
       FROM (${adjustments(productIds, since)}) gone CROSS JOIN products p ON p.id = product_id WHERE qty < 0 ${ONCE})
   ) WHERE cost > 0 GROUP BY 1, 2`;
