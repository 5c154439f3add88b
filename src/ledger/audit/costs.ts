import { packed } from "@/database/packed";
import { byRows, inRange, type Range } from "@/database/ranges";
import { costDayOf } from "@/database/schema/costs";
import type { Sql } from "@/database/sql";
import { averagesOf, IN_SCOPE, paramsOf, rewriteAverages, type Scope } from "../costs/averages";
import { costLines, lossesOf, miscostedLines } from "../costs/leaving";
import { checkBy, faultsOf } from "./check";
import { summed, type RunningTotal } from "./runningTotal";

const BY_PRODUCTS = byRows("products", "id", 500);
const PRODUCTS = `SELECT id FROM products WHERE ${inRange("id")}`;

async function scopeOf(sql: Sql, range?: Range): Promise<Scope> {
  const products = await packed<{ id: number }>(sql, ["id"], PRODUCTS, range);
  return { productIds: products.map(({ id }) => id), since: "" };
}

const MISAVERAGED = `SELECT DISTINCT id FROM (
    SELECT product_id AS id, date, average FROM product_averages WHERE product_id IN (${IN_SCOPE})
    UNION ALL SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each($due)
  ) GROUP BY id, date, average HAVING count(*) = 1`;

const averageCosts: RunningTotal = {
  of: "products",
  cut: BY_PRODUCTS,
  async find(sql, range) {
    const scope = await scopeOf(sql, range);
    const due = JSON.stringify(await averagesOf(sql, scope));
    return faultsOf(sql, MISAVERAGED, { productIds: paramsOf(scope).productIds, due });
  },
  recompute: async (sql, range) => rewriteAverages(sql, await scopeOf(sql, range)),
};

const ISSUED = `d.state = 'issued' AND ${inRange("l.document_id")}`;

const lineCosts: RunningTotal = {
  ...checkBy("documents", miscostedLines(ISSUED), byRows("documents", "id", 600)),
  recompute: (sql, range) => costLines(sql, ISSUED, range),
};

/** Each is worked out from history and from those above it. */
export const COST_TOTALS = {
  productDays: summed({
    of: "products",
    table: "product_days",
    keys: ["product_id", "date"],
    values: ["closing"],
    fromHistory: `SELECT product_id, day, sum(sum(qty)) OVER (PARTITION BY product_id ORDER BY day) FROM (
      SELECT product_id, ${costDayOf("m")} AS day, qty FROM stock_movements m
      WHERE reason <> 'transfer' AND ${inRange("product_id")}
    ) GROUP BY product_id, day`,
    cut: { ...byRows("stock_movements", "product_id", 20_000), key: "product_id" },
  }),
  averageCosts,
  lineCosts,
  stockLosses: summed({
    of: "products",
    table: "stock_losses",
    keys: ["product_id", "date"],
    values: ["lost", "own_use"],
    fromHistory: lossesOf("SELECT id FROM products", "''"),
  }),
};
