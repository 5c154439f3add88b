import { packed } from "@/database/packed";
import { query } from "../book";
import type { UnitPrice } from "../money/unitPrice";
import { sumOf, type Money } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { packsOf, withPacksRead, type Pack, type PacksUnread, type Product } from "../products/model";
import { rankedQuery } from "../products/ranking";
import type { Counted } from "./counting";
import { valueOfDifference } from "./value";

export interface OpenCount {
  warehouseId: number;
  name: string;
  productCount: number;
}

/** A warehouse has one unfinished count at the most. The one that was last added to comes first. */
export const openCounts = query(({ sql }): Promise<OpenCount[]> =>
  sql.all(
    `SELECT warehouse_id AS warehouseId, (SELECT name FROM warehouses WHERE id = warehouse_id) AS name,
         count(*) AS productCount
       FROM open_counts GROUP BY warehouse_id ORDER BY max(id) DESC`,
  ),
);

export interface CountedProduct extends Pick<Product, "id" | "name" | "unit" | "purchasePrice"> {
  packs: Pack[];
}

export type CountedLine = CountedProduct & Counted;

const COUNTED_PRODUCT = `p.id, p.name, p.unit, p.purchase_price AS purchasePrice, ${packsOf()} AS packs`;

/** At purchase price, and below 0 for goods that are missing. */
export const differenceValue = (line: Counted & { purchasePrice: UnitPrice }): Money =>
  valueOfDifference(line.counted - line.expected, line.purchasePrice);

/** The latest first. */
export const countedSoFar = query(
  async (
    { sql },
    { warehouseId, after = Number.MAX_SAFE_INTEGER }: { warehouseId: number; after?: number },
  ): Promise<Page<CountedLine, number>> => {
    const rows = await sql.all<PacksUnread<CountedLine> & { turn: number }>(
      `SELECT ${COUNTED_PRODUCT}, counted, expected, moved, c.id AS turn
       FROM open_counts c CROSS JOIN products p ON p.id = product_id
       WHERE warehouse_id = ? AND c.id < ? ORDER BY c.id DESC LIMIT ${PAGE_SIZE}`,
      [warehouseId, after],
    );
    return pageOf(rows.map(withPacksRead), ({ turn }) => turn);
  },
);

type Difference = Counted & { productId: number; purchasePrice: UnitPrice };

export interface Differences {
  products: Difference[];
  /** Of the tallies that are sure. */
  value: Money;
}

/** The tallies that are unsure come first, and then the costliest differences. */
export const countDifferences = rankedQuery<{ warehouseId: number }, Differences, CountedProduct>({
  columns: COUNTED_PRODUCT,
  async rank({ sql }, { warehouseId }) {
    const lines = await packed<Difference>(
      sql,
      ["productId", "purchasePrice", "counted", "expected", "moved"],
      `SELECT p.id AS productId, purchase_price AS purchasePrice, counted, expected, moved
       FROM open_counts CROSS JOIN products p ON p.id = product_id
       WHERE warehouse_id = ? AND (counted <> expected OR moved NOTNULL)`,
      [warehouseId],
    );
    const sure = lines
      .filter(({ moved }) => moved === null)
      .map((line) => ({ ...line, value: differenceValue(line) }))
      .sort((a, b) => Math.abs(b.value) - Math.abs(a.value));
    return {
      products: [...lines.filter(({ moved }) => moved !== null), ...sure],
      value: sumOf(sure, ({ value }) => value),
    };
  },
});
