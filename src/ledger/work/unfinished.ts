import { first, type Sql } from "@/database/sql";
import { housekeeping, noteWork, query } from "../book";

export interface WorkName {
  /** Such as "cart" or "count". */
  kind: string;
  /** Tells apart several of one kind. */
  key?: string;
}

/** What has been typed and not saved. The operation that is saved with its token deletes it, in one transaction. */
export interface UnfinishedWork extends WorkName {
  token: string;
  content: unknown;
}

export const keptWork = query(
  async ({ sql }, { kind, key = "" }: WorkName): Promise<UnfinishedWork | null> => {
    const row = await first<{ token: string; content: string }>(
      sql,
      "SELECT token, content FROM unfinished_work WHERE kind = ? AND key = ?",
      [kind, key],
    );
    return row ? { kind, key, token: row.token, content: JSON.parse(row.content) } : null;
  },
);

/** A late write must not bring back work that has been saved meanwhile. */
export const storeWork = (sql: Sql, { kind, key = "", token, content }: UnfinishedWork): Promise<void> =>
  sql.run(
    `REPLACE INTO unfinished_work SELECT $kind, $key, $token, $content
     WHERE NOT EXISTS (SELECT 1 FROM saved_forms WHERE token = $token)`,
    { kind, key, token, content: JSON.stringify(content) },
  );

export const keepWork = housekeeping(async (reading, work: UnfinishedWork): Promise<void> => {
  await storeWork(reading.sql, work);
  // Hours of typing are as much work as a sale.
  await noteWork(reading);
});

export const deleteWork = (sql: Sql, { kind, key = "" }: WorkName): Promise<void> =>
  sql.run("DELETE FROM unfinished_work WHERE kind = ? AND key = ?", [kind, key]);

export const discardWork = housekeeping(({ sql }, name: WorkName): Promise<void> => deleteWork(sql, name));
