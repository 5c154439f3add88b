import { packed } from "@/database/packed";
import type { Sql } from "@/database/sql";
import { query } from "../book";
import { worth, type UnitPrice } from "../money/unitPrice";
import { sumOf, type Money, type Quantity } from "../money/units";
import { valuing } from "./value";
import { loadWarehouses, type Warehouse } from "./warehouses";

export interface Holding extends Warehouse {
  /** How many products are above zero there, and how many below. */
  inStock: number;
  negative: number;
  /** Of what is above zero, at purchase price. */
  value: Money;
}

interface Level {
  warehouseId: number;
  qty: Quantity;
  price: UnitPrice;
}

async function loadHoldings(sql: Sql): Promise<Holding[]> {
  const warehouses = await loadWarehouses(sql);
  const levels = new Map(warehouses.map(({ id }): [number, Level[]] => [id, []]));
  for (const level of await packed<Level>(
    sql,
    ["warehouseId", "qty", "price"],
    `SELECT warehouse_id AS warehouseId, qty, purchase_price AS price
     FROM stock_levels CROSS JOIN products p ON p.id = product_id WHERE qty <> 0`,
  ))
    levels.get(level.warehouseId)?.push(level);
  return warehouses.map((warehouse) => {
    const here = levels.get(warehouse.id) ?? [];
    const held = here.filter(({ qty }) => qty > 0);
    return {
      ...warehouse,
      inStock: held.length,
      negative: here.length - held.length,
      value: sumOf(held, ({ qty, price }) => worth(qty, price)),
    };
  });
}

/** The default comes first. */
export const warehouseHoldings = query(({ sql }): Promise<Holding[]> =>
  valuing(sql, () => loadHoldings(sql)),
);
