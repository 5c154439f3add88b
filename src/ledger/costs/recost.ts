import type { Sql } from "@/database/sql";
import type { Writing } from "../book";
import { AFTER_ALL_DATES, type IsoDate } from "../dates/calendar";
import { IN_SCOPE, paramsOf, rewriteAverages, type Scope } from "./averages";
import { costLines, lossesOf } from "./leaving";

/** A product whose costs may have changed from a day on. */
export interface Disturbance {
  productId: number;
  since: IsoDate;
}

const MOVED_BY = `SELECT document_id FROM stock_movements INDEXED BY stock_movements_by_product
  WHERE product_id IN (${IN_SCOPE}) AND date >= $since`;

/** For `beforeCommit`. It reads those products' movements from the earliest day on, and nothing older. */
export async function recost({ sql }: Writing, disturbed: readonly Disturbance[]): Promise<void> {
  const scope = {
    productIds: [...new Set(disturbed.map(({ productId }) => productId))],
    since: disturbed.reduce((earliest, { since }) => (since < earliest ? since : earliest), AFTER_ALL_DATES),
  };
  await rewriteAverages(sql, scope);
  // An invoice made from a delivery note has no movements of its own, and its returns may be dated before that note.
  await costLines(
    sql,
    `d.state = 'issued' AND +l.product_id IN (${IN_SCOPE}) AND l.document_id IN (
       WITH RECURSIVE reached (document_id) AS (${MOVED_BY}
         UNION SELECT id FROM reached CROSS JOIN documents INDEXED BY documents_by_source ON source_id = document_id)
       SELECT document_id FROM reached)`,
    paramsOf(scope),
  );
  await rewriteLosses(sql, scope);
}

/** For `beforeCommit`, with products that have been given their first purchase price. */
export async function mendUnknownCosts({ sql }: Writing, productIds: readonly number[]): Promise<void> {
  const scope = { productIds, since: "" };
  await costLines(sql, `d.state = 'issued' AND l.purchase_price = '0' AND l.product_id IN (${IN_SCOPE})`, {
    productIds: paramsOf(scope).productIds,
  });
  await rewriteLosses(sql, scope);
}

async function rewriteLosses(sql: Sql, scope: Scope): Promise<void> {
  const params = paramsOf(scope);
  await sql.run(`DELETE FROM stock_losses WHERE product_id IN (${IN_SCOPE}) AND date >= $since`, params);
  await sql.run(`INSERT INTO stock_losses ${lossesOf(IN_SCOPE, "$since")}`, params);
}
