import type { Sql } from "../../sql";

const KEPT = "drafts WHERE name = 'count' AND json_valid(content)";
const WAREHOUSE = `(SELECT content ->> '$.warehouse.id' FROM ${KEPT})`;

/**
 * An unfinished count was one draft, with its latest line first. It had no dates, so it takes the last day on which
 * stock moved. It could also outlast its warehouse, which comes back, beside any new one of that name.
 */
export const openKeptCount = (sql: Sql): Promise<void> =>
  sql.script(`
    INSERT INTO open_counts (product_id, warehouse_id, date, counted, expected, last_movement_id)
    SELECT p.id, w.id, coalesce((SELECT max(date) FROM stock_movements), date('now', 'localtime')),
      value ->> 'counted', value ->> 'expected', (SELECT coalesce(max(id), 0) FROM stock_movements)
    FROM json_each((SELECT content FROM ${KEPT}), '$.lines') line
      JOIN products p ON p.id = value ->> 'id' AND p.kind = 'product' JOIN warehouses w ON w.id = ${WAREHOUSE}
    ORDER BY line.key DESC;
    UPDATE warehouses AS w SET deleted = 0,
      name = name || iif(lower(name) IN (SELECT lower(name) FROM warehouses WHERE NOT deleted), ' (2)', '')
    WHERE deleted AND id IN (SELECT warehouse_id FROM open_counts);
    DELETE FROM ${KEPT};`);
