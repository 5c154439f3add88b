import { packed } from "@/database/packed";
import type { Flag, Sql, SqlParams } from "@/database/sql";
import { addDays, type IsoDate } from "../dates/calendar";
import { NO_PRICE, worth } from "../money/unitPrice";
import { sumOf, type Money, type Quantity } from "../money/units";
import { PRODUCT_COLUMNS, TOTAL_STOCK, type Product } from "../products/model";
import { rankedQuery } from "../products/ranking";
import { FIRST_MOVED_ON, IS_OF_SALE, movementsOfProduct, NEWEST_FIRST } from "../stock/ofProduct";
import { valuing } from "../stock/value";

interface InStock extends Pick<Product, "purchasePrice" | "salePrice"> {
  productId: number;
  stock: Quantity;
  /** Of dead stock: it first came in too lately to have gone dead. */
  isNew: Flag;
}

export interface StockValue {
  atPurchase: Money;
  atSale: Money;
}

export type ValuedProduct = Product & InStock & StockValue;

export interface ValuedStock extends StockValue {
  products: (InStock & StockValue)[];
}

/** The products in stock that meet a condition on `products p`, highest value at purchase price first. */
async function valueStock(
  sql: Sql,
  where: string,
  params?: SqlParams,
  isNew: string = "0",
): Promise<(InStock & StockValue)[]> {
  const inStock = await packed<InStock>(
    sql,
    ["productId", "stock", "purchasePrice", "salePrice", "isNew"],
    `SELECT p.id AS productId, ${TOTAL_STOCK} AS stock, purchase_price AS purchasePrice, sale_price AS salePrice,
       ${isNew} AS isNew
     FROM products p WHERE ${where} AND stock > 0`,
    params,
  );
  return inStock
    .map((row) =>
      Object.assign(row, {
        atPurchase: worth(row.stock, row.purchasePrice),
        atSale: worth(row.stock, row.salePrice),
      }),
    )
    .sort((a, b) => b.atPurchase - a.atPurchase);
}

const totalsOf = (products: readonly StockValue[]): StockValue => ({
  atPurchase: sumOf(products, ({ atPurchase }) => atPurchase),
  atSale: sumOf(products, ({ atSale }) => atSale),
});

export interface InventoryValue extends ValuedStock {
  /** How many have no purchase price. */
  unpriced: number;
}

/** `unpricedOnly` narrows the list while there are such products, and leaves the totals whole. */
export const inventoryValue = rankedQuery<{ unpricedOnly?: boolean }, InventoryValue, Product>({
  columns: PRODUCT_COLUMNS,
  rank: ({ sql }, { unpricedOnly }) =>
    valuing(sql, async () => {
      const products = await valueStock(sql, "1");
      const unpriced = products.filter(({ purchasePrice }) => purchasePrice === NO_PRICE);
      return {
        ...totalsOf(products),
        products: unpricedOnly && unpriced.length > 0 ? unpriced : products,
        unpriced: unpriced.length,
      };
    }),
});

export const DEAD_AFTER_DAYS = 90;

interface LastSold {
  /** Null when it was never sold. */
  lastSoldOn: IsoDate | null;
}

export type DeadProduct = ValuedProduct & LastSold;

const IS_SALE = `m.reason IN ('sale', 'delivery') AND m.qty < 0 AND ${IS_OF_SALE}`;

/** The latest movements lie together on the disk, and clear most products without a look into each one's history. */
const JUST_SOLD = `SELECT m.product_id FROM stock_movements m WHERE m.date >= $since AND ${IS_SALE}
  AND m.id > (SELECT max(id) FROM stock_movements) - 4 * (SELECT count(*) FROM products)`;

export interface DeadStock extends ValuedStock {
  /** New products follow the rest, and are outside the totals. */
  newCount: number;
}

export const deadStock = rankedQuery<object, DeadStock, Product & LastSold>({
  columns: `${PRODUCT_COLUMNS},
    (SELECT m.date FROM ${movementsOfProduct("p.id")} AND ${IS_SALE} ${NEWEST_FIRST} LIMIT 1) AS lastSoldOn`,
  rank: ({ sql, today }) =>
    valuing(sql, async () => {
      const since = addDays(today, -DEAD_AFTER_DAYS);
      const unsold = await valueStock(
        sql,
        `p.id NOT IN (${JUST_SOLD})
       AND NOT EXISTS (SELECT 1 FROM ${movementsOfProduct("p.id")} AND m.date >= $since AND ${IS_SALE})`,
        { since },
        `${FIRST_MOVED_ON} >= $since`,
      );
      const [dead, fresh] = [unsold.filter(({ isNew }) => !isNew), unsold.filter(({ isNew }) => isNew)];
      return { ...totalsOf(dead), products: [...dead, ...fresh], newCount: fresh.length };
    }),
});
