import { packed } from "@/database/packed";
import { insertRow } from "@/database/rows";
import { one, type Flag, type Sql } from "@/database/sql";
import { operation, query } from "../book";
import type { IsoDate } from "../dates/calendar";
import { worth, type UnitPrice } from "../money/unitPrice";
import { checkNotNegative, checkSigned, type Quantity } from "../money/units";
import { lookUp } from "../references";
import { refuse } from "../refusal";
import { recordCount } from "./count";
import { stocked } from "./model";
import { movementsOfProduct } from "./ofProduct";

export interface Shelf {
  productId: number;
  warehouseId: number;
}

export interface Counted {
  counted: Quantity;
  /** The book's stock at the moment of counting. Only the difference is applied, so later sales stand. */
  expected: Quantity;
  /** What the book changed by between two parts of a tally. Null when nothing moved, so that the tally is sure. */
  moved: Quantity | null;
}

export interface ShelfState {
  inBook: Quantity;
  /** Null until it is counted. */
  line: Counted | null;
  movedSince: boolean;
}

async function loadShelf(
  sql: Sql,
  { productId, warehouseId }: Shelf,
): Promise<ShelfState & { lastMovementId: number }> {
  const { line, movedSince, ...book } = await one<{
    inBook: Quantity;
    lastMovementId: number;
    line: string | null;
    movedSince: Flag;
  }>(
    sql,
    `SELECT inBook, (SELECT coalesce(max(id), 0) FROM stock_movements) AS lastMovementId,
       iif(c.id, json_object('counted', counted, 'expected', expected, 'moved', moved), NULL) AS line,
       c.id NOTNULL AND (inBook <> expected OR EXISTS (SELECT 1 FROM ${movementsOfProduct("$productId")}
         AND m.date >= c.date AND m.id > c.last_movement_id AND m.warehouse_id = $warehouseId)) AS movedSince
     FROM (SELECT coalesce(sum(qty), 0) AS inBook FROM stock_levels
           WHERE product_id = $productId AND warehouse_id = $warehouseId)
       LEFT JOIN open_counts c ON c.product_id = $productId AND c.warehouse_id = $warehouseId`,
    { productId, warehouseId },
  );
  return { ...book, line: JSON.parse(line ?? "null"), movedSince: movedSince === 1 };
}

export const shelfState = query(({ sql }, shelf: Shelf): Promise<ShelfState> => loadShelf(sql, shelf));

/** For a tally that goods moved in: what is on the shelf now if those had not been counted yet, and if they had. */
export function likelyNumbers({ inBook, line }: ShelfState): Quantity[] {
  if (!line || line.moved === null) return [];
  const ifNotCounted = line.counted + inBook - line.expected;
  return [...new Set([ifNotCounted, ifNotCounted + line.moved])].filter((qty) => qty >= 0);
}

export interface Counting extends Shelf {
  qty: Quantity;
  /**
   * - all: what is on the shelf now, whatever was counted before
   * - more: another part of it, such as one scan
   * - soFar: what the parts add up to
   */
  is: "all" | "more" | "soFar";
}

/** Adds to the warehouse's unfinished count, which changes no stock until it is applied. Gives the number so far. */
export const noteCounted = operation(async ({ sql, today }, counting: Counting): Promise<Quantity> => {
  const { productId, qty, is } = counting;
  const { warehouseId, product } = await lookUp(sql, { ...counting, lines: [counting] });
  const { inBook, line, movedSince, lastMovementId } = await loadShelf(sql, counting);
  const before = is === "all" ? null : line;
  const counted = checkSigned(
    checkNotNegative(qty, "counted") + (is === "more" ? (line?.counted ?? 0) : 0),
    "counted",
  );
  checkSigned(worth(Math.max(0, counted - inBook), stocked(product(productId)).purchasePrice), "counted");
  await forget(sql, counting);
  await insertRow(sql, "open_counts", {
    product_id: productId,
    warehouse_id: warehouseId,
    date: today,
    counted,
    expected: inBook,
    moved: before && (movedSince ? (before.moved ?? 0) + inBook - before.expected : before.moved),
    last_movement_id: lastMovementId,
  });
  return counted;
});

const forget = (sql: Sql, { productId, warehouseId }: Shelf): Promise<void> =>
  sql.run("DELETE FROM open_counts WHERE product_id = ? AND warehouse_id = ?", [productId, warehouseId]);

export const forgetCounted = operation(({ sql }, shelf: Shelf): Promise<void> => forget(sql, shelf));

export const discardCount = operation(({ sql }, warehouseId: number): Promise<void> =>
  sql.run("DELETE FROM open_counts WHERE warehouse_id = ?", [warehouseId]),
);

/** Each difference is dated on the day on which it was counted. Gives the ids of those days' batches. */
export const applyCount = operation(async (writing, warehouseId: number): Promise<number[]> => {
  const { sql, today } = writing;
  const lines = await packed<{
    productId: number;
    day: IsoDate;
    qty: Quantity;
    unitCost: UnitPrice;
    unsure: string | null;
  }>(
    sql,
    ["productId", "day", "qty", "unitCost", "unsure"],
    `SELECT p.id AS productId, min(date, $today) AS day, counted - expected AS qty, purchase_price AS unitCost,
       iif(moved NOTNULL, name, NULL) AS unsure
     FROM open_counts c CROSS JOIN products p ON p.id = product_id WHERE warehouse_id = $warehouseId ORDER BY c.id`,
    { warehouseId, today },
  );
  if (lines.length === 0) refuse("nothingCounted");
  for (const { unsure } of lines) if (unsure !== null) refuse("countUnsure", { name: unsure });
  const batchIds: (number | null)[] = [];
  for (const date of new Set(lines.map(({ day }) => day))) {
    const differences = lines.filter(({ day }) => day === date).map((line) => ({ ...line, warehouseId }));
    batchIds.push(await recordCount(writing, differences, date));
  }
  return batchIds.filter((id) => id !== null);
});
