import { insertRow } from "@/database/rows";
import { first, type Flag, type Sql } from "@/database/sql";
import type { Reading } from "./book";
import { refuse } from "./refusal";

/** How many of each kind can be undone. Older ones would only fill the book and its backups. */
const KEPT = { import: 5, prices: 10 };

type Kind = keyof typeof KEPT;

/** Those of a kind that can be undone, newest first, for after a FROM. */
export const undoable = (kind: Kind): string =>
  `bulk_changes WHERE kind = '${kind}' AND NOT undone ORDER BY id DESC`;

/** Keeps what it takes to undo a change of many records, and gives its id. */
export async function keepUndo({ sql, today }: Reading, kind: Kind, undo: object): Promise<number> {
  const id = await insertRow(sql, "bulk_changes", { kind, date: today, undo: JSON.stringify(undo) });
  await sql.run(
    `DELETE FROM bulk_changes WHERE kind = ? AND id NOT IN (SELECT id FROM ${undoable(kind)} LIMIT ${KEPT[kind]})`,
    [kind],
  );
  return id;
}

/** Gives what was kept, once. */
export async function takeUndo<Undo>(sql: Sql, kind: Kind, id: number): Promise<Undo> {
  const { undo, undone } =
    (await first<{ undo: string; undone: Flag }>(
      sql,
      "SELECT undo, undone FROM bulk_changes WHERE id = ? AND kind = ?",
      [id, kind],
    )) ?? refuse("notFound");
  if (undone) refuse("alreadyUndone");
  await sql.run("UPDATE bulk_changes SET undone = 1, undo = '{}' WHERE id = ?", [id]);
  return JSON.parse(undo) as Undo;
}
