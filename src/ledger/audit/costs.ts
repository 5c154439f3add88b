import { packed } from "@/database/packed";
import { inRanges } from "@/database/ranges";
import { costDayOf } from "@/database/schema/costs";
import type { Sql } from "@/database/sql";
import { averagesOf, IN_SCOPE, paramsOf, rewriteAverages, type Scope } from "../costs/averages";
import { costLines, lossesOf, miscostedLines } from "../costs/leaving";
import type { Progress } from "../progress";
import { checkBy, MOST_NAMED } from "./check";
import { summed, type RunningTotal } from "./runningTotal";

const PRODUCTS_AT_ONCE = 500;

/** All of history, for a few hundred products at a time. */
async function inScopes(sql: Sql, report: Progress, work: (scope: Scope) => Promise<void>): Promise<void> {
  const ids = (await packed<{ id: number }>(sql, ["id"], "SELECT id FROM products")).map(({ id }) => id);
  for (let done = 0; done < ids.length; done += PRODUCTS_AT_ONCE) {
    report(done / ids.length);
    await work({ productIds: ids.slice(done, done + PRODUCTS_AT_ONCE), since: "" });
  }
}

const averageCosts: RunningTotal = {
  of: "products",
  async find(sql) {
    const wrong: number[] = [];
    await inScopes(
      sql,
      () => undefined,
      async (scope) => {
        const rows = await sql.all<{ id: number }>(
          `SELECT DISTINCT id FROM (
             SELECT product_id AS id, date, average FROM product_averages WHERE product_id IN (${IN_SCOPE})
             UNION ALL SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each($due)
           ) GROUP BY id, date, average HAVING count(*) = 1`,
          { productIds: paramsOf(scope).productIds, due: JSON.stringify(await averagesOf(sql, scope)) },
        );
        wrong.push(...rows.map(({ id }) => id));
      },
    );
    return { count: wrong.length, ids: wrong.slice(0, MOST_NAMED) };
  },
  recompute: (sql, report) => inScopes(sql, report, (scope) => rewriteAverages(sql, scope)),
};

const lineCosts: RunningTotal = {
  ...checkBy("documents", miscostedLines("d.state = 'issued'")),
  recompute: (sql, report) =>
    inRanges(sql, { table: "documents", key: "id" }, report, (range) =>
      costLines(sql, "d.state = 'issued' AND l.document_id BETWEEN $first AND $last", range),
    ),
};

/** Each is worked out from history and from those above it. */
export const COST_TOTALS = {
  productDays: summed({
    of: "products",
    table: "product_days",
    keys: ["product_id", "date"],
    values: ["closing"],
    fromHistory: `SELECT product_id, day, sum(sum(qty)) OVER (PARTITION BY product_id ORDER BY day) FROM (
      SELECT product_id, ${costDayOf("m")} AS day, qty FROM stock_movements m NOT INDEXED WHERE reason <> 'transfer'
    ) GROUP BY product_id, day`,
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
