import { packed } from "@/database/packed";
import { query } from "../book";
import { worth, type UnitPrice } from "../money/unitPrice";
import { sumOf, type Money, type Quantity } from "../money/units";
import { loadWarehouses, type Warehouse } from "./warehouses";

export interface Holding extends Warehouse {
  /** How many products are above zero there, and how many below. */
  inStock: number;
  negative: number;
  /** Of what is above zero, at purchase price. */
  value: Money;
}

/** The default comes first. */
export const warehouseHoldings = query(async ({ sql }): Promise<Holding[]> => {
  const levels = await packed<{ warehouseId: number; qty: Quantity; price: UnitPrice }>(
    sql,
    ["warehouseId", "qty", "price"],
    `SELECT warehouse_id AS warehouseId, qty, purchase_price AS price
     FROM stock_levels CROSS JOIN products p ON p.id = product_id WHERE qty <> 0`,
  );
  return (await loadWarehouses(sql)).map((warehouse) => {
    const here = levels.filter(({ warehouseId }) => warehouseId === warehouse.id);
    const held = here.filter(({ qty }) => qty > 0);
    return {
      ...warehouse,
      inStock: held.length,
      negative: here.length - held.length,
      value: sumOf(held, ({ qty, price }) => worth(qty, price)),
    };
  });
});
