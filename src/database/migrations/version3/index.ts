import { partOf, type Progress } from "@/ledger/progress";
import type { Sql } from "../../sql";
import { dropIndexesAndTriggers, rebuildTable, type Rebuilding } from "../rebuild";
import { splitDrafts } from "./drafts";
import { TABLES } from "./tables";

/** Unit prices become text by their columns' new type. */
const rebuildings = (report: Progress): Record<string, Rebuilding> => ({
  business: { values: { unfiled_since: "coalesce(unsaved_since, last_backup_on)" } },
  products: { values: { first_purchase_price: "nullif(purchase_price, 0)" } },
  documents: { values: { side: "direction", followed: "converted" } },
  document_lines: {
    joins: "LEFT JOIN documents d ON d.id = document_id LEFT JOIN products p ON p.id = product_id",
    values: {
      source_position:
        "iif(source_id IS NOT NULL AND type IN ('invoice', 'delivery'), position, source_position)",
      unit: "p.unit",
      purchase_price:
        "iif(side = 'sale' AND state <> 'draft' AND type NOT IN ('quote', 'order'), p.purchase_price, NULL)",
    },
    progress: { key: "document_id", report: partOf(report, 0.4, 1) },
  },
  stock_movements: {
    values: { worth: "iif(reason = 'entry', cost_value, NULL)" },
    progress: { key: "id", report: partOf(report, 0, 0.4) },
  },
  payments: { values: { kind: "iif(kind = 'entry', 'plain', kind)" } },
  saved_forms: { values: { slot: "id % 64", turn: "id" } },
});

/** Each pass reaches one step further down the chains, which had three at the most. */
const LINK_CHAINS = `
  UPDATE documents SET
    job_id = iif(documents.type = 'return', NULL, coalesce(s.job_id, iif(s.type IN ('quote', 'order'), s.id, NULL))),
    goods_date = iif(s.type IN ('invoice', 'delivery'), coalesce(s.goods_date, s.issue_date), NULL)
  FROM documents s WHERE s.id = documents.source_id;`.repeat(3);

const GATHER_COUNTS = `
  INSERT INTO stock_counts (product_id, warehouse_id, date, batch_id)
  SELECT product_id, warehouse_id, date, batch_id FROM stock_movements
  WHERE reason = 'adjust' AND batch_id IN (SELECT id FROM stock_batches WHERE kind = 'count')
  UNION ALL SELECT product_id, warehouse_id, date, NULL FROM matched_counts ORDER BY date`;

const GATHER_FORMER_NAMES = `
  INSERT INTO former_names
  SELECT DISTINCT contact_id, contact_name FROM documents JOIN contacts c ON c.id = contact_id WHERE contact_name <> c.name`;

const dropping = (...tables: string[]): string => tables.map((table) => `DROP TABLE ${table};`).join("");

export async function toVersion3(sql: Sql, report: Progress): Promise<void> {
  await dropIndexesAndTriggers(sql);
  await sql.script(dropping("uncounted_sales", "product_costs", "month_totals", "product_sales"));
  const had = await sql.all<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const changes = rebuildings(report);
  for (const [table, definition] of Object.entries(TABLES)) {
    if (had.some(({ name }) => name === table)) await rebuildTable(sql, table, definition, changes[table]);
    else await sql.script(`CREATE TABLE ${table} ${definition}`);
  }
  await sql.script(LINK_CHAINS + GATHER_COUNTS);
  await sql.script(GATHER_FORMER_NAMES);
  await splitDrafts(sql);
  await sql.script(dropping("matched_counts", "drafts"));
}
