import { query } from "../book";
import { addDays, type IsoDate } from "../dates/calendar";
import { sumOf, worth, type Money, type Quantity } from "../money/units";
import { PRODUCT_COLUMNS, TOTAL_STOCK, type Product } from "../products/model";

interface InStock extends Product {
  productId: number;
  stock: Quantity;
}

const IN_STOCK_COLUMNS = `${PRODUCT_COLUMNS}, p.id AS productId, ${TOTAL_STOCK} AS stock`;

export interface StockValue {
  atPurchase: Money;
  atSale: Money;
}

export type ValuedProduct = InStock & StockValue;

export interface InventoryValue extends StockValue {
  /** Highest value at purchase price first. */
  products: ValuedProduct[];
}

function valued<Row extends InStock>(rows: readonly Row[]): (Row & StockValue)[] {
  return rows
    .map((row) => ({
      ...row,
      atPurchase: worth(row.stock, row.purchasePrice),
      atSale: worth(row.stock, row.salePrice),
    }))
    .sort((a, b) => b.atPurchase - a.atPurchase);
}

export const stockValueOf = (products: readonly StockValue[]): StockValue => ({
  atPurchase: sumOf(products, ({ atPurchase }) => atPurchase),
  atSale: sumOf(products, ({ atSale }) => atSale),
});

export const inventoryValue = query(async ({ sql }): Promise<InventoryValue> => {
  const products = valued(
    await sql.all<InStock>(`SELECT ${IN_STOCK_COLUMNS} FROM products p WHERE stock > 0`),
  );
  return { products, ...stockValueOf(products) };
});

export const DEAD_AFTER_DAYS = 90;

export interface DeadProduct extends ValuedProduct {
  /** Null when it was never sold. */
  lastSoldOn: IsoDate | null;
}

/** Movements that were sales, as `m`. Add conditions with AND. */
const SALES = `stock_movements m CROSS JOIN documents d ON d.id = m.document_id
  WHERE m.reason IN ('sale', 'delivery') AND m.qty < 0 AND d.state = 'issued'`;

/** The latest movements lie together on the disk, and clear most products without a look into each one's history. */
const JUST_SOLD = `SELECT m.product_id FROM ${SALES} AND m.date >= $since
  AND m.id > (SELECT max(id) FROM stock_movements) - 4 * (SELECT count(*) FROM products)`;

export const deadStock = query(async ({ sql, today }): Promise<DeadProduct[]> =>
  valued(
    await sql.all<InStock & Pick<DeadProduct, "lastSoldOn">>(
      `SELECT ${IN_STOCK_COLUMNS},
         (SELECT m.date FROM ${SALES} AND m.product_id = p.id ORDER BY m.date DESC LIMIT 1) AS lastSoldOn
       FROM products p WHERE p.id NOT IN (${JUST_SOLD}) AND stock > 0 AND coalesce(lastSoldOn, '') < $since`,
      { since: addDays(today, -DEAD_AFTER_DAYS) },
    ),
  ),
);
