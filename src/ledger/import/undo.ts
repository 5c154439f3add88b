import { first, type Sql } from "@/database/sql";
import { operation, type Writing } from "../book";
import { takeUndo } from "../bulkChanges";
import { mendUnknownCosts } from "../costs/recost";
import { findEntry } from "../debts/entries";
import { counterpartsOf, settle, withdrawEntry } from "../debts/settle";
import { NO_PRICE } from "../money/unitPrice";
import { refuse } from "../refusal";
import { reverseBatch } from "../stock/batches";
import { applyEdits } from "./edits";
import { loadExisting } from "./existing";
import { kindOf, type ImportKind } from "./model";
import type { Edit, Trace } from "./trace";

const AMONG = "IN (SELECT value FROM json_each(?))";

async function refuseInUse(sql: Sql, kind: ImportKind, id: number): Promise<never> {
  const { name = "" } =
    (await first<{ name: string }>(sql, `SELECT name FROM ${kind} WHERE id = ?`, [id])) ?? {};
  return refuse("importInUse", { name });
}

/** These would go with a product, and are the owner's own work since. */
const TYPED_SINCE = "('open_counts', 'list_prices', 'packs')";

/** Asking the schema takes in the tables that are added later. */
const REFERENCES = `SELECT t.name AS "table", f."from" AS "column",
    f.on_delete = 'NO ACTION' OR t.name IN ${TYPED_SINCE} AS isUse,
    EXISTS (SELECT 1 FROM pragma_index_list(t.name) i, pragma_index_info(i.name) c
            WHERE NOT i.partial AND c.seqno = 0 AND c.name = f."from") AS isIndexed
  FROM sqlite_schema t, pragma_foreign_key_list(t.name) f WHERE t.type = 'table' AND f."table" = ?`;

async function deleteUnused(sql: Sql, kind: ImportKind, ids: readonly number[]): Promise<void> {
  const params = [JSON.stringify(ids)];
  const references = await sql.all<{ table: string; column: string; isUse: number; isIndexed: number }>(
    REFERENCES,
    [kind],
  );
  for (const { table, column } of references.filter(({ isUse }) => isUse)) {
    const used = await first<{ id: number }>(
      sql,
      `SELECT ${column} AS id FROM ${table} WHERE ${column} ${AMONG} LIMIT 1`,
      params,
    );
    if (used) await refuseInUse(sql, kind, used.id);
  }
  // Without an index, SQLite reads all of a table that refers to a row once for every row that is deleted.
  const unindexed = references.filter(({ isIndexed }) => !isIndexed);
  for (const [at, { table, column }] of unindexed.entries())
    await sql.run(`CREATE INDEX while_undoing_${at} ON ${table} (${column})`);
  await sql.run(`DELETE FROM ${kind} WHERE id ${AMONG}`, params);
  for (const at of unindexed.keys()) await sql.run(`DROP INDEX while_undoing_${at}`);
}

async function takeBackStock(writing: Writing, { openings, adjustments }: Trace): Promise<void> {
  const { sql } = writing;
  const standing = await sql.all<{ id: number }>(
    `SELECT id FROM stock_batches WHERE id ${AMONG} AND NOT undone`,
    [JSON.stringify(adjustments)],
  );
  for (const { id } of standing) await reverseBatch(writing, id);
  await sql.run(`DELETE FROM stock_movements WHERE batch_id ${AMONG}`, [JSON.stringify(openings)]);
  await sql.run(`DELETE FROM stock_batches WHERE id ${AMONG}`, [JSON.stringify(openings)]);
}

async function takeBackBalances({ sql }: Writing, { openings, adjustments }: Trace): Promise<void> {
  for (const id of adjustments) {
    const entry = await findEntry(sql, "id", id);
    if (!entry || entry.voided) continue;
    if ((await counterpartsOf(sql, id)).some((other) => other.id > id))
      await refuseInUse(sql, "contacts", entry.contactId);
    await withdrawEntry(sql, id);
    await settle(sql, entry);
  }
  // One that something has settled stays, and so keeps its contact in use. Voiding takes the rest out of the totals.
  const params = [JSON.stringify(openings)];
  await sql.run(`UPDATE entries SET voided = 1, open = 0 WHERE id ${AMONG} AND open = amount`, params);
  await sql.run(`DELETE FROM entries WHERE id ${AMONG} AND voided`, params);
}

/** A field that has been changed again since stays as it is. */
async function takeBackEdits(writing: Writing, { target, edits }: Trace): Promise<void> {
  const { sql } = writing;
  const now = new Map((await loadExisting(sql, { target })).map((record) => [record.id, record]));
  const standing = edits.filter(([id, field, , after]) => now.get(id)?.[field] === after);
  await applyEdits(
    writing,
    target,
    standing.map(([id, field, before, after]): Edit => [id, field, after, before]),
  );

  // A first purchase price stands in for unknown costs, which one that was a mistake must not go on doing.
  const firstPriced = standing.filter(
    ([, field, before]) => field === "purchasePrice" && before === NO_PRICE,
  );
  const unpriced = await sql.all<{ id: number }>(
    `UPDATE products SET first_purchase_price = NULL FROM json_each(?) edit
     WHERE products.id = edit.value ->> 0 AND first_purchase_price = edit.value ->> 3 RETURNING id`,
    [JSON.stringify(firstPriced)],
  );
  writing.beforeCommit(
    mendUnknownCosts,
    unpriced.map(({ id }) => id),
  );
}

/** Deletes what an import added, unless anything uses it, and puts back what it changed. */
export const undoImport = operation(async (writing, id: number): Promise<void> => {
  const { sql } = writing;
  const trace = await takeUndo<Trace>(sql, "import", id);
  await (trace.target === "products" ? takeBackStock : takeBackBalances)(writing, trace);
  if (trace.added.length > 0) await deleteUnused(sql, kindOf(trace.target), trace.added);
  if (trace.edits.length > 0) await takeBackEdits(writing, trace);
});
