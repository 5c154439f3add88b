import { first } from "@/database/sql";
import { query, type Book } from "../book";

/** Unfinished work, such as the cart. The operation that is saved with its token deletes it, in one transaction. */
export interface Draft {
  name: string;
  token: string;
  content: unknown;
}

export const keptDraft = query(async ({ sql }, name: string): Promise<Draft | null> => {
  const row = await first<{ token: string; content: string }>(
    sql,
    "SELECT token, content FROM drafts WHERE name = ?",
    [name],
  );
  return row ? { name, token: row.token, content: JSON.parse(row.content) } : null;
});

export function keepDraft({ database }: Book, { name, token, content }: Draft): Promise<void> {
  // A late write must not bring back work that has been saved meanwhile.
  return database.write((sql) =>
    sql.run(
      `INSERT OR REPLACE INTO drafts SELECT $name, $token, $content
       WHERE NOT EXISTS (SELECT 1 FROM saved_forms WHERE token = $token)`,
      { name, token, content: JSON.stringify(content) },
    ),
  );
}

export function discardDraft({ database }: Book, name: string): Promise<void> {
  return database.write((sql) => sql.run("DELETE FROM drafts WHERE name = ?", [name]));
}
