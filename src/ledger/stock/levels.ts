import type { Sql } from "@/database/sql";
import type { Quantity } from "../money/units";

export interface StockLevel {
  productId: number;
  warehouseId: number;
  warehouseName: string;
  qty: Quantity;
}

/** Where these products are. A warehouse that has exactly none is left out. */
export const loadStockLevels = (sql: Sql, productIds: readonly number[]): Promise<StockLevel[]> =>
  sql.all(
    `SELECT product_id AS productId, warehouse_id AS warehouseId, w.name AS warehouseName, qty
       FROM stock_levels JOIN warehouses w ON w.id = warehouse_id
       WHERE product_id IN (SELECT value FROM json_each(?)) AND qty <> 0`,
    [JSON.stringify(productIds)],
  );
