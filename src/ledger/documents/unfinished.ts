import { query } from "../book";
import type { Kind } from "./numbers";

/** Names of the editor's kept work. `key` tells apart new documents of one kind, and may be empty. */
export const newWorkName = ({ direction, type }: Kind, key: string): string =>
  `document new ${direction} ${type} ${key}`;
export const editWorkName = (id: number): string => `document edit ${id}`;

export interface Unfinished extends Kind {
  name: string;
  key: string;
  contactName: string | null;
  lineCount: number;
}

/** New documents that were typed and left without saving. */
export const unfinishedDocuments = query(async ({ sql }): Promise<Unfinished[]> => {
  const rows = await sql.all<Pick<Unfinished, "name" | "contactName" | "lineCount">>(
    `SELECT name, json_array_length(content, '$.lines') AS lineCount,
       (SELECT name FROM contacts WHERE id = content ->> 'contactId') AS contactName
     FROM drafts WHERE name GLOB 'document new *' ORDER BY rowid DESC`,
  );
  return rows.map((row) => {
    const [, , direction, type, key] = row.name.split(" ");
    return { ...row, direction, type, key } as Unfinished;
  });
});
