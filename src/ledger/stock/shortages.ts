import type { Sql } from "@/database/sql";
import { query } from "../book";
import type { Quantity } from "../money/units";
import { loadStockLevels, type StockLevel } from "./levels";
import type { StockChange } from "./model";

export interface Shortage extends Omit<StockChange, "qty"> {
  inStock: Quantity;
  /** What the stock would be. */
  after: Quantity;
}

const placeOf = ({ productId, warehouseId }: Omit<StockChange, "qty">): string =>
  `${productId} ${warehouseId}`;

/** What these changes would take below zero, or further below it. */
export function shortagesOf(changes: readonly StockChange[], levels: readonly StockLevel[]): Shortage[] {
  const held = new Map(levels.map((level) => [placeOf(level), level.qty]));
  const places = new Map<string, Shortage>();
  for (const { qty, ...place } of changes) {
    const inStock = held.get(placeOf(place)) ?? 0;
    const after = (places.get(placeOf(place))?.after ?? inStock) + qty;
    places.set(placeOf(place), { ...place, inStock, after });
  }
  return [...places.values()].filter(({ inStock, after }) => after < Math.min(0, inStock));
}

export interface NamedShortage extends Shortage {
  name: string;
  warehouseName: string;
}

export async function loadShortages(sql: Sql, changes: readonly StockChange[]): Promise<NamedShortage[]> {
  if (!changes.some(({ qty }) => qty < 0)) return [];
  const levels = await loadStockLevels(sql, [...new Set(changes.map(({ productId }) => productId))]);
  return sql.all(
    `SELECT p.id AS productId, w.id AS warehouseId, value ->> 'inStock' AS inStock, value ->> 'after' AS after,
       p.name, w.name AS warehouseName
     FROM json_each(?) short CROSS JOIN products p ON p.id = value ->> 'productId'
       CROSS JOIN warehouses w ON w.id = value ->> 'warehouseId' ORDER BY short.key`,
    [JSON.stringify(shortagesOf(changes, levels))],
  );
}

export const shortagesAfter = query(({ sql }, changes: readonly StockChange[]) =>
  loadShortages(sql, changes),
);
