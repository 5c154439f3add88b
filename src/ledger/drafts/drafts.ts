import { first } from "@/database/sql";
import { housekeeping, query } from "../book";

/** Unfinished work, such as the cart. The operation that is saved with its token deletes it, in one transaction. */
export interface Draft {
  name: string;
  token: string;
  content: unknown;
}

/** Names a draft that is about the phone and not about these books, so it passes to those that replace them. */
export const deviceNote = (subject: string): string => `device ${subject}`;

/** For `drafts`. */
export const IS_DEVICE_NOTE = `name GLOB '${deviceNote("*")}'`;

export const keptDraft = query(async ({ sql }, name: string): Promise<Draft | null> => {
  const row = await first<{ token: string; content: string }>(
    sql,
    "SELECT token, content FROM drafts WHERE name = ?",
    [name],
  );
  return row ? { name, token: row.token, content: JSON.parse(row.content) } : null;
});

export const keepDraft = housekeeping(({ sql }, { name, token, content }: Draft): Promise<void> =>
  // A late write must not bring back work that has been saved meanwhile.
  sql.run(
    `INSERT OR REPLACE INTO drafts SELECT $name, $token, $content
     WHERE NOT EXISTS (SELECT 1 FROM saved_forms WHERE token = $token)`,
    { name, token, content: JSON.stringify(content) },
  ),
);

export const discardDraft = housekeeping(({ sql }, name: string): Promise<void> =>
  sql.run("DELETE FROM drafts WHERE name = ?", [name]),
);
